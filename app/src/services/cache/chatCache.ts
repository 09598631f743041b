import type { ConversationDetail, DirectConversation, Inbox, Message } from '@derkenar/contract';
import { applyMessage, removeSender, takeRecent, type History } from '../chat/history';
import { defineUpdate, evictQueries, type CacheUpdate } from './cacheUpdate';
import { mapItems, type PagedData } from './pagedData';

export const chatKeys = {
  /** Every query that holds previews or unread counts. */
  summaries: ['chat', 'summary'] as const,
  unreadCounts: ['chat', 'summary', 'unreadCounts'] as const,
  inboxes: ['chat', 'summary', 'inbox'] as const,
  inbox: (inbox: Inbox) => ['chat', 'summary', 'inbox', inbox] as const,
  channels: (clubId: string) => ['chat', 'summary', 'channels', clubId] as const,
  details: ['chat', 'detail'] as const,
  detail: (conversationId: string) => ['chat', 'detail', conversationId] as const,
  /** Every query that holds a `History`. */
  allHistories: ['chat', 'history'] as const,
  histories: (conversationId: string) => ['chat', 'history', conversationId] as const,
  /** The newest messages, which are stored on the device. */
  recentHistory: (conversationId: string) => ['chat', 'history', conversationId, 'recent'] as const,
  /** The range that one open screen has loaded. */
  openHistory: (conversationId: string, storeId: number) =>
    ['chat', 'history', conversationId, storeId] as const,
  /** Pinned, searched and single messages, none of which is stored. */
  lookups: ['chat', 'lookup'] as const,
  conversationLookups: (conversationId: string) => ['chat', 'lookup', conversationId] as const,
  pins: (conversationId: string) => ['chat', 'lookup', conversationId, 'pins'] as const,
  search: (conversationId: string, text: string) =>
    ['chat', 'lookup', conversationId, 'search', text] as const,
  message: (conversationId: string, messageId: string) =>
    ['chat', 'lookup', conversationId, 'message', messageId] as const,
};

/** Merges the server's copy of a message into each history of its conversation. */
export function receiveMessage(message: Message): CacheUpdate {
  return defineUpdate<History>(chatKeys.histories(message.conversationId), (history, queryKey) => {
    const merged = applyMessage(history, message);
    return queryKey.at(-1) === 'recent' ? takeRecent(merged) : merged;
  });
}

export function updateMessage(
  { id, conversationId }: Message,
  getFields: (message: Message) => Partial<Message>,
): CacheUpdate {
  return defineUpdate<History>(chatKeys.histories(conversationId), history => ({
    ...history,
    messages: history.messages.map(message =>
      message.id === id ? { ...message, ...getFields(message) } : message,
    ),
  }));
}

export function removeSentMessage(idempotencyKey: string): CacheUpdate {
  return defineUpdate<History>(chatKeys.allHistories, history => ({
    ...history,
    messages: history.messages.filter(message => message.idempotencyKey !== idempotencyKey),
  }));
}

export function updateConversation(
  conversationId: string,
  fields: Partial<ConversationDetail>,
): CacheUpdate {
  return defineUpdate<ConversationDetail>(chatKeys.detail(conversationId), conversation => ({
    ...conversation,
    ...fields,
  }));
}

function removeInboxRows(shouldRemove: (row: DirectConversation) => boolean): CacheUpdate {
  return defineUpdate<PagedData<DirectConversation>>(chatKeys.inboxes, data =>
    mapItems(data, row => (shouldRemove(row) ? null : row)),
  );
}

/** Drops the messages of a conversation that the viewer deleted or can no longer open. */
export function removeConversationContent(conversationId: string): CacheUpdate[] {
  return [
    evictQueries(chatKeys.histories(conversationId)),
    evictQueries(chatKeys.conversationLookups(conversationId)),
    removeInboxRows(row => row.id === conversationId),
  ];
}

/** Drops the channels and messages of a club that the viewer is no longer in. */
export function removeClubChat(clubId: string): CacheUpdate[] {
  return [
    evictQueries(chatKeys.channels(clubId)),
    evictQueries(chatKeys.lookups),
    defineUpdate<ConversationDetail>(chatKeys.details, conversation =>
      conversation.club?.id === clubId ? undefined : conversation,
    ),
    defineUpdate<History>(chatKeys.allHistories, history =>
      history.clubId === clubId ? undefined : history,
    ),
  ];
}

/** Drops the conversation with a blocked reader, and their messages in channels. */
export function removeUserChat(userId: string): CacheUpdate[] {
  return [
    removeInboxRows(row => row.otherUser.id === userId),
    evictQueries(chatKeys.lookups),
    defineUpdate<ConversationDetail>(chatKeys.details, conversation =>
      conversation.otherUser?.id === userId ? undefined : conversation,
    ),
    defineUpdate<History>(chatKeys.allHistories, history =>
      history.otherUserId === userId ? undefined : removeSender(history, userId),
    ),
  ];
}
