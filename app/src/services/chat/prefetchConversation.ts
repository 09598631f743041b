import { compareIds, conversationRoutes, messageRoutes } from '@derkenar/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { chatKeys } from '../cache/chatCache';
import { createHistory, type History, takeRecent } from './history';

/** Caches a conversation's detail and newest page, unless its stored copy reaches `newestMessageId`. */
export async function prefetchConversation(
  { apiClient, queryClient }: { apiClient: ApiClient; queryClient: QueryClient },
  id: string,
  newestMessageId: string,
): Promise<void> {
  const getStoredHistory = (): History | undefined =>
    queryClient.getQueryData(chatKeys.recentHistory(id));
  const hasDetail = (): boolean => queryClient.getQueryData(chatKeys.detail(id)) !== undefined;
  const storedId = getStoredHistory()?.messages.at(-1)?.id;
  if (storedId && compareIds(storedId, newestMessageId) >= 0 && hasDetail()) return;

  const params = { id };
  const conversation = await queryClient.fetchQuery({
    queryKey: chatKeys.detail(id),
    queryFn: ({ signal }) =>
      apiClient.call(conversationRoutes.getConversation, { params }, { signal }),
    staleTime: 0,
  });
  const { items, nextCursor } = await apiClient.call(messageRoutes.listMessages, {
    params,
    query: {},
  });
  // During the request the viewer can lose access, or an open screen can store a newer copy.
  if (!hasDetail() || (getStoredHistory()?.sequence ?? -1) > conversation.sequence) return;
  const history = createHistory(conversation, items, {
    hasOlder: nextCursor !== null,
    hasNewer: false,
  });
  queryClient.setQueryData(chatKeys.recentHistory(id), takeRecent(history));
}
