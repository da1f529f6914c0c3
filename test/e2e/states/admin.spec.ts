import { buildRaceFields } from '../../support/catalogue';
import { ADMIN_VIEWPORTS, test } from '../adminFixtures';
import { createCatalogueRace, deleteCatalogueRace, openCatalogueRace } from '../catalogue';
import { checkScreen } from '../checks';
import { expect } from '../fixtures';
import { getButton } from '../locators';
import { buildCatalogueTriathlon } from './catalogueRaces';
import { interceptRequests } from './interception';

async function editNewRace(page) {
  const { race } = await createCatalogueRace(buildRaceFields());
  await openCatalogueRace(page, race.name);
  await page.getByLabel('City', { exact: true }).fill('Lund');
  return race;
}

test('the list loads and recovers from an outage', async ({ editor: { page } }) => {
  await expect(getButton(page, 'New race')).toBeVisible();
  const interception = await interceptRequests(page, '/races');
  await page.reload();
  await expect(getButton(page, 'New race')).toBeVisible();
  await checkScreen(page, 'admin-list-loading', ADMIN_VIEWPORTS);

  await interception.failCalls();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await checkScreen(page, 'admin-list-failed', ADMIN_VIEWPORTS);

  await interception.restoreCalls();
  await getButton(page, 'Try again').click();
  await expect(page.getByText(/^\d+\+? races$/)).toBeVisible();
  await checkScreen(page, 'admin-list', ADMIN_VIEWPORTS);
});

test('the form and the delete dialog fit long texts', async ({ editor: { page } }) => {
  const { race } = await createCatalogueRace(buildCatalogueTriathlon());

  await openCatalogueRace(page, race.name);
  await expect(page.getByRole('group', { name: 'Course of leg 3' })).toBeVisible();
  await checkScreen(page, 'admin-editor-long', ADMIN_VIEWPORTS);

  await getButton(page, 'Delete').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await checkScreen(page, 'admin-delete', ADMIN_VIEWPORTS);
});

test('a save while offline keeps the form', async ({ editor: { page } }) => {
  await editNewRace(page);
  await page.context().setOffline(true);

  await getButton(page, 'Save race').click();

  await expect(page.getByText('We couldn’t save that.')).toBeVisible();
  await expect(page.getByLabel('City', { exact: true })).toHaveValue('Lund');
});

test('an expired session keeps the form', async ({ editor: { page } }) => {
  await editNewRace(page);
  await page.route('**/races/*', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Unauthorized.' } }),
  );

  await getButton(page, 'Save race').click();

  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await expect(page.getByLabel('City', { exact: true })).toHaveValue('Lund');
  await checkScreen(page, 'admin-expired', ADMIN_VIEWPORTS);
});

test('a race that another editor deleted can be saved as a new one', async ({
  editor: { page, api },
}) => {
  const race = await editNewRace(page);
  await deleteCatalogueRace(api, race.id);

  await getButton(page, 'Save race').click();
  await expect(page.getByText('Another editor deleted this race')).toBeVisible();
  await checkScreen(page, 'admin-conflict-deleted', ADMIN_VIEWPORTS);
  await getButton(page, 'Keep as a new race').click();
  await getButton(page, 'Save race').click();

  await expect(page.getByRole('button', { name: race.name })).toContainText('Lund');
});
