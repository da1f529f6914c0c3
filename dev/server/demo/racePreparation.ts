import { addCalendarDays, type CalendarDate } from '@taperline/domain/dates';
import { getPredictedTimeline, revisePlan } from '@taperline/domain/nutrition';
import {
  createSavedPlan,
  listCourseLegs,
  planRace,
  predictRace,
  resolveSettings,
  type Athlete,
} from '@taperline/domain/pacing';
import {
  buildDueInstant,
  listCurrentTemplateEntries,
  type TemplateKey,
} from '@taperline/domain/raceWeek';
import {
  applyFieldDefaults,
  deriveRecordId,
  type Course,
  type PlannedRace,
} from '@taperline/domain/records';
import type {
  RecordTransaction,
  RecordWrite,
} from '../../../backend/src/services/recordTransaction';
import { raceWeek as raceWeekStrings } from '../../../src/i18n/en/raceWeek';

const DONE_TEMPLATE_KEYS: TemplateKey[] = [
  'raceKit',
  'photoId',
  'watch',
  'wetsuit',
  'goggles',
  'helmet',
  'repairKit',
  'runShoes',
  'bookTravel',
];

/** The offsets are in degrees from the race's start. */
const LOCATIONS = [
  { name: 'Swim start', category: 'start', latOffset: 0, lonOffset: 0 },
  { name: 'Stadium car park', category: 'parking', latOffset: 0.012, lonOffset: -0.025 },
  { name: 'Hôtel du Lac', category: 'hotel', latOffset: -0.008, lonOffset: 0.03 },
] as const;

function listPacingAndFuelWrites(
  race: PlannedRace,
  courses: Course[],
  athlete: Athlete,
): RecordWrite[] {
  const { weightKg } = athlete;
  const legs = listCourseLegs(race, courses);
  const pacingContext = { race, legs, athlete };
  const settings = resolveSettings(pacingContext, null);
  const pacingPlan = createSavedPlan(legs, settings, planRace(legs, settings, weightKg));
  const nutritionSettings = applyFieldDefaults('nutritionPlan', {
    ...getPredictedTimeline(predictRace(pacingContext, settings), race.legsAreTotals),
    plannedRaceId: race.id,
    durationSource: 'pacing',
    intensity: 'moderate',
    sweat: 'medium',
    weightKg,
    hourly: [],
  });
  return [
    {
      kind: 'pacingPlan',
      id: deriveRecordId('pacingPlan', race.id),
      fields: { ...pacingPlan, plannedRaceId: race.id },
    },
    {
      kind: 'nutritionPlan',
      id: deriveRecordId('nutritionPlan', race.id),
      fields: revisePlan(nutritionSettings, {}),
    },
  ];
}

function listChecklistWrites(race: PlannedRace, today: CalendarDate): RecordWrite[] {
  const doneAt = buildDueInstant(addCalendarDays(today, -5));
  return listCurrentTemplateEntries(race, today).map(({ id, key, fields }) => ({
    kind: 'checklistItem',
    id,
    fields: {
      ...fields,
      text: raceWeekStrings.template[key],
      ...(DONE_TEMPLATE_KEYS.includes(key) && { done: true, doneAt }),
    },
  }));
}

function listLocationWrites({ id: plannedRaceId, lat, lon }: PlannedRace): RecordWrite[] {
  if (lat === null || lon === null) return [];
  return LOCATIONS.map(({ name, category, latOffset, lonOffset }) => ({
    kind: 'savedLocation',
    id: crypto.randomUUID(),
    fields: { plannedRaceId, name, category, lat: lat + latOffset, lon: lon + lonOffset },
  }));
}

/** Writes the pacing plan, the nutrition plan, the checklist and the saved locations of `race`. */
export async function prepareRace(
  transaction: RecordTransaction,
  race: PlannedRace,
  athlete: Athlete,
  today: CalendarDate,
): Promise<void> {
  const courses = await transaction.listRecords('course', { where: { plannedRaceId: race.id } });
  await transaction.writeRecords([
    ...listPacingAndFuelWrites(race, courses, athlete),
    ...listChecklistWrites(race, today),
    ...listLocationWrites(race),
  ]);
}
