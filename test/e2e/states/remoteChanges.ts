import { expect, type Page } from '@playwright/test';
import type { TestRecord } from '../../support/records';
import type { AccountApi } from '../api';

/** Deletes a record as another phone would, and reconnects `page` so that it syncs at once. */
export async function deleteRemotely(
  { page, api }: { page: Page; api: AccountApi },
  { kind, id }: TestRecord,
) {
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).first()).toBeAttached();
  const now = new Date().toISOString();
  await api.requestJson('POST', '/sync', {
    changes: [{ kind, id, updatedAt: now, fields: { deletedAt: now } }],
  });
  await page.context().setOffline(false);
}
