import { systemRoutes } from '@derkenar/contract';
import type { ServerContext } from '../context';
import { LIVENESS_PATH, type Router } from './router';

export function registerSystemRoutes(router: Router, context: ServerContext): void {
  router.app.get(LIVENESS_PATH, { schema: { hide: true } }, async () => ({ status: 'ok' }));
  router.handle(systemRoutes.getHealth, async () => {
    // It writes nothing, and a read-only server still refuses it.
    await context.database.query({ text: 'DELETE FROM job_leases WHERE false' });
    return { status: 'ok' as const };
  });
  let openApiDocument: Buffer | undefined;
  router.handle(systemRoutes.getOpenApiDocument, async ({ reply }) => {
    openApiDocument ??= Buffer.from(JSON.stringify(router.app.swagger()));
    await reply.type('application/json; charset=utf-8').send(openApiDocument);
  });
}
