import type { ShelfChange, ShelfItem } from '@derkenar/contract';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../core/query';
import { getShelfEntryFields } from '../../policy/shelfEntry';
import type { IdExpression } from '../../policy/visibility';
import { getBookSummaryFields } from '../books/fields';

export interface ShelfItemKey {
  userId: string;
  bookId: string;
}

export function getShelfItemFields(viewerId: IdExpression): Fields<ShelfItem> {
  return {
    ...getShelfEntryFields(viewerId, 'shelf_items'),
    book: jsonBuildObject(getBookSummaryFields('books')),
  };
}

export const findShelfItem = defineOptionalRowQuery(({ userId, bookId }: Params<ShelfItemKey>) =>
  db
    .selectFrom('shelf_items')
    .innerJoin('books', 'books.id', 'shelf_items.book_id')
    .select(selectFields(getShelfItemFields(userId)))
    .where('shelf_items.user_id', '=', userId)
    .where('shelf_items.book_id', '=', bookId),
);

export const upsertShelfItem = defineQuery(
  (
    params: Params<ShelfItemKey & ShelfChange & { keepsCurrentPage: boolean; keepsNote: boolean }>,
  ) =>
    db
      .insertInto('shelf_items')
      .values({
        user_id: params.userId,
        book_id: params.bookId,
        shelf: params.shelf,
        current_page: params.currentPage,
        note: sql`nullif(${params.note}, '')`,
        is_private: sql`coalesce(${params.isPrivate}, false)`,
      })
      .onConflict(conflict =>
        conflict.columns(['user_id', 'book_id']).doUpdateSet({
          shelf: params.shelf,
          current_page: sql`case when ${params.keepsCurrentPage} then shelf_items.current_page else excluded.current_page end`,
          note: sql`case when ${params.keepsNote} then shelf_items.note else excluded.note end`,
          is_private: sql`coalesce(${params.isPrivate}, shelf_items.is_private)`,
          updated_at: sql`now()`,
        }),
      ),
);

export const deleteShelfItem = defineQuery(({ userId, bookId }: Params<ShelfItemKey>) =>
  db.deleteFrom('shelf_items').where('user_id', '=', userId).where('book_id', '=', bookId),
);

/** A reader's ratings of a work's editions, latest first. */
export const selectWorkRatings = defineQuery(
  ({ userId, workId }: Params<{ userId: string; workId: string }>) =>
    db
      .selectFrom('books')
      .innerJoin('shelf_items', 'shelf_items.book_id', 'books.id')
      .select(['books.id as bookId', 'shelf_items.rating'])
      .where('books.work_id', '=', workId)
      .where('shelf_items.user_id', '=', userId)
      .where('shelf_items.rating', 'is not', null)
      .orderBy('shelf_items.rated_at', 'desc')
      .orderBy('books.id', 'desc'),
);

/** `isPrivate` applies to a new entry only. */
export const upsertRating = defineQuery(
  ({
    userId,
    bookId,
    rating,
    isPrivate,
  }: Params<ShelfItemKey & { rating: number; isPrivate: boolean }>) => {
    // clock_timestamp() follows the order in which transactions took the work's lock; now() does not.
    const columns = {
      shelf: 'read',
      rating,
      rated_at: sql<string>`clock_timestamp()`,
      updated_at: sql<string>`now()`,
    };
    return db
      .insertInto('shelf_items')
      .values({ ...columns, user_id: userId, book_id: bookId, is_private: isPrivate })
      .onConflict(conflict => conflict.columns(['user_id', 'book_id']).doUpdateSet(columns));
  },
);

export const clearRating = defineQuery(({ userId, bookId }: Params<ShelfItemKey>) =>
  db
    .updateTable('shelf_items')
    .set({ rating: null, rated_at: null, updated_at: sql`now()` })
    .where('user_id', '=', userId)
    .where('book_id', '=', bookId)
    .where('rating', 'is not', null),
);
