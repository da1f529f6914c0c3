import { describe, expect, test } from 'vitest';
import { buildTimedLeg, TRIATHLON_TIMELINE } from '../../../test/support/nutrition';
import {
  classifySweatLoss,
  computeSweatLoss,
  isPlausibleSweatLoss,
  needsCarbLoading,
  planNutrition,
} from '.';

function buildTargets(overrides) {
  return planNutrition({ durationMin: 240, intensity: 'moderate', sweat: 'medium', ...overrides });
}

function listAmounts(nutrient, overrides) {
  return buildTargets(overrides).hourly.map((row) => row[nutrient]);
}

describe('carbohydrate', () => {
  test.each([
    [74, 'easy', 0],
    [74, 'hard', 30],
    [75, 'moderate', 45],
    [150, 'hard', 60],
    [151, 'easy', 60],
    [151, 'moderate', 75],
    [151, 'hard', 90],
  ])('%d min at %s intensity is %d g/h', (durationMin, intensity, expected) => {
    expect(listAmounts('carbG', { durationMin, intensity })[1]).toBe(expected);
  });

  test('a last part-hour is prorated', () => {
    expect(listAmounts('carbG', { durationMin: 200 })).toEqual([0, 75, 75, 75, 25]);
  });

  test('a practised rate replaces the recommended rate', () => {
    expect(listAmounts('carbG', { carbGramsPerHour: 100 })).toEqual([0, 100, 100, 100, 100]);
  });

  test('loading applies to races over 90 minutes', () => {
    expect([90, 91].map(needsCarbLoading)).toEqual([false, true]);
  });
});

describe('swims', () => {
  test('an hour in the water has no intake', () => {
    const legs = [buildTimedLeg('swim', 0, 70), buildTimedLeg('bike', 75, 240)];
    expect(buildTargets({ legs }).hourly[1]).toEqual({
      hour: 1,
      carbG: 0,
      fluidMl: 0,
      sodiumMg: 0,
      caffeineMg: 0,
    });
  });

  test('the share of a swim moves to the adjacent leg only', () => {
    const amounts = listAmounts('carbG', { ...TRIATHLON_TIMELINE, intensity: 'easy' });
    expect(amounts[2]).toBeCloseTo(60 * (205 / 165));
    expect(amounts[5]).toBe(60);
  });

  test('a share that fits in the band leaves no shortfall', () => {
    expect(buildTargets({ ...TRIATHLON_TIMELINE, intensity: 'easy' }).carbShortfallG).toBe(0);
  });

  test('a share above the top of the band is reported as a shortfall', () => {
    expect(buildTargets({ ...TRIATHLON_TIMELINE, intensity: 'hard' }).carbShortfallG).toBe(60);
  });
});

describe('fluid and sodium', () => {
  test.each([
    ['low', 400, 300],
    ['medium', 600, 500],
    ['high', 800, 700],
  ])('%s sweat is %d ml/h and %d mg/h', (sweat, fluidMl, sodiumMg) => {
    expect(buildTargets({ sweat }).hourly[1]).toMatchObject({ fluidMl, sodiumMg });
  });

  test('sweat loss counts both the weight lost and the drink', () => {
    expect(
      computeSweatLoss({
        weightBeforeKg: 70.2,
        weightAfterKg: 69.4,
        drinkMl: 700,
        durationMin: 90,
      }),
    ).toBe(1000);
  });

  test('a sweat test with swapped weights is implausible', () => {
    const swapped = { weightBeforeKg: 69, weightAfterKg: 70, drinkMl: 0, durationMin: 60 };
    expect(isPlausibleSweatLoss(computeSweatLoss(swapped))).toBe(false);
  });

  test('sweat loss selects the level', () => {
    expect([749, 750, 1249, 1250].map(classifySweatLoss)).toEqual([
      'low',
      'medium',
      'medium',
      'high',
    ]);
  });

  test('fluid never exceeds the measured loss', () => {
    expect(listAmounts('fluidMl', { sweatLossMlPerHour: 320 })).toEqual([0, 320, 320, 320, 320]);
  });
});

describe('caffeine', () => {
  test.each([
    [70, [100, 0, 0, 100, 0]],
    [50, [70, 0, 0, 70, 0]],
    [200, [200, 0, 0, 200, 0]],
    [undefined, [100, 0, 0, 100, 0]],
  ])('a weight of %s kg gives %j mg over 4 h', (weightKg, expected) => {
    expect(listAmounts('caffeineMg', { weightKg })).toEqual(expected);
  });

  test('can be turned off', () => {
    expect(listAmounts('caffeineMg', { usesCaffeine: false })).toEqual([0, 0, 0, 0, 0]);
  });
});
