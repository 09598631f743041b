import { clubRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { listSuggestedUsers } from '../users/discovery/service';
import {
  createClubInvite,
  getInvitedClub,
  listClubInvites,
  revokeClubInvite,
} from './invites/service';
import { listClubs, listJoinedClubs, listSuggestedClubs } from './lists';
import { joinClub, listClubMembers } from './memberships/service';
import { getClub } from './service';

export function registerClubRoutes(router: Router, context: ServerContext): void {
  router.handle(clubRoutes.listClubs, ({ viewer, query }) => listClubs(context, viewer, query));
  router.handle(clubRoutes.listJoinedClubs, ({ viewer, query }) =>
    listJoinedClubs(context, viewer, query.cursor),
  );
  router.handle(clubRoutes.getSuggestions, async ({ viewer }) => {
    const [users, clubs] = await Promise.all([
      listSuggestedUsers(context, viewer),
      listSuggestedClubs(context, viewer),
    ]);
    return { users, clubs };
  });
  router.handle(clubRoutes.getClub, ({ viewer, params }) =>
    getClub(context.database, viewer, params.id),
  );

  router.handle(clubRoutes.joinClub, ({ viewer, params, body }) =>
    joinClub(context, viewer, params.id, body ?? {}),
  );
  router.handle(clubRoutes.listClubMembers, ({ viewer, params, query }) =>
    listClubMembers(context, viewer, params.id, query),
  );

  router.handle(clubRoutes.createClubInvite, ({ viewer, params }) =>
    createClubInvite(context, viewer, params.id),
  );
  router.handle(clubRoutes.listClubInvites, ({ viewer, params, query }) =>
    listClubInvites(context, viewer, params.id, query.cursor),
  );
  router.handle(clubRoutes.revokeClubInvite, ({ viewer, params }) =>
    revokeClubInvite(context, viewer, params.id, params.inviteId),
  );
  router.handle(clubRoutes.getInvitedClub, ({ viewer, params }) =>
    getInvitedClub(context, viewer, params.token),
  );
}
