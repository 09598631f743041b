import {
  type ErrorCode,
  type FieldError,
  type FieldErrors,
  getFieldErrors,
} from '@derkenar/contract';
import type { ZodError } from 'zod';

interface RequestErrorOptions extends ErrorOptions {
  /** The code whose message the user sees, where it is more exact than that of `code`. */
  messageCode?: ErrorCode;
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

/** A refusal that reaches the client with the status and message of its code. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly messageCode: ErrorCode;
  readonly fields?: FieldErrors;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    options: RequestErrorOptions = {},
  ) {
    super(code, options);
    this.messageCode = options.messageCode ?? code;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** A fault that the operator can fix. Commands print its message without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

export function createFieldError(path: string, fieldError: FieldError): RequestError {
  return new RequestError('invalid_input', { fields: { [path]: fieldError } });
}

export function createInputError(error: ZodError): RequestError {
  return new RequestError('invalid_input', { fields: getFieldErrors(error) });
}

/** Returns `value`, or throws `not_found`. Absent and invisible items give the same error. */
export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new RequestError('not_found');
  return value;
}
