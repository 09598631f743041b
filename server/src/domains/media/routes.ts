import { mediaRoutes } from '@derkenar/contract';
import multipart from '@fastify/multipart';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { PHOTO_FORMATS } from './files';
import { receivePhoto } from './receivePhoto';
import { assertPhotoVisible, readPhotoFile, uploadPhoto } from './service';

export async function registerMediaRoutes(router: Router, context: ServerContext): Promise<void> {
  await router.app.register(multipart);

  router.handle(mediaRoutes.uploadPhoto, async ({ session, request }) => {
    try {
      return await uploadPhoto(context, session, () => receivePhoto(request));
    } finally {
      // Many clients read a refusal only after they have sent the whole body.
      request.raw.unpipe().resume();
    }
  });

  router.handle(
    mediaRoutes.getPhoto,
    async ({ viewer, params: { id }, query: { size }, request, reply }) => {
      await assertPhotoVisible(context, viewer, id);
      // The bytes never change, but the viewer's access can: no-cache has each reuse revalidated.
      const headers = { 'cache-control': 'private, no-cache', etag: `"${id}-${size}"` };
      if (request.headers['if-none-match']?.includes(headers.etag)) {
        await reply.code(304).headers(headers).send();
        return;
      }
      const bytes = await readPhotoFile(context, id, size);
      await reply.headers(headers).type(`image/${PHOTO_FORMATS[size]}`).send(bytes);
    },
  );
}
