import type { Page } from '@playwright/test';
import { API_URL } from '../api';

/** Holds the reads of a screen, so that it stays in its loading state. */
export interface Interception {
  /** Fails the held reads, and those that follow. */
  failReads(): Promise<void>;
  restoreReads(): Promise<void>;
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
      failReads: failure.resolve,
      restoreReads: () => void (Worker.prototype.postMessage = postMessage),
    };
  }, sqlPattern);
  return {
    failReads: () => controls.evaluate(({ failReads }) => failReads()),
    restoreReads: () => controls.evaluate(({ restoreReads }) => restoreReads()),
  };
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
  return { failReads: async () => releaseRequests(), restoreReads: () => page.unroute(matchesUrl) };
}
