import { randomUUID } from 'node:crypto';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { STORAGE_KEYS } from '../../dev/browser/storageKeys';
import type { PurchaseOutcome } from '../../dev/common/localBilling';
import { listSeedRecords, type AccountSeed } from '../support/records';
import { API_URL, APP_URL, createAccountApi, type AccountApi } from './api';
import { expectAccessible } from './checks';

interface PhoneOptions {
  /** The link to open. */
  path?: string;
  token?: string;
  purchaseOutcome?: PurchaseOutcome;
  /** Overrides such as `viewport`, `locale`, or `geolocation` with `permissions`. */
  contextOptions?: BrowserContextOptions;
  /** Runs before the first navigation, to intercept the requests of the first start. */
  configureContext?: (context: BrowserContext) => Promise<void>;
}

interface AppOptions extends AccountSeed, Omit<PhoneOptions, 'token'> {
  /** The address of an existing account, to open it on a second phone. Its profile is kept. */
  email?: string;
}

interface Fixtures {
  /** Opens a fresh install, with a SQLite database of its own. Without `token` it is signed out. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  /** Creates an account, seeds it through the API and opens it on a new phone. */
  openApp: (options?: AppOptions) => Promise<{ page: Page; api: AccountApi; email: string }>;
}

/** Chromium logs this for every offline request and 4xx or 5xx response, even a handled one. */
const NETWORK_LOG_PREFIX = 'Failed to load resource';

export function createEmailAddress() {
  return `athlete-${randomUUID().slice(0, 8)}@example.com`;
}

function buildStorageState({ token, purchaseOutcome }: PhoneOptions) {
  const entries = Object.entries({
    [STORAGE_KEYS.apiUrl]: API_URL,
    [STORAGE_KEYS.token]: token,
    [STORAGE_KEYS.purchaseOutcome]: purchaseOutcome,
  });
  const localStorage = entries.flatMap(([name, value]) => (value ? [{ name, value }] : []));
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const test = base.extend<Fixtures>({
  openPhone: async ({ browser }, provideFixture, testInfo) => {
    const pages: Page[] = [];
    const errors: string[] = [];

    await provideFixture(async (options = {}) => {
      const context = await browser.newContext({
        storageState: buildStorageState(options),
        permissions: [],
        ...options.contextOptions,
      });
      context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX))
          errors.push(message.text());
      });
      await options.configureContext?.(context);
      const page = await context.newPage();
      pages.push(page);
      await page.goto(new URL(options.path ?? '/', APP_URL).href);
      // The first render follows SQLite's start, which a reload must not interrupt.
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
      return page;
    });

    try {
      if (testInfo.status === 'passed')
        await Promise.all(pages.filter((page) => !page.isClosed()).map(expectAccessible));
    } finally {
      await Promise.all(pages.map((page) => page.context().close()));
    }
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  openApp: async ({ openPhone }, provideFixture) => {
    await provideFixture(async (options = {}) => {
      const email = options.email ?? createEmailAddress();
      const api = await createAccountApi({ email, pro: options.isPro });
      await api.createRecords(
        listSeedRecords(options.email ? { profile: null, ...options } : options),
      );
      const page = await openPhone({ ...options, token: api.token });
      return { page, api, email };
    });
  },
});

export { expect };
