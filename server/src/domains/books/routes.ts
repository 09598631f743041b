import { bookRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { listLibraryRows } from './libraryRows';
import { searchBooks } from './search/service';
import { getBook, listEditions } from './service';

export function registerBookRoutes(router: Router, context: ServerContext): void {
  router.handle(bookRoutes.searchBooks, ({ viewer, query }) => searchBooks(context, viewer, query));
  router.handle(bookRoutes.getBook, ({ viewer, params }) => getBook(context, viewer, params.id));
  router.handle(bookRoutes.listEditions, ({ viewer, params, query }) =>
    listEditions(context, viewer, params.id, query.cursor),
  );
  router.handle(bookRoutes.getLibraryRows, async ({ viewer }) => ({
    rows: await listLibraryRows(context, viewer),
  }));
}
