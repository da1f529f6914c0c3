import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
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

/** Returns a function that resolves to true for a Pro tab in which a free athlete has no saved plan. */
function useTabLockCheck(raceId: string): (name: RaceTabName) => Promise<boolean> {
  const isPro = useIsPro();
  const planQueries: Partial<Record<RaceTabName, UseQueryResult>> = {
    pacing: useRaceRecord('pacingPlan', raceId),
    nutrition: useRaceRecord('nutritionPlan', raceId),
  };
  return async (name) => {
    const planQuery = planQueries[name];
    if (isPro || !planQuery) return false;
    // The first read may still be pending when the tab is pressed.
    const { data: savedPlan } = await planQuery.refetch();
    return savedPlan === null;
  };
}

export function RaceTabs({ race, tabs, selectedName, onSelect }: RaceTabsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabLocked = useTabLockCheck(race.id);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const selectedTab = tabs.find((tab) => tab.name === selectedName);
  usePacingPlanRefresh(race);
  useNutritionPlanRefresh(race);

  async function selectTab(name: RaceTabName): Promise<void> {
    if (hasUnsavedChanges && name !== selectedName && !(await confirmDiscard())) return;
    onSelect(name);
    if (await isTabLocked(name)) navigation.navigate('Paywall', { raceId: race.id });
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
