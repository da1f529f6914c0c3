import type { PlanProgress, WeekSummary } from '@taperline/domain/plans';
import { formatMinutes } from '@taperline/domain/units';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildIndexAxis,
  buildValueAxis,
  ChartBars,
  ChartFrame,
  ChartLabel,
  ChartRule,
  Legend,
} from '@/components/charts';
import { Card, CardHeader, Row, Text } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { useTheme } from '@/theme';

const CHART_HEIGHT = 144;
const CHART_INSETS = { top: 20 };
/** Axis labels stay at least this fraction of the chart's width apart. */
const MIN_TICK_SPACING = 0.12;

/** Returns the selected week, and the first week of each phase that has room for a label. */
function listLabelledWeeks(
  weeks: readonly WeekSummary[],
  selectedWeek?: WeekSummary,
): WeekSummary[] {
  const labelledWeeks = selectedWeek ? [selectedWeek] : [];
  for (const week of weeks.filter(({ indexInPhase }) => indexInPhase === 0)) {
    const fitsLabel = labelledWeeks.every(
      ({ index }) => Math.abs(index - week.index) >= MIN_TICK_SPACING * weeks.length,
    );
    if (fitsLabel) labelledWeeks.push(week);
  }
  return labelledWeeks;
}

export function VolumeCard({ progress }: { progress: PlanProgress }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useUnits();
  const [scrubbedIndex, setScrubbedIndex] = useState(-1);
  const { weeks, totalMin, biggestWeekMin } = progress;
  const selectedWeek = weeks[scrubbedIndex] ?? weeks.find((week) => week.isCurrent);
  const formatWeekTick = ({ index }: WeekSummary): string =>
    t('plan.volume.weekTick', { number: index + 1 });

  const bars = weeks.map((week) => ({
    x: week.index,
    y: week.totalMin / 60,
    color: week.isCurrent ? colors.text : colors.phases[week.phase],
    isOutlined: week.isRecovery,
  }));
  const ticks = listLabelledWeeks(weeks, selectedWeek).map((week) => ({
    value: week.index,
    label: formatWeekTick(week),
    isEmphasized: week === selectedWeek,
  }));
  const yAxis = buildValueAxis(
    bars.map((bar) => bar.y),
    (hours) => t('plan.volume.hours', { hours: formatNumber(hours) }),
    { includesZero: true },
  );
  const callout = selectedWeek && (
    <ChartLabel
      isEmphasized
      x={selectedWeek.index}
      y={yAxis.domain[1]}
      text={`${selectedWeek.isCurrent ? t('plan.volume.now') : formatWeekTick(selectedWeek)} · ${formatMinutes(selectedWeek.totalMin)}`}
    />
  );

  return (
    <Card>
      <CardHeader
        title={t('plan.volume.title')}
        detail={t('plan.volume.total', { count: weeks.length, hours: formatNumber(totalMin / 60) })}
      />
      <ChartFrame
        label={t('plan.volume.chart', { biggest: formatMinutes(biggestWeekMin) })}
        height={CHART_HEIGHT}
        insets={CHART_INSETS}
        xAxis={buildIndexAxis(weeks.length, ticks)}
        yAxis={yAxis}
        overlay={callout}
        onScrub={(x) => setScrubbedIndex(Math.round(x))}
      >
        {selectedWeek && <ChartRule x={selectedWeek.index} y={bars[selectedWeek.index]?.y} />}
        <ChartBars bars={bars} />
      </ChartFrame>
      <Row justify="space-between" wrap>
        <Legend
          items={[
            { label: t('plan.volume.recovery'), color: colors.textSecondary, isOutlined: true },
          ]}
        />
        <Text variant="micro" tone="secondary">
          {t('plan.volume.biggest', { duration: formatMinutes(biggestWeekMin) })}
        </Text>
      </Row>
    </Card>
  );
}
