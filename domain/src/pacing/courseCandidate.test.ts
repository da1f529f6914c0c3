import { describe, expect, it } from 'vitest';
import { buildCourse, KM_PER_DEGREE } from '../courses';
import { applyFieldDefaults } from '../records';
import { applyCourseOptions, isWithinLimits, planPacing, predictTerrainTimes } from '.';

/** 2.5 km at 10%, with a point for each metre. */
const LAP = {
  ...buildCourse([
    Array.from({ length: 2501 }, (_, index) => ({
      lat: 46 + index / 1000 / KM_PER_DEGREE,
      lon: 7,
      eleM: 1000 + index / 10,
    })),
  ]),
  checkpoints: [{ name: 'Spring', km: 1 }],
};
const LEG = { legIndex: 0, sport: 'run', km: 12, totalKm: 12, course: null, checkpoints: [] };

const applyOptions = (options, leg = LEG) =>
  applyCourseOptions(LAP, leg, { lapCount: 1, ...options });

describe('laps', () => {
  it('multiply the distance and the ascent', () => {
    expect(applyOptions({ lapCount: 4 })).toMatchObject({
      totalKm: expect.closeTo(10),
      ascentM: 1000,
    });
  });

  it('repeat the checkpoints', () => {
    expect(applyOptions({ lapCount: 2 }).checkpoints.map(({ km }) => km)).toEqual([
      expect.closeTo(1),
      expect.closeTo(3.5),
    ]);
  });

  it('add no descent between the end of one and the start of the next', () => {
    const leg = {
      sport: 'run',
      course: applyOptions({ lapCount: 7 }),
      effortType: 'pace',
      effortValue: 300,
    };
    expect(planPacing({ legs: [leg], transitionSec: [] }).finishSec).toBeCloseTo(17.5 * 399);
  });

  it.each([2, 250])('store at most 5,000 points for %d laps', (lapCount) => {
    expect(applyOptions({ lapCount }).points.length).toBeLessThanOrEqual(5000);
  });

  it('warn when they give too many checkpoints', () => {
    expect(applyOptions({ lapCount: 201 }).warnings).toEqual([{ code: 'tooManyCheckpoints' }]);
  });

  it('are scaled together to the official distance', () => {
    expect(applyOptions({ lapCount: 5, isScaled: true }).points.at(-1).km).toBe(12);
  });
});

it("prefers the athlete's checkpoint to the file's at the same distance", () => {
  const checkpoints = [{ name: 'Crew', km: 1.1, cutoffMin: 30 }];
  expect(applyOptions({ keepsCheckpoints: true }, { ...LEG, checkpoints }).checkpoints).toEqual(
    checkpoints,
  );
});

it('refuses a course that makes the race longer than a record can hold', () => {
  expect(isWithinLimits([LEG], { ...applyOptions(), totalKm: 15_000 })).toBe(false);
});

it('shows a longer time for a trail even when the plan is a target time', () => {
  const settings = applyFieldDefaults('pacingPlan', {
    sportEfforts: [{ sport: 'run', effortType: 'time', effortValue: 1330 }],
  });
  expect(predictTerrainTimes({ legs: [LEG], athlete: {} }, settings, applyOptions())).toEqual({
    road: expect.closeTo(1330),
    trail: expect.closeTo(1521, 0),
  });
});
