import {
  isTrainingContinued,
  isWorkoutVisible,
  listCalendarDays,
  type CalendarDay,
  type VisibilityContext,
} from '@taperline/domain/calendar';
import { addCalendarDays, type DateRange } from '@taperline/domain/dates';
import { MAX_PLAN_DAY_COUNT } from '@taperline/domain/plans';
import {
  MAX_DURATION_SEC,
  PROFILE_ID,
  WORKOUT_SPORTS,
  type Activity,
  type TrainingPlan,
  type Workout,
} from '@taperline/domain/records';
import { refreshEstimates } from '@taperline/domain/workouts';
import type { ZoneSettings } from '@taperline/domain/zones';
import { sort } from 'd3-array';
import { secondsInDay } from 'date-fns/constants';
import type { RecordStore } from './recordStore';

const MAX_RACE_DAY_COUNT = MAX_DURATION_SEC / secondsInDay;

export interface StoredTrainingLog {
  workouts: Workout[];
  activities: Activity[];
}

function listDistinctIds(ids: readonly (string | null)[]): string[] {
  return [...new Set(ids)].filter((id) => id !== null);
}

async function readPlanContext(
  store: RecordStore,
  workouts: readonly Workout[],
): Promise<VisibilityContext> {
  const planIds = listDistinctIds(workouts.map((workout) => workout.planId));
  if (planIds.length === 0) return { plans: [], races: [] };
  const sourcePlans = await store.listRecords('trainingPlan', { where: { id: planIds } });
  const raceIds = listDistinctIds(sourcePlans.map((plan) => plan.plannedRaceId));
  return {
    plans: await store.listRecords('trainingPlan', { where: { plannedRaceId: raceIds } }),
    races: await store.listRecords('plannedRace', { where: { id: raceIds } }),
  };
}

async function readZoneSettings(store: RecordStore): Promise<ZoneSettings> {
  const profile = await store.getRecord('profile', PROFILE_ID);
  return { ...profile, customZones: await store.listRecords('zone') };
}

/** Reads a workout with refreshed estimates. Returns null when it is absent or deleted. */
export async function findWorkout(store: RecordStore, id: string): Promise<Workout | null> {
  const workout = await store.getRecord('workout', id);
  return workout && refreshEstimates(workout, await readZoneSettings(store));
}

/**
 * Lists the workouts that the calendar shows in `range`, with refreshed estimates, by date and then
 * in a brick's order.
 */
export async function listVisibleWorkouts(
  store: RecordStore,
  range: DateRange,
): Promise<Workout[]> {
  const workouts = await store.listRecords('workout', { where: { date: range } });
  const context = await readPlanContext(store, workouts);
  const settings = await readZoneSettings(store);
  return sort(
    workouts
      .filter((workout) => isWorkoutVisible(workout, context))
      .map((workout) => refreshEstimates(workout, settings)),
    (workout) => workout.date,
    (workout) => WORKOUT_SPORTS.indexOf(workout.sport),
    (workout) => workout.id,
  );
}

/** Also reads an activity outside `range` if a workout inside it is matched to that activity. */
export async function readTrainingLog(
  store: RecordStore,
  range: DateRange,
): Promise<StoredTrainingLog> {
  const workouts = await listVisibleWorkouts(store, range);
  const activities = await store.listRecords('activity', { where: { localDate: range } });
  const loadedIds = new Set(activities.map((activity) => activity.id));
  const missingIds = listDistinctIds(workouts.map((workout) => workout.activityId)).filter(
    (id) => !loadedIds.has(id),
  );
  if (missingIds.length > 0) {
    activities.push(...(await store.listRecords('activity', { where: { id: missingIds } })));
  }
  return { workouts, activities };
}

/** Lists the active plans that overlap `range`, in the order of their races. */
async function listActivePlans(store: RecordStore, range: DateRange): Promise<TrainingPlan[]> {
  const races = await store.listRecords('plannedRace', {
    where: { date: { from: range.from, to: addCalendarDays(range.to, MAX_PLAN_DAY_COUNT) } },
    orderBy: 'date',
  });
  const planIds = listDistinctIds(
    races.filter(isTrainingContinued).map((race) => race.activePlanId),
  );
  const plans = await store.listRecords('trainingPlan', {
    where: { id: planIds, startDate: { to: range.to } },
  });
  return plans.sort((a, b) => planIds.indexOf(a.id) - planIds.indexOf(b.id));
}

export async function readCalendarDays(
  store: RecordStore,
  range: DateRange,
): Promise<CalendarDay[]> {
  const log = await readTrainingLog(store, range);
  const races = await store.listRecords('plannedRace', {
    where: { date: { from: addCalendarDays(range.from, -MAX_RACE_DAY_COUNT), to: range.to } },
  });
  const plans = await listActivePlans(store, range);
  return listCalendarDays({ ...log, races, plans }, range);
}
