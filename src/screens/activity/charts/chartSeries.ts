import { smoothSeries, type Samples, type Series } from '@taperline/domain/analysis';
import type { ActivitySport } from '@taperline/domain/records';
import {
  convertSpeed,
  getSpeedQuantity,
  isPaceQuantity,
  type Quantity,
} from '@taperline/domain/units';
import { extent, median } from 'd3-array';
import { downsampleSeries, type ChartPoint } from '@/components/charts/downsample';

export type ChartQuantity = Extract<
  Quantity,
  'pace' | 'swimPace' | 'speed' | 'heartRate' | 'power' | 'elevation'
>;

/** Every value is in the stored unit of `quantity`. */
export interface ChartSeries {
  quantity: ChartQuantity;
  /** One per sample, for the cursor. */
  values: Series;
  /** What is drawn, with `x` in minutes. */
  points: readonly ChartPoint[];
  range: [number, number];
}

export const MAX_CHART_POINT_COUNT = 360;
/** Below this speed the athlete is standing still, which has no pace. */
const MIN_MOVING_SPEED_MPS = 0.2;
/** The pace axis ends at this multiple of the median, so that a stop does not flatten the rest. */
const MAX_PACE_TO_MEDIAN_RATIO = 1.7;

function buildSeries(
  quantity: ChartQuantity,
  times: readonly number[],
  values: Series | undefined,
): ChartSeries | null {
  if (!values) return null;
  const allPoints = values.map((y, index) => ({ x: times[index]! / 60, y }));
  const points = downsampleSeries(allPoints, MAX_CHART_POINT_COUNT);
  const [lowest, highest] = extent(points, ({ y }) => y);
  if (lowest === undefined) return null;
  const limit = isPaceQuantity(quantity)
    ? median(points, ({ y }) => y)! * MAX_PACE_TO_MEDIAN_RATIO
    : Infinity;
  return { quantity, values, points, range: [lowest, Math.min(highest, limit)] };
}

function convertSpeeds({ t, speed }: Samples, sport: ActivitySport): Series | undefined {
  if (!speed || sport === 'strength') return undefined;
  const minSpeedMps = getSpeedQuantity(sport) === 'speed' ? 0 : MIN_MOVING_SPEED_MPS;
  return smoothSeries(t, speed).map((speedMps) =>
    speedMps === null || speedMps < minSpeedMps ? null : convertSpeed(sport, speedMps),
  );
}

/** Returns a series for each recorded channel, with a bounded number of points and every peak. */
export function listChartSeries(samples: Samples, sport: ActivitySport): ChartSeries[] {
  const { t, hr, power, eleM, distanceM } = samples;
  // A barometer drifts indoors and in the water, where elevation means nothing.
  const hasTerrain = distanceM !== undefined && sport !== 'swim';
  return [
    buildSeries(getSpeedQuantity(sport), t, convertSpeeds(samples, sport)),
    buildSeries('heartRate', t, hr),
    buildSeries('power', t, power),
    buildSeries('elevation', t, hasTerrain ? eleM : undefined),
  ].filter((series) => series !== null);
}
