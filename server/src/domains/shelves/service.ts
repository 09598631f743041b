import type { ShelfChange, ShelfItem } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { createFieldError, requireFound } from '../../core/errors';
import type { Viewer } from '../../core/session';
import { requireBook } from '../books/lookup';
import { applyRatingChange, lockWorkOfBook } from '../books/ratingTotals';
import {
  clearRating,
  deleteShelfItem,
  selectShelfItem,
  selectWorkRatings,
  upsertDateRead,
  upsertRating,
  upsertShelfItem,
  type ShelfItemKey,
} from './queries';

/** Sets a rating, which moves the book to Read, or removes it. The totals change with it. */
export async function changeRating(
  transaction: Transaction,
  key: ShelfItemKey,
  rating: number | null,
): Promise<void> {
  const { workId } = requireFound(await lockWorkOfBook(transaction, key));
  const workRatings = await selectWorkRatings(transaction, { userId: key.userId, workId });
  const previousRating = workRatings.find(row => row.bookId === key.bookId)?.rating ?? null;
  const otherEditionRating = workRatings.find(row => row.bookId !== key.bookId)?.rating ?? null;
  await Promise.all([
    rating === null ? clearRating(transaction, key) : upsertRating(transaction, { ...key, rating }),
    applyRatingChange(
      transaction,
      { id: key.bookId, previous: previousRating, next: rating },
      { id: workId, previous: workRatings[0]?.rating ?? null, next: rating ?? otherEditionRating },
    ),
  ]);
}

export function rateBook(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
  rating: number,
): Promise<ShelfItem> {
  const key = { userId: viewer.id, bookId };
  return database.runTransaction(async transaction => {
    await changeRating(transaction, key, rating);
    return selectShelfItem(transaction, key);
  });
}

export function removeRating(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
): Promise<void> {
  return database.runTransaction(transaction =>
    changeRating(transaction, { userId: viewer.id, bookId }, null),
  );
}

export function saveShelfItem(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
  change: ShelfChange,
): Promise<ShelfItem> {
  const key = { userId: viewer.id, bookId };
  const { dateRead, currentPage } = change;
  return database.runTransaction(async transaction => {
    const { pageCount } = await requireBook(transaction, bookId);
    if (pageCount && currentPage && currentPage > pageCount) {
      throw createFieldError('currentPage', { code: 'page_out_of_range', max: pageCount });
    }
    await upsertShelfItem(transaction, {
      ...key,
      ...change,
      keepsCurrentPage: currentPage === undefined,
    });
    if (dateRead !== undefined) await upsertDateRead(transaction, { ...key, dateRead });
    return selectShelfItem(transaction, key);
  });
}

export function removeShelfItem(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
): Promise<void> {
  const key = { userId: viewer.id, bookId };
  return database.runTransaction(async transaction => {
    await changeRating(transaction, key, null);
    await deleteShelfItem(transaction, key);
  });
}
