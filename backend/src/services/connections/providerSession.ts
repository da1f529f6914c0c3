import { findConnectionByGrant, type ActiveConnection } from '../../db/connections';
import type { ProviderClient, RunAuthorized } from '../../providers/providerClient';
import type { ServerContext } from '../context';
import { runRecordTransaction, type RecordTransaction } from '../recordTransaction';
import { createAuthorizedRunner } from './grants';

/** What a job needs to call a provider for one connection. */
export interface ProviderSession {
  context: ServerContext;
  connection: ActiveConnection;
  client: ProviderClient;
  runAuthorized: RunAuthorized;
}

/** Returns undefined if no connection uses `grantId` any more, or its provider has no keys. */
export async function openProviderSession(
  context: ServerContext,
  grantId: string,
): Promise<ProviderSession | undefined> {
  const connection = await findConnectionByGrant(context.database, grantId);
  const client = connection && context.providerClients[connection.provider];
  if (!client) return undefined;
  return {
    context,
    connection,
    client,
    runAuthorized: createAuthorizedRunner(context, client, grantId),
  };
}

/** Runs `operation` under the user's record lock, unless the athlete has disconnected meanwhile. */
export function runWhileConnected(
  { context, connection }: ProviderSession,
  operation: (transaction: RecordTransaction) => Promise<unknown>,
): Promise<void> {
  return runRecordTransaction(context.database, connection.userId, async (transaction) => {
    if (await findConnectionByGrant(transaction.database, connection.grantId)) {
      await operation(transaction);
    }
  });
}
