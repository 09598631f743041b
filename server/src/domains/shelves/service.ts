import type { ShelfChange, ShelfItem } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { RequestError, requireFound } from '../../core/errors';
import type { Viewer } from '../../core/session';
import {
  assertEditionVisible,
  assertPageInBook,
  lockEditions,
  type Edition,
} from '../books/lookup';
import { applyRatingChange } from '../books/ratingTotals';
import {
  clearRating,
  deleteShelfItem,
  findShelfItem,
  selectWorkRatings,
  upsertRating,
  upsertShelfItem,
  type ShelfItemKey,
} from './queries';
import { recordReading } from './readings/service';

async function lockEntryEdition(
  transaction: Transaction,
  { userId, bookId }: ShelfItemKey,
): Promise<Edition> {
  const [edition] = await lockEditions(transaction, [bookId]);
  await assertEditionVisible(transaction, edition, userId);
  return edition;
}

/**
 * Sets a rating, which moves the book to Read, or removes it. The totals change with it. Returns the
 * entry's key, which differs from `requestedKey` for a merged book.
 */
export async function changeRating(
  transaction: Transaction,
  requestedKey: ShelfItemKey,
  rating: number | null,
): Promise<ShelfItemKey> {
  const { id: bookId, workId, isRestricted } = await lockEntryEdition(transaction, requestedKey);
  const key = { userId: requestedKey.userId, bookId };
  const workRatings = await selectWorkRatings(transaction, { userId: key.userId, workId });
  const previousRating = workRatings.find(row => row.bookId === key.bookId)?.rating ?? null;
  const otherEditionRating = workRatings.find(row => row.bookId !== key.bookId)?.rating ?? null;
  await Promise.all([
    rating === null
      ? clearRating(transaction, key)
      : upsertRating(transaction, { ...key, rating, isPrivate: isRestricted }),
    applyRatingChange(
      transaction,
      { id: key.bookId, previous: previousRating, next: rating },
      { id: workId, previous: workRatings[0]?.rating ?? null, next: rating ?? otherEditionRating },
    ),
  ]);
  return key;
}

export function rateBook(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
  rating: number,
): Promise<ShelfItem> {
  return database.runTransaction(async transaction => {
    const key = await changeRating(transaction, { userId: viewer.id, bookId }, rating);
    return requireFound(await findShelfItem(transaction, key));
  });
}

export async function removeRating(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
): Promise<void> {
  await database.runTransaction(transaction =>
    changeRating(transaction, { userId: viewer.id, bookId }, null),
  );
}

export function saveShelfItem(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
  change: ShelfChange,
): Promise<ShelfItem> {
  const { currentPage } = change;
  return database.runTransaction(async transaction => {
    const { id, pageCount, isRestricted } = await lockEntryEdition(transaction, {
      userId: viewer.id,
      bookId,
    });
    const key = { userId: viewer.id, bookId: id };
    if (isRestricted && change.isPrivate === false) throw new RequestError('book_restricted');
    assertPageInBook({ pageCount }, currentPage, 'currentPage');
    await recordReading(transaction, key, change, () =>
      upsertShelfItem(transaction, {
        ...key,
        ...change,
        ...(isRestricted && { isPrivate: true }),
        keepsCurrentPage: currentPage === undefined,
        keepsNote: change.note === undefined,
      }),
    );
    return requireFound(await findShelfItem(transaction, key));
  });
}

export function removeShelfItem(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const key = await changeRating(transaction, { userId: viewer.id, bookId }, null);
    await deleteShelfItem(transaction, key);
  });
}
