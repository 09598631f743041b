import { clubRoutes } from '@derkenar/contract';
import type { ServerContext } from '../core/context';
import type { Router } from '../core/http/router';
import { changeClub, getClub } from '../domains/clubs/service';
import { cancelArchivedClubEvents } from '../domains/events/service';

export function registerUpdateClubRoute(router: Router, context: ServerContext): void {
  router.handle(clubRoutes.updateClub, ({ viewer, params, body }) =>
    context.database.runTransaction(async transaction => {
      await changeClub(context, transaction, viewer, params.id, body);
      if (body.isArchived)
        await cancelArchivedClubEvents(context, transaction, params.id, viewer.id);
      return getClub(transaction, viewer, params.id);
    }),
  );
}
