import type { MemberChange, Membership } from '@derkenar/contract';
import { signalAccessChange } from '../../core/accessChanges';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import type { Viewer } from '../../core/session';
import type { MembershipKey } from '../../domains/clubs/memberships/queries';
import { changeMembership, endOwnMembership } from '../../domains/clubs/memberships/service';
import { deleteUpcomingRsvps } from '../../domains/events/rsvpQueries';
import { lockClubChannels } from '../../domains/messages/access';
import { deleteOpenVotes } from '../../domains/polls/queries';

/** Ends what depends on a membership. No message of the reader's commits after this transaction. */
export async function revokeClubAccess(
  transaction: Transaction,
  key: MembershipKey,
): Promise<void> {
  await Promise.all([
    lockClubChannels(transaction, key),
    deleteUpcomingRsvps(transaction, key),
    deleteOpenVotes(transaction, key),
    signalAccessChange(transaction),
  ]);
}

export function leaveClub(context: ServerContext, viewer: Viewer, clubId: string): Promise<void> {
  return context.database.runTransaction(async transaction => {
    await endOwnMembership(context, transaction, viewer, clubId);
    await revokeClubAccess(transaction, { clubId, userId: viewer.id });
  });
}

export function updateClubMember(
  context: ServerContext,
  viewer: Viewer,
  key: MembershipKey,
  change: MemberChange,
): Promise<Membership> {
  return context.database.runTransaction(async transaction => {
    const membership = await changeMembership(context, transaction, viewer, key, change);
    if (membership.state === 'active') await signalAccessChange(transaction);
    else await revokeClubAccess(transaction, key);
    return membership;
  });
}
