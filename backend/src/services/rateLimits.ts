import { HttpError } from '../core/errors';
import { hashWithKey } from '../core/secrets';
import { countRequest } from '../db/rateLimits';
import type { ServerContext } from './context';

export interface RateLimit {
  maxRequestCount: number;
  windowSec: number;
}

/** Counts one request against `key`, and throws a 429 once the count exceeds `limit`. */
export async function enforceRateLimit(
  { database, settings }: ServerContext,
  key: string,
  limit: RateLimit,
): Promise<void> {
  // Keys contain email and IP addresses, so only their hashes are stored.
  const keyHash = hashWithKey(settings.secretKey, key);
  const { requestCount, expiresAt } = await countRequest(database, keyHash, limit.windowSec);
  if (requestCount <= limit.maxRequestCount) return;

  const retryAfterSec = Math.max(1, Math.ceil((expiresAt.getTime() - Date.now()) / 1000));
  const message = `Too many requests. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
  throw new HttpError(429, 'rate_limited', message, { retryAfterSec });
}
