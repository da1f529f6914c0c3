import { openTab } from './actions';
import { expectAccessible, saveScreenshots } from './checks';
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
  await expectAccessible(page);
  await saveScreenshots(page, 'you');

  await page.getByRole('button', { name: 'Units and theme' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: /Imperial/ }).click();
  await expect(page.getByText('6:50 /mi')).toBeVisible();
  await page.reload();

  await openTab(page, 'You');
  await expect(page.getByText('Imperial · Dark')).toBeVisible();
});
