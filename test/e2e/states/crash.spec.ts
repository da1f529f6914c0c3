import { openActivities } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';

test('a pushed screen that throws while rendering offers a way back', async ({ openApp }) => {
  const { page } = await openApp();
  await openActivities(page);
  const logButton = page.getByRole('button', { name: 'Log by hand' });
  await expect(logButton).toBeVisible();
  // The activity form rounds its start time with `setMinutes`, and React logs what that throws.
  await page.evaluate(() => {
    delete Date.prototype.setMinutes;
    console.error = console.warn;
  });

  await logButton.click();

  await expect(page.getByText(/^Something went wrong on this screen/)).toBeVisible();
  await checkScreen(page, 'crash');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(logButton).toBeVisible();
});
