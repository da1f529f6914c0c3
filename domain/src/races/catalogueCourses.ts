import { sort } from 'd3-array';
import { measurePoints, scaleCourse, type MeasuredCourse } from '../courses';
import { MAX_CHECKPOINT_COUNT, type Checkpoint } from '../records';
import type { CatalogueRace, CatalogueRaceFields, LegCourse, RaceSummary } from './catalogueRace';
import { getRaceAscentM, getRaceLegs } from './legs';
import { abbreviateCredit, encodeOutline, findMainCourse } from './outline';

export function convertToLegCourse(
  course: MeasuredCourse,
  legIndex: number,
  credit: string | null = null,
): LegCourse {
  const { points, checkpoints, totalKm, ascentM } = course;
  return { legIndex, points, checkpoints, totalKm, ascentM, credit };
}

/** Scales `course` to `legKm`. A course of that length is returned as it is. */
function fitCourseToLeg(course: LegCourse, legKm: number): LegCourse {
  if (course.totalKm === legKm) return course;
  return scaleCourse({ ...course, points: measurePoints(course.points) }, legKm);
}

/** Orders the courses by leg and scales each to its leg's official distance. */
export function fitCoursesToLegs(fields: CatalogueRaceFields): CatalogueRaceFields {
  const courses = getRaceLegs(fields).flatMap((leg, legIndex) => {
    const course = fields.courses.find((candidate) => candidate.legIndex === legIndex);
    return course ? [fitCourseToLeg(course, leg.km)] : [];
  });
  return { ...fields, courses };
}

export function summarizeRace(race: CatalogueRace): RaceSummary {
  const { id, name, date, isDateConfirmed, sport, distanceKm, disciplines, city, country } = race;
  const course = findMainCourse(race.courses);
  return {
    id,
    name,
    date,
    isDateConfirmed,
    sport,
    distanceKm,
    disciplines,
    city,
    country,
    ascentM: getRaceAscentM(race),
    outline: course ? encodeOutline(course.points) : null,
    outlineCredit: course?.credit ? abbreviateCredit(course.credit) : null,
  };
}

/** Keeps the athlete's own checkpoints, and their stops and cutoffs at those that `course` names. */
export function mergeCatalogueCheckpoints(
  course: LegCourse,
  previous: readonly Checkpoint[],
): Checkpoint[] {
  const updated = course.checkpoints.map((checkpoint) => ({
    ...checkpoint,
    ...previous.find(({ name }) => name === checkpoint.name),
    km: checkpoint.km,
  }));
  const retained = previous.filter(
    ({ name, km }) =>
      km <= course.totalKm && !updated.some((checkpoint) => checkpoint.name === name),
  );
  return sort([...retained, ...updated].slice(0, MAX_CHECKPOINT_COUNT), ({ km }) => km);
}
