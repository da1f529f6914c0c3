import { hasActivePro, type Account } from '@taperline/domain/accounts';
import type { RecordKind } from '@taperline/domain/records';
import {
  createKeyValueCache,
  createRecordStore,
  createReplica,
  type Database,
  type KeyValueCache,
  type RecordStore,
  type Replica,
} from '@/db';
import { useSession, type Session } from '@/stores/session';
import { useSyncStatus, type SyncStatus } from '@/stores/syncStatus';
import { fetchAccount } from './accountApi';
import { isConnectionError, type HttpClient } from './http';
import type { SessionManager } from './sessionManager';
import { createSyncEngine } from './sync/engine';
import { createSyncScheduler, type SyncScheduler } from './sync/scheduler';
import { createSyncTransport } from './sync/transport';

/** Everything that is scoped to one session of one account. */
export interface AccountServices {
  session: Session;
  http: HttpClient;
  store: RecordStore;
  cache: KeyValueCache;
  replica: Replica;
  sync: SyncScheduler;
  /** Stores the server's latest view of the account. */
  applyAccount(account: Account): Promise<void>;
}

export interface AccountServicesOptions {
  database: Database;
  sessionManager: SessionManager;
  session: Session;
  onRecordsChange: (kinds: ReadonlySet<RecordKind>) => Promise<void>;
}

function isProActive(): boolean {
  const { session } = useSession.getState();
  return session !== null && hasActivePro(session.account, new Date());
}

export function createAccountServices(options: AccountServicesOptions): AccountServices {
  const { database, sessionManager, session, onRecordsChange } = options;
  const ownerId = session.account.id;
  const getNowMs = (): number => Date.now();
  const http = sessionManager.createSessionClient(session);
  const cache = createKeyValueCache(database, ownerId);
  const store = createRecordStore({
    database,
    ownerId,
    getNowMs,
    isPro: isProActive,
    onWrite: handleWrite,
  });
  const replica = createReplica({ database, ownerId, onChange: handleChange });
  const transport = createSyncTransport(http);
  const engine = createSyncEngine({ replica, transport, getNowMs, onPullProgress: publishStatus });
  const sync = createSyncScheduler(runSync);

  function publishStatus(status: Partial<SyncStatus>): void {
    if (!session.signal.aborted) useSyncStatus.setState(status);
  }

  async function publishStoredStatus(): Promise<void> {
    const { hasCompletedPull } = await replica.readState();
    publishStatus({ hasCompletedPull, ...(await replica.countChanges()) });
  }

  async function handleChange(kinds: ReadonlySet<RecordKind>): Promise<void> {
    await onRecordsChange(kinds);
    await publishStoredStatus();
  }

  async function handleWrite(kinds: ReadonlySet<RecordKind>): Promise<void> {
    await handleChange(kinds);
    sync.requestSync();
  }

  async function applyAccount(account: Account): Promise<void> {
    const wasPro = isProActive();
    await sessionManager.updateAccount(session, account);
    if (wasPro || !isProActive()) return;
    await replica.retryRefusedChanges();
    sync.requestSync();
  }

  async function runSync(): Promise<void> {
    if (session.signal.aborted) return;
    publishStatus({ isSyncing: true });
    try {
      await publishStoredStatus();
      await engine.runSync();
      await applyAccount(await fetchAccount(http));
      const lastSyncedAt = new Date().toISOString();
      publishStatus({ isSyncing: false, hasFailed: false, isOnline: true, lastSyncedAt });
    } catch (error) {
      const isOnline = !isConnectionError(error);
      if (isOnline && !session.signal.aborted) console.warn('Sync failed', error);
      publishStatus({ isSyncing: false, hasFailed: true, isOnline });
      throw error;
    }
  }

  return { session, http, store, cache, replica, sync, applyAccount };
}
