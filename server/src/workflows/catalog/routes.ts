import { bookSuggestionRoutes, catalogRoutes, shelfRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import {
  createSuggestion,
  listMissingBooks,
  listPendingSuggestions,
} from '../../domains/moderation/catalog/suggestions';
import { changeEdition } from './changeEdition';
import { mergeDuplicates, splitWork } from './mergeBooks';
import { decideSuggestion, saveBook } from './moderateBooks';

export function registerCatalogRoutes(router: Router, context: ServerContext): void {
  router.handle(bookSuggestionRoutes.createSuggestion, ({ viewer, body }) =>
    createSuggestion(context, viewer, body),
  );
  router.handle(bookSuggestionRoutes.listPendingSuggestions, ({ viewer, query }) =>
    listPendingSuggestions(context, viewer, query.cursor),
  );
  router.handle(bookSuggestionRoutes.decideSuggestion, ({ viewer, params, body }) =>
    decideSuggestion(context, viewer, params.id, body),
  );
  router.handle(bookSuggestionRoutes.listMissingBooks, ({ viewer, query }) =>
    listMissingBooks(context, viewer, query.cursor),
  );
  router.handle(bookSuggestionRoutes.saveBook, ({ viewer, params, body }) =>
    saveBook(context, viewer, params.id, body.fields),
  );
  router.handle(catalogRoutes.mergeDuplicates, ({ viewer, body }) =>
    mergeDuplicates(context, viewer, body),
  );
  router.handle(catalogRoutes.splitWork, ({ viewer, params, body }) =>
    splitWork(context, viewer, params.id, body.bookIds),
  );
  router.handle(shelfRoutes.changeEdition, ({ viewer, params, body }) =>
    changeEdition(context, viewer, params.bookId, body.editionId),
  );
}
