import {
  ERROR_STATUSES,
  formatFieldErrors,
  getErrorMessage,
  type ErrorResponse,
} from '@derkenar/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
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

/** Answers any error as `{ code, message, fields? }`, in the request's language. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, fields, retryAfterSeconds, cause } = toRequestError(error);
  const statusCode = ERROR_STATUSES[code];
  if (statusCode >= 500) request.log.error({ err: cause, code }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);

  const locale = getRequestLocale(request);
  const fieldMessages = fields && formatFieldErrors(fields, locale);
  const [firstMessage, ...otherMessages] = Object.values(fieldMessages ?? {});
  const body: ErrorResponse = {
    code,
    message:
      firstMessage && otherMessages.length === 0 ? firstMessage : getErrorMessage(code, locale),
    fields: fieldMessages,
  };
  reply.code(statusCode).type('application/json; charset=utf-8').send(body);
}
