import { REACTIONS } from '@derkenar/contract';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { NavigationLockContext } from '../../context/NavigationLockContext';
import { useRemoveMessage } from '../../hooks/chat/useRemoveMessage';
import { useCopyText } from '../../hooks/ui/useCopyText';
import { useReport } from '../../hooks/moderation/useReport';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useSpoilerMask } from '../../hooks/spoiler/useSpoilerMask';
import { createStyles } from '../../hooks/ui/createStyles';
import type { ChatMessage } from '../../services/chat/messageRows';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Pressable } from '../ui/Pressable';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useConversationContext } from './ConversationContext';

interface MessageMenuProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  message: ChatMessage;
}

/** Reactions and every action that the viewer can take on a message. */
export function MessageMenu({ message, visible, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accountId } = useAccount();
  const pushScreen = usePushScreen();
  const isNavigationLocked = use(NavigationLockContext);
  const { openReport } = useReport();
  const copyText = useCopyText(t('chat.menu.copied'));
  const removeMessage = useRemoveMessage();
  const { changeMessage, getPermissions, startEditor } = useConversationContext();
  const { canReact, canReply, canEdit, canPin, removal } = getPermissions(message);
  const { isPinned, sender } = message;
  const text = useSpoilerMask('message', message).isMasked ? '' : message.text;
  const ownEmoji = message.reactions.find(({ isOwn }) => isOwn)?.emoji;

  function renderAction(
    icon: LucideIcon,
    label: string,
    onPress: () => void,
    destructive = false,
  ): ReactElement {
    return (
      <ListRow
        label={label}
        leading={<Icon icon={icon} tone={destructive ? 'error' : 'default'} />}
        trailing={null}
        destructive={destructive}
        onPress={() => {
          onClose();
          onPress();
        }}
        style={styles.action}
      />
    );
  }

  return (
    <Sheet title={t('chat.menu.title')} visible={visible} onClose={onClose}>
      {text !== '' && (
        <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.preview}>
          {text}
        </Text>
      )}
      {canReact && (
        <View style={styles.reactions}>
          {REACTIONS.map(emoji => (
            <Pressable
              key={emoji}
              role="checkbox"
              aria-checked={emoji === ownEmoji}
              aria-label={t('chat.menu.react', { emoji })}
              onPress={() => {
                onClose();
                changeMessage({ type: 'react', message, emoji: emoji === ownEmoji ? null : emoji });
              }}
              style={[styles.reaction, emoji === ownEmoji && styles.ownReaction]}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
      {canReply &&
        renderAction(Reply, t('chat.menu.reply'), () => startEditor({ mode: 'reply', message }))}
      {text !== '' && renderAction(Copy, t('chat.menu.copy'), () => copyText(text))}
      {canEdit &&
        renderAction(PenLine, t('common.edit'), () => startEditor({ mode: 'edit', message }))}
      {canPin &&
        renderAction(
          isPinned ? PinOff : Pin,
          t(isPinned ? 'chat.menu.unpin' : 'chat.menu.pin'),
          () => changeMessage({ type: 'pin', message, isPinned: !isPinned }),
        )}
      {!isNavigationLocked &&
        sender.status !== 'deleted' &&
        sender.id !== accountId &&
        !message.isBlocked &&
        renderAction(UserRound, t('chat.options.viewProfile'), () =>
          pushScreen('Profile', { handle: sender.handle }),
        )}
      {sender.id !== accountId &&
        message.status === 'visible' &&
        renderAction(
          Flag,
          t('report.action'),
          () =>
            openReport({
              targetType: 'message',
              targetId: message.id,
              author: message.isBlocked ? undefined : sender,
            }),
          true,
        )}
      {removal &&
        renderAction(
          Trash,
          t(`chat.removal.${removal}.label`),
          () => void removeMessage(message, removal),
          true,
        )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  preview: { marginBottom: 12 },
  reactions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  reaction: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ownReaction: { backgroundColor: colors.warningBorder },
  emoji: { fontSize: 24, lineHeight: 32 },
  action: { minHeight: 48, gap: spacing.md, paddingHorizontal: spacing.xs },
}));
