import { sql } from 'kysely';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../../core/query';
import { listClubAdminIds } from '../../../policy/clubRecipients';
import { enqueueNotification } from '../../notifications/enqueue';
import { announceClubChange, lockClub } from '../access';
import { updateClubProfile } from '../queries';
import { selectMembership, type MembershipKey } from './queries';
import { setMembership } from './transition';

export const selectCurrentMemberships = defineQuery(({ userId }: Params<{ userId: string }>) =>
  db
    .selectFrom('memberships')
    .select(['club_id as clubId', 'user_id as userId'])
    .where('user_id', '=', userId)
    .where('state', 'in', ['active', 'requested'])
    .orderBy('club_id'),
);

const findSuccessor = defineOptionalRowQuery(({ clubId }: Params<{ clubId: string }>) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select('users.id')
    .where('memberships.club_id', '=', clubId)
    .where(
      sql<boolean>`memberships.state = 'active' and users.status = 'active' and users.age_band = 'adult'`,
    )
    .orderBy('memberships.id')
    .limit(1),
);

/** A sole admin's club passes to its longest-standing unsuspended adult member, or is archived. */
export async function endDeletedMembership(
  context: ServerContext,
  transaction: Transaction,
  key: MembershipKey,
): Promise<void> {
  const { clubId, userId } = key;
  await lockClub(transaction, { id: userId }, clubId);
  const { membership: previous } = await selectMembership(transaction, key);
  await setMembership(context, transaction, {
    ...key,
    previous,
    next: { role: 'member', state: 'left' },
  });
  if ((await listClubAdminIds(transaction, clubId)).length > 0) return;

  const successor = await findSuccessor(transaction, { clubId });
  if (successor) {
    await setMembership(context, transaction, {
      clubId,
      userId: successor.id,
      previous: { role: 'member', state: 'active' },
      next: { role: 'admin', state: 'active' },
    });
    await enqueueNotification(context, transaction, {
      type: 'club_admin',
      recipientId: successor.id,
      clubId,
    });
  } else {
    await updateClubProfile(transaction, { clubId, isArchived: true });
  }
  announceClubChange(context, transaction, clubId);
}
