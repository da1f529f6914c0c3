import type { ConnectionErrorCode } from '@taperline/domain/connections';

/** `message` is logged, so it never contains a token or a response body. */
export class ProviderError extends Error {
  constructor(
    readonly code: ConnectionErrorCode,
    message: string,
    /** The wait that the provider asked for with a `rate_limited` error. */
    readonly retryAfterSec = 0,
  ) {
    super(message);
  }
}

export function hasProviderErrorCode(error: unknown, ...codes: ConnectionErrorCode[]): boolean {
  return error instanceof ProviderError && codes.includes(error.code);
}
