import { RUNNER } from '../support/generatedPlans';
import { openTab } from './actions';

/** Opens the Plan tab of `race` for a Pro athlete. */
export async function openPlanTab(openApp, { race, records = [race] }, profile = RUNNER) {
  const app = await openApp({ isPro: true, profile, records });
  await openTab(app.page, 'Races');
  await openTab(app.page, 'My races');
  await app.page.getByRole('button', { name: race.fields.name }).first().click();
  return app;
}
