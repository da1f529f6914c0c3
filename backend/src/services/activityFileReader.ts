import { ActivityFileError } from '@taperline/domain/analysis';
import { Piscina } from 'piscina';
import type { ActivityFileOutcome, ActivityFileTask } from './activityFiles';
import type { PreparedActivity } from './activityPreparation';

export interface ActivityFileReader {
  /** Rejects with an `ActivityFileError` for a file that holds no usable activity. */
  readActivities(task: ActivityFileTask): Promise<PreparedActivity[]>;
  close(): Promise<void>;
}

const MAX_THREAD_COUNT = 2;
const MAX_THREAD_HEAP_MB = 1024;
const THREAD_IDLE_TIMEOUT_MS = 10 * 60_000;

/** Parses in worker threads, so that a large file does not delay requests. */
export function createActivityFileReader(workerPath: string): ActivityFileReader {
  const threadPool = new Piscina<ActivityFileTask, ActivityFileOutcome>({
    filename: workerPath,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
  });

  async function readActivities(task: ActivityFileTask): Promise<PreparedActivity[]> {
    const outcome = await threadPool.run(task).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new ActivityFileError('file_too_large', `Parsing needs over ${MAX_THREAD_HEAP_MB} MB`);
    });
    if ('code' in outcome) throw new ActivityFileError(outcome.code, outcome.message);
    return outcome.candidates;
  }

  return { readActivities, close: () => threadPool.destroy() };
}
