import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { presentToast } from '@/stores/toasts';

/**
 * Wraps `action` for a press handler. Returns the handler and whether it is running. A rejection
 * is logged and shown as a toast with `failureMessage`.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): [runAction: (...args: Args) => Promise<void>, isRunning: boolean] {
  const { t } = useTranslation();
  const [runningCount, setRunningCount] = useState(0);

  async function runAction(...args: Args): Promise<void> {
    setRunningCount((count) => count + 1);
    try {
      await action(...args);
    } catch (error) {
      console.warn('Action failed', error);
      presentToast({ tone: 'error', message: failureMessage ?? t('common.errors.action') });
    } finally {
      setRunningCount((count) => count - 1);
    }
  }

  return [runAction, runningCount > 0];
}
