import { useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountContext';
import { ConversationStore, type ConversationState } from '../../services/chat/conversationStore';
import type { History } from '../../services/chat/history';
import { useOptimisticQuery } from '../network/useOptimisticQuery';

/** Opens a conversation for as long as the component is mounted. */
export function useConversationStore(
  conversationId: string,
  messageId?: string,
): ConversationState & { store: ConversationStore; history: History | undefined } {
  const { apiClient, queryClient, realtime } = useAccount();
  const store = useMemo(
    () => new ConversationStore({ conversationId, messageId, apiClient, queryClient, realtime }),
    [conversationId, messageId, apiClient, queryClient, realtime],
  );
  const { data: history } = useOptimisticQuery<History>(store.queryOptions);
  useLayoutEffect(() => store.start(), [store]);
  return { ...useSyncExternalStore(store.subscribe, store.getState), store, history };
}
