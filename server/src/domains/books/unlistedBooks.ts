import type { BookFields } from '@derkenar/contract';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Executor, Transaction } from '../../core/database';
import { requireFound } from '../../core/errors';
import { defineQuery, type Params } from '../../core/query';
import { isBookHidden } from '../../policy/bookVisibility';
import { refreshWorkClubTotals } from '../clubTotals/service';
import { selectStoredBook } from './curation/queries';
import { getEditableFields, isBookUnlisted } from './fields';
import { computeEditionKey, computeOriginKey, computeWorkKey } from './keys';
import { lockEditions } from './lookup';
import { recountRequests } from './requestCounts';
import { buildSearchWords } from './search/indexing';
import { getWorkIdentity } from './works/identity';

export const EMPTY_BOOK: BookFields = {
  isbn13: null,
  title: '',
  subtitle: null,
  authors: [],
  translators: [],
  publisher: null,
  year: null,
  pageCount: null,
  blurb: null,
};

const UNLISTED_PAGE_SIZE = 500;

/** Why other readers cannot see an imported book. */
export type ImportRestriction = 'refused_text' | 'suspension';

const insertUnlistedBooks = defineQuery(
  ({ userId, rows }: Params<{ userId: string; rows: string }>) => {
    const columns = sql`claimed_isbn13, title, subtitle, author_names, translator_names, publisher_name, year,
    page_count, blurb, search_words, origin_key, request_key, restriction`;
    return sql`
    with missing as materialized (
      select nextval(pg_get_serial_sequence('works', 'id')) as work_id, ${columns}
      from json_populate_recordset(null::books, ${rows}) as entry
      where (select id from books where created_by = ${userId} and origin_key = entry.origin_key) is null
    ), new_works as (
      insert into works (id) select work_id from missing
    )
    insert into books (source, is_listed, created_by, work_id, ${columns})
    select 'user_suggestion', false, ${userId}, * from missing
    on conflict (created_by, origin_key) where created_by is not null do nothing`;
  },
);

const selectOwnBookIds = defineQuery(
  ({ userId, keys }: Params<{ userId: string; keys: string[] }>) => sql<{ id: string | null }>`
    select (select coalesce(merged_into_id, id) from books where created_by = ${userId} and origin_key = key) as id
    from unnest(${keys}::bigint[]) with ordinality as entry (key, position) order by position`,
);

/** Returns for each of `books` the book that the reader once added with those values, as it is now. */
export async function findOwnBookIds(
  executor: Executor,
  userId: string,
  books: BookFields[],
): Promise<(string | undefined)[]> {
  const rows = await selectOwnBookIds(executor, { userId, keys: books.map(computeOriginKey) });
  return rows.map(row => row.id ?? undefined);
}

/** Adds the books that the reader has not added before, and returns the id of each entry's book. */
export async function saveUnlistedBooks(
  transaction: Transaction,
  userId: string,
  entries: { book: BookFields; restriction?: ImportRestriction }[],
): Promise<string[]> {
  const rows = entries.map(({ book, restriction }) => ({
    ...book,
    claimed_isbn13: book.isbn13,
    author_names: book.authors,
    translator_names: book.translators,
    publisher_name: book.publisher,
    page_count: book.pageCount,
    search_words: buildSearchWords(book),
    origin_key: computeOriginKey(book),
    request_key: computeWorkKey(getWorkIdentity(book)) ?? computeEditionKey(book),
    restriction,
  }));
  await Promise.all([
    insertUnlistedBooks(transaction, { userId, rows: JSON.stringify(rows) }),
    recountRequests(
      transaction,
      rows.map(row => row.request_key),
    ),
  ]);
  const bookIds = await findOwnBookIds(
    transaction,
    userId,
    entries.map(entry => entry.book),
  );
  return bookIds.map(id => requireFound(id));
}

export interface UnlistedBook {
  id: string;
  userId: string;
  book: BookFields;
  /** Its reader asked for it as a new edition, so another edition of its work is no match. */
  isSuggested: boolean;
  /** It has the original values of the book `listedId`. */
  isCopy: boolean;
}

const unlistedBookColumns = sql`
  books.id, books.created_by as "userId", ${jsonBuildObject(getEditableFields('books'))} as book,
  exists (
    select from book_suggestions where book_id = books.id and kind = 'missing_book' and status = 'pending'
  ) as "isSuggested"`;

const selectAnyUnlistedBooks = defineQuery(
  ({ afterId }: Params<{ afterId: string }>) => sql<UnlistedBook>`
    select ${unlistedBookColumns}, false as "isCopy" from books
    where ${isBookUnlisted('books')} and books.id > ${afterId}
    order by books.id limit ${UNLISTED_PAGE_SIZE}`,
);

// OFFSET 0 keeps the planner from reading every unlisted book in id order.
const selectRelatedUnlistedBooks = defineQuery(
  ({ afterId, listedId }: Params<{ afterId: string; listedId: string }>) => sql<UnlistedBook>`
    select ${unlistedBookColumns}, (books.origin_key = listed.origin_key) is true as "isCopy"
    from books as listed cross join lateral (
      select * from books
      where ${isBookUnlisted('books')} and (request_key = listed.request_key or claimed_isbn13 = listed.isbn13) offset 0
    ) as books
    where listed.id = ${listedId} and books.id > ${afterId}
    order by books.id limit ${UNLISTED_PAGE_SIZE}`,
);

/** One page of unlisted books. With `listedId`, only those that readers added as that text or ISBN. */
export function selectUnlistedBooks(
  executor: Executor,
  { afterId, listedId }: { afterId: string; listedId?: string },
): Promise<UnlistedBook[]> {
  return listedId
    ? selectRelatedUnlistedBooks(executor, { afterId, listedId })
    : selectAnyUnlistedBooks(executor, { afterId });
}

const markRejected = defineQuery(
  ({ id, hidesBook }: Params<{ id: string; hidesBook: boolean }>) => sql`
    update books set request_key = null, restriction = case when ${hidesBook} then 'rejection' else restriction end
    where id = ${id} and ${isBookUnlisted('books')}`,
);

const updateBookHidden = defineQuery(
  ({ id, isHidden }: Params<{ id: string; isHidden: boolean }>) =>
    sql`update books set is_hidden = ${isHidden} where id = ${id}`,
);

const markHiddenEntriesPrivate = defineQuery(
  ({ id }: Params<{ id: string }>) => sql`
    update shelf_items set is_private = true
    where book_id = ${id} and (select ${isBookHidden('books')} from books where id = ${id})`,
);

/** Takes a rejected book off the list of missing books, and with `hidesBook` out of other readers' sight. */
export async function rejectBook(
  transaction: Transaction,
  change: { id: string; hidesBook: boolean },
): Promise<void> {
  const [{ workId }] = await lockEditions(transaction, [change.id]);
  const { requestKey } = await selectStoredBook(transaction, change);
  await markRejected(transaction, change);
  await recountRequests(transaction, [requestKey]);
  await markHiddenEntriesPrivate(transaction, change);
  await refreshWorkClubTotals(transaction, [workId]);
}

/** Showing the book again leaves its shelf entries private. */
export async function setBookHidden(
  transaction: Transaction,
  change: { id: string; isHidden: boolean },
): Promise<void> {
  const [{ workId }] = await lockEditions(transaction, [change.id]);
  await updateBookHidden(transaction, change);
  await markHiddenEntriesPrivate(transaction, change);
  await refreshWorkClubTotals(transaction, [workId]);
}
