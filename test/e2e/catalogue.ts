import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { CatalogueRace, CatalogueRaceFields } from '@taperline/domain/races';
import { pickDate } from './actions';
import { API_URL, createAccountApi, type AccountApi } from './api';
import { createEmailAddress } from './fixtures';

/** Tests share one catalogue, so each race gets a unique name. */
export function createRaceName(prefix = 'Summit Run') {
  return `${prefix} ${randomUUID().replace(/\d|-/g, '')}`;
}

export async function searchRaces(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Search by race or city' }).fill(text);
}

/** Opens a race from the Race Finder or from the admin screen's list. */
export async function openCatalogueRace(page: Page, name: string) {
  await searchRaces(page, name);
  await page.getByRole('button', { name }).click();
}

/** Creates a race as a new editor, with a unique suffix after `fields.name`. */
export async function createCatalogueRace(fields: Partial<CatalogueRaceFields>) {
  const editorApi = await createAccountApi({ email: createEmailAddress(), editor: true });
  const name = createRaceName(fields.name);
  const race = await editorApi.requestJson<CatalogueRace>('POST', '/races', { ...fields, name });
  return { race, editorApi };
}

export async function deleteCatalogueRace(editorApi: AccountApi, id: string) {
  const response = await fetch(`${API_URL}/races/${id}`, {
    method: 'DELETE',
    headers: { authorization: `Bearer ${editorApi.token}` },
  });
  expect(response.status).toBe(204);
}

/** Sets the Race Finder's first date, which may be in the past. */
export async function filterRacesFrom(page: Page, date: string) {
  await page.getByRole('button', { name: 'Dates' }).click();
  await pickDate(page.getByRole('dialog').getByRole('button', { name: /^From/ }), date);
  await page.getByRole('button', { name: 'Show races' }).click();
}
