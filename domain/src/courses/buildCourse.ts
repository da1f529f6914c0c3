import { max, pairs, sum } from 'd3-array';
import { MAX_DISTANCE_KM, type Checkpoint, type Position } from '../records';
import { computeAscentM } from './ascent';
import { cleanElevations } from './cleanElevations';
import { CourseError } from './courseError';
import { downsamplePoints } from './downsample';
import { computeDistanceKm, type MeasuredPoint } from './geometry';

const LONG_GAP_KM = 0.2;
/** Devices write values outside this range, such as -9999, for an unknown elevation. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** A point as it was recorded or drawn. An unknown elevation is absent, null or `NaN`. */
export interface RawPoint extends Position {
  eleM?: number | null;
}

export type CourseWarning =
  { code: 'noElevation' } | { code: 'segmentGap'; gapCount: number; longestGapKm: number };

/** The fields that describe a course's shape in the `course` record and in the catalogue. */
export interface MeasuredCourse {
  points: MeasuredPoint[];
  checkpoints: Checkpoint[];
  totalKm: number;
  ascentM: number;
}

export interface BuiltCourse extends MeasuredCourse {
  warnings: CourseWarning[];
}

/** Drops 0,0 positions and repeats of a position, so that `km` increases strictly. */
function measureSegment(rawPoints: readonly RawPoint[], startKm: number): MeasuredPoint[] {
  const points: MeasuredPoint[] = [];
  let previous: MeasuredPoint | undefined;
  for (const rawPoint of rawPoints) {
    const { lat, lon, eleM } = rawPoint;
    if (lat === 0 && lon === 0) continue;
    const km = previous ? previous.km + computeDistanceKm(previous, rawPoint) : startKm;
    if (km === previous?.km) continue;
    const isKnown = eleM != null && eleM >= MIN_ELEVATION_M && eleM <= MAX_ELEVATION_M;
    previous = { lat, lon, eleM: isKnown ? eleM : NaN, km };
    points.push(previous);
  }
  return points;
}

function measureSegments(rawSegments: readonly (readonly RawPoint[])[]): MeasuredPoint[][] {
  const segments: MeasuredPoint[][] = [];
  for (const rawPoints of rawSegments) {
    const segment = measureSegment(rawPoints, segments.at(-1)?.at(-1)?.km ?? 0);
    if (segment.length > 1) segments.push(segment);
  }
  return segments;
}

/** Gives segments with no elevation at all the last known one, or else the first, or else 0. */
function fillUnknownElevations(points: MeasuredPoint[]): void {
  let knownEleM = points.find((point) => !Number.isNaN(point.eleM))?.eleM ?? 0;
  for (const point of points) {
    if (Number.isNaN(point.eleM)) point.eleM = knownEleM;
    else knownEleM = point.eleM;
  }
}

function listGapWarnings(segments: MeasuredPoint[][]): CourseWarning[] {
  const longGapsKm = pairs(segments, (before, [to]) => {
    const from = before.at(-1);
    return from && to ? computeDistanceKm(from, to) : 0;
  }).filter((gapKm) => gapKm > LONG_GAP_KM);
  const longestGapKm = max(longGapsKm);
  return longestGapKm ? [{ code: 'segmentGap', gapCount: longGapsKm.length, longestGapKm }] : [];
}

/**
 * Measures, cleans and downsamples consecutive track segments. A gap between two segments adds
 * neither distance nor ascent.
 *
 * @throws CourseError when the course has no length or is longer than `MAX_DISTANCE_KM`.
 */
export function buildCourse(rawSegments: readonly (readonly RawPoint[])[]): BuiltCourse {
  const segments = measureSegments(rawSegments);
  const totalKm = segments.at(-1)?.at(-1)?.km ?? 0;
  if (totalKm < 0.001) throw new CourseError('zeroLength', 'The course is shorter than 1 m');
  if (totalKm > MAX_DISTANCE_KM) {
    throw new CourseError('courseTooLong', `totalKm ${totalKm} exceeds ${MAX_DISTANCE_KM}`);
  }

  segments.forEach(cleanElevations);
  const points = segments.flat();
  fillUnknownElevations(points);
  const firstEleM = points[0]?.eleM;
  const isFlat = points.every((point) => point.eleM === firstEleM);
  const warnings = listGapWarnings(segments);
  if (isFlat) warnings.push({ code: 'noElevation' });

  return {
    points: downsamplePoints(points),
    checkpoints: [],
    totalKm,
    ascentM: isFlat ? 0 : Math.round(sum(segments, computeAscentM)),
    warnings,
  };
}
