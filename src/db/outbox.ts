import type { SyncChange } from '@taperline/domain/sync';
import { IN_JSON_LIST, upsertRows, type OwnerScope, type SqlValue } from './sql';
import { getRecordKey, serializeRecordKeys, type RecordRef } from './stampedRecords';

/** An `acknowledged` change stays in the outbox until a pull shows that the server has it. */
export type OutboxStatus = 'pending' | 'acknowledged' | 'refused';

export interface LocalChange extends SyncChange {
  /** The phone's uncorrected clock at the time of the edit. */
  deviceTimeMs: number;
  /** The record's latest stamp before the edit. */
  previousStamp: string;
}

export interface OutboxEntry extends LocalChange {
  sequence: number;
  status: OutboxStatus;
  refusalCode: string | null;
  acknowledgementCount: number;
}

export interface OutboxCounts {
  /** The entries of one write, such as the five zones of a set, count as one. */
  pendingCount: number;
  refusedCount: number;
}

async function selectEntries(
  { connection, ownerId }: OwnerScope,
  condition: string,
  params: SqlValue[],
): Promise<OutboxEntry[]> {
  const rows = await connection.getAllAsync<Omit<OutboxEntry, 'fields'> & { fields: string }>(
    `SELECT sequence, kind, record_id AS id, updated_at AS updatedAt, fields, status,
       device_time_ms AS deviceTimeMs, previous_stamp AS previousStamp, refusal_code AS refusalCode,
       acknowledgement_count AS acknowledgementCount
     FROM outbox WHERE owner_id = ? AND ${condition} ORDER BY sequence`,
    [ownerId, ...params],
  );
  return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields) }));
}

export function listEntriesByStatus(
  scope: OwnerScope,
  statuses: readonly OutboxStatus[],
): Promise<OutboxEntry[]> {
  return selectEntries(scope, `status ${IN_JSON_LIST}`, [JSON.stringify(statuses)]);
}

export function listEntriesOfRecords(
  scope: OwnerScope,
  refs: readonly RecordRef[],
): Promise<OutboxEntry[]> {
  return selectEntries(scope, `record_key ${IN_JSON_LIST}`, [serializeRecordKeys(refs)]);
}

/** Lists the oldest pending entries, ending with the one whose fields reach `maxLength` in total. */
export function listPendingBatch(
  scope: OwnerScope,
  { maxCount, maxLength }: { maxCount: number; maxLength: number },
): Promise<OutboxEntry[]> {
  return selectEntries(
    scope,
    `sequence IN (
       SELECT sequence FROM (
         SELECT sequence, SUM(length(fields)) OVER (ORDER BY sequence) - length(fields) AS start
         FROM outbox WHERE owner_id = ? AND status = 'pending' ORDER BY sequence LIMIT ?)
       WHERE start < ?)`,
    [scope.ownerId, maxCount, maxLength],
  );
}

export async function countEntries({ connection, ownerId }: OwnerScope): Promise<OutboxCounts> {
  const [counts] = await connection.getAllAsync<OutboxCounts>(
    `SELECT COUNT(DISTINCT device_time_ms) FILTER (WHERE status = 'pending') AS pendingCount,
       COUNT(*) FILTER (WHERE status = 'refused') AS refusedCount
     FROM outbox WHERE owner_id = ?`,
    [ownerId],
  );
  return counts!;
}

export function appendChanges(
  { connection, ownerId }: OwnerScope,
  changes: readonly LocalChange[],
): Promise<void> {
  return upsertRows(
    connection,
    'outbox',
    [
      'owner_id',
      'record_key',
      'kind',
      'record_id',
      'updated_at',
      'fields',
      'device_time_ms',
      'previous_stamp',
    ],
    changes.map((change) => [
      ownerId,
      getRecordKey(change),
      change.kind,
      change.id,
      change.updatedAt,
      JSON.stringify(change.fields),
      change.deviceTimeMs,
      change.previousStamp,
    ]),
  );
}

/** Stores the stamps and fields of `entry` under its existing sequence number. */
export async function updateEntry({ connection }: OwnerScope, entry: OutboxEntry): Promise<void> {
  await connection.runAsync(
    'UPDATE outbox SET updated_at = ?, previous_stamp = ?, fields = ? WHERE sequence = ?',
    [entry.updatedAt, entry.previousStamp, JSON.stringify(entry.fields), entry.sequence],
  );
}

function serializeSequences(entries: readonly OutboxEntry[]): string {
  return JSON.stringify(entries.map((entry) => entry.sequence));
}

export async function acknowledgeEntries(
  { connection }: OwnerScope,
  entries: readonly OutboxEntry[],
): Promise<void> {
  await connection.runAsync(
    `UPDATE outbox SET status = 'acknowledged', acknowledgement_count = acknowledgement_count + 1
     WHERE sequence ${IN_JSON_LIST}`,
    [serializeSequences(entries)],
  );
}

export async function setEntryStatus(
  { connection }: OwnerScope,
  entries: readonly OutboxEntry[],
  status: 'pending' | 'refused',
  refusalCode: string | null = null,
): Promise<void> {
  await connection.runAsync(
    `UPDATE outbox SET status = ?, refusal_code = ? WHERE sequence ${IN_JSON_LIST}`,
    [status, refusalCode, serializeSequences(entries)],
  );
}

export async function deleteEntries(
  { connection }: OwnerScope,
  entries: readonly OutboxEntry[],
): Promise<void> {
  await connection.runAsync(`DELETE FROM outbox WHERE sequence ${IN_JSON_LIST}`, [
    serializeSequences(entries),
  ]);
}
