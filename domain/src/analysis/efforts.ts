import { max, range, sum } from 'd3-array';
import { computeSimilarity } from '../math';
import { findWorkThreshold } from './intensityLevels';
import type { Series } from './samples';
import { computeMean, getSampleDuration, SMOOTHING_WINDOW_SEC } from './series';

/** A stretch of hard work, in timer seconds. */
export interface Effort {
  startSec: number;
  endSec: number;
}

const MIN_EFFORT_SEC = 25;
/** A shorter dip does not end an effort. */
const MIN_RECOVERY_SEC = 15;
const MIN_EFFORT_COUNT = 2;

const REPEATS = { minCount: 3, minDurationSimilarity: 0.9, minShareOfEfforts: 0.7 };
/** The thresholds at which repeats are searched for, as multiples of the mean intensity. */
const THRESHOLD_FACTORS = range(1, 1.8, 0.05);

function getEffortDuration({ startSec, endSec }: Effort): number {
  return endSec - startSec;
}

function listEffortsAbove(
  times: readonly number[],
  intensities: Series,
  threshold: number,
): Effort[] {
  const efforts: Effort[] = [];
  let current: Effort | undefined;
  for (let index = 1; index < times.length; index++) {
    if ((intensities[index] ?? 0) <= threshold) continue;
    const startSec = times[index - 1]!;
    if (!current || startSec - current.endSec >= MIN_RECOVERY_SEC) {
      current = { startSec, endSec: startSec };
      efforts.push(current);
    }
    current.endSec = times[index]!;
  }
  return efforts.filter((effort) => getEffortDuration(effort) >= MIN_EFFORT_SEC);
}

/** Returns the efforts that are as long as a neighbour, if they make up most of `efforts`. */
function selectRepeats(efforts: readonly Effort[]): Effort[] {
  const durations = efforts.map(getEffortDuration);
  const hasSameDuration = (index: number, otherIndex: number): boolean =>
    computeSimilarity(durations[index]!, durations[otherIndex] ?? 0) >=
    REPEATS.minDurationSimilarity;
  const repeats = efforts.filter(
    (_, index) => hasSameDuration(index, index - 1) || hasSameDuration(index, index + 1),
  );
  const isPattern =
    repeats.length >= REPEATS.minCount &&
    sum(repeats, getEffortDuration) >= sum(durations) * REPEATS.minShareOfEfforts;
  return isPattern ? repeats : [];
}

/** Returns the largest set of repeats, at the middle one of the thresholds that show it. */
function findRepeats(times: readonly number[], intensities: Series): Effort[] {
  const mean = computeMean(times, intensities) ?? 0;
  const candidates = THRESHOLD_FACTORS.map((factor) =>
    selectRepeats(listEffortsAbove(times, intensities, mean * factor)),
  );
  const maxCount = max(candidates, (repeats) => repeats.length);
  const largestSets = candidates.filter((repeats) => repeats.length === maxCount);
  // A pattern that only one threshold shows is a coincidence.
  return largestSets.length > 1 ? largestSets[Math.floor((largestSets.length - 1) / 2)]! : [];
}

/** Returns the efforts at the highest of two or three distinct levels, such as walk, jog and run. */
function findLevelEfforts(times: readonly number[], intensities: Series): Effort[] | undefined {
  const durations = times.map((_, index) => getSampleDuration(times, index));
  const lowerThreshold = findWorkThreshold(intensities, durations);
  if (lowerThreshold === null) return undefined;
  const upperIntensities = intensities.map((value) =>
    (value ?? 0) > lowerThreshold ? value : null,
  );
  const upperThreshold = findWorkThreshold(upperIntensities, durations) ?? Infinity;
  return [upperThreshold, lowerThreshold]
    .map((threshold) => listEffortsAbove(times, intensities, threshold))
    .find((efforts) => efforts.length >= MIN_EFFORT_COUNT);
}

/** Finds efforts in smoothed `intensities`: at a distinct level, or else repeats of one length. */
export function detectEfforts(times: readonly number[], intensities: Series): Effort[] {
  const efforts = findLevelEfforts(times, intensities) ?? findRepeats(times, intensities);
  // The smoothed series lags the samples by half its window.
  const lagSec = SMOOTHING_WINDOW_SEC / 2;
  return efforts.map(({ startSec, endSec }) => ({
    startSec: Math.max(0, startSec - lagSec),
    endSec: endSec - lagSec,
  }));
}
