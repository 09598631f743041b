import { parseIsbn, type BookSummary, type SimilarBooksQuery } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Viewer } from '../../core/session';
import { searchBooks } from './search/service';
import { parseTitle } from './works/titles';

const MAX_SIMILAR_COUNT = 5;

/** Searches by ISBN, and by the title without notes on the edition and the author's surname. */
export async function listSimilarBooks(
  context: ServerContext,
  viewer: Viewer,
  { title, author = '', isbn = '' }: SimilarBooksQuery,
): Promise<BookSummary[]> {
  const texts = [
    parseIsbn(isbn),
    title && `${parseTitle(title).mainTitle} ${author.split(' ').at(-1)}`,
  ];
  const booksByWork = new Map<string, BookSummary>();
  for (const text of texts) {
    const { items } = await searchBooks(context, viewer, { q: text ?? '' });
    for (const book of items) if (!booksByWork.has(book.workId)) booksByWork.set(book.workId, book);
  }
  return [...booksByWork.values()].slice(0, MAX_SIMILAR_COUNT);
}
