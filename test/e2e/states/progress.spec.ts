import { buildLoggedActivity } from '../../support/activityRecords';
import { buildMarathonSeason } from '../../support/trainingRecords';
import { openActivities, openTab, pickFile } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { interceptQueries, interceptRequests } from './interception';
import { LONG_NAME } from './longNames';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

const ULTRA = {
  title: LONG_NAME,
  durationSec: 138_765,
  distanceM: 171_480,
  load: 1890,
  zoneSec: [0, 138_765, 0, 0, 0],
};

test('Load leads a new athlete to the ways of adding an activity', async ({ openApp }) => {
  const { page } = await openApp();

  await openTab(page, 'Progress');

  await expect(page.getByText('No training load yet')).toBeVisible();
  await checkScreen(page, 'load-empty');
  await page.getByRole('button', { name: 'Add your training' }).click();
  await expect(page.getByRole('button', { name: 'Import a file' })).toBeVisible();
});

test('Load recovers from a failed read, and fits a long race name and an ultra', async ({
  openApp,
}) => {
  const { race, records } = buildMarathonSeason();
  race.fields.name = LONG_NAME;
  const { page } = await openApp({
    isPro: true,
    records: [...records, buildLoggedActivity(3, ULTRA)],
  });
  await expect(page.getByText('7-day load')).toBeVisible();

  const interception = await interceptQueries(page, /FROM activities/);
  await openTab(page, 'Progress');

  await checkLoadingStates('load', interception, page.getByRole('heading', { name: 'Daily load' }));
  await openTab(page, 'Form');
  await checkOfflineState(page, 'load');
});

test('Activities recovers from a failed read, and fits a week of every sport', async ({
  openApp,
}) => {
  const records = [
    buildLoggedActivity(0, ULTRA),
    buildLoggedActivity(0, { sport: 'bike', distanceM: 180_200, durationSec: 21_930, load: 312 }),
    buildLoggedActivity(0, { sport: 'swim', distanceM: 10_000, durationSec: 11_460, load: 203 }),
    buildLoggedActivity(0, { sport: 'strength', distanceM: 0, durationSec: 2400, load: 24 }),
    buildLoggedActivity(0, { sport: 'other', distanceM: 0 }),
    buildLoggedActivity(400, ULTRA),
  ];
  const { page } = await openApp({ profile: { units: 'imperial' }, records });
  await openTab(page, 'Progress');
  await expect(page.getByRole('heading', { name: 'Daily load' })).toBeVisible();

  const interception = await interceptQueries(page, /FROM activities/);
  await openTab(page, 'Activities');

  await checkLoadingStates('activities', interception, page.getByText('10,936 yd').first());
  await checkOfflineState(page, 'activities');
  await page.getByRole('button', { name: 'Add activity' }).click();
  await checkScreen(page, 'activities-menu');
});

test('a sport without activities offers to show all sports', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildLoggedActivity(1)] });
  await openActivities(page);

  await page.getByRole('radio', { name: 'Strength' }).click();

  await expect(page.getByRole('button', { name: 'Show all sports' })).toBeVisible();
  await checkScreen(page, 'activities-empty-sport');
});

test('an import shows its file, then its failure until that is closed', async ({ openApp }) => {
  const { page } = await openApp();
  await openActivities(page);
  const interception = await interceptRequests(page, '/activities/import');

  await pickFile(page.getByRole('button', { name: 'Import a file' }), `${LONG_NAME}.fit`, 'data');
  await expect(page.getByText(/^Importing /)).toBeVisible();
  await checkScreen(page, 'import-loading');
  await interception.failCalls();

  await expect(page.getByRole('alert')).toContainText('We couldn’t import that file.');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
});
