import { expect, it } from 'vitest';
import { KM_PER_MILE } from '../units';
import { computeStrengthLoad } from '../zones';
import { estimateDistance, estimateWorkout } from '.';

const createZoneStep = (durationSec, zone) => ({ type: 'interval', durationSec, target: { zone } });
const createPaceTarget = (pace) => ({ metric: 'pace', lower: pace, upper: pace });

it('scores 60 minutes in zone 2 as 49 without thresholds', () => {
  expect(estimateWorkout({ sport: 'run', steps: [createZoneStep(3600, 2)] }, {}).load).toBeCloseTo(
    49,
  );
});

it('scores a pace target by the ratio of speeds', () => {
  const steps = [
    { type: 'interval', durationSec: 3 * 3600, target: createPaceTarget(690 / KM_PER_MILE) },
  ];
  const { load } = estimateWorkout(
    { sport: 'run', steps },
    { thresholdPaceSecPerKm: 570 / KM_PER_MILE },
  );
  expect(Math.round(load)).toBe(205);
});

it('scores a zone by its midpoint when the threshold is known', () => {
  const { load } = estimateWorkout(
    { sport: 'bike', steps: [createZoneStep(3600, 2)] },
    { ftpW: 200 },
  );
  expect(load).toBeCloseTo(0.65 ** 2 * 100);
});

it('scores 40 minutes of strength as 24', () => {
  expect(computeStrengthLoad(40 * 60)).toBe(24);
});

it('counts every repetition of a repeat group', () => {
  const steps = [{ repeats: 6, steps: [createZoneStep(180, 4), createZoneStep(120, 1)] }];
  expect(estimateWorkout({ sport: 'run', steps }, {}).zoneSec).toEqual([720, 0, 0, 1080, 0]);
});

it('times a distance step at its target pace', () => {
  const steps = [{ type: 'interval', distanceM: 2000, target: createPaceTarget(240) }];
  expect(estimateWorkout({ sport: 'run', steps }, {}).durationSec).toBe(480);
});

it('times a distance step at the default pace without a threshold', () => {
  const steps = [{ type: 'interval', distanceM: 10_000, target: { zone: 2 } }];
  expect(estimateWorkout({ sport: 'run', steps }, {}).durationSec).toBe(3600);
});

it('adds distance steps to the distance that timed steps cover at their pace', () => {
  const steps = [
    { type: 'warmup', distanceM: 1000, target: { zone: 1 } },
    { type: 'interval', durationSec: 600, repeats: 2, target: createPaceTarget(300) },
  ];
  expect(estimateDistance({ sport: 'run', steps }, {})).toBe(5000);
});

it('estimates no distance for a timed step without a pace', () => {
  expect(estimateDistance({ sport: 'run', steps: [createZoneStep(3600, 2)] }, {})).toBeNull();
});

it('counts no distance for the rests of a swim', () => {
  const steps = [
    { type: 'interval', distanceM: 100, target: { zone: 4 } },
    { type: 'recovery', durationSec: 20, target: { zone: 1 } },
  ];
  expect(estimateDistance({ sport: 'swim', steps: [{ repeats: 6, steps }] }, {})).toBe(600);
});
