import { connectionSchema, type Connection } from '@taperline/domain/connections';
import type { Provider } from '@taperline/domain/records';
import * as yup from 'yup';
import type { AccountServices } from './accountServices';
import { isConnectionError, type HttpClient } from './http';

const CACHE_KEY = 'connections';

// The server calls the provider while it redeems a ticket.
const REDEEM_TIMEOUT_MS = 60_000;

const listSchema = yup.object({ connections: yup.array(connectionSchema).defined() });
const startSchema = yup.object({ authorizationUrl: yup.string().required() });

export interface ConnectionList {
  connections: Connection[];
  isFromCache: boolean;
}

export async function fetchConnections(http: HttpClient): Promise<Connection[]> {
  return (await http.requestJson({ path: '/connections', schema: listSchema })).connections;
}

/** Falls back to the cached list when offline. */
export async function loadConnections({
  http,
  cache,
  sync,
}: AccountServices): Promise<ConnectionList> {
  const cached = await cache.read<Connection[]>(CACHE_KEY);
  try {
    const connections = await fetchConnections(http);
    if (JSON.stringify(connections) !== JSON.stringify(cached)) {
      await cache.write(CACHE_KEY, connections);
      // A changed status means that the server may have added or removed activities.
      sync.requestSync();
    }
    return { connections, isFromCache: false };
  } catch (error) {
    if (cached && isConnectionError(error)) return { connections: cached, isFromCache: true };
    throw error;
  }
}

/** Returns the URL of the provider's consent page. */
export async function startConnection(
  http: HttpClient,
  provider: Provider,
  redirectUri: string,
): Promise<string> {
  const { authorizationUrl } = await http.requestJson({
    method: 'POST',
    path: `/connections/${provider}/start`,
    body: { redirectUri },
    schema: startSchema,
  });
  return authorizationUrl;
}

export function redeemTicket(http: HttpClient, provider: Provider, ticket: string): Promise<void> {
  const path = `/connections/${provider}/redeem`;
  return http.send({ method: 'POST', path, body: { ticket }, timeoutMs: REDEEM_TIMEOUT_MS });
}

export function requestImport(http: HttpClient, provider: Provider): Promise<void> {
  return http.send({ method: 'POST', path: `/connections/${provider}/sync` });
}

export function deleteConnection(http: HttpClient, provider: Provider): Promise<void> {
  return http.send({ method: 'DELETE', path: `/connections/${provider}` });
}
