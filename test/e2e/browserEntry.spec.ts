import type { BrowserContext, Page } from '@playwright/test';
import { listSeedRecords } from '../support/records';
import { openTab, signInByMail } from './actions';
import { createAccountApi } from './api';
import { expectAccessible } from './checks';
import { createEmailAddress, expect, test } from './fixtures';
import { saveScreenshots } from './screenshots';

const DESKTOP = { viewport: { width: 1280, height: 900 } };

/** Runs in the SQLite worker: the second file of its pool takes 3 s to create. */
function delayFileCreation() {
  const { getFileHandle } = FileSystemDirectoryHandle.prototype;
  let fileCount = 0;
  FileSystemDirectoryHandle.prototype.getFileHandle = async function (name, options) {
    fileCount += 1;
    if (fileCount === 2) await new Promise((resolve) => setTimeout(resolve, 3000));
    return getFileHandle.call(this, name, options);
  };
}

async function delaySqliteFilePool(context: BrowserContext) {
  await context.route('**/worker-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: `(${delayFileCreation})();${await response.text()}` });
  });
}

function hasSqliteFile(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
    return !(await directory.keys().next()).done;
  });
}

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

test('a demo login during the first start leaves a database that opens', async ({ openPhone }) => {
  const page = await openPhone({ contextOptions: DESKTOP, configureContext: delaySqliteFilePool });
  await expect.poll(() => hasSqliteFile(page), { intervals: [50] }).toBe(true);

  await page.getByRole('complementary').getByRole('button', { name: /Free/ }).click();

  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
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
