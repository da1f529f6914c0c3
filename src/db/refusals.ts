import { areValuesEqual, mergeChange, type StampedFields } from '@taperline/domain/sync';
import { group } from 'd3-array';
import {
  deleteEntries,
  listEntriesOfRecords,
  setEntryStatus,
  updateEntry,
  type OutboxEntry,
} from './outbox';
import { rebuildRecords } from './reconciliation';
import { findServerCopies } from './serverCopies';
import type { OwnerScope } from './sql';
import { getRecordKey, type RecordRef } from './stampedRecords';

export function isRefused(entry: OutboxEntry): boolean {
  return entry.status === 'refused';
}

/** Returns one record's invalid entries that hold a since-edited value, with the latest values. */
function listCorrectedEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const latest = entries.reduce<StampedFields>(mergeChange, { fields: {}, stamps: {} });
  const invalidEntries = entries.filter((entry) => entry.refusalCode === 'invalid_change');
  return invalidEntries.flatMap((entry) => {
    const names = Object.keys(entry.fields);
    const fields = Object.fromEntries(names.map((name) => [name, latest.fields[name]]));
    const isUnchanged = areValuesEqual(fields, entry.fields);
    return isUnchanged ? [] : { ...entry, fields };
  });
}

/**
 * A later edit may have corrected the value that the server refused. The refused change is then
 * sent again with that value and its own stamp, because its other fields have yet to arrive.
 */
export async function requeueCorrectedEntries(
  scope: OwnerScope,
  refs: readonly RecordRef[],
): Promise<void> {
  if (refs.length === 0) return;
  const entriesByRecord = group(await listEntriesOfRecords(scope, refs), getRecordKey);
  for (const entries of entriesByRecord.values()) {
    const correctedEntries = listCorrectedEntries(entries);
    if (correctedEntries.length === 0) continue;
    for (const entry of correctedEntries) await updateEntry(scope, entry);
    await setEntryStatus(scope, entries.filter(isRefused), 'pending');
  }
}

/** Discarding a record's creation also discards the edits that followed it. */
export async function discardRefusedEntries(
  scope: OwnerScope,
  ref: RecordRef,
): Promise<readonly RecordRef[]> {
  const entries = await listEntriesOfRecords(scope, [ref]);
  const [serverCopy] = await findServerCopies(scope, [ref]);
  const isCreationRefused = !serverCopy && entries[0]?.status === 'refused';
  const discardedEntries = isCreationRefused ? entries : entries.filter(isRefused);
  await deleteEntries(scope, discardedEntries);
  return rebuildRecords(scope, discardedEntries);
}
