import { mediaRoutes } from '@derkenar/contract';
import multipart from '@fastify/multipart';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import type { Router } from '../../core/http/router';
import { drainUpload } from '../../core/http/upload';
import { PHOTO_FORMATS, type PhotoSize } from './files';
import { findPublicMedia } from './queries';
import { receivePhoto } from './receivePhoto';
import { assertPhotoVisible, readPhotoFile, uploadPhoto } from './service';

async function sendPhoto(
  context: ServerContext,
  reply: FastifyReply,
  id: string,
  size: PhotoSize,
): Promise<void> {
  // The bytes never change, but the viewer's access can: no-cache has each reuse revalidated.
  const headers = { 'cache-control': 'private, no-cache', etag: `"${id}-${size}"` };
  if (reply.request.headers['if-none-match']?.includes(headers.etag)) {
    await reply.code(304).headers(headers).send();
    return;
  }
  const bytes = await readPhotoFile(context, id, size);
  await reply.headers(headers).type(`image/${PHOTO_FORMATS[size]}`).send(bytes);
}

export async function registerMediaRoutes(router: Router, context: ServerContext): Promise<void> {
  await router.app.register(multipart);

  router.handle(mediaRoutes.uploadPhoto, async ({ session, request }) => {
    try {
      return await uploadPhoto(context, session, () => receivePhoto(request));
    } finally {
      drainUpload(request);
    }
  });

  router.handle(
    mediaRoutes.getPhoto,
    async ({ viewer, params: { id }, query: { size }, reply }) => {
      await assertPhotoVisible(context, viewer, id);
      await sendPhoto(context, reply, id, size);
    },
  );

  router.handle(mediaRoutes.getCover, async ({ params: { id }, reply }) => {
    requireFound(await findPublicMedia(context.database, { id }));
    await sendPhoto(
      context,
      reply.header('cross-origin-resource-policy', 'cross-origin'),
      id,
      'thumbnail',
    );
  });
}
