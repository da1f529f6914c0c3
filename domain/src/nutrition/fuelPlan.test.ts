import { describe, expect, test } from 'vitest';
import {
  buildTestFuelPlan,
  buildTimedLeg,
  predictFlatRace,
  TRIATHLON_TIMELINE,
} from '../../../test/support/nutrition';
import {
  getPositionAtMinute,
  getPredictedTimeline,
  listFuelToCarry,
  listFuelToPack,
  listStartingProductIds,
  listTargetWarnings,
  sumEntries,
} from '.';

function listMinutes(plan, isSelected) {
  return plan.entries.filter(({ product }) => isSelected(product)).map(({ minute }) => minute);
}

function indexCounts(counts) {
  return Object.fromEntries(counts.map(({ product, count }) => [product.id, count]));
}

describe('schedule', () => {
  test('caffeine over 4 h is 45 min before the start and after 2:40', () => {
    const minutes = listMinutes(buildTestFuelPlan(), ({ caffeineMg }) => caffeineMg > 0);
    expect([...new Set(minutes)]).toEqual([-45, 170]);
  });

  test('the caffeine in gels and cola counts towards the cap', () => {
    const plan = buildTestFuelPlan({ weightKg: 60, productIds: ['caffeineGel', 'cola'] });
    expect(plan.planned.caffeineMg).toBe(180);
  });

  test('the sodium in other products replaces salt capsules', () => {
    const saltyGel = {
      id: 'salty',
      name: 'Salty',
      carbG: 25,
      fluidMl: 0,
      sodiumMg: 200,
      caffeineMg: 0,
    };
    const plan = buildTestFuelPlan({ productIds: ['salty', 'saltCapsule'] }, [saltyGel]);
    expect(indexCounts(listFuelToPack(plan))).toEqual({ salty: 12 });
  });

  test('a large drink is used alongside water', () => {
    const bottle = {
      id: 'bottle',
      name: 'Bottle',
      carbG: 80,
      fluidMl: 500,
      sodiumMg: 250,
      caffeineMg: 0,
    };
    const plan = buildTestFuelPlan({ productIds: ['bottle', 'gel', 'water'] }, [bottle]);
    expect(indexCounts(listFuelToPack(plan))).toEqual({ gel: 9, bottle: 1 });
  });

  test('a serving moves to a nearby aid station', () => {
    const plan = buildTestFuelPlan({ aidStations: [{ name: 'Bridge', minute: 34.2 }] });
    expect(plan.stops[2]).toMatchObject({ minute: 34, aidStationName: 'Bridge' });
  });

  test('an aid station midway between two stops moves only one of them', () => {
    const plan = buildTestFuelPlan({ aidStations: [{ name: 'Bridge', minute: 40 }] });
    expect(plan.stops.slice(1, 5).map(({ minute }) => minute)).toEqual([10, 30, 40, 70]);
  });

  test('drinks supply carbohydrate at the stops between large foods', () => {
    const productIds = listStartingProductIds(480);
    const { stops } = buildTestFuelPlan({ durationMin: 480, intensity: 'hard', productIds });
    const stopsWithoutCarbs = stops.filter(({ entries }) => sumEntries(entries).carbG === 0);
    expect(stopsWithoutCarbs.map(({ minute }) => minute)).toEqual([-45]);
  });

  test('a stop at an aid station has the distance of that station', () => {
    const legs = [buildTimedLeg('bike', 0, 240, 120)];
    const plan = buildTestFuelPlan({ legs, aidStations: [{ name: 'Bridge', minute: 34.4 }] });
    expect(plan.stops[2].position.km).toBeCloseTo(17.2);
  });

  test('the first serving of a triathlon is after the swim', () => {
    expect(buildTestFuelPlan(TRIATHLON_TIMELINE).stops[1].minute).toBe(40);
  });

  test.each([
    [240, 'moderate', 'medium'],
    [480, 'hard', 'low'],
    [480, 'easy', 'high'],
  ])(
    'the starting products meet every target of %d min, %s, at %s sweat',
    (durationMin, intensity, sweat) => {
      const productIds = listStartingProductIds(durationMin);
      const plan = buildTestFuelPlan({ durationMin, intensity, sweat, productIds });
      expect(listTargetWarnings(plan)).toEqual([]);
    },
  );

  test('a target that the products cannot meet is reported', () => {
    const plan = buildTestFuelPlan({ productIds: ['drinkMix'] });
    expect(listTargetWarnings(plan)).toContainEqual({
      code: 'underTarget',
      nutrient: 'carbG',
      difference: 156,
    });
  });

  test.each([
    [60, false],
    [61, true],
  ])('%d g/h needs mixed sugars: %s', (carbGramsPerHour, expected) => {
    expect(buildTestFuelPlan({ carbGramsPerHour }).needsMixedSugars).toBe(expected);
  });
});

describe('timeline', () => {
  test('distance is interpolated between splits', () => {
    const splits = [
      { minute: 10, km: 1 },
      { minute: 14, km: 2 },
    ];
    const legs = [{ sport: 'run', startMin: 0, endMin: 14, splits }];
    expect(getPositionAtMinute({ legs }, 12).km).toBe(1.5);
  });

  test('a transition is at km 0 of the next leg', () => {
    expect(getPositionAtMinute(TRIATHLON_TIMELINE, 42)).toEqual({
      legIndex: 1,
      sport: 'bike',
      km: 0,
    });
  });

  test('only checkpoints with aid become aid stations', () => {
    const flatLegCheckpoints = [
      { legIndex: 0, name: 'Bridge', km: 10, aid: true },
      { legIndex: 0, name: 'Summit', km: 20 },
    ];
    const timeline = getPredictedTimeline(predictFlatRace({}, { flatLegCheckpoints }), false);
    expect(timeline.aidStations).toEqual([{ name: 'Bridge', minute: 50 }]);
  });
});

describe('packing', () => {
  const runWithAid = {
    durationMin: 120,
    carbGramsPerHour: 81,
    legs: [buildTimedLeg('run', 0, 120)],
    aidStations: [{ name: 'Bridge', minute: 30 }],
  };

  test('a banana at an aid station is not packed', () => {
    const plan = buildTestFuelPlan({ ...runWithAid, productIds: ['banana'] });
    expect(plan.entries).toHaveLength(6);
    expect(indexCounts(listFuelToPack(plan))).toEqual({ banana: 5 });
  });

  test('servings are divided at an aid station', () => {
    const [leg] = listFuelToCarry(buildTestFuelPlan({ ...runWithAid, productIds: ['gel'] }));
    expect(leg.sections.map(({ toName, counts }) => [toName, indexCounts(counts)])).toEqual([
      ['Bridge', { gel: 2 }],
      [null, { gel: 4 }],
    ]);
  });

  test('a triathlon has fuel to carry on the bike and the run', () => {
    const legs = listFuelToCarry(buildTestFuelPlan(TRIATHLON_TIMELINE));
    expect(legs.map(({ sport }) => sport)).toEqual(['bike', 'run']);
  });
});
