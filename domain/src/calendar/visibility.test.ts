import { expect, it } from 'vitest';
import { isWorkoutVisible } from '.';

const RACE = { id: 'race', status: 'planned', activePlanId: 'second' };
const PLANS = [
  { id: 'first', plannedRaceId: 'race', createdAt: '2027-01-01T10:00:00Z' },
  { id: 'second', plannedRaceId: 'race', createdAt: '2027-02-01T10:00:00Z' },
];

function checkVisibility(fields, { plans = PLANS, races = [RACE] } = {}) {
  const workout = { planId: 'first', date: '2027-02-10', status: 'planned', isEdited: false };
  return isWorkoutVisible({ ...workout, ...fields }, { plans, races });
}

it('shows a workout that has no plan', () => {
  expect(checkVisibility({ planId: null })).toBe(true);
});

it('shows a workout of the active plan', () => {
  expect(checkVisibility({ planId: 'second' })).toBe(true);
});

it('hides a replaced plan from the date of its replacement', () => {
  expect(checkVisibility({ date: '2027-02-01' })).toBe(false);
});

it('shows a replaced plan before the date of its replacement', () => {
  expect(checkVisibility({ date: '2027-01-31' })).toBe(true);
});

it('hides an inactive plan that another device created after the active one', () => {
  const races = [{ ...RACE, activePlanId: 'first' }];
  expect(checkVisibility({ planId: 'second' }, { races })).toBe(false);
});

it('hides the plan of a cancelled race', () => {
  const races = [{ ...RACE, status: 'cancelled' }];
  expect(checkVisibility({ planId: 'second' }, { races })).toBe(false);
});

it('shows the plan of a cancelled race that keeps its workouts', () => {
  const races = [{ ...RACE, status: 'cancelled', keepsWorkouts: true }];
  expect(checkVisibility({ planId: 'second' }, { races })).toBe(true);
});

it('hides the plan of a deleted race', () => {
  expect(checkVisibility({ planId: 'second' }, { races: [] })).toBe(false);
});

it.each([{ status: 'done' }, { isEdited: true }])(
  'shows %o after its plan is deleted',
  (fields) => {
    expect(checkVisibility(fields, { plans: [], races: [] })).toBe(true);
  },
);
