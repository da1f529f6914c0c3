import type { EnduranceStep, RepeatGroup, StrengthSet, WorkoutStep } from '../records';

export function isRepeatGroup(step: WorkoutStep): step is RepeatGroup {
  return 'steps' in step;
}

export function isStrengthSet(step: WorkoutStep): step is StrengthSet {
  return 'exercise' in step;
}

export function isEnduranceStep(step: WorkoutStep): step is EnduranceStep {
  return 'target' in step;
}

/** Returns the endurance steps in the order in which they are done, once per repetition. */
export function expandSteps(steps: readonly WorkoutStep[]): EnduranceStep[] {
  return steps.flatMap((step) => {
    if (isStrengthSet(step)) return [];
    const repetition = isRepeatGroup(step) ? expandSteps(step.steps) : [step];
    return Array.from({ length: step.repeats ?? 1 }, () => repetition).flat();
  });
}
