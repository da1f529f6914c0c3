import { expect, type Locator, type Page } from '@playwright/test';
import { checkScreen } from '../checks';
import type { Interception } from './interception';

/**
 * Checks a screen whose reads `interception` holds: while it loads, after the reads fail, and
 * after "Try again" has brought `content`.
 */
export async function checkLoadingStates(
  name: string,
  interception: Interception,
  content: Locator,
) {
  const page = content.page();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await checkScreen(page, `${name}-loading`);

  await interception.failCalls();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await checkScreen(page, `${name}-failed`);

  await interception.restoreCalls();
  await retryButton.click();
  await expect(content).toBeVisible();
  await checkScreen(page, name);
}

/** Checks the current screen without a connection, then reconnects. */
export async function checkOfflineState(page: Page, name: string) {
  const offlinePill = page
    .getByText(/^Offline/)
    .filter({ visible: true })
    .last();
  await page.context().setOffline(true);
  await expect(offlinePill).toBeVisible();
  await checkScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}
