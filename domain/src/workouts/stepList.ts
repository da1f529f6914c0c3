import type { WorkoutStep } from '../records';
import { isEnduranceStep, isRepeatGroup } from './steps';

/** A position in a workout. With `childIndex`, it is inside the repeat group at `index`. */
export interface StepPath {
  index: number;
  childIndex?: number;
}

export function getStep(
  steps: readonly WorkoutStep[],
  { index, childIndex }: StepPath,
): WorkoutStep | undefined {
  const step = steps[index];
  if (childIndex === undefined) return step;
  return step && isRepeatGroup(step) ? step.steps[childIndex] : undefined;
}

/** Returns the path `offset` positions after `path`, in the same list. */
export function getSiblingPath({ index, childIndex }: StepPath, offset: number): StepPath {
  return childIndex === undefined
    ? { index: index + offset }
    : { index, childIndex: childIndex + offset };
}

/** `Array.prototype.splice` at a path, on a copy of `steps`. */
function spliceSteps(
  steps: readonly WorkoutStep[],
  { index, childIndex }: StepPath,
  deleteCount: number,
  ...insertedSteps: WorkoutStep[]
): WorkoutStep[] {
  const result = [...steps];
  const group = steps[index];
  if (childIndex !== undefined && group && isRepeatGroup(group)) {
    const children = [...group.steps];
    children.splice(childIndex, deleteCount, ...insertedSteps.filter(isEnduranceStep));
    result[index] = { ...group, steps: children };
  } else {
    result.splice(index, deleteCount, ...insertedSteps);
  }
  return result;
}

function removeEmptyGroups(steps: readonly WorkoutStep[]): WorkoutStep[] {
  return steps.filter((step) => !isRepeatGroup(step) || step.steps.length > 0);
}

/** Replaces the step at `path`, or appends `step` when `path` is past the end of its list. */
export function setStep(
  steps: readonly WorkoutStep[],
  path: StepPath,
  step: WorkoutStep,
): WorkoutStep[] {
  return spliceSteps(steps, path, 1, step);
}

export function duplicateStep(steps: readonly WorkoutStep[], path: StepPath): WorkoutStep[] {
  const step = getStep(steps, path);
  return step ? spliceSteps(steps, path, 0, step) : [...steps];
}

/** Removing the last step of a repeat group also removes the group. */
export function removeStep(steps: readonly WorkoutStep[], path: StepPath): WorkoutStep[] {
  return removeEmptyGroups(spliceSteps(steps, path, 1));
}

function getInsertionPath(step: WorkoutStep, source: StepPath, target: StepPath): StepPath {
  // Groups do not nest, so a group takes the position of the target's group.
  if (isRepeatGroup(step)) return { index: target.index };
  const entersLaterGroup =
    source.childIndex === undefined &&
    target.childIndex !== undefined &&
    source.index < target.index;
  // Removing the source shifts that group up by one.
  return entersLaterGroup ? { ...target, index: target.index - 1 } : target;
}

/** Moves the step at `source` to the position of `target`, also into or out of a repeat group. */
export function moveStep(
  steps: readonly WorkoutStep[],
  source: StepPath,
  target: StepPath,
): WorkoutStep[] {
  const step = getStep(steps, source);
  if (!step) return [...steps];
  const remainingSteps = spliceSteps(steps, source, 1);
  return removeEmptyGroups(
    spliceSteps(remainingSteps, getInsertionPath(step, source, target), 0, step),
  );
}
