import { clubRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { getRequestLocale } from '../../core/http/locale';
import type { Router } from '../../core/http/router';
import { createClub } from './createClub';
import { leaveClub, updateClubMember } from './memberships';
import { updateClub } from './updateClub';

export function registerClubWorkflowRoutes(router: Router, context: ServerContext): void {
  router.handle(clubRoutes.createClub, ({ viewer, body, request }) =>
    createClub(context, viewer, body, getRequestLocale(request)),
  );
  router.handle(clubRoutes.updateClub, ({ viewer, params, body }) =>
    updateClub(context, viewer, params.id, body),
  );
  router.handle(clubRoutes.leaveClub, ({ viewer, params }) =>
    leaveClub(context, viewer, params.id),
  );
  router.handle(clubRoutes.updateClubMember, ({ viewer, params, body }) =>
    updateClubMember(context, viewer, { clubId: params.id, userId: params.userId }, body),
  );
}
