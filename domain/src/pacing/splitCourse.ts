import { sum } from 'd3-array';
import { computeAscentM, getPointAtKm, type MeasuredPoint } from '../courses';
import { applyCourseOptions, type CourseCandidate } from './courseCandidate';
import type { CourseLeg, SourcedCourse } from './courseLegs';
import { getProfile } from './profile';

function slicePoints(points: MeasuredPoint[], startKm: number, endKm: number): MeasuredPoint[] {
  const innerPoints = points.filter(({ km }) => km > startKm && km < endKm);
  return [getPointAtKm(points, startKm), ...innerPoints, getPointAtKm(points, endKm)].map(
    (point) => ({ ...point, km: point.km - startKm }),
  );
}

/** Returns whether a course of `totalKm` is far closer in length to the race than to `leg`. */
export function isWholeRaceLength(
  totalKm: number,
  leg: CourseLeg,
  legs: readonly CourseLeg[],
): boolean {
  return Math.abs(totalKm - sum(legs, ({ km }) => km)) < Math.abs(totalKm - leg.km) / 4;
}

/** Cuts the course of a whole race into one for each leg, in proportion to the legs' distances. */
export function splitCourseAcrossLegs(
  course: CourseCandidate,
  legs: readonly CourseLeg[],
): SourcedCourse[] {
  const scale = course.totalKm / sum(legs, ({ km }) => km);
  const gaplessPoints = getProfile(course.points).points.filter(
    (point, index, all) => point.km !== all[index - 1]?.km,
  );
  let endKm = 0;
  return legs.map((leg, legIndex) => {
    const startKm = endKm;
    const isLast = legIndex === legs.length - 1;
    endKm = isLast ? course.totalKm : startKm + leg.km * scale;
    const part = {
      ...course,
      points: slicePoints(course.points, startKm, endKm),
      checkpoints: course.checkpoints
        .filter(({ km }) => km >= startKm && (km < endKm || isLast))
        .map((checkpoint) => ({ ...checkpoint, km: checkpoint.km - startKm })),
      totalKm: endKm - startKm,
      ascentM: Math.round(computeAscentM(slicePoints(gaplessPoints, startKm, endKm))),
    };
    return applyCourseOptions(part, leg, { lapCount: 1, isScaled: false, keepsCheckpoints: true });
  });
}
