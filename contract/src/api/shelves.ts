import { z } from 'zod';
import { MAX_PAGE_COUNT } from '../limits';
import { bookSummarySchema } from './books';
import {
  calendarDateSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  searchQuerySchema,
  withError,
} from './common';
import { defineRoutes } from './route';
import { ratingSchema, shelfCountsSchema, shelfEntrySchema, shelfSchema } from './shelfEntry';

const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

/** `title` and `author` ascend in Turkish order; the others descend, with empty values last. */
export const SHELF_SORTS = ['updatedAt', 'dateRead', 'rating', 'title', 'author'] as const;
export type ShelfSort = (typeof SHELF_SORTS)[number];

const shelfItemSchema = shelfEntrySchema.extend({ book: bookSummarySchema });
export type ShelfItem = z.infer<typeof shelfItemSchema>;

const shelfPageSchema = createPageSchema(shelfItemSchema).extend({
  counts: shelfCountsSchema,
  notFinishedCount: z.number(),
});
export type ShelfPage = z.infer<typeof shelfPageSchema>;

function hasDateBegunAnywhere(date: string): boolean {
  return date <= new Date(Date.now() + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export const pastDateSchema = calendarDateSchema.refine(
  hasDateBegunAnywhere,
  withError('future_date'),
);

/** An omitted field keeps its value, and null clears it. */
const shelfChangeSchema = z.object({
  shelf: shelfSchema,
  /** Dates the reading that this change finishes, or else the newest finished one. */
  dateRead: pastDateSchema.nullish(),
  /** With `reading`, the first day of a reading that is not in progress yet. From Read, it starts a reread. */
  startedOn: pastDateSchema.optional(),
  currentPage: z.int().min(0).max(MAX_PAGE_COUNT).nullish(),
  isPrivate: z.boolean().optional(),
  note: createTextSchema('privateNote', { isRequired: false }).nullish(),
});
export type ShelfChange = z.infer<typeof shelfChangeSchema>;

const shelfQuerySchema = pageQuerySchema.extend({
  /** Omitted: the three shelves, without the entries that are `not_finished`. */
  shelf: shelfSchema.optional(),
  q: searchQuerySchema.optional(),
  sort: z.enum(SHELF_SORTS).default('updatedAt'),
});
export type ShelfQuery = z.output<typeof shelfQuerySchema>;

const bookIdParamsSchema = z.object({ bookId: idSchema });

export const shelfRoutes = defineRoutes({
  listShelf: {
    method: 'GET',
    path: '/shelf',
    summary: 'List the own shelves',
    query: shelfQuerySchema,
    response: shelfPageSchema,
  },
  listUserShelf: {
    method: 'GET',
    path: '/users/:id/shelf',
    summary: 'List a reader’s shelves',
    params: idParamsSchema,
    query: shelfQuerySchema,
    response: shelfPageSchema,
  },
  saveShelfItem: {
    method: 'PUT',
    path: '/shelf/:bookId',
    summary: 'Shelve or move a book',
    params: bookIdParamsSchema,
    body: shelfChangeSchema,
    response: shelfItemSchema,
  },
  /** 422 `already_shelved` if the reader has an entry for that edition. */
  changeEdition: {
    method: 'PUT',
    path: '/shelf/:bookId/edition',
    summary: 'Move an entry, with its rating, dates, note and reviews, to another edition',
    params: bookIdParamsSchema,
    /** A listed edition of the same work. An unlisted book's entry can move to any listed book. */
    body: z.object({ editionId: idSchema }),
    response: shelfItemSchema,
  },
  removeShelfItem: {
    method: 'DELETE',
    path: '/shelf/:bookId',
    summary: 'Remove a book and its rating from the shelves',
    params: bookIdParamsSchema,
  },
  rateBook: {
    method: 'PUT',
    path: '/books/:id/rating',
    summary: 'Rate a book and move it to Read',
    params: idParamsSchema,
    body: z.object({ rating: ratingSchema }),
    response: shelfItemSchema,
  },
  removeRating: {
    method: 'DELETE',
    path: '/books/:id/rating',
    summary: 'Remove a rating; the book stays on its shelf',
    params: idParamsSchema,
  },
});
