import { range, sort, sum } from 'd3-array';

/** Converts `values` to integer percentages that sum to 100, by the largest remainder method. */
export function computePercentages(values: readonly number[]): number[] {
  const total = sum(values);
  if (total === 0) return values.map(() => 0);
  const exactPercents = values.map((value) => (value * 100) / total);
  const missingPercent = 100 - sum(exactPercents, Math.floor);
  const indexesByRemainder = sort(
    range(values.length),
    (index) => -((exactPercents[index] ?? 0) % 1),
  );
  const roundedUpIndexes = indexesByRemainder.slice(0, missingPercent);
  return exactPercents.map(
    (percent, index) => Math.floor(percent) + (roundedUpIndexes.includes(index) ? 1 : 0),
  );
}
