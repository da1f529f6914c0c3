import { buildGeneratedPlan, RUNNER } from '../support/generatedPlans';
import { getRelativeDate } from '../support/records';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';
import { openPlanTab } from './planTab';

test('fewer hours are previewed, applied and undone', async ({ openApp }) => {
  const { page } = await openPlanTab(openApp, buildGeneratedPlan());
  await expect(page.getByText('On track for 3:15:00')).toBeVisible();
  await checkScreen(page, 'plan-in-progress');
  await page.getByRole('button', { name: 'Adjust plan' }).click();
  await page.getByLabel('Most hours you can train in a week').fill('3');
  await page.getByRole('button', { name: 'Preview changes' }).click();
  await expect(page.getByText('Make room for 6 hours')).toBeVisible();
  await checkScreen(page, 'plan-preview');

  await page.getByRole('button', { name: 'Apply changes' }).click();
  await expect(page.getByText('You adjusted this plan.')).toBeVisible();
  await expect(page.getByText('3:15:00 is out of reach')).toBeVisible();
  await checkScreen(page, 'plan-adjusted');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('On track for 3:15:00')).toBeVisible();
});

test('ten missed days prompt a lighter restart', async ({ openApp }) => {
  const { page } = await openPlanTab(openApp, buildGeneratedPlan({ lastDoneDay: -11 }));
  await page.getByRole('button', { name: 'Adjust', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remove Missed days' })).toBeVisible();
  await checkScreen(page, 'plan-adjust-form');
  await page.getByRole('button', { name: 'Preview changes' }).click();
  await page.getByRole('button', { name: 'Apply changes' }).click();

  await expect(page.getByText('You adjusted this plan.')).toBeVisible();
  await checkScreen(page, 'plan-restarted');
});

test('Home offers an adjustment after ten missed days', async ({ openApp }) => {
  const { records } = buildGeneratedPlan({ lastDoneDay: -11 });
  const { page } = await openApp({ isPro: true, profile: RUNNER, records });
  await expect(page.getByRole('button', { name: 'Adjust', exact: true })).toBeVisible();
  await checkScreen(page, 'home-adjustment');
  await page.getByRole('button', { name: 'Adjust', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remove Missed days' })).toBeVisible();
});

test('the verdict is hidden after ten missed days', async ({ openApp }) => {
  const { page } = await openPlanTab(openApp, buildGeneratedPlan({ lastDoneDay: -11 }));
  await expect(page.getByText('Workouts to go')).toBeVisible();
  await expect(page.getByText('On track for 3:15:00')).toBeHidden();
});

test('a moved race gets a plan that ends on its new date', async ({ openApp }) => {
  const plan = buildGeneratedPlan();
  plan.race.fields.date = getRelativeDate(114);
  const { page } = await openPlanTab(openApp, plan);
  await expect(page.getByText(/^20 weeks/)).toBeVisible();
  await page.getByRole('button', { name: 'Adjust', exact: true }).click();
  await page.getByRole('button', { name: 'Preview changes' }).click();
  await page.getByRole('button', { name: 'Apply changes' }).click();

  await expect(page.getByText('You adjusted this plan.')).toBeVisible();
  await expect(page.getByText(/^22 weeks/)).toBeVisible();
});
