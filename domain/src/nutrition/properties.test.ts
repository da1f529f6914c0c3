import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as yup from 'yup';
import {
  buildTestFuelPlan,
  buildTimedLeg,
  GENERIC_PRODUCTS,
} from '../../../test/support/nutrition';
import { nutritionPlanFields, RACE_INTENSITIES, SWEAT_LEVELS } from '../records';
import { isInWater, scaleTimeline, sumEntries } from '.';

const MAX_DURATION_MIN = 48 * 60;
const ROUNDING_TOLERANCE = 1e-5;
const GENERIC_PRODUCT_IDS = GENERIC_PRODUCTS.map(({ id }) => id);

/** Generates plans of up to `maxLegCount` equal legs, with aid stations at any minute. */
function createPlanArbitrary({ sports, minDurationMin = 20, maxLegCount = 1, productIds }) {
  const timeline = fc
    .record({
      durationSec: fc.oneof(
        fc.integer({ min: minDurationMin * 60, max: 5 * 3600 }),
        fc.integer({ min: minDurationMin * 60, max: MAX_DURATION_MIN * 60 }),
      ),
      legSports: fc.array(fc.constantFrom(...sports), {
        minLength: 1,
        maxLength: maxLegCount,
        size: 'max',
      }),
      aidPercentages: fc.uniqueArray(fc.integer({ min: 1, max: 99 }), { maxLength: 12 }),
    })
    .map(({ durationSec, legSports, aidPercentages }) => {
      const legs = legSports.map((sport, index) => buildTimedLeg(sport, index, index + 1));
      const aidStations = aidPercentages
        .sort((first, second) => first - second)
        .map((percentage) => ({ name: 'Aid', minute: (legs.length * percentage) / 100 }));
      return scaleTimeline({ durationMin: legs.length, legs, aidStations }, durationSec / 60);
    });
  const settings = fc.record({
    intensity: fc.constantFrom(...RACE_INTENSITIES),
    sweat: fc.constantFrom(...SWEAT_LEVELS),
    weightKg: fc.option(fc.integer({ min: 300, max: 2000 }).map((tenths) => tenths / 10)),
    usesCaffeine: fc.constantFrom(true, true, false),
    ...(productIds && { productIds }),
  });
  return fc.tuple(timeline, settings).map(([first, second]) => ({ ...first, ...second }));
}

function assertForPlans(options, assertion) {
  const property = fc.property(createPlanArbitrary(options), (fields) => {
    assertion(buildTestFuelPlan(fields));
  });
  fc.assert(property, { seed: 7, numRuns: 250 });
}

const LAND_RACES = { sports: ['run', 'bike'] };
const ALL_RACES = {
  sports: ['swim', 'bike', 'run'],
  maxLegCount: 40,
  productIds: fc.subarray(GENERIC_PRODUCT_IDS),
};

function getExpectedBand(durationMin) {
  if (durationMin < 75) return [0, 30];
  return durationMin <= 150 ? [30, 60] : [60, 90];
}

test('carbohydrate on land is within the band in every hour', () => {
  assertForPlans(LAND_RACES, ({ fields: { durationMin, hourly } }) => {
    const [min, max] = getExpectedBand(durationMin);
    for (const { hour, carbG } of hourly.slice(1)) {
      const fraction = Math.min(durationMin / 60 - (hour - 1), 1);
      expect(carbG).toBeGreaterThanOrEqual(min * fraction - ROUNDING_TOLERANCE);
      expect(carbG).toBeLessThanOrEqual(max * fraction + ROUNDING_TOLERANCE);
    }
  });
});

test('swims never push an hour above the band', () => {
  assertForPlans(ALL_RACES, ({ fields: { durationMin, hourly } }) => {
    const highestG = Math.max(...hourly.map(({ carbG }) => carbG));
    expect(highestG).toBeLessThanOrEqual(getExpectedBand(durationMin)[1]);
  });
});

test('caffeine totals stay within the cap', () => {
  assertForPlans(ALL_RACES, ({ fields: { weightKg }, target, planned }) => {
    const capMg = weightKg === null ? 200 : Math.min(weightKg * 3, 400);
    expect(Math.max(target.caffeineMg, planned.caffeineMg)).toBeLessThanOrEqual(capMg);
  });
});

test('no caffeine dose exceeds 200 mg', () => {
  assertForPlans(ALL_RACES, ({ stops }) => {
    expect(stops.filter(({ entries }) => sumEntries(entries).caffeineMg > 200)).toEqual([]);
  });
});

test('caffeine is scheduled only before the start and in the final third', () => {
  assertForPlans(ALL_RACES, ({ entries, fields }) => {
    const earlyEntries = entries.filter(
      ({ minute }) => minute > -40 && minute < (fields.durationMin * 2) / 3,
    );
    expect(sumEntries(earlyEntries).caffeineMg).toBe(0);
  });
});

test('nothing is scheduled in the water or after the finish', () => {
  assertForPlans(ALL_RACES, ({ stops, fields }) => {
    expect(
      stops.filter(({ minute }) => isInWater(fields, minute) || minute >= fields.durationMin),
    ).toEqual([]);
  });
});

test('scheduled fluid never exceeds the target', () => {
  assertForPlans(ALL_RACES, ({ target, planned }) => {
    expect(planned.fluidMl).toBeLessThanOrEqual(Math.ceil(target.fluidMl));
  });
});

test.each([
  ['the default generic products', undefined],
  ['all generic products', fc.constant(GENERIC_PRODUCT_IDS)],
])(
  'with %s, a run or ride of 2 h or more is within 10 percent of its carbohydrate target',
  (_, productIds) => {
    assertForPlans({ ...LAND_RACES, minDurationMin: 120, productIds }, ({ target, planned }) => {
      expect(Math.abs(planned.carbG - target.carbG)).toBeLessThanOrEqual(target.carbG * 0.1);
    });
  },
);

test('a computed plan satisfies the record schema', () => {
  const schema = yup.object(nutritionPlanFields).omit(['plannedRaceId']);
  assertForPlans({ ...ALL_RACES, maxLegCount: 3 }, ({ fields }) => {
    expect(schema.isValidSync(fields, { strict: true })).toBe(true);
  });
});
