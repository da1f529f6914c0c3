import { buildRecord } from '../support/records';
import { SAMPLE_WORKOUT } from '../support/sampleFields';
import { openTab, signInByMail } from './actions';
import { API_URL, createAccountApi } from './api';
import { checkScreen } from './checks';
import { createEmailAddress, expect, test } from './fixtures';

async function saveWeight(page, weight) {
  await openTab(page, 'You');
  await page.getByRole('button', { name: /@example\.com/ }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill(weight);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(`${weight} kg`)).toBeVisible();
}

async function readServerWeight(api) {
  const [profile] = await api.listRecords('profile');
  return profile?.weightKg;
}

test('acceptance 1: a new account signs in, passes Onboarding and reaches an empty Home', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await expect(page.getByText('Arrive ready on race day.')).toBeVisible();
  await checkScreen(page, 'welcome');

  await signInByMail(page, createEmailAddress());

  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByRole('button', { name: 'Find your first race' })).toBeVisible();
});

test('Onboarding stores imperial answers in metric and shows them again as typed', async ({
  openApp,
}) => {
  const { page, api } = await openApp({ profile: null });

  await page.getByRole('radio', { name: /Imperial/ }).click();
  await page.getByRole('checkbox', { name: 'Triathlon' }).click();
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('160');
  await page.getByRole('textbox', { name: 'Run threshold pace' }).fill('731');
  await checkScreen(page, 'onboarding');
  await page.getByRole('button', { name: 'Continue' }).click();

  await openTab(page, 'You');
  await expect(page.getByText('7:31 /mi')).toBeVisible();
  await expect
    .poll(() => api.listRecords('profile'))
    .toMatchObject([{ weightKg: expect.closeTo(72.57) }]);
});

test('a failed submission scrolls to the first invalid field', async ({ openApp }) => {
  const { page } = await openApp({
    profile: null,
    contextOptions: { viewport: { width: 320, height: 568 } },
  });
  await page.getByRole('textbox', { name: 'Threshold HR' }).fill('17');
  await page.getByRole('radio', { name: /Metric/ }).click();

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('alert')).toBeInViewport();
});

test('an imperial range error gives whole limits that are in range', async ({ openApp }) => {
  const { page } = await openApp({ profile: null });
  await page.getByRole('radio', { name: /Imperial/ }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('16');
  await page.getByRole('textbox', { name: 'Run threshold pace' }).fill('313');

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Enter 67 to 440.')).toBeVisible();
  await expect(page.getByText('Enter 3:14 to 24:08.')).toBeVisible();
});

test('signing in offline shows the retry message', async ({ openPhone }) => {
  const page = await openPhone();
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await expect(signInButton).toBeVisible();
  await page.context().setOffline(true);

  await signInButton.click();

  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await checkScreen(page, 'welcome-offline');
});

test('an offline edit is counted as waiting and sent on reconnect', async ({ openApp }) => {
  const { page, api } = await openApp();
  await openTab(page, 'You');
  await page.context().setOffline(true);

  await saveWeight(page, '68');
  await expect(page.getByText('Offline · 1 change waiting')).toBeVisible();
  await checkScreen(page, 'you-offline');

  await page.context().setOffline(false);
  await expect.poll(() => readServerWeight(api)).toBe(68);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test('a 401 returns to Welcome, and the next sign-in sends the unsent edit', async ({
  openApp,
}) => {
  const { page, api, email } = await openApp();
  await openTab(page, 'You');
  await page.context().setOffline(true);
  await saveWeight(page, '68');

  await fetch(`${API_URL}/auth/session`, {
    method: 'DELETE',
    headers: { authorization: `Bearer ${api.token}` },
  });
  await page.context().setOffline(false);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await checkScreen(page, 'welcome-expired');
  await signInByMail(page, email);

  const renewedApi = await createAccountApi({ email });
  await expect.poll(() => readServerWeight(renewedApi)).toBe(68);
});

test('the app starts with its data while the server is unreachable', async ({ openApp }) => {
  const { page } = await openApp();
  await saveWeight(page, '68');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await openTab(page, 'You');
  await expect(page.getByText('68 kg')).toBeVisible();
});

test('a first sync of two pages shows progress and resumes after a restart', async ({
  openPhone,
}) => {
  const email = createEmailAddress();
  const api = await createAccountApi({ email });
  await api.createRecords(
    Array.from({ length: 1200 }, () => buildRecord('workout', SAMPLE_WORKOUT)),
  );
  const page = await openPhone();
  // Leaves the request for the second page unanswered.
  await page.route(/\/sync\?since=/, () => undefined, { times: 1 });

  await signInByMail(page, email);
  await expect(page.getByText('1,000 of 1,200 items')).toBeVisible();
  await checkScreen(page, 'first-sync');
  const pullPromise = page.waitForRequest(
    (request) => request.method() === 'GET' && request.url().includes('/sync'),
  );
  await page.reload();

  expect((await pullPromise).url()).toContain('since=');
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});
