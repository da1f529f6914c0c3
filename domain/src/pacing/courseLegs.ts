import { getRaceLegs, type RaceFormat } from '../races';
import type { Checkpoint, FieldsOf, RaceLeg } from '../records';

export type LegCourse = Omit<FieldsOf<'course'>, 'plannedRaceId'>;

/** A race's leg joined with its course. `km` stays the leg's official distance. */
export interface CourseLeg extends RaceLeg {
  legIndex: number;
  /** Null for a leg that is flat at its official distance. */
  course: LegCourse | null;
  /** The distance that is paced. */
  totalKm: number;
  checkpoints: Checkpoint[];
}

export function listCourseLegs(
  race: RaceFormat,
  courses: readonly LegCourse[],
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
