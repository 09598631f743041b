import type { DirectConversation } from '@derkenar/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageIcon from 'lucide-react-native/icons/image';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useHasSendFailed, usePendingMessages } from '../../hooks/chat/usePendingMessages';
import { useTypingNames } from '../../hooks/chat/useTyping';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useToday } from '../../hooks/ui/useToday';
import { formatPreview, formatUserName } from '../../services/chat/messageText';
import { playHaptic } from '../../services/haptics';
import { isSameDay } from '../../utils/dates';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';
import { UnreadIndicator } from './UnreadIndicator';

const ATTACHMENT_ICONS = { poll: ChartBar, photo: ImageIcon, post: Newspaper, book: BookOpen };

interface ConversationRowProps {
  conversation: DirectConversation;
  /** Called for a long press, or its screen reader action. */
  onOpenOptions: (conversation: DirectConversation) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  onOpenOptions,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const { formatClockTime, formatRelativeTime } = useFormatters();
  const pushScreen = usePushScreen();
  const today = useToday();
  const { id, otherUser, unreadCount, isMuted } = conversation;
  const isTyping = useTypingNames(id).length > 0;
  const message = usePendingMessages(id).at(-1) ?? conversation.lastMessage;
  const hasFailed = useHasSendFailed(message);
  const isUnread = unreadCount > 0 && !isMuted;
  const tone = isUnread ? 'default' : 'secondary';
  const previewTone = hasFailed ? 'error' : tone;
  const icon = hasFailed ? CircleAlert : message.attachment && ATTACHMENT_ICONS[message.attachment];
  const formatTime = isSameDay(message.sentAt, today) ? formatClockTime : formatRelativeTime;
  const value = formatPreview(message, t);
  const label = t(hasFailed ? 'chat.delivery.failed' : 'chat.you');
  const preview =
    message.senderId === accountId ? t('common.labelWithValue', { label, value }) : value;

  return (
    <Card
      variant={isUnread ? 'unread' : 'raised'}
      onPress={() => pushScreen('Conversation', { conversationId: id })}
      onLongPress={() => {
        playHaptic('impact');
        onOpenOptions(conversation);
      }}
      accessibilityActions={[{ name: 'options', label: t('chat.options.title') }]}
      onAccessibilityAction={() => onOpenOptions(conversation)}
      style={styles.card}
    >
      <UserAvatar user={otherUser} size={48} />
      <View style={styles.labels}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {formatUserName(otherUser, t)}
          </Text>
          <Text variant={isUnread ? 'smallStrong' : 'small'} tone={tone}>
            {formatTime(message.sentAt)}
          </Text>
        </View>
        <View style={styles.line}>
          {icon && !isTyping && <Icon icon={icon} size={15} tone={previewTone} />}
          <Text
            variant={isUnread || isTyping ? 'captionStrong' : 'caption'}
            tone={isTyping ? 'success' : previewTone}
            numberOfLines={1}
            style={[styles.fill, styles.preview]}
          >
            {isTyping ? t('chat.typing.anonymous') : preview}
          </Text>
          <UnreadIndicator {...conversation} />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 12,
  },
  labels: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  preview: { fontSize: 14, lineHeight: 20 },
});
