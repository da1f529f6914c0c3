export const FITNESS_MEASURES = ['fitness', 'fatigue', 'form'] as const;
export type FitnessMeasure = (typeof FITNESS_MEASURES)[number];

export function formatSignedInteger(value: number): string {
  const rounded = Math.round(value);
  if (rounded === 0) return '0';
  return `${rounded > 0 ? '+' : '−'}${Math.abs(rounded)}`;
}

export function formatMeasure(measure: FitnessMeasure, value: number): string {
  return measure === 'form' ? formatSignedInteger(value) : String(Math.round(value));
}
