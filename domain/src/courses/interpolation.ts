import { bisector } from 'd3-array';
import { interpolateValue } from '../math';
import type { MeasuredPoint } from './geometry';

const kmBisector = bisector((point: MeasuredPoint) => point.km);

/** Returns `degrees` in [-180, 180], so that a step across the antimeridian stays short. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Returns the position and elevation at `km`, clamped to the ends of `points`. */
export function getPointAtKm(points: readonly MeasuredPoint[], km: number): MeasuredPoint {
  const index = Math.min(kmBisector.left(points, km), points.length - 1);
  const before = points[index - 1];
  const after = points[index];
  if (!after) throw new RangeError('points must not be empty');
  if (!before || km >= after.km) return after;

  const fraction = (km - before.km) / (after.km - before.km);
  return {
    lat: interpolateValue(before.lat, after.lat, fraction),
    lon: wrapLongitude(before.lon + wrapLongitude(after.lon - before.lon) * fraction),
    eleM: interpolateValue(before.eleM, after.eleM, fraction),
    km,
  };
}
