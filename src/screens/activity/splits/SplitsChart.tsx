import { computeAverageSpeed } from '@taperline/domain/analysis';
import type { ActivitySport, Lap } from '@taperline/domain/records';
import { extent, maxIndex, ticks } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  buildIndexAxis,
  ChartBars,
  ChartFrame,
  ChartLabel,
  useMeasuredWidth,
} from '@/components/charts';
import { describeDistance, describeSpeed, formatFigure } from '@/i18n/activities';
import { useUnits } from '@/i18n/units';
import { applyOpacity, useTheme } from '@/theme';

const CHART_HEIGHT = 124;
const PLOT_INSETS = { top: 18 };
/** With less width per bar, only the fastest has a label. */
const MIN_LABELLED_BAR_WIDTH = 28;
/** Bars rise from this share of the slowest speed, so that differences show. */
const BASELINE_SPEED_SHARE = 0.8;

export function SplitsChart({
  splits,
  sport,
}: {
  splits: readonly Lap[];
  sport: ActivitySport;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const [width, onLayout] = useMeasuredWidth();

  const fastestIndex = maxIndex(splits, computeAverageSpeed);
  const bars = splits.map((split, index) => ({
    x: index,
    y: computeAverageSpeed(split) ?? 0,
    color: index === fastestIndex ? colors.brandStroke : applyOpacity(colors.brandStroke, 0.32),
    speed: describeSpeed({ ...split, sport }, units),
  }));
  const [slowestMps = 0, fastestMps = 0] = extent(bars, ({ y }) => y);
  const fitsAllLabels = width >= bars.length * MIN_LABELLED_BAR_WIDTH;
  const distanceTicks = ticks(1, bars.length, fitsAllLabels ? bars.length : 6)
    .filter(Number.isInteger)
    .map((splitCount) => {
      const distanceM = splitCount * splits[0]!.distanceM;
      return { value: splitCount - 1, label: describeDistance({ sport, distanceM }, units)!.value };
    });

  return (
    <View onLayout={onLayout}>
      <ChartFrame
        label={t('activities.splits.label', {
          count: bars.length,
          fastest: formatFigure(bars[fastestIndex]?.speed ?? null),
        })}
        height={CHART_HEIGHT}
        xAxis={buildIndexAxis(bars.length, distanceTicks)}
        yAxis={{ domain: [slowestMps * BASELINE_SPEED_SHARE, fastestMps] }}
        insets={PLOT_INSETS}
        overlay={bars
          .filter(({ x }) => fitsAllLabels || x === fastestIndex)
          .map(({ x, y, speed }) => (
            <ChartLabel
              key={x}
              isEmphasized
              x={x}
              y={y}
              text={(fitsAllLabels ? speed?.value : formatFigure(speed)) ?? ''}
              tone={x === fastestIndex ? 'brand' : 'default'}
            />
          ))}
      >
        <ChartBars bars={bars} />
      </ChartFrame>
    </View>
  );
}
