import type { Page } from '@playwright/test';
import { sum } from 'd3-array';
import { buildClimbGpx, buildHillRace } from '../support/pacing';
import { openTab, pickFile } from './actions';
import { expectAccessible } from './checks';
import { expect, test } from './fixtures';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function openPacing(page: Page) {
  await openTab(page, 'Races');
  await openTab(page, 'My races');
  await getButton(page, /Hill Race/)
    .last()
    .click();
  await openTab(page, 'Pacing');
}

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
  await openPacing(page);

  await getButton(page, 'Add course').click();
  await pickFile(getButton(page, 'Import a GPX file'), 'climb.gpx', buildClimbGpx(10, 5));
  await getButton(page, 'Use this course').click();
  await saveSheetValue(page, /^Swim pace/, 'Pace', '2:00');
  await saveSheetValue(page, /^Run pace/, 'Pace', '5:00');
  await saveSheetValue(page, /^Transitions/, 'Default transition', '2:00');

  await expect(page.getByRole('group', { name: /grade \+5\.0%, 5:49\.5\/km/ })).toHaveCount(7);
  await expect(page.getByLabel('Predicted finish, 1:20:15')).toBeVisible();
  await expect.poll(() => api.listRecords('pacingPlan')).toMatchObject([{ transitionSec: [120] }]);
  const [{ segments, finishSec }] = await api.listRecords('pacingPlan');
  expect(finishSec).toBeCloseTo(sum(segments, ({ timeSec }) => timeSec) + 120);
  await expectAccessible(page);
});

test('acceptance 6: a text file renamed to .gpx shows an error and saves no course', async ({
  openApp,
}) => {
  const { page, api } = await openApp({ isPro: true, records: [buildHillRace()] });
  await openPacing(page);

  await getButton(page, 'Add course').click();
  await pickFile(getButton(page, 'Import a GPX file'), 'notes.gpx', 'Remember the safety pins');
  await expect(page.getByRole('alert')).toContainText('That isn’t a GPX file');
  await expectAccessible(page);

  // Changes are pushed in order, so once this one has arrived, a course would have too.
  await getButton(page, 'Back').click();
  await saveSheetValue(page, /^Run pace/, 'Pace', '4:00');
  await expect.poll(() => api.listRecords('pacingPlan')).toMatchObject([{ effortValue: 240 }]);
  expect(await api.listRecords('course')).toEqual([]);
});
