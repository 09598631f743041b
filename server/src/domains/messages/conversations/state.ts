import {
  TYPING_INTERVAL_MS,
  type ConversationDetail,
  type UnreadMessageCounts,
} from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { RequestError, requireFound } from '../../../core/errors';
import type { Viewer } from '../../../core/session';
import { assertCanWrite } from '../../../policy/chatAuthorization';
import { listConversationRecipients } from '../../../policy/recipients';
import { getConversationAccess } from '../access';
import { findMessageConversation } from '../history/queries';
import {
  advanceLastRead,
  findConversationDetail,
  selectChatProfile,
  selectUnreadConversations,
  upsertMute,
} from './stateQueries';

export async function getConversation(
  { database }: ServerContext,
  viewer: Viewer,
  conversationId: string,
): Promise<ConversationDetail> {
  return requireFound(
    await findConversationDetail(database, { viewerId: viewer.id, conversationId }),
  );
}

export async function setConversationMuted(
  { database, realtime }: ServerContext,
  viewer: Viewer,
  conversationId: string,
  isMuted: boolean,
): Promise<void> {
  await getConversationAccess(database, viewer, conversationId);
  await upsertMute(database, { viewerId: viewer.id, conversationId, isMuted });
  realtime.emitToUsers([viewer.id], 'conversation:changed', { channelId: conversationId });
}

export async function getUnreadMessageCounts(
  { database }: ServerContext,
  token: unknown,
): Promise<UnreadMessageCounts> {
  const rows = await selectUnreadConversations(database, { token });
  const counts = { clubs: 0, direct: 0, requests: 0 };
  for (const { kind, unreadCount } of rows) counts[kind] += kind === 'requests' ? 1 : unreadCount;
  return { ...counts, conversations: rows.filter(row => row.kind !== 'requests') };
}

/** The reader's own devices always hear of it. The other reader gets a receipt where one is due. */
export async function markRead(
  { database, realtime }: ServerContext,
  viewer: Viewer,
  { channelId, messageId }: { channelId: string; messageId: string },
): Promise<void> {
  const { otherUserId, isOwnRequest } = await getConversationAccess(database, viewer, channelId);
  if ((await findMessageConversation(database, { messageId }))?.conversationId !== channelId) {
    throw new RequestError('not_found');
  }
  const sendsReceipt =
    otherUserId !== null &&
    !isOwnRequest &&
    (await selectChatProfile(database, { userId: viewer.id })).sendsReadReceipts;
  if (
    !(await advanceLastRead(database, {
      viewerId: viewer.id,
      conversationId: channelId,
      messageId,
      sendsReceipt,
    }))
  )
    return;
  realtime.emitToUsers(sendsReceipt ? [viewer.id, otherUserId] : [viewer.id], 'read', {
    channelId,
    messageId,
    userId: viewer.id,
  });
}

/** Returns the handler of `typing`, which forwards each reader's event at a limited rate. */
export function createTypingHandler({
  database,
  realtime,
}: ServerContext): (viewer: Viewer, channelId: string) => Promise<void> {
  const throttledKeys = new Set<string>();
  return async (viewer, channelId) => {
    const access = await getConversationAccess(database, viewer, channelId);
    assertCanWrite(viewer, access);
    const key = `${viewer.id}:${channelId}`;
    if (throttledKeys.has(key)) return;
    throttledKeys.add(key);
    setTimeout(() => throttledKeys.delete(key), TYPING_INTERVAL_MS / 2).unref();

    const { displayName } = await selectChatProfile(database, { userId: viewer.id });
    const { full } = await listConversationRecipients(database, {
      conversationId: channelId,
      senderId: viewer.id,
    });
    realtime.emitToUsers(full, 'typing', { channelId, userId: viewer.id, displayName });
  };
}
