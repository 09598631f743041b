import { findTextViolation, normalizeText, TEXT_LIMITS, type TextKind } from '@derkenar/contract';
import { createFieldError } from '../core/errors';

declare const validatedTextBrand: unique symbol;

/** Text that other readers may be shown. Every query that stores user text requires this type. */
export type ValidatedText = string & { readonly [validatedTextBrand]: true };

/** Checks text that other readers will see, and throws an error for the field at `path`. */
export function validateText(text: string, kind: TextKind, path: string): ValidatedText {
  const normalizedText = normalizeText(text);
  const violation = findTextViolation(normalizedText, kind, false);
  if (violation) throw createFieldError(path, { code: violation, max: TEXT_LIMITS[kind] });
  return normalizedText as ValidatedText;
}
