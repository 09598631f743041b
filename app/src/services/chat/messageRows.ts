import { compareIds, type ConversationDetail, type Message } from '@derkenar/contract';
import { isSameDay } from '../../utils/dates';
import type { ConversationState } from './conversationStore';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

/** A stored message, or one in the outbox, whose `id` is then its entry's id. */
export type ChatMessage = Message & {
  /** Present in the outbox. `errorMessage` is the server's reason for a refusal. */
  pending?: { errorMessage: string | null };
};

export interface MessageRowData {
  message: ChatMessage;
  isFirstOfDay: boolean;
  /** Above 0 on the one row that follows the unread marker. */
  unreadCount: number;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  /** True for an own message that the other reader's receipt covers. */
  isRead: boolean;
}

interface RowOptions
  extends Pick<ConversationState, 'unread'>, Pick<ConversationDetail, 'otherLastReadId'> {
  accountId: string;
  hasOlder: boolean;
}

/** An own message keeps its key when the server acknowledges it. */
export function getMessageKey(message: Message): string {
  return message.idempotencyKey ?? message.id;
}

/** Returns other readers' messages after `lastReadId`. It searches from the end of `messages`. */
export function listUnreadMessages(
  messages: ChatMessage[],
  accountId: string,
  lastReadId: string,
): ChatMessage[] {
  const lastReadIndex = messages.findLastIndex(
    ({ id, pending }) => !pending && compareIds(id, lastReadId) <= 0,
  );
  return messages
    .slice(lastReadIndex + 1)
    .filter(({ senderId, status }) => senderId !== accountId && status === 'visible');
}

/** Places the date separators and the unread marker, and groups a sender's consecutive messages. */
export function buildMessageRows(
  messages: ChatMessage[],
  { accountId, hasOlder, otherLastReadId, unread }: RowOptions,
): MessageRowData[] {
  const isMarkerBeforeRange =
    unread &&
    hasOlder &&
    messages[0] &&
    !messages[0].pending &&
    compareIds(messages[0].id, unread.lastReadId) > 0;
  const firstUnread =
    unread && !isMarkerBeforeRange && listUnreadMessages(messages, accountId, unread.lastReadId)[0];
  const rows: MessageRowData[] = [];
  let previousSentAt = 0;
  for (const message of messages) {
    const previous = rows.at(-1);
    const sentAt = Date.parse(message.sentAt);
    const isFirstOfDay = previous ? !isSameDay(previousSentAt, sentAt) : !hasOlder;
    const unreadCount = unread && message === firstUnread ? unread.unreadCount : 0;
    const isFirstInGroup =
      isFirstOfDay ||
      unreadCount > 0 ||
      previous?.message.senderId !== message.senderId ||
      sentAt - previousSentAt > MAX_GROUP_INTERVAL_MS;
    const isRead =
      message.senderId === accountId &&
      !message.pending &&
      compareIds(message.id, otherLastReadId ?? '0') <= 0;
    if (previous) previous.isLastInGroup = isFirstInGroup;
    rows.push({ message, isFirstOfDay, unreadCount, isFirstInGroup, isLastInGroup: true, isRead });
    previousSentAt = sentAt;
  }
  return rows;
}
