import { useNavigation } from '@react-navigation/native';
import type { PlannedRace } from '@taperline/domain/records';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '@/components/common';
import { confirmDiscard } from '@/components/forms';
import { useIsPro, useRaceRecord } from '@/hooks';
import { useNutritionPlanRefresh } from '@/hooks/useNutritionPlanRefresh';
import { usePacingPlanRefresh } from '@/hooks/usePacingPlanRefresh';
import type { RaceTabName, RaceTabProps } from '@/navigation/routes';
import { SPACE } from '@/theme';

export interface RaceTab {
  name: RaceTabName;
  Content: ComponentType<RaceTabProps>;
}

interface RaceTabsProps {
  race: PlannedRace;
  tabs: readonly RaceTab[];
  selectedName: RaceTabName;
  onSelect: (name: RaceTabName) => void;
}

/** Returns which tabs would show a free athlete nothing: the Pro ones with no saved plan. */
function useLockedTabs(raceId: string): Partial<Record<RaceTabName, boolean>> {
  const isPro = useIsPro();
  const pacingPlan = useRaceRecord('pacingPlan', raceId);
  const nutritionPlan = useRaceRecord('nutritionPlan', raceId);
  return isPro ? {} : { pacing: !pacingPlan.data, nutrition: !nutritionPlan.data };
}

export function RaceTabs({ race, tabs, selectedName, onSelect }: RaceTabsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lockedTabs = useLockedTabs(race.id);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const selectedTab = tabs.find((tab) => tab.name === selectedName);
  usePacingPlanRefresh(race);
  useNutritionPlanRefresh(race);

  async function selectTab(name: RaceTabName): Promise<void> {
    if (hasUnsavedChanges && name !== selectedName && !(await confirmDiscard())) return;
    onSelect(name);
    if (lockedTabs[name]) navigation.navigate('Paywall', { raceId: race.id });
  }

  return (
    <>
      <SegmentedControl
        label={t('race.tabsLabel')}
        options={tabs.map(({ name }) => ({ value: name, label: t(`race.tabs.${name}`) }))}
        value={selectedName}
        onChange={selectTab}
        style={styles.tabs}
      />
      {selectedTab && (
        <selectedTab.Content key={race.id} race={race} onUnsavedChange={setHasUnsavedChanges} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
});
