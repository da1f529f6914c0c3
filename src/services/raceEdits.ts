import {
  areLengthsSimilar,
  getRaceLegs,
  pickEventFields,
  type CatalogueRace,
  type LegCourse,
  type RaceFormat,
} from '@taperline/domain/races';
import { deriveRecordId, type Course } from '@taperline/domain/records';
import type { RecordEdit } from '@/db';

function buildCourseCopy(plannedRaceId: string, course: LegCourse): RecordEdit {
  return {
    action: 'create',
    kind: 'course',
    id: deriveRecordId('course', plannedRaceId, course.legIndex),
    fields: { ...course, plannedRaceId, source: 'catalogue' },
  };
}

/** Copies `race` and its courses. The id is derived, so two phones that add it create one race. */
export function buildAddRaceEdits(race: CatalogueRace): RecordEdit[] {
  const id = deriveRecordId('plannedRace', race.id);
  const fields = {
    ...pickEventFields(race),
    catalogueRaceId: race.id,
    catalogueVersion: race.version,
  };
  return [
    { action: 'create', kind: 'plannedRace', id, fields },
    ...race.courses.map((course) => buildCourseCopy(id, course)),
  ];
}

/** Deletes the catalogue courses whose leg has another sport or length in `nextFormat`. */
export function buildStaleCourseEdits(
  courses: readonly Course[],
  currentFormat: RaceFormat,
  nextFormat: RaceFormat,
): RecordEdit[] {
  const currentLegs = getRaceLegs(currentFormat);
  const nextLegs = getRaceLegs(nextFormat);

  function isLegUnchanged(legIndex: number): boolean {
    const current = currentLegs[legIndex];
    const next = nextLegs[legIndex];
    return !!current && current.sport === next?.sport && areLengthsSimilar(next.km, current.km);
  }

  return courses
    .filter((course) => course.source === 'catalogue' && !isLegUnchanged(course.legIndex))
    .map(({ id }) => ({ action: 'delete', kind: 'course', id }));
}
