const MIN_SCALE = 0.02;
const MAX_SCALE = 200;
const TOLERANCE = 1e-8;
const MAX_ITERATION_COUNT = 60;

/**
 * Returns the factor on pace for which `computeMovingSec` gives `targetSec`, or null when no factor
 * does. `computeMovingSec` must not decrease.
 *
 * It uses the Illinois variant of false position on logarithms, where time is close to linear in
 * pace. Bisection would time a bike course several times as often.
 */
export function solvePaceScale(
  computeMovingSec: (scale: number) => number,
  targetSec: number,
): number | null {
  const evaluateScale = (logScale: number): { logScale: number; error: number } => ({
    logScale,
    error: Math.log(computeMovingSec(Math.exp(logScale)) / targetSec),
  });

  let latest = evaluateScale(0);
  if (Math.abs(latest.error) <= TOLERANCE) return 1;
  let bound = evaluateScale(Math.log(latest.error > 0 ? MIN_SCALE : MAX_SCALE));
  const isBracketed = bound.error * latest.error <= 0;
  if (!isBracketed) return null;

  for (let count = 0; count < MAX_ITERATION_COUNT && Math.abs(latest.error) > TOLERANCE; count++) {
    const slope = (latest.error - bound.error) / (latest.logScale - bound.logScale);
    const next = evaluateScale(latest.logScale - latest.error / slope);
    const hasCrossedRoot = next.error * latest.error < 0;
    bound = hasCrossedRoot ? latest : { ...bound, error: bound.error / 2 };
    latest = next;
  }
  return Math.exp(latest.logScale);
}
