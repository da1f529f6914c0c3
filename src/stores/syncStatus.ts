import { create } from 'zustand';

export interface SyncStatus {
  /** Whether the API is reachable, by the latest network event or sync attempt. */
  isOnline: boolean;
  isSyncing: boolean;
  hasFailed: boolean;
  lastSyncedAt: string | null;
  pendingCount: number;
  refusedCount: number;
  /** Records stored by the current pull. */
  pulledCount: number;
  /** Records that the current pull has yet to fetch. */
  remainingCount: number;
  /** Null until it has been read from the database. */
  hasCompletedPull: boolean | null;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  isOnline: true,
  isSyncing: false,
  hasFailed: false,
  lastSyncedAt: null,
  pendingCount: 0,
  refusedCount: 0,
  pulledCount: 0,
  remainingCount: 0,
  hasCompletedPull: null,
}));
