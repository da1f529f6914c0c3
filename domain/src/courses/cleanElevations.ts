import { interpolateValue } from '../math';
import type { MeasuredPoint } from './geometry';

/** A smaller change between two points is noise, which smoothing handles, at any slope. */
const MIN_JUMP_M = 15;
const SPIKE_SLOPE = 1;
const EDGE_DROPOUT_SLOPE = 0.6;
const INNER_DROPOUT_SLOPE = 0.25;

function isJump(from: MeasuredPoint, to: MeasuredPoint, minSlope: number): boolean {
  const changeM = Math.abs(to.eleM - from.eleM);
  return changeM > MIN_JUMP_M && changeM > minSlope * Math.abs(to.km - from.km) * 1000;
}

function hasElevation(point: MeasuredPoint): boolean {
  return !Number.isNaN(point.eleM);
}

/** A run of zeros is a dropout when the ground beside it is too high to descend to sea level. */
function isDropout(points: MeasuredPoint[], startIndex: number, endIndex: number): boolean {
  function hasJumpBefore(index: number, minSlope: number): boolean {
    const from = points[index - 1];
    const to = points[index];
    return from !== undefined && to !== undefined && isJump(from, to, minSlope);
  }
  const edgeIndexes = [startIndex, endIndex];
  return (
    edgeIndexes.some((index) => hasJumpBefore(index, EDGE_DROPOUT_SLOPE)) ||
    edgeIndexes.every((index) => hasJumpBefore(index, INNER_DROPOUT_SLOPE))
  );
}

function removeDropouts(points: MeasuredPoint[]): MeasuredPoint[] {
  let runEndIndex = 0;
  let isRunDropout = false;
  return points.filter((point, index) => {
    if (point.eleM !== 0) return true;
    if (index >= runEndIndex) {
      runEndIndex = index;
      while (points[runEndIndex]?.eleM === 0) runEndIndex++;
      isRunDropout = isDropout(points, index, runEndIndex);
    }
    return !isRunDropout;
  });
}

function isEndSpike(end: MeasuredPoint, neighbour?: MeasuredPoint, next?: MeasuredPoint): boolean {
  if (!neighbour || !next) return false;
  return isJump(end, neighbour, SPIKE_SLOPE) && !isJump(neighbour, next, SPIKE_SLOPE);
}

function removeSpikes(points: MeasuredPoint[]): MeasuredPoint[] {
  return points.filter((point, index) => {
    const before = points[index - 1];
    const after = points[index + 1];
    if (!before) return !isEndSpike(point, after, points[index + 2]);
    if (!after) return !isEndSpike(point, before, points[index - 2]);
    const isExtremum = (point.eleM - before.eleM) * (point.eleM - after.eleM) > 0;
    return !(isExtremum && isJump(before, point, SPIKE_SLOPE) && isJump(point, after, SPIKE_SLOPE));
  });
}

function estimateElevation(km: number, before?: MeasuredPoint, after?: MeasuredPoint): number {
  if (!before || !after) return (before ?? after)?.eleM ?? NaN;
  return interpolateValue(before.eleM, after.eleM, (km - before.km) / (after.km - before.km));
}

/**
 * Replaces missing (`NaN`) elevations, zero dropouts and lone spikes in place, by interpolating
 * over distance. `km` must increase strictly. A segment with no elevation at all stays `NaN`.
 */
export function cleanElevations(segment: MeasuredPoint[]): void {
  const validPoints = removeSpikes(removeDropouts(segment.filter(hasElevation)));
  if (validPoints.length === segment.length) return;

  let nextIndex = 0;
  for (const point of segment) {
    const next = validPoints[nextIndex];
    if (point === next) nextIndex++;
    else point.eleM = estimateElevation(point.km, validPoints[nextIndex - 1], next);
  }
}
