import {
  convertToDisplay,
  convertToStored,
  formatMinutes,
  isPaceQuantity,
  type UnitFormatter,
} from '@taperline/domain/units';
import { buildSpanAxis, buildValueAxis, type Axis } from '@/components/charts/axes';
import type { ChartQuantity, ChartSeries } from './chartSeries';

/** The smallest range of each axis, in displayed units, so that a steady session looks steady. */
const MIN_SPANS: Record<ChartQuantity, number> = {
  pace: 60,
  swimPace: 20,
  speed: 10,
  heartRate: 30,
  power: 100,
  elevation: 40,
};
const TICK_STEPS: Partial<Record<ChartQuantity, number>> = { pace: 30, swimPace: 10 };
const MAX_MINUTE_AXIS_MIN = 180;

/** Multiplies the positions on `axis` by `factor`, and keeps its labels. */
function scaleAxis({ domain, ticks }: Axis, factor: number): Axis {
  return {
    domain: [domain[0] * factor, domain[1] * factor],
    ticks: ticks?.map((tick) => ({ ...tick, value: tick.value * factor })),
  };
}

/** Returns an axis in stored units whose ticks are round numbers in the athlete's units. */
export function buildSeriesAxis({ quantity, range }: ChartSeries, units: UnitFormatter): Axis {
  const factor = convertToStored(quantity, 1, units.system);
  const displayAxis = buildValueAxis(
    range.map((value) => convertToDisplay(quantity, value, units.system)),
    (value) => units.formatValue(quantity, value * factor, 0),
    {
      minSpan: MIN_SPANS[quantity],
      isInverted: isPaceQuantity(quantity),
      step: TICK_STEPS[quantity],
    },
  );
  return scaleAxis(displayAxis, factor);
}

/** Returns an axis in minutes. A long activity gets its ticks at whole hours. */
export function buildTimeAxis(durationSec: number): Axis {
  const durationMin = durationSec / 60;
  if (durationMin <= MAX_MINUTE_AXIS_MIN)
    return buildSpanAxis(durationMin, String, `${Math.round(durationMin)} min`);
  const formatHours = (hours: number): string => (hours === 0 ? '0' : `${hours} h`);
  return scaleAxis(buildSpanAxis(durationMin / 60, formatHours, formatMinutes(durationMin)), 60);
}
