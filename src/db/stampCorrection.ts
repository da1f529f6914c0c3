import { getNextStamp, MAX_CLOCK_LEAD_MS, OLDEST_STAMP } from '@taperline/domain/sync';
import { listEntriesByStatus, updateEntry } from './outbox';
import { rebuildRecords } from './reconciliation';
import type { OwnerScope } from './sql';
import { getRecordKey, type RecordRef } from './stampedRecords';

/**
 * Moves each stamp that is too far ahead for the server to the corrected time of its edit. Other
 * stamps stay: the server may have applied them in a push whose response was lost.
 */
export async function correctFutureStamps(
  scope: OwnerScope,
  { serverTimeMs, clockOffsetMs }: { serverTimeMs: number; clockOffsetMs: number },
): Promise<readonly RecordRef[]> {
  const maxStamp = new Date(serverTimeMs + MAX_CLOCK_LEAD_MS).toISOString();
  const unsentEntries = await listEntriesByStatus(scope, ['pending', 'refused']);
  const futureEntries = unsentEntries.filter((entry) => entry.updatedAt > maxStamp);
  const correctedStamps = new Map<string, string>();
  for (const entry of futureEntries) {
    const key = getRecordKey(entry);
    const validPreviousStamp = entry.previousStamp > maxStamp ? OLDEST_STAMP : entry.previousStamp;
    const previousStamp = correctedStamps.get(key) ?? validPreviousStamp;
    // The clock may have been set back since the edit, which cannot have been later than now.
    const editTimeMs = Math.min(entry.deviceTimeMs + clockOffsetMs, serverTimeMs);
    const updatedAt = getNextStamp(previousStamp, editTimeMs);
    correctedStamps.set(key, updatedAt);
    await updateEntry(scope, { ...entry, updatedAt, previousStamp });
  }
  return rebuildRecords(scope, futureEntries);
}
