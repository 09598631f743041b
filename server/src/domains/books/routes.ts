import { bookRoutes, bookSuggestionRoutes, catalogRoutes, spoilerRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { listLibraryRows } from './libraryRows';
import { contributorQueries, publisherQueries } from './names/queries';
import { getName, listContributorBooks, listPublisherBooks, searchNames } from './names/service';
import { searchBooks } from './search/service';
import { getBook, listEditions, listTranslations } from './service';
import { listSimilarBooks } from './similarBooks';
import { findWorkProgress } from './spoilers';

export function registerBookRoutes(router: Router, context: ServerContext): void {
  router.handle(bookRoutes.searchBooks, ({ viewer, query }) => searchBooks(context, viewer, query));
  router.handle(bookRoutes.getBook, ({ viewer, params }) => getBook(context, viewer, params.id));
  router.handle(bookRoutes.listEditions, ({ viewer, params, query }) =>
    listEditions(context, viewer, params.id, query.cursor),
  );
  router.handle(bookRoutes.listTranslations, async ({ params }) => ({
    translations: await listTranslations(context, params.id),
  }));
  router.handle(bookSuggestionRoutes.listSimilarBooks, async ({ viewer, query }) => ({
    books: await listSimilarBooks(context, viewer, query),
  }));
  router.handle(catalogRoutes.searchContributors, async ({ query }) => ({
    contributors: await searchNames(context, contributorQueries, query.q),
  }));
  router.handle(catalogRoutes.getContributor, ({ params }) =>
    getName(context, contributorQueries, params.id),
  );
  router.handle(catalogRoutes.listContributorBooks, ({ viewer, params, query }) =>
    listContributorBooks(context, viewer, params.id, query),
  );
  router.handle(catalogRoutes.searchPublishers, async ({ query }) => ({
    publishers: await searchNames(context, publisherQueries, query.q),
  }));
  router.handle(catalogRoutes.getPublisher, ({ params }) =>
    getName(context, publisherQueries, params.id),
  );
  router.handle(catalogRoutes.listPublisherBooks, ({ viewer, params, query }) =>
    listPublisherBooks(context, viewer, params.id, query.cursor),
  );
  router.handle(bookRoutes.getLibraryRows, async ({ viewer }) => ({
    rows: await listLibraryRows(context, viewer),
  }));
  router.handle(spoilerRoutes.getWorkProgress, async ({ viewer, params }) => ({
    progress:
      (await findWorkProgress(context.database, { userId: viewer.id, workId: params.id })) ?? null,
  }));
}
