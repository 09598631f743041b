import type { ConversationDetail } from '@derkenar/contract';
import { createContext, use } from 'react';
import type { MessageChange } from '../../hooks/chat/useChatMutations';
import type { EditorTarget } from '../../hooks/chat/useMessageEditor';
import type { ChatMessage } from '../../services/chat/messageRows';
import type { MessagePermissions } from '../../services/chat/permissions';

export interface ConversationContextValue {
  conversation: ConversationDetail;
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
