import { createContext, use } from 'react';
import type { MessageChange } from '../../hooks/chat/useChatMutations';
import type { EditorTarget } from '../../hooks/chat/useMessageEditor';
import type { ChatMessage } from '../../services/chat/messageRows';
import type { ConversationSettings, MessagePermissions } from '../../services/chat/permissions';

/** Every row reads it, so it holds nothing that a new message or a read receipt changes. */
export interface ConversationContextValue {
  conversation: ConversationSettings;
  getPermissions: (message: ChatMessage) => MessagePermissions;
  openMenu: (message: ChatMessage) => void;
  startEditor: (target: EditorTarget) => void;
  changeMessage: (change: MessageChange) => void;
  showMessage: (messageId: string) => void;
}

export const ConversationContext = createContext<ConversationContextValue | null>(null);

export function useConversationContext(): ConversationContextValue {
  const value = use(ConversationContext);
  if (!value) throw new Error('useConversationContext requires a ConversationView ancestor');
  return value;
}
