import { formatClockTime, formatMinutes } from '@taperline/domain/units';
import type { StepEstimate, WorkoutEstimate } from '@taperline/domain/workouts';
import { cumsum } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import { ChartFrame, type ChartFrameProps } from './ChartFrame';
import type { LegendItem } from './Legend';
import { useChartScales } from './scales';

const STEP_GAP = 2;
const MAX_CORNER_RADIUS = 4;
/** The top of the scale is at least this zone, so that an easy workout looks low. */
const MIN_TOP_ZONE = 3;

/** Returns one item for each zone that has time in `zoneSec`. */
export function useZoneLegend(zoneSec: readonly number[]): LegendItem[] {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return colors.zones.flatMap((color, index) => {
    const durationSec = zoneSec[index] ?? 0;
    if (durationSec === 0) return [];
    const duration =
      durationSec < 60 ? formatClockTime(durationSec) : formatMinutes(durationSec / 60);
    return { color, label: t('workouts.zoneTime', { index: index + 1, duration }) };
  });
}

function StepBars({ steps }: { steps: readonly StepEstimate[] }): ReactNode {
  const { colors } = useTheme();
  const { scaleX, scaleY, bottom } = useChartScales();
  const endMinutes = cumsum(steps, (step) => step.durationSec / 60);

  return steps.map(({ zoneIndex }, index) => {
    const startX = scaleX(endMinutes[index - 1] ?? 0);
    const spanWidth = scaleX(endMinutes[index] ?? 0) - startX;
    const width = Math.max(spanWidth - STEP_GAP, spanWidth / 2);
    return (
      <Rect
        key={index}
        x={startX + (spanWidth - width) / 2}
        y={scaleY(zoneIndex)}
        width={width}
        height={bottom - scaleY(zoneIndex)}
        rx={Math.min(width / 2, MAX_CORNER_RADIUS)}
        fill={colors.zones[zoneIndex - 1]}
      />
    );
  });
}

interface WorkoutShapeChartProps extends Partial<
  Pick<ChartFrameProps, 'xAxis' | 'insets' | 'overlay'>
> {
  estimate: WorkoutEstimate;
  height: number;
}

/** One bar for each step, as wide as its duration and as high as its zone. `x` is in minutes. */
export function WorkoutShapeChart({ estimate, ...frame }: WorkoutShapeChartProps): ReactNode {
  const { t } = useTranslation();
  const zones = useZoneLegend(estimate.zoneSec)
    .map(({ label }) => label)
    .join(', ');
  const highestZone = estimate.zoneSec.findLastIndex((durationSec) => durationSec > 0) + 1;
  return (
    <ChartFrame
      label={t('workouts.shape', { zones })}
      xAxis={{ domain: [0, estimate.durationSec / 60] }}
      yAxis={{ domain: [0, Math.max(highestZone, MIN_TOP_ZONE)] }}
      {...frame}
    >
      <StepBars steps={estimate.stepEstimates} />
    </ChartFrame>
  );
}
