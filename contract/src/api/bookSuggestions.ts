import { z } from 'zod';
import { parseIsbn } from '../isbn';
import { MAX_PAGE_COUNT } from '../limits';
import { bookSummarySchema } from './books';
import {
  createPageSchema,
  createTextSchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  withError,
} from './common';
import { photoSchema } from './media';
import { defineRoutes } from './route';
import { userSummarySchema } from './users';

const MAX_NAME_COUNT = 20;

const titleSchema = createTextSchema('bookTitle', { isSingleLine: true });
const nameSchema = createTextSchema('catalogName', { isSingleLine: true });

/** What a reader or moderator can set on a book. Send null, not an empty string, for no value. */
export const bookFieldsSchema = z.object({
  /** An ISBN-10 or ISBN-13 in any usual spelling. */
  isbn13: z
    .string()
    .overwrite(isbn => parseIsbn(isbn) ?? isbn)
    .refine(isbn => parseIsbn(isbn) !== null, withError('invalid_isbn'))
    .nullable(),
  title: titleSchema,
  subtitle: titleSchema.nullable(),
  authors: z.array(nameSchema).max(MAX_NAME_COUNT),
  translators: z.array(nameSchema).max(MAX_NAME_COUNT),
  publisher: nameSchema.nullable(),
  year: z.int(withError('invalid_year')).min(1000).max(2100).nullable(),
  pageCount: z.int().min(1).max(MAX_PAGE_COUNT).nullable(),
  blurb: createTextSchema('blurb').nullable(),
});
export type BookFields = z.output<typeof bookFieldsSchema>;

/** An omitted field keeps its value, and null clears it. */
const bookChangesSchema = bookFieldsSchema.partial();

const bookWithBlurbSchema = bookSummarySchema.extend({ blurb: z.string().nullable() });

const suggestionInputSchema = z
  .object({
    idempotencyKey: idempotencyKeySchema,
    /** The book to edit. Omit it to suggest a missing book, which needs `fields.title`. */
    bookId: idSchema.nullish(),
    /** For an edit, values equal to the current ones are dropped; if nothing remains: 422 `no_changes`. */
    fields: bookChangesSchema,
    /** A photo from `POST /media`. It becomes the book's cover on approval. */
    coverMediaId: idSchema.nullish(),
  })
  .refine(input => Boolean(input.bookId ?? input.fields.title), {
    path: ['fields', 'title'],
    ...withError('required'),
  });
export type BookSuggestionInput = z.output<typeof suggestionInputSchema>;

const suggestionSchema = z.object({
  id: z.string(),
  kind: z.enum(['missing_book', 'edit']),
  /** A missing book that the catalogue turns out to hold is `approved` at once, with that book. */
  status: z.enum(['pending', 'approved', 'rejected']),
  userId: z.string().nullable(),
  user: userSummarySchema,
  bookId: z.string(),
  /** The current values. For a pending missing book, the unlisted book, which is usable at once. */
  book: bookWithBlurbSchema,
  /** The proposed values. */
  fields: bookWithBlurbSchema.omit({ id: true, workId: true, coverUrl: true }).partial(),
  /** The proposed cover, until the decision. */
  cover: photoSchema.nullable(),
  createdAt: instantSchema,
});
export type BookSuggestion = z.infer<typeof suggestionSchema>;

export const suggestionDecisionSchema = z.object({
  isApproved: z.boolean(),
  /** The moderator's corrections, applied over the proposed values. */
  fields: bookChangesSchema.optional(),
  /** False approves the values without the proposed cover. */
  acceptsCover: z.boolean().default(true),
  /** The reason for a rejection, which the reader sees. */
  reason: createTextSchema('reportNote', { isRequired: false }).nullish(),
  /** False leaves a rejected missing book visible to other readers. */
  hidesBook: z.boolean().default(true),
});
export type SuggestionDecision = z.output<typeof suggestionDecisionSchema>;

const similarBooksQuerySchema = z.object({
  title: createTextSchema('bookTitle', { isRequired: false, isSingleLine: true }).optional(),
  author: createTextSchema('catalogName', { isRequired: false, isSingleLine: true }).optional(),
  /** Ignored unless valid. */
  isbn: z.string().max(40).optional(),
});
export type SimilarBooksQuery = z.output<typeof similarBooksQuerySchema>;

const missingBookSchema = z.object({
  /** One of the readers' unlisted books. `saveBook` lists it, and it then absorbs the others. */
  book: bookWithBlurbSchema,
  /** Readers who suggested or imported it. */
  readerCount: z.number(),
});
export type MissingBook = z.infer<typeof missingBookSchema>;

export const bookSuggestionRoutes = defineRoutes({
  listSimilarBooks: {
    method: 'GET',
    path: '/book-suggestions/similar',
    summary: 'Find up to five catalogue books that seem to be the one being suggested',
    query: similarBooksQuerySchema,
    response: z.object({ books: z.array(bookSummarySchema) }),
  },
  createSuggestion: {
    method: 'POST',
    path: '/book-suggestions',
    summary: 'Suggest a missing book or an edit of a book',
    body: suggestionInputSchema,
    response: suggestionSchema,
  },
  listPendingSuggestions: {
    method: 'GET',
    path: '/moderation/book-suggestions',
    summary: 'List pending suggestions, oldest first',
    query: pageQuerySchema,
    response: createPageSchema(suggestionSchema).extend({ pendingCount: z.number() }),
  },
  /** 422 `already_decided`; 422 on `fields.isbn13` if an edit takes another book's ISBN. */
  decideSuggestion: {
    method: 'POST',
    path: '/moderation/book-suggestions/:id/decision',
    summary: 'Approve a suggestion, with corrections, or reject it',
    params: idParamsSchema,
    body: suggestionDecisionSchema,
    response: suggestionSchema,
  },
  listMissingBooks: {
    method: 'GET',
    path: '/moderation/missing-books',
    summary: 'List unlisted books, the most requested first',
    query: pageQuerySchema,
    response: createPageSchema(missingBookSchema),
  },
  saveBook: {
    method: 'PATCH',
    path: '/moderation/books/:id',
    summary: 'Correct a book, and list it if it is unlisted',
    params: idParamsSchema,
    body: z.object({ fields: bookChangesSchema }),
  },
});
