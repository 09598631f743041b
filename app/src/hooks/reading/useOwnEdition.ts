import type { BookSummary } from '@derkenar/contract';
import { useAccount } from '../../context/AccountContext';
import { findShelfEntry } from '../../services/cache/shelfLookup';
import { useBookQuery } from '../books/useBookQueries';
import type { ShelfTarget } from '../shelves/useShelfEditor';
import { useWorkProgress } from './useWorkProgress';

/** Returns the reader's edition of `clubBook`'s work with its entry, or `clubBook` if none is shelved. */
export function useOwnEdition(clubBook: BookSummary): ShelfTarget {
  const account = useAccount();
  const book = useWorkProgress(clubBook.workId)?.book ?? clubBook;
  const { data: detail } = useBookQuery(book.id);
  return { book, entry: detail ? detail.shelfEntry : findShelfEntry(account, book) };
}
