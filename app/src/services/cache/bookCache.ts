import {
  computeRatingAverage,
  RATING_STEP,
  type Book,
  type BookDetail,
  type ShelfEntry,
} from '@derkenar/contract';
import { defineUpdate, type CacheUpdate } from './cacheUpdate';
import { mapItems, type PagedData } from './pagedData';

export const bookKeys = {
  all: ['books'] as const,
  contributor: (id: string) => ['books', 'contributor', id] as const,
  publisher: (id: string) => ['books', 'publisher', id] as const,
  translations: ['books', 'translations'] as const,
  detail: (bookId: string) => ['books', 'detail', bookId] as const,
  libraryRows: ['books', 'libraryRows'] as const,
  /** Every paged query of `Book`. */
  lists: ['books', 'list'] as const,
  search: (text: string) => ['books', 'list', 'search', text] as const,
  credited: (role: string, id: string) => ['books', 'list', role, id] as const,
  editions: (bookId: string) => ['books', 'list', 'editions', bookId] as const,
};

/** Returns `book` with the viewer's entry replaced, and its rating totals changed to match. */
export function replaceShelfEntry(book: BookDetail, shelfEntry: ShelfEntry | null): BookDetail {
  const oldRating = book.shelfEntry?.rating ?? 0;
  const newRating = shelfEntry?.rating ?? 0;
  const ratingSum = book.ratingSum - oldRating + newRating;
  const ratingCount = book.ratingCount - Math.sign(oldRating) + Math.sign(newRating);
  const ratingAverage = computeRatingAverage(ratingSum, ratingCount);
  return {
    ...book,
    shelfEntry,
    viewerShelf: shelfEntry?.shelf ?? null,
    ratingSum,
    ratingCount,
    ratingAverage,
    ratingHistogram: book.ratingHistogram.map((count, index) => {
      const rating = (index + 1) * RATING_STEP;
      return count - Number(rating === oldRating) + Number(rating === newRating);
    }),
    // With several editions, only the server knows whether this reader is counted already.
    ...(book.editionCount === 1 && {
      workRatingAverage: ratingAverage,
      workRatingCount: ratingCount,
    }),
  };
}

export function updateBookRows(
  bookId: string,
  getFields: (book: Book) => Partial<Book>,
): CacheUpdate {
  return defineUpdate<PagedData<Book>>(bookKeys.lists, data =>
    mapItems(data, book => (book.id === bookId ? { ...book, ...getFields(book) } : book)),
  );
}
