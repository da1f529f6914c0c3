import { openTab } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { failWrites } from './interception';
import { checkOfflineState } from './stateChecks';

async function fillFields(page, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel))
    await page.getByRole('textbox', { name }).fill(value);
}

async function openSetting(openApp, name: string, profile = {}) {
  const { page } = await openApp({ profile: { units: 'imperial', ...profile } });
  await openTab(page, 'You');
  await page.getByRole('button', { name }).click();
  return page;
}

test('Onboarding keeps its answers after a failed save', async ({ openApp }) => {
  const { page } = await openApp({ profile: null });
  await fillFields(page, { Weight: '72' });
  await failWrites(page, 'outbox');

  await getButton(page, 'Continue').click();

  await expect(page.getByText('We couldn’t save that.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('72');
  await checkScreen(page, 'onboarding-failed');
});

test('Profile and the swim calculator show an error beside each invalid field', async ({
  openApp,
}) => {
  const page = await openSetting(openApp, '@example.com');

  await fillFields(page, {
    'Hours a week': '7.5',
    Weight: 'heavy',
    'Run threshold pace': '130',
    'Swim threshold pace': '1:75',
    'Bike FTP': '2450',
    'Threshold HR': '17',
  });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(6);
  await checkScreen(page, 'profile-invalid');

  await page.getByRole('button', { name: 'Work it out from two swims' }).click();
  await fillFields(page, { '400 yd time': '500', '200 yd time': '250' });
  await getButton(page, 'Use this pace').click();
  await expect(page.getByText(/more than twice your 200 yd time/)).toBeVisible();
  await checkScreen(page, 'swim-calculator-invalid');
});

test('Zones without a threshold can be set by hand', async ({ openApp }) => {
  const page = await openSetting(openApp, 'Training zones');
  await expect(page.getByText(/^Add your threshold/)).toHaveCount(2);
  await checkScreen(page, 'zones-empty');

  await getButton(page, 'Edit Run pace zones').click();
  await fillFields(page, { 'Z1 starts at': '130' });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveCount(6);
  await checkScreen(page, 'zone-sheet-invalid');
});

test('edited swim zones fit in yards, and ask before a reset', async ({ openApp }) => {
  const profile = { swimThresholdPaceSecPerKm: 1250, thresholdHr: 170 };
  const page = await openSetting(openApp, 'Training zones', profile);
  await openTab(page, 'Swim');
  await getButton(page, 'Edit Swim pace zones').click();
  await fillFields(page, { 'Z1 starts at': '240' });
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Set by you/)).toBeVisible();
  await checkOfflineState(page, 'zones-swim');

  await getButton(page, 'Reset Swim pace zones').click();

  await expect(page.getByRole('alertdialog', { name: 'Reset these zones?' })).toBeVisible();
  await checkScreen(page, 'zones-reset-dialog');
});
