import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError, InvalidFieldError } from '../core/errors';
import { describeValidationErrors } from '../core/validation';
import { isConnectionError } from '../db/database';

const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) {
    const rootName = error.validationContext ?? 'request';
    const { field, message } = describeValidationErrors(error.validation, rootName);
    return new InvalidFieldError(field, message);
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(
      statusCode,
      CODES_BY_STATUS[statusCode] ?? 'invalid_request',
      error.message,
    );
  }
  if (isConnectionError(error)) {
    return new HttpError(503, 'unavailable', 'The service is unavailable. Try again shortly.');
  }
  return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
}

/** Logs a server-side failure, sets the reply's status and headers, and returns what to report. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): HttpError {
  const httpError = toHttpError(error);
  if (httpError.statusCode >= 500) reply.log.error({ err: error }, 'Request failed');
  if (httpError.retryAfterSec) reply.header('retry-after', httpError.retryAfterSec);
  reply.code(httpError.statusCode);
  return httpError;
}

export function sendJsonError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, field } = prepareErrorReply(error, reply);
  reply.send({ code, message, field });
}
