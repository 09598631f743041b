// Shelves as a viewer sees them. A string argument is the alias of a table in the query.
import type { Shelf, ShelfEntry } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Fields } from '../core/query';
import { isShelfItemVisible, isUserContentVisible, type IdExpression } from './visibility';

/** For rows that `isShelfItemVisible` has filtered. */
export function getShelfEntryFields(
  viewerId: IdExpression,
  shelfItemAlias: string,
): Fields<ShelfEntry> {
  const shelfItem = sql.table(shelfItemAlias);
  return {
    shelf: sql`${shelfItem}.shelf`,
    rating: sql`${shelfItem}.rating`,
    dateRead: sql`${shelfItem}.date_read`,
    currentPage: sql`${shelfItem}.current_page`,
    isPrivate: sql`${shelfItem}.is_private`,
    note: sql`case when ${shelfItem}.user_id = ${viewerId} then ${shelfItem}.note end`,
    updatedAt: sql`${shelfItem}.updated_at`,
  };
}

/** Counts the entries that the viewer may see on each of a reader's shelves. */
export function getShelfCounts(
  viewerId: IdExpression,
  userAlias: string,
): RawBuilder<Record<Shelf, number>> {
  return sql`(
    select json_build_object(
      'read', count(*) filter (where counted_item.shelf = 'read'),
      'reading', count(*) filter (where counted_item.shelf = 'reading'),
      'want', count(*) filter (where counted_item.shelf = 'want'),
      'not_finished', count(*) filter (where counted_item.shelf = 'not_finished')
    )
    from shelf_items as counted_item
    where counted_item.user_id = ${sql.table(userAlias)}.id
      and ${isUserContentVisible(viewerId, userAlias)}
      and ${isShelfItemVisible(viewerId, 'counted_item')}
  )`;
}
