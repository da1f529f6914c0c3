import type { Account } from '@taperline/domain/accounts';
import { RequestError } from '@/services/http';
import { createMemorySyncServer } from '../support/memorySyncServer';

export const API_URL = 'http://localhost:4000';
export const SESSION_TOKEN = 'test-session-token';

export interface ApiRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Parsed JSON, or the `FormData` of an upload. */
  body: any;
}

/** Returns the JSON body, a `Response`, or undefined for 204. */
export type ApiHandler = (request: ApiRequest & { params: Record<string, string> }) => unknown;

/** Handlers by route, such as `GET /races/:id`. */
export type ApiHandlers = Record<string, ApiHandler>;

export function buildErrorResponse(status: number, code: string) {
  return new Response(JSON.stringify({ code, message: code }), { status });
}

function matchRoute(route: string, { method, path }: ApiRequest) {
  const pattern = route.replace(/:(\w+)/g, '(?<$1>[^/]+)');
  return new RegExp(`^${pattern}$`).exec(`${method} ${path}`);
}

async function dispatchRequest(handlers: ApiHandlers, request: ApiRequest) {
  const route = Object.keys(handlers).find((candidate) => matchRoute(candidate, request));
  if (!route) return buildErrorResponse(404, 'not_found');
  try {
    const params = { ...matchRoute(route, request)?.groups };
    const result = await handlers[route]({ ...request, params });
    if (result instanceof Response) return result;
    return new Response(JSON.stringify(result), { status: result === undefined ? 204 : 200 });
  } catch (error) {
    if (error instanceof RequestError && error.status)
      return buildErrorResponse(error.status, error.code);
    throw error;
  }
}

/** An in-memory API for one account. A test may change `account`, `handlers` and `isOffline`. */
export function createFakeApi({
  isPro = false,
  handlers,
}: {
  isPro?: boolean;
  handlers?: ApiHandlers;
}) {
  const account: Account = {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'athlete@example.com',
    createdAt: '2020-01-01T00:00:00.000Z',
    isPro,
    proExpiresAt: isPro ? '2100-01-01T00:00:00.000Z' : null,
    isEditor: false,
  };
  const syncServer = createMemorySyncServer({ isPro: () => account.isPro });
  const defaultHandlers: ApiHandlers = {
    'GET /health': () => ({}),
    'GET /me': () => account,
    'POST /me/entitlement': () => account,
    'POST /auth/session': () => ({ token: SESSION_TOKEN, user: account }),
    'DELETE /auth/session': () => undefined,
    'GET /connections': () => ({ connections: [] }),
    'GET /sync': ({ query }) => syncServer.pullRecords(query.since ?? null),
    'POST /sync': ({ body }) => syncServer.pushChanges(body.changes),
  };

  const api = {
    ...syncServer,
    account,
    handlers: { ...defaultHandlers, ...handlers },
    requests: [] as ApiRequest[],
    isOffline: false,

    async handleFetch(url: string, { method = 'GET', body }: RequestInit = {}) {
      if (api.isOffline) throw new TypeError('Network request failed');
      const { pathname, searchParams } = new URL(url);
      const request = {
        method,
        path: pathname,
        query: Object.fromEntries(searchParams),
        body: typeof body === 'string' ? JSON.parse(body) : body,
      };
      api.requests.push(request);
      return dispatchRequest(api.handlers, request);
    },
  };
  return api;
}
