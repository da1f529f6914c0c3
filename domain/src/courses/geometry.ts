import type { CoursePoint, Position } from '../records';

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
/** Within about 60 m, a plane agrees with the sphere to a micrometre and needs one cosine. */
const MAX_PLANAR_SQUARED_RADIANS = 1e-10;
const { asin, cos, min, sin, sqrt } = Math;

/** A point with its distance along the course. Consecutive points with equal `km` mark a gap. */
export interface MeasuredPoint extends Position {
  eleM: number;
  km: number;
}

/** Returns the great-circle distance between two positions. */
export function computeDistanceKm(from: Position, to: Position): number {
  const latDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  if (latDelta * latDelta + lonDelta * lonDelta < MAX_PLANAR_SQUARED_RADIANS) {
    const eastDelta = lonDelta * cos(from.lat * RADIANS_PER_DEGREE + latDelta / 2);
    return EARTH_RADIUS_KM * sqrt(latDelta * latDelta + eastDelta * eastDelta);
  }

  const sinHalfLat = sin(latDelta / 2);
  const sinHalfLon = sin(lonDelta / 2);
  const cosProduct = cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)));
}

/** Returns `points` with a non-decreasing `km` on each, measured wherever none is stored. */
export function measurePoints(points: readonly CoursePoint[]): MeasuredPoint[] {
  let previous: MeasuredPoint | undefined;
  return points.map((point) => {
    const km = point.km ?? (previous ? previous.km + computeDistanceKm(previous, point) : 0);
    const { lat, lon, eleM } = point;
    previous = { lat, lon, eleM, km: Math.max(km, previous?.km ?? 0) };
    return previous;
  });
}
