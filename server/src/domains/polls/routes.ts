import { pollRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { getRequestLocale } from '../../core/http/locale';
import type { Router } from '../../core/http/router';
import { createPollEvent } from './createPollEvent';
import { listNominations, setBookNominated } from './nominations';
import { castVote, closePoll, createPoll, getPoll, listPolls } from './service';

export function registerPollRoutes(router: Router, context: ServerContext): void {
  router.handle(pollRoutes.createPoll, ({ viewer, params, body }) =>
    createPoll(context, viewer, params.id, body),
  );
  router.handle(pollRoutes.listPolls, ({ viewer, params, query }) =>
    listPolls(context, viewer, params.id, query.cursor),
  );
  router.handle(pollRoutes.getPoll, ({ viewer, params }) =>
    getPoll(context.database, viewer, params.id),
  );
  router.handle(pollRoutes.castVote, ({ viewer, params, body }) =>
    castVote(context, viewer, params.id, body.optionId),
  );
  router.handle(pollRoutes.closePoll, ({ viewer, params }) =>
    closePoll(context, viewer, params.id),
  );
  router.handle(pollRoutes.createPollEvent, ({ viewer, params, body, request }) =>
    createPollEvent(context, viewer, { pollId: params.id, ...body }, getRequestLocale(request)),
  );

  router.handle(pollRoutes.listNominations, ({ viewer, params, query }) =>
    listNominations(context, viewer, params.id, query.cursor),
  );
  router.handle(pollRoutes.nominateBook, ({ viewer, params }) =>
    setBookNominated(context, viewer, params, true),
  );
  router.handle(pollRoutes.withdrawNomination, ({ viewer, params }) =>
    setBookNominated(context, viewer, params, false),
  );
}
