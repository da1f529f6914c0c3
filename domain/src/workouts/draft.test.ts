import { describe, expect, it } from 'vitest';
import { buildWorkoutFields, buildWorkoutUpdate, convertStepsToSport, createDraft } from '.';

const DATE = '2027-01-07';
const SQUAT = { exercise: 'Squat', sets: 5, reps: 10, loadKg: 60 };
const createStep = (durationMin, target) => ({
  type: 'interval',
  durationSec: durationMin * 60,
  target,
});
const RUN = {
  planId: 'plan',
  date: DATE,
  title: 'Easy run',
  note: '',
  sport: 'run',
  steps: [createStep(60, { zone: 2 })],
};
const STRENGTH = { ...RUN, sport: 'strength', steps: [SQUAT] };

describe('buildWorkoutUpdate', () => {
  const buildUpdate = (changes) =>
    buildWorkoutUpdate(RUN, { ...createDraft(RUN, DATE), ...changes }, {});

  it('is empty for an unchanged draft', () => {
    expect(buildUpdate({})).toEqual({});
  });

  it('writes only the changed field, and marks a generated workout as edited', () => {
    expect(buildUpdate({ title: 'Park run' })).toEqual({ title: 'Park run', isEdited: true });
  });

  it('writes new steps with their estimates and purpose', () => {
    expect(buildUpdate({ steps: [createStep(30, { zone: 4 })] })).toMatchObject({
      estDurationMin: 30,
      estLoad: expect.closeTo(47.045),
      purpose: 'hard',
    });
  });
});

describe('a strength session', () => {
  it('has a load of 24 with a duration of 40 minutes', () => {
    const draft = createDraft({ ...STRENGTH, estDurationMin: 40 }, DATE);
    expect(buildWorkoutFields(draft, {})).toMatchObject({ estDurationMin: 40, estLoad: 24 });
  });

  it('has no custom duration when the stored one is the estimate', () => {
    expect(createDraft({ ...STRENGTH, estDurationMin: 10 }, DATE).customDurationMin).toBeNull();
  });
});

it.each([
  [60, 2, 'easy'],
  [2, 5, 'easy'],
  [120, 2, 'long'],
  [20, 3, 'hard'],
  [5, 5, 'hard'],
])('classifies %i minutes of running in zone %i as %s', (durationMin, zone, expectedPurpose) => {
  const draft = createDraft({ ...RUN, steps: [createStep(durationMin, { zone })] }, DATE);
  expect(buildWorkoutFields(draft, {}).purpose).toBe(expectedPurpose);
});

describe('convertStepsToSport', () => {
  it('converts a pace range to its zone', () => {
    const steps = [
      { repeats: 3, steps: [createStep(5, { metric: 'pace', lower: 300, upper: 310 })] },
    ];
    const [group] = convertStepsToSport(steps, 'run', 'swim', { thresholdPaceSecPerKm: 300 });
    expect(group.steps[0].target).toEqual({ zone: 4 });
  });

  it('keeps a heart-rate range', () => {
    const steps = [createStep(5, { metric: 'hr', lower: 140, upper: 150 })];
    expect(convertStepsToSport(steps, 'run', 'bike', {})).toEqual(steps);
  });

  it('keeps no exercise in an endurance sport', () => {
    expect(convertStepsToSport([SQUAT], 'strength', 'run', {})).toEqual([]);
  });
});
