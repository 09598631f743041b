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

const bookSchema = bookSummarySchema.extend({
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

const bookDetailSchema = bookSchema.extend({
  /** Ten counts: ratings of 0.5, 1, … 5 for this edition. */
  ratingHistogram: z.array(z.number()),
  /** Across the work's editions, with each reader's latest rating counted once. */
  workRatingAverage: z.number().nullable(),
  workRatingCount: z.number(),
  shelfEntry: shelfEntrySchema.nullable(),
});
export type BookDetail = z.infer<typeof bookDetailSchema>;

const libraryRowSchema = z.object({
  kind: z.enum(['popular', 'followed_readers', 'top_rated']),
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
    summary: 'Get an edition',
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
  getLibraryRows: {
    method: 'GET',
    path: '/library/rows',
    summary: 'Get the non-empty rows of covers shown before a search',
    response: z.object({ rows: z.array(libraryRowSchema) }),
  },
});
