import { buildGeneratedPlan, buildTriathlonPlan, TRIATHLETE } from '../../support/generatedPlans';
import { buildHillRace } from '../../support/pacing';
import { getRelativeDate } from '../../support/records';
import { pickDate } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { openPlanTab } from '../planTab';
import { failWrites, interceptQueries, interceptRequests } from './interception';
import { LONG_NAME } from './longNames';
import { deleteRemotely } from './remoteChanges';
import { checkLoadingStates } from './stateChecks';

async function openUnplannedRace(openApp) {
  const race = buildHillRace({
    name: LONG_NAME,
    sport: 'multisport',
    distanceKm: 50,
    disciplines: [
      { sport: 'bike', km: 40 },
      { sport: 'run', km: 10 },
    ],
  });
  const app = await openPlanTab(openApp, { race }, {});
  await expect(getButton(app.page, 'Create plan')).toBeVisible();
  return { ...app, race };
}

async function openAdjustment(openApp) {
  const { page } = await openPlanTab(openApp, buildTriathlonPlan(LONG_NAME), TRIATHLETE);
  await getButton(page, 'Adjust plan').click();
  return page;
}

test('the generator recovers from a failed read', async ({ openApp }) => {
  const { page } = await openUnplannedRace(openApp);

  const interception = await interceptQueries(page, /FROM activities/);
  await getButton(page, 'Create plan').click();

  await checkLoadingStates('plan-generator', interception, getButton(page, 'Generate plan'));
});

test('the generator shows each error beside its field', async ({ openApp }) => {
  const { page } = await openUnplannedRace(openApp);
  await getButton(page, 'Create plan').click();
  await page.getByRole('radio', { name: 'Target time' }).click();
  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Saturday', 'Sunday'])
    await page.getByRole('checkbox', { name }).click();
  await page.getByLabel('Most hours you can train in a week').fill('40');
  await page.getByLabel('Longest ride').fill('9999');

  await getButton(page, 'Generate plan').click();

  await expect(page.getByText('Choose at least 1.')).toBeVisible();
  await checkScreen(page, 'plan-generator-errors');
});

test('the generator says that it needs a connection', async ({ openApp }) => {
  const { page } = await openUnplannedRace(openApp);
  await getButton(page, 'Create plan').click();
  await page.context().setOffline(true);

  await getButton(page, 'Generate plan').click();

  await expect(page.getByText('Making a plan needs a connection.')).toBeVisible();
  await checkScreen(page, 'plan-generator-offline');
});

test('the generator says that another phone deleted the race', async ({ openApp }) => {
  const app = await openUnplannedRace(openApp);
  await getButton(app.page, 'Create plan').click();
  await expect(getButton(app.page, 'Generate plan')).toBeVisible();

  await deleteRemotely(app, app.race);

  await expect(getButton(app.page, 'Generate plan')).toBeHidden();
  await checkScreen(app.page, 'plan-generator-deleted');
});

test('the generator warns that a later race’s plan will restart', async ({ openApp }) => {
  const race = buildHillRace();
  const records = [race, ...buildGeneratedPlan({ raceFields: { name: LONG_NAME } }).records];
  const { page } = await openPlanTab(openApp, { race, records });

  await getButton(page, 'Give it its own plan').click();

  await expect(page.getByText('One plan runs at a time.')).toBeVisible();
  await checkScreen(page, 'plan-generator-later-plan');
});

test('time off that ends before it starts shows an error', async ({ openApp }) => {
  const page = await openAdjustment(openApp);
  await getButton(page, 'Illness').click();
  await pickDate(getButton(page, /^Last day off/), getRelativeDate(-2));
  await getButton(page, 'Travel').click();

  await getButton(page, 'Preview changes').click();

  await expect(page.getByText('Choose a day on or after the first.')).toBeVisible();
  await checkScreen(page, 'plan-adjust-errors');
});

test('an adjustment survives a failed request and a failed save', async ({ openApp }) => {
  const page = await openAdjustment(openApp);
  await getButton(page, 'Travel').click();
  const requests = await interceptRequests(page, '/plans');
  await requests.failCalls();
  await getButton(page, 'Preview changes').click();
  await expect(page.getByText('We couldn’t make your plan.')).toBeVisible();
  await checkScreen(page, 'plan-adjust-failed');

  await requests.restoreCalls();
  await getButton(page, 'Try again').click();
  const writes = await failWrites(page, 'workouts');
  await getButton(page, 'Apply changes').click();
  await expect(page.getByText('We couldn’t save that.')).toBeVisible();
  await checkScreen(page, 'plan-preview-failed');

  await writes.restoreCalls();
  await getButton(page, 'Apply changes').click();
  await expect(page.getByText('You adjusted this plan.')).toBeVisible();
});
