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

interface MessageContentProps extends Pick<
  MessageRowProps,
  'message' | 'isRead' | 'isFirstInGroup' | 'highlight'
> {
  isOwn: boolean;
  hasSender: boolean;
  hasAvatar: boolean;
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

const MessageContent = memo(function MessageContent({
  message,
  isOwn,
  isRead,
  isFirstInGroup,
  hasSender,
  hasAvatar,
  highlight,
}: MessageContentProps): ReactElement {
  const styles = useStyles();
  const { getPermissions, openMenu, startEditor } = useConversationContext();
  const { canReply, removal } = getPermissions(message);
  const hasMenu = canReply || removal !== null || message.status === 'visible';
  const onReply = canReply ? (): void => startEditor({ mode: 'reply', message }) : undefined;
  const onOpenMenu = hasMenu ? (): void => openMenu(message) : undefined;
  return (
    <View testID="message" style={styles.message}>
      {highlight && <RowHighlight highlight={highlight} />}
      <MessageGestures onReply={onReply} onOpenMenu={onOpenMenu}>
        <View style={[styles.line, isOwn && styles.ownLine]}>
          {hasSender && (
            <View style={styles.avatar}>
              {hasAvatar && <UserAvatar user={message.sender} size={AVATAR_SIZE} />}
            </View>
          )}
          <MessageBubble
            message={message}
            isOwn={isOwn}
            isRead={isRead}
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
  );
});

/** A message with its separators and spacing, which a neighbour can change without rendering it. */
export const MessageRow = memo(function MessageRow({
  isFirstOfDay,
  unreadCount,
  isLastInGroup,
  ...contentProps
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const { conversation } = useConversationContext();
  const { senderId, sentAt } = contentProps.message;
  const isOwn = senderId === useAccount().accountId;
  const hasSender = !isOwn && conversation.club !== null;
  return (
    <View style={isLastInGroup && styles.lastInGroup}>
      {isFirstOfDay && <DateSeparator timestamp={sentAt} />}
      {unreadCount > 0 && <UnreadMarker count={unreadCount} />}
      <MessageContent
        {...contentProps}
        isOwn={isOwn}
        hasSender={hasSender}
        hasAvatar={hasSender && isLastInGroup}
      />
    </View>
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
