import { z } from 'zod';
import { ApiError } from '../../api/errors';
import type { SendContext } from '../operation';

export const queuedPhotosSchema = z.array(
  z.object({
    path: z.string(),
    width: z.number(),
    height: z.number(),
    altText: z.string(),
    /** Set once the photo is uploaded. */
    mediaId: z.string().nullable(),
  }),
);
type PhotoPayload = { photos: z.infer<typeof queuedPhotosSchema> };

/** Uploads the photos that have no media id, and returns every photo's id. */
async function uploadPhotos<Payload extends PhotoPayload>(
  payload: Payload,
  context: SendContext<Payload>,
): Promise<string[]> {
  let { photos } = payload;
  for (const [index, photo] of payload.photos.entries()) {
    if (photo.mediaId) continue;
    const mediaId = await context.uploadFile(photo.path, fraction =>
      context.reportProgress((index + fraction) / payload.photos.length),
    );
    photos = photos.map(item => (item === photo ? { ...photo, mediaId } : item));
    await context.savePayload({ ...payload, photos });
  }
  return photos.flatMap(photo => photo.mediaId ?? []);
}

/** Uploads the payload's photos, then calls `sendRequest`, which carries the idempotency key. */
export async function sendWithPhotos<Payload extends PhotoPayload, Result>(
  payload: Payload,
  context: SendContext<Payload>,
  sendRequest: (mediaIds: string[]) => Promise<Result>,
): Promise<Result> {
  const mediaIds = await uploadPhotos(payload, context);
  await context.markMayBeStored();
  try {
    return await sendRequest(mediaIds);
  } catch (error) {
    const { photos } = payload;
    // The server purges unattached uploads, so ids from an earlier attempt can have expired.
    const isPurged = error instanceof ApiError && error.code === 'photo_unavailable';
    if (!isPurged || !photos.some(photo => photo.mediaId)) throw error;
    const resetPayload = { ...payload, photos: photos.map(photo => ({ ...photo, mediaId: null })) };
    await context.savePayload(resetPayload);
    return sendWithPhotos(resetPayload, context, sendRequest);
  }
}
