import type { Provider } from '@taperline/domain/records';
import { isFuture } from 'date-fns/isFuture';
import { subMinutes } from 'date-fns/subMinutes';
import { HttpError } from '../../core/errors';
import {
  findStoredConnection,
  listDueConnections,
  updateConnection,
  type ActiveConnection,
  type StoredConnection,
} from '../../db/connections';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../db/jobs';
import type { ServerContext } from '../context';

/** After this time, an unfinished import is assumed to have crashed. */
const IMPORT_TIMEOUT_MIN = 20;

export function isBackingOff(
  connection: StoredConnection,
): connection is StoredConnection & { backoffUntil: Date } {
  return connection.backoffUntil !== null && isFuture(connection.backoffUntil);
}

export function isImportPending({ syncRequestedAt }: StoredConnection): boolean {
  return syncRequestedAt !== null && syncRequestedAt > subMinutes(new Date(), IMPORT_TIMEOUT_MIN);
}

export async function enqueueImport(database: Database, grantId: string): Promise<void> {
  await updateConnection(database, grantId, { syncRequestedAt: new Date() });
  await enqueueJob(database, 'importConnection', { grantId }, { jobKey: `import:${grantId}` });
}

/**
 * Enqueues an import unless one is pending or the connection is backing off. The back-off is kept
 * on the connection because enqueuing a job key again would erase a job's own delay.
 */
export async function requestImport(
  database: Database,
  connection: ActiveConnection,
): Promise<void> {
  if (isBackingOff(connection) || isImportPending(connection)) return;
  await enqueueImport(database, connection.grantId);
}

/** Throws a 409 unless the user has connected `provider`. */
export async function requestProviderImport(
  { database }: ServerContext,
  userId: string,
  provider: Provider,
): Promise<void> {
  const connection = await findStoredConnection(database, { userId, provider });
  if (!connection?.grantId) {
    throw new HttpError(409, 'not_connected', `${provider} is not connected.`);
  }
  await requestImport(database, { ...connection, grantId: connection.grantId });
}

export async function requestDueImports(database: Database): Promise<void> {
  for (const connection of await listDueConnections(database)) {
    await requestImport(database, connection);
  }
}
