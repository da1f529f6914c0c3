import * as yup from 'yup';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * A failed request. `code` is the server's, or `offline`, `timeout`, `cancelled` or
 * `invalid_response`. `status` is null when no usable response arrived.
 */
export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof RequestError && (error.code === 'offline' || error.code === 'timeout');
}

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Null and undefined values are omitted. */
  query?: Record<string, string | number | boolean | null | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as multipart, in place of `body`. */
  form?: FormData;
  /** Covers the response body too. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** A yup schema, or any validator with the same method. It throws when `value` does not match. */
export interface ResponseSchema<Body> {
  validateSync(value: unknown, options: { strict: true }): Body;
}

/** Every method rejects with a `RequestError`. */
export interface HttpClient {
  requestJson<Body>(request: HttpRequest & { schema: ResponseSchema<Body> }): Promise<Body>;
  /** Streams the response body. `timeoutMs` then limits the wait for each chunk. */
  requestChunks(request: HttpRequest, onChunk: (chunk: Uint8Array) => void): Promise<void>;
  /** For requests whose response has no body of interest. */
  send(request: HttpRequest): Promise<void>;
}

export interface HttpClientOptions {
  baseUrl: string;
  getToken?: () => string | null;
  /** Cancels every request of this client. */
  signal?: AbortSignal;
  /** Called on a 401, before the request rejects. */
  onUnauthorized?: (error: RequestError) => Promise<void> | void;
}

const errorBodySchema = yup.object({ code: yup.string().required(), message: yup.string() });

function buildUrl(baseUrl: string, { path, query = {} }: HttpRequest): string {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== null && value !== undefined) params.append(name, String(value));
  }
  const queryString = params.toString();
  return queryString ? `${baseUrl}${path}?${queryString}` : `${baseUrl}${path}`;
}

function buildRequestInit(
  { method = 'GET', body, form }: HttpRequest,
  token?: string | null,
): RequestInit {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  if (body === undefined) return { method, headers, body: form };
  headers['Content-Type'] = 'application/json';
  return { method, headers, body: JSON.stringify(body) };
}

function parseBody<Body>(text: string, schema: ResponseSchema<Body>, status: number): Body {
  try {
    return schema.validateSync(JSON.parse(text), { strict: true });
  } catch (error) {
    throw new RequestError(
      'invalid_response',
      `Unexpected ${status} response body: ${error}`,
      status,
    );
  }
}

export function createHttpClient({
  baseUrl,
  getToken,
  onUnauthorized,
  signal: clientSignal,
}: HttpClientOptions): HttpClient {
  /** Only the API's own error body counts as a 401: a proxy's or a captive portal's does not. */
  async function readError(response: Response): Promise<RequestError> {
    const { code, message } = parseBody(await response.text(), errorBodySchema, response.status);
    const error = new RequestError(code, message ?? code, response.status);
    if (response.status === 401) await onUnauthorized?.(error);
    return error;
  }

  async function performRequest<Body>(
    request: HttpRequest,
    readBody: (response: Response, restartTimeout: () => void) => Promise<Body>,
  ): Promise<Body> {
    const { path, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const signals = [clientSignal, request.signal].filter((signal) => signal !== undefined);
    const isCancelled = (): boolean => signals.some((signal) => signal.aborted);
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, timeoutMs);

    function restartTimeout(): void {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
    }

    for (const signal of signals) signal.addEventListener('abort', abortRequest);
    if (isCancelled()) abortRequest();
    try {
      const response = await fetch(buildUrl(baseUrl, request), {
        ...buildRequestInit(request, getToken?.()),
        signal: controller.signal,
      });
      if (!response.ok) throw await readError(response);
      return await readBody(response, restartTimeout);
    } catch (error) {
      if (error instanceof RequestError) throw error;
      if (isCancelled()) throw new RequestError('cancelled', `Request to ${path} was cancelled`);
      if (controller.signal.aborted) {
        throw new RequestError('timeout', `Request to ${path} exceeded ${timeoutMs} ms`);
      }
      throw new RequestError('offline', `Request to ${path} failed: ${error}`);
    } finally {
      clearTimeout(timer);
      for (const signal of signals) signal.removeEventListener('abort', abortRequest);
    }
  }

  return {
    requestJson: (request) =>
      performRequest(request, async (response) =>
        parseBody(await response.text(), request.schema, response.status),
      ),
    requestChunks: (request, onChunk) =>
      performRequest(request, async (response, restartTimeout) => {
        const reader = response.body?.getReader();
        if (!reader) throw new RequestError('invalid_response', 'The response has no body');
        for (let result = await reader.read(); !result.done; result = await reader.read()) {
          restartTimeout();
          onChunk(result.value);
        }
      }),
    send: (request) => performRequest(request, async () => undefined),
  };
}
