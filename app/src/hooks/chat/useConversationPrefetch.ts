import { useEffect, useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { prefetchConversation } from '../../services/chat/prefetchConversation';
import { useIsOffline } from '../network/useIsOffline';
import { useConversationsQuery, useUnreadMessageCounts } from './useChatQueries';

const PREFETCH_COUNT = 5;

/** Caches a few unread and a few recent conversations, so that they open offline. */
export function useConversationPrefetch(): void {
  const { apiClient, queryClient } = useAccount();
  const isOffline = useIsOffline();
  const unreadConversations = useUnreadMessageCounts()?.conversations;
  const recentConversations = useConversationsQuery('primary').items;
  const [pendingIds] = useState(() => new Set<string>());

  useEffect(() => {
    if (isOffline) return;
    const targets = [
      ...(unreadConversations ?? []).slice(0, PREFETCH_COUNT),
      ...recentConversations
        .slice(0, PREFETCH_COUNT)
        .map(({ id, lastMessage }) => ({ id, newestMessageId: lastMessage.id })),
    ];
    for (const { id, newestMessageId } of targets) {
      if (pendingIds.has(id)) continue;
      pendingIds.add(id);
      // A failure is retried when a list changes or the connection returns.
      void Promise.allSettled([
        prefetchConversation({ apiClient, queryClient }, id, newestMessageId),
      ]).then(() => pendingIds.delete(id));
    }
  }, [apiClient, isOffline, pendingIds, queryClient, recentConversations, unreadConversations]);
}
