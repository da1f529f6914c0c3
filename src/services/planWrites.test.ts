import { generatePlan } from '@taperline/domain';
import { PROFILE_ID } from '@taperline/domain/records';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { listVisibleWorkouts } from '@/db/trainingQueries';
import { buildPlanRequest, buildRun, getPlanDate } from '../../test/plans/requests';
import { createMemorySyncServer } from '../../test/support/memorySyncServer';
import { createTestPhone } from '../../test/support/testPhone';
import { draftPlans } from './planDrafts';
import { savePlanDrafts, undoPlan } from './planWrites';

vi.mock('expo-crypto', () => import('node:crypto'));

const http = { requestJson: async ({ body }) => generatePlan(body) };

function setToday(day) {
  vi.setSystemTime(new Date(`${getPlanDate(day)}T12:00`));
}

beforeEach(() => setToday(0));
afterEach(() => vi.useRealTimers());

async function createPhone(options) {
  const phone = await createTestPhone(options);
  await phone.createRecord('profile', {}, PROFILE_ID);
  return phone;
}

function createRace(phone, km = 42.195, weekCount = 18) {
  return phone.createRecord('plannedRace', {
    ...buildRun(km, weekCount),
    name: 'Race',
    distanceKm: km,
  });
}

async function savePlan(phone, raceId, day, overrides = {}) {
  setToday(day);
  const inputs = buildPlanRequest({ today: getPlanDate(day), ...overrides });
  const drafts = await draftPlans(
    { http, store: phone },
    await phone.getRecord('plannedRace', raceId),
    inputs,
  );
  await savePlanDrafts(phone, drafts);
  return phone.getRecord('trainingPlan', drafts[0].planId);
}

function listCalendar(phone, fromDay = 0, toDay = 200) {
  return listVisibleWorkouts(phone, { from: getPlanDate(fromDay), to: getPlanDate(toDay) });
}

async function listCalendarIds(phone, fromDay, toDay) {
  return (await listCalendar(phone, fromDay, toDay)).map(({ id }) => id);
}

async function listCalendarPlanIds(phone, fromDay, toDay) {
  return [...new Set((await listCalendar(phone, fromDay, toDay)).map(({ planId }) => planId))];
}

async function createPlannedPhone() {
  const phone = await createPhone();
  const raceId = await createRace(phone);
  return { phone, raceId, plan: await savePlan(phone, raceId, 0) };
}

it('shows only the newer plan from the day of replanning', async () => {
  const { phone, raceId } = await createPlannedPhone();
  const newPlan = await savePlan(phone, raceId, 10);
  expect(await listCalendarPlanIds(phone, 10)).toEqual([newPlan.id]);
});

it('leaves past days as they are, however often the plan changes', async () => {
  const { phone, raceId } = await createPlannedPhone();
  const pastWorkouts = await listCalendar(phone, 0, 9);
  await savePlan(phone, raceId, 10, { availableDays: [1, 5, 7] });
  await savePlan(phone, raceId, 11);
  expect(await listCalendar(phone, 0, 9)).toEqual(pastWorkouts);
});

it('keeps an edited workout in place of the one that it would generate', async () => {
  const { phone, raceId } = await createPlannedPhone();
  const [longRun] = await listCalendar(phone, 21, 21);
  await phone.updateRecord('workout', longRun.id, { title: 'Club run', isEdited: true });
  await savePlan(phone, raceId, 10);
  expect(await listCalendar(phone, 21, 21)).toMatchObject([{ title: 'Club run' }]);
});

it('deletes hidden workouts that undo can no longer reach', async () => {
  const { phone, raceId, plan } = await createPlannedPhone();
  await savePlan(phone, raceId, 10);
  await savePlan(phone, raceId, 11);
  expect(
    await phone.listRecords('workout', {
      where: { planId: plan.id, date: { from: getPlanDate(10) } },
    }),
  ).toEqual([]);
});

it('restores the calendar on undo', async () => {
  const { phone, raceId } = await createPlannedPhone();
  const workouts = await listCalendar(phone);
  const plan = await savePlan(phone, raceId, 10, { profile: { weeklyHours: 3 } });
  await undoPlan(phone, plan, getPlanDate(10));
  expect(await listCalendar(phone)).toEqual(workouts);
});

it('restores only the days from today on when undone days later', async () => {
  const { phone, raceId } = await createPlannedPhone();
  const originalIds = await listCalendarIds(phone, 15);
  const plan = await savePlan(phone, raceId, 10, { availableDays: [1, 5, 7] });
  const pastIds = await listCalendarIds(phone, 0, 14);
  await undoPlan(phone, plan, getPlanDate(15));
  expect(await listCalendarIds(phone)).toEqual([...pastIds, ...originalIds]);
});

it('does not double a workout that was done before the undo', async () => {
  const { phone, raceId } = await createPlannedPhone();
  const plan = await savePlan(phone, raceId, 14);
  const [doneId] = await listCalendarIds(phone, 14, 14);
  await phone.updateRecord('workout', doneId, { status: 'done' });
  await undoPlan(phone, plan, getPlanDate(14));
  expect(await listCalendarIds(phone, 14, 14)).toEqual([doneId]);
});

it('shows one plan after two phones each generate one', async () => {
  const transport = createMemorySyncServer({ isPro: () => true });
  const phones = [await createPhone({ transport }), await createPhone({ transport })];
  const raceId = await createRace(phones[0]);
  for (const phone of phones) await phone.runSync();
  for (const phone of phones) await savePlan(phone, raceId, 0);
  for (const phone of [...phones, ...phones]) await phone.runSync();

  const planIds = await listCalendarPlanIds(phones[0]);
  expect(planIds).toHaveLength(1);
  expect(await listCalendarPlanIds(phones[1])).toEqual(planIds);
});

it("moves a later race's plan behind a new plan for an earlier race", async () => {
  const { phone } = await createPlannedPhone();
  const earlierPlan = await savePlan(phone, await createRace(phone, 21.1, 8), 1);
  expect(await listCalendarPlanIds(phone, 1, 56 + 5)).toEqual([earlierPlan.id]);
});
