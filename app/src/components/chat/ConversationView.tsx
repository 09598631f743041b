import type { ConversationDetail } from '@derkenar/contract';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { NavigationLockContext } from '../../context/NavigationLockContext';
import { useChangeMessageMutation } from '../../hooks/chat/useChatMutations';
import { useConversationStore } from '../../hooks/chat/useConversationStore';
import type { EditorTarget } from '../../hooks/chat/useMessageEditor';
import { usePendingMessages } from '../../hooks/chat/usePendingMessages';
import { useTypingNames } from '../../hooks/chat/useTyping';
import { useStableValue } from '../../hooks/ui/useStableValue';
import { useToast } from '../../hooks/ui/useToast';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { getMessageKey, type ChatMessage } from '../../services/chat/messageRows';
import { getMessagePermissions, getWriteRestriction } from '../../services/chat/permissions';
import { OfflineBanner } from '../network/OfflineBanner';
import { ConversationContext, type ConversationContextValue } from './ConversationContext';
import { ConversationFooter } from './ConversationFooter';
import { ConversationFrame } from './ConversationFrame';
import { HistoryStatus } from './HistoryStatus';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { TypingIndicator } from './TypingIndicator';

interface ConversationViewProps {
  conversation: ConversationDetail;
  messageId?: string;
  /** For a sheet: it has no header of its own and opens no other screen. */
  isEmbedded?: boolean;
}

/** A channel or a direct conversation that the viewer can open. */
export function ConversationView({
  conversation,
  messageId,
  isEmbedded = false,
}: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const { connectivity } = useAccount();
  const user = useCurrentUser();
  const { store, history, ...state } = useConversationStore(conversation.id, messageId);
  const pendingMessages = usePendingMessages(conversation.id);
  const typingNames = useTypingNames(conversation.id);
  const { mutate: changeMessage } = useChangeMessageMutation();
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);
  const [menu, setMenu] = useState({ messageKey: '', isVisible: false });

  const storedMessages = history?.messages;
  const messages = useMemo<ChatMessage[]>(
    () => [...(storedMessages ?? []), ...pendingMessages],
    [storedMessages, pendingMessages],
  );
  const menuMessage = messages.find(message => getMessageKey(message) === menu.messageKey);
  const restriction = getWriteRestriction(conversation, user, messages);

  const { lastReadId, otherLastReadId, sequence, unreadCount, ...currentSettings } = conversation;
  const settings = useStableValue(currentSettings);
  const context = useMemo<ConversationContextValue>(
    () => ({
      conversation: settings,
      changeMessage,
      getPermissions: message => getMessagePermissions(message, settings, user.id, restriction),
      openMenu: message => setMenu({ messageKey: getMessageKey(message), isVisible: true }),
      startEditor: setEditorTarget,
      showMessage: id => {
        if (store.hasMessage(id) || !connectivity.isOffline())
          void store.showTarget({ messageId: id });
        else showInfo(t('post.outbox.networkError'));
      },
    }),
    [changeMessage, connectivity, restriction, settings, showInfo, store, t, user.id],
  );

  const { target } = state.position;
  const reportMissingMessage = useEffectEvent(() => showInfo(t('chat.messageNotFound')));
  useEffect(() => {
    if (state.isLoaded && typeof target === 'object' && !store.hasMessage(target.messageId)) {
      reportMissingMessage();
    }
  }, [state.isLoaded, store, target]);

  return (
    <ConversationContext value={context}>
      <NavigationLockContext value={isEmbedded}>
        <ConversationFrame isEmbedded={isEmbedded}>
          <OfflineBanner message={t('chat.offline')} style={styles.banner} />
          <View style={styles.fill}>
            {messages.length > 0 ? (
              <MessageList
                key={state.position.rangeId}
                {...state}
                conversation={conversation}
                store={store}
                messages={messages}
                typingNames={typingNames}
                hasOlder={history?.hasOlder ?? true}
                hasNewer={history?.hasNewer ?? false}
                isComplete={
                  state.isLoaded && !!history && history.sequence >= history.latestSequence
                }
              />
            ) : (
              <HistoryStatus
                isEmpty={history !== undefined}
                isReadOnly={restriction !== null}
                hasError={state.hasError}
                onRetry={() => void store.syncHistory()}
              />
            )}
            {messages.length === 0 && typingNames.length > 0 && (
              <TypingIndicator names={typingNames} />
            )}
          </View>
          <ConversationFooter
            isEmbedded={isEmbedded}
            restriction={restriction}
            lastMessageId={messages.findLast(({ status }) => status === 'visible')?.id}
            conversationId={conversation.id}
            target={editorTarget}
            onClearTarget={() => setEditorTarget(null)}
            onSent={() => {
              store.clearUnreadMarker();
              void store.showTarget('latest');
            }}
          />
        </ConversationFrame>
        {menuMessage && (
          <MessageMenu
            message={menuMessage}
            visible={menu.isVisible}
            onClose={() => setMenu({ ...menu, isVisible: false })}
          />
        )}
      </NavigationLockContext>
    </ConversationContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, banner: { marginTop: 8, marginBottom: 4 } });
