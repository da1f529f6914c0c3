import { readFile } from 'node:fs/promises';
import { buildNutritionRecord } from '../support/nutrition';
import { buildPacingPlan } from '../support/pacing';
import { buildRecord, getRelativeDate } from '../support/records';
import { openRaceTab } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

const race = buildRecord('plannedRace', {
  name: 'City Marathon',
  date: getRelativeDate(60),
  sport: 'run',
  distanceKm: 42.195,
  startTime: '09:00',
  cutoffMin: 360,
  lat: 42.23,
  lon: -71.52,
});

async function openRaceWeek(openApp, options) {
  const phone = await openApp(options);
  await openRaceTab(phone.page, 'City Marathon', 'Race Week');
  return phone;
}

async function requestCurrentPosition(page) {
  await page.getByRole('button', { name: 'Add location' }).click();
  await page.getByLabel('Name').fill('School car park');
  await page.getByRole('radio', { name: 'Parking' }).click();
  await page.getByRole('button', { name: 'Use my position' }).click();
}

test('acceptance 9: with location denied, the map picker opens and the location saves', async ({
  openApp,
}) => {
  const { page, api } = await openRaceWeek(openApp, { records: [race] });
  await requestCurrentPosition(page);

  const picker = page.getByRole('dialog', { name: 'Pick on the map' });
  await expect(picker).toContainText('Location access is off.');
  await picker.getByLabel('Map', { exact: true }).click();
  await checkScreen(page, 'map-picker-denied');
  await picker.getByRole('button', { name: 'Use this spot' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: 'School car park Parking' })).toBeVisible();
  await expect
    .poll(() => api.listRecords('savedLocation'))
    .toMatchObject([
      {
        name: 'School car park',
        category: 'parking',
        lat: expect.closeTo(42.23),
        lon: expect.closeTo(-71.52),
      },
    ]);
});

test('acceptance 11: an item ticked offline stays ticked on another phone', async ({ openApp }) => {
  const { page, api, email } = await openRaceWeek(openApp, { records: [race] });
  const secondPhone = (await openApp({ email })).page;
  await expect(secondPhone.getByRole('button', { name: 'City Marathon' }).first()).toBeVisible();
  const listTickedItems = async () =>
    (await api.listRecords('checklistItem')).filter(({ done }) => done);

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Photo ID' }).click();
  await expect(page.getByRole('checkbox', { name: 'Photo ID' })).toBeChecked();
  await checkScreen(page, 'race-week-offline');

  // The second phone creates its own unticked template after the tick, and must not undo it.
  await secondPhone.context().setOffline(true);
  await openRaceTab(secondPhone, 'City Marathon', 'Race Week');
  await expect(secondPhone.getByRole('checkbox', { name: 'Photo ID' })).not.toBeChecked();
  expect(await listTickedItems()).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(listTickedItems).toMatchObject([{ text: 'Photo ID' }]);
  await secondPhone.context().setOffline(false);

  await expect(secondPhone.getByRole('checkbox', { name: 'Photo ID' })).toBeChecked();
  expect(await listTickedItems()).toMatchObject([{ text: 'Photo ID' }]);
});

test('the race card is shared as a PNG image', async ({ openApp }) => {
  const records = [
    race,
    buildPacingPlan(race.id),
    buildNutritionRecord(race.id, { durationSource: 'pacing' }),
  ];
  const { page } = await openRaceWeek(openApp, { isPro: true, records });
  await page.getByRole('button', { name: 'Race card' }).click();
  await expect(page.getByText('Cutoff 6 h · 15:00')).toBeVisible();

  await page.getByRole('button', { name: 'Share as image' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save file' }).click();

  const bytes = await readFile(await (await downloadPromise).path());
  expect(bytes.toString('ascii', 1, 4)).toBe('PNG');
});
