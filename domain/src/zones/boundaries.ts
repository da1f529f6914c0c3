import { pairs } from 'd3-array';
import type { FieldsOf, ZoneMetric } from '../records';

/** In s/km, W or bpm. `lower <= upper`, so for pace `lower` is the fast end. */
export type ZoneRange = Pick<FieldsOf<'zone'>, 'index' | 'lower' | 'upper'>;

// Five zones are six boundaries, from the easiest to the hardest. Neighbouring zones share one, so
// zones that are edited as boundaries have no gaps or overlaps.

export function buildZoneRanges(boundaries: readonly number[]): ZoneRange[] {
  return pairs(boundaries).map((ends, index) => ({
    index: index + 1,
    lower: Math.min(...ends),
    upper: Math.max(...ends),
  }));
}

export function listZoneBoundaries(ranges: readonly ZoneRange[], metric: ZoneMetric): number[] {
  return ranges.flatMap(({ index, lower, upper }) => {
    const [easyEnd, hardEnd] = metric === 'pace' ? [upper, lower] : [lower, upper];
    return index === 1 ? [easyEnd, hardEnd] : [hardEnd];
  });
}

/** Returns the index of the first boundary that is not harder than the one before it, or -1. */
export function findUnorderedBoundary(boundaries: readonly number[], metric: ZoneMetric): number {
  return boundaries.findIndex((boundary, index) => {
    const previous = boundaries[index - 1];
    if (previous === undefined) return false;
    return metric === 'pace' ? boundary >= previous : boundary <= previous;
  });
}
