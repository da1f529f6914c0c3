import { KIND_DEFINITIONS } from '@taperline/domain/records';
import type { SyncRecord } from '@taperline/domain/sync';
import { group } from 'd3-array';
import { sql } from 'kysely';
import type { Database } from './database';
import { RECORD_COLUMNS } from './recordColumns';
import { OVERWRITE_RECORD_SQL } from './recordSql';

/** A point in a user's write history. */
export interface SyncPosition {
  syncVersion: number;
  syncCommitId: string;
}

/**
 * Locks the user's row until `transaction` ends. Every record writer takes this lock, so versions
 * commit in ascending order. Returns undefined for a deleted account.
 */
export function lockSyncPosition(
  transaction: Database,
  userId: string,
): Promise<SyncPosition | undefined> {
  return transaction
    .selectFrom('users')
    .select(['syncVersion', 'syncCommitId'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

function toRow(userId: string, record: SyncRecord, version: number): Record<string, unknown> {
  const row: Record<string, unknown> = {
    user_id: userId,
    id: record.id,
    version,
    updated_at: record.updatedAt,
    stamps: record.stamps,
    byte_count: Buffer.byteLength(JSON.stringify(record)),
  };
  for (const { fieldName, columnName } of RECORD_COLUMNS[record.kind]) {
    row[columnName] = record.fields[fieldName];
  }
  return row;
}

/**
 * Upserts `records` with the versions that follow `position` and returns the new position, in one
 * statement. The caller holds the lock of `lockSyncPosition`.
 */
export async function saveSyncRecords(
  transaction: Database,
  userId: string,
  position: SyncPosition,
  records: SyncRecord[],
): Promise<SyncPosition> {
  if (records.length === 0) return position;
  const entries = records.map((record, index) => ({
    kind: record.kind,
    row: toRow(userId, record, position.syncVersion + index + 1),
  }));
  const upserts = [...group(entries, (entry) => entry.kind)].map(([kind, kindEntries]) => {
    const table = sql.raw(KIND_DEFINITIONS[kind].table);
    const rowsJson = JSON.stringify(kindEntries.map((entry) => entry.row));
    return sql`
      saved_${table} as (
        insert into ${table} select * from json_populate_recordset(null::${table}, ${rowsJson})
        ${sql.raw(OVERWRITE_RECORD_SQL[kind])}
      )`;
  });
  const next = {
    syncVersion: position.syncVersion + records.length,
    syncCommitId: crypto.randomUUID(),
  };
  await sql`
    with ${sql.join(upserts)},
    superseded_commit as (
      insert into sync_commits (user_id, id) values (${userId}, ${position.syncCommitId})
    )
    update users set sync_version = ${next.syncVersion}, sync_commit_id = ${next.syncCommitId}
    where id = ${userId}`.execute(transaction);
  return next;
}
