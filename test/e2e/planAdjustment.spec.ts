import { randomUUID } from 'node:crypto';
import { generatePlan } from '@taperline/domain';
import { buildPlanRequest } from '../plans/requests';
import { buildRecord, getRelativeDate } from '../support/records';
import { expectAccessible } from './checks';
import { expect, test } from './fixtures';
import { saveScreenshots } from './screenshots';

const PROFILE = { experience: 'intermediate', weeklyHours: 9, thresholdPaceSecPerKm: 255 };

/** A marathon plan made 40 days ago, followed until `lastDoneDay` days from today. */
function buildPlanRecords({ lastDoneDay = -1, raceDay = 100 }) {
  const event = { sport: 'run', distanceKm: 42.195, disciplines: [] };
  const request = buildPlanRequest({
    today: getRelativeDate(-40),
    profile: PROFILE,
    race: { ...event, date: getRelativeDate(100) },
    goal: { type: 'time', timeSec: 11_700 },
  });
  const { workouts, ...plan } = generatePlan(request);
  const planId = randomUUID();
  const race = buildRecord('plannedRace', {
    ...event,
    name: 'City Marathon',
    date: getRelativeDate(raceDay),
    goalType: 'time',
    goalTimeSec: 11_700,
    activePlanId: planId,
  });
  const planFields = {
    ...plan,
    request,
    plannedRaceId: race.id,
    createdAt: `${request.today}T12:00:00.000Z`,
    startDate: plan.blocks[0].startDate,
  };
  const getStatus = ({ date }) => (date <= getRelativeDate(lastDoneDay) ? 'done' : 'planned');
  return [
    race,
    buildRecord('trainingPlan', planFields, planId),
    ...workouts.map((workout) =>
      buildRecord('workout', { ...workout, planId, status: getStatus(workout) }),
    ),
  ];
}

async function openPlanTab(openApp, planOptions = {}, contextOptions = {}) {
  const { page } = await openApp({
    isPro: true,
    profile: PROFILE,
    records: buildPlanRecords(planOptions),
    contextOptions,
  });
  await page
    .getByRole('button', { name: /City Marathon/ })
    .first()
    .click();
  return page;
}

test('fewer hours are previewed, applied and undone', async ({ openApp }) => {
  const page = await openPlanTab(openApp);
  await expect(page.getByText('On track for 3:15:00')).toBeVisible();
  await saveScreenshots(page, 'plan-in-progress');
  await page.getByRole('button', { name: 'Adjust plan' }).click();
  await page.getByLabel('Most hours you can train in a week').fill('3');
  await page.getByRole('button', { name: 'Preview changes' }).click();
  await expect(page.getByText('Make room for 6 hours')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'plan-preview');

  await page.getByRole('button', { name: 'Apply changes' }).click();
  await expect(page.getByText('You adjusted this plan.')).toBeVisible();
  await expect(page.getByText('3:15:00 is out of reach')).toBeVisible();
  await saveScreenshots(page, 'plan-adjusted');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('On track for 3:15:00')).toBeVisible();
});

test('ten missed days prompt a lighter restart on a small phone', async ({ openApp }) => {
  const page = await openPlanTab(
    openApp,
    { lastDoneDay: -11 },
    { viewport: { width: 320, height: 844 } },
  );
  await page.getByRole('button', { name: 'Adjust', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remove Missed days' })).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'plan-adjust-form');
  await page.getByRole('button', { name: 'Preview changes' }).click();
  await page.getByRole('button', { name: 'Apply changes' }).click();

  await expect(page.getByText('You adjusted this plan.')).toBeVisible();
  await saveScreenshots(page, 'plan-restarted');
});

test('Home offers an adjustment after ten missed days', async ({ openApp }) => {
  const records = buildPlanRecords({ lastDoneDay: -11 });
  const { page } = await openApp({ isPro: true, profile: PROFILE, records });
  await page.getByRole('button', { name: 'Adjust', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remove Missed days' })).toBeVisible();
});

test('the verdict is hidden after ten missed days', async ({ openApp }) => {
  const page = await openPlanTab(openApp, { lastDoneDay: -11 });
  await expect(page.getByText('Workouts to go')).toBeVisible();
  await expect(page.getByText('On track for 3:15:00')).toBeHidden();
});

test('a moved race gets a plan that ends on its new date', async ({ openApp }) => {
  const page = await openPlanTab(openApp, { raceDay: 114 });
  await expect(page.getByText(/^20 weeks/)).toBeVisible();
  await page.getByRole('button', { name: 'Adjust', exact: true }).click();
  await page.getByRole('button', { name: 'Preview changes' }).click();
  await page.getByRole('button', { name: 'Apply changes' }).click();

  await expect(page.getByText('You adjusted this plan.')).toBeVisible();
  await expect(page.getByText(/^22 weeks/)).toBeVisible();
});
