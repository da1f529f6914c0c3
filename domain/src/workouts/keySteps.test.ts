import { expect, it } from 'vitest';
import { estimateWorkout, findKeySteps } from '.';

const createStep = (type, durationSec, zone, repeats = 1) => ({
  type,
  durationSec,
  target: { zone },
  repeats,
});

function findMainStep(steps) {
  return findKeySteps(estimateWorkout({ sport: 'run', steps }, {}).stepEstimates).main.step;
}

it('adds up the repetitions of a step to find the main one', () => {
  const repetitions = createStep('interval', 300, 4, 5);
  expect(findMainStep([createStep('interval', 1200, 2), repetitions])).toBe(repetitions);
});

it('prefers an interval to a longer warm-up', () => {
  const strides = createStep('interval', 20, 5, 4);
  expect(findMainStep([createStep('warmup', 1200, 2), strides])).toBe(strides);
});
