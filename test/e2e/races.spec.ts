import { getRelativeDate } from '../support/records';
import { openTab, pickDate } from './actions';
import { filterRacesFrom, searchRaces } from './catalogue';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

// Demo races are always upcoming, whatever today's date is.
const MARATHON_NAME = 'Three Bridges Marathon';

/** The starter races have fixed dates, so the filter has to include past ones. */
async function openWholeCatalogue(openApp) {
  const { page } = await openApp();
  await openTab(page, 'Races');
  await filterRacesFrom(page, '2020-01-01');
  return page;
}

test('acceptance 2: an added catalogue marathon is listed as planned, with a countdown', async ({
  openApp,
}) => {
  const { page, api } = await openApp();
  await openTab(page, 'Races');

  await searchRaces(page, 'three bridges');
  await page.getByRole('button', { name: MARATHON_NAME }).click();
  await expect(page.getByRole('img', { name: /^Elevation profile over 42.2 km/ })).toBeVisible();
  await checkScreen(page, 'race-detail');
  await page.getByRole('button', { name: 'Add to my plan' }).click();

  await expect(page.getByRole('tab', { name: 'My races', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: MARATHON_NAME })).toContainText(
    /Planned.*\d+ days to go/,
  );
  await checkScreen(page, 'my-races');
  await expect
    .poll(() => api.listRecords('plannedRace'))
    .toMatchObject([{ name: MARATHON_NAME, status: 'planned' }]);
  await expect
    .poll(() => api.listRecords('course'))
    .toMatchObject([{ source: 'catalogue', totalKm: 42.195 }]);
});

test('Race Finder loads the next page at the end of the list', async ({ openApp }) => {
  const page = await openWholeCatalogue(openApp);
  await page.getByText('20+ races').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByText(/^[4-9]0\+ races$/).count()).toBe(1);
  }).toPass();
});

test('Race Finder combines an unaccented name with a country', async ({ openApp }) => {
  const page = await openWholeCatalogue(openApp);

  await searchRaces(page, 'otillo');
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('textbox', { name: 'Search', exact: true }).fill('switz');
  await page.getByRole('radio', { name: 'Switzerland' }).click();

  await expect(page.getByRole('button', { name: 'ÖTILLÖ' })).toContainText(['Engadin']);
  await expect(page.getByText('1 race', { exact: true })).toBeVisible();
});

test('a preset fills in the legs of a custom race', async ({ openApp }) => {
  const { page, api } = await openApp();
  await openTab(page, 'Races');
  await openTab(page, 'My races');
  await page.getByRole('button', { name: 'Add custom race' }).click();
  await page.getByLabel('Race name').fill('Club Triathlon');
  await pickDate(page.getByRole('button', { name: 'Race date' }), getRelativeDate(30));
  await page.getByRole('radio', { name: 'Triathlon' }).click();
  await page.getByRole('radio', { name: 'Middle distance' }).click();
  await checkScreen(page, 'custom-race');
  await page.getByRole('button', { name: 'Add race' }).click();

  await expect(page.getByRole('button', { name: 'Club Triathlon' })).toContainText('30 days to go');
  await expect
    .poll(() => api.listRecords('plannedRace'))
    .toMatchObject([{ distanceKm: 113, disciplines: [{ km: 1.9 }, { km: 90 }, { km: 21.1 }] }]);
});

test('offline, Race Finder searches the cache and an opened race keeps its course', async ({
  openApp,
}) => {
  const { page } = await openApp();
  await openTab(page, 'Races');
  await searchRaces(page, 'Skärgård');
  await page.getByRole('button', { name: 'Skärgård Swimrun' }).click();
  await expect(page.getByRole('img', { name: /^Elevation profile/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await searchRaces(page, 'NYNASHAMN swimrun');
  await expect(page.getByText('These are the races saved on this phone.')).toBeVisible();
  await checkScreen(page, 'race-finder-offline');
  await page.getByRole('button', { name: 'Skärgård Swimrun' }).click();

  await expect(page.getByText('This is the version saved on this phone.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Elevation profile/ })).toBeVisible();
});
