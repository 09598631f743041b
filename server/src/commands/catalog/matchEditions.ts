import { normalizeSearchText } from '@derkenar/contract';
import type { Executor } from '../../core/database';
import { computeEditionKey } from '../../domains/books/keys';
import { appendValue } from '../../domains/books/multimap';
import type { KeyedRecord } from './batches';
import {
  assignIds,
  selectBooksByEditionKeys,
  selectBooksByIsbns,
  type StoredBook,
} from './queries';
import { BOOK_FIELDS, type BookField, type BookValues } from './record';

/** A stored or new book, with what a batch adds to it. `assignWorks` sets a new book's `workId`. */
export interface Edition {
  book: StoredBook;
  /** The records that created or changed the book. */
  records: KeyedRecord[];
  editionKeys: string[];
}

export interface MatchedBatch {
  newEditions: Edition[];
  changedEditions: Edition[];
  /** One for each record, in order. */
  outcomes: { book: { id: string }; status: 'inserted' | 'updated' | 'unchanged' }[];
}

function isEmpty(value: BookValues[BookField]): boolean {
  return value === null || (Array.isArray(value) && value.length === 0);
}

/** Fills the empty fields of `book`. Returns whether it changed. */
export function mergeValues(book: StoredBook, values: BookValues): boolean {
  const fields = BOOK_FIELDS.filter(
    field =>
      isEmpty(book[field]) && !isEmpty(values[field]) && !book.moderatedFields.includes(field),
  );
  for (const field of fields) Object.assign(book, { [field]: values[field] });
  return fields.length > 0;
}

/** Editions with one key still differ if both have an ISBN, subtitle or translators and those differ. */
function hasConflict(book: StoredBook, values: BookValues): boolean {
  if (book.isbn13 && values.isbn13) return book.isbn13 !== values.isbn13;
  return (['subtitle', 'translators'] as const).some(
    field =>
      !isEmpty(book[field]) &&
      !isEmpty(values[field]) &&
      !book.moderatedFields.includes(field) &&
      normalizeSearchText(String(book[field])) !== normalizeSearchText(String(values[field])),
  );
}

/** Matches each record to a stored book, to an earlier record of the batch, or to a new book. */
export async function matchEditions(
  executor: Executor,
  records: KeyedRecord[],
): Promise<MatchedBatch> {
  const storedById = new Map<string, Edition>();
  const byIsbn = new Map<string | null, Edition>();
  const byKey = new Map<string, Edition[]>();

  function addStoredBook(book: StoredBook): Edition {
    const edition = storedById.get(book.id) ?? { book, records: [], editionKeys: [] };
    storedById.set(book.id, edition);
    if (book.isbn13) byIsbn.set(book.isbn13, edition);
    return edition;
  }

  function addEditionKey(edition: Edition, key: string): void {
    if (edition.editionKeys.includes(key)) return;
    edition.editionKeys.push(key);
    appendValue(byKey, key, edition);
  }

  const isbns = records.map(({ values }) => values.isbn13).filter(isbn13 => isbn13 !== null);
  for (const book of await selectBooksByIsbns(executor, { isbns })) addStoredBook(book);
  const keys = records
    .filter(({ values }) => !byIsbn.has(values.isbn13))
    .map(record => record.editionKey);
  for (const book of await selectBooksByEditionKeys(executor, { keys })) {
    appendValue(byKey, book.editionKey, addStoredBook(book));
  }

  const newEditions: Edition[] = [];
  const outcomes: MatchedBatch['outcomes'] = records.map(record => {
    const { values, editionKey } = record;
    const match =
      byIsbn.get(values.isbn13) ??
      byKey.get(editionKey)?.find(({ book }) => !hasConflict(book, values));
    if (match && !mergeValues(match.book, values)) return { book: match.book, status: 'unchanged' };
    const edition: Edition = match ?? {
      book: { id: '', workId: '', moderatedFields: [], ...values },
      records: [record],
      editionKeys: [editionKey],
    };
    if (match) {
      match.records.push(record);
      addEditionKey(match, editionKey);
      addEditionKey(match, computeEditionKey(match.book));
    } else {
      newEditions.push(edition);
      appendValue(byKey, editionKey, edition);
    }
    if (edition.book.isbn13) byIsbn.set(edition.book.isbn13, edition);
    return { book: edition.book, status: match ? 'updated' : 'inserted' };
  });
  const changedEditions = [...storedById.values()].filter(edition => edition.records.length > 0);
  await assignIds(
    executor,
    'books',
    newEditions.map(({ book }) => book),
  );
  return { newEditions, changedEditions, outcomes };
}

/** Returns a test for a record that could match a book of `batch`, which must then be saved first. */
export function createDependencyTest(batch: MatchedBatch): (record: KeyedRecord) => boolean {
  if (batch.changedEditions.length > 0) return () => true;
  const isbns = new Set<string | null>();
  const keysWithIsbn = new Set<string>();
  const keysWithoutIsbn = new Set<string>();
  for (const { book, editionKeys } of batch.newEditions) {
    isbns.add(book.isbn13);
    for (const key of editionKeys) (book.isbn13 ? keysWithIsbn : keysWithoutIsbn).add(key);
  }
  return ({ values: { isbn13 }, editionKey }) =>
    keysWithoutIsbn.has(editionKey) || (isbn13 ? isbns.has(isbn13) : keysWithIsbn.has(editionKey));
}
