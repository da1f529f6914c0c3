import { listSeedRecords } from '../support/records';
import { openTab, signInByMail } from './actions';
import { createAccountApi } from './api';
import { expectAccessible } from './checks';
import { createEmailAddress, expect, test } from './fixtures';
import { saveScreenshots } from './screenshots';

const DESKTOP = { viewport: { width: 1280, height: 900 } };

test('a phone-sized window shows the app without the dev panel', async ({ openApp }) => {
  const { page } = await openApp();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('complementary')).toHaveCount(0);
  await saveScreenshots(page, 'phone');
  await expectAccessible(page);
});

test('a demo login in the dev panel signs in', async ({ openPhone }) => {
  // The test server has no demo data, and an account without a profile opens on Onboarding.
  const api = await createAccountApi({ email: 'pro@example.com' });
  await api.createRecords(listSeedRecords({}));
  const page = await openPhone({ contextOptions: DESKTOP });

  await page.getByRole('complementary').getByRole('button', { name: /Pro/ }).click();
  await openTab(page, 'You');

  await expect(page.getByText('pro@example.com')).toBeVisible();
  await saveScreenshots(page, 'dev-frame');
});

test('the auth popup completes a sign-in', async ({ openPhone }) => {
  const page = await openPhone();

  await signInByMail(page, createEmailAddress());

  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test('a second tab waits for the first tab to close', async ({ openApp }) => {
  const { page: firstTab } = await openApp();
  await expect(firstTab.getByRole('tab', { name: 'Home' })).toBeVisible();

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await expect(secondTab.getByText('Taperline is open in another tab')).toBeVisible();

  await firstTab.close();
  await expect(secondTab.getByRole('tab', { name: 'Home' })).toBeVisible();
});
