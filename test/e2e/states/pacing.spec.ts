import { buildClimbCourse, buildHillRace, buildPacingPlan } from '../../support/pacing';
import { openRaceTab } from '../actions';
import { createAccountApi } from '../api';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { interceptQueries } from './interception';
import { LONG_NAME } from './longNames';
import { openMyRaces } from './myRaces';
import {
  buildMarathon,
  buildMountainUltra,
  buildSwimrun,
  buildTriathlon,
  openPacedRace,
} from './pacedRaces';
import { deleteRemotely } from './remoteChanges';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

test('Pacing loads, recovers from a failed read and works offline', async ({ openApp }) => {
  const race = buildHillRace({ name: LONG_NAME });
  const records = [race, buildClimbCourse(race.id), buildPacingPlan(race.id)];
  const { page } = await openMyRaces(openApp, { records });

  const interception = await interceptQueries(page, /FROM pacing_plans/);
  await openRaceTab(page, LONG_NAME, 'Pacing');

  await checkLoadingStates('pacing', interception, page.getByText('Predicted finish'));
  await checkOfflineState(page, 'pacing');
});

for (const [name, buildRace, units] of [
  ['marathon', buildMarathon, 'metric'],
  ['triathlon', buildTriathlon, 'imperial'],
  ['swimrun', buildSwimrun, 'metric'],
  ['ultra', buildMountainUltra, 'imperial'],
] as const) {
  test(`Pacing and Segments fit the ${name} in ${units} units`, async ({ openApp }) => {
    const { page } = await openPacedRace(openApp, buildRace(), { profile: { units } });
    await expect(page.getByText('Predicted finish')).toBeVisible();
    await checkScreen(page, `pacing-${name}`);

    await getButton(page, /^All \d+ segments/).click();
    await expect(page.getByRole('heading', { name: 'Segments' })).toBeVisible();
    await checkScreen(page, `segments-${name}`);
  });
}

test('Pacing says what a race with no course leaves out', async ({ openApp }) => {
  const race = buildHillRace({ ascentM: 900 });
  const records = [race, buildPacingPlan(race.id, { effortType: 'power', effortValue: 330 })];
  const { page } = await openPacedRace(
    openApp,
    { race, records },
    { profile: { thresholdPaceSecPerKm: 300 } },
  );

  await expect(page.getByText('leaves out 900 m of climbing')).toBeVisible();
  await checkScreen(page, 'pacing-no-course');
});

test('Pacing is read-only after Pro has expired', async ({ openApp }) => {
  const { page, email } = await openApp({ isPro: true, records: buildTriathlon().records });

  await createAccountApi({ email, pro: false });
  await page.reload();
  await openRaceTab(page, LONG_NAME, 'Pacing');

  await expect(getButton(page, 'Renew')).toBeVisible();
  await checkScreen(page, 'pacing-read-only');
});

test('Pacing offers Pro to a free athlete who closes the paywall', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildHillRace()] });
  await openRaceTab(page, 'Hill Race', 'Pacing');

  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Unlock with Pro')).toBeVisible();
  await checkScreen(page, 'pacing-free');
});

test('Segments says that its race was deleted on another phone', async ({ openApp }) => {
  const marathon = buildMarathon();
  const app = await openPacedRace(openApp, marathon);
  await getButton(app.page, 'All 43 segments').click();
  await checkOfflineState(app.page, 'segments');

  await deleteRemotely(app, marathon.race);

  await expect(
    app.page.getByText('no longer in your plan').filter({ visible: true }),
  ).toBeVisible();
  await checkScreen(app.page, 'segments-deleted');
});
