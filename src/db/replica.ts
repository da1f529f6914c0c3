import type { RecordKind } from '@taperline/domain/records';
import type { PullResponse, PushResponse } from '@taperline/domain/sync';
import { group } from 'd3-array';
import type { Database } from './database';
import { requeueAllRecords } from './fullResync';
import { SCHEMA_VERSION } from './migrations';
import {
  acknowledgeEntries,
  countEntries,
  listEntriesByStatus,
  listPendingBatch,
  setEntryStatus,
  type OutboxCounts,
  type OutboxEntry,
  type OutboxStatus,
} from './outbox';
import { settleAnsweredEntries, storePulledRecords } from './reconciliation';
import { discardRefusedEntries, requeueCorrectedEntries } from './refusals';
import type { OwnerScope } from './sql';
import { correctFutureStamps } from './stampCorrection';
import type { RecordRef } from './stampedRecords';
import { readSyncState, updateSyncState, type SyncState } from './syncState';

/** One account's local data as sync sees it. Each method is one transaction. */
export interface Replica {
  readState(): Promise<SyncState>;
  countChanges(): Promise<OutboxCounts>;
  listChanges(statuses: readonly OutboxStatus[]): Promise<OutboxEntry[]>;
  listNextBatch(): Promise<OutboxEntry[]>;
  applyPushResponse(
    batch: readonly OutboxEntry[],
    response: PushResponse,
    deviceTimeMs: number,
  ): Promise<void>;
  /** Stores a page together with its cursor, so that an interrupted pull resumes after it. */
  applyPullResponse(response: PullResponse): Promise<void>;
  resetCursor(): Promise<void>;
  /** Prepares to send everything and pull from the start, for a server restored from a backup. */
  prepareFullResync(): Promise<void>;
  retryRefusedChanges(): Promise<void>;
  /** Reverts the record to the server's version, or removes it if the server has none. */
  discardRefusedChanges(ref: RecordRef): Promise<void>;
}

export interface ReplicaOptions {
  database: Database;
  ownerId: string;
  /** Called after each commit, with the kinds whose rows changed. */
  onChange: (kinds: ReadonlySet<RecordKind>) => Promise<void>;
}

// Well under the server's limits, so that a batch uploads within the timeout on a weak signal.
const BATCH_LIMITS = { maxCount: 500, maxLength: 500_000 };

async function recordPushResults(
  scope: OwnerScope,
  batch: readonly OutboxEntry[],
  { results, serverTime }: PushResponse,
  deviceTimeMs: number,
): Promise<readonly RecordRef[]> {
  const serverTimeMs = Date.parse(serverTime);
  const clockOffsetMs = serverTimeMs - deviceTimeMs;
  await updateSyncState(scope, { clockOffsetMs });

  const entriesByOutcome = group(batch, (_entry, index) => {
    const result = results[index];
    return result?.status === 'applied' ? 'applied' : (result?.code ?? 'invalid_change');
  });
  await acknowledgeEntries(scope, entriesByOutcome.get('applied') ?? []);
  entriesByOutcome.delete('applied');

  // Other refusals may follow from a refused stamp, so they too stay pending.
  if (entriesByOutcome.has('clock_ahead')) {
    return correctFutureStamps(scope, { serverTimeMs, clockOffsetMs });
  }
  for (const [code, entries] of entriesByOutcome) {
    await setEntryStatus(scope, entries, 'refused', code);
  }
  await requeueCorrectedEntries(scope, [...entriesByOutcome.values()].flat());
  return [];
}

async function storePage(
  scope: OwnerScope,
  { records, cursor, hasMore }: PullResponse,
): Promise<readonly RecordRef[]> {
  const changedRefs = await storePulledRecords(scope, records);
  await updateSyncState(scope, hasMore ? { cursor } : { cursor, hasCompletedPull: true });
  return hasMore ? changedRefs : [...changedRefs, ...(await settleAnsweredEntries(scope))];
}

export function createReplica({ database, ownerId, onChange }: ReplicaOptions): Replica {
  function runRead<Result>(task: (scope: OwnerScope) => Promise<Result>): Promise<Result> {
    return database.read((connection) => task({ connection, ownerId }));
  }

  async function runWrite(
    task: (scope: OwnerScope) => Promise<readonly RecordRef[] | void>,
  ): Promise<void> {
    const changedRefs = await database.transact((connection) => task({ connection, ownerId }));
    await onChange(new Set(changedRefs?.map((ref) => ref.kind)));
  }

  return {
    readState: () => runRead(readSyncState),
    countChanges: () => runRead(countEntries),
    listChanges: (statuses) => runRead((scope) => listEntriesByStatus(scope, statuses)),
    listNextBatch: () => runRead((scope) => listPendingBatch(scope, BATCH_LIMITS)),
    applyPushResponse: (batch, response, deviceTimeMs) =>
      runWrite((scope) => recordPushResults(scope, batch, response, deviceTimeMs)),
    applyPullResponse: (response) => runWrite((scope) => storePage(scope, response)),
    resetCursor: () =>
      runWrite((scope) => updateSyncState(scope, { cursor: null, schemaVersion: SCHEMA_VERSION })),
    prepareFullResync: () =>
      runWrite(async (scope) => {
        await requeueAllRecords(scope);
        await updateSyncState(scope, { cursor: null });
      }),
    retryRefusedChanges: () =>
      runWrite(async (scope) =>
        setEntryStatus(scope, await listEntriesByStatus(scope, ['refused']), 'pending'),
      ),
    discardRefusedChanges: (ref) => runWrite((scope) => discardRefusedEntries(scope, ref)),
  };
}
