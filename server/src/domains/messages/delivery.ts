// Socket events for committed changes. Recipients are read for each event, after the commit.
import { compactMessage, type Message } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import type { Realtime } from '../../core/realtime';
import {
  listConversationRecipients,
  type ConversationEvent,
  type RecipientGroups,
} from '../../policy/recipients';

interface SentMessage extends ConversationEvent {
  /** Gives the message as its sender sees it, after commit. */
  getMessage(this: void): Message;
}

function emitMessage(realtime: Realtime, message: Message, recipients: RecipientGroups): void {
  const othersMessage = compactMessage({ ...message, idempotencyKey: null });
  realtime.emitToUsers(recipients.full, 'message:new', othersMessage);
  realtime.emitToUsers(recipients.withoutQuote, 'message:new', { ...othersMessage, replyTo: null });
  realtime.emitToUsers(recipients.sender, 'message:new', compactMessage(message));
  realtime.emitToUsers(recipients.placeholder, 'conversation:changed', {
    channelId: message.conversationId,
  });
}

export function deliverMessageAfterCommit(
  { realtime }: ServerContext,
  transaction: Transaction,
  { getMessage, ...event }: SentMessage,
): void {
  transaction.readAfterCommit(
    executor => listConversationRecipients(executor, event),
    recipients =>
      realtime.deliverInOrder(event.conversationId, async () =>
        emitMessage(realtime, getMessage(), await recipients),
      ),
  );
}

/** Tells everyone in a conversation to fetch its changes. The event names no reader or message. */
export function deliverConversationChange(
  { database, realtime }: ServerContext,
  conversationId: string,
): void {
  realtime.deliverInOrder(conversationId, async () => {
    const { full } = await listConversationRecipients(database, { conversationId });
    realtime.emitToUsers(full, 'conversation:changed', { channelId: conversationId });
  });
}
