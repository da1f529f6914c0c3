import { buildNutritionRecord } from '../../support/nutrition';
import { buildHillRace } from '../../support/pacing';
import { openRaceTab } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { LONG_NAME, LONG_PRODUCT_NAME } from './longNames';
import { buildFuelledTriathlon } from './pacedRaces';
import { deleteRemotely } from './remoteChanges';
import { checkOfflineState } from './stateChecks';

const triathlon = buildFuelledTriathlon();

async function openFuelList(openApp, name, seed = {}) {
  const app = await openApp({ isPro: true, records: triathlon.records, ...seed });
  await openRaceTab(app.page, LONG_NAME, 'Nutrition');
  await app.page.getByRole('button', { name }).click();
  return app;
}

test('the schedule has one row for equal servings at one time', async ({ openApp }) => {
  const { page } = await openFuelList(openApp, 'Fuel schedule');

  await expect(page.getByRole('button', { name: 'Caffeine tablet' })).toContainText('× 2');
  await checkScreen(page, 'fuel-schedule');
  await checkOfflineState(page, 'fuel-schedule');
});

test('a serving is added only on land, and can then be reset', async ({ openApp }) => {
  const { page } = await openFuelList(openApp, 'Fuel schedule');
  await getButton(page, 'Add serving').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Energy gel' }).click();
  await page.getByRole('radio', { name: LONG_PRODUCT_NAME }).click();
  await page.getByLabel('Minutes').fill('20');
  await getButton(page, 'Save').click();
  await expect(page.getByText('You’ll be in the water then.')).toBeVisible();
  await checkScreen(page, 'fuel-serving-invalid');

  await page.getByLabel('Hours').fill('2');
  await getButton(page, 'Save').click();
  await getButton(page, 'Reset schedule').click();

  await expect(page.getByText('Reset the schedule?')).toBeVisible();
  await checkScreen(page, 'fuel-schedule-reset');
});

test('what to carry is listed until the race is removed on another phone', async ({ openApp }) => {
  const app = await openFuelList(openApp, 'What to carry', { profile: { units: 'imperial' } });
  await expect(app.page.getByText('Aid station 2 to Aid station 3')).toHaveCount(2);
  await checkScreen(app.page, 'fuel-carry');
  await checkOfflineState(app.page, 'fuel-carry');

  await deleteRemotely(app, triathlon.race);

  await expect(app.page.getByText('This race is no longer in your plan.').last()).toBeVisible();
  await checkScreen(app.page, 'fuel-carry-removed');
});

test('deleting the athlete’s own product asks first', async ({ openApp }) => {
  const { page } = await openFuelList(openApp, 'Products', { profile: { units: 'imperial' } });
  await expect(page.getByRole('checkbox', { name: LONG_PRODUCT_NAME })).toBeChecked();
  await checkScreen(page, 'fuel-products');
  await checkOfflineState(page, 'fuel-products');

  await getButton(page, `Edit ${LONG_PRODUCT_NAME}`).click();
  await checkScreen(page, 'fuel-product');
  await getButton(page, 'Delete product').click();

  await expect(page.getByText(`Delete ${LONG_PRODUCT_NAME}?`)).toBeVisible();
  await checkScreen(page, 'fuel-product-deletion');
});

test('the empty lists of a plan without products lead to the products', async ({ openApp }) => {
  const race = buildHillRace({ name: LONG_NAME, distanceKm: 42.195 });
  const records = [race, buildNutritionRecord(race.id, { productIds: [] })];
  const { page } = await openFuelList(openApp, 'What to carry', { records });
  await expect(getButton(page, 'Choose products')).toBeVisible();
  await checkScreen(page, 'fuel-carry-empty');

  await getButton(page, 'Back').click();
  await expect(page.getByText('Nothing to pack for this plan.')).toBeVisible();
  await checkScreen(page, 'nutrition-empty');

  await page.getByRole('button', { name: 'Fuel schedule' }).click();
  await expect(page.getByText('Nothing is scheduled.')).toBeVisible();
  await checkScreen(page, 'fuel-schedule-empty');

  await getButton(page, 'Choose products').click();
  await expect(page.getByText('Generic products')).toBeVisible();
});

test('a product needs an amount', async ({ openApp }) => {
  const { page } = await openFuelList(openApp, 'Products');

  await getButton(page, 'Add product').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter at least one amount.')).toBeVisible();
  await checkScreen(page, 'fuel-product-invalid');
});
