import { sql } from 'kysely';
import type { Database } from './database';
import type { ActivitySamplesTable } from './tables';

export async function saveSamples(database: Database, rows: ActivitySamplesTable[]): Promise<void> {
  if (rows.length === 0) return;
  await database
    .insertInto('activitySamples')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function findCompressedSamples(
  database: Database,
  userId: string,
  activityId: string,
): Promise<Uint8Array | undefined> {
  const row = await database
    .selectFrom('activitySamples')
    .select('compressedColumns')
    .where('userId', '=', userId)
    .where('activityId', '=', activityId)
    .executeTakeFirst();
  return row?.compressedColumns;
}

export async function listSampledActivityIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('activitySamples')
    .select('activityId')
    .where('userId', '=', userId)
    .orderBy('activityId')
    .execute();
  return rows.map((row) => row.activityId);
}

export async function deleteSamples(
  database: Database,
  userId: string,
  activityIds: string[],
): Promise<void> {
  await database
    .deleteFrom('activitySamples')
    .where('userId', '=', userId)
    .where('activityId', '=', sql<string>`any(${activityIds})`)
    .execute();
}
