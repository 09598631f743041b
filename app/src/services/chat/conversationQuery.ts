import { conversationRoutes, type ConversationDetail } from '@derkenar/contract';
import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { chatKeys } from '../cache/chatCache';

export function getConversationQueryOptions(
  apiClient: ApiClient,
  id: string,
): { queryKey: QueryKey; queryFn: QueryFunction<ConversationDetail> } {
  return {
    queryKey: chatKeys.detail(id),
    queryFn: ({ signal }) =>
      apiClient.call(conversationRoutes.getConversation, { params: { id } }, { signal }),
  };
}
