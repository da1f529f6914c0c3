import {
  buildGeneratedPlan,
  buildTriathlonPlan,
  RUNNER,
  TRIATHLETE,
} from '../../support/generatedPlans';
import { buildHillRace } from '../../support/pacing';
import { getRelativeDate, listSeedRecords } from '../../support/records';
import { openRaceTab, openTab } from '../actions';
import { createAccountApi } from '../api';
import { checkScreen } from '../checks';
import { createEmailAddress, expect, test } from '../fixtures';
import { getButton } from '../locators';
import { openPlanTab } from '../planTab';
import { interceptQueries } from './interception';
import { LONG_NAME } from './longNames';
import { openMyRaces } from './myRaces';
import { deleteRemotely } from './remoteChanges';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

test('the Plan tab recovers from a failed read, and works offline', async ({ openApp }) => {
  const { records } = buildTriathlonPlan(LONG_NAME);
  const { page } = await openApp({ isPro: true, profile: TRIATHLETE, records });
  await openTab(page, 'Races');
  await openTab(page, 'My races');
  const raceButton = page.getByRole('button', { name: LONG_NAME }).first();
  await expect(raceButton).toBeVisible();

  const interception = await interceptQueries(page, /FROM workouts/);
  await raceButton.click();

  await checkLoadingStates('plan', interception, page.getByText('Weekly volume'));
  await checkOfflineState(page, 'plan');
});

test('the Plan tab shows the same finish as Pacing', async ({ openApp }) => {
  const { page } = await openPlanTab(openApp, buildTriathlonPlan(LONG_NAME), TRIATHLETE);
  await openTab(page, 'Pacing');
  await expect(page.getByText('Predicted finish')).toBeVisible();
  const visibleTimes = page.getByText(/^\d\d:\d\d:\d\d$/).filter({ visible: true });
  const finishTime = await visibleTimes.first().innerText();

  await openTab(page, 'Plan');

  await expect(page.getByText('At your pacing').locator('..')).toContainText(finishTime);
  await expect(page.getByText('Fitness gained').locator('..')).toContainText('+');
  await checkScreen(page, 'plan-paced');
});

test('a plan at short notice shows its warning, reasons and remedies', async ({ openApp }) => {
  const plan = buildGeneratedPlan({
    raceFields: { date: getRelativeDate(17), goalTimeSec: 9000 },
    requestFields: { today: getRelativeDate(0), recent: { weeklyHours: 1, longestRunMin: 30 } },
  });
  const { page } = await openPlanTab(openApp, plan);

  await expect(page.getByText('2:30:00 is out of reach')).toBeVisible();
  await checkScreen(page, 'plan-short-notice');
});

test('a plan of two years dates its blocks with their years', async ({ openApp }) => {
  const plan = buildGeneratedPlan({
    raceFields: { date: getRelativeDate(700) },
    requestFields: { availableDays: [3, 5, 7] },
  });
  const { page } = await openPlanTab(openApp, plan);

  await expect(getButton(page, /^Build .* \d{4} – .* \d{4}/)).toBeVisible();
  await checkScreen(page, 'plan-two-years');
});

test('a plan is read-only after Pro has ended', async ({ openApp }) => {
  const email = createEmailAddress();
  const api = await createAccountApi({ email, pro: true });
  await api.createRecords(listSeedRecords({ profile: RUNNER, ...buildGeneratedPlan() }));
  const { page } = await openApp({ email, isPro: false });

  await openRaceTab(page, 'City Marathon', 'Plan');

  await expect(getButton(page, 'Renew')).toBeVisible();
  await expect(getButton(page, 'Adjust plan')).toBeHidden();
  await checkScreen(page, 'plan-read-only');
});

test('the plan of a finished race has no verdict', async ({ openApp }) => {
  const plan = buildGeneratedPlan({
    raceFields: { date: getRelativeDate(-3), status: 'finished', resultTimeSec: 11_640 },
  });
  const { page } = await openPlanTab(openApp, plan);

  await expect(page.getByText('Workouts done')).toBeVisible();
  await expect(page.getByRole('heading', { name: '3:15:00' })).toBeHidden();
  await checkScreen(page, 'plan-finished');
});

test('a free athlete without a plan is offered Pro', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildHillRace()] });

  await openRaceTab(page, 'Hill Race', 'Plan');

  await expect(getButton(page, 'Unlock with Pro')).toBeVisible();
  await checkScreen(page, 'plan-locked');
});

for (const [name, fields, message] of [
  ['empty', {}, 'Create plan'],
  ['past', { date: getRelativeDate(-3) }, 'no days left to train'],
  ['distant', { date: getRelativeDate(1200) }, 'Plans cover up to three years'],
  ['cancelled', { status: 'cancelled' }, 'has no workouts on your calendar'],
] as const) {
  test(`a race without a plan says "${message}" when ${name}`, async ({ openApp }) => {
    const { page } = await openPlanTab(openApp, { race: buildHillRace(fields) });

    await expect(page.getByText(message).last()).toBeVisible();
    await checkScreen(page, `plan-${name}`);
  });
}

test('a race inside another race’s plan links to that plan', async ({ openApp }) => {
  const { records } = buildGeneratedPlan({ raceFields: { name: LONG_NAME } });
  const { page } = await openMyRaces(openApp, { profile: RUNNER, records });
  await openRaceTab(page, 'Next Race', 'Plan');
  await expect(page.getByText('Already in your plan')).toBeVisible();
  await checkScreen(page, 'plan-covered');

  await getButton(page, 'Open that plan').click();

  await expect(getButton(page, 'Adjust')).toBeVisible();
  await checkScreen(page, 'plan-outdated');
});

test('a block lists its weeks until another phone deletes the race', async ({ openApp }) => {
  const plan = buildTriathlonPlan(LONG_NAME);
  const app = await openPlanTab(openApp, plan, TRIATHLETE);
  const { page } = app;
  await getButton(page, /^Base/).click();
  await expect(getButton(page, /^Show \d earlier weeks/)).toBeVisible();
  await checkOfflineState(page, 'plan-block');

  await deleteRemotely(app, plan.race);

  await expect(page.getByText('This block is no longer part of the plan.')).toBeVisible();
  await checkScreen(page, 'plan-block-deleted');
});
