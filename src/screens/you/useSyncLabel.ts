import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/stores/syncStatus';

/** Returns the label of the highest-priority sync state. */
export function useSyncLabel(): string {
  const { t } = useTranslation();
  return useSyncStatus(({ refusedCount, pendingCount, isOnline, hasFailed, lastSyncedAt }) => {
    if (refusedCount > 0) return t('sync.refusedCount', { count: refusedCount });
    if (pendingCount > 0) return t('sync.waiting', { count: pendingCount });
    if (!isOnline) return t('sync.offline');
    if (hasFailed) return t('sync.notSynced');
    return t(lastSyncedAt ? 'sync.upToDate' : 'sync.syncing');
  });
}
