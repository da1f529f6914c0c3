import { millisecondsInMinute } from 'date-fns/constants';
import { HttpError } from '../core/errors';
import { hashWithKey } from '../core/secrets';
import { countRequest } from '../db/rateLimits';
import type { ServerContext } from './context';

export interface RateLimit {
  maxRequestCount: number;
  windowSec: number;
}

function createRateLimitError(windowEndMs: number): HttpError {
  const retryAfterSec = Math.max(1, Math.ceil((windowEndMs - Date.now()) / 1000));
  const message = `Too many requests. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
  return new HttpError(429, 'rate_limited', message, { retryAfterSec });
}

/** Counts one request against `key` across all processes, and throws a 429 above `limit`. */
export async function enforceRateLimit(
  { database, settings }: ServerContext,
  key: string,
  limit: RateLimit,
): Promise<void> {
  // Keys contain email and IP addresses, so only their hashes are stored.
  const keyHash = hashWithKey(settings.secretKey, key);
  const { requestCount, expiresAt } = await countRequest(database, keyHash, limit.windowSec);
  if (requestCount > limit.maxRequestCount) throw createRateLimitError(expiresAt.getTime());
}

/**
 * Returns a function that counts `weight` requests of a user, and throws a 429 above
 * `requestsPerMinute`. It counts in memory, so that a request needs no database write.
 */
export function createAccountRateLimiter(
  requestsPerMinute: number,
): (userId: string, weight: number) => void {
  const requestCounts = new Map<string, number>();
  let windowEndMs = 0;

  return (userId, weight) => {
    if (Date.now() >= windowEndMs) {
      requestCounts.clear();
      windowEndMs = Date.now() + millisecondsInMinute;
    }
    const requestCount = (requestCounts.get(userId) ?? 0) + weight;
    if (requestCount > requestsPerMinute) throw createRateLimitError(windowEndMs);
    requestCounts.set(userId, requestCount);
  };
}
