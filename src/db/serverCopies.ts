import { IN_JSON_LIST, upsertRows, type OwnerScope } from './sql';
import {
  getRecordKey,
  serializeRecordKeys,
  type RecordRef,
  type StampedRecord,
} from './stampedRecords';

// A record's row is the server's version with the outbox's changes merged in. While the record has
// such changes, the server's version is kept here, so that a change can be restamped or discarded.

export async function findServerCopies(
  { connection, ownerId }: OwnerScope,
  refs: readonly RecordRef[],
): Promise<StampedRecord[]> {
  const rows = await connection.getAllAsync<{ record: string }>(
    `SELECT record FROM server_copies WHERE owner_id = ? AND record_key ${IN_JSON_LIST}`,
    [ownerId, serializeRecordKeys(refs)],
  );
  return rows.map((row) => JSON.parse(row.record));
}

export function saveServerCopies(
  { connection, ownerId }: OwnerScope,
  records: readonly StampedRecord[],
): Promise<void> {
  return upsertRows(
    connection,
    'server_copies',
    ['owner_id', 'record_key', 'record'],
    records.map((record) => [ownerId, getRecordKey(record), JSON.stringify(record)]),
  );
}

export async function deleteServerCopies(
  { connection, ownerId }: OwnerScope,
  refs: readonly RecordRef[],
): Promise<void> {
  await connection.runAsync(
    `DELETE FROM server_copies WHERE owner_id = ? AND record_key ${IN_JSON_LIST}`,
    [ownerId, serializeRecordKeys(refs)],
  );
}
