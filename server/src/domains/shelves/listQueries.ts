import { idSchema, type Shelf, type ShelfItem, type ShelfSort } from '@derkenar/contract';
import { sql, type Expression } from 'kysely';
import { z } from 'zod';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Params,
  type Query,
} from '../../core/query';
import { getShelfCounts } from '../../policy/shelfEntry';
import { isShelfItemVisible, isUserContentVisible, isUserVisible } from '../../policy/visibility';
import { getShelfItemFields } from './queries';

type SortValue = string | number;

interface PageValues {
  viewerId: string;
  ownerId: string;
  shelves: readonly Shelf[];
  /** A `tsquery` for `shelf_items.search_words`. */
  wordQuery?: string;
  afterValue: SortValue;
  afterBookId: string;
}

type PageQuery = Query<PageValues, (ShelfItem & { sortValue: SortValue })[]>;

interface ShelfOrder {
  selectPage: PageQuery;
  selectMatchingPage: PageQuery;
  cursorSchema: z.ZodType<[SortValue, string]>;
  /** Sorts before every row. */
  firstCursor: [SortValue, string];
}

function defineShelfOrder(
  sortKey: Expression<SortValue>,
  direction: 'asc' | 'desc',
  valueSchema: z.ZodType<SortValue>,
): ShelfOrder {
  const isAscending = direction === 'asc';
  const definePageQuery = (isSearch: boolean): PageQuery =>
    defineQuery(params => {
      // OFFSET 0 makes a search start from the index of words.
      const entries = db
        .selectFrom('shelf_items')
        .selectAll()
        .$if(isSearch, query =>
          query.where(sql<boolean>`search_words @@ ${params.wordQuery}::tsquery`).offset(0),
        );
      // The page is chosen first, so that only its rows are joined and built.
      const page = db
        .selectFrom(entries.as('shelf_items'))
        .selectAll()
        .select(sql<SortValue>`${sortKey}`.as('sortValue'))
        .where('user_id', '=', params.ownerId)
        .where('shelf', '=', sql<string>`any(${params.shelves})`)
        .where(isShelfItemVisible(params.viewerId, 'shelf_items'))

        .where(
          sql`(${sortKey}, book_id)`,
          isAscending ? '>' : '<',
          sql`(${params.afterValue}, ${params.afterBookId})`,
        )
        .orderBy('sortValue', direction)
        .orderBy('book_id', direction)
        .limit(PAGE_QUERY_LIMIT);
      return db
        .selectFrom(page.as('shelf_items'))
        .innerJoin('books', 'books.id', 'shelf_items.book_id')
        .select(selectFields(getShelfItemFields(params.viewerId)))
        .select('sortValue')
        .orderBy('sortValue', direction)
        .orderBy('book_id', direction);
    });
  return {
    cursorSchema: z.tuple([valueSchema, idSchema]),
    firstCursor: [isAscending ? '' : 'infinity', '0'],
    selectPage: definePageQuery(false),
    selectMatchingPage: definePageQuery(true),
  };
}

function defineAlphabeticalOrder(sortKey: Expression<string>): ShelfOrder {
  return defineShelfOrder(
    sortKey,
    'asc',
    z.string().refine(value => !value.includes('\0')),
  );
}

// PostgreSQL has no year 0.
const FOUR_DIGIT_YEAR = /^[1-9]/;

/** Each sort key is that of an index. */
export const shelfOrders: Record<ShelfSort, ShelfOrder> = {
  updatedAt: defineShelfOrder(
    sql`shelf_items.updated_at`,
    'desc',
    z.iso.datetime({ precision: 3 }).regex(FOUR_DIGIT_YEAR),
  ),
  dateRead: defineShelfOrder(
    sql`coalesce(shelf_items.date_read, '1000-01-01')`,
    'desc',
    z.iso.date().regex(FOUR_DIGIT_YEAR),
  ),
  rating: defineShelfOrder(sql`coalesce(shelf_items.rating * 2, 0)`, 'desc', z.int()),
  title: defineAlphabeticalOrder(sql`shelf_items.sort_title`),
  author: defineAlphabeticalOrder(sql`shelf_items.sort_author`),
};

export const findShelfOwner = defineOptionalRowQuery(
  ({ viewerId, ownerId }: Params<{ viewerId: string; ownerId: string }>) =>
    db
      .selectFrom('users')
      .select([
        getShelfCounts(viewerId, 'users').as('counts'),
        isUserContentVisible(viewerId, 'users').as('isContentVisible'),
      ])
      .where('id', '=', ownerId)
      .where(isUserVisible(viewerId, 'users')),
);
