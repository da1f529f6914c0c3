import { bisectLeft } from 'd3-array';
import type { Samples } from './samples';
import { computeMean, computeRollingMeans } from './series';

const ROLLING_WINDOW_SEC = 30;

/**
 * Returns the fourth root of the mean fourth power of the 30 s rolling mean. Returns null without
 * power, and for an activity shorter than one window.
 */
export function computeWeightedPower({ t, power }: Samples): number | null {
  if (!power) return null;
  const fourthPowers = computeRollingMeans(t, power, ROLLING_WINDOW_SEC).map((mean) =>
    mean === null ? null : mean ** 4,
  );
  const firstFullWindowIndex = bisectLeft(t, t[0]! + ROLLING_WINDOW_SEC - 1);
  const meanFourthPower = computeMean(t, fourthPowers, firstFullWindowIndex);
  return meanFourthPower === null ? null : meanFourthPower ** 0.25;
}
