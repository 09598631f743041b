import type { z } from 'zod';
import type { ErrorCode } from '../errors';
import type { Locale } from '../locale';
import * as en from './en';
import * as tr from './tr';

const MESSAGES = { tr, en };

export type FieldErrorCode = keyof typeof tr.fieldMessages;
export interface FieldError {
  code: FieldErrorCode;
  max?: number;
  word?: string;
}
/** Errors keyed by the field's dotted path. */
export type FieldErrors = Record<string, FieldError>;

export function getErrorMessage(code: ErrorCode, locale: Locale): string {
  return MESSAGES[locale].errorMessages[code];
}

function isFieldErrorCode(value: string): value is FieldErrorCode {
  return value in tr.fieldMessages;
}

/** Returns the first error of each field. Schemas give a `FieldErrorCode` as an issue's message. */
export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    const max: unknown =
      issue.code === 'custom'
        ? issue.params?.max
        : issue.code === 'too_big'
          ? issue.maximum
          : undefined;
    fieldErrors[issue.path.join('.') || 'body'] ??= {
      code: isFieldErrorCode(issue.message) ? issue.message : 'invalid_value',
      max: typeof max === 'number' ? max : undefined,
    };
  }
  return fieldErrors;
}

/** Returns the user's message for each field, for a form or an error response. */
export function formatFieldErrors(
  fieldErrors: FieldErrors,
  locale: Locale,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([path, { code, max, word = '' }]) => [
      path,
      MESSAGES[locale].fieldMessages[code]
        .replace('{max}', max?.toLocaleString(locale) ?? '')
        .replace('{word}', () => word),
    ]),
  );
}
