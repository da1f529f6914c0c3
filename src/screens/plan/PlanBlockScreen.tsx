import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  PendingContent,
  Screen,
  ScreenBody,
  StatusMessage,
  TitleBar,
} from '@/components/common';
import { useActivePlan } from '@/hooks/usePlans';
import type { ScreenProps } from '@/navigation/routes';
import { SPACE } from '@/theme';
import { PlanWeekCard } from './PlanWeekCard';

export function PlanBlockScreen({ navigation, route }: ScreenProps<'PlanBlock'>): ReactNode {
  const { t } = useTranslation();
  const { raceId, phase } = route.params;
  const source = useActivePlan(raceId);
  const weeks = source.data?.progress.weeks.filter((week) => week.phase === phase) ?? [];
  const [arePastWeeksShown, setArePastWeeksShown] = useState(false);
  const currentWeek = weeks.find((week) => week.isCurrent);
  const hiddenWeekCount = currentWeek && !arePastWeeksShown ? currentWeek.indexInPhase : 0;

  return (
    <Screen>
      <TitleBar
        title={t(`common.phases.${phase}`)}
        subtitle={t(`plan.blocks.focus.${phase}`)}
        onBack={navigation.goBack}
      />
      <ScreenBody isScrollable={false}>
        <FlatList
          data={weeks.slice(hiddenWeekCount)}
          keyExtractor={(week) => week.startDate}
          renderItem={({ item }) => <PlanWeekCard week={item} />}
          initialNumToRender={3}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            hiddenWeekCount > 0 ? (
              <Button
                variant="surface"
                label={t('plan.blocks.showEarlier', { count: hiddenWeekCount })}
                onPress={() => setArePastWeeksShown(true)}
              />
            ) : null
          }
          ListEmptyComponent={
            source.data === undefined ? (
              <PendingContent source={source} skeletonHeights={[280, 280]} />
            ) : (
              <StatusMessage icon="calendar-outline" message={t('plan.blocks.missing')} />
            )
          }
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.gutter, padding: SPACE.gutter, paddingTop: SPACE.sm },
});
