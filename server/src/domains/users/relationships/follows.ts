import type { FollowState, Page, UserListItem } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { RequestError, requireFound } from '../../../core/errors';
import { MAX_ID, readPage } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { assertCanPublish, assertIsOtherUser } from '../../../policy/authorization';
import { enqueueNotification, withdrawNotification } from '../../notifications/enqueue';
import { findVisibleUser } from '../profiles/queries';
import {
  deleteFollow,
  followListQueries,
  lockUsers,
  selectFollowState,
  updateFollowCounts,
  upsertFollow,
  type Follow,
} from './queries';

const NOTIFICATION_TYPES = { requested: 'follow_request', active: 'follow' } as const;

/** Moves a follow between states, with both readers' counts and notifications, under `lockUsers`. */
async function transitionFollow(
  context: ServerContext,
  transaction: Transaction,
  follow: Follow,
  getNextState: (state: FollowState) => FollowState,
): Promise<FollowState> {
  const { state } = await selectFollowState(transaction, follow);
  const nextState = getNextState(state);
  if (nextState === state) return state;

  if (nextState === 'none') await deleteFollow(transaction, follow);
  else await upsertFollow(transaction, { ...follow, state: nextState });
  const delta = Number(nextState === 'active') - Number(state === 'active');
  if (delta !== 0) await updateFollowCounts(transaction, { ...follow, delta });

  const toFollowee = { actorId: follow.followerId, recipientId: follow.followeeId };
  const approval = {
    type: 'follow_approved',
    actorId: follow.followeeId,
    recipientId: follow.followerId,
  } as const;
  if (state !== 'none') {
    await withdrawNotification(context, transaction, {
      ...toFollowee,
      type: NOTIFICATION_TYPES[state],
    });
  }
  if (nextState === 'none') await withdrawNotification(context, transaction, approval);
  else if (state === 'requested') await enqueueNotification(context, transaction, approval);
  else
    await enqueueNotification(context, transaction, {
      ...toFollowee,
      type: NOTIFICATION_TYPES[nextState],
    });
  return nextState;
}

/** Ends a follow or request, if there is one, under `lockUsers`. */
export async function endFollow(
  context: ServerContext,
  transaction: Transaction,
  follow: Follow,
): Promise<void> {
  await transitionFollow(context, transaction, follow, () => 'none');
}

export function followUser(
  context: ServerContext,
  viewer: Viewer,
  userId: string,
): Promise<FollowState> {
  assertCanPublish(viewer);
  assertIsOtherUser(viewer, userId);
  return context.database.runTransaction(async transaction => {
    await context.rateLimiter.consume(transaction, 'follows', viewer.id);
    await lockUsers(transaction, { userIds: [viewer.id, userId] });
    const { isPrivate } = requireFound(
      await findVisibleUser(transaction, { viewerId: viewer.id, userId }),
    );
    return transitionFollow(
      context,
      transaction,
      { followerId: viewer.id, followeeId: userId },
      state => (isPrivate && state !== 'active' ? 'requested' : 'active'),
    );
  });
}

/** Unfollows, withdraws or declines a request, or removes a follower. */
export function removeFollow(context: ServerContext, follow: Follow): Promise<void> {
  return context.database.runTransaction(async transaction => {
    await lockUsers(transaction, { userIds: [follow.followerId, follow.followeeId] });
    await endFollow(context, transaction, follow);
  });
}

async function approveRequest(
  context: ServerContext,
  transaction: Transaction,
  follow: Follow,
): Promise<void> {
  await lockUsers(transaction, { userIds: [follow.followerId, follow.followeeId] });
  await transitionFollow(context, transaction, follow, state => {
    if (state === 'none') throw new RequestError('not_found');
    return 'active';
  });
}

export function approveFollower(
  context: ServerContext,
  viewer: Viewer,
  followerId: string,
): Promise<void> {
  assertCanPublish(viewer);
  return context.database.runTransaction(transaction =>
    approveRequest(context, transaction, { followerId, followeeId: viewer.id }),
  );
}

/** For an account that becomes public. */
export async function approveAllFollowRequests(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
): Promise<void> {
  for (;;) {
    const requesters = await followListQueries.requests(transaction, {
      viewerId: viewer.id,
      ownerId: viewer.id,
      beforeId: MAX_ID,
    });
    if (requesters.length === 0) return;
    for (const { id } of requesters)
      await approveRequest(context, transaction, { followerId: id, followeeId: viewer.id });
  }
}

/** Lists a reader's followers, followees or requests. A private account's lists are empty to others. */
export async function listFollows(
  { database }: ServerContext,
  viewer: Viewer,
  list: keyof typeof followListQueries,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<UserListItem>> {
  requireFound(await findVisibleUser(database, { viewerId: viewer.id, userId: ownerId }));
  return readPage(cursor, beforeId =>
    followListQueries[list](database, { viewerId: viewer.id, ownerId, beforeId }),
  );
}
