import type { Membership } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { listClubAdminIds } from '../../../policy/clubRecipients';
import type { ValidatedText } from '../../../policy/textValidation';
import { refreshMemberClubTotals } from '../../clubTotals/service';
import { enqueueNotifications } from '../../notifications/enqueue';
import { deleteAdminInvites } from '../invites/queries';
import { updateMemberCount, upsertMembership, type MembershipKey } from './queries';

export interface MembershipTransition extends MembershipKey {
  previous: Membership | null;
  next: Membership;
  joinAnswer?: ValidatedText;
}

/** Stores a membership and the member count under `lockClub`, and tells the reader and the admins. */
export async function setMembership(
  context: ServerContext,
  transaction: Transaction,
  transition: MembershipTransition,
): Promise<void> {
  const { clubId, userId, previous, next, joinAnswer } = transition;
  const isMember = next.state === 'active';
  await upsertMembership(transaction, { clubId, userId, ...next, joinAnswer });
  const delta = Number(isMember) - Number(previous?.state === 'active');
  if (delta !== 0) {
    await Promise.all([
      updateMemberCount(transaction, { clubId, delta }),
      refreshMemberClubTotals(transaction, userId, [clubId]),
    ]);
  }
  if (previous?.role === 'admin' && next.role !== 'admin')
    await deleteAdminInvites(transaction, { clubId, userId });

  const adminIds = await listClubAdminIds(transaction, clubId);
  if (next.state === 'requested') {
    await enqueueNotifications(context, transaction, adminIds, {
      type: 'club_request',
      actorId: userId,
      clubId,
    });
  }
  transaction.runAfterCommit(() => {
    context.realtime.emitToUsers([userId], 'membership:changed', { clubId, isMember });
    context.realtime.emitToUsers(adminIds, 'club:changed', { clubId });
    if (previous?.state === 'requested')
      context.realtime.emitToUsers(adminIds, 'notifications:changed');
  });
}
