// Keeps each club book's stored progress and ratings equal to its members' shelves. Every refresh
// holds the row lock of the book's work, as `lockEditions` does, so the later of two sees the earlier.
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../core/database';
import type { Job } from '../../core/jobs';
import {
  lockClubWorks,
  lockJoinedClubs,
  lockPrivacy,
  lockWork,
  refreshClubBookRows,
  refreshMemberRows,
  refreshReaderWorkRows,
  refreshWorkRows,
} from './queries';

async function lockClubTotals(transaction: Transaction, clubIds: string[]): Promise<void> {
  const [lockedWorks, currentWorks] = await Promise.all([
    lockClubWorks(transaction, { clubIds }),
    lockClubWorks(transaction, { clubIds }),
  ]);
  // An edition can move to another work while the lock is awaited.
  if (!isDeepStrictEqual(lockedWorks, currentWorks)) await lockClubTotals(transaction, clubIds);
}

/** Call it after a change to the shelf entries or editions of the locked `workIds`. Without `userId` it covers every reader. */
export async function refreshWorkClubTotals(
  transaction: Transaction,
  workIds: string[],
  userId?: string,
): Promise<void> {
  await (userId
    ? refreshReaderWorkRows(transaction, { userId, workIds })
    : refreshWorkRows(transaction, { workIds }));
}

/** Call it after a change to a reader's membership or progress sharing in the locked `clubIds`. */
export async function refreshMemberClubTotals(
  transaction: Transaction,
  userId: string,
  clubIds: string[],
): Promise<void> {
  await Promise.all([lockPrivacy(transaction, { userId }), lockClubTotals(transaction, clubIds)]);
  await refreshMemberRows(transaction, { userId, clubIds });
}

/** Returns the clubs' ids. Call it before updating the `users` row: a membership change locks in that order. */
export async function lockReaderClubs(transaction: Transaction, userId: string): Promise<string[]> {
  return (await lockJoinedClubs(transaction, { userId })).map(club => club.id);
}

/** Call it after a change to `users.is_private`, which is the default of progress sharing. */
export async function refreshJoinedClubTotals(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await refreshMemberClubTotals(transaction, userId, await lockReaderClubs(transaction, userId));
}

/** Adds `userIds` to the totals of a new club book, whose work is locked. */
export async function refreshClubBookTotals(
  transaction: Transaction,
  clubBookId: string,
  userIds: string[],
): Promise<void> {
  await refreshClubBookRows(transaction, { clubBookId, userIds });
}

/** A trigger on `books.page_count` enqueues this job. */
export const refreshClubTotalsJob: Job<{ workId: string }> = {
  name: 'refresh_club_totals',
  run: ({ database }, { workId }) =>
    database.runTransaction(async transaction => {
      await lockWork(transaction, { workId });
      await refreshWorkClubTotals(transaction, [workId]);
    }),
};
