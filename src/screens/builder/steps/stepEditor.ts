import type { WorkoutSport, WorkoutStep } from '@taperline/domain/records';
import type { StepPath } from '@taperline/domain/workouts';

/** What every row of the step list needs in order to read and change the list. */
export interface StepEditor {
  sport: WorkoutSport;
  steps: WorkoutStep[];
  setSteps: (steps: WorkoutStep[]) => void;
  /** Opens the sheet for the step at `path`, or for a new one if `path` is past the end. */
  openSheet: (path: StepPath) => void;
}

/** Returns the id of the step at `path`, both as a dragged item and as a drop target. */
export function formatStepId({ index, childIndex }: StepPath): string {
  return childIndex === undefined ? `${index}` : `${index}.${childIndex}`;
}

export function parseStepId(id: string): StepPath {
  const [index = 0, childIndex] = id.split('.').map(Number);
  return { index, childIndex };
}
