import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasSendFailed } from '../../hooks/chat/usePendingMessages';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { hasContent } from '../../services/chat/history';
import type { ChatMessage } from '../../services/chat/messageRows';
import { formatUserName } from '../../services/chat/messageText';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const DELIVERY_ICONS = { sending: Clock, failed: CircleAlert, sent: Check, read: CheckCheck };

interface MessageMetaProps {
  message: ChatMessage;
  isOwn: boolean;
  isRead: boolean;
  onPress?: () => void;
  onReply?: () => void;
}

/** A message's time and delivery state. It offers the menu and Reply to those who cannot long-press or swipe. */
export function MessageMeta({
  message,
  isOwn,
  isRead,
  onPress,
  onReply,
}: MessageMetaProps): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const hasFailed = useHasSendFailed(message);
  const isReadable = hasContent(message);
  const isPinned = isReadable && message.isPinned;

  function getDelivery(): keyof typeof DELIVERY_ICONS {
    if (message.pending) return hasFailed ? 'failed' : 'sending';
    return isRead ? 'read' : 'sent';
  }

  const delivery = isOwn && isReadable ? getDelivery() : null;
  const text = [isReadable && message.editedAt && t('chat.edited'), formatClockTime(message.sentAt)]
    .filter(Boolean)
    .join(' ');
  const content = (
    <>
      {isPinned && <Icon icon={Pin} size={11} tone="secondary" filled />}
      <Text variant="small" tone="secondary" style={styles.time}>
        {text}
      </Text>
      {delivery && (
        <Icon
          icon={DELIVERY_ICONS[delivery]}
          size={14}
          tone={delivery === 'read' ? 'link' : 'secondary'}
        />
      )}
    </>
  );
  if (!onPress) return <View style={styles.meta}>{content}</View>;

  const labels = [
    isOwn ? t('chat.you') : formatUserName(message.sender, t),
    text,
    delivery && t(`chat.delivery.${delivery}`),
    isPinned && t('chat.pins.label'),
    t('chat.menu.title'),
  ];
  return (
    <Pressable
      aria-label={labels.filter(Boolean).join(', ')}
      accessibilityActions={onReply && [{ name: 'reply', label: t('chat.menu.reply') }]}
      onAccessibilityAction={onReply}
      onPress={onPress}
      style={styles.meta}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the height of the touch target.
  meta: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    minHeight: 44,
    marginTop: -14,
    marginBottom: -13,
    marginLeft: 'auto',
  },
  time: { fontSize: 11 },
});
