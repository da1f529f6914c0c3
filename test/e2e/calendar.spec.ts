import { buildMarathonSeason, buildWorkout } from '../support/trainingRecords';
import { openTab } from './actions';
import { expectAccessible, saveScreenshots } from './checks';
import { expect, test } from './fixtures';

test('the week view follows the plan from week to week', async ({ openApp }) => {
  const { page } = await openApp({ isPro: true, records: buildMarathonSeason().records });
  await openTab(page, 'Calendar');
  await expect(page.getByText('Base · Week 6')).toBeVisible();
  await saveScreenshots(page, 'calendar-week');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Next week' }).click();

  await expect(page.getByText('Build · Week 7')).toBeVisible();
});

test('a skipped workout reaches the server', async ({ openApp }) => {
  const { page, api } = await openApp({ records: [buildWorkout()] });
  await openTab(page, 'Calendar');

  await page.getByRole('button', { name: 'Options for Easy run' }).click();
  await page.getByRole('button', { name: 'Mark as skipped' }).click();

  await expect(page.getByRole('checkbox', { name: 'Easy run: Skipped' })).toBeVisible();
  await expect.poll(() => api.listRecords('workout')).toMatchObject([{ status: 'skipped' }]);
});
