import {
  getLatestStamp,
  getNextStamp,
  mergeChange,
  OLDEST_STAMP,
  type StampedFields,
} from '@taperline/domain/sync';
import { appendChanges, listEntriesOfRecords, type LocalChange } from './outbox';
import { getEditedFields, type RecordEdit } from './recordEdits';
import { isRefused, requeueCorrectedEntries } from './refusals';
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
  await appendChanges(scope, changes);
  await requeueCorrectedEntries(scope, earlierEntries.filter(isRefused));
  return changes;
}
