import type { Message, MessageEdit } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { RequestError, requireFound } from '../../core/errors';
import type { Viewer } from '../../core/session';
import { assertCanDelete, assertIsAuthor } from '../../policy/authorization';
import { assertCanPin, assertCanReact, assertCanWrite } from '../../policy/chatAuthorization';
import { createTextValidator } from '../../policy/textValidation';
import { hasSpoilerInput, resolveSpoilerMark } from '../books/spoilers';
import { announceClubChange } from '../clubs/access';
import { discardPhotos } from '../media/attachments';
import { lockConversation, type ConversationAccess } from './access';
import { deliverConversationChange } from './delivery';
import { findMessageConversation } from './history/queries';
import { readMessage } from './history/service';
import { notifyMentionedMembers } from './notifications';
import {
  advanceMessageSequence,
  deleteReaction,
  findClubBookAt,
  findOwnMessage,
  markMessageDeleted,
  reserveMessageKey,
  updateMessageHidden,
  updateMessagePin,
  updateMessageSpoiler,
  updateMessageText,
  upsertReaction,
} from './queries';
import { buildMessageVector } from './searchVector';

type MessageChange = (
  transaction: Transaction,
  message: Message,
  access: ConversationAccess,
) => Promise<unknown>;

async function announceChange(
  context: ServerContext,
  transaction: Transaction,
  conversationId: string,
  messageId: string,
): Promise<void> {
  await advanceMessageSequence(transaction, { conversationId, messageId });
  transaction.runAfterCommit(() => deliverConversationChange(context, conversationId));
}

/** For moderation, which needs no access to the conversation. */
export async function setMessageHidden(
  context: ServerContext,
  transaction: Transaction,
  change: { id: string; isHidden: boolean },
): Promise<void> {
  const { conversationId } = requireFound(
    await findMessageConversation(transaction, { messageId: change.id }),
  );
  await announceChange(context, transaction, conversationId, change.id);
  await updateMessageHidden(transaction, change);
}

/** Applies `change` under the conversation's lock, gives it a sequence number and announces it. */
function changeMessage(
  context: ServerContext,
  viewer: Viewer,
  messageId: string,
  change: MessageChange,
): Promise<Message> {
  return context.database.runTransaction(async transaction => {
    const { conversationId } = requireFound(
      await findMessageConversation(transaction, { messageId }),
    );
    const access = await lockConversation(transaction, viewer, conversationId);
    await change(transaction, await readMessage(transaction, viewer, access, messageId), access);
    await context.rateLimiter.consume(transaction, 'messageChanges', viewer.id);
    await announceChange(context, transaction, conversationId, messageId);
    return readMessage(transaction, viewer, access, messageId);
  });
}

function assertHasContent(message: Message): void {
  if (message.status !== 'visible' || message.isBlocked) throw new RequestError('not_found');
}

export function editMessage(
  context: ServerContext,
  viewer: Viewer,
  messageId: string,
  input: MessageEdit,
): Promise<Message> {
  return changeMessage(context, viewer, messageId, async (transaction, message, access) => {
    assertHasContent(message);
    assertIsAuthor(viewer, { authorId: message.senderId });
    assertCanWrite(viewer, access);
    // A poll's message holds its question, which a report must find unchanged.
    if (message.pollId) throw new RequestError('forbidden');
    if (hasSpoilerInput(input)) {
      const bookId =
        message.spoiler?.bookId ??
        (message.sharedBook ?? (await findClubBookAt(transaction, message)))?.id;
      const mark = await resolveSpoilerMark(transaction, viewer, input, bookId);
      await updateMessageSpoiler(transaction, { messageId, ...mark });
    }
    if (input.text === undefined) return;
    const text = await createTextValidator(context, transaction, message.sharedBook?.id).validate(
      input.text,
      'message',
      'text',
    );
    await updateMessageText(transaction, {
      messageId,
      text,
      searchVector: buildMessageVector(access.id, text),
    });
    await notifyMentionedMembers(context, transaction, {
      id: messageId,
      text,
      sender: viewer,
      access,
    });
  });
}

export function deleteMessage(
  context: ServerContext,
  viewer: Viewer,
  messageId: string,
): Promise<Message> {
  return changeMessage(context, viewer, messageId, async (transaction, message, access) => {
    assertCanDelete(viewer, { authorId: message.senderId, isClubAdmin: access.isAdmin });
    await markMessageDeleted(transaction, { messageId });
    await discardPhotos(transaction, { parentType: 'message', parentId: messageId });
    if (message.pollId && message.clubId) announceClubChange(context, transaction, message.clubId);
  });
}

export async function retractMessage(
  context: ServerContext,
  viewer: Viewer,
  idempotencyKey: string,
): Promise<void> {
  await context.database.runTransaction(async transaction => {
    await context.rateLimiter.consume(transaction, 'messageChanges', viewer.id);
    await reserveMessageKey(transaction, { senderId: viewer.id, idempotencyKey });
  });
  const message = await findOwnMessage(context.database, { viewerId: viewer.id, idempotencyKey });
  if (message && message.status !== 'deleted') await deleteMessage(context, viewer, message.id);
}

export function setReaction(
  context: ServerContext,
  viewer: Viewer,
  messageId: string,
  emoji: string | null,
): Promise<Message> {
  const key = { messageId, userId: viewer.id };
  return changeMessage(context, viewer, messageId, (transaction, message, access) => {
    assertHasContent(message);
    if (emoji === null) return deleteReaction(transaction, key);
    assertCanReact(viewer, access);
    return upsertReaction(transaction, { ...key, emoji });
  });
}

export function setMessagePinned(
  context: ServerContext,
  viewer: Viewer,
  messageId: string,
  isPinned: boolean,
): Promise<Message> {
  return changeMessage(context, viewer, messageId, (transaction, message, access) => {
    assertHasContent(message);
    assertCanPin(viewer, access);
    return updateMessagePin(transaction, { messageId, isPinned });
  });
}
