import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasSendFailed, useRetryMessage } from '../../hooks/chat/usePendingMessages';
import type { ChatMessage } from '../../services/chat/messageRows';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** The retry button under a message that was not sent, with the server's reason if it gave one. */
export function SendFailure({ message }: { message: ChatMessage }): ReactElement | null {
  const { t } = useTranslation();
  const retryMessage = useRetryMessage();
  if (!useHasSendFailed(message)) return null;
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
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
