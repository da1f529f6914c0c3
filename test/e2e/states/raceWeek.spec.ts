import { buildDueInstant, listCurrentTemplateEntries } from '@taperline/domain/raceWeek';
import { buildNutritionRecord } from '../../support/nutrition';
import { buildHillRace, buildPacingPlan } from '../../support/pacing';
import { buildCreateChange, buildRecord, getRelativeDate } from '../../support/records';
import { openRaceTab } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { failWrites, interceptQueries } from './interception';
import { LONG_CITY, LONG_NAME } from './longNames';
import { openMyRaces } from './myRaces';
import { buildFuelledTriathlon } from './pacedRaces';
import { checkLoadingStates } from './stateChecks';

const LONG_ITEM_TEXT = 'Reisekrankenversicherungsbescheinigung and the signed medical certificate';

const triathlon = buildFuelledTriathlon({ date: getRelativeDate(6) });
const plannedRaceId = triathlon.race.id;

function buildTask(text, fields) {
  return buildRecord('checklistItem', { plannedRaceId, kind: 'task', text, ...fields });
}

function buildLocation(name, category, lat, lon) {
  return buildRecord('savedLocation', { plannedRaceId, name, category, lat, lon });
}

const triathlonRecords = [
  ...triathlon.records,
  buildRecord('checklistItem', { plannedRaceId, text: LONG_ITEM_TEXT }),
  buildRecord('checklistItem', { plannedRaceId, text: 'Lucky hat', done: true }),
  buildTask(`Book the shuttle from ${LONG_CITY}`, { dueAt: buildDueInstant(getRelativeDate(-1)) }),
  buildTask('Print the race licence', { dueAt: null }),
  buildTask('Book a massage', { done: true, doneAt: buildDueInstant(getRelativeDate(-4)) }),
  buildLocation('Swim start', 'start', 45.9, 6.13),
  buildLocation('Stadium car park', 'parking', 45.912, 6.105),
  buildLocation(`Grand Hotel ${LONG_CITY}`, 'hotel', 45.892, 6.16),
];

async function openChecklist(openApp, records = triathlonRecords) {
  const { page } = await openApp({ isPro: true, records });
  await openRaceTab(page, LONG_NAME, 'Race Week');
  await expect(page.getByRole('checkbox', { name: 'Photo ID' })).toBeVisible();
  return page;
}

test('a triathlon’s race week loads after a failure', async ({ openApp }) => {
  const { page } = await openMyRaces(openApp, { records: triathlonRecords });

  const interception = await interceptQueries(page, /FROM saved_locations/);
  await openRaceTab(page, LONG_NAME, 'Race Week');

  await checkLoadingStates('race-week', interception, page.getByText('Photo ID'));
  await page.getByRole('button', { name: 'Race card' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'race-week-locations');
});

test('each section says what to add once the template has been deleted', async ({ openApp }) => {
  const race = buildHillRace();
  const { page, api } = await openApp({ records: [race] });
  const changes = listCurrentTemplateEntries({ id: race.id, ...race.fields }, getRelativeDate(0))
    .map(({ id, key, fields }) =>
      buildCreateChange(buildRecord('checklistItem', { ...fields, text: key }, id)),
    )
    .map((change) => ({ ...change, fields: { ...change.fields, deletedAt: change.updatedAt } }));
  await api.requestJson('POST', '/sync', { changes });

  await openRaceTab(page, 'Hill Race', 'Race Week');

  await expect(page.getByText('Add what you need to bring.')).toBeVisible();
  await checkScreen(page, 'race-week-empty');
});

test('an edited fuel plan whose pacing has changed links to its update', async ({ openApp }) => {
  const race = buildHillRace({ name: LONG_NAME, distanceKm: 42.195 });
  const hourEdits = [{ hour: 2, carbG: 50 }];
  const plan = buildNutritionRecord(race.id, { durationSource: 'pacing', hourEdits });
  const page = await openChecklist(openApp, [race, plan, buildPacingPlan(race.id)]);
  await checkScreen(page, 'race-week-fuel-outdated');

  await getButton(page, 'Review').click();

  await expect(getButton(page, 'Update')).toBeVisible();
});

test('an item keeps its typed text after a failed save', async ({ openApp }) => {
  const page = await openChecklist(openApp);
  await getButton(page, 'Edit').click();
  await getButton(page, LONG_ITEM_TEXT).click();
  await page.getByLabel('What to bring').fill('Medical certificate');

  await failWrites(page, 'checklist_items');
  await getButton(page, 'Save').click();

  await expect(page.getByText('We couldn’t save that.')).toBeVisible();
  await expect(page.getByLabel('What to bring')).toHaveValue('Medical certificate');
  await checkScreen(page, 'checklist-item-failed');
});

test('a task needs a valid time', async ({ openApp }) => {
  const page = await openChecklist(openApp);
  await getButton(page, 'Overdue').click();

  await page.getByLabel('Due time').fill('25:00');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a time of day')).toBeVisible();
  await checkScreen(page, 'task-invalid');
});

test('a saved location opens on the map with its pin', async ({ openApp }) => {
  const page = await openChecklist(openApp);
  await getButton(page, `A Grand Hotel ${LONG_CITY} Hotel`).click();
  await checkScreen(page, 'location');

  await getButton(page, 'Pick on the map').click();

  await expect(getButton(page, 'Use this spot')).toBeEnabled();
  await checkScreen(page, 'map-picker');
});

test('a new location needs a position', async ({ openApp }) => {
  const page = await openChecklist(openApp, [buildHillRace({ name: LONG_NAME })]);

  await getButton(page, 'Add location').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Use your position, or pick a spot on the map.')).toBeVisible();
  await checkScreen(page, 'location-invalid');
});
