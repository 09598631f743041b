import { createTextSchema } from '@derkenar/contract';
import type { ZodString } from 'zod';
import { formatErrorMessage } from '../api/errorMessage';

export const altTextSchema = createTextSchema('altText', { isRequired: false });

/** Checks text as it is typed. Blank required text is invalid, but has no `errorMessage`. */
export function validateText(
  schema: ZodString,
  text: string,
): { isValid: boolean; errorMessage: string | undefined } {
  const { error } = schema.safeParse(text);
  return {
    isValid: !error,
    errorMessage: error && text.trim() !== '' ? formatErrorMessage(error) : undefined,
  };
}
