import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../core/database';
import { defineQuery, type Params } from '../../core/query';
import { runEditionMove } from '../books/editionMove';
import type { Edition } from '../books/lookup';
import { withAdjustedTotals } from '../books/ratingTotals';
import { refreshWorkClubTotals } from '../clubTotals/service';

interface Move {
  sourceId: string;
  targetId: string;
  pageCount: number | null;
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
function buildEntryUpdate({ sourceId, targetId, pageCount }: Params<Move>): RawBuilder<unknown> {
  return sql`
    update shelf_items set book_id = ${targetId},
      current_page = case when current_page > ${pageCount} then ${pageCount} else current_page end
    where book_id = ${sourceId}`;
}

const updateAllEntries = defineQuery(buildEntryUpdate);

const updateReaderEntry = defineQuery(
  (params: Params<Move & { userId: string }>) =>
    sql`${buildEntryUpdate(params)} and user_id = ${params.userId}`,
);

function buildMove(source: Edition, target: Edition): Move {
  return { sourceId: source.id, targetId: target.id, pageCount: target.pageCount };
}

/** Moves every reader's entry to another edition, under `lockEditions`. */
export function moveEntries(
  transaction: Transaction,
  source: Edition,
  target: Edition,
): Promise<void> {
  const move = buildMove(source, target);
  const scope = { workIds: [source.workId, target.workId], bookIds: [source.id] };
  return runEditionMove(transaction, scope, () =>
    Promise.all([
      combineEntries(transaction, move),
      deleteCombinedEntries(transaction, move),
      updateAllEntries(transaction, move),
    ]),
  );
}

/** Like `moveEntries`, for one reader, who must have no entry for `target`. */
export async function moveReaderEntry(
  transaction: Transaction,
  source: Edition,
  target: Edition,
  userId: string,
): Promise<void> {
  const workIds = [source.workId, target.workId];
  await withAdjustedTotals(transaction, { workIds, userId }, () =>
    updateReaderEntry(transaction, { ...buildMove(source, target), userId }),
  );
  await refreshWorkClubTotals(transaction, workIds, userId);
}
