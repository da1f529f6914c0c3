import type { Page } from '@playwright/test';
import { buildRaceFields, buildRaceGpx } from '../support/catalogue';
import { getRelativeDate } from '../support/records';
import { openTab, pickDate, pickFile, signInByMail } from './actions';
import { ADMIN_OPTIONS, ADMIN_VIEWPORTS, test } from './adminFixtures';
import { createCatalogueRace, createRaceName, openCatalogueRace } from './catalogue';
import { checkScreen } from './checks';
import { createEmailAddress, expect } from './fixtures';
import { getButton } from './locators';

async function selectOption(page: Page, label: string, optionName: string) {
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('textbox', { name: 'Search', exact: true }).fill(optionName);
  await page.getByRole('radio', { name: optionName }).click();
}

async function saveRace(page: Page) {
  await expect(page.getByText('Not saved')).toBeVisible();
  await page.getByRole('button', { name: 'Save race' }).click();
  await expect(page.getByText('Not saved')).toBeHidden();
}

test("an editor's new date reaches an athlete's copy only when they accept it", async ({
  editor,
  openApp,
}) => {
  const name = createRaceName();
  const [firstDate, movedDate] = [getRelativeDate(60), getRelativeDate(67)];
  const athlete = await openApp();

  await test.step('the editor creates a race with a GPX', async () => {
    const { page } = editor;
    await page.getByRole('button', { name: 'New race' }).click();
    await page.getByLabel('Race name').fill(name);
    await pickDate(page.getByRole('button', { name: 'Race date' }), firstDate);
    await page.getByLabel('Local start time').fill('830');
    await selectOption(page, 'Time zone', 'Europe/Zurich');
    await selectOption(page, 'Country', 'Switzerland');
    await pickFile(page.getByRole('button', { name: 'Upload GPX' }), 'summit.gpx', buildRaceGpx());
    await expect(page.getByRole('img', { name: /^Elevation profile over 10 km/ })).toBeVisible();
    await page.getByRole('textbox', { name: 'Checkpoint at' }).fill('Summit Refuge');
    await page.getByRole('checkbox', { name: 'Aid at' }).click();
    await checkScreen(page, 'admin-editor', ADMIN_VIEWPORTS);
    await saveRace(page);
  });

  await test.step('the athlete adds it', async () => {
    await openTab(athlete.page, 'Races');
    await openCatalogueRace(athlete.page, name);
    await athlete.page.getByRole('button', { name: 'Add to my plan' }).click();
    await expect
      .poll(() => athlete.api.listRecords('course'))
      .toMatchObject([{ totalKm: 10, checkpoints: [{ name: 'Summit Refuge', aid: true }] }]);
  });

  await test.step('the editor moves its date', async () => {
    await pickDate(editor.page.getByRole('button', { name: 'Race date' }), movedDate);
    await saveRace(editor.page);
  });

  await test.step('the copy keeps its date while the athlete reviews the change', async () => {
    await athlete.page.getByRole('button', { name }).click();
    await athlete.page.getByRole('button', { name: 'Review' }).click();
    await expect(athlete.page.getByRole('dialog', { name: 'What changed' })).toContainText(
      /DateWas: .+Now: /,
    );
    expect(await athlete.api.listRecords('plannedRace')).toMatchObject([{ date: firstDate }]);
  });

  await test.step('accepting moves the copy', async () => {
    await athlete.page.getByRole('button', { name: 'Accept changes' }).click();
    await expect
      .poll(() => athlete.api.listRecords('plannedRace'))
      .toMatchObject([{ date: movedDate, startTime: '08:30', timeZone: 'Europe/Zurich' }]);
  });
});

test("a second editor sees the first one's change and can combine both", async ({
  editor: { page, api },
}) => {
  const { race } = await createCatalogueRace(buildRaceFields());
  await openCatalogueRace(page, race.name);
  await page.getByLabel('Website').fill('example.com/summit');
  await api.requestJson('PUT', `/races/${race.id}`, { ...race, city: 'Lund' });

  await page.getByRole('button', { name: 'Save race' }).click();
  await expect(
    page.getByRole('dialog', { name: 'Another editor changed this race' }),
  ).toContainText('Now: Lund');
  await checkScreen(page, 'admin-conflict', ADMIN_VIEWPORTS);
  await page.getByRole('button', { name: 'Combine with mine' }).click();
  await saveRace(page);

  expect(await api.requestJson('GET', `/races/${race.id}`)).toMatchObject({
    city: 'Lund',
    website: 'https://example.com/summit',
  });
});

test('copying to next year adds an unconfirmed edition', async ({ editor: { page, api } }) => {
  const { race } = await createCatalogueRace(
    buildRaceFields({ date: '2060-05-02', isDateConfirmed: true }),
  );
  await openCatalogueRace(page, race.name);

  await page.getByRole('button', { name: 'Copy to next year' }).click();
  await saveRace(page);

  expect((await api.requestJson('GET', `/races?q=${race.name}`)).races).toMatchObject([
    { date: '2060-05-02', isDateConfirmed: true },
    { date: '2061-05-01', isDateConfirmed: false },
  ]);
});

test('a deleted race leaves the list', async ({ editor: { page } }) => {
  const { race } = await createCatalogueRace(buildRaceFields());
  await openCatalogueRace(page, race.name);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete race' }).click();

  await expect(page.getByText('No race matches.')).toBeVisible();
  await checkScreen(page, 'admin-list-empty', ADMIN_VIEWPORTS);
});

test('a time zone can be removed', async ({ editor: { page, api } }) => {
  const { race } = await createCatalogueRace(buildRaceFields({ timeZone: 'Europe/Stockholm' }));
  await openCatalogueRace(page, race.name);

  await selectOption(page, 'Time zone', 'None');
  await saveRace(page);

  expect(await api.requestJson('GET', `/races/${race.id}`)).toMatchObject({ timeZone: null });
});

test('a narrow window shows the form in place of the list', async ({ editor: { page } }) => {
  const { race } = await createCatalogueRace(buildRaceFields());
  await page.setViewportSize({ width: 600, height: 900 });
  await openCatalogueRace(page, race.name);
  await expect(page.getByRole('button', { name: 'New race' })).toBeHidden();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: race.name })).toBeVisible();
});

test('errors show beside their fields', async ({ editor: { page } }) => {
  await page.getByRole('button', { name: 'New race' }).click();
  await page.getByLabel('Race name').fill('Unsaved Run');
  await pickDate(page.getByRole('button', { name: 'Race date' }), getRelativeDate(30));
  await page.getByLabel('Local start time').fill('25:00');
  await pickFile(
    page.getByRole('button', { name: 'Upload GPX' }),
    'notes.gpx',
    'Start at the harbour',
  );

  await page.getByRole('button', { name: 'Save race' }).click();

  await expect(page.getByRole('main').getByRole('alert')).toHaveText([
    /Enter a time of day/,
    'Please fill this in.',
    /That isn’t a GPX file/,
  ]);
  await checkScreen(page, 'admin-errors', ADMIN_VIEWPORTS);
});

test('an account without the editor role gets no form', async ({ openPhone }) => {
  const page = await openPhone(ADMIN_OPTIONS);
  await expect(page.getByText('Edit the race catalogue')).toBeVisible();
  await checkScreen(page, 'admin-sign-in', ADMIN_VIEWPORTS);

  await signInByMail(page, createEmailAddress());

  await expect(page.getByText('This account isn’t an editor')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New race' })).toBeHidden();
  await checkScreen(page, 'admin-not-editor', ADMIN_VIEWPORTS);
});
