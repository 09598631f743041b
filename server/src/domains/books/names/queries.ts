import {
  MAX_COUNTED_EDITIONS,
  PAGE_SIZE,
  type Book,
  type Contributor,
  type ContributorRole,
  type Publisher,
} from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import { matchesWordVector } from '../../../core/prefixSearch';
import {
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Params,
  type Query,
} from '../../../core/query';
import { getBookFields, getEditionOrder, isBookListed } from '../fields';
import { defineRatedQuery, type RatedRow } from '../ratedQuery';

// A search ranks this many matches by length, which puts a name that was typed in full first.
const MAX_RANKED_NAME_COUNT = 2000;

export interface NameQueries<Item> {
  findById: Query<{ id: string }, Item | undefined>;
  selectMatches: Query<{ prefixQuery: string }, Item[]>;
}

function defineNameQueries<Item>(
  tableName: 'contributors' | 'publishers',
  countColumn: RawBuilder<unknown>,
): NameQueries<Item> {
  const table = sql.table(tableName);
  return {
    findById: defineOptionalRowQuery(
      ({ id }) => sql<Item>`
        select id, name, ${countColumn} from ${table} as named
        where id = (select coalesce(merged_into_id, id) from ${table} where id = ${id})`,
    ),
    selectMatches: defineQuery(
      ({ prefixQuery }) => sql<Item>`
        with matches as materialized (
          select id, name from ${table}
          where ${matchesWordVector(sql`to_tsvector('simple', name_key)`, prefixQuery)} and merged_into_id is null
        )
        select id, name, ${countColumn} from (
          select * from (select * from matches limit ${MAX_RANKED_NAME_COUNT}) as ranked
          order by length(name), id limit ${PAGE_SIZE}
        ) as named`,
    ),
  };
}

function countRows(source: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(select count(*)::int from (select from ${source} limit ${MAX_COUNTED_EDITIONS}) as counted)`;
}

function countContributions(role: ContributorRole): RawBuilder<number> {
  return countRows(sql`book_contributors where contributor_id = named.id and role = ${role}`);
}

export const contributorQueries = defineNameQueries<Contributor>(
  'contributors',
  sql`json_build_object('author', ${countContributions('author')}, 'translator', ${countContributions('translator')}) as "editionCounts"`,
);

export const publisherQueries = defineNameQueries<Publisher>(
  'publishers',
  sql`${countRows(sql`books where publisher_id = named.id and ${isBookListed('books')}`)} as "editionCount"`,
);

export interface BookPageValues {
  viewerId: string;
  id: string;
  role?: ContributorRole;
  offset: number;
}

/** `selectIds` gives the list's book ids in order. */
function defineBookPage(
  selectIds: (params: Params<BookPageValues>) => RawBuilder<unknown>,
): Query<BookPageValues, Book[]> {
  return defineRatedQuery(
    params => sql<RatedRow<Book>>`
      select ${sql.join(selectFields(getBookFields(params.viewerId)))}
      from unnest(array(${selectIds(params)} limit ${PAGE_QUERY_LIMIT} offset ${params.offset}))
        with ordinality as page (book_id, position)
      join books on books.id = page.book_id
      order by page.position`,
  );
}

export const selectPublisherBooks = defineBookPage(
  ({ id }) =>
    sql`select id from books where publisher_id = ${id} and ${isBookListed('books')} order by year desc nulls last, id`,
);

function getContributedBooks({ id, role }: Params<BookPageValues>): RawBuilder<unknown> {
  return sql`book_contributors join books on books.id = book_id
    where contributor_id = ${id} and role = ${role} and ${isBookListed('books')}`;
}

/** Reads all of a contributor's editions, to put the works with most ratings and editions first. */
export const selectRankedContributorBooks = defineBookPage(
  params => sql`
    select (array_agg(books.id order by ${getEditionOrder('books')}))[1] from ${getContributedBooks(params)}
    group by work_id order by sum(rating_count) desc, count(*) desc, work_id`,
);

/** Reads only the page: each work's last added edition, the last added first. */
export const selectRecentContributorBooks = defineBookPage(
  params => sql`
    select book_id from ${getContributedBooks(params)} and not exists (
      select from books as later
      where later.work_id = books.work_id and later.id > books.id and ${isBookListed('later')} and ${params.id} = any(array(
        select contributor_id from book_contributors where book_id = later.id and role = ${params.role}
      )) offset 0
    )
    order by book_id desc`,
);
