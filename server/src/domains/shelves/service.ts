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
import { refreshWorkClubTotals } from '../clubTotals/service';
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

/** Writes the rating of a locked edition, and the edition's and work's totals. */
async function storeRating(
  transaction: Transaction,
  userId: string,
  { id: bookId, workId, isRestricted }: Edition,
  rating: number | null,
): Promise<void> {
  const key = { userId, bookId };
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
  const { userId } = requestedKey;
  const edition = await lockEntryEdition(transaction, requestedKey);
  await storeRating(transaction, userId, edition, rating);
  await refreshWorkClubTotals(transaction, [edition.workId], userId);
  return { userId, bookId: edition.id };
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
    const { id, workId, pageCount, isRestricted } = await lockEntryEdition(transaction, {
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
    const [item] = await Promise.all([
      findShelfItem(transaction, key),
      refreshWorkClubTotals(transaction, [workId], viewer.id),
    ]);
    return requireFound(item);
  });
}

export function removeShelfItem(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const userId = viewer.id;
    const edition = await lockEntryEdition(transaction, { userId, bookId });
    await storeRating(transaction, userId, edition, null);
    await Promise.all([
      deleteShelfItem(transaction, { userId, bookId: edition.id }),
      refreshWorkClubTotals(transaction, [edition.workId], userId),
    ]);
  });
}
