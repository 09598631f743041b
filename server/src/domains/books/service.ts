import {
  computeRatingAverage,
  PAGE_SIZE,
  type Book,
  type BookDetail,
  type BookTranslation,
  type Page,
} from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { createPage, decodeOffsetCursor } from '../../core/pagination';
import type { Viewer } from '../../core/session';
import { resolveEdition } from './lookup';
import { selectBookDetail, selectEditions, selectTranslations } from './queries';

export async function getBook(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
): Promise<BookDetail> {
  const [row] = await selectBookDetail(database, { viewerId: viewer.id, bookId });
  const { workRatingSum, ...book } = requireFound(row);
  // Inside JSON, PostgreSQL writes an instant with an offset. Other responses write it with Z.
  if (book.shelfEntry)
    book.shelfEntry.updatedAt = new Date(book.shelfEntry.updatedAt).toISOString();
  return { ...book, workRatingAverage: computeRatingAverage(workRatingSum, book.workRatingCount) };
}

/** Lists the listed editions of the book's work, itself included, newest first. */
export async function listEditions(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
  cursor: string | undefined,
): Promise<Page<Book>> {
  const offset = decodeOffsetCursor(cursor);
  const { workId } = await resolveEdition(database, bookId);
  const editions = await selectEditions(database, { viewerId: viewer.id, workId, offset });
  return createPage(editions, () => offset + PAGE_SIZE);
}

export async function listTranslations(
  { database }: ServerContext,
  bookId: string,
): Promise<BookTranslation[]> {
  return selectTranslations(database, await resolveEdition(database, bookId));
}
