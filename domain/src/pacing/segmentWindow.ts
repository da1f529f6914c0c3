import { extent, maxIndex } from 'd3-array';
import type { PacingSegment } from './types';

const MIN_PACE_SPREAD_SEC = 1;

/**
 * Returns the index of the segment with the slowest pace, or null when the pace is even. A last
 * segment under half the usual length does not count.
 */
export function findSlowestIndex(segments: readonly PacingSegment[]): number | null {
  const minLengthKm = (segments[0]?.lengthKm ?? 0) / 2;
  const candidates = segments.filter(({ lengthKm }) => lengthKm >= minLengthKm);
  const [fastest = 0, slowest = 0] = extent(candidates, (segment) => segment.paceSecPerKm);
  if (slowest - fastest < MIN_PACE_SPREAD_SEC) return null;
  return maxIndex(candidates, (segment) => segment.paceSecPerKm);
}

/** Returns `count` consecutive segments, centred on `centerIndex` as far as the ends allow. */
export function sliceSegmentWindow(
  segments: readonly PacingSegment[],
  centerIndex: number,
  count: number,
): PacingSegment[] {
  const startIndex = Math.max(
    0,
    Math.min(centerIndex - Math.floor(count / 2), segments.length - count),
  );
  return segments.slice(startIndex, startIndex + count);
}
