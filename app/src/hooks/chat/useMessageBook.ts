import type { BookSummary, Message } from '@derkenar/contract';
import { useBookQuery } from '../books/useBookQueries';
import { usePastClubBooksQuery } from '../reading/useClubReading';

/** Returns the book that a mark on `message` refers to. The club can have changed its book since. */
export function useMessageBook(
  message: Message | undefined,
  currentClubBook: BookSummary | null,
): BookSummary | null {
  const markedBookId = message?.spoiler?.bookId ?? '';
  const clubId = message?.clubId ?? '';
  const { data: markedBook } = useBookQuery(markedBookId);
  const { items: pastBooks } = usePastClubBooksQuery(clubId, clubId !== '' && markedBookId === '');
  if (!message) return null;
  if (markedBookId) return markedBook ?? null;
  const sentMs = Date.parse(message.sentAt);
  const pastBook = pastBooks.find(
    ({ startedAt, finishedAt }) =>
      Date.parse(startedAt) <= sentMs && sentMs < Date.parse(finishedAt),
  );
  return message.sharedBook ?? pastBook?.book ?? currentClubBook;
}
