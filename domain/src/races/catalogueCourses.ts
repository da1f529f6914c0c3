import { least, sort } from 'd3-array';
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

/** A renamed checkpoint is recognised within this distance. */
const SAME_CHECKPOINT_KM = 0.05;

function isSameCheckpoint(first: Checkpoint, second: Checkpoint): boolean {
  return first.name === second.name || Math.abs(first.km - second.km) <= SAME_CHECKPOINT_KM;
}

/** A course can pass one name twice, so the nearest match in `previous` supplies the settings. */
function copyCheckpointSettings(
  checkpoint: Checkpoint,
  previous: readonly Checkpoint[],
): Checkpoint {
  const { name, km, aid } = checkpoint;
  const match = least(
    previous.filter((other) => isSameCheckpoint(checkpoint, other)),
    (other) => Math.abs(other.km - km),
  );
  return { ...checkpoint, ...match, name, km, ...(aid && { aid }) };
}

/** Keeps the athlete's own checkpoints, and their stops and cutoffs at those that `course` has. */
export function mergeCatalogueCheckpoints(
  course: LegCourse,
  previous: readonly Checkpoint[],
): Checkpoint[] {
  const updated = course.checkpoints.map((checkpoint) =>
    copyCheckpointSettings(checkpoint, previous),
  );
  const retained = previous.filter(
    (checkpoint) =>
      checkpoint.km <= course.totalKm &&
      !updated.some((other) => isSameCheckpoint(checkpoint, other)),
  );
  return sort([...retained, ...updated].slice(0, MAX_CHECKPOINT_COUNT), ({ km }) => km);
}
