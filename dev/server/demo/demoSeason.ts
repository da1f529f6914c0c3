import {
  addCalendarDays,
  getLocalMidnight,
  getWeekStart,
  type CalendarDate,
} from '@taperline/domain/dates';
import { getPredictedTimeline, revisePlan } from '@taperline/domain/nutrition';
import {
  createSavedPlan,
  listCourseLegs,
  planRace,
  predictRace,
  resolveSettings,
} from '@taperline/domain/pacing';
import { generatePlan } from '@taperline/domain/plans';
import { pickEventFields } from '@taperline/domain/races';
import {
  applyFieldDefaults,
  deriveRecordId,
  type FieldsOf,
  type PlanRequest,
} from '@taperline/domain/records';
import type { RecordWrite } from '../../../backend/src/services/recordTransaction';
import { buildDemoRace, type DemoRaceName } from './demoRaces';

interface RaceCopy {
  id: string;
  fields: FieldsOf<'plannedRace'>;
  courses: FieldsOf<'course'>[];
}

export const TRIATHLETE_PROFILE = {
  experience: 'intermediate',
  weeklyHours: 10,
  weightKg: 70,
  thresholdPaceSecPerKm: 255,
  swimThresholdPaceSecPerKm: 1050,
  ftpW: 245,
  thresholdHr: 170,
} as const;

const COMPLETED_PLAN_WEEK_COUNT = 8;
const HALF_MARATHON_RESULT_SEC = 5793;

function copyDemoRace(
  name: DemoRaceName,
  today: CalendarDate,
  overrides: Partial<FieldsOf<'plannedRace'>> = {},
): RaceCopy {
  const { id: catalogueRaceId, fields: event } = buildDemoRace(name, today);
  const fields = applyFieldDefaults('plannedRace', {
    ...pickEventFields(event),
    catalogueRaceId,
    catalogueVersion: 1,
    ...overrides,
  });
  const id = deriveRecordId('plannedRace', fields.catalogueRaceId ?? name);
  const courses = event.courses.map((course) =>
    applyFieldDefaults('course', { ...course, plannedRaceId: id, source: 'catalogue' }),
  );
  return { id, fields, courses };
}

function listRaceWrites({ id, fields, courses }: RaceCopy): RecordWrite[] {
  return [
    { kind: 'plannedRace', id, fields },
    ...courses.map((course): RecordWrite => ({
      kind: 'course',
      id: deriveRecordId('course', id, course.legIndex),
      fields: course,
    })),
  ];
}

function listPlanWrites(race: RaceCopy, plannedOn: CalendarDate): RecordWrite[] {
  const { date, sport, disciplines, distanceKm, ascentM, cutoffMin } = race.fields;
  const request: PlanRequest = {
    today: plannedOn,
    profile: TRIATHLETE_PROFILE,
    race: { date, sport, disciplines, distanceKm, ascentM, cutoffMin },
    goal: { type: 'finish' },
    availableDays: [2, 3, 4, 5, 6, 7],
    longSessionDay: 6,
    recent: { weeklyHours: 8, longestRunMin: 95, longestRideMin: 165 },
    otherRaces: [],
  };
  const { blocks, workouts, warnings, verdict } = generatePlan(request);
  const planId = crypto.randomUUID();
  const createdAt = getLocalMidnight(plannedOn).toISOString();
  const startDate = blocks[0]?.startDate ?? plannedOn;
  return [
    {
      kind: 'trainingPlan',
      id: planId,
      fields: { plannedRaceId: race.id, createdAt, startDate, blocks, warnings, verdict, request },
    },
    ...workouts.map((workout): RecordWrite => ({
      kind: 'workout',
      id: crypto.randomUUID(),
      fields: { ...workout, planId },
    })),
    { kind: 'plannedRace', id: race.id, fields: { activePlanId: planId } },
  ];
}

function listRaceDayWrites({ id: plannedRaceId, fields: race, courses }: RaceCopy): RecordWrite[] {
  const { weightKg } = TRIATHLETE_PROFILE;
  const legs = listCourseLegs(race, courses);
  const pacingContext = { race, legs, athlete: TRIATHLETE_PROFILE };
  const settings = resolveSettings(pacingContext, null);
  const pacingPlan = createSavedPlan(legs, settings, planRace(legs, settings, weightKg));
  const nutritionSettings = applyFieldDefaults('nutritionPlan', {
    ...getPredictedTimeline(predictRace(pacingContext, settings), race.legsAreTotals),
    plannedRaceId,
    durationSource: 'pacing',
    intensity: 'moderate',
    sweat: 'medium',
    weightKg,
    hourly: [],
  });
  return [
    {
      kind: 'pacingPlan',
      id: deriveRecordId('pacingPlan', plannedRaceId),
      fields: { ...pacingPlan, plannedRaceId },
    },
    {
      kind: 'nutritionPlan',
      id: deriveRecordId('nutritionPlan', plannedRaceId),
      fields: revisePlan(nutritionSettings, {}),
    },
  ];
}

/** A finished half marathon, and a triathlon with its plan under way, its pacing and its fuel. */
export function listDemoSeasonWrites(today: CalendarDate): RecordWrite[] {
  const plannedOn = addCalendarDays(getWeekStart(today), -7 * COMPLETED_PLAN_WEEK_COUNT - 1);
  // As seen from eight weeks before the plan, this race falls three weeks before it.
  const halfMarathon = copyDemoRace('halfMarathon', addCalendarDays(plannedOn, -56), {
    catalogueRaceId: null,
    catalogueVersion: null,
    status: 'finished',
    resultTimeSec: HALF_MARATHON_RESULT_SEC,
  });
  const triathlon = copyDemoRace('triathlon', today);
  return [
    ...listRaceWrites(halfMarathon),
    ...listRaceWrites(triathlon),
    ...listPlanWrites(triathlon, plannedOn),
    ...listRaceDayWrites(triathlon),
  ];
}
