import { buildHillRace } from '../../support/pacing';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { failWrites } from './interception';
import { LONG_CITY } from './longNames';
import { buildMarathon, buildSwimrun, buildTriathlon, openPacedRace } from './pacedRaces';
import { checkOfflineState } from './stateChecks';

test('Legs asks before a removed leg loses its course', async ({ openApp }) => {
  const { page } = await openPacedRace(openApp, buildTriathlon());
  await getButton(page, 'Edit legs').click();

  await page.getByLabel('Leg 3 distance').clear();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await checkScreen(page, 'legs-invalid');

  await page.getByLabel('Leg 3 distance').fill('21.1');
  await getButton(page, 'Leg 2 options').click();
  await expect(getButton(page, 'Move up')).toBeVisible();
  await checkScreen(page, 'legs-menu');

  await getButton(page, 'Remove').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Remove a course?')).toBeVisible();
  await checkScreen(page, 'legs-course-removal');
});

test('Legs keeps a typed distance after a failed save', async ({ openApp }) => {
  const { page } = await openPacedRace(openApp, buildMarathon());
  await getButton(page, 'Distance, terrain and legs').click();
  await page.getByLabel('Leg 1 distance').fill('42.695');

  await failWrites(page, 'planned_races');
  await getButton(page, 'Save').click();

  await expect(page.getByText('We couldn’t save that')).toBeVisible();
  await expect(page.getByLabel('Leg 1 distance')).toHaveValue('42.695');
  await checkScreen(page, 'legs-failed');
});

test('Legs lists 40 legs, and names the pasted line that it cannot read', async ({ openApp }) => {
  const { page } = await openPacedRace(openApp, buildSwimrun(), { profile: { units: 'imperial' } });

  await getButton(page, 'Edit legs').click();
  await expect(page.getByLabel('Leg 40 distance')).toBeVisible();
  await checkScreen(page, 'legs-swimrun');
  await checkOfflineState(page, 'legs');

  await getButton(page, 'Paste a list').click();
  await page.getByLabel('Every leg, in order').fill(`Run 1.2 km\nSwim to ${LONG_CITY}`);
  await getButton(page, 'Use these legs').click();
  await expect(page.getByText('We can’t tell the distance')).toBeVisible();
  await checkScreen(page, 'legs-list-sheet');
});

test('a swimrun that has only totals asks for its number of swims', async ({ openApp }) => {
  const race = buildHillRace({ sport: 'swimrun', distanceKm: 40 });
  const { page } = await openPacedRace(openApp, { race, records: [race] });
  await expect(getButton(page, 'Set swims')).toBeVisible();
  await checkScreen(page, 'pacing-swimrun-totals');

  await getButton(page, 'Set swims').click();
  await getButton(page, 'Use these legs').click();
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await checkScreen(page, 'legs-equal-sheet');
});
