import type { Page } from '@playwright/test';
import { API_URL } from '../api';

/** Holds a screen's calls to SQLite or the API, so that it stays in its loading state. */
export interface Interception {
  /** Fails the held calls, and those that follow. */
  failCalls(): Promise<void>;
  restoreCalls(): Promise<void>;
}

/** Intercepts the SQLite statements that match `sqlPattern`, on their way to expo-sqlite's worker. */
export async function interceptQueries(
  page: Page,
  sqlPattern = /^\s*SELECT/,
): Promise<Interception> {
  const controls = await page.evaluateHandle((pattern) => {
    const { postMessage } = Worker.prototype;
    const failure = Promise.withResolvers<void>();
    Worker.prototype.postMessage = async function (message) {
      if (message.type === 'prepare' && pattern.test(message.data.source)) {
        await failure.promise;
        message.data.source = 'SELECT * FROM missing_table';
      }
      postMessage.call(this, message);
    };
    return {
      failCalls: failure.resolve,
      restoreCalls: () => void (Worker.prototype.postMessage = postMessage),
    };
  }, sqlPattern);
  return {
    failCalls: () => controls.evaluate(({ failCalls }) => failCalls()),
    restoreCalls: () => controls.evaluate(({ restoreCalls }) => restoreCalls()),
  };
}

export async function failWrites(page: Page, tableName: string): Promise<Interception> {
  const interception = await interceptQueries(page, new RegExp(`(INTO|UPDATE) ${tableName}`));
  await interception.failCalls();
  return interception;
}

/** Intercepts the API requests whose path starts with `pathPrefix`. A failure is a 503. */
export async function interceptRequests(page: Page, pathPrefix: string): Promise<Interception> {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  const matchesUrl = (url: URL) => url.href.startsWith(API_URL + pathPrefix);
  await page.route(matchesUrl, async (route) => {
    await release;
    await route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Unavailable.' } });
  });
  return { failCalls: async () => releaseRequests(), restoreCalls: () => page.unroute(matchesUrl) };
}
