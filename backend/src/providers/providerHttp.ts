import type { ConnectionErrorCode } from '@taperline/domain/connections';
import type * as yup from 'yup';
import { toJsonSchema } from '../core/jsonSchema';
import { describeValidationErrors, jsonAjv } from '../core/validation';
import { ProviderError } from './providerError';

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

export function readJson(body: Buffer | string): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ProviderError('invalid_response', 'The body is not JSON');
  }
}

/** Returns a function that validates a value against `schema` or throws `invalid_response`. */
export function compileParser<Schema extends yup.AnySchema>(
  schema: Schema,
): (value: unknown) => yup.InferType<Schema> {
  const validate = jsonAjv.compile<yup.InferType<Schema>>(toJsonSchema(schema));
  return (value) => {
    if (validate(value)) return value;
    const { message } = describeValidationErrors(validate.errors, 'body');
    throw new ProviderError('invalid_response', `Unexpected provider data: ${message}`);
  };
}

/** Parses a header such as `200,2000`. An absent or empty entry is NaN. */
export function readNumberList(headers: Headers, name: string): number[] {
  return (headers.get(name) ?? '').split(',').map(Number.parseFloat);
}
