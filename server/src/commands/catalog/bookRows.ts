import type { Book } from '@derkenar/contract';
import type { Executor } from '../../core/database';
import { computeNameKey } from '../../domains/books/keys';
import { appendValue } from '../../domains/books/multimap';
import { buildSearchWords } from '../../domains/books/search/indexing';
import type { CopyRow } from './copyRows';
import { nameUpserts, type StoredBook } from './queries';

type IdsByName = Map<string | null, string | undefined>;

export interface NameIds {
  publisherIds: IdsByName;
  contributorIds: IdsByName;
}

interface BookRows {
  bookRows: CopyRow<'books'>[];
  contributorRows: CopyRow<'book_contributors'>[];
}

/** Stores the `names` that `table` lacks, and returns the id of each name. */
async function upsertNames(
  executor: Executor,
  table: keyof typeof nameUpserts,
  names: Set<string>,
): Promise<IdsByName> {
  const idsByName: IdsByName = new Map();
  if (names.size === 0) return idsByName;
  const namesByKey = new Map<string, string[]>();
  for (const name of names) appendValue(namesByKey, computeNameKey(name), name);
  const entries = [...namesByKey].map(([key, spellings]) => ({ key, value: spellings.at(-1) }));
  for (const { key, id } of await nameUpserts[table](executor, { names: JSON.stringify(entries) }))
    for (const name of namesByKey.get(key) ?? []) idsByName.set(name, id);
  return idsByName;
}

/** Stores the publishers and contributors of `books`. */
export async function saveNames(executor: Executor, books: StoredBook[]): Promise<NameIds> {
  const publishers = new Set<string>();
  const contributors = new Set<string>();
  for (const { publisher, authors, translators } of books) {
    if (publisher) publishers.add(publisher);
    for (const name of authors) contributors.add(name);
    for (const name of translators) contributors.add(name);
  }
  return {
    publisherIds: await upsertNames(executor, 'publishers', publishers),
    contributorIds: await upsertNames(executor, 'contributors', contributors),
  };
}

export function buildBookRows(
  books: StoredBook[],
  { publisherIds, contributorIds }: NameIds,
  source?: Book['source'],
): BookRows {
  const contributorRows: CopyRow<'book_contributors'>[] = [];
  function addContributorRows(bookId: string, role: string, names: string[]): void {
    names.forEach((name, position) =>
      contributorRows.push({
        book_id: bookId,
        contributor_id: contributorIds.get(name),
        position,
        role,
      }),
    );
  }
  for (const { id, authors, translators } of books) {
    addContributorRows(id, 'author', authors);
    addContributorRows(id, 'translator', translators);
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
