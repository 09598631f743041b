import { clubRoutes } from '@derkenar/contract';
import { signalAccessChange } from '../core/accessChanges';
import type { ServerContext } from '../core/context';
import type { Transaction } from '../core/database';
import type { Router } from '../core/http/router';
import type { MembershipKey } from '../domains/clubs/memberships/queries';
import { changeMembership, endOwnMembership } from '../domains/clubs/memberships/service';
import { deleteUpcomingRsvps } from '../domains/events/rsvpQueries';
import { lockClubChannels } from '../domains/messages/access';
import { deleteOpenVotes } from '../domains/polls/queries';

/** Ends what depends on a membership. No message of the reader's commits after this transaction. */
export async function revokeClubAccess(
  transaction: Transaction,
  key: MembershipKey,
): Promise<void> {
  await lockClubChannels(transaction, key);
  await deleteUpcomingRsvps(transaction, key);
  await deleteOpenVotes(transaction, key);
  await signalAccessChange(transaction);
}

export function registerMemberRemovalRoutes(router: Router, context: ServerContext): void {
  router.handle(clubRoutes.leaveClub, ({ viewer, params }) =>
    context.database.runTransaction(async transaction => {
      await endOwnMembership(context, transaction, viewer, params.id);
      await revokeClubAccess(transaction, { clubId: params.id, userId: viewer.id });
    }),
  );
  router.handle(clubRoutes.updateClubMember, ({ viewer, params, body }) =>
    context.database.runTransaction(async transaction => {
      const key = { clubId: params.id, userId: params.userId };
      const membership = await changeMembership(context, transaction, viewer, key, body);
      if (membership.state === 'active') await signalAccessChange(transaction);
      else await revokeClubAccess(transaction, key);
      return membership;
    }),
  );
}
