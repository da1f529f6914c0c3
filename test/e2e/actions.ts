import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { readMailedCode } from './api';

/** Presses "Sign in" and completes the popup with the code that the server mails to `email`. */
export async function signInByMail(page: Page, email: string) {
  const previousCode = await readMailedCode(email);
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const popup = await popupPromise;
  await popup.getByLabel('Email address').fill(email);
  await popup.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => readMailedCode(email)).not.toBe(previousCode);
  await popup.getByLabel('Sign-in code').fill((await readMailedCode(email))!);
  await popup.getByRole('button', { name: 'Sign in' }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openActivities(page: Page) {
  await openTab(page, 'Progress');
  await openTab(page, 'Activities');
}

/** Opens a tab of the next race from Home. */
export async function openRaceTab(page: Page, raceName: string, tabName: string) {
  await page.getByRole('button', { name: raceName }).first().click();
  await openTab(page, tabName);
}

/** Presses `trigger` and confirms `date` (`YYYY-MM-DD`) in the date picker. */
export async function pickDate(trigger: Locator, date: string) {
  await trigger.click();
  const dialog = trigger.page().getByRole('dialog').last();
  await dialog.getByLabel('Type a date').fill(date);
  await dialog.getByRole('button', { name: 'Done' }).click();
}

/** Presses `trigger` and answers the file picker with a file. */
export async function pickFile(trigger: Locator, name: string, content: string | Uint8Array) {
  const chooserPromise = trigger.page().waitForEvent('filechooser');
  await trigger.click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Saves the file from the open share sheet and returns its bytes. */
export async function readSharedFile(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  const shareSheet = page.getByRole('dialog', { name: 'Share', exact: true });
  await shareSheet.getByRole('button', { name: 'Save file' }).click();
  return readFile(await (await downloadPromise).path());
}

export async function readSharedText(page: Page) {
  return (await readSharedFile(page)).toString();
}
