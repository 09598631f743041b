import {
  conversationRoutes,
  messageRoutes,
  type Channel,
  type ConversationDetail,
  type DirectConversation,
  type Inbox,
  type Message,
  type UnreadMessageCounts,
} from '@derkenar/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { chatKeys } from '../../services/cache/chatCache';
import { useOptimisticQuery } from '../network/useOptimisticQuery';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import {
  TRANSIENT_QUERY_OPTIONS,
  useSearchQuery,
  useSearchText,
  type SearchQuery,
} from '../network/useSearchQuery';

/** Returns all of a club's channels, archived ones last. Socket events keep them current. */
export function useChannelsQuery(clubId: string, enabled = true): PagedQuery<Channel> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: chatKeys.channels(clubId),
    fetchPage: (_page, options) =>
      apiClient.call(conversationRoutes.listChannels, { params: { id: clubId } }, options),
    enabled,
  });
}

/** Takes the other reader's name as it is typed. */
export function useConversationsQuery(inbox: Inbox, text = ''): PagedQuery<DirectConversation> {
  const { apiClient } = useAccount();
  const searchText = useSearchText(text) || undefined;
  return usePagedQuery({
    queryKey: searchText ? [...chatKeys.inbox(inbox), searchText] : chatKeys.inbox(inbox),
    fetchPage: (page, options) =>
      apiClient.call(
        conversationRoutes.listConversations,
        { query: { ...page, inbox, q: searchText } },
        options,
      ),
    meta: { persistence: 'priority' },
    ...(searchText !== undefined && TRANSIENT_QUERY_OPTIONS),
  });
}

export function useConversationQuery(id: string): UseQueryResult<ConversationDetail> {
  const { apiClient } = useAccount();
  return useOptimisticQuery({
    queryKey: chatKeys.detail(id),
    queryFn: ({ signal }) =>
      apiClient.call(conversationRoutes.getConversation, { params: { id } }, { signal }),
  });
}

export function useUnreadMessageCounts(): UnreadMessageCounts | undefined {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: chatKeys.unreadCounts,
    queryFn: ({ signal }) =>
      apiClient.call(conversationRoutes.getUnreadMessageCounts, {}, { signal }),
  }).data;
}

export function usePinnedMessagesQuery(id: string): PagedQuery<Message> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: chatKeys.pins(id),
    fetchPage: (query, options) =>
      apiClient.call(messageRoutes.listPinnedMessages, { params: { id }, query }, options),
  });
}

/** Takes the text as it is typed. */
export function useMessageSearchQuery(id: string, text: string): SearchQuery<Message> {
  const { apiClient } = useAccount();
  return useSearchQuery(
    text,
    searchText => chatKeys.search(id, searchText),
    (query, options) =>
      apiClient.call(messageRoutes.searchMessages, { params: { id }, query }, options),
  );
}

/** Fetches a blocked member's message with the content that lists omit. */
export function useBlockedMessageQuery({ id, conversationId }: Message): UseQueryResult<Message> {
  const { apiClient } = useAccount();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: chatKeys.message(conversationId, id),
    queryFn: ({ signal }) =>
      apiClient.call(messageRoutes.getMessage, { params: { id } }, { signal }),
    networkMode: 'always',
  });
}
