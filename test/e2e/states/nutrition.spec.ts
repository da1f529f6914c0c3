import { buildNutritionRecord } from '../../support/nutrition';
import { buildHillRace, buildPacingPlan } from '../../support/pacing';
import { openRaceTab } from '../actions';
import { createAccountApi } from '../api';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { failWrites, interceptQueries } from './interception';
import { LONG_NAME } from './longNames';
import { openMyRaces } from './myRaces';
import { buildFuelledTriathlon } from './pacedRaces';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

const ultra = buildHillRace({ distanceKm: 171 });

async function openNutrition(openApp, seed) {
  const app = await openApp({ isPro: true, ...seed });
  await openRaceTab(app.page, 'Hill Race', 'Nutrition');
  return app;
}

/** Opens an edited plan of 45 h 45 whose pacing has changed since, in imperial units. */
function openEditedUltraPlan(openApp) {
  const plan = buildNutritionRecord(ultra.id, {
    durationSource: 'pacing',
    durationMin: 2745,
    sweat: 'high',
    weightKg: null,
    hourEdits: [{ hour: 2, caffeineMg: 300 }],
    productIds: ['gel', 'cola', 'water'],
  });
  return openNutrition(openApp, {
    profile: { units: 'imperial' },
    records: [ultra, plan, buildPacingPlan(ultra.id, { effortValue: 900 })],
  });
}

test('a triathlon’s plan loads after a failure, and remains visible offline', async ({
  openApp,
}) => {
  const { page } = await openMyRaces(openApp, { records: buildFuelledTriathlon().records });

  const interception = await interceptQueries(page, /FROM nutrition_plans/);
  await openRaceTab(page, LONG_NAME, 'Nutrition');

  await checkLoadingStates('nutrition', interception, page.getByText('Packing list'));
  await checkOfflineState(page, 'nutrition');
});

test('a free athlete is offered Pro', async ({ openApp }) => {
  const { page } = await openNutrition(openApp, { isPro: false, records: [ultra] });
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Unlock with Pro')).toBeVisible();
  await checkScreen(page, 'nutrition-free');
});

test('the paywall stays closed while it is unknown whether a plan is saved', async ({
  openApp,
}) => {
  const { page } = await openMyRaces(openApp, { isPro: false, records: [ultra] });
  const interception = await interceptQueries(page, /FROM nutrition_plans/);

  await openRaceTab(page, 'Hill Race', 'Nutrition');
  await interception.failCalls();

  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(getButton(page, 'Upgrade to Pro')).toBeHidden();
});

test('the setup form builds a plan after a validation error and a failed save', async ({
  openApp,
}) => {
  const { page } = await openNutrition(openApp, { records: [ultra] });
  await getButton(page, 'Build fuel plan').click();
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await checkScreen(page, 'nutrition-setup-invalid');

  await page.getByLabel('Race duration').fill('45:45:00');
  const interception = await failWrites(page, 'nutrition_plans');
  await getButton(page, 'Build fuel plan').click();
  await expect(page.getByText('We couldn’t save that.')).toBeVisible();
  await checkScreen(page, 'nutrition-setup-failed');

  await interception.restoreCalls();
  await getButton(page, 'Build fuel plan').click();
  await expect(page.getByText('45 h 45 · Moderate')).toBeVisible();
  await checkScreen(page, 'nutrition-ultra');
});

test('an edited plan shows its update, its warnings and its sheets', async ({ openApp }) => {
  const { page } = await openEditedUltraPlan(openApp);
  await expect(page.getByText('Your race now takes 42 h 45, not 45 h 45.')).toBeVisible();
  await checkScreen(page, 'nutrition-warnings');

  await getButton(page, /^2 75/).click();
  await expect(getButton(page, 'Use the recommended amounts')).toBeVisible();
  await checkScreen(page, 'nutrition-hour');
  await getButton(page, 'Close').click();

  await getButton(page, 'Edit').click();
  await expect(page.getByRole('dialog', { name: 'Fuel settings' })).toBeVisible();
  await checkScreen(page, 'nutrition-settings');
});

test('the sweat test shows a result only for a plausible loss', async ({ openApp }) => {
  const { page } = await openEditedUltraPlan(openApp);
  await page.getByRole('button', { name: 'Sweat test' }).click();

  await page.getByLabel('Weight before').fill('160');
  await page.getByLabel('Weight after').fill('165');
  await getButton(page, 'Save').click();
  await expect(page.getByText('That sweat loss isn’t realistic.')).toBeVisible();
  await checkScreen(page, 'sweat-test-invalid');

  await page.getByLabel('Weight after').fill('158');
  await expect(page.getByText('You lose 31 fl oz an hour')).toBeVisible();
  await checkScreen(page, 'sweat-test');
});

test('a swimrun of totals asks for its swims', async ({ openApp }) => {
  const race = buildHillRace({ sport: 'swimrun', distanceKm: 40 });
  const plan = buildNutritionRecord(race.id, { durationMin: 380, usesCaffeine: false });
  const { page } = await openNutrition(openApp, { records: [race, plan] });

  await expect(getButton(page, 'Set swims')).toBeVisible();
  await checkScreen(page, 'nutrition-swimrun');
});

test('the plan and its schedule are read-only after Pro has ended', async ({ openApp }) => {
  const race = buildHillRace();
  const plan = buildNutritionRecord(race.id, { durationMin: 52 });
  const { page, email } = await openNutrition(openApp, { records: [race, plan] });

  await createAccountApi({ email, pro: false });
  await page.reload();
  await openRaceTab(page, 'Hill Race', 'Nutrition');
  await expect(getButton(page, 'Renew')).toBeVisible();
  await checkScreen(page, 'nutrition-read-only');

  await page.getByRole('button', { name: 'Fuel schedule' }).click();
  await expect(page.getByText('Planned against target')).toBeVisible();
  await expect(getButton(page, 'Renew')).toBeVisible();
  await checkScreen(page, 'fuel-schedule-read-only');
});
