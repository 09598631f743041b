import { createRequire } from 'node:module';
import path from 'node:path';
import { idParamsSchema, MEETING_PAGE_PATH } from '@derkenar/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../core/context';
import { getBearerToken } from '../../core/http/bearerToken';
import { createPageHeaderSetter } from '../../core/http/securityHeaders';
import { PHOTO_FORMATS } from '../media/files';
import { readParticipantAvatar } from './service';

const PAGE_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@derkenar/meeting/package.json')),
  'dist',
);

/** Serves the built meeting page, which only the origins of `CORS_ORIGINS` may frame. */
export async function registerMeetingPage(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { corsOrigins } = context.config;
  const directives = {
    defaultSrc: ["'self'"],
    imgSrc: ['blob:', 'data:'],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    objectSrc: ["'none'"],
    frameAncestors: corsOrigins.length > 0 ? corsOrigins : ["'none'"],
  };

  const setPageHeaders = createPageHeaderSetter({
    contentSecurityPolicy: { useDefaults: false, directives },
    xFrameOptions: false,
  });

  await app.register(async page => {
    page.addHook('onRequest', (_request, reply, done) => {
      setPageHeaders(reply);
      done();
    });
    await page.register(fastifyStatic, {
      root: PAGE_DIRECTORY,
      prefix: MEETING_PAGE_PATH,
      preCompressed: true,
      decorateReply: false,
    });
  });

  app.get<{ Params: { id: string } }>(
    `${MEETING_PAGE_PATH}avatars/:id`,
    { schema: { hide: true, params: idParamsSchema } },
    async (request, reply) => {
      const token = getBearerToken(request) ?? '';
      const bytes = await readParticipantAvatar(context, token, request.params.id);
      return reply.type(`image/${PHOTO_FORMATS.thumbnail}`).send(bytes);
    },
  );
}
