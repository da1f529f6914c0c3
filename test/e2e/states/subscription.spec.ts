import { buildHillRace } from '../../support/pacing';
import { openRaceTab, openTab } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { interceptRequests } from './interception';

async function openSubscription(page) {
  await openTab(page, 'You');
  await page.getByRole('button', { name: 'Subscription' }).click();
}

test('the paywall omits a name with a long word, and reports an unconfirmed purchase', async ({
  openApp,
}) => {
  const name = 'Großglockner Hochalpenstraßenlauf';
  const { page } = await openApp({ records: [buildHillRace({ name })] });
  await openRaceTab(page, name, 'Pacing');
  await expect(page.getByText('Get to the start with a plan.')).toBeVisible();
  const interception = await interceptRequests(page, '/me');

  await getButton(page, 'Upgrade to Pro').click();
  await checkScreen(page, 'paywall-loading');
  await interception.failCalls();

  await expect(page.getByRole('alert')).toContainText('We couldn’t confirm your purchase');
  await checkScreen(page, 'paywall-failed');
});

test('Subscription reports a restore that fails offline', async ({ openApp }) => {
  const { page } = await openApp();
  await openSubscription(page);
  await page.context().setOffline(true);

  await getButton(page, 'Restore purchase').click();

  await expect(page.getByRole('alert')).toContainText('We couldn’t reach the store');
  await checkScreen(page, 'subscription-offline');
});

test('Subscription says when Pro ends, and that it has ended', async ({ openApp }) => {
  const { page, api } = await openApp({ isPro: true });
  await openSubscription(page);
  await expect(page.getByText(/^If Pro ends/)).toBeVisible();
  await checkScreen(page, 'subscription');

  await api.requestJson('PUT', '/dev/entitlement', {
    isPro: true,
    proExpiresAt: '2024-09-30T12:00:00.000Z',
  });
  await api.requestJson('POST', '/me/entitlement', {});
  await page.reload();
  await openSubscription(page);

  await expect(page.getByText(/^You can still read your saved plans/)).toBeVisible();
  await checkScreen(page, 'subscription-expired');
});
