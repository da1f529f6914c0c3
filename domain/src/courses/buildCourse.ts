import { max, merge, pairs, sum } from 'd3-array';
import type { Checkpoint, CoursePoint, Position } from '../records';
import { computeAscentM } from './ascent';
import { cleanElevations } from './cleanElevations';
import { CourseError } from './courseError';
import { downsamplePoints, STORED_POINT_LIMIT } from './downsample';
import { computeDistanceKm, type MeasuredPoint } from './geometry';

export const MIN_COURSE_KM = 0.001;
/** Above what a record stores, because the athlete can scale a course down before saving it. */
const MAX_COURSE_KM = 40_000;
const LONG_GAP_KM = 0.2;
/** Past `STORED_POINT_LIMIT`, every point is still measured, but one is kept for each 20 m. */
const DENSE_SPACING_KM = 0.02;
/** Devices write values outside this range, such as -9999, for an unknown elevation. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** A point as it was recorded or drawn. An unknown elevation is absent, null or `NaN`. */
export interface RawPoint extends Position {
  eleM?: number | null;
}

export type CourseWarning =
  | { code: 'noElevation' }
  | { code: 'segmentGap'; gapCount: number; longestGapKm: number }
  | { code: 'invalidPoints'; pointCount: number }
  | { code: 'tooManyCheckpoints' };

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
 * Measures points as they arrive, so that a large file is never held twice. A gap between two
 * segments adds neither distance nor ascent.
 */
export class CourseBuilder {
  /** The distance to the last point that was added. */
  totalKm = 0;
  private readonly segments: MeasuredPoint[][] = [];
  private segment: MeasuredPoint[] = [];
  private lastPoint: RawPoint | undefined;
  private keptCount = 0;
  private nextKeptKm = 0;

  /** Drops a 0,0 position and a repeated one, so that `km` increases strictly in a segment. */
  addPoint(point: RawPoint): void {
    if (point.lat === 0 && point.lon === 0) return;
    if (this.lastPoint) {
      const km = this.totalKm + computeDistanceKm(this.lastPoint, point);
      if (km === this.totalKm) return;
      this.totalKm = km;
    }
    this.lastPoint = point;
    if (this.totalKm >= this.nextKeptKm) this.keepPoint(point);
  }

  endSegment(): void {
    if (this.lastPoint && this.segment.at(-1)?.km !== this.totalKm) this.keepPoint(this.lastPoint);
    if (this.segment.length > 1) this.segments.push(this.segment);
    this.segment = [];
    this.lastPoint = undefined;
    this.nextKeptKm = 0;
  }

  private keepPoint({ lat, lon, eleM }: RawPoint): void {
    const isKnown = eleM != null && eleM >= MIN_ELEVATION_M && eleM <= MAX_ELEVATION_M;
    this.segment.push({ lat, lon, eleM: isKnown ? eleM : NaN, km: this.totalKm });
    if (++this.keptCount > STORED_POINT_LIMIT) this.nextKeptKm = this.totalKm + DENSE_SPACING_KM;
  }

  /** Cleans and downsamples the ended segments. Throws a `CourseError` when they have no length. */
  build(): BuiltCourse {
    const { segments, totalKm } = this;
    if (totalKm < MIN_COURSE_KM) throw new CourseError('zeroLength', `totalKm is ${totalKm}`);
    if (totalKm > MAX_COURSE_KM) {
      throw new CourseError('tooLong', `totalKm is ${totalKm}, above ${MAX_COURSE_KM}`);
    }

    segments.forEach(cleanElevations);
    const points = downsamplePoints(merge<MeasuredPoint>(segments));
    const ascentM = Math.round(sum(segments, computeAscentM));
    fillUnknownElevations(points);
    const warnings = listGapWarnings(segments);
    if (!hasElevationChange(points)) warnings.push({ code: 'noElevation' });
    return { points, checkpoints: [], totalKm, ascentM, warnings };
  }
}

export function hasElevationChange(points: readonly CoursePoint[]): boolean {
  return points.some((point) => point.eleM !== points[0]?.eleM);
}

/** Builds a course from consecutive segments. Throws a `CourseError` when they have no length. */
export function buildCourse(rawSegments: readonly (readonly RawPoint[])[]): BuiltCourse {
  const builder = new CourseBuilder();
  for (const rawPoints of rawSegments) {
    for (const point of rawPoints) builder.addPoint(point);
    builder.endSegment();
  }
  return builder.build();
}
