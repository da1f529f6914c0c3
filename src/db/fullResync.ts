import { RECORD_KINDS } from '@taperline/domain/records';
import { isAthleteWritable, OLDEST_STAMP, splitByStamp } from '@taperline/domain/sync';
import { appendChanges, deleteEntries, listEntriesByStatus, type LocalChange } from './outbox';
import { deleteServerCopies, findServerCopies, saveServerCopies } from './serverCopies';
import type { OwnerScope } from './sql';
import { getRecordKey, listStampedRecords, type StampedRecord } from './stampedRecords';

/** False for an imported record, which the server must already have. */
function isCreatable({ kind, fields }: StampedRecord): boolean {
  return isAthleteWritable(kind, {}, fields);
}

/** Of an imported activity, only the athlete's later edits are returned. */
function convertToChanges(record: StampedRecord): LocalChange[] {
  return splitByStamp(record)
    .filter((change) => isAthleteWritable(record.kind, record.fields, change.fields))
    .map((change) => ({
      ...change,
      kind: record.kind,
      id: record.id,
      deviceTimeMs: Date.parse(change.updatedAt),
      previousStamp: OLDEST_STAMP,
    }));
}

/** Queues every writable field with its original stamp, ahead of the existing entries. */
export async function requeueAllRecords(scope: OwnerScope): Promise<void> {
  const entries = await listEntriesByStatus(scope, ['pending', 'acknowledged', 'refused']);
  const queuedKeys = new Set(entries.map(getRecordKey));
  const serverCopies = await findServerCopies(scope, entries);
  await deleteServerCopies(scope, serverCopies.filter(isCreatable));
  await deleteEntries(scope, entries);

  for (const kind of RECORD_KINDS) {
    const records = await listStampedRecords(scope, kind);
    const syncedRecords = records.filter((record) => !queuedKeys.has(getRecordKey(record)));
    await appendChanges(scope, syncedRecords.flatMap(convertToChanges));
    // Their changes hold only some fields, so `rebuildRecords` needs a copy for the others.
    const editedImports = syncedRecords.filter(
      (record) => !isCreatable(record) && convertToChanges(record).length > 0,
    );
    await saveServerCopies(scope, editedImports);
  }
  await appendChanges(scope, serverCopies.flatMap(convertToChanges));
  await appendChanges(scope, entries);
}
