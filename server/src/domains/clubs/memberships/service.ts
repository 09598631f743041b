import type {
  ClubMember,
  JoinInput,
  MemberChange,
  MemberQuery,
  Membership,
  Page,
} from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { createFieldError, RequestError, requireFound } from '../../../core/errors';
import { readPage } from '../../../core/pagination';
import { buildPrefixQuery } from '../../../core/prefixSearch';
import type { Viewer } from '../../../core/session';
import {
  assertCanJoinClub,
  assertCanPublish,
  assertClubAdmin,
  assertClubMember,
  assertClubOpen,
} from '../../../policy/authorization';
import { listClubAdminIds } from '../../../policy/clubRecipients';
import { createTextValidator } from '../../../policy/textValidation';
import { enqueueNotification } from '../../notifications/enqueue';
import { getClubState, lockClub } from '../access';
import { countInviteUse } from '../invites/queries';
import { selectMemberPage, selectMembership, selectRemoval, type MembershipKey } from './queries';
import { setMembership } from './transition';

/** The states from which an admin can set each state. Only the reader can undo leaving. */
const ADMIN_TRANSITIONS: Record<NonNullable<MemberChange['state']>, Membership['state'][]> = {
  active: ['active', 'requested', 'removed'],
  removed: ['removed', 'active', 'requested', 'left'],
  left: ['left', 'requested'],
};

async function assertAdminRemains(transaction: Transaction, clubId: string): Promise<void> {
  if ((await listClubAdminIds(transaction, clubId)).length === 0)
    throw new RequestError('last_admin');
}

export function joinClub(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
  { answer = '', inviteToken }: JoinInput,
): Promise<Membership> {
  const key = { clubId, userId: viewer.id };
  return context.database.runTransaction(async transaction => {
    const club = await lockClub(transaction, viewer, clubId);
    const { membership: previous } = await selectMembership(transaction, key);
    if (previous?.state === 'active') return previous;
    assertCanJoinClub(viewer, club, previous);
    if (inviteToken && !(await countInviteUse(transaction, { clubId, token: inviteToken }))) {
      throw new RequestError('invalid_invite');
    }
    const next: Membership = {
      role: 'member',
      state: inviteToken || club.joinMode === 'open' ? 'active' : 'requested',
    };
    if (previous?.state === next.state) return previous;

    await context.rateLimiter.consume(transaction, 'clubJoins', viewer.id);
    await setMembership(context, transaction, {
      ...key,
      previous,
      next,
      joinAnswer: await createTextValidator(context, transaction).validate(
        answer,
        'joinAnswer',
        'answer',
      ),
    });
    return next;
  });
}

/** Ends the viewer's membership or request. The last admin can leave only an archived club. */
export async function endOwnMembership(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  clubId: string,
): Promise<void> {
  const key = { clubId, userId: viewer.id };
  const club = await lockClub(transaction, viewer, clubId);
  const { membership: previous } = await selectMembership(transaction, key);
  if (previous?.state !== 'active' && previous?.state !== 'requested') return;
  await setMembership(context, transaction, {
    ...key,
    previous,
    next: { role: 'member', state: 'left' },
  });
  if (previous.role === 'admin' && !club.isArchived) await assertAdminRemains(transaction, clubId);
}

/** Applies an admin's decision on a request, a member's state or a role. */
export async function changeMembership(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  key: MembershipKey,
  change: MemberChange,
): Promise<Membership> {
  const { clubId, userId } = key;
  const club = await lockClub(transaction, viewer, clubId);
  assertClubAdmin(club);
  assertCanPublish(viewer);
  const previous = requireFound((await selectMembership(transaction, key)).membership ?? undefined);
  if (change.state && !ADMIN_TRANSITIONS[change.state].includes(previous.state))
    throw new RequestError('membership_changed');
  const { isRemovedAfterLeaving } = await selectRemoval(transaction, key);
  const state =
    change.state === 'active' && isRemovedAfterLeaving ? 'left' : (change.state ?? previous.state);
  if (change.role === 'admin' && state !== 'active')
    throw createFieldError('role', { code: 'invalid_value' });
  const next: Membership = {
    state,
    role: state === 'active' ? (change.role ?? previous.role) : 'member',
  };

  await setMembership(context, transaction, { ...key, previous, next });
  await assertAdminRemains(transaction, clubId);
  if (state === 'active' && previous.state !== 'active') {
    assertClubOpen(club);
    await enqueueNotification(context, transaction, {
      type: 'club_approved',
      recipientId: userId,
      clubId,
    });
  }
  if (next.role === 'admin' && previous.role !== 'admin') {
    await enqueueNotification(context, transaction, {
      type: 'club_admin',
      recipientId: userId,
      clubId,
    });
  }
  return next;
}

export async function listClubMembers(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
  { state, q = '', cursor }: MemberQuery,
): Promise<Page<ClubMember>> {
  const club = await getClubState(database, viewer, clubId);
  if (state === 'active') assertClubMember(club);
  else assertClubAdmin(club);
  return readPage(cursor, beforeId =>
    selectMemberPage(database, {
      viewerId: viewer.id,
      clubId,
      state,
      prefixQuery: buildPrefixQuery(q),
      beforeId,
    }),
  );
}
