import {
  conversationRoutes,
  messageRoutes,
  REACTIONS,
  type Message,
  type MessageEdit,
} from '@derkenar/contract';
import {
  chatKeys,
  receiveMessage,
  removeConversationContent,
  updateConversation,
  updateMessage,
} from '../../services/cache/chatCache';
import type { ApiClient } from '../../services/api/client';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';

const scope = 'chat';

export type MessageChange = { message: Message } & (
  | { type: 'edit'; edit: MessageEdit }
  | { type: 'react'; emoji: string | null }
  | { type: 'pin'; isPinned: boolean }
  | { type: 'delete' }
);

function replaceOwnReaction({ reactions }: Message, emoji: string | null): Message['reactions'] {
  const isNew = emoji !== null && !reactions.some(reaction => reaction.emoji === emoji);
  return [...reactions, ...(isNew ? [{ emoji, count: 0, isOwn: false }] : [])]
    .map(reaction => {
      const isOwn = reaction.emoji === emoji;
      return { ...reaction, isOwn, count: reaction.count - Number(reaction.isOwn) + Number(isOwn) };
    })
    .filter(({ count }) => count > 0);
}

function getChangedFields(message: Message, change: MessageChange): Partial<Message> {
  switch (change.type) {
    case 'edit':
      return { text: change.edit.text ?? message.text };
    case 'react':
      return { reactions: replaceOwnReaction(message, change.emoji) };
    case 'pin':
      return { isPinned: change.isPinned };
    case 'delete':
      return { status: 'deleted', reactions: [] };
  }
}

function sendChange(change: MessageChange, apiClient: ApiClient): Promise<Message> {
  const params = { id: change.message.id };
  switch (change.type) {
    case 'edit':
      return apiClient.call(messageRoutes.editMessage, { params, body: change.edit });
    case 'react': {
      const emoji = REACTIONS.find(reaction => reaction === change.emoji) ?? null;
      return apiClient.call(messageRoutes.setReaction, { params, body: { emoji } });
    }
    case 'pin':
      return apiClient.call(messageRoutes.setMessagePinned, {
        params,
        body: { isPinned: change.isPinned },
      });
    case 'delete':
      return apiClient.call(messageRoutes.deleteMessage, { params });
  }
}

export function useChangeMessageMutation(): Mutation<MessageChange, Message> {
  return useOptimisticMutation({
    scope,
    send: sendChange,
    getOptimisticUpdates: change => [
      updateMessage(change.message, message => getChangedFields(message, change)),
    ],
    getResultUpdates: message => [receiveMessage(message)],
  });
}

export function useMuteConversationMutation(id: string): Mutation<boolean> {
  return useOptimisticMutation({
    scope,
    send: (isMuted, apiClient) =>
      apiClient.call(conversationRoutes.setConversationMuted, {
        params: { id },
        body: { isMuted },
      }),
    getOptimisticUpdates: isMuted => [updateConversation(id, { isMuted })],
    getStaleKeys: () => [chatKeys.summaries],
  });
}

export function useAcceptRequestMutation(): Mutation<string> {
  return useOptimisticMutation({
    scope,
    send: (id, apiClient) =>
      apiClient.call(conversationRoutes.acceptConversation, { params: { id } }),
    getOptimisticUpdates: id => [updateConversation(id, { request: null })],
    getStaleKeys: () => [chatKeys.summaries],
  });
}

export function useClearConversationMutation(): Mutation<string> {
  return useOptimisticMutation({
    scope,
    send: (id, apiClient) =>
      apiClient.call(conversationRoutes.clearConversation, { params: { id } }),
    getOptimisticUpdates: removeConversationContent,
    getStaleKeys: () => [chatKeys.summaries],
  });
}
