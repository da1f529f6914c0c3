import { ACCOUNT_DELETED_CODE } from '@taperline/domain/accounts';

interface HttpErrorOptions extends ErrorOptions {
  /** The path of the invalid input, such as `race.disciplines.0.km`. */
  field?: string;
  retryAfterSec?: number;
}

/** An expected failure. The client receives `statusCode` with `{code, message, field?}`. */
export class HttpError extends Error {
  readonly field?: string;
  readonly retryAfterSec?: number;

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options: HttpErrorOptions = {},
  ) {
    super(message, options);
    this.field = options.field;
    this.retryAfterSec = options.retryAfterSec;
  }
}

export class AccountDeletedError extends HttpError {
  constructor() {
    super(401, ACCOUNT_DELETED_CODE, 'The account was deleted.');
  }
}

export class InvalidFieldError extends HttpError {
  constructor(field: string, message: string) {
    super(400, 'invalid_request', message, { field });
  }
}
