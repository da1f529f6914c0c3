import { INITIAL_IMPORT_DAY_COUNT, removesDataOnDisconnect } from '@taperline/domain/connections';
import type { Provider } from '@taperline/domain/records';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { encryptJson } from '../../core/encryption';
import {
  findStoredConnection,
  listStoredConnections,
  updateConnection,
  upsertConnection,
} from '../../db/connections';
import type { Database } from '../../db/database';
import { insertGrant } from '../../db/providerGrants';
import type { ProviderAuthorization } from '../../providers/providerClient';
import { removeActivities } from '../activityRemoval';
import type { ServerContext } from '../context';
import { runRecordTransaction } from '../recordTransaction';
import { releaseGrant } from './grants';
import { requestImport } from './scheduling';

// Linking and unlinking take the user's record lock, which orders them with running imports.

/** Connects or reconnects `provider`, and enqueues an import. It removes no activity. */
export function linkProvider(
  { database, settings }: ServerContext,
  userId: string,
  provider: Provider,
  { tokens, externalUserId }: ProviderAuthorization,
): Promise<void> {
  return runRecordTransaction(database, userId, async ({ database: transaction }) => {
    const previous = await findStoredConnection(transaction, { userId, provider });
    if (previous?.grantId) await releaseGrant(transaction, previous.grantId);

    const encryptedTokens = encryptJson(settings.secretKey, tokens);
    const grant = await insertGrant(transaction, { provider, externalUserId, encryptedTokens });
    const now = new Date();
    const connection = await upsertConnection(transaction, {
      userId,
      provider,
      grantId: grant.id,
      errorCode: null,
      activityFailures: {},
      importFrom: min([subDays(now, INITIAL_IMPORT_DAY_COUNT), previous?.importFrom ?? now]),
      nextSyncAt: now,
      syncRequestedAt: null,
    });
    await requestImport(transaction, connection);
  });
}

/** Disconnects at once. A job revokes the tokens at the provider. */
export function unlinkProvider(
  { database }: ServerContext,
  userId: string,
  provider: Provider,
): Promise<void> {
  return runRecordTransaction(database, userId, async (transaction) => {
    const connection = await findStoredConnection(transaction.database, { userId, provider });
    if (!connection?.grantId) return;

    if (removesDataOnDisconnect(provider)) {
      const { earliestStartTime } = await removeActivities(transaction, { provider });
      // Connecting again then imports as far back as what was removed.
      const importFrom = min([connection.importFrom, subDays(earliestStartTime ?? new Date(), 1)]);
      await updateConnection(transaction.database, connection.grantId, { importFrom });
    }
    await releaseGrant(transaction.database, connection.grantId);
  });
}

export async function releaseUserGrants(transaction: Database, userId: string): Promise<void> {
  for (const { grantId } of await listStoredConnections(transaction, userId)) {
    if (grantId) await releaseGrant(transaction, grantId);
  }
}
