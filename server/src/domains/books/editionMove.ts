import { sql } from 'kysely';
import type { Transaction } from '../../core/database';
import { defineRowQuery, type Params } from '../../core/query';
import { refreshWorkClubTotals } from '../clubTotals/service';
import { withAdjustedTotals } from './ratingTotals';

// Above this, one statement for all of a work's readers is usually faster than one for each.
export const MAX_REFRESHED_READER_COUNT = 20;

const selectEditionUsage = defineRowQuery(
  ({ bookIds }: Params<{ bookIds: string[] }>) => sql<{ userIds: string[]; isClubBook: boolean }>`
    select exists (select from club_books where book_id = any(${bookIds})) as "isClubBook",
      array(select user_id from shelf_items where book_id = any(${bookIds}) limit ${MAX_REFRESHED_READER_COUNT + 1}) as "userIds"`,
);

/**
 * Runs `move`, which moves `bookIds` or their shelf entries among the locked `workIds`, and updates
 * the rating and club totals. Unless a club reads a moved edition, only its readers' shares can change.
 */
export async function runEditionMove(
  transaction: Transaction,
  { workIds, bookIds }: { workIds: string[]; bookIds: string[] },
  move: () => Promise<unknown>,
): Promise<void> {
  const { userIds, isClubBook } = await selectEditionUsage(transaction, { bookIds });
  await (userIds.length > 0 ? withAdjustedTotals(transaction, { workIds, bookIds }, move) : move());
  if (isClubBook || userIds.length > MAX_REFRESHED_READER_COUNT)
    await refreshWorkClubTotals(transaction, workIds);
  else
    await Promise.all(userIds.map(userId => refreshWorkClubTotals(transaction, workIds, userId)));
}
