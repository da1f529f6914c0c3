export function assertInRange(name: string, value: number, min: number, max: number): void {
  if (Number.isFinite(value) && value >= min && value <= max) return;
  throw new RangeError(`${name} must be from ${min} to ${max}, got ${value}`);
}

export function assertPositive(name: string, value: number): void {
  if (Number.isFinite(value) && value > 0) return;
  throw new RangeError(`${name} must be positive and finite, got ${value}`);
}

export function assertOneOf(name: string, value: string, allowedValues: readonly string[]): void {
  if (allowedValues.includes(value)) return;
  throw new RangeError(`${name} must be one of ${allowedValues.join(', ')}, got ${value}`);
}
