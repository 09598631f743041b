import type { BookFields } from '@derkenar/contract';
import { sql } from 'kysely';
import { isUniqueViolation, type Transaction } from '../../../core/database';
import { createFieldError } from '../../../core/errors';
import { db, defineQuery, defineRowQuery, type Params, type Query } from '../../../core/query';
import { computeEditionKey, computeNameKey } from '../keys';
import { buildSearchWords } from '../search/indexing';
import type { StoredBook } from './queries';

interface SavedName {
  id: string;
  name: string;
}

/** A spelling that was merged gives the id and name that absorbed it. */
function defineNameUpsert(
  tableName: 'contributors' | 'publishers',
): Query<{ key: string; name: string }, SavedName> {
  const table = sql.table(tableName);
  return defineRowQuery(
    ({ key, name }) => sql<SavedName>`
      insert into ${table} as saved (name_key, name) values (${key}, ${name})
      on conflict (name_key) do update set name = saved.name
      returning coalesce(merged_into_id, id) as id,
        coalesce((select name from ${table} where id = saved.merged_into_id), ${name}) as name`,
  );
}

const NAME_UPSERTS = {
  contributors: defineNameUpsert('contributors'),
  publishers: defineNameUpsert('publishers'),
};

async function saveNames(
  transaction: Transaction,
  table: keyof typeof NAME_UPSERTS,
  names: string[],
): Promise<SavedName[]> {
  const savedNames = await Promise.all(
    names.map(name =>
      NAME_UPSERTS[table](transaction, {
        name,
        key: computeNameKey(name),
      }),
    ),
  );
  return [...new Map(savedNames.map(saved => [saved.id, saved])).values()];
}

const releaseMergedIsbn = defineQuery(({ id, isbn13 }: Params<Pick<StoredBook, 'id' | 'isbn13'>>) =>
  db
    .updateTable('books')
    .set({ isbn13: null })
    .where('merged_into_id', '=', id)
    .where('isbn13', '=', isbn13),
);

const updateBook = defineQuery(
  (book: Params<StoredBook & { publisherId?: string; searchWords: string }>) =>
    db
      .updateTable('books')
      .set({
        is_listed: true,
        restriction: null,
        claimed_isbn13: null,
        isbn13: book.isbn13,
        title: book.title,
        subtitle: book.subtitle,
        blurb: book.blurb,
        year: book.year,
        page_count: book.pageCount,
        author_names: book.authors,
        translator_names: book.translators,
        publisher_id: book.publisherId,
        publisher_name: book.publisher,
        search_words: book.searchWords,
        moderated_fields: book.moderatedFields,
      })
      .where('id', '=', book.id),
);

export const deleteBookContributors = defineQuery(({ id }: Params<{ id: string }>) =>
  db.deleteFrom('book_contributors').where('book_id', '=', id),
);

const insertBookLinks = defineQuery(
  (
    params: Params<{
      id: string;
      authorIds: string[];
      translatorIds: string[];
      editionKey: string;
    }>,
  ) => sql`
    with keyed as (insert into edition_keys values (${params.editionKey}, ${params.id}) on conflict do nothing)
    insert into book_contributors (book_id, role, contributor_id, position)
    select ${params.id}, role, id, position - 1 from (
      select 'author', * from unnest(${params.authorIds}::bigint[]) with ordinality
      union all
      select 'translator', * from unnest(${params.translatorIds}::bigint[]) with ordinality
    ) as contributor (role, id, position)`,
);

export function isEmptyValue(value: BookFields[keyof BookFields]): boolean {
  return value === null || (Array.isArray(value) && value.length === 0);
}

/** Stores `book` as a listed edition. The caller locks its work before, and refreshes it after. */
export async function writeBook(transaction: Transaction, book: StoredBook): Promise<void> {
  const [authors, translators, [publisher]] = await Promise.all([
    saveNames(transaction, 'contributors', book.authors),
    saveNames(transaction, 'contributors', book.translators),
    saveNames(transaction, 'publishers', book.publisher ? [book.publisher] : []),
    releaseMergedIsbn(transaction, book),
    deleteBookContributors(transaction, book),
  ]);
  const values = {
    ...book,
    authors: authors.map(author => author.name),
    translators: translators.map(translator => translator.name),
    publisher: publisher?.name ?? null,
    publisherId: publisher?.id,
  };
  try {
    await updateBook(transaction, { ...values, searchWords: buildSearchWords(values) });
  } catch (error) {
    throw isUniqueViolation(error)
      ? createFieldError('fields.isbn13', { code: 'isbn_taken' })
      : error;
  }
  await insertBookLinks(transaction, {
    id: book.id,
    authorIds: authors.map(author => author.id),
    translatorIds: translators.map(translator => translator.id),
    editionKey: computeEditionKey(values),
  });
}
