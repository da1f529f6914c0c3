import { useState } from 'react';
import { reportActionFailure } from './actionToasts';

/**
 * Wraps `action` for a press handler. Returns the handler and whether it is running. A rejection
 * is logged and shown as a toast with `failureMessage`.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): [runAction: (...args: Args) => Promise<void>, isRunning: boolean] {
  const [runningCount, setRunningCount] = useState(0);

  async function runAction(...args: Args): Promise<void> {
    setRunningCount((count) => count + 1);
    try {
      await action(...args);
    } catch (error) {
      reportActionFailure(error, failureMessage);
    } finally {
      setRunningCount((count) => count - 1);
    }
  }

  return [runAction, runningCount > 0];
}
