import type { ConnectionErrorCode } from '@taperline/domain/connections';
import { ProviderError } from './providerError';
import { readJson } from './providerParsing';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 50 * 1024 * 1024;

const ERROR_CODES_BY_STATUS: Record<number, ConnectionErrorCode> = {
  401: 'unauthorized',
  403: 'missing_scope',
  429: 'rate_limited',
};

export interface ProviderRequest {
  url: string;
  method?: 'GET' | 'POST' | 'DELETE';
  query?: Record<string, string | number>;
  form?: Record<string, string>;
  accessToken?: string;
  headers?: Record<string, string>;
  redirect?: RequestRedirect;
  /** Statuses besides 2xx that the caller handles. */
  acceptedStatuses?: number[];
}

export interface ProviderResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

/** Recognizes the failures whose status alone is misleading. Returns undefined for the others. */
export type FailureClassifier = (
  response: ProviderResponse,
) => { code: ConnectionErrorCode; retryAfterSec?: number } | undefined;

async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) throw new Error(`body exceeds ${MAX_RESPONSE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function fetchResponse(request: ProviderRequest): Promise<ProviderResponse> {
  const { method, query = {}, form, accessToken, headers, redirect } = request;
  const url = new URL(request.url);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
  const response = await fetch(url, {
    method,
    redirect,
    headers: {
      'user-agent': 'Taperline',
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
    body: form && new URLSearchParams(form),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { status: response.status, headers: response.headers, body: await readBody(response) };
}

/** Rejects with a `ProviderError` on a network failure or an unaccepted status. */
export async function sendProviderRequest(
  request: ProviderRequest,
  classifyFailure?: FailureClassifier,
): Promise<ProviderResponse> {
  const [endpoint] = request.url.split('?');
  const response = await fetchResponse(request).catch((error: Error) => {
    throw new ProviderError(
      'unavailable',
      `Request to ${endpoint} failed: ${error.cause ?? error}`,
    );
  });
  const { status, headers } = response;
  if (status < 300 || request.acceptedStatuses?.includes(status)) return response;

  const failure = classifyFailure?.(response);
  throw new ProviderError(
    failure?.code ?? ERROR_CODES_BY_STATUS[status] ?? 'unavailable',
    `Request to ${endpoint} returned status ${status}`,
    failure?.retryAfterSec || Number(headers.get('retry-after')) || 0,
  );
}

/** Returns a function that GETs the JSON at a path under `apiUrl`. */
export function createJsonFetcher(
  apiUrl: string,
  classifyFailure: FailureClassifier,
): (accessToken: string, path: string, query?: ProviderRequest['query']) => Promise<unknown> {
  return async (accessToken, path, query) => {
    const request = { url: apiUrl + path, query, accessToken };
    return readJson((await sendProviderRequest(request, classifyFailure)).body);
  };
}
