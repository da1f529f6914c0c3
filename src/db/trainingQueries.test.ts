import { expect, it } from 'vitest';
import { buildRecord } from '../../test/support/records';
import { createTestPhone } from '../../test/support/testPhone';
import {
  buildMarathonSeason,
  buildWorkout,
  getWeekdayDate,
} from '../../test/support/trainingRecords';
import { listVisibleWorkouts, readCalendarDays } from './trainingQueries';

const PREVIOUS_WEEK = { from: getWeekdayDate(-6), to: getWeekdayDate(0) };
const NEXT_WEEK = { from: getWeekdayDate(8), to: getWeekdayDate(14) };

async function createSeasonStore() {
  const season = buildMarathonSeason();
  const store = await createTestPhone();
  await store.writeRecords(season.records.map((record) => ({ action: 'create', ...record })));
  return { ...season, store };
}

it('lists only the future workouts of the active plan', async () => {
  const { store, race, plan } = await createSeasonStore();
  const nextPlan = buildRecord('trainingPlan', {
    ...plan.fields,
    createdAt: new Date().toISOString(),
  });
  const workout = buildWorkout({ planId: nextPlan.id, date: NEXT_WEEK.from });
  await store.writeRecords([nextPlan, workout].map((record) => ({ action: 'create', ...record })));
  await store.updateRecord('plannedRace', race.id, { activePlanId: nextPlan.id });

  expect(await listVisibleWorkouts(store, NEXT_WEEK)).toMatchObject([{ id: workout.id }]);
});

it('keeps only the done workouts of a deleted race', async () => {
  const { store, race } = await createSeasonStore();
  await store.deleteRecord('plannedRace', race.id);

  expect(await listVisibleWorkouts(store, PREVIOUS_WEEK)).toHaveLength(6);
  expect(await listVisibleWorkouts(store, NEXT_WEEK)).toHaveLength(0);
});

it('reads the plan week of each calendar day', async () => {
  const { store } = await createSeasonStore();

  const [monday] = await readCalendarDays(store, NEXT_WEEK);

  expect(monday.planWeek).toMatchObject({ phase: 'build', index: 6 });
});

it('lists an overnight race that started before the range', async () => {
  const { store, race } = await createSeasonStore();
  const schedule = { date: getWeekdayDate(7), startTime: '18:00', cutoffMin: 24 * 60 };
  await store.updateRecord('plannedRace', race.id, schedule);

  const days = await readCalendarDays(store, NEXT_WEEK);

  expect(days.map((day) => day.races.length)).toEqual([1, 0, 0, 0, 0, 0, 0]);
});
