import { buildNutritionRecord } from '../../support/nutrition';
import { buildHillRace, buildPacingPlan } from '../../support/pacing';
import type { AccountSeed } from '../../support/records';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { interceptQueries } from './interception';
import { openMyRaces } from './myRaces';
import { buildMountainUltra, buildSwimrun, buildTriathlon, openPacedRace } from './pacedRaces';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

async function openRaceCard(openApp, pacedRace, seed: AccountSeed = {}) {
  const { page } = await openPacedRace(openApp, pacedRace, seed, 'Race Week');
  await getButton(page, /^Race card/).click();
  return page;
}

test('the race card loads, and recovers from a failed read', async ({ openApp }) => {
  const race = buildHillRace();
  const { page } = await openMyRaces(openApp, { records: [race, buildPacingPlan(race.id)] });

  const interception = await interceptQueries(page, /FROM pacing_plans/);
  await page.getByRole('button', { name: 'Hill Race' }).click();
  await getButton(page, 'Race options').click();
  await getButton(page, 'Race card').click();

  await checkLoadingStates('race-card', interception, getButton(page, 'Share as image'));
});

for (const [name, buildRace, units, layout] of [
  ['triathlon', buildTriathlon, 'imperial', 'Top tube'],
  ['ultra', buildMountainUltra, 'metric', 'Wrist'],
] as const) {
  test(`the ${name} fits the Crew and ${layout} cards`, async ({ openApp }) => {
    const pacedRace = buildRace();
    const records = [buildNutritionRecord(pacedRace.race.id, { durationSource: 'pacing' })];
    const page = await openRaceCard(openApp, pacedRace, { records, profile: { units } });
    await expect(page.getByText('Take each line’s fuel')).toBeVisible();
    await checkScreen(page, `race-card-${name}`);

    await page.getByText(layout, { exact: true }).click();
    await checkScreen(page, `race-card-${name}-narrow`);
  });
}

test('a card with no fuel plan links to Nutrition, also offline', async ({ openApp }) => {
  const page = await openRaceCard(openApp, buildSwimrun());

  await expect(getButton(page, 'Plan fuel')).toBeVisible();
  await checkOfflineState(page, 'race-card-swimrun');
});

for (const [name, isPro, action] of [
  ['empty', true, 'Set your pacing'],
  ['locked', false, 'Unlock with Pro'],
] as const) {
  test(`the ${name} card offers "${action}"`, async ({ openApp }) => {
    const race = buildHillRace();
    const page = await openRaceCard(openApp, { race, records: [race] }, { isPro });

    await expect(getButton(page, action)).toBeVisible();
    await checkScreen(page, `race-card-${name}`);
  });
}

test('the card of a swimrun that has only totals asks for its legs', async ({ openApp }) => {
  const race = buildHillRace({ sport: 'swimrun', distanceKm: 40 });
  const page = await openRaceCard(openApp, { race, records: [race, buildPacingPlan(race.id)] });

  await expect(page.getByText('needs this race’s swims and runs in order')).toBeVisible();
  await checkScreen(page, 'race-card-totals');
});
