import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasSendFailed, useRetryMessage } from '../../hooks/chat/usePendingMessages';
import { useRemoveMessage } from '../../hooks/chat/useRemoveMessage';
import { useHasProhibitedTerm } from '../../hooks/outbox/useDraftActions';
import type { ChatMessage } from '../../services/chat/messageRows';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { TextAction } from '../ui/TextAction';
import { useConversationContext } from './ConversationContext';

function ProhibitedTermFailure({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const removeMessage = useRemoveMessage();
  const { getPermissions, startEditor } = useConversationContext();
  return (
    <View aria-live="polite" style={styles.refusal}>
      <Text variant="small" tone="error" align="right">
        {message.pending?.errorMessage}
      </Text>
      <View style={styles.line}>
        {getPermissions(message).canEdit && (
          <TextAction
            label={t('common.edit')}
            onPress={() => startEditor({ mode: 'edit', message })}
          />
        )}
        <TextAction
          label={t('common.delete')}
          tone="error"
          onPress={() => void removeMessage(message, 'discard')}
        />
      </View>
    </View>
  );
}

/** The retry button under a message that was not sent, with the server's reason if it gave one. */
export function SendFailure({ message }: { message: ChatMessage }): ReactElement | null {
  const { t } = useTranslation();
  const retryMessage = useRetryMessage();
  const hasProhibitedTerm = useHasProhibitedTerm(message.id);
  if (!useHasSendFailed(message)) return null;
  if (hasProhibitedTerm) return <ProhibitedTermFailure message={message} />;
  const reason = message.pending?.errorMessage;
  return (
    <Pressable aria-live="polite" onPress={() => retryMessage(message)} style={styles.button}>
      <View style={styles.line}>
        <Icon icon={RotateCw} size={13} tone="error" />
        <Text variant="smallStrong" tone="error" style={styles.label}>
          {t('chat.delivery.retry')}
        </Text>
      </View>
      {reason ? (
        <Text variant="small" tone="secondary" align="right">
          {reason}
        </Text>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: 2,
    marginVertical: -9,
    padding: 14,
  },
  refusal: { alignItems: 'flex-end', paddingTop: 4, paddingLeft: 56, paddingRight: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
