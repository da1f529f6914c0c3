import { sum } from 'd3-array';
import { buildRecord, getRelativeDate } from '../records';
import { openRaceTab } from './actions';
import { expectAccessible, saveScreenshots } from './checks';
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
  await expectAccessible(page);
  await saveScreenshots(page, 'nutrition-setup');

  await page.getByRole('button', { name: 'Build fuel plan' }).click();

  await expect(page.getByRole('button', { name: /^\d 75 600 500/ })).toHaveCount(4);
  await expect(page.getByText('Caffeine 200 of 210 mg limit')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'nutrition');

  await expect.poll(() => api.listRecords('nutritionPlan')).toHaveLength(1);
  const [{ hourly }] = await api.listRecords('nutritionPlan');
  expect(hourly.map(({ carbG }) => carbG)).toEqual([0, 75, 75, 75, 75]);
  expect(sum(hourly, ({ caffeineMg }) => caffeineMg)).toBeLessThanOrEqual(210);
});
