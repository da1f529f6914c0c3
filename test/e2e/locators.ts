import type { Page } from '@playwright/test';

const LONG_DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

const buildDatePattern = (date: string) =>
  new RegExp(`^${LONG_DATE_FORMAT.format(new Date(date))}`);

export function getDayRow(page: Page, date: string) {
  return page.getByRole('group', { name: buildDatePattern(date) });
}

export function getDayCell(page: Page, date: string) {
  return page.getByRole('button', { name: buildDatePattern(date) });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
