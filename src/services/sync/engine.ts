import { CURSOR_INVALID_CODE, type SyncChange } from '@taperline/domain/sync';
import { SCHEMA_VERSION, type Replica } from '@/db';
import { RequestError } from '../http';
import type { SyncTransport } from './transport';

export interface PullProgress {
  pulledCount: number;
  remainingCount: number;
}

export interface SyncEngineOptions {
  replica: Replica;
  transport: SyncTransport;
  getNowMs: () => number;
  onPullProgress?: (progress: PullProgress) => void;
}

export interface SyncEngine {
  /** Pushes the outbox, then pulls. It is safe to interrupt anywhere, but calls must not overlap. */
  runSync(): Promise<void>;
}

// One correction suffices, plus one for an edit that was stamped before the offset was known.
const MAX_CLOCK_CORRECTION_COUNT = 2;

export function convertToSyncChange({ kind, id, updatedAt, fields }: SyncChange): SyncChange {
  return { kind, id, updatedAt, fields };
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { replica, transport, getNowMs, onPullProgress } = options;
  let isClockOffsetMeasured = false;

  async function pushOutbox(): Promise<void> {
    let correctionCount = 0;
    let batch = await replica.listNextBatch();
    // The first push is sent even when empty, because its response carries the server's time.
    while (batch.length > 0 || !isClockOffsetMeasured) {
      const response = await transport.pushChanges(batch.map(convertToSyncChange));
      await replica.applyPushResponse(batch, response, getNowMs());
      isClockOffsetMeasured = true;
      if (response.results.some(({ code }) => code === 'clock_ahead')) correctionCount += 1;
      if (correctionCount > MAX_CLOCK_CORRECTION_COUNT) {
        throw new Error(`Stamps are ahead of serverTime ${response.serverTime} after correction`);
      }
      batch = await replica.listNextBatch();
    }
  }

  async function pullPages(): Promise<void> {
    let { cursor } = await replica.readState();
    let pulledCount = 0;
    let hasMore = true;
    while (hasMore) {
      const page = await transport.pullRecords(cursor);
      await replica.applyPullResponse(page);
      ({ cursor, hasMore } = page);
      pulledCount += page.records.length;
      onPullProgress?.({ pulledCount, remainingCount: page.remainingCount ?? 0 });
    }
  }

  async function pushAndPull(): Promise<void> {
    await pushOutbox();
    await pullPages();
  }

  async function exchangeChanges(): Promise<void> {
    try {
      await pushAndPull();
    } catch (error) {
      if (!(error instanceof RequestError) || error.code !== CURSOR_INVALID_CODE) throw error;
      await replica.prepareFullResync();
      await pushAndPull();
    }
  }

  async function runSync(): Promise<void> {
    await exchangeChanges();
    // A pull can put changes back in the queue.
    if ((await replica.countChanges()).pendingCount > 0) await exchangeChanges();
    // A migration may have added columns that earlier pulls dropped. The old cursor is used first,
    // because only it can reveal a server restore.
    if ((await replica.readState()).schemaVersion !== SCHEMA_VERSION) {
      await replica.resetCursor();
      await pullPages();
    }
  }

  return { runSync };
}
