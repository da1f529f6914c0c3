import {
  addCalendarDays,
  getIsoWeekday,
  getLocalMidnight,
  getWeekStart,
  type CalendarDate,
} from '@taperline/domain/dates';
import { convertToPlanRace, generatePlan, listOtherRaces } from '@taperline/domain/plans';
import {
  deriveRecordId,
  PROFILE_ID,
  type PlannedRace,
  type PlanRequest,
} from '@taperline/domain/records';
import { range } from 'd3-array';
import type {
  RecordTransaction,
  RecordWrite,
} from '../../../backend/src/services/recordTransaction';
import { addDemoRace } from './raceCopies';
import { prepareRace } from './racePreparation';

const PROFILE = {
  experience: 'intermediate',
  weeklyHours: 14,
  weightKg: 70,
  thresholdPaceSecPerKm: 255,
  swimThresholdPaceSecPerKm: 1050,
  ftpW: 245,
  thresholdHr: 170,
} as const;

const COMPLETED_PLAN_WEEK_COUNT = 9;
const LONG_DISTANCE_GOAL_SEC = 11.25 * 3600;
const MIDDLE_DISTANCE_GOAL_SEC = 5.5 * 3600;
const HALF_MARATHON_RESULT_SEC = 5793;

const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

/** The rest day is never the weekday of `today`, so that Home shows a workout. */
function listTrainingDays(today: CalendarDate): number[] {
  const restDay = getIsoWeekday(today) === MONDAY ? FRIDAY : MONDAY;
  return range(1, 8).filter((day) => day !== restDay);
}

/** Generates and activates a plan. Its last easy workout before `today` is marked as skipped. */
async function addPlan(
  transaction: RecordTransaction,
  race: PlannedRace,
  request: PlanRequest,
  today: CalendarDate,
): Promise<void> {
  const { blocks, workouts, warnings, verdict } = generatePlan(request);
  const skippedWorkout = workouts.findLast(
    ({ date, purpose }) => date < today && purpose === 'easy',
  );
  const planId = crypto.randomUUID();
  const createdAt = getLocalMidnight(request.today).toISOString();
  const startDate = blocks[0]?.startDate ?? request.today;
  await transaction.writeRecords([
    {
      kind: 'trainingPlan',
      id: planId,
      fields: { plannedRaceId: race.id, createdAt, startDate, blocks, warnings, verdict, request },
    },
    ...workouts.map((workout): RecordWrite => ({
      kind: 'workout',
      id: crypto.randomUUID(),
      fields: { ...workout, planId, status: workout === skippedWorkout ? 'skipped' : 'planned' },
    })),
    { kind: 'plannedRace', id: race.id, fields: { activePlanId: planId } },
  ]);
}

async function addFinishedRace(transaction: RecordTransaction, date: CalendarDate): Promise<void> {
  // An earlier edition than the catalogue's, so it is not linked to it.
  const race = await addDemoRace(transaction, 'halfMarathon', date, {
    date,
    catalogueRaceId: null,
    catalogueVersion: null,
    status: 'finished',
    resultTimeSec: HALF_MARATHON_RESULT_SEC,
  });
  await transaction.writeRecords([
    {
      kind: 'poster',
      id: deriveRecordId('poster', race.id),
      fields: { subjectType: 'race', subjectId: race.id, template: 'ember' },
    },
  ]);
}

/** Writes a finished half marathon, a B race, and a long triathlon whose plan is under way. */
export async function seedTriathlete(
  transaction: RecordTransaction,
  today: CalendarDate,
): Promise<void> {
  const plannedOn = addCalendarDays(getWeekStart(today), -7 * COMPLETED_PLAN_WEEK_COUNT - 1);
  await transaction.writeRecords([
    { kind: 'profile', id: PROFILE_ID, fields: { ...PROFILE, sports: ['tri', 'run', 'bike'] } },
  ]);
  await addFinishedRace(transaction, addCalendarDays(plannedOn, -14));

  const tuneUpRace = await addDemoRace(transaction, 'middleTriathlon', today, {
    priority: 'B',
    goalType: 'time',
    goalTimeSec: MIDDLE_DISTANCE_GOAL_SEC,
  });
  const mainRace = await addDemoRace(transaction, 'longTriathlon', today, {
    goalType: 'time',
    goalTimeSec: LONG_DISTANCE_GOAL_SEC,
  });
  await prepareRace(transaction, tuneUpRace, PROFILE, today);
  await prepareRace(transaction, mainRace, PROFILE, today);

  const request: PlanRequest = {
    today: plannedOn,
    profile: PROFILE,
    race: convertToPlanRace(mainRace),
    goal: { type: 'time', timeSec: LONG_DISTANCE_GOAL_SEC },
    availableDays: listTrainingDays(today),
    longSessionDay: SATURDAY,
    recent: { weeklyHours: 8, longestRunMin: 95, longestRideMin: 165 },
    otherRaces: listOtherRaces(mainRace, [tuneUpRace], plannedOn),
  };
  await addPlan(transaction, mainRace, request, today);
}
