import { normalizeSearchText, type Book } from '@derkenar/contract';
import type { Executor } from '../../core/database';
import { truncateText } from '../../core/prefixSearch';
import { buildSearchWords } from '../../domains/books/search/indexing';
import type { CopyRow } from './copyRows';
import { nameUpserts, type StoredBook } from './queries';

// Keeps a key within PostgreSQL's limit for a btree entry.
const MAX_NAME_KEY_LENGTH = 300;

export interface BookRows {
  bookRows: CopyRow<'books'>[];
  contributorRows: CopyRow<'book_contributors'>[];
}

/** Stores the `names` that `table` lacks, and returns the id of each name. */
async function saveNames(
  executor: Executor,
  table: keyof typeof nameUpserts,
  names: string[],
): Promise<Map<string | null, string | undefined>> {
  const entries = Array.from(
    new Set(names),
    name => [truncateText(normalizeSearchText(name) || name, MAX_NAME_KEY_LENGTH), name] as const,
  );
  const rows = await nameUpserts[table](executor, {
    names: JSON.stringify(Array.from(new Map(entries), ([key, value]) => ({ key, value }))),
  });
  const idsByKey = new Map(rows.map(({ key, id }) => [key, id]));
  return new Map(entries.map(([key, name]) => [name, idsByKey.get(key)]));
}

/** Stores the publishers and contributors of `books`, and returns the rows that refer to them. */
export async function prepareBookRows(
  executor: Executor,
  books: StoredBook[],
  source?: Book['source'],
): Promise<BookRows> {
  const publisherIds = await saveNames(
    executor,
    'publishers',
    books.flatMap(book => book.publisher ?? []),
  );
  const contributorIds = await saveNames(
    executor,
    'contributors',
    books.flatMap(book => [...book.authors, ...book.translators]),
  );
  const contributorRows: CopyRow<'book_contributors'>[] = [];
  for (const book of books) {
    for (const [role, names] of [
      ['author', book.authors],
      ['translator', book.translators],
    ] as const) {
      names.forEach((name, position) =>
        contributorRows.push({
          book_id: book.id,
          contributor_id: contributorIds.get(name),
          position,
          role,
        }),
      );
    }
  }
  const bookRows = books.map(book => ({
    id: book.id,
    work_id: book.workId,
    isbn13: book.isbn13,
    title: book.title,
    subtitle: book.subtitle,
    author_names: book.authors,
    translator_names: book.translators,
    publisher_id: publisherIds.get(book.publisher),
    publisher_name: book.publisher,
    year: book.year,
    page_count: book.pageCount,
    blurb: book.blurb,
    search_words: buildSearchWords(book),
    source,
  }));
  return { bookRows, contributorRows };
}
