import type { Page } from '@playwright/test';
import { sum } from 'd3-array';
import { buildClimbGpx, buildHillRace } from '../support/pacing';
import { openRaceTab, pickFile } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';
import { getButton } from './locators';

async function saveSheetValue(page: Page, trigger: string | RegExp, label: string, text: string) {
  await getButton(page, trigger).click();
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 5: a 5% climb at 300 s/km shows 349.5 s/km, and the finish adds up', async ({
  openApp,
}) => {
  const disciplines = [{ sport: 'swim', km: 1 } as const, { sport: 'run', km: 10 } as const];
  const race = buildHillRace({ sport: 'multisport', distanceKm: 11, disciplines });
  const { page, api } = await openApp({ isPro: true, records: [race] });
  await openRaceTab(page, 'Hill Race', 'Pacing');

  await getButton(page, 'Add course').click();
  await pickFile(getButton(page, 'Import a GPX file'), 'climb.gpx', buildClimbGpx(10, 5));
  await getButton(page, 'Use this course').click();
  await saveSheetValue(page, /^Swim pace/, 'Pace', '2:00');
  await saveSheetValue(page, /^Run pace/, 'Pace', '5:00');
  await saveSheetValue(page, /^Transitions/, 'T1 · Swim to Run', '2:00');

  await expect(page.getByRole('group', { name: /grade \+5\.0%, 5:49\.5\/km/ })).toHaveCount(7);
  await expect(page.getByLabel('Predicted finish, 1:20:15')).toBeVisible();
  await expect.poll(() => api.listRecords('pacingPlan')).toMatchObject([{ transitionSec: [120] }]);
  const [{ segments, finishSec }] = await api.listRecords('pacingPlan');
  expect(finishSec).toBeCloseTo(sum(segments, ({ timeSec }) => timeSec) + 120);
});

test('acceptance 6: a text file renamed to .gpx shows an error and saves no course', async ({
  openApp,
}) => {
  const { page, api } = await openApp({ isPro: true, records: [buildHillRace()] });
  await openRaceTab(page, 'Hill Race', 'Pacing');

  await getButton(page, 'Add course').click();
  await pickFile(getButton(page, 'Import a GPX file'), 'notes.gpx', 'Remember the safety pins');
  await expect(page.getByRole('alert')).toContainText('That isn’t a GPX file');
  await checkScreen(page, 'course-invalid-file');

  // Changes are pushed in order, so once this one has arrived, a course would have too.
  await getButton(page, 'Back').click();
  await saveSheetValue(page, /^Run pace/, 'Pace', '4:00');
  await expect.poll(() => api.listRecords('pacingPlan')).toMatchObject([{ effortValue: 240 }]);
  expect(await api.listRecords('course')).toEqual([]);
});

test("a swimrun's totals become 40 legs that finish in 5:54:15", async ({ openApp }) => {
  const { page } = await openApp({
    isPro: true,
    records: [buildHillRace({ sport: 'swimrun', distanceKm: 40 })],
  });
  await openRaceTab(page, 'Hill Race', 'Pacing');

  await getButton(page, 'Set swims').click();
  await page.getByLabel('Number of swims').fill('20');
  await getButton(page, 'Use these legs').click();
  await saveSheetValue(page, /^Swim pace/, 'Pace', '200');
  await saveSheetValue(page, /^Run pace/, 'Pace', '600');
  await expect(page.getByLabel('Predicted finish, 5:54:15')).toBeVisible();

  await getButton(page, 'Edit legs').click();
  await expect(page.getByLabel('Leg 40 distance')).toHaveValue('0.35');
});

test('a course drawn offline reaches the server after reconnecting', async ({ openApp }) => {
  const { page, api } = await openApp({
    isPro: true,
    records: [buildHillRace({ lat: 46, lon: 7 })],
  });
  await openRaceTab(page, 'Hill Race', 'Pacing');
  await page.context().setOffline(true);

  await getButton(page, 'Add course').click();
  await getButton(page, 'Draw on the map').click();
  for (const position of [
    { x: 60, y: 80 },
    { x: 200, y: 300 },
    { x: 320, y: 120 },
  ]) {
    await page.getByLabel('Map to draw the course on').click({ position });
  }
  await getButton(page, 'Check the course').click();
  await getButton(page, 'Use this course').click();
  await page.context().setOffline(false);

  await expect
    .poll(() => api.listRecords('course'))
    .toMatchObject([{ source: 'drawn', points: [{}, {}, {}] }]);
});
