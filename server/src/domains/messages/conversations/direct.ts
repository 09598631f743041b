import type { ConversationDetail } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { RequestError, requireFound } from '../../../core/errors';
import type { Viewer } from '../../../core/session';
import { assertCanPublish, assertIsOtherUser } from '../../../policy/authorization';
import { assertUserVisible } from '../../users/profiles/service';
import { getConversationAccess } from '../access';
import { deliverConversationChange } from '../delivery';
import {
  findDirectConversation,
  insertDirectConversation,
  markAccepted,
  markCleared,
} from './directQueries';
import { getConversation } from './state';

function getDirectKey(userIds: [string, string]): string {
  return [...userIds].sort().join(':');
}

/** Emits `conversation:changed` to both readers after commit, if they have a conversation. */
export async function announceDirectConversationChange(
  { realtime }: ServerContext,
  transaction: Transaction,
  userIds: [string, string],
): Promise<void> {
  const conversation = await findDirectConversation(transaction, {
    directKey: getDirectKey(userIds),
  });
  if (!conversation) return;
  transaction.runAfterCommit(() =>
    realtime.emitToUsers(userIds, 'conversation:changed', { channelId: conversation.id }),
  );
}

/** A new conversation appears in neither inbox until it holds a message. */
export async function openConversation(
  context: ServerContext,
  viewer: Viewer,
  userId: string,
): Promise<ConversationDetail> {
  const { database, rateLimiter } = context;
  assertIsOtherUser(viewer, userId);
  await assertUserVisible(database, viewer, userId);
  const directKey = getDirectKey([viewer.id, userId]);
  const conversation =
    (await findDirectConversation(database, { directKey })) ??
    (await database.runTransaction(async transaction => {
      assertCanPublish(viewer);
      await rateLimiter.consume(transaction, 'conversations', viewer.id);
      await insertDirectConversation(transaction, {
        directKey,
        firstId: viewer.id,
        secondId: userId,
      });
      return findDirectConversation(transaction, { directKey });
    }));
  return getConversation(context, viewer, requireFound(conversation).id);
}

async function assertDirectConversation(
  { database }: ServerContext,
  viewer: Viewer,
  conversationId: string,
): Promise<void> {
  const { clubId } = await getConversationAccess(database, viewer, conversationId);
  if (clubId) throw new RequestError('not_found');
}

export async function acceptConversation(
  context: ServerContext,
  viewer: Viewer,
  conversationId: string,
): Promise<void> {
  await assertDirectConversation(context, viewer, conversationId);
  await markAccepted(context.database, { viewerId: viewer.id, conversationId });
  deliverConversationChange(context, conversationId);
}

/** The other reader keeps the messages and is not told. */
export async function clearConversation(
  context: ServerContext,
  viewer: Viewer,
  conversationId: string,
): Promise<void> {
  await assertDirectConversation(context, viewer, conversationId);
  await markCleared(context.database, { viewerId: viewer.id, conversationId });
  context.realtime.emitToUsers([viewer.id], 'conversation:changed', { channelId: conversationId });
}
