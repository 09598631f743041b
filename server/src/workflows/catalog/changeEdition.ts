import type { ShelfItem } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { createFieldError, RequestError, requireFound } from '../../core/errors';
import type { Viewer } from '../../core/session';
import { lockEditions } from '../../domains/books/lookup';
import { moveReviews } from '../../domains/posts/shelfReviews';
import { moveReaderEntry } from '../../domains/shelves/moveEntries';
import { findShelfItem } from '../../domains/shelves/queries';

/** Moves the viewer's entry and reviews to another edition. A repeat returns the moved entry. */
export function changeEdition(
  { database }: ServerContext,
  { id: userId }: Viewer,
  bookId: string,
  editionId: string,
): Promise<ShelfItem> {
  return database.runTransaction(async transaction => {
    const [source, target] = await lockEditions(transaction, [bookId, editionId]);
    const sourceItem = await findShelfItem(transaction, { userId, bookId: source.id });
    const targetItem = await findShelfItem(transaction, { userId, bookId: target.id });
    if (!sourceItem || source.id === target.id) return requireFound(targetItem);
    if (targetItem) throw new RequestError('already_shelved');
    if (!target.isListed || (source.isListed && source.workId !== target.workId))
      throw createFieldError('editionId', { code: 'invalid_value' });
    await moveReaderEntry(transaction, source, target, userId);
    await moveReviews(transaction, { userId, sourceId: source.id, targetId: target.id });
    return requireFound(await findShelfItem(transaction, { userId, bookId: target.id }));
  });
}
