import type { Message, MessageInput } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../core/context';
import type { Executor, Transaction } from '../../core/database';
import { RequestError, requireFound } from '../../core/errors';
import { runIdempotentWrite } from '../../core/idempotency';
import { requireViewer, type UnverifiedViewer, type Viewer } from '../../core/session';
import { authenticateToken } from '../../policy/authentication';
import { assertCanWrite, assertFitsRequest } from '../../policy/chatAuthorization';
import { requireVisiblePost } from '../../policy/postAccess';
import { createTextValidator, type ValidatedText } from '../../policy/textValidation';
import { requireBook } from '../books/lookup';
import { resolveSpoilerMark } from '../books/spoilers';
import { attachPhotos } from '../media/attachments';
import { getSenderAccess, type ConversationAccess } from './access';
import { findOpenChannel } from './conversations/channelQueries';
import { deliverMessageAfterCommit } from './delivery';
import { toMessage } from './fields';
import { getMessage, readMessage } from './history/service';
import { notifyOfNewMessage } from './notifications';
import { countSentMessages, findOwnMessage, insertMessage, reserveMessageId } from './queries';
import { buildMessageVector } from './searchVector';

async function assertCanSend(
  transaction: Transaction,
  viewer: Viewer,
  access: ConversationAccess,
  input: MessageInput,
): Promise<void> {
  assertCanWrite(viewer, access);
  if (access.isOtherRequest) {
    const { sentCount } = await countSentMessages(transaction, {
      conversationId: access.id,
      senderId: viewer.id,
    });
    assertFitsRequest({ sentCount, hasPhoto: Boolean(input.mediaId) });
  }
  if (
    input.replyToId &&
    (await readMessage(transaction, viewer, access, input.replyToId)).isBlocked
  ) {
    throw new RequestError('not_found');
  }
  if (input.sharedPostId) await requireVisiblePost(transaction, viewer, input.sharedPostId);
  if (input.sharedBookId) await requireBook(transaction, input.sharedBookId);
}

async function readOwnMessage(
  executor: Executor,
  viewer: Viewer,
  idempotencyKey: string,
): Promise<Message | undefined> {
  const row = await findOwnMessage(executor, { viewerId: viewer.id, idempotencyKey });
  return row && toMessage(row);
}

async function prepareText(
  context: ServerContext,
  transaction: Transaction,
  input: MessageInput,
): Promise<{ text: ValidatedText; searchVector: string }> {
  const { validate } = createTextValidator(context, transaction, input.sharedBookId);
  const text = await validate(input.text, 'message', 'text');
  return { text, searchVector: buildMessageVector(input.channelId, text) };
}

/** Returns the function that gives the message after commit. */
async function storeMessage(
  context: ServerContext,
  transaction: Transaction,
  sender: Viewer | UnverifiedViewer,
  input: MessageInput & { pollId?: string },
): Promise<() => Message> {
  const { channelId: conversationId, mediaId } = input;
  // The snapshot of the access check is taken after the lock is granted.
  const [reservation, access, , [validation]] = await Promise.all([
    reserveMessageId(transaction, { conversationId }),
    getSenderAccess(transaction, sender, conversationId),
    context.rateLimiter.consume(transaction, 'messages', sender.id),
    // The text is checked while PostgreSQL works, but a refusal of the sender comes first.
    Promise.allSettled([prepareText(context, transaction, input)]),
  ]);
  const { viewer } = access;
  await assertCanSend(transaction, viewer, access, input);
  if (validation.status === 'rejected') throw validation.reason;
  const { text, searchVector } = validation.value;

  const spoilerMark = await resolveSpoilerMark(
    transaction,
    viewer,
    input,
    input.sharedBookId ?? access.currentBookId,
  );
  const { id, sequence } = requireFound(reservation);
  const getInsertedRow = transaction.deferResult(
    insertMessage(transaction, {
      ...input,
      ...spoilerMark,
      id,
      sequence,
      conversationId,
      clubId: access.clubId,
      senderId: viewer.id,
      text,
      searchVector,
      hasPhoto: Boolean(mediaId),
    }),
  );
  if (mediaId)
    await attachPhotos(transaction, {
      parentType: 'message',
      parentId: id,
      uploaderId: viewer.id,
      mediaIds: [mediaId],
    });
  await notifyOfNewMessage(context, transaction, { id, text, sender: viewer, access });

  const fullMessage =
    mediaId || input.replyToId ? await readMessage(transaction, viewer, access, id) : undefined;
  const getStoredMessage = (): Message => fullMessage ?? toMessage(getInsertedRow());
  deliverMessageAfterCommit(context, transaction, {
    conversationId,
    senderId: viewer.id,
    quotedId: input.replyToId,
    getMessage: getStoredMessage,
  });
  return getStoredMessage;
}

/** Returns a stored message as it is now, or without others' content if the sender lost access. */
async function findSentMessage(
  context: ServerContext,
  sender: Viewer | UnverifiedViewer,
  idempotencyKey: string,
): Promise<Message | undefined> {
  const viewer =
    'token' in sender
      ? requireViewer(await authenticateToken(context.database, sender.token))
      : sender;
  const ownMessage = await readOwnMessage(context.database, viewer, idempotencyKey);
  // A tombstone: the key was retracted before this send arrived.
  if (ownMessage && !ownMessage.conversationId) throw new RequestError('not_found');
  try {
    return ownMessage && (await getMessage(context, viewer, ownMessage.id));
  } catch (error) {
    if (error instanceof RequestError && error.code === 'not_found') return ownMessage;
    throw error;
  }
}

/** Resolves once the message is committed. Delivery to the other sockets follows. */
export function sendMessage(
  context: ServerContext,
  sender: Viewer | UnverifiedViewer,
  input: MessageInput,
): Promise<Message> {
  return runIdempotentWrite({
    write: () =>
      context.database
        .runTransaction(transaction => storeMessage(context, transaction, sender, input))
        .then(getStoredMessage => getStoredMessage()),
    findExisting: () => findSentMessage(context, sender, input.idempotencyKey),
  });
}

interface ClubMessage {
  clubId: string;
  channelId?: string | null;
  text: string;
  idempotencyKey?: string;
  pollId?: string;
  sharedBookId?: string;
}

/** Posts a poll or a schedule's section as an admin. A club without an open channel gets nothing. */
export async function postToClubChannel(
  context: ServerContext,
  transaction: Transaction,
  admin: Viewer,
  message: ClubMessage,
): Promise<void> {
  const channel = await findOpenChannel(transaction, message);
  if (channel)
    await storeMessage(context, transaction, admin, {
      ...message,
      channelId: channel.id,
      idempotencyKey: message.idempotencyKey ?? randomUUID(),
    });
}
