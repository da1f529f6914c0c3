/** `upper` takes precedence when it is below `lower`. */
export function clampValue(value: number, lower: number, upper: number): number {
  return Math.min(Math.max(value, lower), upper);
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}
