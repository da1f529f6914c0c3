import { json } from 'node:stream/consumers';
import { openTab } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

const PROFILE = {
  experience: 'intermediate',
  weeklyHours: 10,
  thresholdPaceSecPerKm: 255,
  thresholdHr: 170,
  ftpW: 245,
  weightKg: 70,
};

async function openSettings(openApp, options = {}) {
  const app = await openApp({ isPro: true, profile: PROFILE, ...options });
  await openTab(app.page, 'You');
  await expect(app.page.getByText('4:15 /km')).toBeVisible();
  return app;
}

test('units and theme survive a restart', async ({ openApp }) => {
  const { page } = await openSettings(openApp);

  await page.getByRole('button', { name: 'Units and theme' }).click();
  await checkScreen(page, 'display-sheet');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: /Imperial/ }).click();
  await expect(page.getByText('6:50 /mi')).toBeVisible();
  await page.reload();

  await openTab(page, 'You');
  await expect(page.getByText('Imperial · Dark')).toBeVisible();
});

test('zones edited on one phone reach another', async ({ openApp }) => {
  const { page, api, email } = await openSettings(openApp);
  await page.getByRole('button', { name: 'Training zones' }).click();
  await page.getByRole('button', { name: 'Edit Run pace zones' }).click();
  await page.getByRole('textbox', { name: 'Z3 starts at' }).fill('500');
  await checkScreen(page, 'zone-sheet');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => api.listRecords('zone')).toHaveLength(5);
  await checkScreen(page, 'zones');

  const { page: otherPage } = await openSettings(openApp, { email });
  await otherPage.getByRole('button', { name: 'Training zones' }).click();

  await expect(otherPage.getByText('5:00–5:27 /km')).toBeVisible();
});

test('the calculator reads 3:10 as hours for a marathon', async ({ openApp }) => {
  const { page, email } = await openSettings(openApp);
  await page.getByRole('button', { name: email }).click();
  await page.getByRole('button', { name: 'Work it out from a race' }).click();

  await page.getByRole('radio', { name: 'Marathon', exact: true }).click();
  await page.getByRole('textbox', { name: 'Finish time' }).fill('3:10');

  await expect(page.getByText('4:14 /km')).toBeVisible();
  await checkScreen(page, 'calculator');
});

test('the export is one JSON file with the records on the server', async ({ openApp }) => {
  const { page, email } = await openSettings(openApp);

  await page.getByRole('button', { name: 'Export my data' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save file' }).click();

  const download = await downloadPromise;
  expect(await json(await download.createReadStream())).toMatchObject({
    account: { email },
    records: { profile: [PROFILE] },
    unsentChanges: [],
  });
});

test('deleting the account also closes it on another phone', async ({ openApp }) => {
  const { page, email } = await openSettings(openApp);
  const { page: otherPage } = await openSettings(openApp, { email });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  await otherPage.reload();
  await expect(otherPage.getByText('Your account has been deleted.')).toBeVisible();
});

test('a converted weight has one decimal, and a typed one keeps two', async ({ openApp }) => {
  const { page, email } = await openApp({ profile: { units: 'imperial', weightKg: 70 } });
  await openTab(page, 'You');
  await page.getByRole('button', { name: email }).click();
  const weightField = page.getByRole('textbox', { name: 'Weight' });
  await expect(weightField).toHaveValue('154.3');

  await weightField.fill('154,25');
  await weightField.blur();

  await expect(weightField).toHaveValue('154.25');
});
