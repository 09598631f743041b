import type { BookSummary } from '@derkenar/contract';
import { sql, type Expression } from 'kysely';
import type { Fields } from '../../core/query';
import type { Condition } from '../../policy/visibility';

export function getBookSummaryFields(bookAlias: string): Fields<BookSummary> {
  const book = sql.table(bookAlias);
  return {
    id: sql`${book}.id::text`,
    workId: sql`${book}.work_id::text`,
    isbn13: sql`${book}.isbn13`,
    title: sql`${book}.title`,
    subtitle: sql`${book}.subtitle`,
    authors: sql`${book}.author_names`,
    translators: sql`${book}.translator_names`,
    publisher: sql`${book}.publisher_name`,
    year: sql`${book}.year`,
    pageCount: sql`${book}.page_count`,
    coverUrl: sql`null::text`,
  };
}

/** The book's title, authors or translators match `prefixQuery`, from `buildPrefixQuery`. */
export function matchesBookSearch(
  bookAlias: string,
  prefixQuery: Expression<string | null>,
): Condition {
  return sql`(select search_vector from book_search where book_id = ${sql.table(bookAlias)}.id) @@ ${prefixQuery}::tsquery`;
}
