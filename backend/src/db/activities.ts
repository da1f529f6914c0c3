import type { ActivitySource } from '@taperline/domain/records';
import { sql } from 'kysely';
import type { Database } from './database';

/** Counts the live activities from `provider`, hidden copies included. */
export async function countActivities(
  database: Database,
  userId: string,
  provider: ActivitySource,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*)::integer as count from activities
    where user_id = ${userId} and provider = ${provider} and deleted_at is null`.execute(database);
  return rows[0]?.count ?? 0;
}

/** Returns the UTC offset of the user's latest activity that has one. */
export async function findLatestUtcOffsetMin(
  database: Database,
  userId: string,
): Promise<number | null> {
  const { rows } = await sql<{ utcOffsetMin: number }>`
    select utc_offset_min as "utcOffsetMin" from activities
    where user_id = ${userId} and utc_offset_min is not null and deleted_at is null
    order by local_date desc, start_time desc limit 1`.execute(database);
  return rows[0]?.utcOffsetMin ?? null;
}
