import { measurePoints, type MeasuredPoint } from '../courses';
import { clampValue, interpolateValue } from '../math';
import type { CoursePoint } from '../records';

const SHORT_COURSE_KM = 5;
const SHORT_SEGMENT_FRACTION = 0.2;
/** A shorter remainder joins the interval before it. */
const MIN_REMAINDER_KM = 0.001;
/** Anything steeper comes from an error in the elevations. */
const MAX_GRADE_PCT = 100;

/** Points on a leg's own distance scale, with the elevation steps at gaps removed. */
export interface ElevationProfile {
  points: MeasuredPoint[];
  totalKm: number;
}

export interface GradedInterval {
  endKm: number;
  lengthKm: number;
  gradePct: number;
}

function createProfile(coursePoints: readonly CoursePoint[], totalKm?: number): ElevationProfile {
  const points = measurePoints(coursePoints);
  const measuredKm = points.at(-1)?.km ?? 0;
  if (measuredKm === 0) return { points: [], totalKm: totalKm ?? 0 };

  const scale = (totalKm ?? measuredKm) / measuredKm;
  let gapOffsetM = 0;
  let previous: MeasuredPoint | undefined;
  for (const point of points) {
    point.km *= scale;
    if (point.km === previous?.km) gapOffsetM = previous.eleM - point.eleM;
    point.eleM += gapOffsetM;
    previous = point;
  }
  return { points, totalKm: totalKm ?? measuredKm };
}

const profileCache = new WeakMap<
  readonly CoursePoint[],
  { totalKm?: number; profile: ElevationProfile }
>();

/**
 * Returns the profile of `points`, stretched to `totalKm` when that is given. It is cached by the
 * identity of `points`, which must not be mutated, because efforts change far more often than courses.
 */
export function getProfile(
  points: readonly CoursePoint[] = [],
  totalKm?: number,
): ElevationProfile {
  const cached = profileCache.get(points);
  if (cached && cached.totalKm === totalKm) return cached.profile;
  const profile = createProfile(points, totalKm);
  profileCache.set(points, { totalKm, profile });
  return profile;
}

/** Returns `unitKm`, or a fifth of it on a course under 5 km. */
export function getSegmentLengthKm({ totalKm }: ElevationProfile, unitKm = 1): number {
  const isShort = totalKm < SHORT_COURSE_KM - MIN_REMAINDER_KM / 2;
  return isShort ? unitKm * SHORT_SEGMENT_FRACTION : unitKm;
}

/** Returns a function that interpolates the elevation at `km`, which must not decrease. */
function createElevationReader(points: MeasuredPoint[]): (km: number) => number {
  let index = 1;
  return (km) => {
    let after = points[index];
    while (after && after.km <= km) after = points[++index];
    const before = points[index - 1];
    if (!before || !after) return before?.eleM ?? 0;
    return interpolateValue(before.eleM, after.eleM, (km - before.km) / (after.km - before.km));
  };
}

/** Cuts `profile` into intervals of `intervalKm`, each with its net grade. The last takes the rest. */
export function splitProfile(
  { points, totalKm }: ElevationProfile,
  intervalKm: number,
): GradedInterval[] {
  const intervalCount = Math.max(1, Math.ceil((totalKm - MIN_REMAINDER_KM) / intervalKm));
  const readElevation = createElevationReader(points);
  const intervals: GradedInterval[] = [];
  let startEleM = points[0]?.eleM ?? 0;
  for (let index = 0; index < intervalCount; index++) {
    const endKm = index === intervalCount - 1 ? totalKm : (index + 1) * intervalKm;
    const lengthKm = endKm - index * intervalKm;
    const endEleM = readElevation(endKm);
    const gradePct = (endEleM - startEleM) / (lengthKm * 10);
    intervals.push({
      endKm,
      lengthKm,
      gradePct: clampValue(gradePct, -MAX_GRADE_PCT, MAX_GRADE_PCT),
    });
    startEleM = endEleM;
  }
  return intervals;
}
