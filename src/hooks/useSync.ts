import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { RefreshState } from '@/components/common';
import { isConnectionError } from '@/services/http';
import type { SyncScheduler } from '@/services/sync/scheduler';
import { useSyncStatus } from '@/stores/syncStatus';
import { presentToast } from '@/stores/toasts';
import { useAccount } from './useServices';

export function useIsOnline(): boolean {
  return useSyncStatus((status) => status.isOnline);
}

/** Syncs on mount, on return to the app and on reconnect, and at intervals in the foreground. */
export function useSyncTriggers(sync: SyncScheduler): void {
  useEffect(() => {
    sync.resume();
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') sync.resume();
      else sync.pause();
    });
    return () => {
      subscription.remove();
      sync.pause();
    };
  }, [sync]);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const isOnline = isConnected && isInternetReachable;
        if (isOnline === null) return;
        if (isOnline && !useSyncStatus.getState().isOnline) sync.requestSync();
        useSyncStatus.setState({ isOnline });
        onlineManager.setOnline(isOnline);
      }),
    [sync],
  );
}

export function usePullToRefresh(): RefreshState {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setRefreshing(true);
    try {
      await sync.synchronize();
    } catch (error) {
      presentToast({
        tone: 'error',
        message: t(isConnectionError(error) ? 'sync.offlineToast' : 'sync.failedToast'),
      });
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh: refreshRecords };
}
