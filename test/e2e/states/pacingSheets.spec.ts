import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { failWrites } from './interception';
import { buildMountainUltra, buildSwimrun, buildTriathlon, openPacedRace } from './pacedRaces';

test("each of a triathlon's sheets states the range of a refused value", async ({ openApp }) => {
  const { page } = await openPacedRace(openApp, buildTriathlon());

  for (const [name, trigger, label, text] of [
    ['effort', /^Swim pace/, 'Pace', '0:10'],
    ['target', /^Target finish/, 'Time', '1:00:00'],
    ['transitions', /^Transitions/, 'T1 · Swim to Bike', '30h'],
    ['allowances', 'Allowances', 'Fading', '150'],
    ['new-checkpoint', /^Add checkpoint/, 'Distance', '200'],
  ] as const) {
    await getButton(page, trigger).click();
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
    await getButton(page, 'Save').click();
    await expect(page.getByText(/^Enter \S+ to/)).toBeVisible();
    await checkScreen(page, `pacing-sheet-${name}`);

    await getButton(page, 'Close').click();
    await getButton(page, 'Discard').click();
  }
});

test('the checkpoint sheet keeps its values after a failed save, and asks before a removal', async ({
  openApp,
}) => {
  const { page } = await openPacedRace(openApp, buildMountainUltra());
  await getButton(page, /^Refuge/).click();
  await page.getByLabel('Stop (optional)').fill('12:30');

  await failWrites(page, 'courses');
  await getButton(page, 'Save').click();

  await expect(page.getByText('We couldn’t save that')).toBeVisible();
  await expect(page.getByLabel('Stop (optional)')).toHaveValue('12:30');
  await checkScreen(page, 'pacing-sheet-checkpoint-failed');

  await getButton(page, 'Remove checkpoint').click();
  await expect(page.getByText('Remove this checkpoint?')).toBeVisible();
  await checkScreen(page, 'pacing-checkpoint-removal');
});

test('a swimrun lists each of its legs and transitions', async ({ openApp }) => {
  const { page } = await openPacedRace(openApp, buildSwimrun());

  await getButton(page, 'Show all 40 legs').click();
  await expect(getButton(page, /^Swim 20/)).toBeVisible();
  await checkScreen(page, 'pacing-swimrun-legs');

  await getButton(page, /^Transitions/).click();
  await expect(page.getByLabel('T39 · Run 20 to Swim 20')).toBeVisible();
  await checkScreen(page, 'pacing-sheet-swimrun-transitions');
});
