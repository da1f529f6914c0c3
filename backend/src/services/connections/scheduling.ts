import { isFuture } from 'date-fns/isFuture';
import { subMinutes } from 'date-fns/subMinutes';
import {
  listDueConnections,
  updateConnection,
  type ActiveConnection,
  type StoredConnection,
} from '../../db/connections';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../db/jobs';

/** After this time, an unfinished import is taken to have ended with its process. */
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
 * Enqueues an import unless one is pending or the provider asked for a pause. The back-off is kept
 * on the connection because enqueuing a job key again would erase a job's own delay.
 */
export async function requestImport(
  database: Database,
  connection: ActiveConnection,
): Promise<void> {
  if (isBackingOff(connection) || isImportPending(connection)) return;
  await enqueueImport(database, connection.grantId);
}

export async function requestDueImports(database: Database): Promise<void> {
  for (const connection of await listDueConnections(database)) {
    await requestImport(database, connection);
  }
}
