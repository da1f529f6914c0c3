import { bisectLeft } from 'd3-array';
import { interpolateValue } from '../math';
import type { Series } from './samples';

/** Returns the duration of sample `index`: the seconds since the previous sample. */
export function getSampleDuration(times: readonly number[], index: number): number {
  if (times.length < 2) return 1;
  return index === 0 ? times[1]! - times[0]! : times[index]! - times[index - 1]!;
}

/** Returns the time-weighted mean from `startIndex` up to `endIndex`, ignoring gaps. */
export function computeMean(
  times: readonly number[],
  values: Series | undefined,
  startIndex = 0,
  endIndex = times.length,
): number | null {
  if (!values) return null;
  let total = 0;
  let coveredSec = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const value = values[index];
    if (value == null) continue;
    const durationSec = getSampleDuration(times, index);
    total += value * durationSec;
    coveredSec += durationSec;
  }
  return coveredSec > 0 ? total / coveredSec : null;
}

/** Returns the seconds for which `values` has a reading. */
export function computeCoveredSec(times: readonly number[], values: Series): number {
  return values.reduce<number>(
    (total, value, index) => (value === null ? total : total + getSampleDuration(times, index)),
    0,
  );
}

/** Returns the mean of non-negative `values` over the `windowSec` up to each sample. Gaps stay. */
export function computeRollingMeans(
  times: readonly number[],
  values: Series,
  windowSec: number,
): Series {
  let startIndex = 0;
  let total = 0;
  let coveredSec = 0;
  return values.map((value, index) => {
    if (value === null) return null;
    const durationSec = getSampleDuration(times, index);
    total += value * durationSec;
    coveredSec += durationSec;
    for (; times[startIndex]! <= times[index]! - windowSec; startIndex++) {
      const expiredValue = values[startIndex];
      if (expiredValue == null) continue;
      const expiredSec = getSampleDuration(times, startIndex);
      total -= expiredValue * expiredSec;
      coveredSec -= expiredSec;
    }
    // Subtraction can leave a negative floating-point residue.
    return Math.max(0, total / coveredSec);
  });
}

export const SMOOTHING_WINDOW_SEC = 10;

/** Smooths the second-to-second noise of speed or power. */
export function smoothSeries(times: readonly number[], values: Series): Series {
  return computeRollingMeans(times, values, SMOOTHING_WINDOW_SEC);
}

/** Interpolates `outputs` linearly at `input`, clamped to the ends. `inputs` must not decrease. */
export function interpolateColumn(
  inputs: readonly number[],
  outputs: readonly number[],
  input: number,
): number {
  const index = bisectLeft(inputs, input);
  if (index === 0) return outputs[0]!;
  if (index === inputs.length) return outputs[index - 1]!;
  const fraction = (input - inputs[index - 1]!) / (inputs[index]! - inputs[index - 1]!);
  return interpolateValue(outputs[index - 1]!, outputs[index]!, fraction);
}
