import type { PhotoStorage } from '../../adapters/photoStorage';
import type { Executor } from '../../core/database';
import { db, defineQuery, type Params } from '../../core/query';
import { transferToCatalog } from '../media/attachments';
import type { EncodedPhoto } from '../media/encodePhoto';
import { storePhoto } from '../media/service';

interface BookCover {
  bookId: string;
  mediaId: string;
}

const updateCover = defineQuery(({ bookId, mediaId }: Params<BookCover>) =>
  db.updateTable('books').set({ cover_media_id: mediaId }).where('id', '=', bookId),
);

/** Makes a stored photo the book's public cover, and discards the old one. Call it in a transaction. */
export async function attachBookCover(transaction: Executor, cover: BookCover): Promise<void> {
  await updateCover(transaction, cover);
  await transferToCatalog(transaction, cover);
}

/**
 * Stores `photo`, from `encodePhoto`, as the book's cover. It needs no reader and no running server.
 * Call it in a transaction. An import must skip a book whose `moderated_fields` holds 'cover'.
 */
export async function setBookCover(
  transaction: Executor,
  photoStorage: PhotoStorage,
  bookId: string,
  photo: EncodedPhoto,
): Promise<void> {
  const mediaId = await storePhoto(transaction, photoStorage, null, photo);
  await attachBookCover(transaction, { bookId, mediaId });
}
