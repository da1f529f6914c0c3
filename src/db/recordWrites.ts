import {
  getLatestStamp,
  getNextStamp,
  mergeChange,
  OLDEST_STAMP,
  type StampedFields,
} from '@taperline/domain/sync';
import {
  appendChanges,
  listEntriesOfRecords,
  setEntryStatus,
  updateEntry,
  type LocalChange,
  type OutboxEntry,
} from './outbox';
import { getEditedFields, type RecordEdit } from './recordEdits';
import { saveServerCopies } from './serverCopies';
import type { OwnerScope } from './sql';
import {
  findStampedRecords,
  getRecordKey,
  indexByRecordKey,
  saveStampedRecords,
  type StampedRecord,
} from './stampedRecords';
import { readSyncState } from './syncState';

const EMPTY_RECORD: StampedFields = { fields: {}, stamps: {} };

/** An edit may correct what the server refused, so the refused change is resent with its values. */
async function requeueRefusedEntries(
  scope: OwnerScope,
  entries: readonly OutboxEntry[],
  editedRecords: ReadonlyMap<string, StampedRecord>,
): Promise<void> {
  for (const entry of entries) {
    const record = editedRecords.get(getRecordKey(entry));
    if (entry.status !== 'refused' || !record) continue;
    const names = Object.keys(entry.fields);
    const fields = Object.fromEntries(names.map((name) => [name, record.fields[name]]));
    await updateEntry(scope, { ...entry, fields });
    await setEntryStatus(scope, [entry], 'pending');
  }
}

/** Applies `edits` in order to the records and the outbox. Call it inside a transaction. */
export async function applyEdits(
  scope: OwnerScope,
  edits: readonly RecordEdit[],
  deviceTimeMs: number,
): Promise<LocalChange[]> {
  const { clockOffsetMs } = await readSyncState(scope);
  const storedRecords = indexByRecordKey(await findStampedRecords(scope, edits));
  const editedRecords = new Map<string, StampedRecord>();
  const changes: LocalChange[] = [];

  for (const edit of edits) {
    const { kind, id } = edit;
    const key = getRecordKey(edit);
    const current = editedRecords.get(key) ?? storedRecords.get(key);
    const previousStamp = getLatestStamp(current?.stamps ?? {});
    const updatedAt =
      edit.action === 'createDefault'
        ? OLDEST_STAMP
        : getNextStamp(previousStamp, deviceTimeMs + clockOffsetMs);
    const fields = getEditedFields(edit, current?.fields, updatedAt);
    if (Object.keys(fields).length === 0) continue;
    const change = { kind, id, updatedAt, fields, deviceTimeMs, previousStamp };
    changes.push(change);
    editedRecords.set(key, { kind, id, ...mergeChange(current ?? EMPTY_RECORD, change) });
  }

  const earlierEntries = await listEntriesOfRecords(scope, changes);
  const queuedKeys = new Set(earlierEntries.map(getRecordKey));
  const serverCopies = [...editedRecords.keys()]
    .filter((key) => !queuedKeys.has(key))
    .flatMap((key) => storedRecords.get(key) ?? []);
  await saveServerCopies(scope, serverCopies);
  await saveStampedRecords(scope, [...editedRecords.values()]);
  await requeueRefusedEntries(scope, earlierEntries, editedRecords);
  await appendChanges(scope, changes);
  return changes;
}
