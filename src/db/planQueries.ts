import type { CalendarDate, DateRange } from '@taperline/domain/dates';
import { getBlockEndDate, summarizePlanProgress, type PlanProgress } from '@taperline/domain/plans';
import type { PlannedRace, TrainingPlan, Workout } from '@taperline/domain/records';
import type { RecordStore } from './recordStore';
import { listVisibleWorkouts } from './trainingQueries';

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
  const lastBlock = plan?.blocks[plan.blocks.length - 1];
  if (!plan || !lastBlock) return null;
  const range = { from: plan.startDate, to: getBlockEndDate(lastBlock) };
  const workouts = await listRaceWorkouts(store, raceId, range);
  return { plan, progress: summarizePlanProgress(plan.blocks, workouts, today) };
}
