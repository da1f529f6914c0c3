import { buildLegCourse, buildRaceFields } from '../../support/catalogue';
import { buildClimbGpx, buildHillRace } from '../../support/pacing';
import { pickFile } from '../actions';
import { createCatalogueRace } from '../catalogue';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { buildRaceCopy } from './catalogueRaces';
import { failWrites } from './interception';
import { LONG_NAME } from './longNames';
import { buildMountainUltra, buildSwimrun, openPacedRace } from './pacedRaces';
import { checkOfflineState } from './stateChecks';

test('Course shows a mountain course, and asks before removing it', async ({ openApp }) => {
  const { page } = await openPacedRace(openApp, buildMountainUltra(), {
    profile: { units: 'imperial' },
  });

  await getButton(page, 'Change course').click();
  await expect(page.getByLabel('Course map')).toBeVisible();
  await checkOfflineState(page, 'course');

  await getButton(page, 'Remove course').click();
  await expect(page.getByText('Remove this course?')).toBeVisible();
  await checkScreen(page, 'course-removal');
});

test('the review of a course survives an invalid lap count and a failed save', async ({
  openApp,
}) => {
  const { page } = await openPacedRace(openApp, buildMountainUltra());
  await getButton(page, 'Change course').click();

  await pickFile(getButton(page, 'Import a GPX file'), 'climb.gpx', buildClimbGpx(60, 10));
  await expect(page.getByText('Is it a trail?')).toBeVisible();
  await checkScreen(page, 'course-review');

  await page.getByRole('textbox', { name: 'Laps' }).fill('0');
  await getButton(page, 'Use this course').click();
  await expect(page.getByText('Enter 1 to')).toBeVisible();
  await checkScreen(page, 'course-review-invalid');

  await page.getByRole('textbox', { name: 'Laps' }).fill('3');
  await failWrites(page, 'courses');
  await getButton(page, 'Use this course').click();
  await expect(page.getByText('We couldn’t save that')).toBeInViewport();
  await checkScreen(page, 'course-review-failed');
});

test('an import shows its progress', async ({ openApp }) => {
  const race = buildHillRace();
  const { page } = await openPacedRace(openApp, { race, records: [race] });
  await getButton(page, 'Add course').click();
  await page.evaluate(() => void (File.prototype.arrayBuffer = () => new Promise(() => {})));

  await pickFile(getButton(page, 'Import a GPX file'), `${LONG_NAME}.gpx`, buildClimbGpx(10, 5));

  await expect(page.getByRole('progressbar', { name: 'Reading' })).toBeVisible();
  await checkScreen(page, 'course-reading');
});

test('a file as long as a swimrun is offered for every leg', async ({ openApp }) => {
  const { page } = await openPacedRace(openApp, buildSwimrun());
  await getButton(page, 'Add course').click();

  await pickFile(getButton(page, 'Import a GPX file'), 'islands.gpx', buildClimbGpx(40, 0));

  await expect(getButton(page, 'Use for every leg')).toBeVisible();
  await checkScreen(page, 'course-review-whole-race');
});

test('the map stays usable through each step of a drawing', async ({ openApp }) => {
  const race = buildHillRace({ name: LONG_NAME, lat: 46, lon: 7 });
  const { page } = await openPacedRace(openApp, { race, records: [race] });
  const map = page.getByLabel('Map to draw the course on');

  await getButton(page, 'Add course').click();
  await getButton(page, 'Draw on the map').click();
  await expect(map).toBeVisible();
  await checkScreen(page, 'course-drawing-empty');

  await map.click({ position: { x: 120, y: 200 } });
  await map.click({ position: { x: 200, y: 300 } });
  await map.click({ position: { x: 280, y: 220 } });
  await getButton(page, 'Elevation').click();
  await page.getByRole('textbox', { name: 'Elevation' }).fill('12000');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Enter \S+ to/)).toBeVisible();
  await checkScreen(page, 'course-drawing-elevation');

  await page.getByRole('textbox', { name: 'Elevation' }).fill('1200');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Fill in other elevations')).toBeVisible();
  await checkScreen(page, 'course-drawing');
});

test('Course offers the catalogue’s course for a copy that lacks it', async ({ openApp }) => {
  const fields = buildRaceFields({ name: LONG_NAME, courses: [buildLegCourse()] });
  const race = buildRaceCopy((await createCatalogueRace(fields)).race);
  const { page } = await openPacedRace(openApp, { race, records: [race] });

  await getButton(page, 'Add course').click();

  await expect(getButton(page, /^Use the catalogue course/)).toBeVisible();
  await checkScreen(page, 'course-catalogue');
});
