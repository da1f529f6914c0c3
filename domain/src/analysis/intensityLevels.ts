import type { Series } from './samples';

const ITERATION_COUNT = 5;
/** The hard level must exceed the easy one by this factor. */
const MIN_LEVEL_RATIO = 1.12;
/** With more of the time at the hard level, it is a steady session with a few stops. */
const MAX_HARD_SHARE = 0.8;
/** With more of the time in the middle third between the levels, the effort only drifts. */
const MAX_INTERMEDIATE_SHARE = 0.12;

interface Band {
  durationSec: number;
  mean: number;
}

/** Summarizes the values above `lower`, up to and including `upper`. */
function measureBand(
  values: Series,
  durations: readonly number[],
  lower: number,
  upper: number,
): Band {
  let durationSec = 0;
  let total = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value == null || value <= lower || value > upper) continue;
    durationSec += durations[index]!;
    total += value * durations[index]!;
  }
  return { durationSec, mean: total / durationSec };
}

/**
 * Returns the value that separates hard from easy, by two-means clustering weighted by `durations`.
 * Returns null unless `values` gather at two distinct levels.
 */
export function findWorkThreshold(values: Series, durations: readonly number[]): number | null {
  const whole = measureBand(values, durations, -Infinity, Infinity);
  let threshold = whole.mean;
  let easy = whole;
  let hard = whole;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    easy = measureBand(values, durations, -Infinity, threshold);
    hard = measureBand(values, durations, threshold, Infinity);
    if (easy.durationSec === 0 || hard.durationSec === 0) return null;
    threshold = (easy.mean + hard.mean) / 2;
  }

  const margin = (hard.mean - easy.mean) / 6;
  const intermediate = measureBand(values, durations, threshold - margin, threshold + margin);
  const hasTwoLevels =
    hard.mean >= easy.mean * MIN_LEVEL_RATIO &&
    hard.durationSec <= whole.durationSec * MAX_HARD_SHARE &&
    intermediate.durationSec <= whole.durationSec * MAX_INTERMEDIATE_SHARE;
  return hasTwoLevels ? threshold : null;
}
