import { getRaceLegs, type CatalogueRace, type LegCourse, type RaceFormat } from '../races';
import type { Checkpoint, FieldsOf, RaceLeg } from '../records';

export type SourcedCourse = Omit<FieldsOf<'course'>, 'plannedRaceId'>;

/** A race's leg joined with its course. `km` stays the leg's official distance. */
export interface CourseLeg extends RaceLeg {
  legIndex: number;
  /** Null for a leg that is flat at its official distance. */
  course: SourcedCourse | null;
  /** The distance that is paced. */
  totalKm: number;
  checkpoints: Checkpoint[];
}

export function listCourseLegs(
  race: RaceFormat,
  courses: readonly SourcedCourse[],
  flatLegCheckpoints: FieldsOf<'pacingPlan'>['flatLegCheckpoints'] = [],
): CourseLeg[] {
  return getRaceLegs(race).map((leg, index) => {
    const course =
      courses.find(({ legIndex, totalKm }) => legIndex === index && totalKm > 0) ?? null;
    const checkpoints =
      course?.checkpoints ??
      flatLegCheckpoints.flatMap(({ legIndex, ...checkpoint }) =>
        legIndex === index ? checkpoint : [],
      );
    return { ...leg, legIndex: index, course, totalKm: course?.totalKm ?? leg.km, checkpoints };
  });
}

const MOUNTAINOUS_ASCENT_M_PER_KM = 20;

/** Returns whether a run on `course` climbs enough that road and trail times differ materially. */
export function isMountainous(course: Pick<SourcedCourse, 'ascentM' | 'totalKm'>): boolean {
  return course.ascentM >= MOUNTAINOUS_ASCENT_M_PER_KM * course.totalKm;
}

/** Returns `legs` with `course` and `terrain` on the leg at `course.legIndex`. */
export function replaceLegCourse(
  legs: readonly CourseLeg[],
  course: SourcedCourse,
  terrain: RaceLeg['terrain'],
): CourseLeg[] {
  const { legIndex, totalKm, checkpoints } = course;
  return legs.map((leg) =>
    leg.legIndex === legIndex ? { ...leg, terrain, course, totalKm, checkpoints } : leg,
  );
}

/** Returns the organiser's ascent for a catalogue course that is the whole race, else the measured one. */
export function getCourseAscentM(
  race: RaceFormat & { ascentM: number | null },
  course: SourcedCourse,
): number {
  const isWholeRace =
    course.source === 'catalogue' &&
    getRaceLegs(race).length === 1 &&
    Math.abs(course.totalKm - race.distanceKm) < 0.01;
  return (isWholeRace ? race.ascentM : null) ?? course.ascentM;
}

/** Returns the catalogue's course for `leg`. It matches by sport, since the athlete may have moved the leg. */
export function findCatalogueCourse(race: CatalogueRace, leg: CourseLeg): LegCourse | undefined {
  const catalogueLegs = getRaceLegs(race);
  const courses = race.courses.filter(
    ({ legIndex }) => catalogueLegs[legIndex]?.sport === leg.sport,
  );
  return courses.find(({ legIndex }) => legIndex === leg.legIndex) ?? courses[0];
}
