import { buffer } from 'node:stream/consumers';
import {
  getErrorMessage,
  MAX_SHELF_FILE_BYTES,
  shelfImportRoutes,
  type ShelfImport,
} from '@derkenar/contract';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../core/context';
import { getRequestLocale } from '../../core/http/locale';
import type { Router } from '../../core/http/router';
import { drainUpload, readUpload } from '../../core/http/upload';
import { exportShelves } from '../../domains/shelves/exportShelves';
import type { StoredImport } from '../../domains/shelves/imports/queries';
import { confirmImport, createImport, getImport } from './service';

function localizeImport(
  request: FastifyRequest,
  { error, ...shelfImport }: StoredImport,
): ShelfImport {
  return {
    ...shelfImport,
    error: error && { ...error, message: getErrorMessage(error.code, getRequestLocale(request)) },
  };
}

export function registerShelfImportRoutes(router: Router, context: ServerContext): void {
  router.handle(shelfImportRoutes.createImport, async ({ viewer, query, request }) => {
    const readFile = (): Promise<Buffer> =>
      buffer(readUpload(request, MAX_SHELF_FILE_BYTES, 'shelf_file_too_large'));
    try {
      return localizeImport(request, await createImport(context, viewer, query.encoding, readFile));
    } finally {
      drainUpload(request);
    }
  });
  router.handle(shelfImportRoutes.getImport, async ({ viewer, params, request }) =>
    localizeImport(request, await getImport(context, viewer, params.id)),
  );
  router.handle(shelfImportRoutes.confirmImport, async ({ viewer, params, body, request }) =>
    localizeImport(request, await confirmImport(context, viewer, params.id, body?.customShelves)),
  );
  router.handle(shelfImportRoutes.exportShelves, async ({ viewer, reply }) => {
    const text = await exportShelves(context, viewer);
    await reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="derkenar.csv"')
      .send(text);
  });
}
