import { describe, expect, test } from 'vitest';
import {
  buildPlanFields,
  buildTestFuelPlan,
  TRIATHLON_TIMELINE,
} from '../../../test/support/nutrition';
import {
  listCaffeineWarnings,
  listTargetWarnings,
  mergeHourEdit,
  reconcilePlan,
  replaceFuelItems,
  revisePlan,
} from '.';

const FIVE_HOUR_TIMELINE = { durationMin: 300, legs: [], aidStations: [] };

function listMinutes(plan, productId) {
  return plan.entries.filter((entry) => entry.productId === productId).map(({ minute }) => minute);
}

describe('item edits', () => {
  const plan = buildTestFuelPlan();
  const gelMinutes = listMinutes(plan, 'gel');
  const firstGel = plan.entries.find(({ productId }) => productId === 'gel');

  test('removing a serving leaves the others in place', () => {
    const edited = buildTestFuelPlan(replaceFuelItems(plan.fields, [firstGel], []));
    expect(listMinutes(edited, 'gel')).toEqual(gelMinutes.slice(1));
  });

  test('moving a serving changes only its minute', () => {
    const edited = buildTestFuelPlan(
      replaceFuelItems(plan.fields, [firstGel], [{ minute: 3, productId: 'gel' }]),
    );
    expect(listMinutes(edited, 'gel')).toEqual([3, ...gelMinutes.slice(1)]);
  });

  test('removing added servings leaves no edit', () => {
    const banana = { minute: 65, productId: 'banana' };
    const edited = buildTestFuelPlan({ addedItems: [banana, banana] });
    const bananas = edited.entries.filter(({ productId }) => productId === 'banana');
    expect(replaceFuelItems(edited.fields, bananas, [])).toEqual({
      addedItems: [],
      removedItems: [],
    });
  });

  test('an added serving over the caffeine cap is reported', () => {
    const edited = buildTestFuelPlan({ addedItems: [{ minute: 60, productId: 'caffeineGel' }] });
    expect(listCaffeineWarnings(edited)).toEqual([
      { code: 'caffeineOverCap', totalMg: 300, capMg: 210 },
    ]);
  });

  test('a dose over 200 mg is reported', () => {
    const edited = buildTestFuelPlan({
      weightKg: 200,
      addedItems: [{ minute: -45, productId: 'cola' }],
    });
    expect(listCaffeineWarnings(edited)).toContainEqual({
      code: 'caffeineDoseTooHigh',
      minute: -45,
      doseMg: 220,
    });
  });
});

describe('hour edits', () => {
  test('the schedule follows an edited hour', () => {
    const plan = buildTestFuelPlan({ hourEdits: [{ hour: 1, carbG: 0 }] });
    expect(listMinutes(plan, 'gel')[0]).toBe(70);
  });

  test('caffeine that an edited hour puts over the cap is not reported as a shortfall', () => {
    const plan = buildTestFuelPlan({ hourEdits: [{ hour: 2, caffeineMg: 300 }] });
    expect(listTargetWarnings(plan)).toEqual([]);
  });

  test('a second edit of an hour keeps the first', () => {
    const fields = buildPlanFields({ hourEdits: [{ hour: 2, carbG: 50 }] });
    expect(mergeHourEdit(fields, 2, { fluidMl: 300 })).toEqual([
      { hour: 2, carbG: 50, fluidMl: 300 },
    ]);
  });
});

describe('a changed timeline', () => {
  test('is followed by a plan without edits', () => {
    expect(reconcilePlan(buildPlanFields(), FIVE_HOUR_TIMELINE)).toEqual({
      plan: buildPlanFields(FIVE_HOUR_TIMELINE),
      pendingTimeline: null,
    });
  });

  test('is only offered to an edited plan', () => {
    const plan = buildPlanFields({ hourEdits: [{ hour: 2, carbG: 50 }] });
    expect(reconcilePlan(plan, FIVE_HOUR_TIMELINE)).toEqual({
      plan,
      pendingTimeline: FIVE_HOUR_TIMELINE,
    });
  });

  test('keeps the edited amount of an hour and recomputes its other amounts', () => {
    const plan = buildPlanFields({ hourEdits: [{ hour: 3, carbG: 50 }] });
    expect(revisePlan(plan, FIVE_HOUR_TIMELINE).hourly[3]).toMatchObject({
      carbG: 50,
      caffeineMg: 0,
    });
  });

  test('keeps a serving removed although its minute has changed', () => {
    const removedItems = [{ minute: 170, productId: 'caffeineGel' }];
    expect(
      listMinutes(buildTestFuelPlan({ ...FIVE_HOUR_TIMELINE, removedItems }), 'caffeineGel'),
    ).toEqual([]);
  });

  test.each([
    ['on land', 100, 100],
    ['in the water', 20, 40],
    ['past the finish', 320, 290],
  ])('keeps an added serving that is now %s', (_, minute, expectedMinute) => {
    const plan = buildTestFuelPlan({
      ...TRIATHLON_TIMELINE,
      addedItems: [{ minute, productId: 'banana' }],
    });
    expect(listMinutes(plan, 'banana')).toEqual([expectedMinute]);
  });
});
