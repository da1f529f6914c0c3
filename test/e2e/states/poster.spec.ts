import { buildRecord, getRelativeDate } from '../../support/records';
import { buildMarathonSeason } from '../../support/trainingRecords';
import { openTab } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { failWrites, interceptQueries } from './interception';
import { LONG_NAME } from './longNames';
import { buildFuelledTriathlon } from './pacedRaces';
import { deleteRemotely } from './remoteChanges';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

const triathlon = buildFuelledTriathlon({
  date: getRelativeDate(-100),
  status: 'finished',
  resultTimeSec: 42_345,
});
const savedPoster = buildRecord('poster', {
  subjectType: 'race',
  subjectId: triathlon.race.id,
  template: 'ember',
  athleteName: 'Triathlonabteilung Oberösterreich Team 2',
});
const triathlonRecords = [...triathlon.records, savedPoster];

const getPosterLink = (page) => page.getByRole('button', { name: 'Posters and milestones' });
const getPreview = (page) => page.getByRole('img', { name: /^Poster:/ }).last();

async function openYouTab(openApp, seed) {
  const app = await openApp({ isPro: true, ...seed });
  await openTab(app.page, 'You');
  await expect(getPosterLink(app.page)).toBeVisible();
  return app;
}

test('a poster with long names loads after a failure, and remains visible offline', async ({
  openApp,
}) => {
  const { page } = await openYouTab(openApp, { records: triathlonRecords });

  const interception = await interceptQueries(page, /FROM posters/);
  await getPosterLink(page).click();

  await checkLoadingStates('poster', interception, getPreview(page));
  await checkOfflineState(page, 'poster');
});

test('a saved poster is no longer listed after its race is deleted on another phone', async ({
  openApp,
}) => {
  const { page, api } = await openYouTab(openApp, { records: triathlonRecords });
  await getPosterLink(page).click();
  await expect(getPreview(page)).toBeVisible();
  await getButton(page, 'Saved posters').click();
  await expect(page.getByRole('dialog')).toContainText(LONG_NAME);
  await checkScreen(page, 'saved-posters');

  await deleteRemotely({ page, api }, triathlon.race);

  await expect(page.getByText('Posters that you share are kept here')).toBeVisible();
  await checkScreen(page, 'saved-posters-empty');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Find a race')).toBeVisible();
  await checkScreen(page, 'poster-empty');
});

test('a milestone’s story reports a failure to share', async ({ openApp }) => {
  const { records } = buildMarathonSeason();
  const { page } = await openYouTab(openApp, { records, profile: { units: 'imperial' } });
  await getPosterLink(page).click();
  await page.getByRole('radio', { name: 'Night' }).click();
  await page.getByRole('radio', { name: 'Story' }).click();
  await page.getByRole('button', { name: 'days to go · Lakeside Marathon' }).click();
  await page.getByRole('radio', { name: 'Biggest week' }).click();

  await failWrites(page, 'posters');
  await getButton(page, 'Share poster').click();

  await expect(page.getByText('We couldn’t share the poster.')).toBeVisible();
  await checkScreen(page, 'poster-share-failed');
});

test('a poster whose capture failed cannot be shared', async ({ openApp }) => {
  const { page } = await openYouTab(openApp, { records: triathlonRecords });
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error('Out of memory');
    };
  });

  await getPosterLink(page).click();

  await expect(page.getByText('We couldn’t draw this poster.')).toBeVisible();
  await expect(getButton(page, 'Share poster')).toBeDisabled();
  await checkScreen(page, 'poster-capture-failed');
});
