import { pageNumberSchema, type SpoilerFields, type SpoilerInput } from '@derkenar/contract';
import { z } from 'zod';

/** A writer's mark: a page of their own edition, or with a null `page` the whole book. */
export const spoilerMarkSchema = z.object({ page: pageNumberSchema.nullable() });
export type SpoilerMark = z.infer<typeof spoilerMarkSchema>;

export const WHOLE_BOOK_MARK: SpoilerMark = { page: null };

export function toSpoilerInput(mark: SpoilerMark | null | undefined): SpoilerInput {
  return mark ? { isSpoiler: true, spoilerPage: mark.page } : {};
}

/** Returns the fields of an own item that the server has not stored yet. */
export function toSpoilerFields(mark: SpoilerMark | null | undefined): SpoilerFields {
  return {
    spoiler: mark ? { bookId: null, workId: null, page: mark.page, fraction: null } : null,
    spoilerPage: mark?.page ?? null,
  };
}
