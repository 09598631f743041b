import {
  bookSummarySchema,
  clubReferenceSchema,
  ratingSchema,
  type BookSummary,
  type PostKind,
} from '@derkenar/contract';
import { z } from 'zod';
import type { LocalPhoto } from '../photos/preparePhoto';
import { WHOLE_BOOK_MARK } from '../spoilerMark';

const pageFieldSchema = z.object({ page: z.number().nullable() });
const quotationSchema = pageFieldSchema.extend({ text: z.string() });
export type Quotation = z.infer<typeof quotationSchema>;

export const EMPTY_QUOTATION: Quotation = { text: '', page: null };

/** It has no length or page limits: a draft keeps invalid input too. */
export const draftFieldsSchema = z.object({
  text: z.string(),
  quotation: quotationSchema.nullable(),
  spoilerMark: pageFieldSchema.nullable(),
  book: bookSummarySchema.nullable(),
  rating: ratingSchema.nullable(),
  /** The audience; null for a public post. */
  club: clubReferenceSchema.nullable(),
  /** The draft was started as a review, so it cannot be shared without a book and a rating. */
  requiresRating: z.boolean().optional(),
});

/** What the Composer edits and submits. */
export type PostDraft = z.infer<typeof draftFieldsSchema> & {
  photos: (LocalPhoto & { altText: string })[];
};

export function getDraftKind({ quotation, rating, requiresRating }: PostDraft): PostKind {
  if (quotation) return 'quotation';
  return rating !== null || requiresRating ? 'review' : 'text';
}

/** True when the draft has text or a photo. A book or an audience alone is not worth keeping. */
export function hasDraftContent({ text, quotation, photos }: PostDraft): boolean {
  return photos.length > 0 || `${text}${quotation?.text ?? ''}`.trim() !== '';
}

/** Returns `draft` with `book`. The rating and the marked page of another edition do not carry over. */
export function replaceBook(draft: PostDraft, book: BookSummary | null): PostDraft {
  if (book?.id === draft.book?.id) return draft;
  return { ...draft, book, rating: null, spoilerMark: draft.spoilerMark && WHOLE_BOOK_MARK };
}
