import { bookRoutes, parseIsbn, type Book, type Shelf } from '@derkenar/contract';
import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { findShelfEntry } from '../../services/cache/shelfLookup';
import { useShelfActions } from '../shelves/useShelfActions';

const MAX_RESULT_COUNT = 50;

export type ScanResult = { code: string } & (
  | { status: 'pending' | 'notIsbn' | 'absent' | 'failed' }
  | { status: 'shelved' | 'alreadyShelved'; book: Book }
);

export interface BookScan {
  /** Newest first, one for each code. */
  results: ScanResult[];
  lookUpCode: (code: string) => void;
  undoShelving: (book: Book) => void;
}

/** Looks up barcodes. A book goes on `shelf`, unless it is shelved already; without `shelf`, to `onFound`. */
export function useBookScan(shelf: Shelf | undefined, onFound: (book: Book) => void): BookScan {
  const account = useAccount();
  const { shelveBook, removeBook } = useShelfActions();
  const [results, setResults] = useState<ScanResult[]>([]);

  function setResult(result: ScanResult): void {
    setResults(oldResults =>
      [result, ...oldResults.filter(({ code }) => code !== result.code)].slice(
        0,
        shelf ? MAX_RESULT_COUNT : 1,
      ),
    );
  }

  async function findBook(code: string): Promise<void> {
    const { items } = await account.apiClient.call(bookRoutes.searchBooks, { query: { q: code } });
    const [book] = items;
    if (!book) setResult({ code, status: 'absent' });
    else if (!shelf) onFound(book);
    else if (book.viewerShelf ?? findShelfEntry(account, book))
      setResult({ code, status: 'alreadyShelved', book });
    else shelveBook(book, { shelf }, () => setResult({ code, status: 'shelved', book }));
  }

  return {
    results,
    lookUpCode: text => {
      const code = parseIsbn(text);
      if (!code) return setResult({ code: text, status: 'notIsbn' });
      const result = results.find(candidate => candidate.code === code);
      if (shelf && (result?.status === 'shelved' || result?.status === 'pending'))
        return setResult(result);
      setResult({ code, status: 'pending' });
      findBook(code).catch(() => setResult({ code, status: 'failed' }));
    },
    undoShelving: book => {
      removeBook(book);
      setResults(oldResults =>
        oldResults.filter(result => !('book' in result && result.book.id === book.id)),
      );
    },
  };
}
