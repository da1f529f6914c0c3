import { useNavigation } from '@react-navigation/native';
import {
  computeWholeSplits,
  getSplitLengthM,
  type IntervalBreakdown,
  type Samples,
} from '@taperline/domain/analysis';
import type { Activity } from '@taperline/domain/records';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader, ListRow, RowGroup, TextButton } from '@/components/common';
import { describeDistance, formatFigure } from '@/i18n/activities';
import { useUnits } from '@/i18n/units';
import { SplitsChart } from './SplitsChart';

const MAX_BAR_COUNT = 50;

interface SplitsCardProps {
  activity: Activity;
  samples: Samples | null;
  breakdown: IntervalBreakdown | null;
}

export function SplitsCard({ activity, samples, breakdown }: SplitsCardProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useNavigation();
  const { id: activityId, sport } = activity;
  const splitM = getSplitLengthM(sport, units.system);
  const splits = useMemo(
    () => (samples ? computeWholeSplits(samples, splitM, MAX_BAR_COUNT) : []),
    [samples, splitM],
  );
  const hasChart = splits.length > 1;
  const linkLabel = t(`activities.splits.${breakdown ? 'intervalDetails' : 'allSplits'}`);
  const openLaps = (): void => navigation.navigate('ActivityLaps', { activityId });

  if (!hasChart) {
    return (
      breakdown && (
        <RowGroup>
          <ListRow icon="stopwatch-outline" title={linkLabel} onPress={openLaps} />
        </RowGroup>
      )
    );
  }
  const distance = formatFigure(describeDistance({ ...splits[0]!, sport }, units));
  return (
    <Card>
      <CardHeader title={t('activities.splits.title', { distance })}>
        <TextButton label={linkLabel} onPress={openLaps} />
      </CardHeader>
      <SplitsChart splits={splits} sport={sport} />
    </Card>
  );
}
