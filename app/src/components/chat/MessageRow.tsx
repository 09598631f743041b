import { memo, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useAccount } from '../../context/AccountContext';
import { createStyles } from '../../hooks/ui/createStyles';
import type { MessageRowData } from '../../services/chat/messageRows';
import { UserAvatar } from '../user/UserAvatar';
import { useConversationContext } from './ConversationContext';
import { MessageBubble } from './MessageBubble';
import { MessageGestures } from './MessageGestures';
import { MessageReactions } from './MessageReactions';
import { DateSeparator, UnreadMarker } from './MessageSeparators';
import { SendFailure } from './SendFailure';

const AVATAR_SIZE = 30;
const HIGHLIGHT_MS = 1800;

interface MessageRowProps extends MessageRowData {
  /** Each new object tints the row for a moment. */
  highlight: object | null;
}

function RowHighlight({ highlight }: Pick<MessageRowProps, 'highlight'>): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(1);
    opacity.set(withDelay(HIGHLIGHT_MS, withTiming(0), ReduceMotion.Never));
  }, [highlight, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.highlight, animatedStyle]} />;
}

export const MessageRow = memo(function MessageRow({
  message,
  isFirstOfDay,
  unreadCount,
  isFirstInGroup,
  isLastInGroup,
  highlight,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const { conversation, getPermissions, openMenu, startEditor } = useConversationContext();
  const isOwn = message.senderId === useAccount().accountId;
  const hasSender = !isOwn && conversation.club !== null;
  const { canReply, removal } = getPermissions(message);
  const hasMenu = canReply || removal !== null || message.status === 'visible';
  const onReply = canReply ? (): void => startEditor({ mode: 'reply', message }) : undefined;
  const onOpenMenu = hasMenu ? (): void => openMenu(message) : undefined;
  return (
    <>
      {isFirstOfDay && <DateSeparator timestamp={message.sentAt} />}
      {unreadCount > 0 && <UnreadMarker count={unreadCount} />}
      <View testID="message" style={[styles.message, isLastInGroup && styles.lastInGroup]}>
        {highlight && <RowHighlight highlight={highlight} />}
        <MessageGestures onReply={onReply} onOpenMenu={onOpenMenu}>
          <View style={[styles.line, isOwn && styles.ownLine]}>
            {hasSender && (
              <View style={styles.avatar}>
                {isLastInGroup && <UserAvatar user={message.sender} size={AVATAR_SIZE} />}
              </View>
            )}
            <MessageBubble
              message={message}
              isOwn={isOwn}
              isFirstInGroup={isFirstInGroup}
              hasName={hasSender && isFirstInGroup}
              onReply={onReply}
              onOpenMenu={onOpenMenu}
            />
          </View>
          {message.reactions.length > 0 && (
            <View style={[styles.line, isOwn && styles.ownLine, hasSender && styles.indented]}>
              <MessageReactions message={message} />
            </View>
          )}
        </MessageGestures>
        {message.pending && <SendFailure message={message} />}
      </View>
    </>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  message: { paddingVertical: 1 },
  lastInGroup: { marginBottom: spacing.sm },
  highlight: { position: 'absolute', inset: 0, backgroundColor: colors.highlightSurface },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingHorizontal: 12 },
  ownLine: { justifyContent: 'flex-end' },
  indented: { marginLeft: AVATAR_SIZE + spacing.sm },
  avatar: { width: AVATAR_SIZE },
}));
