import { describe, expect, it } from 'vitest';
import { listVisibleWorkouts } from '@/db/trainingQueries';
import { getRelativeDate } from '../../test/support/records';
import { createTestPhone } from '../../test/support/testPhone';
import { buildMarathonSeason, buildWorkout } from '../../test/support/trainingRecords';
import { listFutureWorkouts, withdrawRace } from './raceWithdrawal';

const ALL_TITLES = ['Done', 'Generated', 'Edited', 'Own'];

async function withdrawSeasonRace(options) {
  const { race, plan } = buildMarathonSeason();
  const records = [
    race,
    plan,
    buildWorkout({ title: 'Done', date: getRelativeDate(0), planId: plan.id, status: 'done' }),
    buildWorkout({ title: 'Generated', date: getRelativeDate(1), planId: plan.id }),
    buildWorkout({ title: 'Edited', date: getRelativeDate(2), planId: plan.id, isEdited: true }),
    buildWorkout({ title: 'Own', date: getRelativeDate(3) }),
  ];
  const store = await createTestPhone();
  await store.writeRecords(records.map((record) => ({ action: 'create', ...record })));
  const undo = await withdrawRace(store, {
    ...options,
    race: await store.getRecord('plannedRace', race.id),
    futureWorkouts: await listFutureWorkouts(store, race.id, getRelativeDate(0)),
  });
  return { store, undo };
}

async function listCalendarTitles(store) {
  const range = { from: getRelativeDate(0), to: getRelativeDate(3) };
  return (await listVisibleWorkouts(store, range)).map((workout) => workout.title);
}

describe.each(['cancel', 'remove'])('withdrawRace with the action %s', (action) => {
  it("clears only the future workouts of the race's plan", async () => {
    const { store } = await withdrawSeasonRace({ action, keepsWorkouts: false });
    expect(await listCalendarTitles(store)).toEqual(['Done', 'Own']);
  });

  it('keeps the workouts on request', async () => {
    const { store } = await withdrawSeasonRace({ action, keepsWorkouts: true });
    expect(await listCalendarTitles(store)).toEqual(ALL_TITLES);
  });

  it('restores the workouts on undo', async () => {
    const { store, undo } = await withdrawSeasonRace({ action, keepsWorkouts: false });
    await undo();
    expect(await listCalendarTitles(store)).toEqual(ALL_TITLES);
  });
});
