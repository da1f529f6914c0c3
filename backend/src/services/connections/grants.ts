import { decryptJson, encryptJson } from '../../core/encryption';
import { updateConnection } from '../../db/connections';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../db/jobs';
import {
  deleteGrant,
  findGrant,
  listActiveGrantIds,
  updateGrant,
  type ProviderGrant,
} from '../../db/providerGrants';
import type { ProviderTokens } from '../../providers/oauth';
import type { ProviderClient, RunAuthorized } from '../../providers/providerClient';
import { hasProviderErrorCode, ProviderError } from '../../providers/providerError';
import type { ServerContext } from '../context';

const EXPIRY_MARGIN_MS = 60_000;

function decryptTokens(
  { settings }: ServerContext,
  grant: ProviderGrant | undefined,
): ProviderTokens {
  const tokens = grant && decryptJson<ProviderTokens>(settings.secretKey, grant.encryptedTokens);
  if (tokens) return tokens;
  throw new ProviderError('unauthorized', 'The grant was deleted or encrypted under another key');
}

/**
 * Refresh tokens can be single-use. The row lock admits one refresh at a time across processes,
 * and the new pair is committed before any request uses it.
 */
function replaceAccessToken(
  context: ServerContext,
  client: ProviderClient,
  grantId: string,
  staleAccessToken: string,
): Promise<string> {
  return context.database.transaction().execute(async (transaction) => {
    const stored = decryptTokens(
      context,
      await findGrant(transaction, grantId, { forUpdate: true }),
    );
    if (stored.accessToken !== staleAccessToken) return stored.accessToken;

    const tokens = await client.refreshTokens(stored.refreshToken);
    const encryptedTokens = encryptJson(context.settings.secretKey, tokens);
    await updateGrant(transaction, grantId, { encryptedTokens });
    return tokens.accessToken;
  });
}

/** Refreshes only just before a request, because unused refreshes fill Wahoo's token quota. */
export function createAuthorizedRunner(
  context: ServerContext,
  client: ProviderClient,
  grantId: string,
): RunAuthorized {
  return async (sendRequest) => {
    const { accessToken, expiresAtMs } = decryptTokens(
      context,
      await findGrant(context.database, grantId),
    );
    if (expiresAtMs > Date.now() + EXPIRY_MARGIN_MS) {
      try {
        return await sendRequest(accessToken);
      } catch (error) {
        if (!hasProviderErrorCode(error, 'unauthorized')) throw error;
      }
    }
    return sendRequest(await replaceAccessToken(context, client, grantId, accessToken));
  };
}

/** Detaches a grant from its connection, and enqueues its revocation. */
export async function releaseGrant(transaction: Database, grantId: string): Promise<void> {
  await updateConnection(transaction, grantId, {
    grantId: null,
    nextSyncAt: null,
    activityFailures: {},
  });
  await updateGrant(transaction, grantId, { releasedAt: new Date() });
  await enqueueJob(transaction, 'revokeGrant', { grantId });
}

/** Rejects while the provider is unavailable, so that the job is retried. */
export async function revokeGrant(context: ServerContext, grantId: string): Promise<void> {
  const { database, providerClients } = context;
  const grant = await findGrant(database, grantId);
  if (!grant) return;

  const client = providerClients[grant.provider];
  // A provider revokes all of an athlete's tokens, which would break a newer connection.
  const hasActiveGrant = (await listActiveGrantIds(database, grant)).length > 0;
  if (client && !hasActiveGrant) {
    const runAuthorized = createAuthorizedRunner(context, client, grantId);
    await runAuthorized(client.revokeAccess).catch((error: unknown) => {
      const isAlreadyRevoked = hasProviderErrorCode(error, 'unauthorized');
      if (!isAlreadyRevoked) throw error;
    });
  }
  await deleteGrant(database, grantId);
}
