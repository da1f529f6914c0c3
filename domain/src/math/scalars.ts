/** `upper` takes precedence when it is below `lower`. */
export function clampValue(value: number, lower: number, upper: number): number {
  return Math.min(Math.max(value, lower), upper);
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns the smaller of two non-negative values as a share of the larger. */
export function computeSimilarity(first: number, second: number): number {
  return first === second ? 1 : Math.min(first, second) / Math.max(first, second);
}
