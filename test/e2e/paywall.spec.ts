import { buildRecord, getRelativeDate } from '../support/records';
import { SAMPLE_RACE } from '../support/sampleFields';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

async function openPaywall(openApp, options = {}) {
  const race = buildRecord('plannedRace', {
    ...SAMPLE_RACE,
    date: getRelativeDate(102),
  });
  const { page, api } = await openApp({ records: [race], ...options });
  await page.getByRole('button', { name: SAMPLE_RACE.name }).first().click();
  await page.getByRole('tab', { name: 'Pacing' }).click();
  return {
    page,
    api,
    headline: page.getByRole('heading', { name: 'Get to City Marathon with a plan.' }),
  };
}

test('acceptance 3: a free athlete who opens Pacing sees the paywall and gets no pacing plan', async ({
  openApp,
}) => {
  const { page, api, headline } = await openPaywall(openApp);

  await expect(headline).toBeVisible();
  await checkScreen(page, 'paywall');
  expect(await api.listRecords('pacingPlan')).toEqual([]);
});

test('a purchase closes the paywall and unlocks Pro on the server', async ({ openApp }) => {
  const { page, api, headline } = await openPaywall(openApp);

  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();

  await expect(headline).toBeHidden();
  expect(await api.requestJson('GET', '/me')).toMatchObject({ isPro: true });
});

for (const [purchaseOutcome, message] of [
  ['refuse', 'The purchase wasn’t completed'],
  ['fail', 'We couldn’t reach the store'],
]) {
  test(`the purchase outcome "${purchaseOutcome}" stays on the paywall with a message`, async ({
    openApp,
  }) => {
    const { page, headline } = await openPaywall(openApp, { purchaseOutcome });

    await page.getByRole('button', { name: 'Upgrade to Pro' }).click();

    await expect(page.getByRole('alert')).toContainText(message);
    await expect(headline).toBeVisible();
  });
}
