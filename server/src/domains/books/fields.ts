import type { Book, BookSummary } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { getCoverUrl } from '../../core/mediaUrl';
import { matchesWordVector } from '../../core/prefixSearch';
import type { Fields } from '../../core/query';
import { isBookHidden } from '../../policy/bookVisibility';
import { getShelfEntryFields } from '../../policy/shelfEntry';
import type { Condition, IdExpression } from '../../policy/visibility';
import type { RatedRow } from './ratedQuery';

export function getBookSummaryFields(bookAlias: string): Fields<BookSummary> {
  const book = sql.table(bookAlias);
  return {
    id: sql`${book}.id::text`,
    workId: sql`${book}.work_id::text`,
    isbn13: sql`coalesce(${book}.isbn13, ${book}.claimed_isbn13)`,
    title: sql`${book}.title`,
    subtitle: sql`${book}.subtitle`,
    authors: sql`${book}.author_names`,
    translators: sql`${book}.translator_names`,
    publisher: sql`${book}.publisher_name`,
    year: sql`${book}.year`,
    pageCount: sql`${book}.page_count`,
    coverUrl: getCoverUrl(sql`${book}.cover_media_id`),
  };
}

/** The summary, and the other values that a suggestion can change. */
export function getEditableFields(bookAlias: string): Fields<BookSummary & Pick<Book, 'blurb'>> {
  return { ...getBookSummaryFields(bookAlias), blurb: sql`${sql.table(bookAlias)}.blurb` };
}

/** For a merged book, the id of the book that absorbed it. */
export function resolveBookId(bookId: IdExpression): RawBuilder<string> {
  return sql`(select coalesce(merged_into_id, id) from books as resolved where resolved.id = ${bookId})`;
}

const MASKED_FIELDS = JSON.stringify({
  title: '…',
  subtitle: null,
  authors: [],
  translators: [],
  publisher: null,
} satisfies Partial<BookSummary>);

/** The summary of the book that an item refers to, without a hidden book's text. Null when `bookId` is null. */
export function selectBookSummary(
  bookId: Expression<string | null>,
): RawBuilder<BookSummary | null> {
  const summary = jsonBuildObject(getBookSummaryFields('named_book'));
  return sql`case when ${bookId} is not null then (
    select case when ${isBookHidden('named_book')} then (${summary}::jsonb || ${MASKED_FIELDS})::json else ${summary} end
    from books as named_book where named_book.id = ${bookId}
  ) end`;
}

/** Evaluates `expression` on the viewer's `shelf_items` row for `books`. Null if there is none. */
export function selectFromViewerEntry<Value>(
  viewerId: IdExpression,
  expression: Expression<Value>,
): RawBuilder<Value | null> {
  return sql`(
    select ${expression} from shelf_items
    where shelf_items.user_id = ${viewerId} and shelf_items.book_id = books.id
  )`;
}

/** For a query on `books`. */
export function getBookFields(viewerId: IdExpression): Fields<RatedRow<Book>> {
  return {
    ...getEditableFields('books'),
    ratingSum: sql`books.rating_sum`,
    ratingCount: sql`books.rating_count`,
    source: sql`books.source`,
    editionCount: sql`coalesce((select edition_count from works where id = books.work_id and edition_count <> 1), 1)`,
    viewerShelf: selectFromViewerEntry(
      viewerId,
      getShelfEntryFields(viewerId, 'shelf_items').shelf,
    ),
  };
}

export function isBookListed(bookAlias: string): Condition {
  const book = sql.table(bookAlias);
  return sql`(${book}.is_listed and ${book}.merged_into_id is null)`;
}

/** The book is a reader's own: not approved and not absorbed. */
export function isBookUnlisted(bookAlias: string): Condition {
  const book = sql.table(bookAlias);
  return sql`(not ${book}.is_listed and ${book}.merged_into_id is null)`;
}

/** An ORDER BY list that puts first the edition that best represents its work. */
export function getEditionOrder(bookAlias: string): RawBuilder<unknown> {
  const book = sql.table(bookAlias);
  return sql`${book}.rating_count desc, ${book}.blurb is null, length(${book}.title),
    ${book}.translator_names = '{}', ${book}.year desc nulls last, ${book}.id`;
}

/** The book's title, authors or translators match `prefixQuery`, from `buildPrefixQuery`. */
export function matchesBookSearch(
  bookAlias: string,
  prefixQuery: Expression<string | null>,
): Condition {
  return matchesWordVector(sql`${sql.table(bookAlias)}.search_words`, prefixQuery);
}
