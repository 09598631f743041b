import { z } from 'zod';
import { createPageSchema, idParamsSchema, pageQuerySchema, searchQuerySchema } from './common';
import { defineRoutes } from './route';
import { shelfEntrySchema, shelfSchema } from './shelfEntry';

/** An edition as posts and shelves hold it. */
export const bookSummarySchema = z.object({
  id: z.string(),
  workId: z.string(),
  isbn13: z.string().nullable(),
  title: z.string(),
  subtitle: z.string().nullable(),
  authors: z.array(z.string()),
  translators: z.array(z.string()),
  publisher: z.string().nullable(),
  year: z.number().nullable(),
  pageCount: z.number().nullable(),
  coverUrl: z.string().nullable(),
});
export type BookSummary = z.infer<typeof bookSummarySchema>;

export const bookSchema = bookSummarySchema.extend({
  blurb: z.string().nullable(),
  ratingSum: z.number(),
  ratingCount: z.number(),
  ratingAverage: z.number().nullable(),
  source: z.enum(['import', 'user_suggestion', 'archive']),
  /** Listed editions of this book's work. */
  editionCount: z.number(),
  /** The viewer's shelf for this edition. */
  viewerShelf: shelfSchema.nullable(),
});
export type Book = z.infer<typeof bookSchema>;

/** A contributor or publisher, whose page `id` opens. */
export const catalogNameSchema = z.object({ id: z.string(), name: z.string() });

export const contributorRoleSchema = z.enum(['author', 'translator']);
export type ContributorRole = z.infer<typeof contributorRoleSchema>;

const bookDetailSchema = bookSchema.extend({
  /** False for a reader's book that no moderator has approved. It has no `contributors` or `publisherId`. */
  isListed: z.boolean(),
  /** True for an unlisted book that cannot be shown to other readers. */
  isRestricted: z.boolean(),
  /** Set for an unlisted book whose suggestion was rejected. Only its reader gets the reason. */
  rejection: z.object({ reason: z.string().nullable() }).nullable(),
  /** The authors, then the translators. */
  contributors: z.array(catalogNameSchema.extend({ role: contributorRoleSchema })),
  publisherId: z.string().nullable(),
  /** Ten counts: ratings of 0.5, 1, … 5 for this edition. */
  ratingHistogram: z.array(z.number()),
  /** Across the work's editions, with each reader's latest rating counted once. */
  workRatingAverage: z.number().nullable(),
  workRatingCount: z.number(),
  shelfEntry: shelfEntrySchema.nullable(),
});
export type BookDetail = z.infer<typeof bookDetailSchema>;

/** The editions of a work that have the same translators, with their ratings together. */
const translationSchema = z.object({
  translators: z.array(catalogNameSchema),
  editionCount: z.number(),
  ratingAverage: z.number().nullable(),
  ratingSum: z.number(),
  ratingCount: z.number(),
  /** Its most rated edition. */
  book: bookSummarySchema,
});
export type BookTranslation = z.infer<typeof translationSchema>;

const libraryRowSchema = z.object({
  kind: z.enum(['popular', 'clubs', 'followed_readers', 'top_rated']),
  books: z.array(bookSummarySchema),
});
export type LibraryRow = z.infer<typeof libraryRowSchema>;

export const bookRoutes = defineRoutes({
  searchBooks: {
    method: 'GET',
    path: '/books',
    summary: 'Search by title, author, translator or ISBN; one edition for each work',
    query: pageQuerySchema.extend({ q: searchQuerySchema }),
    response: createPageSchema(bookSchema),
  },
  getBook: {
    method: 'GET',
    path: '/books/:id',
    summary: 'Get an edition; a merged id gives the edition that absorbed it',
    params: idParamsSchema,
    response: bookDetailSchema,
  },
  listEditions: {
    method: 'GET',
    path: '/books/:id/editions',
    summary: 'List the editions of a book’s work',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(bookSchema),
  },
  listTranslations: {
    method: 'GET',
    path: '/books/:id/translations',
    summary: 'Compare the translations of a book’s work, the most rated first',
    params: idParamsSchema,
    response: z.object({ translations: z.array(translationSchema) }),
  },
  getLibraryRows: {
    method: 'GET',
    path: '/library/rows',
    summary: 'Get the non-empty rows of covers shown before a search',
    response: z.object({ rows: z.array(libraryRowSchema) }),
  },
});
