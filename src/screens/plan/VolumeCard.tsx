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
  const labelledWeeks = weeks.filter((week) => week.indexInPhase === 0 || week === selectedWeek);
  const ticks = labelledWeeks.map((week) => ({
    value: week.index,
    label: formatWeekTick(week),
    isEmphasized: week === selectedWeek,
  }));
  const yAxis = buildValueAxis(
    bars.map((bar) => bar.y),
    (hours) => t('plan.volume.hours', { hours: formatNumber(hours) }),
    { includesZero: true },
  );
  const recoveryItem = {
    label: t('plan.volume.recovery'),
    color: colors.textSecondary,
    isOutlined: true,
  };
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
        <Legend items={weeks.some((week) => week.isRecovery) ? [recoveryItem] : []} />
        <Text variant="micro" tone="secondary">
          {t('plan.volume.biggest', { duration: formatMinutes(biggestWeekMin) })}
        </Text>
      </Row>
    </Card>
  );
}
