import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartDot, ChartFrame, ChartLine, ChartRule, type Axis } from '@/components/charts';
import { CardHeader, Column } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { useTheme, type Palette } from '@/theme';
import { buildSeriesAxis } from './chartAxes';
import type { ChartQuantity, ChartSeries } from './chartSeries';

const PLOT_HEIGHT = 96;
const TIME_LABEL_HEIGHT = 14;
/** Aligns the stacked charts, and fits an elevation of five digits. */
const PLOT_INSETS = { left: 44 };

export interface Cursor {
  sampleIndex: number;
  minutes: number;
}

interface SeriesChartProps {
  series: ChartSeries;
  /** Shown beside the title while there is no cursor. */
  summary: string;
  timeAxis: Axis;
  cursor: Cursor | null;
  onScrub: (minutes: number) => void;
  onScrubCancel: () => void;
}

function getSeriesColor(quantity: ChartQuantity, colors: Palette): string {
  if (quantity === 'heartRate') return colors.error;
  if (quantity === 'power') return colors.sports.bike;
  return quantity === 'elevation' ? colors.textMuted : colors.brandStroke;
}

export function SeriesChart({
  series,
  summary,
  timeAxis,
  cursor,
  onScrub,
  onScrubCancel,
}: SeriesChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const { quantity, values, points } = series;
  const title = t(`activities.charts.titles.${quantity}`);
  const color = getSeriesColor(quantity, colors);
  const height = PLOT_HEIGHT + (timeAxis.ticks ? TIME_LABEL_HEIGHT : 0);
  const cursorValue = cursor && (values[cursor.sampleIndex] ?? null);
  const cursorText =
    cursor &&
    t('activities.charts.cursor', {
      value:
        cursorValue === null
          ? t('activities.charts.noReading')
          : units.formatQuantity(quantity, cursorValue),
      time: formatClockTime(cursor.minutes * 60),
    });

  return (
    <Column gap="xs">
      <CardHeader title={title} detail={cursorText ?? summary} />
      <ChartFrame
        label={t('activities.charts.label', { title, summary })}
        height={height}
        xAxis={timeAxis}
        yAxis={buildSeriesAxis(series, units)}
        insets={PLOT_INSETS}
        onScrub={onScrub}
        onScrubCancel={onScrubCancel}
      >
        <ChartLine points={points} color={color} />
        {cursor && <ChartRule x={cursor.minutes} />}
        {cursor && cursorValue !== null && (
          <ChartDot x={cursor.minutes} y={cursorValue} color={color} />
        )}
      </ChartFrame>
    </Column>
  );
}
