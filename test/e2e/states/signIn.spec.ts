import { signInByMail } from '../actions';
import { API_URL } from '../api';
import { checkScreen } from '../checks';
import { createEmailAddress, expect, test } from '../fixtures';
import { getButton } from '../locators';
import { interceptRequests } from './interception';

test('the sign-in pages name an invalid address and a wrong code', async ({ openPhone }) => {
  const appPage = await openPhone();
  const popupPromise = appPage.waitForEvent('popup');
  await getButton(appPage, 'Sign in').click();
  const page = await popupPromise;
  await expect(page.getByLabel('Email address')).toBeFocused();
  await checkScreen(page, 'page-address');

  // The browser's own validation would keep this address from reaching the server.
  await page.locator('form').evaluate((form) => form.setAttribute('novalidate', ''));
  await page.getByLabel('Email address').fill('athlete.example.com');
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('Email address')).toHaveAttribute('aria-invalid', 'true');
  await checkScreen(page, 'page-address-invalid');

  await page
    .getByLabel('Email address')
    .fill(`maximiliane.featherstonehaugh-${createEmailAddress()}`);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').fill('123');
  await checkScreen(page, 'page-code');

  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('That code is not right.');
  await checkScreen(page, 'page-code-invalid');
});

test('the error page says what is wrong with a link', async ({ page }) => {
  await page.goto(`${API_URL}/connections/strava/callback?state=expired&code=1`);
  await expect(page.getByText('This link has expired or was already used.')).toBeVisible();
  await checkScreen(page, 'page-provider-expired');

  await page.goto(`${API_URL}/auth/authorize`);
  await expect(page.getByText('This link is incomplete or damaged.')).toBeVisible();
  await checkScreen(page, 'page-link-incomplete');
});

test('the first sync says why it stopped, and continues on reconnect', async ({ openPhone }) => {
  const page = await openPhone();
  const interception = await interceptRequests(page, '/sync');
  await signInByMail(page, createEmailAddress());
  await expect(page.getByText('This happens once on each phone.')).toBeVisible();
  await checkScreen(page, 'first-sync-loading');

  await interception.failCalls();
  await expect(page.getByText(/^We couldn’t get your training/)).toBeVisible();
  await checkScreen(page, 'first-sync-failed');

  await page.context().setOffline(true);
  await interception.restoreCalls();
  await getButton(page, 'Try again').click();
  await expect(page.getByText(/^We need a connection/)).toBeVisible();
  await checkScreen(page, 'first-sync-offline');

  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});
