import { postCheckRoutes, prohibitedTermRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Router } from '../../../core/http/router';
import { checkPostText, checkSentence, listTerms, removeTerm, saveTerm } from './service';

export function registerTermRoutes(router: Router, context: ServerContext): void {
  router.handle(prohibitedTermRoutes.listTerms, ({ viewer, query }) =>
    listTerms(context, viewer, query),
  );
  router.handle(prohibitedTermRoutes.saveTerm, ({ viewer, body }) =>
    saveTerm(context, viewer, body),
  );
  router.handle(prohibitedTermRoutes.removeTerm, ({ viewer, query }) =>
    removeTerm(context, viewer, query.text),
  );
  router.handle(prohibitedTermRoutes.checkSentence, ({ viewer, body }) =>
    checkSentence(context, viewer, body.text),
  );
  router.handle(postCheckRoutes.checkPostText, ({ body }) => checkPostText(context, body));
}
