import type { Provider } from '@taperline/domain/records';
import { addMinutes } from 'date-fns/addMinutes';
import { decryptJson, encryptJson } from '../../core/encryption';
import { HttpError } from '../../core/errors';
import { generateToken, hashToken } from '../../core/secrets';
import { listAppRedirectUris } from '../../core/settings';
import { attachTicket, consumeTicket, insertConnectionAttempt } from '../../db/connectionAttempts';
import type { ProviderClient } from '../../providers/providerClient';
import type { ServerContext } from '../context';
import { linkProvider } from './linking';

export const ATTEMPT_LIFETIME_MIN = 20;

function getProviderClient({ providerClients }: ServerContext, provider: Provider): ProviderClient {
  const client = providerClients[provider];
  if (client) return client;
  throw new HttpError(409, 'provider_unavailable', `The server has no keys for ${provider}.`);
}

function getCallbackUrl({ settings }: ServerContext, provider: Provider): string {
  return `${settings.publicUrl}/connections/${provider}/callback`;
}

/** Returns the URL on this server that the app opens in a browser. */
export async function startAuthorization(
  context: ServerContext,
  userId: string,
  provider: Provider,
  redirectUri = 'taperline://connections',
): Promise<string> {
  const { database, settings } = context;
  getProviderClient(context, provider);
  if (!listAppRedirectUris(settings, 'connections').includes(redirectUri)) {
    throw new HttpError(400, 'invalid_redirect', 'redirectUri is not an allowed redirect.');
  }
  const state = generateToken();
  await insertConnectionAttempt(database, {
    stateHash: hashToken(state),
    userId,
    provider,
    redirectUri,
    expiresAt: addMinutes(new Date(), ATTEMPT_LIFETIME_MIN),
  });
  return `${settings.publicUrl}/connections/${provider}/authorize?state=${state}`;
}

export function buildConsentUrl(context: ServerContext, provider: Provider, state: string): string {
  const client = getProviderClient(context, provider);
  return client.buildAuthorizationUrl(getCallbackUrl(context, provider), state);
}

/**
 * Links nothing, because whoever opened the consent page may not be who started the attempt. It
 * stores `code` and returns the app's redirect URL with a ticket that only the starter can redeem.
 */
export async function issueTicket(
  { database, settings }: ServerContext,
  provider: Provider,
  { state = '', code }: { state?: string; code?: string },
): Promise<string> {
  const ticket = generateToken();
  const attempt = await attachTicket(
    database,
    { stateHash: hashToken(state), provider },
    { ticketHash: hashToken(ticket), encryptedCode: encryptJson(settings.secretKey, { code }) },
  );
  if (!attempt) {
    throw new HttpError(400, 'invalid_state', 'This link has expired or was already used.');
  }
  return `${attempt.redirectUri}?${code ? `ticket=${ticket}` : 'error=access_denied'}`;
}

export async function redeemTicket(
  context: ServerContext,
  userId: string,
  provider: Provider,
  ticket: string,
): Promise<void> {
  const attempt = await consumeTicket(context.database, hashToken(ticket));
  const stored =
    attempt?.encryptedCode &&
    decryptJson<{ code: string }>(context.settings.secretKey, attempt.encryptedCode);
  if (!stored || attempt.userId !== userId || attempt.provider !== provider) {
    throw new HttpError(400, 'invalid_ticket', "ticket is expired, used or another account's.");
  }

  const authorization = await getProviderClient(context, provider)
    .exchangeCode(stored.code, getCallbackUrl(context, provider))
    .catch((cause: unknown) => {
      throw new HttpError(502, 'provider_failed', `${provider} issued no tokens.`, { cause });
    });
  await linkProvider(context, userId, provider, authorization);
}
