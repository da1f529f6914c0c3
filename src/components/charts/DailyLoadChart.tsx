import { getTrailingRange, isInDateRange, type CalendarDate } from '@taperline/domain/dates';
import type { DailyLoad } from '@taperline/domain/load';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '@/i18n/dates';
import { useUnits } from '@/i18n/units';
import { useTheme } from '@/theme';
import { buildIndexAxis, buildValueAxis, type AxisTick } from './axes';
import { ChartBars, type ChartBar } from './ChartBars';
import { ChartFrame } from './ChartFrame';

const MIN_AXIS_LOAD = 50;

interface DailyLoadChartProps {
  dailyLoads: readonly DailyLoad[];
  today: CalendarDate;
  /** Each tick's value is an index into `dailyLoads`. */
  ticks: readonly AxisTick[];
  height: number;
  hasValueAxis?: boolean;
}

/** One bar for each day. The last 7 days are highlighted, and planned load is outlined. */
export function DailyLoadChart({
  dailyLoads,
  today,
  ticks,
  height,
  hasValueAxis,
}: DailyLoadChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useUnits();
  const recentRange = getTrailingRange(today, 7);
  const totalLoads = dailyLoads.map((day) => day.completedLoad + day.plannedLoad);
  const valueAxis = buildValueAxis(totalLoads, formatNumber, {
    includesZero: true,
    minSpan: MIN_AXIS_LOAD,
  });
  const label = t('load.daily.chart', {
    range: formatDateRange(dailyLoads[0]?.date ?? today, dailyLoads.at(-1)?.date ?? today),
    load: formatNumber(Math.max(...totalLoads)),
  });

  function buildDayBars({ date, completedLoad, plannedLoad }: DailyLoad, x: number): ChartBar[] {
    const bars: ChartBar[] = [];
    if (plannedLoad > 0) {
      bars.push({ x, y: completedLoad + plannedLoad, color: colors.brandStroke, isOutlined: true });
    }
    if (completedLoad > 0) {
      const color = isInDateRange(date, recentRange) ? colors.brandStroke : colors.inputBorder;
      bars.push({ x, y: completedLoad, color });
    }
    return bars.length > 0 ? bars : [{ x, y: 0, color: colors.cardBorder }];
  }

  return (
    <ChartFrame
      label={label}
      height={height}
      xAxis={buildIndexAxis(dailyLoads.length, ticks)}
      yAxis={hasValueAxis ? valueAxis : { domain: valueAxis.domain }}
    >
      <ChartBars bars={dailyLoads.flatMap(buildDayBars)} />
    </ChartFrame>
  );
}
