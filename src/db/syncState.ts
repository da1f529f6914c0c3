import { readValue, writeValue } from './keyValueCache';
import { SCHEMA_VERSION } from './migrations';
import type { OwnerScope } from './sql';

export interface SyncState {
  /** The `since` of the next pull; null pulls from the start. */
  cursor: string | null;
  /** The schema version under which the records up to `cursor` were stored. */
  schemaVersion: number;
  hasCompletedPull: boolean;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

const STATE_KEY = 'syncState';

const INITIAL_STATE: SyncState = {
  cursor: null,
  schemaVersion: SCHEMA_VERSION,
  hasCompletedPull: false,
  clockOffsetMs: 0,
};

export async function readSyncState(scope: OwnerScope): Promise<SyncState> {
  return (await readValue<SyncState>(scope, STATE_KEY)) ?? INITIAL_STATE;
}

export async function updateSyncState(
  scope: OwnerScope,
  updates: Partial<SyncState>,
): Promise<void> {
  await writeValue(scope, STATE_KEY, { ...(await readSyncState(scope)), ...updates });
}
