import { pairs } from 'd3-array';
import { computeSimilarity } from '../math';
import type { Activity, ActivitySport, Lap } from '../records';
import { detectEfforts } from './efforts';
import { findWorkThreshold } from './intensityLevels';
import type { Samples, Series } from './samples';
import { SMOOTHING_WINDOW_SEC, smoothSeries } from './series';
import { computeAverageSpeed, measureSpan } from './splits';
import { computeEffortSpeeds } from './terrain';

export interface Interval extends Lap {
  /** True for a hard effort; false for a warm-up, recovery or steady lap. */
  isWork: boolean;
}

export interface IntervalBreakdown {
  source: 'laps' | 'detected';
  intervals: Interval[];
}

const MIN_AUTOMATIC_LAP_SIMILARITY = 0.98;

/** A ride's speed follows the terrain more than the effort, so only its power is used. */
function computeIntensities(samples: Samples, sport: ActivitySport): Series | undefined {
  if (sport === 'bike') return samples.power && smoothSeries(samples.t, samples.power);
  return sport === 'run' || sport === 'swim' ? computeEffortSpeeds(samples, sport) : undefined;
}

function detectIntervals(samples: Samples, sport: ActivitySport): Interval[] {
  const { t } = samples;
  const intensities = computeIntensities(samples, sport);
  const efforts = intensities ? detectEfforts(t, intensities) : [];
  if (efforts.length === 0) return [];

  const boundaries = [
    0,
    ...efforts.flatMap(({ startSec, endSec }) => [startSec, endSec]),
    t.at(-1)!,
  ];
  return pairs(boundaries)
    .map(([startSec, endSec], index) => ({
      ...measureSpan(samples, startSec, endSec),
      isWork: index % 2 === 1,
    }))
    .filter((interval) => interval.durationSec > SMOOTHING_WINDOW_SEC);
}

function classifyLaps(laps: readonly Lap[], sport: ActivitySport): Interval[] {
  const intensities = laps.map(
    (lap) => (sport === 'bike' ? lap.avgPowerW : computeAverageSpeed(lap)) ?? 0,
  );
  const durations = laps.map((lap) => lap.durationSec);
  const threshold = findWorkThreshold(intensities, durations) ?? Infinity;
  return laps.map((lap, index) => ({ ...lap, isWork: intensities[index]! > threshold }));
}

/** Laps that a watch takes at a fixed distance do not indicate the session's structure. */
function areLapsAutomatic(laps: readonly Lap[]): boolean {
  const firstDistanceM = laps[0]?.distanceM ?? 0;
  const hasFirstDistance = ({ distanceM }: Lap): boolean =>
    distanceM > 0 && computeSimilarity(distanceM, firstDistanceM) >= MIN_AUTOMATIC_LAP_SIMILARITY;
  return laps.slice(0, -1).every(hasFirstDistance);
}

/** Returns the athlete's own laps, else detected intervals, else automatic laps, else null. */
export function findIntervals(
  { laps, sport }: Pick<Activity, 'laps' | 'sport'>,
  samples: Samples | null,
): IntervalBreakdown | null {
  if (!areLapsAutomatic(laps)) return { source: 'laps', intervals: classifyLaps(laps, sport) };
  const intervals = samples ? detectIntervals(samples, sport) : [];
  if (intervals.length > 0) return { source: 'detected', intervals };
  if (laps.length < 2) return null;
  return { source: 'laps', intervals: laps.map((lap) => ({ ...lap, isWork: false })) };
}
