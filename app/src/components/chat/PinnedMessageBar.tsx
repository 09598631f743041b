import type { Message } from '@derkenar/contract';
import List from 'lucide-react-native/icons/list';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePinnedMessagesQuery } from '../../hooks/chat/useChatQueries';
import { useMessageExcerpt } from '../../hooks/chat/useMessageExcerpt';
import { createStyles } from '../../hooks/ui/createStyles';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useConversationContext } from './ConversationContext';

function PinnedMessage({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showMessage } = useConversationContext();
  const excerpt = useMessageExcerpt(message);
  return (
    <Pressable
      aria-label={t('common.labelWithValue', { label: t('chat.pins.label'), value: excerpt })}
      onPress={() => showMessage(message.id)}
      style={styles.message}
    >
      <Icon icon={Pin} size={15} tone="link" filled />
      <Text variant="caption" numberOfLines={1} style={styles.preview}>
        {excerpt}
      </Text>
    </Pressable>
  );
}

export function PinnedMessageBar({ onOpenList }: { onOpenList: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { conversation } = useConversationContext();
  const [message] = usePinnedMessagesQuery(conversation.id).items;
  if (!message) return null;
  return (
    <View style={styles.bar}>
      <PinnedMessage message={message} />
      <IconButton
        icon={List}
        tone="secondary"
        label={t('chat.pins.title')}
        onPress={onOpenList}
        style={styles.listButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: 20,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 6 },
  preview: { flex: 1 },
  listButton: { marginRight: -12 },
}));
