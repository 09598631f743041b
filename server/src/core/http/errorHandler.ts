import {
  ERROR_STATUSES,
  formatFieldErrors,
  getErrorMessage,
  type ErrorResponse,
  type Locale,
} from '@derkenar/contract';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database';
import { RequestError } from '../errors';
import { getRequestLocale } from './locale';

function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  // Fastify and its plugins give a 4xx statusCode to a request that they cannot read.
  const statusCode =
    error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (statusCode === 413) return new RequestError('payload_too_large');
  if (statusCode < 500) return new RequestError('malformed_request');
  return new RequestError(isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error', {
    cause: error,
  });
}

/** Returns what the client is told about any error, and logs the server's own faults. */
export function describeError(
  error: unknown,
  locale: Locale,
  logger: FastifyBaseLogger,
): { statusCode: number; body: ErrorResponse; retryAfterSeconds?: number } {
  const { code, messageCode, fields, retryAfterSeconds, cause } = toRequestError(error);
  const statusCode = ERROR_STATUSES[code];
  // A refusal past capacity or during shutdown has `retryAfterSeconds`, and is no fault.
  if (statusCode >= 500 && !retryAfterSeconds) logger.error({ err: cause, code }, 'request failed');
  const fieldMessages = fields && formatFieldErrors(fields, locale);
  const [firstMessage, ...otherMessages] = Object.values(fieldMessages ?? {});
  const message =
    firstMessage && otherMessages.length === 0
      ? firstMessage
      : getErrorMessage(messageCode, locale);
  return { statusCode, body: { code, message, fields: fieldMessages }, retryAfterSeconds };
}

/** Answers any error as `{ code, message, fields? }`, in the request's language. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, body, retryAfterSeconds } = describeError(
    error,
    getRequestLocale(request),
    request.log,
  );
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode).type('application/json; charset=utf-8').send(body);
}
