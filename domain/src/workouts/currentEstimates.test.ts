import { describe, expect, it } from 'vitest';
import { buildDoneFields, refreshEstimates } from '.';

const SETTINGS = { thresholdPaceSecPerKm: 300 };
const RUN = {
  sport: 'run',
  status: 'planned',
  steps: [{ type: 'interval', durationSec: 3600, target: { zone: 2 } }],
  estDurationMin: 60,
  estLoad: 49,
};
const STRENGTH = {
  sport: 'strength',
  status: 'planned',
  steps: [{ exercise: 'Squat', sets: 5, reps: 10, loadKg: 60 }],
  estDurationMin: 40,
  estLoad: 24,
};

describe('refreshEstimates', () => {
  it('computes the load from a threshold that was entered later', () => {
    expect(refreshEstimates(RUN, SETTINGS).estLoad).toBeCloseTo(68.39);
  });

  it('computes the duration of a distance from the current zones', () => {
    const steps = [{ type: 'interval', distanceM: 10_000, target: { zone: 2 } }];

    const workout = refreshEstimates({ ...RUN, steps }, { thresholdPaceSecPerKm: 240 });

    expect(workout.estDurationMin).toBeCloseTo(48.37);
  });

  it('keeps a duration that is within 90 seconds of the estimate', () => {
    const steps = [{ type: 'interval', durationSec: 3560, target: { zone: 2 } }];

    expect(refreshEstimates({ ...RUN, steps }, SETTINGS).estDurationMin).toBe(60);
  });

  it('keeps the load of a done workout', () => {
    expect(refreshEstimates({ ...RUN, status: 'done' }, SETTINGS).estLoad).toBe(49);
  });

  it('keeps the custom duration of a strength session', () => {
    expect(refreshEstimates(STRENGTH, SETTINGS)).toEqual(STRENGTH);
  });

  it('keeps the estimates of a workout without steps', () => {
    expect(refreshEstimates({ ...RUN, steps: [] }, SETTINGS).estLoad).toBe(49);
  });
});

describe('buildDoneFields', () => {
  it('stores the estimates of an endurance workout', () => {
    expect(buildDoneFields(RUN)).toEqual({ status: 'done', estDurationMin: 60, estLoad: 49 });
  });

  it('does not write the custom duration of a strength session', () => {
    expect(buildDoneFields(STRENGTH)).toEqual({ status: 'done' });
  });
});
