import { buildMarathonSeason, buildWorkout } from '../support/trainingRecords';
import { openTab } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

test('a workout marked as done adds its estimate to the load', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout()] });
  await openTab(page, 'Progress');
  await expect(page.getByRole('group', { name: '7-day load: 0, +49 planned today' })).toBeVisible();

  await openTab(page, 'Calendar');
  await page.getByRole('checkbox', { name: 'Easy run: Planned' }).click();
  await openTab(page, 'Progress');

  await expect(page.getByRole('group', { name: '7-day load: 49' })).toBeVisible();
  await expect(page.getByRole('group', { name: '28-day load: 49' })).toBeVisible();
});

test('the Load view charts a season', async ({ openApp }) => {
  const { page } = await openApp({ isPro: true, records: buildMarathonSeason().records });

  await openTab(page, 'Progress');

  await expect(page.getByRole('heading', { name: 'Daily load' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Daily load.*Highest day: 98/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Low \d+%, Moderate 0%, High \d+%/ })).toBeVisible();
  await expect(page.getByText('On the start line, if you train as planned')).toBeVisible();
  await checkScreen(page, 'load-season');
});
