import { pageNumberSchema, type SpoilerFields, type SpoilerInput } from '@derkenar/contract';
import { z } from 'zod';

/** A writer's mark: a page of their own edition, or with a null `page` the whole book. */
export const spoilerMarkSchema = z.object({ page: pageNumberSchema.nullable() });
export type SpoilerMark = z.infer<typeof spoilerMarkSchema>;

export const WHOLE_BOOK_MARK: SpoilerMark = { page: null };

export function toSpoilerInput(mark: SpoilerMark | null | undefined): SpoilerInput {
  return mark ? { isSpoiler: true, spoilerPage: mark.page } : {};
}

export function getSpoilerMark({ spoiler }: SpoilerFields): SpoilerMark | null {
  return spoiler && { page: spoiler.page };
}

export function isSameMark(
  left: SpoilerMark | null | undefined,
  right: SpoilerMark | null | undefined,
): boolean {
  return left?.page === right?.page;
}

/** Returns the input of an edit. An unchanged mark is omitted, so that it keeps its edition. */
export function toSpoilerEdit(
  previous: SpoilerMark | null | undefined,
  next: SpoilerMark | null | undefined,
): SpoilerInput {
  return isSameMark(previous, next) ? {} : { isSpoiler: false, ...toSpoilerInput(next) };
}

/** Returns the fields of an own item that the server has not stored yet. */
export function toSpoilerFields(mark: SpoilerMark | null | undefined): SpoilerFields {
  return {
    spoiler: mark ? { bookId: null, workId: null, page: mark.page, fraction: null } : null,
    spoilerPage: mark?.page ?? null,
  };
}
