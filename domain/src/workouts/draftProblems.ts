import { MAX_GROUP_STEP_COUNT, MAX_STEP_COUNT, workoutFields, type Workout } from '../records';
import type { ZoneSettings } from '../zones';
import { estimateWorkout } from './estimate';
import { isRepeatGroup } from './steps';

export const MAX_WORKOUT_HOURS = 48;

export type DraftProblem = 'noSteps' | 'noExercises' | 'tooManySteps' | 'tooLong' | 'tooHard';

/** Checks steps that are each valid against the limits of a whole workout. */
export function findDraftProblem(
  draft: Pick<Workout, 'sport' | 'steps'>,
  settings: ZoneSettings,
): DraftProblem | null {
  const { sport, steps } = draft;
  if (steps.length === 0) return sport === 'strength' ? 'noExercises' : 'noSteps';
  const hasOversizeGroup = steps
    .filter(isRepeatGroup)
    .some((group) => group.steps.length > MAX_GROUP_STEP_COUNT);
  if (steps.length > MAX_STEP_COUNT || hasOversizeGroup) return 'tooManySteps';
  const { durationSec, load } = estimateWorkout(draft, settings);
  if (durationSec > MAX_WORKOUT_HOURS * 3600) return 'tooLong';
  return workoutFields.estLoad.isValidSync(load) ? null : 'tooHard';
}
