import { errorResponseSchema, type ErrorCode } from '@derkenar/contract';
import type { AxiosError } from 'axios';
import { retryAfter } from 'axios-retry';

/** Failures for which the server sent no message. */
const CLIENT_ERROR_CODES = ['network_error', 'timeout', 'cancelled', 'invalid_response'] as const;
type ClientErrorCode = (typeof CLIENT_ERROR_CODES)[number];

interface ApiErrorDetails {
  code: ErrorCode | ClientErrorCode;
  message: string;
  status?: number;
  fields?: Record<string, string>;
  retryAfterMs?: number;
}

/** A failed request. Show it with `formatErrorMessage`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode | ClientErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  /** The server's message for each invalid field, keyed by its dotted path. */
  readonly fields: Record<string, string>;
  /** The `Retry-After` header, or 0. */
  readonly retryAfterMs: number;

  constructor({ code, message, status, fields = {}, retryAfterMs = 0 }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status ?? null;
    this.fields = fields;
    this.retryAfterMs = retryAfterMs;
  }

  /** True when the API itself answered, so that `message` is written for the reader. */
  get isFromServer(): boolean {
    return !CLIENT_ERROR_CODES.some(code => code === this.code);
  }

  /** True when the API refused the request and changed nothing, and a retry cannot succeed. */
  get isRefusal(): boolean {
    return this.isFromServer && this.status !== null && this.status < 500 && this.status !== 429;
  }

  /** The first field's message, which is more specific than `message`, or else `message`. */
  get detailMessage(): string {
    return Object.values(this.fields)[0] ?? this.message;
  }
}

/** Converts `error` without keeping a reference to it: its config holds the token and user text. */
export function convertAxiosError(error: AxiosError): ApiError {
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    const isCancelled = error.code === 'ERR_CANCELED';
    return new ApiError({
      code: isCancelled ? 'cancelled' : isTimeout ? 'timeout' : 'network_error',
      message: `Request received no response (${error.code})`,
    });
  }
  const { status, data } = error.response;
  const retryAfterMs = retryAfter(error);
  const body = errorResponseSchema.safeParse(data).data;
  if (body) return new ApiError({ ...body, code: body.code as ErrorCode, status, retryAfterMs });
  return new ApiError({
    code: 'invalid_response',
    message: `Response with status ${status} has no API error body`,
    status,
    retryAfterMs,
  });
}

/** True when the item is absent or not visible to the viewer. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}
