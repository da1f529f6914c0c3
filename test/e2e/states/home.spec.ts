import type { Page } from '@playwright/test';
import { buildLoggedActivity } from '../../support/activityRecords';
import {
  buildCreateChange,
  buildRecord,
  getRelativeDate,
  type TestRecord,
} from '../../support/records';
import {
  buildMarathonSeason,
  buildWorkout,
  getWeekdayDate,
  STRENGTH_SESSION,
  THRESHOLD_RUN,
} from '../../support/trainingRecords';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { interceptQueries } from './interception';
import { LONG_NAME } from './longNames';
import { buildPacedUltra } from './pacedRaces';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

const US_ATHLETE = {
  isPro: true,
  profile: { units: 'imperial', thresholdPaceSecPerKm: 390 },
  contextOptions: { locale: 'en-US' },
} as const;

/** Delivers a record of a kind that only the server may write. */
async function addToPulls(page: Page, record: TestRecord) {
  await page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.records.push({ ...buildCreateChange(record), stamps: {} });
    await route.fulfill({ response, json });
  });
}

test('Home of a new account loads, recovers from a failure and works offline', async ({
  openApp,
}) => {
  const { page } = await openApp({ profile: null });
  const skipButton = page.getByRole('button', { name: 'Skip' });
  await expect(skipButton).toBeVisible();
  const interception = await interceptQueries(page, /FROM workouts/);

  await skipButton.click();

  await checkLoadingStates('home-new', interception, page.getByText('Coming up'));
  await checkOfflineState(page, 'home-new');
  await getButton(page, 'Add').click();
  await checkScreen(page, 'home-add-menu');
});

test('Home fits a poor readiness score and its suggestion', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout(THRESHOLD_RUN)] });
  await expect(page.getByText('7-day load')).toBeVisible();
  const scores = { readinessScore: 58, sleepScore: 100, sleepSec: 38_500 };
  await addToPulls(page, buildRecord('readiness', { date: getRelativeDate(0), ...scores }));

  await page.reload();

  await expect(getButton(page, 'Ease it')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await checkScreen(page, 'home-readiness');
});

test('Home fits long names in race week', async ({ openApp }) => {
  const ultra = buildPacedUltra({ date: getRelativeDate(3), isDateConfirmed: false });
  const { page } = await openApp({
    ...US_ATHLETE,
    records: [
      ...buildMarathonSeason().records,
      ...ultra.records,
      buildWorkout({ ...THRESHOLD_RUN, title: LONG_NAME }),
      buildWorkout({ ...STRENGTH_SESSION, title: LONG_NAME, status: 'skipped' }),
      buildWorkout({ date: getWeekdayDate(4), status: 'skipped' }),
    ],
  });

  await expect(page.getByText('Week 6 of 12')).toBeVisible();
  await checkScreen(page, 'home-race-week');
});

test('Home fits a countdown of three digits', async ({ openApp }) => {
  const { race } = buildPacedUltra();
  const { page } = await openApp({ ...US_ATHLETE, records: [race] });

  await expect(page.getByText('Build your training plan')).toBeVisible();
  await checkScreen(page, 'home-no-plan');
});

test('Home fits the second day of an overnight race', async ({ openApp }) => {
  const { records } = buildPacedUltra({ date: getRelativeDate(-1) });
  const { page } = await openApp({ ...US_ATHLETE, records });

  await expect(page.getByText(/^Due /)).toBeVisible();
  await checkScreen(page, 'home-racing');
});

test('Home fits a recent result and a result prompt', async ({ openApp }) => {
  const result = { status: 'finished', resultTimeSec: 146_712 } as const;
  const finishedUltra = buildPacedUltra({ date: getRelativeDate(-4), ...result });
  const openUltra = buildPacedUltra({ date: getRelativeDate(-40) });
  const activity = buildLoggedActivity(40, { durationSec: 140_000, distanceM: 160_000 });
  const { page } = await openApp({
    ...US_ATHLETE,
    records: [...finishedUltra.records, openUltra.race, activity],
  });

  await expect(page.getByText('29:48 under prediction')).toBeVisible();
  await expect(getButton(page, 'Yes, in 38:53:20')).toBeVisible();
  await checkScreen(page, 'home-results');
});
