import { parseIsbn, type Book } from '@derkenar/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Calls `onMatch` once each time `text` becomes the ISBN of one of `books`. */
export function useIsbnMatch(
  text: string,
  books: readonly Book[],
  onMatch: (book: Book) => void,
): void {
  const isFocused = useIsFocused();
  const isbn = parseIsbn(text);
  const book = isbn ? books.find(({ isbn13 }) => isbn13 === isbn) : undefined;
  const matchedIsbnRef = useRef<string>(null);

  useEffect(() => {
    if (matchedIsbnRef.current === isbn) return;
    matchedIsbnRef.current = book ? isbn : null;
    // A result that arrives after the reader has left the screen must not navigate.
    if (book && isFocused) onMatch(book);
  }, [book, isbn, isFocused, onMatch]);
}
