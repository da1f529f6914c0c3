import type { Page } from '@playwright/test';
import { signInByMail } from './actions';
import { API_URL, createAccountApi, type AccountApi } from './api';
import { test as base, createEmailAddress } from './fixtures';

export const ADMIN_OPTIONS = {
  path: `${API_URL}/admin`,
  contextOptions: { viewport: { width: 1440, height: 900 } },
};

/** A narrow window and two desktops. */
export const ADMIN_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
  { width: 1440, height: 900 },
];

export const test = base.extend<{ editor: { page: Page; api: AccountApi } }>({
  editor: async ({ openPhone }, provideFixture) => {
    const email = createEmailAddress();
    const api = await createAccountApi({ email, editor: true });
    const page = await openPhone(ADMIN_OPTIONS);
    await signInByMail(page, email);
    await provideFixture({ page, api });
  },
});
