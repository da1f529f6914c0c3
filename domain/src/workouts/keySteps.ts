import { greatest, rollup, sum } from 'd3-array';
import { computeEnduranceLoad } from '../zones';
import type { StepEstimate } from './estimate';

export interface KeySteps {
  warmup?: StepEstimate;
  main?: StepEstimate;
  cooldown?: StepEstimate;
}

/** The main step is the interval that carries the most load over all of its repetitions. */
export function findKeySteps(stepEstimates: readonly StepEstimate[]): KeySteps {
  const intervals = stepEstimates.filter(({ step }) => step.type === 'interval');
  const candidates = intervals.length > 0 ? intervals : stepEstimates;
  const loadsByStep = rollup(
    candidates,
    (repetitions) =>
      sum(repetitions, (estimate) =>
        computeEnduranceLoad(estimate.durationSec, estimate.intensityFactor),
      ),
    ({ step }) => step,
  );
  return {
    warmup: stepEstimates.find(({ step }) => step.type === 'warmup'),
    main: greatest(candidates, ({ step }) => loadsByStep.get(step)),
    cooldown: stepEstimates.findLast(({ step }) => step.type === 'cooldown'),
  };
}
