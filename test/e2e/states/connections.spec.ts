import { openTab } from '../actions';
import { API_URL } from '../api';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { interceptRequests } from './interception';
import { checkLoadingStates } from './stateChecks';

function buildConnection(provider: string, fields: object) {
  return {
    provider,
    isAvailable: true,
    status: 'connected',
    isSyncing: false,
    lastSyncAt: new Date().toISOString(),
    errorCode: null,
    backoffUntil: null,
    activityCount: 1284,
    failedActivityCount: 0,
    ...fields,
  };
}

async function openConnectionList(openApp, connections: object[]) {
  const { page } = await openApp();
  await page.route(`${API_URL}/connections`, (route) => route.fulfill({ json: { connections } }));
  await openTab(page, 'You');
  await expect(page.getByRole('button', { name: 'Disconnect Strava' })).toBeVisible();
  return page;
}

test('Connections recovers from a failed request', async ({ openApp }) => {
  const { page } = await openApp();
  const interception = await interceptRequests(page, '/connections');
  await openTab(page, 'You');
  await expect(page.getByText('Checking…')).toHaveCount(4);
  await checkScreen(page, 'you-loading');

  await page.getByRole('button', { name: 'Manage connections' }).click();

  await checkLoadingStates('connections', interception, page.getByText('Connect with Strava'));
});

test('each problem with a connection is explained', async ({ openApp }) => {
  const backoffUntil = new Date(Date.now() + 900_000).toISOString();
  const page = await openConnectionList(openApp, [
    buildConnection('strava', { errorCode: 'rate_limited', backoffUntil }),
    buildConnection('suunto', { status: 'expired', errorCode: 'unauthorized' }),
    buildConnection('oura', { status: 'error', errorCode: 'membership_lapsed' }),
    buildConnection('wahoo', { failedActivityCount: 3 }),
  ]);
  await checkScreen(page, 'you-connection-problems');

  await page.getByRole('button', { name: 'Manage connections' }).click();

  await expect(page.getByText(/^Strava asked us to slow down/)).toBeVisible();
  await expect(page.getByText('1,284 activities imported')).toHaveCount(4);
  await checkScreen(page, 'connections-problems');
});

test('Connections shows the last known statuses offline', async ({ openApp }) => {
  const unused = { status: 'disconnected', lastSyncAt: null, activityCount: 0 };
  const page = await openConnectionList(openApp, [
    buildConnection('strava', { isSyncing: true }),
    buildConnection('suunto', { ...unused, isAvailable: false }),
    buildConnection('oura', { isAvailable: false }),
    buildConnection('wahoo', unused),
  ]);
  await page.unrouteAll();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Manage connections' }).click();

  await expect(page.getByText(/the last status that we saw/)).toBeVisible();
  await checkScreen(page, 'connections-offline');
});
