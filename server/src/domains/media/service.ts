import { ERROR_STATUSES, type Photo } from '@derkenar/contract';
import type { PhotoStorage } from '../../adapters/photoStorage';
import type { ServerContext } from '../../core/context';
import type { Executor } from '../../core/database';
import { RequestError, requireFound } from '../../core/errors';
import { enqueueJob } from '../../core/jobs';
import type { Session, Viewer } from '../../core/session';
import { assertCanPublish } from '../../policy/authorization';
import type { EncodedPhoto } from './encodePhoto';
import { getFileKey, MAX_UPLOAD_SECONDS, writePhotoFiles, type PhotoSize } from './files';
import { deleteOrphanedFilesJob } from './jobs';
import { createMediaId, findVisibleMedia, insertMedia, selectPhoto } from './queries';

/** In this order, a failure at any step leaves no row without files and no untracked file. */
export async function storePhoto(
  database: Executor,
  photoStorage: PhotoStorage,
  uploaderId: string | null,
  { files, ...attributes }: EncodedPhoto,
): Promise<string> {
  const { id } = await createMediaId(database);
  await enqueueJob(database, deleteOrphanedFilesJob, { id }, { delaySeconds: MAX_UPLOAD_SECONDS });
  await writePhotoFiles(photoStorage, id, files);
  await insertMedia(database, { id, uploaderId, ...attributes });
  return id;
}

/** Stores a photo. `readPhoto` is called only if the account may upload one. */
export async function uploadPhoto(
  context: ServerContext,
  { accountId, viewer }: Session,
  readPhoto: () => Promise<EncodedPhoto>,
): Promise<Photo> {
  const { database, rateLimiter } = context;
  if (viewer) assertCanPublish(viewer);
  await database.runTransaction(transaction =>
    rateLimiter.consume(transaction, 'photos', accountId),
  );
  try {
    const id = await storePhoto(database, context.photoStorage, accountId, await readPhoto());
    return await selectPhoto(database, { id });
  } catch (cause) {
    // A refused file counts towards the limit, because it can cost a whole decode.
    if (cause instanceof RequestError && ERROR_STATUSES[cause.code] < 500) throw cause;
    await rateLimiter.refund(database, 'photos', accountId);
    throw cause instanceof RequestError
      ? cause
      : new RequestError('service_unavailable', { cause });
  }
}

export async function assertPhotoVisible(
  { database }: ServerContext,
  viewer: Viewer,
  id: string,
): Promise<void> {
  requireFound(await findVisibleMedia(database, { id, viewerId: viewer.id }));
}

/** For a photo that `assertPhotoVisible` has accepted. */
export function readPhotoFile(
  { photoStorage }: ServerContext,
  id: string,
  size: PhotoSize,
): Promise<Uint8Array> {
  return photoStorage.readFile(getFileKey(id, size)).catch((cause: unknown) => {
    throw new RequestError('service_unavailable', { cause });
  });
}
