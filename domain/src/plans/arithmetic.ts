/** Every session lasts a multiple of this many minutes. */
export const DURATION_STEP_MIN = 5;

/** Absorbs floating-point error, so that 329.99999999999994 rounds down to 330. */
const EPSILON = 1e-9;

export function roundDownToStep(minutes: number): number {
  return Math.floor(minutes / DURATION_STEP_MIN + EPSILON) * DURATION_STEP_MIN;
}

export function roundUpToStep(minutes: number, stepMin = DURATION_STEP_MIN): number {
  return Math.max(0, Math.ceil(minutes / stepMin - EPSILON)) * stepMin;
}
