export const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncScheduler {
  /** Settles with the outcome of a sync that starts after this call. */
  synchronize(): Promise<void>;
  /** Starts a sync without waiting for it. A failure is retried. */
  requestSync(): void;
  /** Syncs now, then at intervals, and with backoff after a failure. */
  resume(): void;
  /** Stops the interval and the retries. Explicit requests still run. */
  pause(): void;
}

/** The jitter keeps phones from retrying together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 4);
}

/** Runs `runSync` one call at a time. All requests made during a run share the next run. */
export function createSyncScheduler(runSync: () => Promise<void>): SyncScheduler {
  let queueTail: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isPaused = true;

  function scheduleRun(delayMs: number): void {
    if (!isPaused) timer = setTimeout(requestSync, delayMs);
  }

  function handleSuccess(): void {
    failureCount = 0;
    scheduleRun(SYNC_INTERVAL_MS);
  }

  function handleFailure(): void {
    failureCount += 1;
    scheduleRun(getRetryDelayMs(failureCount));
  }

  function startRun(): Promise<void> {
    queuedRun = null;
    clearTimeout(timer);
    return runSync();
  }

  function synchronize(): Promise<void> {
    if (!queuedRun) {
      queuedRun = queueTail.then(startRun);
      queueTail = queuedRun.then(handleSuccess, handleFailure);
    }
    return queuedRun;
  }

  function requestSync(): void {
    void synchronize();
  }

  function resume(): void {
    isPaused = false;
    requestSync();
  }

  function pause(): void {
    isPaused = true;
    clearTimeout(timer);
  }

  return { synchronize, requestSync, resume, pause };
}
