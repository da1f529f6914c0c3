import { isWorkoutVisible } from '@taperline/domain/calendar';
import type { CalendarDate } from '@taperline/domain/dates';
import { isWorkoutKept } from '@taperline/domain/plans';
import {
  PROFILE_ID,
  type PlannedRace,
  type PlanRequest,
  type TrainingPlan,
  type Workout,
} from '@taperline/domain/records';
import { randomUUID } from 'expo-crypto';
import type { RecordEdit, RecordStore } from '@/db';
import type { PlanDraft, PlanDrafts } from './planDrafts';

function buildGoalFields({ goal }: PlanRequest): Pick<PlannedRace, 'goalType' | 'goalTimeSec'> {
  return { goalType: goal.type, goalTimeSec: goal.timeSec ?? null };
}

function buildProfileEdit({ profile: { experience, weeklyHours } }: PlanRequest): RecordEdit {
  return { action: 'update', kind: 'profile', id: PROFILE_ID, fields: { experience, weeklyHours } };
}

/** Returns the edits that store `draft` with its workouts and make it the race's active plan. */
function listDraftEdits(
  { planId, race, request, plan }: PlanDraft,
  createdAt: string,
): RecordEdit[] {
  const { blocks, warnings, verdict } = plan;
  return [
    {
      action: 'create',
      kind: 'trainingPlan',
      id: planId,
      fields: {
        plannedRaceId: race.id,
        createdAt,
        startDate: blocks[0]?.startDate ?? request.today,
        blocks,
        warnings,
        verdict,
        request,
        previousPlanId: race.activePlanId,
      },
    },
    ...plan.workouts.map((workout): RecordEdit => ({
      action: 'create',
      kind: 'workout',
      id: randomUUID(),
      fields: { ...workout, planId },
    })),
    {
      action: 'update',
      kind: 'plannedRace',
      id: race.id,
      fields: {
        activePlanId: planId,
        ...buildGoalFields(request),
      },
    },
  ];
}

function buildWorkoutDeletion({ id }: Workout): RecordEdit {
  return { action: 'delete', kind: 'workout', id };
}

/** Lists the workouts of the race's replaced plans that the calendar does not show. */
async function listHiddenWorkouts(store: RecordStore, race: PlannedRace): Promise<Workout[]> {
  const plans = await store.listRecords('trainingPlan', { where: { plannedRaceId: race.id } });
  const workouts = await store.listRecords('workout', {
    where: { planId: plans.map(({ id }) => id) },
  });
  return workouts.filter((workout) => !isWorkoutVisible(workout, { plans, races: [race] }));
}

/** Stores the plans, their workouts and the athlete's answers in one transaction. */
export async function savePlanDrafts(store: RecordStore, drafts: PlanDrafts): Promise<void> {
  const createdAt = new Date().toISOString();

  const edits: RecordEdit[] = [buildProfileEdit(drafts[0].request)];
  for (const draft of drafts) {
    // Another phone may have replaced the plan since the draft was requested.
    const race = (await store.getRecord('plannedRace', draft.race.id)) ?? draft.race;
    // Only the latest change can be undone, so workouts that are hidden already never return.
    const obsoleteWorkouts = await listHiddenWorkouts(store, race);
    edits.push(
      ...listDraftEdits({ ...draft, race }, createdAt),
      ...obsoleteWorkouts.map(buildWorkoutDeletion),
    );
  }
  await store.writeRecords(edits);
}

/**
 * Returns the edits that restore the previous plan's workouts from `today` on. Past and kept
 * workouts of `plan` move to the previous plan, and replace its workouts on those days.
 */
async function listWorkoutUndoEdits(
  store: RecordStore,
  race: PlannedRace,
  { id, previousPlanId }: TrainingPlan,
  today: CalendarDate,
): Promise<RecordEdit[]> {
  const workouts = await store.listRecords('workout', { where: { planId: id } });
  const isRetained = (workout: Workout): boolean => workout.date < today || isWorkoutKept(workout);
  const retainedWorkouts = workouts.filter(isRetained);
  const isReplaced = ({ date, sport }: Workout): boolean =>
    date < today || retainedWorkouts.some((other) => other.date === date && other.sport === sport);
  const hiddenWorkouts = await listHiddenWorkouts(store, race);
  return [
    ...retainedWorkouts.map((workout): RecordEdit => ({
      action: 'update',
      kind: 'workout',
      id: workout.id,
      fields: { planId: previousPlanId },
    })),
    ...workouts.filter((workout) => !isRetained(workout)).map(buildWorkoutDeletion),
    ...hiddenWorkouts.filter(isReplaced).map(buildWorkoutDeletion),
  ];
}

/** Removes `plan` and the plans saved with it, and makes those that they replaced active again. */
export async function undoPlan(
  store: RecordStore,
  plan: TrainingPlan,
  today: CalendarDate,
): Promise<void> {
  const plans = await store.listRecords('trainingPlan', { where: { createdAt: plan.createdAt } });
  const edits: RecordEdit[] = [];
  for (const undonePlan of plans) {
    const { id, plannedRaceId, previousPlanId } = undonePlan;
    const race = await store.getRecord('plannedRace', plannedRaceId);
    if (race?.activePlanId !== id) continue;
    const previousRequest = previousPlanId
      ? (await store.getRecord('trainingPlan', previousPlanId))?.request
      : null;
    if (previousRequest && id === plan.id) edits.push(buildProfileEdit(previousRequest));
    edits.push(
      {
        action: 'update',
        kind: 'plannedRace',
        id: plannedRaceId,
        fields: {
          activePlanId: previousPlanId,
          ...(previousRequest && buildGoalFields(previousRequest)),
        },
      },
      ...(await listWorkoutUndoEdits(store, race, undonePlan, today)),
      { action: 'delete', kind: 'trainingPlan', id },
    );
  }
  await store.writeRecords(edits);
}
