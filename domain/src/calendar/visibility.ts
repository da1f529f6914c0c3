import { min } from 'd3-array';
import { getLocalDate } from '../dates';
import type { PlannedRace, TrainingPlan, Workout } from '../records';

type WorkoutState = Pick<Workout, 'planId' | 'date' | 'status' | 'isEdited'>;
type PlanState = Pick<TrainingPlan, 'id' | 'plannedRaceId' | 'createdAt'>;
type RaceState = Pick<PlannedRace, 'id' | 'status' | 'activePlanId' | 'keepsWorkouts'>;

/** The live races that the workouts were generated for, and every live plan of those races. */
export interface VisibilityContext {
  plans: readonly PlanState[];
  races: readonly RaceState[];
}

/** Returns false for a race that was cancelled together with its workouts. */
export function isTrainingContinued(race: RaceState): boolean {
  return race.status !== 'cancelled' || race.keepsWorkouts;
}

/** Returns the time at which `plan` was replaced, by a later plan or by the active one. */
function findReplacementMs(
  plan: PlanState,
  race: RaceState,
  plans: readonly PlanState[],
): number | undefined {
  const replacements = plans.filter(
    ({ id, plannedRaceId, createdAt }) =>
      plannedRaceId === race.id &&
      (id === race.activePlanId || Date.parse(createdAt) > Date.parse(plan.createdAt)),
  );
  return min(replacements, ({ createdAt }) => Date.parse(createdAt));
}

/**
 * A workout that the athlete created, edited or completed is always visible. Any other needs a
 * race that is still on, and a plan that was active on its date. Comparing with today instead
 * would make the workouts of a replaced plan reappear as their dates pass.
 */
export function isWorkoutVisible(
  workout: WorkoutState,
  { plans, races }: VisibilityContext,
): boolean {
  if (!workout.planId || workout.isEdited || workout.status === 'done') return true;
  const plan = plans.find(({ id }) => id === workout.planId);
  const race = races.find(({ id }) => id === plan?.plannedRaceId);
  if (!plan || !race || !isTrainingContinued(race)) return false;
  if (race.activePlanId === plan.id) return true;
  const replacementMs = findReplacementMs(plan, race, plans);
  return replacementMs !== undefined && workout.date < getLocalDate(new Date(replacementMs));
}
