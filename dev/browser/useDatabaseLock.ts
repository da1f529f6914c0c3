import { useEffect, useState } from 'react';

const LOCK_NAME = 'taperline.database';
/** After a reload, the previous page holds the lock for a moment. */
const BLOCKED_DELAY_MS = 500;

export type LockStatus = 'requesting' | 'blocked' | 'acquired';

/** Only one tab can open the SQLite file. A second tab waits here until the first one closes. */
export function useDatabaseLock(): LockStatus {
  const [status, setStatus] = useState<LockStatus>('requesting');

  useEffect(() => {
    const unmount = Promise.withResolvers<void>();
    const timer = setTimeout(() => setStatus('blocked'), BLOCKED_DELAY_MS);
    void navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timer);
      setStatus('acquired');
      return unmount.promise;
    });
    return () => {
      clearTimeout(timer);
      unmount.resolve();
    };
  }, []);

  return status;
}
