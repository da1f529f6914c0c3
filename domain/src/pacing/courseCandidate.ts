import { sum } from 'd3-array';
import {
  measurePoints,
  repeatCourse,
  scaleCourse,
  type BuiltCourse,
  type CourseWarning,
} from '../courses';
import {
  legCourseFields,
  MAX_CHECKPOINT_COUNT,
  MAX_DISTANCE_KM,
  type Checkpoint,
  type Terrain,
} from '../records';
import { replaceLegCourse, type CourseLeg, type SourcedCourse } from './courseLegs';
import { getEquivalentEffort } from './efforts';
import type { PacingContext } from './pacingContext';
import { planRace, type PacingSettings } from './planRace';

/** A course that the athlete reviews before it replaces a leg's course. */
export type CourseCandidate = BuiltCourse & Pick<SourcedCourse, 'source' | 'credit'>;

export function createCandidate({
  source,
  credit,
  points,
  checkpoints,
  totalKm,
  ascentM,
}: SourcedCourse): CourseCandidate {
  return {
    source,
    credit,
    points: measurePoints(points),
    checkpoints,
    totalKm,
    ascentM,
    warnings: [],
  };
}

export interface CourseOptions {
  lapCount: number;
  /** Stretches the laps together to the leg's official distance. */
  isScaled: boolean;
  /** Carries the leg's present checkpoints over to the new course. */
  keepsCheckpoints: boolean;
}

/** A new checkpoint this close to a kept one is the same place. */
const SAME_CHECKPOINT_KM = 0.2;

function mergeCheckpoints(kept: Checkpoint[], added: Checkpoint[]): Checkpoint[] {
  const isNew = ({ km }: Checkpoint): boolean =>
    kept.every((other) => Math.abs(other.km - km) > SAME_CHECKPOINT_KM);
  return [...kept, ...added.filter(isNew)];
}

/** Returns the course that `leg` gets when the athlete accepts `candidate` with `options`. */
export function applyCourseOptions(
  candidate: CourseCandidate,
  leg: CourseLeg,
  options: CourseOptions,
): CourseCandidate & SourcedCourse {
  const repeated = repeatCourse(candidate, options.lapCount);
  const course = options.isScaled ? scaleCourse(repeated, leg.km) : repeated;
  const kept = options.keepsCheckpoints
    ? leg.checkpoints.map((checkpoint) => ({
        ...checkpoint,
        km: Math.min(checkpoint.km, course.totalKm),
      }))
    : [];
  const checkpoints = mergeCheckpoints(kept, course.checkpoints);
  const isNewlyTruncated =
    checkpoints.length > MAX_CHECKPOINT_COUNT &&
    course.warnings.every(({ code }) => code !== 'tooManyCheckpoints');
  const warnings: CourseWarning[] = isNewlyTruncated
    ? [...course.warnings, { code: 'tooManyCheckpoints' }]
    : course.warnings;
  return {
    ...course,
    legIndex: leg.legIndex,
    checkpoints: checkpoints.slice(0, MAX_CHECKPOINT_COUNT),
    warnings,
  };
}

/** Returns whether `course`, and the race with it, stay within what the records can hold. */
export function isWithinLimits(legs: readonly CourseLeg[], course: SourcedCourse): boolean {
  const raceKm = sum(legs, (leg) => (leg.legIndex === course.legIndex ? course : leg).totalKm);
  return raceKm <= MAX_DISTANCE_KM && legCourseFields.ascentM.isValidSync(course.ascentM);
}

/** Returns the finish with `course` as a road and as a trail, at the same effort. */
export function predictTerrainTimes(
  { legs, athlete }: PacingContext,
  settings: PacingSettings,
  course: SourcedCourse,
): Record<Terrain, number> {
  const road = planRace(replaceLegCourse(legs, course, 'road'), settings, athlete.weightKg);
  // A target time would give both terrains the same finish, so the road's paces are held instead.
  const sportEfforts = settings.sportEfforts.map(({ sport }) =>
    getEquivalentEffort(road, sport, 'pace'),
  );
  const trail = planRace(
    replaceLegCourse(legs, course, 'trail'),
    { ...settings, sportEfforts, targetFinishSec: null },
    athlete.weightKg,
  );
  return { road: road.finishSec, trail: trail.finishSec };
}
