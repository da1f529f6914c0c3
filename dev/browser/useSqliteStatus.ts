import { openDatabaseAsync } from 'expo-sqlite';
import { useEffect, useState } from 'react';

const LOCK_NAME = 'taperline.database';
/** After a reload, the previous page holds the lock for a moment. */
const BLOCKED_DELAY_MS = 500;

export type SqliteStatus = 'starting' | 'blocked' | 'ready';

/**
 * On its first start, expo-sqlite's worker creates a pool of files, one at a time. A reload in
 * between leaves a pool that is too small for a database and its journal, and is never refilled.
 */
async function startSqliteWorker(): Promise<void> {
  const database = await openDatabaseAsync(':memory:');
  await database.closeAsync();
}

/** Only one tab can open the SQLite files. A second tab is `blocked` until the first one closes. */
export function useSqliteStatus(): SqliteStatus {
  const [status, setStatus] = useState<SqliteStatus>('starting');

  useEffect(() => {
    const unmount = Promise.withResolvers<void>();
    const timer = setTimeout(() => setStatus('blocked'), BLOCKED_DELAY_MS);
    void navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timer);
      // After a failure the app starts too, and shows its own error.
      void startSqliteWorker().finally(() => setStatus('ready'));
      return unmount.promise;
    });
    return () => {
      clearTimeout(timer);
      unmount.resolve();
    };
  }, []);

  return status;
}
