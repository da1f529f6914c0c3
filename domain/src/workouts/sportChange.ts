import type { EnduranceStep, WorkoutSport, WorkoutStep } from '../records';
import type { ZoneSettings } from '../zones';
import { estimateStep } from './estimate';
import { isRepeatGroup, isStrengthSet } from './steps';

/**
 * Converts `steps` for another sport. A pace or a power means nothing in another sport, so it
 * becomes its zone. Steps and exercises have no counterpart in each other, so none remain.
 */
export function convertStepsToSport(
  steps: readonly WorkoutStep[],
  sourceSport: WorkoutSport,
  targetSport: WorkoutSport,
  settings: ZoneSettings,
): WorkoutStep[] {
  if (sourceSport === targetSport) return [...steps];
  if (sourceSport === 'strength' || targetSport === 'strength') return [];

  const convertStep = (step: EnduranceStep): EnduranceStep =>
    'zone' in step.target || step.target.metric === 'hr'
      ? step
      : { ...step, target: { zone: estimateStep(step, sourceSport, settings).zoneIndex } };

  return steps.flatMap<WorkoutStep>((step) => {
    if (isStrengthSet(step)) return [];
    return isRepeatGroup(step)
      ? { ...step, steps: step.steps.map(convertStep) }
      : convertStep(step);
  });
}
