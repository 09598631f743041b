import type { Channel } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { formatPreview, formatUserName } from '../../services/chat/messageText';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ChannelIcon } from './ChannelIcon';
import { UnreadIndicator } from './UnreadIndicator';

/** A channel with its latest message and unread count, without horizontal padding. */
export function ChannelRow({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const pushScreen = usePushScreen();
  const { lastMessage, unreadCount } = channel;
  const preview = lastMessage
    ? t('common.labelWithValue', {
        label:
          lastMessage.senderId === accountId
            ? t('chat.you')
            : formatUserName(lastMessage.sender, t),
        value: formatPreview(lastMessage, t),
      })
    : t('chat.empty.title');
  return (
    <Pressable
      onPress={() => pushScreen('Conversation', { conversationId: channel.id })}
      style={styles.row}
    >
      <ChannelIcon {...channel} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {channel.name}
        </Text>
        <Text variant="caption" tone={unreadCount > 0 ? 'default' : 'secondary'} numberOfLines={1}>
          {channel.isArchived ? t('chat.archived') : preview}
        </Text>
      </View>
      <UnreadIndicator {...channel} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  labels: { flex: 1 },
});
