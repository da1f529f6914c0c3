import { sql } from 'kysely';
import type { Database } from './database';

/** Atomically counts a request in the current fixed window of `keyHash`, or starts a new window. */
export function countRequest(
  database: Database,
  keyHash: string,
  windowSec: number,
): Promise<{ requestCount: number; expiresAt: Date }> {
  const isWindowActive = sql`rate_limits.expires_at > now()`;
  return database
    .insertInto('rateLimits')
    .values({
      keyHash,
      requestCount: 1,
      expiresAt: sql`now() + make_interval(secs => ${windowSec})`,
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when ${isWindowActive} then rate_limits.request_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowActive} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
}
