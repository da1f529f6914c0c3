import { expect, it } from 'vitest';
import { buildPlanRequest, buildRun } from '../../../../test/plans/requests';
import { generatePlan } from '../generatePlan';

/** VDOT 50, which is worth 3:10:49 for a marathon. */
const PROFILE = { thresholdPaceSecPerKm: 255 };

function getVerdict(overrides) {
  return generatePlan(buildPlanRequest(overrides)).verdict;
}

function buildTimeGoal(minutes) {
  return { type: 'time', timeSec: minutes * 60 };
}

it.each([
  [195, 'realistic'],
  [183, 'stretch'],
  [165, 'out_of_reach'],
])('rates a marathon in %i minutes at VDOT 50 as %s', (minutes, expected) => {
  expect(getVerdict({ profile: PROFILE, goal: buildTimeGoal(minutes) }).rating).toBe(expected);
});

it('suggests a slower time that is realistic', () => {
  const [remedy] = getVerdict({ profile: PROFILE, goal: buildTimeGoal(165) }).remedies;
  expect(getVerdict({ profile: PROFILE, goal: buildTimeGoal(remedy.value / 60) }).rating).toBe(
    'realistic',
  );
});

it('names no slower time when the plan cannot prepare for the distance', () => {
  const profile = { ...PROFILE, weeklyHours: 2 };
  expect(getVerdict({ profile, goal: buildTimeGoal(165) }).remedies).toContainEqual({
    code: 'slower_time',
  });
});

it('suggests more hours when they are below the floor', () => {
  expect(getVerdict({ profile: { weeklyHours: 4 } }).remedies).toEqual([
    { code: 'more_hours', value: 6 },
    { code: 'shorter_race' },
  ]);
});

it('suggests more days when one cannot hold the biggest week', () => {
  expect(getVerdict({ availableDays: [7] }).remedies[0]).toEqual({ code: 'more_days', value: 4 });
});

it('suggests a later race that fits', () => {
  const recent = { weeklyHours: 1, longestRunMin: 30 };
  const [remedy] = getVerdict({ recent, race: buildRun(42.195, 8) }).remedies;
  expect(remedy.code).toBe('later_race');
  expect(getVerdict({ recent, race: buildRun(42.195, 8 + remedy.value) }).rating).toBe('realistic');
});

it('rates a marathon at short notice without training as out of reach', () => {
  expect(
    getVerdict({ recent: { weeklyHours: 1, longestRunMin: 30 }, race: buildRun(42.195, 2) }).rating,
  ).toBe('out_of_reach');
});

it('says that a time is unchecked without thresholds', () => {
  expect(getVerdict({ goal: buildTimeGoal(210) }).reasons).toEqual([{ code: 'time_unchecked' }]);
});

it("rates a beginner's 2:15 marathon as out of reach even without thresholds", () => {
  expect(getVerdict({ profile: { experience: 'beginner' }, goal: buildTimeGoal(135) }).rating).toBe(
    'out_of_reach',
  );
});

it('predicts no finish in the mountains', () => {
  const race = { ...buildRun(42, 18, 'trail'), ascentM: 2500 };
  expect(getVerdict({ profile: PROFILE, race }).predictedFinish).toBeNull();
});

it('warns when the prediction is slower than the cutoff', () => {
  const race = { ...buildRun(42.195, 18), cutoffMin: 300 };
  expect(getVerdict({ profile: { thresholdPaceSecPerKm: 450 }, race }).reasons).toEqual([
    { code: 'cutoff_at_risk' },
  ]);
});
