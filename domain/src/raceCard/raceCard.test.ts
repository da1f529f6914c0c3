import { range, sum } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { buildTestFuelPlan, predictFlatRace } from '../../../test/support/nutrition';
import { getPredictedTimeline, scaleTimeline } from '../nutrition';
import { KM_PER_MILE } from '../units';
import { buildRaceCard } from '.';

const BRIDGE = { legIndex: 0, name: 'Bridge', km: 9.3, aid: true, cutoffMin: 75 };
const TRIATHLON = { sport: 'tri', distanceKm: 113 };

function buildFuelledCard(prediction, durationMin = prediction.finishSec / 60) {
  const plan = buildTestFuelPlan(
    scaleTimeline(getPredictedTimeline(prediction, false), durationMin),
  );
  return { plan, ...buildRaceCard(prediction, { fuelPlan: plan }) };
}

describe('rows', () => {
  test('a marathon has a split every 5 km', () => {
    const { rows } = buildRaceCard(predictFlatRace());
    expect(rows.map(({ km, elapsedSec }) => [km, elapsedSec])).toEqual(
      [...range(5, 41, 5), 42.195].map((km) => [km, expect.closeTo(km * 300)]),
    );
  });

  test('imperial splits are whole miles', () => {
    const { rows } = buildRaceCard(predictFlatRace(), { system: 'imperial' });
    expect(rows[0].km).toBeCloseTo(3 * KM_PER_MILE);
  });

  test('a checkpoint replaces a nearby split', () => {
    const { rows } = buildRaceCard(predictFlatRace({}, { flatLegCheckpoints: [BRIDGE] }));
    expect(rows.slice(0, 3)).toMatchObject([
      { km: 5 },
      { name: 'Bridge', cutoffMin: 75 },
      { km: 15 },
    ]);
  });

  test('of many checkpoints, only those with aid, a stop or a cutoff are listed', () => {
    const landmarks = range(11, 31).map((km) => ({ legIndex: 0, name: 'Landmark', km }));
    const prediction = predictFlatRace({}, { flatLegCheckpoints: [BRIDGE, ...landmarks] });
    const { rows } = buildRaceCard(prediction);
    expect(rows.filter(({ kind }) => kind === 'checkpoint')).toMatchObject([{ name: 'Bridge' }]);
  });

  test.each([
    [true, 300],
    [false, 0],
  ])('with includesStops %s, a checkpoint has a stop of %d s', (includesStops, expectedSec) => {
    const flatLegCheckpoints = [{ ...BRIDGE, stopSec: 300 }];
    const { rows } = buildRaceCard(predictFlatRace({}, { flatLegCheckpoints, includesStops }));
    expect(rows.find(({ name }) => name === 'Bridge').stopSec).toBe(expectedSec);
  });

  test('a finish at night is dark', () => {
    const prediction = predictFlatRace({ startTime: '20:00', timeZone: 'UTC', lat: 46, lon: 7 });
    expect(buildRaceCard(prediction).rows.at(-1).isDark).toBe(true);
  });

  test('the end of a leg has the transition that follows it', () => {
    const { rows } = buildRaceCard(predictFlatRace(TRIATHLON, { transitionSec: [240, 120] }));
    expect(rows[0].transitionSec).toBeCloseTo(240);
  });

  test('a swimrun of 41 legs lists every fifth leg and the finish', () => {
    const disciplines = range(41).map((index) => ({
      sport: index % 2 === 0 ? 'run' : 'swim',
      km: 1,
    }));
    const prediction = predictFlatRace({ sport: 'swimrun', distanceKm: 41, disciplines });
    const { rows } = buildRaceCard(prediction);
    expect(rows.map(({ legIndex }) => legIndex + 1)).toEqual([...range(5, 41, 5), 41]);
  });

  test('a swimrun measures its rows from the start of the race', () => {
    const disciplines = ['run', 'swim', 'run', 'swim', 'run'].map((sport) => ({ sport, km: 2 }));
    const prediction = predictFlatRace({ sport: 'swimrun', distanceKm: 10, disciplines });
    expect(buildRaceCard(prediction).rows.map(({ km }) => km)).toEqual([2, 4, 6, 8, 10]);
  });
});

describe('fuel', () => {
  test.each([200, 330, 500])(
    'every serving of a %d min plan is on the card once',
    (durationMin) => {
      const { plan, preStartFuel, rows } = buildFuelledCard(
        predictFlatRace(TRIATHLON),
        durationMin,
      );
      const counts = [...preStartFuel, ...rows.flatMap(({ fuel }) => fuel)];
      expect(sum(counts, ({ count }) => count)).toBe(plan.entries.length);
    },
  );

  test('the row of a swim has none', () => {
    expect(buildFuelledCard(predictFlatRace(TRIATHLON)).rows[0]).toMatchObject({
      kind: 'legEnd',
      fuel: [],
    });
  });

  test('a stop at an aid station is in the row of that station', () => {
    const { plan, rows } = buildFuelledCard(predictFlatRace({}, { flatLegCheckpoints: [BRIDGE] }));
    const expectedCount = plan.entries.filter(({ minute }) => minute > 25 && minute <= 47).length;
    expect(sum(rows[1].fuel, ({ count }) => count)).toBe(expectedCount);
  });
});
