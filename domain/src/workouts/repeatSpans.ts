import { sum } from 'd3-array';
import type { WorkoutStep } from '../records';
import type { WorkoutEstimate } from './estimate';
import { expandSteps, isRepeatGroup } from './steps';

export interface RepeatSpan {
  repeats: number;
  startMin: number;
  endMin: number;
}

/** Returns when each repeat group of `steps` starts and ends. `estimate` is that of `steps`. */
export function listRepeatSpans(
  steps: readonly WorkoutStep[],
  estimate: WorkoutEstimate,
): RepeatSpan[] {
  function getStartMin(stepIndex: number): number {
    const repetitionCount = expandSteps(steps.slice(0, stepIndex)).length;
    return sum(estimate.stepEstimates.slice(0, repetitionCount), (step) => step.durationSec) / 60;
  }
  return steps.flatMap((step, index) =>
    isRepeatGroup(step)
      ? { repeats: step.repeats, startMin: getStartMin(index), endMin: getStartMin(index + 1) }
      : [],
  );
}
