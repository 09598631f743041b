import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { enqueueFanout, type Fanout } from '../../core/fanouts';
import { selectMemberBatch } from '../../policy/clubRecipients';
import { lockEditions, requireBook } from '../books/lookup';
import { refreshClubBookTotals } from '../clubTotals/service';
import { enqueueNotifications } from '../notifications/enqueue';
import { announceClubChange } from './access';
import { findClubBook, finishClubBook, insertClubBook, updateCurrentBook } from './queries';

/** Adds the members' shelves to a new book's totals, and notifies them while it is the current book. */
export const clubBookFanout: Fanout<{ clubId: string; clubBookId: string; adminId: string }> = {
  name: 'club_book',
  listRecipients: selectMemberBatch,
  async processBatch(context, transaction, { userIds, isLast }, { clubId, clubBookId, adminId }) {
    const clubBook = await findClubBook(transaction, { clubBookId });
    if (!clubBook) return;
    const [book] = await lockEditions(transaction, [clubBook.bookId]);
    await refreshClubBookTotals(transaction, clubBookId, userIds);
    if (isLast) announceClubChange(context, transaction, clubId);
    if (!clubBook.isCurrent) return;
    await enqueueNotifications(
      context,
      transaction,
      userIds.filter(id => id !== adminId),
      { type: 'club_book', clubId, bookId: book.id },
    );
  },
};

/** Finishes the current book of a locked club, and starts `bookId` unless it is null. */
export async function replaceCurrentBook(
  context: ServerContext,
  transaction: Transaction,
  { clubId, bookId, adminId }: { clubId: string; bookId: string | null; adminId: string },
): Promise<void> {
  if (bookId) await requireBook(transaction, bookId);
  transaction.deferResult(finishClubBook(transaction, { clubId }));
  transaction.deferResult(updateCurrentBook(transaction, { clubId, id: bookId }));
  if (!bookId) return;
  const { id: clubBookId } = await insertClubBook(transaction, { clubId, bookId });
  enqueueFanout(context, transaction, clubBookFanout, {
    subjectId: clubId,
    payload: { clubId, clubBookId, adminId },
  });
}
