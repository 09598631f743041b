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
import { matchesBookSearch } from '../books/fields';
import { shelfItemFields } from './queries';

type SortValue = string | number;

interface PageValues {
  viewerId: string;
  ownerId: string;
  shelves: readonly Shelf[];
  prefixQuery: string | null;
  afterValue: SortValue;
  afterBookId: string;
}

interface ShelfOrder {
  selectPage: Query<PageValues, (ShelfItem & { sortValue: SortValue })[]>;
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
  return {
    cursorSchema: z.tuple([valueSchema, idSchema]),
    firstCursor: [isAscending ? '' : 'infinity', '0'],
    selectPage: defineQuery(params => {
      // The page is chosen first, so that only its rows are joined and built.
      const page = db
        .selectFrom('shelf_items')
        .selectAll()
        .select(sql<SortValue>`${sortKey}`.as('sortValue'))
        .where('user_id', '=', params.ownerId)
        .where('shelf', '=', sql<string>`any(${params.shelves})`)
        .where(isShelfItemVisible(params.viewerId, 'shelf_items'))
        .where(
          sql<boolean>`(${params.prefixQuery}::tsquery is null or ${selectFromBook(matchesBookSearch('books', params.prefixQuery))})`,
        )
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
        .select(selectFields(shelfItemFields))
        .select('sortValue')
        .orderBy('sortValue', direction)
        .orderBy('book_id', direction);
    }),
  };
}

function selectFromBook<Value>(expression: Expression<Value>): Expression<Value> {
  return sql`(select ${expression} from books where books.id = shelf_items.book_id)`;
}

function defineAlphabeticalOrder(text: Expression<string | null>): ShelfOrder {
  return defineShelfOrder(
    sql`(${selectFromBook(sql`left(coalesce(${text}, ''), 100)`)} collate "tr-x-icu")`,
    'asc',
    z.string().refine(value => !value.includes('\0')),
  );
}

// PostgreSQL has no year 0.
const FOUR_DIGIT_YEAR = /^[1-9]/;

export const shelfOrders: Record<ShelfSort, ShelfOrder> = {
  updatedAt: defineShelfOrder(
    sql`shelf_items.updated_at`,
    'desc',
    z.iso.datetime({ precision: 3 }).regex(FOUR_DIGIT_YEAR),
  ),
  dateRead: defineShelfOrder(
    sql`coalesce(${shelfItemFields.dateRead}, '1000-01-01')`,
    'desc',
    z.iso.date().regex(FOUR_DIGIT_YEAR),
  ),
  rating: defineShelfOrder(sql`coalesce(shelf_items.rating * 2, 0)`, 'desc', z.int()),
  title: defineAlphabeticalOrder(sql`books.title`),
  author: defineAlphabeticalOrder(sql`books.author_names[1]`),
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
