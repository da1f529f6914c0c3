import type { Page } from '@playwright/test';
import { openTab } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

const IMPORT_TIMEOUT = { timeout: 60_000 };

async function answerConsent(page: Page, provider: string, decision: 'Allow' | 'Deny') {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: `Connect with ${provider}` }).click();
  await (await popupPromise).getByRole('button', { name: decision }).click();
}

async function openConnections(openApp) {
  const app = await openApp();
  await app.page.getByRole('button', { name: 'Connect a device' }).click();
  return app;
}

async function connectStrava(openApp) {
  const app = await openConnections(openApp);
  await answerConsent(app.page, 'Strava', 'Allow');
  await expect(app.page.getByText(/^Synced /)).toBeVisible(IMPORT_TIMEOUT);
  return { ...app, activityCount: (await app.api.listRecords('activity')).length };
}

test('acceptance 10: syncing Strava twice duplicates no activity', async ({ openApp }) => {
  const { page, api, activityCount } = await connectStrava(openApp);
  expect(activityCount).toBeGreaterThan(80);
  const getLastSyncAt = async () =>
    (await api.requestJson('GET', '/connections')).connections[0].lastSyncAt;

  for (let syncCount = 0; syncCount < 2; syncCount += 1) {
    const previousSyncAt = await getLastSyncAt();
    // A busy button ignores presses. Its label returns when it is idle.
    await page.getByText('Sync now').click();
    await expect.poll(getLastSyncAt, IMPORT_TIMEOUT).not.toBe(previousSyncAt);
  }

  expect(await api.listRecords('activity')).toHaveLength(activityCount);
  await expect(page.getByText(/^Synced /)).toBeVisible();
  await expect(page.getByText(`${activityCount} activities imported`)).toBeVisible();
  await checkScreen(page, 'connections-synced');
});

test('disconnecting Strava says how many activities it removes', async ({ openApp }) => {
  const { page, api, activityCount } = await connectStrava(openApp);
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'You');

  await page.getByRole('button', { name: 'Disconnect Strava' }).click();
  await expect(page.getByText(`This removes ${activityCount} activities`)).toBeVisible();
  await checkScreen(page, 'disconnect');
  await page.getByRole('button', { name: 'Disconnect', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Connect with Strava' })).toBeVisible();
  expect(await api.listRecords('activity')).toEqual([]);
});

test('denying consent leaves the provider unconnected', async ({ openApp }) => {
  const { page } = await openConnections(openApp);
  await answerConsent(page, 'Wahoo', 'Deny');
  await expect(page.getByText('Wahoo wasn’t connected.')).toBeVisible();
});
