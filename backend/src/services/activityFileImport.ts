import { ActivityFileError, type ImportResult } from '@taperline/domain/analysis';
import { Piscina } from 'piscina';
import { findLatestUtcOffsetMin } from '../db/activities';
import type { ActivityFileOutcome, ActivityFileTask } from './activityFiles';
import { saveActivities } from './activityStorage';
import type { ServerContext } from './context';
import { InvalidRecordError, runRecordTransaction } from './recordTransaction';
import { loadZoneSettings } from './zoneSettings';

export interface ActivityFileImporter {
  /** Stores every activity of the file or none. Rejects with an `ActivityFileError`. */
  importFile(userId: string, bytes: Uint8Array, timeZone?: string): Promise<ImportResult>;
  close(): Promise<void>;
}

const MAX_THREAD_COUNT = 2;
const MAX_THREAD_HEAP_MB = 1024;
const THREAD_IDLE_TIMEOUT_MS = 10 * 60_000;

/** Parses in worker threads, so that a large file does not delay other requests. */
export function createActivityFileImporter(context: ServerContext): ActivityFileImporter {
  const { database, activityFileWorkerPath } = context;
  const threadPool = new Piscina<ActivityFileTask, ActivityFileOutcome>({
    filename: activityFileWorkerPath,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
  });

  async function runTask(task: ActivityFileTask): Promise<ActivityFileOutcome> {
    try {
      return await threadPool.run(task);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      return {
        code: 'file_too_large',
        message: `Reading the file takes over ${MAX_THREAD_HEAP_MB} MB`,
      };
    }
  }

  async function importFile(
    userId: string,
    bytes: Uint8Array,
    timeZone?: string,
  ): Promise<ImportResult> {
    const outcome = await runTask({
      bytes,
      timeZone,
      settings: await loadZoneSettings(database, userId),
      defaultUtcOffsetMin: await findLatestUtcOffsetMin(database, userId),
    });
    if ('code' in outcome) throw new ActivityFileError(outcome.code, outcome.message);
    try {
      return await runRecordTransaction(database, userId, (transaction) =>
        saveActivities(transaction, outcome.candidates),
      );
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) throw error;
      throw new ActivityFileError('implausible_values', error.message);
    }
  }

  return { importFile, close: () => threadPool.destroy() };
}
