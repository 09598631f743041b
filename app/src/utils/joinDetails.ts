import type { BookSummary } from '@derkenar/contract';

/** Joins the non-empty `details`, as in "Can Yayınları · 2019". */
export function joinDetails(...details: (string | number | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Names an edition fully enough to tell it from the others of its work. */
export function describeEdition(book: BookSummary): string {
  return joinDetails(
    book.title,
    book.translators.join(', '),
    book.publisher,
    book.year,
    book.isbn13,
  );
}
