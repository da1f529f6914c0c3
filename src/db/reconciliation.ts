import {
  mergeChange,
  selectWinningFields,
  type StampedFields,
  type SyncChange,
} from '@taperline/domain/sync';
import { group } from 'd3-array';
import isEqual from 'fast-deep-equal';
import {
  deleteEntries,
  listEntriesByStatus,
  listEntriesOfRecords,
  setEntryStatus,
  type OutboxEntry,
} from './outbox';
import { deleteServerCopies, findServerCopies, saveServerCopies } from './serverCopies';
import type { OwnerScope } from './sql';
import {
  findStampedRecords,
  getRecordKey,
  indexByRecordKey,
  purgeRecords,
  saveStampedRecords,
  type RecordRef,
  type StampedRecord,
} from './stampedRecords';

// Each exported function runs inside a transaction and returns the records whose rows it changed.

function hasSameState(record: StampedFields, other: StampedFields | undefined): boolean {
  return isEqual(record.stamps, other?.stamps) && isEqual(record.fields, other?.fields);
}

/** Recomputes the rows of `refs` from their server copies and their outbox entries. */
export async function rebuildRecords(
  scope: OwnerScope,
  refs: readonly RecordRef[],
): Promise<readonly RecordRef[]> {
  if (refs.length === 0) return refs;
  const records = indexByRecordKey(await findServerCopies(scope, refs));
  const entries = await listEntriesOfRecords(scope, refs);
  for (const entry of entries) {
    const key = getRecordKey(entry);
    const current = records.get(key) ?? { fields: {}, stamps: {} };
    records.set(key, { kind: entry.kind, id: entry.id, ...mergeChange(current, entry) });
  }
  const queuedKeys = new Set(entries.map(getRecordKey));
  // Every local edit returns in the next pull, which then changes no row and refetches no query.
  const storedRecords = indexByRecordKey(await findStampedRecords(scope, refs));
  const changedRecords = [...records.values()].filter(
    (record) => !hasSameState(record, storedRecords.get(getRecordKey(record))),
  );
  const purgedRefs = refs.filter((ref) => !records.has(getRecordKey(ref)));
  await saveStampedRecords(scope, changedRecords);
  await purgeRecords(scope, purgedRefs);
  await deleteServerCopies(
    scope,
    refs.filter((ref) => !queuedKeys.has(getRecordKey(ref))),
  );
  return [...changedRecords, ...purgedRefs];
}

export async function storePulledRecords(
  scope: OwnerScope,
  records: readonly StampedRecord[],
): Promise<readonly RecordRef[]> {
  const queuedKeys = new Set((await listEntriesOfRecords(scope, records)).map(getRecordKey));
  const byIsQueued = group(records, (record) => queuedKeys.has(getRecordKey(record)));
  const queuedRecords = byIsQueued.get(true) ?? [];
  const unqueuedRecords = byIsQueued.get(false) ?? [];
  await saveStampedRecords(scope, unqueuedRecords);
  await saveServerCopies(scope, queuedRecords);
  return [...unqueuedRecords, ...(await rebuildRecords(scope, queuedRecords))];
}

/** True when `record` has the stamp of `change`, or a later one, on every field of `change`. */
function includesChange(record: StampedFields, change: SyncChange): boolean {
  return Object.keys(change.fields).every((name) => {
    const stamp = record.stamps[name];
    return stamp !== undefined && stamp >= change.updatedAt;
  });
}

function chooseSettlement(
  entry: OutboxEntry,
  serverCopy: StampedFields | undefined,
): 'remove' | 'resend' | 'keep' {
  if (entry.refusalCode === 'incomplete_record') return serverCopy ? 'resend' : 'keep';
  const isIncluded = serverCopy !== undefined && includesChange(serverCopy, entry);
  if (entry.status === 'refused') return isIncluded ? 'remove' : 'keep';
  if (!isIncluded) return 'resend';
  // With the same stamp and a lesser value, the server either lost a tie's winner in a restore or
  // normalized the value. One resend repairs the former, and more would never end for the latter.
  const winsTie = Object.keys(selectWinningFields(serverCopy, entry)).length > 0;
  return winsTie && entry.acknowledgementCount === 1 ? 'resend' : 'remove';
}

/**
 * After a complete pull, removes the answered changes that the server's records include. Two kinds
 * become pending again, both caused by a server restore: an acknowledged change that is missing,
 * and an edit that was refused because its record was missing, once the record is back.
 */
export async function settleAnsweredEntries(scope: OwnerScope): Promise<readonly RecordRef[]> {
  const entries = await listEntriesByStatus(scope, ['acknowledged', 'refused']);
  if (entries.length === 0) return [];
  const copies = indexByRecordKey(await findServerCopies(scope, entries));
  const entriesBySettlement = group(entries, (entry) =>
    chooseSettlement(entry, copies.get(getRecordKey(entry))),
  );
  const removedEntries = entriesBySettlement.get('remove') ?? [];
  await setEntryStatus(scope, entriesBySettlement.get('resend') ?? [], 'pending');
  await deleteEntries(scope, removedEntries);
  return rebuildRecords(scope, removedEntries);
}
