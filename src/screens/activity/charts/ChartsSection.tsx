import type { UseQueryResult } from '@tanstack/react-query';
import type { Interval, IntervalBreakdown, Samples } from '@taperline/domain/analysis';
import type { Activity, ActivitySport } from '@taperline/domain/records';
import { isPaceQuantity, type UnitFormatter } from '@taperline/domain/units';
import { bisectCenter } from 'd3-array';
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Skeleton } from '@/components/common';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { isConnectionError } from '@/services/http';
import { buildTimeAxis } from './chartAxes';
import { listChartSeries, type ChartSeries } from './chartSeries';
import { SeriesChart, type Cursor } from './SeriesChart';

/** The paces of more efforts do not fit beside the chart's title. */
const MAX_LISTED_EFFORT_COUNT = 3;

function summarizeSeries(
  { quantity, range }: ChartSeries,
  efforts: readonly Interval[],
  units: UnitFormatter,
  t: TFunction,
): string {
  const [lowest, highest] = range;
  if (!isPaceQuantity(quantity)) {
    return t('activities.charts.max', { value: units.formatQuantity(quantity, highest) });
  }
  if (efforts.length < 2 || efforts.length > MAX_LISTED_EFFORT_COUNT) {
    return t('activities.charts.best', { value: units.formatQuantity(quantity, lowest) });
  }
  const paces = efforts.map(({ durationSec, distanceM }) =>
    units.formatValue(quantity, (durationSec * 1000) / distanceM),
  );
  return t('activities.charts.intervals', {
    values: joinFacts(...paces),
    unit: units.getSymbol(quantity),
  });
}

interface ChartsCardProps {
  samples: Samples;
  sport: ActivitySport;
  breakdown: IntervalBreakdown | null;
}

/** The charts share one time axis and one cursor. */
export function ChartsCard({ samples, sport, breakdown }: ChartsCardProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [cursor, setCursor] = useState<Cursor | null>(null);
  const seriesList = useMemo(() => listChartSeries(samples, sport), [samples, sport]);
  if (seriesList.length === 0) return null;
  const timeAxis = buildTimeAxis(samples.t.at(-1)!);
  const efforts = breakdown?.intervals.filter(({ isWork }) => isWork) ?? [];

  function moveCursor(minutes: number): void {
    const sampleIndex = bisectCenter(samples.t, minutes * 60);
    setCursor({ sampleIndex, minutes: samples.t[sampleIndex]! / 60 });
  }

  return (
    <Card>
      {seriesList.map((series) => (
        <SeriesChart
          key={series.quantity}
          series={series}
          summary={summarizeSeries(series, efforts, units, t)}
          timeAxis={series === seriesList.at(-1) ? timeAxis : { domain: timeAxis.domain }}
          cursor={cursor}
          onScrub={moveCursor}
          onScrubCancel={() => setCursor(null)}
        />
      ))}
    </Card>
  );
}

interface ChartsSectionProps extends Pick<ChartsCardProps, 'breakdown'> {
  activity: Activity;
  source: UseQueryResult<Samples | null>;
}

export function ChartsSection({ activity, source, breakdown }: ChartsSectionProps): ReactNode {
  const { t } = useTranslation();
  if (!activity.hasSamples) return null;
  if (source.data)
    return <ChartsCard samples={source.data} sport={activity.sport} breakdown={breakdown} />;
  if (!source.isError) return <Skeleton heights={[290]} />;

  const action = { label: t('common.actions.retry'), onPress: () => void source.refetch() };
  return isConnectionError(source.error) ? (
    <Notice icon="cloud-offline-outline" message={t('activities.charts.offline')} action={action} />
  ) : (
    <Notice tone="error" message={t('activities.charts.failed')} action={action} />
  );
}
