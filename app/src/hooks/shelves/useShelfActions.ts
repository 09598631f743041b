import type { BookSummary, ShelfChange } from '@derkenar/contract';
import { useMemo } from 'react';
import { useAccount } from '../../context/AccountContext';
import { findShelfEntry } from '../../services/cache/shelfLookup';
import { toCalendarDate } from '../../utils/dates';
import { useErrorToast } from '../network/useErrorToast';

/** Each is queued, shows everywhere at once, and reports its own failure in a toast. */
interface ShelfActions {
  /** Calls `onQueued` once the change is stored on the device. */
  shelveBook: (book: BookSummary, change: ShelfChange, onQueued?: () => void) => void;
  /** Puts the book on Reading. A reading, or a reread, starts today unless one is in progress. */
  markReading: (book: BookSummary, currentPage?: number) => void;
  /** Also removes the rating. */
  removeBook: (book: BookSummary) => void;
  /** A rating moves the book to Read. Null removes the rating and keeps the shelf. */
  rateBook: (book: BookSummary, rating: number | null, onQueued?: () => void) => void;
}

export function useShelfActions(): ShelfActions {
  const account = useAccount();
  const showError = useErrorToast();
  return useMemo(() => {
    function setShelf(book: BookSummary, change: ShelfChange | null, onQueued?: () => void): void {
      const previousEntry = findShelfEntry(account, book);
      account.outbox
        .addEntry('setShelf', { book, previousEntry, change })
        .then(onQueued, showError);
    }
    return {
      shelveBook: setShelf,
      markReading: (book, currentPage) =>
        setShelf(book, {
          shelf: 'reading',
          startedOn: toCalendarDate(new Date()),
          ...(currentPage !== undefined && { currentPage }),
        }),
      removeBook: book => setShelf(book, null),
      rateBook: (book, rating, onQueued) => {
        const previousEntry = findShelfEntry(account, book);
        account.outbox
          .addEntry('setRating', { book, previousEntry, rating })
          .then(onQueued, showError);
      },
    };
  }, [account, showError]);
}
