import { pickEventFields, type CatalogueRace, type LegCourse } from '@taperline/domain/races';
import { deriveRecordId } from '@taperline/domain/records';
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
