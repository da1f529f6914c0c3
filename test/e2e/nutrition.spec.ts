import { sum } from 'd3-array';
import { buildNutritionRecord } from '../support/nutrition';
import { buildPacingPlan } from '../support/pacing';
import { buildRecord, getRelativeDate } from '../support/records';
import { openRaceTab, openTab } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

const marathon = buildRecord('plannedRace', {
  name: 'City Marathon',
  date: getRelativeDate(60),
  sport: 'run',
  distanceKm: 42.195,
});

test('acceptance 7: a 4 h race at 70 kg has 60 to 90 g/h and at most 210 mg of caffeine', async ({
  openApp,
}) => {
  const { page, api } = await openApp({ isPro: true, records: [marathon] });
  await openRaceTab(page, 'City Marathon', 'Nutrition');
  await page.getByLabel('Race duration').fill('4:00');
  await page.getByLabel('Weight').fill('70');

  await page.getByRole('button', { name: 'Build fuel plan' }).click();

  await expect(page.getByRole('button', { name: /^\d 75 600 500/ })).toHaveCount(4);
  await expect(page.getByText('Caffeine 200 of 210 mg limit')).toBeVisible();
  await checkScreen(page, 'nutrition-marathon');

  await expect.poll(() => api.listRecords('nutritionPlan')).toHaveLength(1);
  const [{ hourly }] = await api.listRecords('nutritionPlan');
  expect(hourly.map(({ carbG }) => carbG)).toEqual([0, 75, 75, 75, 75]);
  expect(sum(hourly, ({ caffeineMg }) => caffeineMg)).toBeLessThanOrEqual(210);
});

test('going over the caffeine cap is flagged before the serving is saved', async ({ openApp }) => {
  const { page } = await openApp({
    isPro: true,
    records: [marathon, buildNutritionRecord(marathon.id)],
  });
  await openRaceTab(page, 'City Marathon', 'Nutrition');
  await page.getByRole('button', { name: 'Fuel schedule' }).click();

  await page.getByRole('button', { name: 'Energy gel' }).first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Energy gel' }).click();
  await page.getByRole('radio', { name: 'Caffeine gel' }).click();

  await expect(page.getByRole('dialog')).toContainText(
    '300 mg of caffeine is over your limit of 210 mg.',
  );
  await checkScreen(page, 'fuel-serving');
});

test('changing a triathlon’s bike power moves the finish, the fuel and the packing list', async ({
  openApp,
}) => {
  const triathlon = buildRecord('plannedRace', {
    name: 'Lake Triathlon',
    date: getRelativeDate(60),
    sport: 'tri',
    distanceKm: 113,
  });
  const sportEfforts = [
    { sport: 'swim', effortType: 'pace', effortValue: 1210 },
    { sport: 'bike', effortType: 'power', effortValue: 220 },
    { sport: 'run', effortType: 'pace', effortValue: 352 },
  ];
  const { page } = await openApp({
    isPro: true,
    profile: { weightKg: 70 },
    records: [
      triathlon,
      buildPacingPlan(triathlon.id, { sportEfforts }),
      buildNutritionRecord(triathlon.id, { durationSource: 'pacing' }),
    ],
  });

  async function expectRacePlan({ finishTime, carbG, gelCount }) {
    await expect(page.getByText(finishTime).first()).toBeVisible();
    await openTab(page, 'Nutrition');
    await expect(page.getByRole('group', { name: 'Target' })).toContainText(`Target${carbG}`);
    await expect(page.getByRole('group', { name: 'Energy gel' })).toContainText(`${gelCount}×`);
    await openTab(page, 'Race Week');
    await expect(page.getByRole('checkbox', { name: `Energy gel × ${gelCount}` })).toBeVisible();
  }

  await openRaceTab(page, 'Lake Triathlon', 'Pacing');
  await expectRacePlan({ finishTime: '5:19:50', carbG: 391, gelCount: 10 });

  await openTab(page, 'Pacing');
  await page.getByRole('button', { name: '220 W' }).first().click();
  await page.getByRole('textbox', { name: 'Power' }).fill('130');
  await page.getByRole('button', { name: 'Save' }).click();

  await expectRacePlan({ finishTime: '5:52:53', carbG: 440, gelCount: 12 });
});
