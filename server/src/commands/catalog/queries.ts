import { sql } from 'kysely';
import type { Executor } from '../../core/database';
import {
  db,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Params,
  type Query,
} from '../../core/query';
import { getBookSummaryFields, isBookListed } from '../../domains/books/fields';
import type { BookValues } from './record';

export interface StoredBook extends BookValues {
  id: string;
  workId: string;
  moderatedFields: string[];
}

export interface StoredWork {
  id: string;
  mergedIntoId: string | null;
  matchKey: string | null;
  givenNames: string;
  qualifier: string;
}

const { coverUrl: _coverUrl, ...bookFields } = getBookSummaryFields('books');
const storedBooks = db.selectFrom('books').select(
  selectFields<StoredBook>({
    ...bookFields,
    blurb: sql`blurb`,
    moderatedFields: sql`moderated_fields`,
  }),
);

export const selectBooksByIsbns = defineQuery(({ isbns }: Params<{ isbns: string[] }>) =>
  storedBooks.where('isbn13', '=', sql<string>`any(${isbns})`),
);

export const selectBooksByEditionKeys = defineQuery(({ keys }: Params<{ keys: string[] }>) =>
  storedBooks
    .innerJoin('edition_keys', 'edition_keys.book_id', 'books.id')
    .select('edition_key as editionKey')
    .where('edition_key', '=', sql<string>`any(${keys})`)
    .orderBy('edition_key')
    .orderBy('book_id'),
);

export const lockBooks = defineQuery(({ ids }: Params<{ ids: string[] }>) =>
  storedBooks.where('books.id', '=', sql<string>`any(${ids})`).forNoKeyUpdate(),
);

export const lockWorks = defineQuery(
  ({ ids }: Params<{ ids: string[] }>) =>
    sql`select from works where id = any(${ids}) order by id for no key update`,
);

export const selectWorksByKeys = defineQuery(({ keys }: Params<{ keys: string[] }>) =>
  db
    .selectFrom('works')
    .select([
      'id',
      'merged_into_id as mergedIntoId',
      'match_key as matchKey',
      'given_names as givenNames',
      'qualifier',
    ])
    .where('match_key', '=', sql<string>`any(${keys})`),
);

/** `works` is a JSON array of `StoredWork`. */
export const updateWorkDetails = defineQuery(
  ({ works }: Params<{ works: string }>) => sql`
    update works set given_names = merged."givenNames", qualifier = merged.qualifier
    from json_to_recordset(${works}) as merged (id bigint, "givenNames" text, qualifier text)
    where works.id = merged.id and (works.given_names, works.qualifier) <> (merged."givenNames", merged.qualifier)`,
);

export const updateEditionCounts = defineQuery(
  ({ ids }: Params<{ ids: string[] }>) => sql`
    update works
    set edition_count = (select count(*) from books where work_id = works.id and ${isBookListed('books')})
    where id = any(${ids})`,
);

/** A plan commits its works before their books. A rerun finds them again only by their match key. */
export const clearAbandonedEditionCounts = defineQuery(
  () => sql`
    update works set edition_count = 0
    where match_key is null and edition_count > 0
      and not exists (select from books where work_id = works.id)`,
);

/** `rows` is a JSON array of `books` rows. */
export const updateBooks = defineQuery(({ rows }: Params<{ rows: string }>) => {
  const assignments = [
    'isbn13',
    'title',
    'subtitle',
    'author_names',
    'translator_names',
    'publisher_id',
    'publisher_name',
    'year',
    'page_count',
    'blurb',
    'search_words',
  ].map(column => sql`${sql.ref(column)} = merged.${sql.ref(column)}`);
  return sql`
    with updated as (
      update books set ${sql.join(assignments)}
      from json_populate_recordset(null::books, ${rows}) as merged
      where books.id = merged.id returning books.id
    )
    delete from book_contributors where book_id = any(array(select id from updated))`;
});

export const insertEditionKeys = defineQuery(
  ({ keys, bookIds }: Params<{ keys: string[]; bookIds: string[] }>) => sql`
    insert into edition_keys select * from unnest(${keys}::bigint[], ${bookIds}::bigint[]) on conflict do nothing`,
);

const selectNextIds = defineRowQuery(
  ({ table, count }: Params<{ table: string; count: number }>) => sql<{ ids: string[] }>`
    select to_json(array(
      select nextval((select pg_get_serial_sequence(${table}, 'id')::regclass))::text
      from generate_series(1, ${count}::integer)
    )) as ids`,
);

/** Sets the `id` of each of `rows` to a new id of `table`. */
export async function assignIds(
  executor: Executor,
  table: 'books' | 'works',
  rows: { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  const { ids } = await selectNextIds(executor, { table, count: rows.length });
  for (const [index, row] of rows.entries()) row.id = ids[index] as string;
}

/** `names` is a JSON array of `{ key, value }`. The query returns each key's id, new or not. */
function defineNameUpsert(
  table: 'publishers' | 'contributors',
): Query<{ names: string }, { key: string; id: string }[]> {
  return defineQuery(
    ({ names }) => sql<{ key: string; id: string }>`
      with named as materialized (
        select key, value, (select coalesce(merged_into_id, id) from ${sql.table(table)} where name_key = key) as id
        from json_to_recordset(${names}) as entry (key text, value text)
      ), inserted as (
        insert into ${sql.table(table)} (name_key, name) select key, value from named where id is null
        on conflict (name_key) do update set name_key = excluded.name_key
        returning name_key, id
      )
      select key, id from named where id is not null union all select * from inserted`,
  );
}

export const nameUpserts = {
  publishers: defineNameUpsert('publishers'),
  contributors: defineNameUpsert('contributors'),
};
