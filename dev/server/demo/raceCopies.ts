import type { CalendarDate } from '@taperline/domain/dates';
import { fitCoursesToLegs, pickEventFields } from '@taperline/domain/races';
import {
  applyFieldDefaults,
  deriveRecordId,
  type FieldsOf,
  type PlannedRace,
} from '@taperline/domain/records';
import type {
  RecordTransaction,
  RecordWrite,
} from '../../../backend/src/services/recordTransaction';
import { buildDemoRace, type DemoRaceName } from './demoRaces';

/** Copies the demo race `name`, as the catalogue lists it on `today`, with its courses. */
export async function addDemoRace(
  transaction: RecordTransaction,
  name: DemoRaceName,
  today: CalendarDate,
  overrides: Partial<FieldsOf<'plannedRace'>>,
): Promise<PlannedRace> {
  const { id: catalogueRaceId, fields: event } = buildDemoRace(name, today);
  const id = crypto.randomUUID();
  const fields = applyFieldDefaults('plannedRace', {
    ...pickEventFields(event),
    catalogueRaceId,
    catalogueVersion: 1,
    ...overrides,
  });
  await transaction.writeRecords([
    { kind: 'plannedRace', id, fields },
    ...fitCoursesToLegs(event).courses.map((course): RecordWrite => ({
      kind: 'course',
      id: deriveRecordId('course', id, course.legIndex),
      fields: { ...course, plannedRaceId: id, source: 'catalogue' },
    })),
  ]);
  return { ...fields, id, updatedAt: new Date().toISOString(), deletedAt: null };
}
