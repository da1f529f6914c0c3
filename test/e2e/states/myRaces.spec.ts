import { buildHillRace } from '../../support/pacing';
import { getRelativeDate } from '../../support/records';
import { openTab } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { failWrites, interceptQueries } from './interception';
import { LONG_NAME } from './longNames';
import { openMyRaces } from './myRaces';
import { buildPacedUltra } from './pacedRaces';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

test('My races loads, recovers from a failure and says when it is empty', async ({ openApp }) => {
  const { page } = await openApp();
  await openTab(page, 'Races');
  const interception = await interceptQueries(page, /FROM planned_races/);

  await openTab(page, 'My races');

  await checkLoadingStates('my-races-empty', interception, page.getByText('No races yet'));
});

test('My races fits long names in each status, also offline', async ({ openApp }) => {
  const { page } = await openMyRaces(openApp, {
    profile: { units: 'imperial' },
    records: [
      ...buildPacedUltra({ date: getRelativeDate(400), priority: 'B', isDateConfirmed: false })
        .records,
      ...buildPacedUltra({ date: getRelativeDate(-90), status: 'finished', resultTimeSec: 146_712 })
        .records,
      buildHillRace({ date: getRelativeDate(0) }),
      buildHillRace({ date: getRelativeDate(-10) }),
      buildHillRace({ date: getRelativeDate(-200), status: 'dnf' }),
      buildHillRace({ sport: 'tri', distanceKm: 51.5, status: 'cancelled' }),
    ],
  });

  await checkScreen(page, 'my-races-long');
  await checkOfflineState(page, 'my-races-long');
});

test('the race form shows each error beside its field', async ({ openApp }) => {
  const { page } = await openApp();
  await page.getByRole('button', { name: 'Add custom race' }).click();
  await checkScreen(page, 'race-form-empty');
  await checkOfflineState(page, 'race-form');
  await page.getByRole('radio', { name: 'Swimrun' }).click();
  await page.getByRole('button', { name: 'Add leg' }).click();
  await page.getByLabel('Start time').fill('2500');
  await page.getByLabel('Cutoff').fill('soon');

  await page.getByRole('button', { name: 'Add race' }).click();

  await expect(page.getByText('Please fill this in.')).toHaveCount(3);
  await checkScreen(page, 'race-form-errors');
});

test('the race form keeps its values after a failed save', async ({ openApp }) => {
  const { race } = buildPacedUltra({ name: 'Alpine Ultra', isDateConfirmed: false });
  const { page } = await openApp({ profile: { units: 'imperial' }, records: [race] });
  await page.getByRole('button', { name: 'Alpine Ultra' }).click();
  await page.getByRole('button', { name: 'Race options' }).click();
  await page.getByRole('button', { name: 'Edit race' }).click();
  await page.getByLabel('Race name').fill(LONG_NAME);
  await failWrites(page, 'planned_races');

  await getButton(page, 'Save').click();

  await expect(page.getByText('We couldn’t save that.')).toBeVisible();
  await expect(page.getByLabel('Race name')).toHaveValue(LONG_NAME);
  await checkScreen(page, 'race-form-failed');
});
