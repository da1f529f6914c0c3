import type { Connection, ConnectionStatus } from '@taperline/domain/connections';
import { PROVIDERS } from '@taperline/domain/records';
import { countActivities } from '../../db/activities';
import { listStoredConnections, type StoredConnection } from '../../db/connections';
import type { ServerContext } from '../context';
import { isBackingOff, isImportPending } from './scheduling';

type SyncState = Omit<Connection, 'provider' | 'isAvailable' | 'activityCount'>;

const DISCONNECTED_STATE: SyncState = {
  status: 'disconnected',
  isSyncing: false,
  lastSyncAt: null,
  errorCode: null,
  backoffUntil: null,
  failedActivityCount: 0,
};

function getStatus({ errorCode }: StoredConnection): ConnectionStatus {
  if (errorCode === 'unauthorized') return 'expired';
  return errorCode === null || errorCode === 'rate_limited' ? 'connected' : 'error';
}

function getSyncState(stored: StoredConnection | undefined): SyncState {
  if (!stored?.grantId) return DISCONNECTED_STATE;
  return {
    status: getStatus(stored),
    isSyncing: isImportPending(stored),
    lastSyncAt: stored.lastSyncAt?.toISOString() ?? null,
    errorCode: stored.errorCode,
    backoffUntil: isBackingOff(stored) ? stored.backoffUntil.toISOString() : null,
    failedActivityCount: Object.keys(stored.activityFailures).length,
  };
}

/** Returns an entry for every provider. It contains no token. */
export async function listConnections(
  { database, providerClients }: ServerContext,
  userId: string,
): Promise<Connection[]> {
  const storedConnections = await listStoredConnections(database, userId);
  return Promise.all(
    PROVIDERS.map(async (provider) => ({
      provider,
      isAvailable: providerClients[provider] !== undefined,
      activityCount: await countActivities(database, userId, provider),
      ...getSyncState(storedConnections.find((stored) => stored.provider === provider)),
    })),
  );
}
