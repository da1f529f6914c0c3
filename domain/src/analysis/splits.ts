import { bisectRight, pairs, range } from 'd3-array';
import type { ActivitySport, Lap, UnitSystem } from '../records';
import { convertToStored } from '../units';
import type { Samples } from './samples';
import { computeMean, interpolateColumn } from './series';

/** A remainder below this share of a split has no meaningful pace, so it joins the one before. */
const MIN_REMAINDER_SHARE = 0.02;

const SPLIT_MULTIPLES = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

/** Returns a kilometre or a mile, or 100 m or 100 yd for a swim. */
export function getSplitLengthM(sport: ActivitySport, system: UnitSystem): number {
  if (sport === 'swim') return convertToStored('swimDistance', 100, system);
  return convertToStored('distance', 1, system) * 1000;
}

/** Summarizes the timer time from `startSec` to `endSec`. */
export function measureSpan(samples: Samples, startSec: number, endSec: number): Lap {
  const { t, distanceM, hr, power } = samples;
  const startIndex = bisectRight(t, startSec);
  const endIndex = Math.max(bisectRight(t, endSec), startIndex + 1);
  return {
    durationSec: endSec - startSec,
    distanceM: distanceM
      ? interpolateColumn(t, distanceM, endSec) - interpolateColumn(t, distanceM, startSec)
      : 0,
    avgHr: computeMean(t, hr, startIndex, endIndex),
    avgPowerW: computeMean(t, power, startIndex, endIndex),
  };
}

/** Divides an activity every `splitM` metres. The last split is as long as what is left. */
export function computeSplits(samples: Samples, splitM: number): Lap[] {
  const { t, distanceM } = samples;
  const totalM = distanceM?.at(-1);
  if (!distanceM || !totalM) return [];
  const boundariesM = [...range(0, totalM - splitM * MIN_REMAINDER_SHARE, splitM), totalM];
  const getTimeAt = (metres: number): number => interpolateColumn(distanceM, t, metres);
  return pairs(boundariesM, (startM, endM) => ({
    ...measureSpan(samples, getTimeAt(startM), getTimeAt(endM)),
    distanceM: endM - startM,
  }));
}

/** Returns at most `maxCount` splits of a round multiple of `splitM`, without a short last one. */
export function computeWholeSplits(samples: Samples, splitM: number, maxCount: number): Lap[] {
  const totalM = samples.distanceM?.at(-1) ?? 0;
  const multiple = SPLIT_MULTIPLES.find((candidate) => candidate * splitM * maxCount >= totalM);
  if (multiple === undefined) return [];
  const lengthM = multiple * splitM;
  return computeSplits(samples, lengthM).filter(
    (split) => split.distanceM >= lengthM * (1 - MIN_REMAINDER_SHARE),
  );
}

/** Returns m/s; null without a distance or a duration. */
export function computeAverageSpeed(span: Pick<Lap, 'distanceM' | 'durationSec'>): number | null {
  return span.distanceM > 0 && span.durationSec > 0 ? span.distanceM / span.durationSec : null;
}
