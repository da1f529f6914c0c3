import { getLocalDate } from '@taperline/domain/dates';
import { useEffect } from 'react';
import type { AccountServices } from '@/services/accountServices';
import { refreshStoredSamples } from '@/services/activitySamples';
import { isConnectionError } from '@/services/http';
import { useSyncStatus } from '@/stores/syncStatus';

/** Brings the stored samples up to date after each sync, one refresh at a time. */
export function useSamplePrefetch(services: AccountServices): void {
  useEffect(() => {
    let queueTail = Promise.resolve();

    async function refreshSamples(): Promise<void> {
      const { signal } = services.session;
      try {
        if (!signal.aborted) await refreshStoredSamples(services, getLocalDate(new Date()));
      } catch (error) {
        if (!isConnectionError(error) && !signal.aborted)
          console.warn('Sample prefetch failed', error);
      }
    }

    return useSyncStatus.subscribe((status, previous) => {
      if (status.lastSyncedAt !== previous.lastSyncedAt) queueTail = queueTail.then(refreshSamples);
    });
  }, [services]);
}
