import { signalAccessChange } from '../../core/accessChanges';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { enqueueJob, type Job } from '../../core/jobs';
import { deleteAccountSessions } from '../../domains/auth/queries';
import { revokeIdentities } from '../../domains/auth/social/identities';
import {
  endDeletedMembership,
  selectCurrentMemberships,
} from '../../domains/clubs/memberships/succession';
import { cancelArchivedClubEvents } from '../../domains/events/service';
import { markAccountDeleted } from '../../domains/users/accountStatus';
import { revokeClubAccess } from '../clubs/memberships';

export const revokeIdentitiesJob: Job<{ accountId: string }> = {
  name: 'revoke_identities',
  run: (context, { accountId }) => revokeIdentities(context, accountId),
};

/** Ends the profile, sessions, memberships and RSVPs at once. `purgeAccount` removes the rest. */
export async function applyAccountDeletion(
  context: ServerContext,
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  const [, memberships] = await Promise.all([
    markAccountDeleted(transaction, accountId),
    selectCurrentMemberships(transaction, { userId: accountId }),
  ]);
  for (const membership of memberships) {
    await endDeletedMembership(context, transaction, membership);
    await revokeClubAccess(transaction, membership);
    await cancelArchivedClubEvents(context, transaction, membership.clubId, accountId);
  }
  const getSessions = transaction.deferResult(deleteAccountSessions(transaction, { accountId }));
  transaction.deferResult(enqueueJob(transaction, revokeIdentitiesJob, { accountId }));
  transaction.deferResult(signalAccessChange(transaction));
  transaction.runAfterCommit(() => {
    for (const { id } of getSessions()) context.realtime.disconnectSession(id);
  });
}

export function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  return context.database.runTransaction(transaction =>
    applyAccountDeletion(context, transaction, accountId),
  );
}
