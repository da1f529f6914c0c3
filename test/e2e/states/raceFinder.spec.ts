import { getRelativeDate } from '../../support/records';
import { openTab, pickDate } from '../actions';
import {
  createCatalogueRace,
  deleteCatalogueRace,
  filterRacesFrom,
  openCatalogueRace,
  searchRaces,
} from '../catalogue';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { buildCatalogueTriathlon, WINTER_TRIATHLON } from './catalogueRaces';
import { interceptRequests } from './interception';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

test('Race Finder loads and recovers from an outage', async ({ openApp }) => {
  const { page } = await openApp({ profile: null });
  const interception = await interceptRequests(page, '/races');
  await page.getByRole('button', { name: 'Skip' }).click();

  await openTab(page, 'Races');

  await checkLoadingStates('race-finder', interception, page.getByText(/^\d+\+? races$/));
});

test('Race Finder says when nothing matches, online and offline', async ({ openApp }) => {
  const { page } = await openApp();
  await openTab(page, 'Races');

  await searchRaces(page, 'no such race');
  await expect(page.getByText('No races found')).toBeVisible();
  await checkScreen(page, 'race-finder-empty');

  await page.context().setOffline(true);
  await searchRaces(page, 'no such triathlon');
  await expect(page.getByText('No saved race matches')).toBeVisible();
  await checkScreen(page, 'race-finder-empty-offline');
});

test('the date and country filters fit', async ({ openApp }) => {
  const { page } = await openApp();
  await openTab(page, 'Races');

  await page.getByRole('button', { name: 'Dates' }).click();
  const sheet = page.getByRole('dialog', { name: 'Dates' });
  await pickDate(sheet.getByRole('button', { name: /^To/ }), getRelativeDate(30));
  await pickDate(sheet.getByRole('button', { name: /^From/ }), getRelativeDate(60));
  await page.getByRole('button', { name: 'Show races' }).click();
  await expect(page.getByText('Choose a date on or after the first one.')).toBeVisible();
  await checkScreen(page, 'race-finder-dates');

  await page.getByRole('button', { name: 'Next 6 months' }).click();
  await page.getByRole('button', { name: /^Country/ }).click();
  await expect(page.getByRole('radio', { name: 'Any country' })).toBeVisible();
  await checkScreen(page, 'race-finder-countries');
});

test('Race Detail loads, recovers from an outage and fits long texts', async ({ openApp }) => {
  const { race } = await createCatalogueRace(buildCatalogueTriathlon());
  const { page } = await openApp({
    profile: { units: 'imperial' },
    contextOptions: { locale: 'en-US' },
  });
  await openTab(page, 'Races');
  await searchRaces(page, race.name);
  await expect(page.getByText('1 race', { exact: true })).toBeVisible();
  await checkScreen(page, 'race-finder-long');
  const interception = await interceptRequests(page, `/races/${race.id}`);

  await page.getByRole('button', { name: race.name }).click();

  await checkLoadingStates('race-detail-long', interception, page.getByText('Course credits'));
  await checkOfflineState(page, 'race-detail-long');
});

test('Race Detail explains a past race without a course', async ({ openApp }) => {
  const { race } = await createCatalogueRace({ ...WINTER_TRIATHLON, date: getRelativeDate(-30) });
  const { page } = await openApp();
  await openTab(page, 'Races');
  await filterRacesFrom(page, race.date);

  await openCatalogueRace(page, race.name);

  await expect(page.getByText('No course map yet')).toBeVisible();
  await checkScreen(page, 'race-detail-past');
});

test('Race Detail says when an editor has deleted the race', async ({ openApp }) => {
  const { race, editorApi } = await createCatalogueRace(WINTER_TRIATHLON);
  const { page } = await openApp();
  await openTab(page, 'Races');
  await searchRaces(page, race.name);
  const raceCard = page.getByRole('button', { name: race.name });
  await expect(raceCard).toBeVisible();
  await deleteCatalogueRace(editorApi, race.id);

  await raceCard.click();

  await expect(page.getByText('This race is no longer in the catalogue.')).toBeVisible();
  await checkScreen(page, 'race-detail-deleted');
});
