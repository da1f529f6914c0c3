import { describe, expect, it } from 'vitest';
import { buildPlanRequest, buildRun } from '../../test/plans/requests';
import { courseFromGpx, generatePlan, planNutrition, planPacing } from '.';

const RUN_LEG = { sport: 'run', course: { totalKm: 10 }, effortType: 'pace', effortValue: 300 };

describe.each([NaN, Infinity, -5, 0])('the value %d', (value) => {
  it.each([
    ['effortValue', { legs: [{ ...RUN_LEG, effortValue: value }] }],
    ['totalKm', { legs: [{ ...RUN_LEG, course: { totalKm: value } }] }],
    ['weightKg', { weightKg: value }],
  ])('is rejected by planPacing as %s', (name, overrides) => {
    expect(() => planPacing({ legs: [RUN_LEG], transitionSec: [], ...overrides })).toThrow(name);
  });

  it.each(['durationMin', 'weightKg'])('is rejected by planNutrition as %s', (name) => {
    const request = { durationMin: 240, intensity: 'easy', sweat: 'low', [name]: value };
    expect(() => planNutrition(request)).toThrow(name);
  });

  it.each([
    ['weeklyHours', { profile: { weeklyHours: value } }],
    ['thresholdPaceSecPerKm', { profile: { thresholdPaceSecPerKm: value } }],
    ['km', { race: buildRun(value, 8) }],
  ])('is rejected by generatePlan as %s', (name, overrides) => {
    expect(() => generatePlan(buildPlanRequest(overrides))).toThrow(name);
  });
});

it('planPacing rejects a negative transition', () => {
  expect(() => planPacing({ legs: [RUN_LEG, RUN_LEG], transitionSec: [-5] })).toThrow(
    'transitionSec[0]',
  );
});

it('generatePlan treats null like an absent value', () => {
  const request = buildPlanRequest({ goal: { type: 'finish' }, recent: undefined });
  const requestWithNulls = { ...request, goal: { type: 'finish', timeSec: null }, recent: null };
  expect(generatePlan(requestWithNulls)).toEqual(generatePlan(request));
});

it('courseFromGpx rejects a course over 40,000 km', async () => {
  const lap = '<rtept lat="1" lon="1"/><rtept lat="1" lon="120"/>';
  const gpx = `<gpx><rte>${lap.repeat(3)}</rte></gpx>`;
  await expect(courseFromGpx(new TextEncoder().encode(gpx))).rejects.toMatchObject({
    code: 'tooLong',
  });
});
