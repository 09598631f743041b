import { z } from 'zod';
import { MAX_PAGE_COUNT, TEXT_LIMITS, type TextKind } from '../limits';
import type { FieldErrorCode } from '../messages';
import { findTextViolation, normalizeText, toSingleLine } from '../text';

const MAX_BIGINT = '9223372036854775807';

/** Types the message of a schema's issue, which `getFieldErrors` reads back. */
export function withError(code: FieldErrorCode): { error: FieldErrorCode } {
  return { error: code };
}

/** An id in a request: a positive 64-bit integer in decimal. Clients treat it as opaque. */
export const idSchema = z
  .string()
  .regex(/^[1-9]\d{0,18}$/)
  .refine(id => id.length < MAX_BIGINT.length || id <= MAX_BIGINT);

/** Orders the ids of posts, comments, messages or notifications, oldest first. */
export function compareIds(first: string, second: string): number {
  return first.length - second.length || Number(first > second) - Number(first < second);
}

export const idParamsSchema = z.object({ id: idSchema });

export const idempotencyKeySchema = z.guid();

/** Names a queued write that the client cancelled without learning whether it was stored. */
export const retractionSchema = z.object({ idempotencyKey: idempotencyKeySchema });

/** An ISO 8601 instant in a response. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** An ISO 8601 instant in a request, with any offset. Gives it in UTC. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true, ...withError('invalid_date') })
  .overwrite(instant => new Date(instant).toJSON() ?? instant)
  .regex(/^2/);

/** A calendar date, `YYYY-MM-DD`. It never passes through a time zone. */
export const calendarDateSchema = z.iso
  .date(withError('invalid_date'))
  .refine(date => date >= '1900-01-01', withError('invalid_date'));

export const pageNumberSchema = z.int().min(1).max(MAX_PAGE_COUNT);

interface TextOptions {
  isRequired?: boolean;
  isSingleLine?: boolean;
}

/** Normalizes user text and checks it against the limit of `kind`. */
export function createTextSchema(
  kind: TextKind,
  { isRequired = true, isSingleLine = false }: TextOptions = {},
): z.ZodString {
  const max = TEXT_LIMITS[kind];
  return z
    .string(withError('required'))
    .overwrite(text => normalizeText(isSingleLine ? toSingleLine(text) : text))
    .superRefine((text, context) => {
      const violation = findTextViolation(text, kind, isRequired);
      if (violation) context.addIssue({ code: 'custom', message: violation, params: { max } });
    })
    .meta({ description: `At most ${max} grapheme clusters.` });
}

export const searchQuerySchema = createTextSchema('searchQuery', {
  isRequired: false,
  isSingleLine: true,
});

export const pageQuerySchema = z.object({ cursor: z.string().max(4000).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
