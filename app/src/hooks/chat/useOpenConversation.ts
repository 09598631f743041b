import { conversationRoutes, type ConversationDetail } from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { chatKeys } from '../../services/cache/chatCache';
import { useErrorToast } from '../network/useErrorToast';
import type { Mutation } from '../network/useOptimisticMutation';

/** Gets or creates the conversation with the reader whose id is passed to `mutate`. */
export function useOpenConversation(
  onOpened: (conversationId: string) => unknown,
): Mutation<string, ConversationDetail> {
  const { apiClient, queryClient } = useAccount();
  return useMutation<ConversationDetail, Error, string>({
    mutationFn: userId => apiClient.call(conversationRoutes.openConversation, { body: { userId } }),
    onSuccess: conversation => {
      queryClient.setQueryData(chatKeys.detail(conversation.id), conversation);
      return onOpened(conversation.id);
    },
    onError: useErrorToast(),
  });
}
