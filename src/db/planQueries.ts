import { isTrainingContinued } from '@taperline/domain/calendar';
import { addCalendarDays, type CalendarDate, type DateRange } from '@taperline/domain/dates';
import {
  getBlockEndDate,
  getRecentRange,
  getRecoveryEndDate,
  MAX_PLAN_DAY_COUNT,
  summarizePlanProgress,
  type PlanProgress,
} from '@taperline/domain/plans';
import type { PlannedRace, TrainingPlan, Workout } from '@taperline/domain/records';
import type { RecordStore } from './recordStore';
import { listVisibleWorkouts, readTrainingLog, type StoredTrainingLog } from './trainingQueries';

export interface ActivePlan {
  plan: TrainingPlan;
  progress: PlanProgress<Workout>;
}

/** Lists the visible workouts in `range` of every plan that the race has had. */
export async function listRaceWorkouts(
  store: RecordStore,
  raceId: string,
  range: DateRange,
): Promise<Workout[]> {
  const plans = await store.listRecords('trainingPlan', { where: { plannedRaceId: raceId } });
  const workouts = await listVisibleWorkouts(store, range);
  return workouts.filter((workout) => plans.some((plan) => plan.id === workout.planId));
}

export async function findActivePlan(
  store: RecordStore,
  race: PlannedRace,
): Promise<TrainingPlan | null> {
  return race.activePlanId ? store.getRecord('trainingPlan', race.activePlanId) : null;
}

export async function readActivePlan(
  store: RecordStore,
  raceId: string,
  today: CalendarDate,
): Promise<ActivePlan | null> {
  const race = await store.getRecord('plannedRace', raceId);
  const plan = race && (await findActivePlan(store, race));
  const lastBlock = plan?.blocks.at(-1);
  if (!plan || !lastBlock) return null;
  const range = { from: plan.startDate, to: getBlockEndDate(lastBlock) };
  const workouts = await listRaceWorkouts(store, raceId, range);
  return { plan, progress: summarizePlanProgress(plan.blocks, workouts, today) };
}

/** Lists the race's workouts from six days before `today` on, which covers the current plan week. */
export function listCurrentRaceWorkouts(
  store: RecordStore,
  raceId: string,
  today: CalendarDate,
): Promise<Workout[]> {
  return listRaceWorkouts(store, raceId, {
    from: addCalendarDays(today, -6),
    to: addCalendarDays(today, MAX_PLAN_DAY_COUNT),
  });
}

/** Lists the later races whose active plan begins before the recovery from `race` has ended. */
export async function listOverlappingPlans(
  store: RecordStore,
  race: PlannedRace,
): Promise<{ race: PlannedRace; plan: TrainingPlan }[]> {
  const laterRaces = await store.listRecords('plannedRace', {
    where: { date: { from: addCalendarDays(race.date, 1) } },
    orderBy: 'date',
  });
  const overlappingPlans = [];
  for (const laterRace of laterRaces.filter(isTrainingContinued)) {
    const plan = await findActivePlan(store, laterRace);
    if (plan && plan.startDate <= getRecoveryEndDate(race))
      overlappingPlans.push({ race: laterRace, plan });
  }
  return overlappingPlans;
}

/** What the plan forms are filled in from. */
export interface PlanFormSource {
  race: PlannedRace;
  plan: TrainingPlan | null;
  /** The last four weeks, and everything since `plan` was made. */
  log: StoredTrainingLog;
}

export async function readPlanFormSource(
  store: RecordStore,
  raceId: string,
  today: CalendarDate,
): Promise<PlanFormSource | null> {
  const race = await store.getRecord('plannedRace', raceId);
  if (!race) return null;
  const plan = await findActivePlan(store, race);
  const { from } = getRecentRange(plan?.request?.today ?? today);
  return { race, plan, log: await readTrainingLog(store, { from, to: today }) };
}
