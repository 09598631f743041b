import { readingRoutes, shelfRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { listShelf } from './listShelf';
import { listReadings, removeReading, updateReading } from './readings/service';
import { rateBook, removeRating, removeShelfItem, saveShelfItem } from './service';

export function registerShelfRoutes(router: Router, context: ServerContext): void {
  router.handle(shelfRoutes.listShelf, ({ viewer, query }) =>
    listShelf(context, viewer, viewer.id, query),
  );
  router.handle(shelfRoutes.listUserShelf, ({ viewer, params, query }) =>
    listShelf(context, viewer, params.id, query),
  );
  router.handle(shelfRoutes.saveShelfItem, ({ viewer, params, body }) =>
    saveShelfItem(context, viewer, params.bookId, body),
  );
  router.handle(shelfRoutes.removeShelfItem, ({ viewer, params }) =>
    removeShelfItem(context, viewer, params.bookId),
  );
  router.handle(shelfRoutes.rateBook, ({ viewer, params, body }) =>
    rateBook(context, viewer, params.id, body.rating),
  );
  router.handle(shelfRoutes.removeRating, ({ viewer, params }) =>
    removeRating(context, viewer, params.id),
  );
  router.handle(readingRoutes.listReadings, ({ viewer, params, query }) =>
    listReadings(context, viewer, params.bookId, query.cursor),
  );
  router.handle(readingRoutes.updateReading, ({ viewer, params, body }) =>
    updateReading(context, viewer, params, body),
  );
  router.handle(readingRoutes.removeReading, ({ viewer, params }) =>
    removeReading(context, viewer, params),
  );
}
