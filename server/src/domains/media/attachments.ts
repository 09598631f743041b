import { sql } from 'kysely';
import type { Executor, Transaction } from '../../core/database';
import { RequestError } from '../../core/errors';
import { db, defineQuery, type Params } from '../../core/query';
import type { MediaParentType } from '../../policy/mediaVisibility';
import type { ValidatedText } from '../../policy/textValidation';

interface MediaParent {
  parentType: MediaParentType;
  parentId: string;
}

interface Attachment extends MediaParent {
  uploaderId: string;
  mediaIds: string[];
  altTexts?: ValidatedText[];
}

const markAttached = defineQuery((params: Params<Attachment>) => {
  const position = sql<number>`array_position(${params.mediaIds}::bigint[], id)`;
  return db
    .updateTable('media')
    .set({
      state: 'attached',
      parent_type: params.parentType,
      parent_id: params.parentId,
      position,
      alt_text: sql`nullif((${params.altTexts}::text[])[${position}], '')`,
    })
    .where('id', '=', sql<string>`any(${params.mediaIds}::bigint[])`)
    .where('uploader_id', '=', params.uploaderId)
    .where('state', '=', 'uploaded')
    .returning('id');
});

/** Attaches the uploader's own unattached photos to an item, or throws `photo_unavailable`. */
export async function attachPhotos(
  transaction: Transaction,
  attachment: Attachment,
): Promise<void> {
  if (attachment.mediaIds.length === 0) return;
  const attachedRows = await markAttached(transaction, attachment);
  if (attachedRows.length !== attachment.mediaIds.length)
    throw new RequestError('photo_unavailable');
}

/** Stops serving an item's photos at once. The purge job then removes their files. */
export const discardPhotos = defineQuery(({ parentType, parentId }: Params<MediaParent>) =>
  db
    .updateTable('media')
    .set({ state: 'discarded', parent_type: null, parent_id: null, alt_text: null })
    .where('parent_type', '=', parentType)
    .where('parent_id', '=', parentId),
);

/** Replaces the one photo of an item, or with a null `mediaId` removes it. */
export async function replacePhoto(
  transaction: Transaction,
  parent: MediaParent & { uploaderId: string },
  mediaId: string | null,
): Promise<void> {
  await discardPhotos(transaction, parent);
  await attachPhotos(transaction, { ...parent, mediaIds: mediaId ? [mediaId] : [] });
}

const markAsBookCover = defineQuery(
  ({ bookId, mediaId }: Params<{ bookId: string; mediaId: string }>) =>
    db
      .updateTable('media')
      .set({ state: 'attached', parent_type: 'book_cover', parent_id: bookId, uploader_id: null })
      .where('id', '=', mediaId),
);

/** Makes a photo a book's only cover. It no longer belongs to its uploader. */
export async function transferToCatalog(
  transaction: Executor,
  cover: { bookId: string; mediaId: string },
): Promise<void> {
  await discardPhotos(transaction, { parentType: 'book_cover', parentId: cover.bookId });
  await markAsBookCover(transaction, cover);
}
