import { sql } from 'kysely';
import type { Transaction } from '../../core/database';
import { defineQuery, type Params } from '../../core/query';
import type { Edition } from '../books/lookup';
import { withAdjustedTotals } from '../books/ratingTotals';
import { refreshWorkClubTotals } from '../clubTotals/service';

interface Move {
  sourceId: string;
  targetId: string;
  pageCount: number | null;
  /** Omitted: every reader. */
  userId?: string;
}

/**
 * For readers who have both editions. The later change decides the shelf, and the later rating stays.
 * Their readings get new ids in date order, since the newest gives `dateRead`.
 */
const combineEntries = defineQuery(
  ({ sourceId, targetId }: Params<Move>) => sql`
    with combined as (
      update shelf_items as target set
        shelf = case when source.updated_at > target.updated_at then source.shelf else target.shelf end,
        rating = case when source.rated_at > target.rated_at then source.rating else coalesce(target.rating, source.rating) end,
        rated_at = greatest(target.rated_at, source.rated_at),
        note = nullif(concat_ws(${'\n\n'}, target.note, nullif(source.note, target.note)), ''),
        current_page = coalesce(target.current_page, source.current_page),
        is_private = target.is_private or source.is_private,
        import_key = coalesce(target.import_key, source.import_key),
        created_at = least(target.created_at, source.created_at),
        updated_at = greatest(target.updated_at, source.updated_at)
      from shelf_items as source
      where source.book_id = ${sourceId} and target.book_id = ${targetId} and target.user_id = source.user_id
      returning target.user_id
    ), deleted as (
      delete from readings using combined
      where readings.user_id = combined.user_id and book_id in (${sourceId}, ${targetId}) returning readings.*
    )
    insert into readings (user_id, book_id, started_on, finished_on, outcome)
    select user_id, ${targetId}, started_on, finished_on, outcome from deleted
    order by outcome = 'in_progress', finished_on nulls first, id`,
);

const deleteCombinedEntries = defineQuery(
  ({ sourceId, targetId }: Params<Move>) => sql`
    delete from shelf_items as source using shelf_items as target
    where source.book_id = ${sourceId} and target.book_id = ${targetId} and target.user_id = source.user_id`,
);

/** Readings follow through their foreign key. */
const updateEntryBook = defineQuery(
  ({ sourceId, targetId, pageCount, userId }: Params<Move>) => sql`
    update shelf_items set book_id = ${targetId},
      current_page = case when current_page > ${pageCount} then ${pageCount} else current_page end
    where book_id = ${sourceId} and (user_id = ${userId}) is not false`,
);

/**
 * Moves every reader's entry to another edition, under `lockEditions`. With `userId` it moves only
 * that reader's, who must have no entry for `target`.
 */
export async function moveEntries(
  transaction: Transaction,
  source: Edition,
  target: Edition,
  userId?: string,
): Promise<void> {
  const move = { sourceId: source.id, targetId: target.id, pageCount: target.pageCount, userId };
  const workIds = [source.workId, target.workId];
  await withAdjustedTotals(
    transaction,
    userId ? { workIds, userId } : { workIds, bookIds: [source.id] },
    async () => {
      if (!userId)
        await Promise.all([
          combineEntries(transaction, move),
          deleteCombinedEntries(transaction, move),
        ]);
      await updateEntryBook(transaction, move);
    },
  );
  await refreshWorkClubTotals(transaction, workIds, userId);
}
