import { getRelativeDate } from '../../support/records';
import { createCatalogueRace } from '../catalogue';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { buildCatalogueTriathlon, buildRaceCopy, WINTER_TRIATHLON } from './catalogueRaces';
import { failWrites, interceptQueries } from './interception';
import { LONG_NAME } from './longNames';
import { openMyRaces } from './myRaces';
import { buildPacedUltra } from './pacedRaces';
import { deleteRemotely } from './remoteChanges';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

test('the page of a finished race loads, recovers from a failure and works offline', async ({
  openApp,
}) => {
  const result = { status: 'finished', resultTimeSec: 146_712 } as const;
  const { records } = buildPacedUltra({ date: getRelativeDate(-30), ...result });
  const { page } = await openMyRaces(openApp, { records });
  const interception = await interceptQueries(page, /FROM planned_races/);

  await page.getByRole('button', { name: LONG_NAME }).click();

  await checkLoadingStates('race-page', interception, page.getByText('29:48 under prediction'));
  await checkOfflineState(page, 'race-page');
});

test('a past race asks for its result, and then shows a DNF', async ({ openApp }) => {
  const { race } = buildPacedUltra({ date: getRelativeDate(-30) });
  const { page } = await openMyRaces(openApp, { records: [race] });
  await page.getByRole('button', { name: LONG_NAME }).click();
  await expect(getButton(page, 'Add result')).toBeVisible();
  await checkScreen(page, 'race-page-past');

  await page.getByRole('button', { name: 'Add result' }).click();
  await page.getByRole('button', { name: 'Save result' }).click();
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await checkScreen(page, 'race-result-error');

  await page.getByRole('radio', { name: 'Didn’t finish' }).click();
  await page.getByRole('button', { name: 'Save result' }).click();
  await expect(page.getByText('You didn’t finish this one.')).toBeVisible();
  await checkScreen(page, 'race-page-dnf');
});

test('the result form loads from Home, and keeps a time that fails to save', async ({
  openApp,
}) => {
  const { race } = buildPacedUltra({ date: getRelativeDate(-5) });
  const { page } = await openApp({ records: [race] });
  await expect(getButton(page, 'Add result')).toBeVisible();
  const interception = await interceptQueries(page, /FROM planned_races/);
  await getButton(page, 'Add result').click();
  await checkLoadingStates('race-result', interception, getButton(page, 'Save result'));
  await checkOfflineState(page, 'race-result');

  await page.getByRole('textbox').fill('40:45:12');
  await failWrites(page, 'planned_races');
  await getButton(page, 'Save result').click();

  await expect(page.getByText('We couldn’t save that.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('40:45:12');
  await checkScreen(page, 'race-result-unsaved');
});

test('a cancelled race fits its notice and the removal sheet', async ({ openApp }) => {
  const { race } = buildPacedUltra({ status: 'cancelled' });
  const { page } = await openMyRaces(openApp, { records: [race] });
  await page.getByRole('button', { name: LONG_NAME }).click();
  await expect(page.getByText('This race is cancelled.')).toBeVisible();
  await checkScreen(page, 'race-page-cancelled');

  await page.getByRole('button', { name: 'Race options' }).click();
  await page.getByRole('button', { name: 'Remove race' }).click();

  await expect(page.getByText('race-week lists go with it')).toBeVisible();
  await checkScreen(page, 'race-remove');
});

test('the race page says when another phone has removed the race', async ({ openApp }) => {
  const { race } = buildPacedUltra();
  const { page, api } = await openApp({ records: [race] });
  await page.getByRole('button', { name: LONG_NAME }).click();
  await page.getByRole('button', { name: 'Race options' }).click();

  await deleteRemotely({ page, api }, race);

  await expect(page.getByText('This race is no longer in your plan.')).toBeVisible();
  await checkScreen(page, 'race-page-removed');
});

test('a change to every aspect of a catalogue race fits', async ({ openApp }) => {
  const { race, editorApi } = await createCatalogueRace(buildCatalogueTriathlon());
  await editorApi.requestJson('PUT', `/races/${race.id}`, WINTER_TRIATHLON);
  const { page } = await openApp({ records: [buildRaceCopy(race)] });
  await expect(page.getByText('has changed in the catalogue')).toBeVisible();
  await checkScreen(page, 'home-race-changed');

  await getButton(page, 'Open').click();
  await expect(getButton(page, 'Review')).toBeVisible();
  await checkScreen(page, 'race-page-changed');

  await getButton(page, 'Review').click();
  await expect(page.getByText('The course has been removed.')).toBeVisible();
  await checkScreen(page, 'race-changes');
});
