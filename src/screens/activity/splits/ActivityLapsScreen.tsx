import { useNavigation } from '@react-navigation/native';
import { computeSplits, findIntervals, getSplitLengthM } from '@taperline/domain/analysis';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Screen, ScreenBody, SegmentedControl, Text, TitleBar } from '@/components/common';
import type { ActivityDetail } from '@/db/activityQueries';
import { useSamples } from '@/hooks/useActivities';
import { formatActivityTitle } from '@/i18n/activities';
import { useUnits } from '@/i18n/units';
import type { ScreenProps } from '@/navigation/routes';
import { SPACE } from '@/theme';
import { ActivityLoader } from '../ActivityLoader';
import { LapTable } from './LapTable';

const VIEWS = ['intervals', 'splits'] as const;

function ActivityLaps({ activity, workout }: ActivityDetail): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const splitM = getSplitLengthM(activity.sport, useUnits().system);
  const samples = useSamples(activity).data ?? null;
  const breakdown = useMemo(() => findIntervals(activity, samples), [activity, samples]);
  const splits = useMemo(() => (samples ? computeSplits(samples, splitM) : []), [samples, splitM]);
  const [view, setView] = useState<(typeof VIEWS)[number]>('intervals');
  const shownBreakdown = view === 'intervals' ? breakdown : null;

  return (
    <Screen>
      <TitleBar
        title={t(`activities.laps.views.${shownBreakdown ? 'intervals' : 'splits'}`)}
        subtitle={formatActivityTitle(activity, workout)}
        onBack={navigation.goBack}
      />
      <ScreenBody isScrollable={false}>
        <Column gap="md" style={styles.controls}>
          {breakdown && splits.length > 0 && (
            <SegmentedControl
              label={t('activities.laps.title')}
              options={VIEWS.map((value) => ({
                value,
                label: t(`activities.laps.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          )}
          {shownBreakdown && (
            <Text variant="caption" tone="secondary">
              {t(`activities.laps.sources.${shownBreakdown.source}`)}
            </Text>
          )}
        </Column>
        <LapTable key={view} laps={shownBreakdown?.intervals ?? splits} sport={activity.sport} />
      </ScreenBody>
    </Screen>
  );
}

export function ActivityLapsScreen({ route }: ScreenProps<'ActivityLaps'>): ReactNode {
  return (
    <ActivityLoader activityId={route.params.activityId}>
      {(detail) => <ActivityLaps {...detail} />}
    </ActivityLoader>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
