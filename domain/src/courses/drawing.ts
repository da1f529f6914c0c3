import { computeAscentM } from './ascent';
import { hasElevationChange, MIN_COURSE_KM, type BuiltCourse, type RawPoint } from './buildCourse';
import { measurePoints, type MeasuredPoint } from './geometry';
import { getPointAtKm } from './interpolation';

/** Each point is a native map marker, and maps slow down with many more. */
export const MAX_DRAWN_POINT_COUNT = 500;

/** A point whose elevation was not typed is at 0. */
function measureDrawing(points: readonly RawPoint[]): MeasuredPoint[] {
  return measurePoints(points.map(({ lat, lon, eleM }) => ({ lat, lon, eleM: eleM ?? 0 })));
}

/** Returns null while the drawing has no length. Typed elevations are never cleaned. */
export function buildDrawnCourse(drawnPoints: readonly RawPoint[]): BuiltCourse | null {
  const points = measureDrawing(drawnPoints).filter(
    (point, index, all) => point.km !== all[index - 1]?.km,
  );
  const totalKm = points.at(-1)?.km ?? 0;
  if (totalKm < MIN_COURSE_KM) return null;
  return {
    points,
    checkpoints: [],
    totalKm,
    ascentM: Math.round(computeAscentM(points)),
    warnings: hasElevationChange(points) ? [] : [{ code: 'noElevation' }],
  };
}

export function hasPartialElevations(points: readonly RawPoint[]): boolean {
  return points.some(({ eleM }) => eleM == null) && points.some(({ eleM }) => eleM != null);
}

/** Interpolates each missing elevation from the typed ones, of which there must be at least one. */
export function interpolateElevations(points: readonly RawPoint[]): RawPoint[] {
  const measuredPoints = measureDrawing(points);
  const typedPoints = measuredPoints.filter((_, index) => points[index]?.eleM != null);
  return measuredPoints.map(({ lat, lon, km }) => ({
    lat,
    lon,
    eleM: getPointAtKm(typedPoints, km).eleM,
  }));
}
