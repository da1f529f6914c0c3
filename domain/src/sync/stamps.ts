import { groups, sort } from 'd3-array';
import type { StampedFields } from './merge';
import { OLDEST_STAMP, type SyncChange } from './protocol';

/** Returns the stamp of an edit at `nowMs`. It follows `previousStamp` even on a slow clock. */
export function getNextStamp(previousStamp: string, nowMs: number): string {
  return new Date(Math.max(nowMs, Date.parse(previousStamp) + 1)).toISOString();
}

/**
 * Returns changes that, applied in order, rebuild a record with each field's original stamp.
 * The first holds every field, because the receiver may have to create the record from it.
 */
export function splitByStamp({
  fields,
  stamps,
}: StampedFields): Pick<SyncChange, 'updatedAt' | 'fields'>[] {
  const entriesByStamp = groups(Object.entries(fields), ([name]) => stamps[name] ?? OLDEST_STAMP);
  return sort(entriesByStamp, ([stamp]) => stamp).map(([updatedAt, entries], index) => ({
    updatedAt,
    fields: index === 0 ? fields : Object.fromEntries(entries),
  }));
}
