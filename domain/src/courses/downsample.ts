import type { MeasuredPoint } from './geometry';

export const STORED_POINT_LIMIT = 5000;
/** The share of the limit that the ends of gaps may take. */
const GAP_SHARE = 0.1;

/** Returns both ends of at most `gapCount` gaps, those with the largest change of elevation. */
function findGapEnds(points: MeasuredPoint[], gapCount: number): MeasuredPoint[] {
  const gaps: { ends: MeasuredPoint[]; changeM: number }[] = [];
  let previous: MeasuredPoint | undefined;
  for (const point of points) {
    if (previous?.km === point.km) {
      gaps.push({ ends: [previous, point], changeM: Math.abs(point.eleM - previous.eleM) });
    }
    previous = point;
  }
  gaps.sort((a, b) => b.changeM - a.changeM);
  return gaps.slice(0, gapCount).flatMap((gap) => gap.ends);
}

/**
 * Returns at most `maxCount` of `points`, evenly spaced by distance. Simplifying by shape would
 * drop the hills of a straight road.
 */
export function downsamplePoints(
  points: MeasuredPoint[],
  maxCount = STORED_POINT_LIMIT,
): MeasuredPoint[] {
  const last = points.at(-1);
  if (!last || points.length <= maxCount) return points;

  const gapCount = Math.floor((maxCount * GAP_SHARE) / 2);
  const requiredPoints = new Set([...findGapEnds(points, gapCount), last]);
  const spacingKm = last.km / (maxCount - requiredPoints.size - 1);
  let nextKm = 0;
  return points.filter((point) => {
    if (point.km < nextKm) return requiredPoints.has(point);
    nextKm = point.km + spacingKm;
    return true;
  });
}
