// An account's role, suspension, hiding and deletion.
import { sql } from 'kysely';
import { signalAccessChange } from '../../core/accessChanges';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../core/query';
import { discardPhotos } from '../media/attachments';

export const updateUserHidden = defineQuery(
  ({ id, isHidden }: Params<{ id: string; isHidden: boolean }>) =>
    db.updateTable('users').set({ is_hidden: isHidden }).where('id', '=', id),
);

const updateStatus = defineOptionalRowQuery(
  ({ id, status }: Params<{ id: string; status: string }>) =>
    db
      .updateTable('users')
      .set({ status })
      .where('id', '=', id)
      .where('status', 'not in', ['deleted', status])
      .returning('id'),
);

/** Every request and socket event reads the status, and meetings are told, so it applies at once. */
export async function setUserSuspended(
  { realtime }: ServerContext,
  transaction: Transaction,
  id: string,
  isSuspended: boolean,
): Promise<void> {
  if (!(await updateStatus(transaction, { id, status: isSuspended ? 'suspended' : 'active' })))
    return;
  await signalAccessChange(transaction);
  transaction.runAfterCommit(() => realtime.emitToUsers([id], 'account:changed'));
}

/** Returns no row unless the address has an account with a profile. */
export const grantModeratorRole = defineOptionalRowQuery(({ email }: Params<{ email: string }>) =>
  db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('id', '=', db.selectFrom('accounts').select('id').where('email', '=', email))
    .where('status', '<>', 'deleted')
    .returning('handle'),
);

const markDeleted = defineQuery(({ id }: Params<{ id: string }>) =>
  db
    .with('account', query =>
      query
        .updateTable('accounts')
        .set({ deleted_at: sql`coalesce(deleted_at, now())` })
        .where('id', '=', id),
    )
    .updateTable('users')
    .set({
      status: 'deleted',
      role: 'reader',
      display_name: '',
      bio: '',
      city: '',
      search_vector: '',
      avatar_media_id: null,
    })
    .where('id', '=', id),
);

/** Followers stay until the purge: they are the audience of what a private account wrote. */
const deleteOutgoingFollows = defineQuery(
  ({ id }: Params<{ id: string }>) => sql`
    with deleted as (delete from follows where follower_id = ${id} returning followee_id, state),
    own_count as (update users set following_count = 0 where id = ${id})
    update users set follower_count = follower_count - 1
    where id = any(array(select followee_id from deleted where state = 'active'))`,
);

/** Removes the profile at once. The handle stays reserved until the purge. */
export async function markAccountDeleted(transaction: Transaction, id: string): Promise<void> {
  await Promise.all([
    markDeleted(transaction, { id }),
    deleteOutgoingFollows(transaction, { id }),
    discardPhotos(transaction, { parentType: 'avatar', parentId: id }),
  ]);
}
