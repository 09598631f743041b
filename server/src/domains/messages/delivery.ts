// Socket events for committed changes. Recipients are read for each event, after the commit.
import type { Message } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { listConversationRecipients } from '../../policy/recipients';

interface SentMessage {
  /** As its sender sees it. */
  message: Message;
  senderId: string;
}

export function deliverMessage(
  { database, realtime }: ServerContext,
  { message, senderId }: SentMessage,
): void {
  const { conversationId, replyToId } = message;
  realtime.deliverInOrder(conversationId, async () => {
    const recipients = await listConversationRecipients(database, {
      conversationId,
      senderId,
      quotedId: replyToId,
    });
    const othersMessage = { ...message, idempotencyKey: null };
    realtime.emitToUsers(recipients.full, 'message:new', othersMessage);
    realtime.emitToUsers(recipients.withoutQuote, 'message:new', {
      ...othersMessage,
      replyTo: null,
    });
    realtime.emitToUsers(recipients.sender, 'message:new', message);
    realtime.emitToUsers(recipients.placeholder, 'conversation:changed', {
      channelId: conversationId,
    });
  });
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
