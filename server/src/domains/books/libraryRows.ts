import type { BookSummary, LibraryRow } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../core/context';
import { defineQuery, selectFields, type Params } from '../../core/query';
import type { Viewer } from '../../core/session';
import {
  isShelfItemVisible,
  isUnmuted,
  isUserContentVisible,
  type IdExpression,
} from '../../policy/visibility';
import { getBookSummaryFields, isBookListed } from './fields';

type RowKind = LibraryRow['kind'];

const ROW_KINDS: RowKind[] = ['popular', 'clubs', 'followed_readers', 'top_rated'];
const ROW_LENGTH = 15;
const CLUB_COUNT = 100;
const FOLLOWEE_COUNT = 40;
const ENTRIES_PER_FOLLOWEE = 5;

/** Each query gives a row's `book_id` values and their `position`. */
function getRowQueries(viewerId: IdExpression): Record<RowKind, RawBuilder<unknown>> {
  return {
    popular: sql`
      select default_book_id as book_id, row_number() over (order by popularity desc, work_id) as position
      from work_search where tier = 0
      order by popularity desc, work_id`,
    clubs: sql`
      select book_id, row_number() over (order by count(*) desc, sum(member_count) desc, book_id) as position
      from (
        select current_book_id as book_id, member_count from clubs
        where is_listed and not is_archived and not is_hidden
          and (select ${isBookListed('books')} from books where id = current_book_id)
        order by member_count desc, id desc limit ${CLUB_COUNT}
      ) as largest_clubs
      group by book_id
      order by position`,
    followed_readers: sql`
      select entry.book_id, row_number() over (order by max(entry.updated_at) desc, entry.book_id) as position
      from (
        select followee_id from follows
        where follower_id = ${viewerId} and state = 'active' and ${isUnmuted(viewerId, sql`followee_id`)}
        order by id desc limit ${FOLLOWEE_COUNT}
      ) as followee
      cross join lateral (
        select book_id, updated_at from shelf_items
        where user_id = followee_id and shelf <> 'want' and ${isShelfItemVisible(viewerId, 'shelf_items')}
        order by updated_at desc limit ${ENTRIES_PER_FOLLOWEE}
      ) as entry
      where (select ${isUserContentVisible(viewerId, 'users')} from users where users.id = followee.followee_id)
      group by entry.book_id
      order by position`,
    // The order and the condition are those of works_top_rated_idx.
    top_rated: sql`
      select (select default_book_id from work_search where work_id = works.id) as book_id,
        row_number() over () as position
      from (
        select id from works where rating_count >= 2 and rating_sum >= 3.5 * rating_count
        order by (rating_sum + 15) / (rating_count + 5) desc, id limit ${ROW_LENGTH}
      ) as works`,
  };
}

const selectRowBooks = defineQuery(({ viewerId }: Params<{ viewerId: string }>) => {
  const entries = Object.entries(getRowQueries(viewerId)).map(
    ([kind, query]) => sql`select ${kind} as kind, * from (${query} limit ${ROW_LENGTH}) as ranked`,
  );
  return sql<BookSummary & { kind: RowKind }>`
    select kind, ${sql.join(selectFields(getBookSummaryFields('books')))}
    from (${sql.join(entries, sql` union all `)}) as entries
    join books on books.id = entries.book_id and ${isBookListed('books')}
    order by entries.position`;
});

/** Returns the non-empty rows, each with one edition of a work. */
export async function listLibraryRows(
  { database }: ServerContext,
  viewer: Viewer,
): Promise<LibraryRow[]> {
  const rowBooks = await selectRowBooks(database, { viewerId: viewer.id });
  return ROW_KINDS.map(kind => ({
    kind,
    books: rowBooks
      .filter(book => book.kind === kind)
      .filter(
        (book, index, books) => books.findIndex(({ workId }) => workId === book.workId) === index,
      ),
  })).filter(row => row.books.length > 0);
}
