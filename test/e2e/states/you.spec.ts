import { buildWorkout } from '../../support/trainingRecords';
import { openTab } from '../actions';
import { API_URL } from '../api';
import { checkScreen } from '../checks';
import { createEmailAddress, expect, test } from '../fixtures';
import { getButton } from '../locators';
import { interceptQueries, interceptRequests } from './interception';
import { LONG_NAME } from './longNames';
import { checkLoadingStates } from './stateChecks';

const IMPERIAL_PROFILE = {
  units: 'imperial',
  experience: 'intermediate',
  weeklyHours: 25,
  thresholdPaceSecPerKm: 402,
  thresholdHr: 188,
  ftpW: 408,
  weightKg: 104,
} as const;

async function markWorkoutDone(page) {
  await openTab(page, 'Calendar');
  await page.getByRole('checkbox', { name: `${LONG_NAME}: Planned` }).click();
}

async function refuseChanges(route) {
  if (route.request().method() !== 'POST') return route.fallback();
  const results = route
    .request()
    .postDataJSON()
    .changes.map(({ id }) => ({ id, status: 'refused', code: 'invalid_change' }));
  await route.fulfill({ json: { results, serverTime: new Date().toISOString() } });
}

test('You fits a long address and wide figures, and leads to the privacy page', async ({
  openApp,
}) => {
  const email = `maximiliane.featherstonehaugh-${createEmailAddress()}`;
  const { page } = await openApp({ email, isPro: true, profile: IMPERIAL_PROFILE });
  await openTab(page, 'You');
  await expect(getButton(page, 'Connect with Wahoo')).toBeVisible();
  await checkScreen(page, 'you-long');

  await page.getByRole('button', { name: 'What we collect' }).click();

  await expect(page.getByRole('heading', { name: 'Your choices' })).toBeVisible();
  await checkScreen(page, 'privacy');
});

test('an export shows that it is running, then that it failed', async ({ openApp }) => {
  const { page } = await openApp();
  await openTab(page, 'You');
  const interception = await interceptRequests(page, '/me/export');

  await page.getByRole('button', { name: 'Export my data' }).click();
  await expect(page.getByText('Preparing…')).toBeVisible();
  await interception.failCalls();

  await expect(page.getByText(/^We couldn’t export your data/)).toBeVisible();
  await checkScreen(page, 'export-failed');
});

test('deleting the account asks first, and fails offline', async ({ openApp }) => {
  const { page } = await openApp();
  await openTab(page, 'You');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await checkScreen(page, 'deletion-dialog');
  await getButton(page, 'Delete everything').click();

  await expect(page.getByText(/^We couldn’t confirm the deletion/)).toBeVisible();
});

test('Sync and signing out count a change that the server failed to take', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout({ title: LONG_NAME })] });
  await openTab(page, 'You');
  await page.getByRole('button', { name: 'Up to date' }).click();
  await checkScreen(page, 'sync');
  await (await interceptRequests(page, '/sync')).failCalls();

  await markWorkoutDone(page);
  await openTab(page, 'You');

  await expect(page.getByText('Not synced · 1 change waiting')).toBeVisible();
  await checkScreen(page, 'sync-failed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText(/^1 change hasn’t reached your account/)).toBeVisible();
  await checkScreen(page, 'sign-out-dialog');
});

test('Sync lists a refused change, and asks before discarding it', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout({ title: LONG_NAME })] });
  await page.route(`${API_URL}/sync`, refuseChanges);
  await markWorkoutDone(page);
  await openTab(page, 'You');
  const syncRow = page.getByRole('button', { name: '1 change not accepted' });
  await expect(syncRow).toBeVisible();

  const interception = await interceptQueries(page, /FROM workouts/);
  await syncRow.click();

  await checkLoadingStates(
    'sync-refused',
    interception,
    page.getByText(/value that we can’t store/),
  );
  await getButton(page, /^Discard the change/).click();
  await checkScreen(page, 'sync-discard-dialog');
});
