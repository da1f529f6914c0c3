import { buildHillRace } from '../../support/pacing';
import { getRelativeDate, type AccountSeed } from '../../support/records';
import { openTab } from '../actions';
import { expect } from '../fixtures';

/**
 * Opens My races for a Pro athlete. Home loads the records of the next race, so the account gets a
 * race tomorrow, and those in `records` have yet to load theirs.
 */
export async function openMyRaces(openApp, { records = [], ...seed }: AccountSeed) {
  const nextRace = buildHillRace({ name: 'Next Race', date: getRelativeDate(1) });
  const app = await openApp({ isPro: true, ...seed, records: [nextRace, ...records] });
  await openTab(app.page, 'Races');
  await openTab(app.page, 'My races');
  await expect(app.page.getByRole('button', { name: nextRace.fields.name })).toBeVisible();
  return app;
}
