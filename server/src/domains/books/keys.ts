import { normalizeSearchText, type BookFields } from '@derkenar/contract';
import { hash } from 'node:crypto';
import { truncateText } from '../../core/prefixSearch';
import type { WorkIdentity } from './works/identity';

// Keeps a key within PostgreSQL's limit for a btree entry.
const MAX_NAME_KEY_LENGTH = 300;

export function hashToBigint(text: string): string {
  // A hex digest needs no ArrayBuffer, whose allocation takes longer than the hash.
  return BigInt.asIntN(64, BigInt(`0x${hash('sha1', text).slice(0, 16)}`)).toString();
}

/** Identifies an edition where an ISBN is missing. */
export function computeEditionKey(
  book: Pick<BookFields, 'title' | 'authors' | 'publisher' | 'year'>,
): string {
  // Normalizing alone would make "C++" and "C#" equal.
  const title = (normalizeSearchText(book.title) || book.title) + book.title.replace(/[^+#]+/g, '');
  const authors = book.authors.map(normalizeSearchText).sort().join(';');
  return hashToBigint(
    [title, authors, normalizeSearchText(book.publisher ?? ''), book.year].join('|'),
  );
}

/** Returns the value of `works.match_key`. */
export function computeWorkKey({ titleAndSurname }: WorkIdentity): string | null {
  return titleAndSurname && hashToBigint(titleAndSurname);
}

/** Returns the value of `books.origin_key`. */
export function computeOriginKey(book: BookFields): string {
  return hashToBigint(
    JSON.stringify([
      computeEditionKey(book),
      book.isbn13,
      book.subtitle,
      book.translators,
      book.pageCount,
    ]),
  );
}

/** Returns the value of `name_key` in `contributors` and `publishers`. */
export function computeNameKey(name: string): string {
  return truncateText(normalizeSearchText(name) || name, MAX_NAME_KEY_LENGTH);
}
