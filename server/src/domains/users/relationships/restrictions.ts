import type { ExistingUserSummary, Page } from '@derkenar/contract';
import { signalAccessChange } from '../../../core/accessChanges';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { requireFound } from '../../../core/errors';
import { readPage } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { assertIsOtherUser } from '../../../policy/authorization';
import { assertUserVisible } from '../profiles/service';
import { endFollow } from './follows';
import { lockUsers, restrictionQueries } from './queries';

type Restriction = keyof typeof restrictionQueries;

export async function addBlock(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  targetId: string,
): Promise<void> {
  assertIsOtherUser(viewer, targetId);
  // The target need not be visible: a blocked reader can block in return.
  const users = await lockUsers(transaction, { userIds: [viewer.id, targetId] });
  requireFound(users.find(user => user.id === targetId && user.status !== 'deleted'));
  await restrictionQueries.block.insert(transaction, { userId: viewer.id, targetId });
  await signalAccessChange(transaction);
  await endFollow(context, transaction, { followerId: viewer.id, followeeId: targetId });
  await endFollow(context, transaction, { followerId: targetId, followeeId: viewer.id });
}

export async function muteUser(
  { database }: ServerContext,
  viewer: Viewer,
  targetId: string,
): Promise<void> {
  assertIsOtherUser(viewer, targetId);
  await assertUserVisible(database, viewer, targetId);
  await restrictionQueries.mute.insert(database, { userId: viewer.id, targetId });
}

export async function removeRestriction(
  { database }: ServerContext,
  viewer: Viewer,
  restriction: Restriction,
  targetId: string,
): Promise<void> {
  await restrictionQueries[restriction].delete(database, { userId: viewer.id, targetId });
}

export function listRestrictedUsers(
  { database }: ServerContext,
  viewer: Viewer,
  restriction: Restriction,
  cursor: string | undefined,
): Promise<Page<ExistingUserSummary>> {
  return readPage(cursor, beforeId =>
    restrictionQueries[restriction].selectPage(database, { userId: viewer.id, beforeId }),
  );
}
