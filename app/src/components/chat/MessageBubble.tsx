import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { hasContent } from '../../services/chat/history';
import type { ChatMessage } from '../../services/chat/messageRows';
import { formatUserName } from '../../services/chat/messageText';
import { artworkColors } from '../../theme/colors';
import { getCoverColor } from '../../utils/coverColor';
import { SpoilerGate } from '../spoiler/SpoilerGate';
import { RichText } from '../text/RichText';
import { Text } from '../ui/Text';
import { MessageAttachments } from './MessageAttachments';
import { MessageMeta } from './MessageMeta';
import { MessagePlaceholder } from './MessagePlaceholder';
import { MessageQuote } from './MessageQuote';

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  isRead: boolean;
  isFirstInGroup: boolean;
  hasName: boolean;
  onOpenMenu?: () => void;
  onReply?: () => void;
}

export function MessageBubble({
  message,
  isOwn,
  isRead,
  isFirstInGroup,
  hasName,
  onOpenMenu,
  onReply,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const isReadable = hasContent(message);
  const isFilled = isOwn && isReadable;
  const hasAttachment =
    isReadable &&
    Boolean(message.photo ?? message.sharedBook ?? message.sharedPostId ?? message.pollId);
  const name = formatUserName(message.sender, t);
  const meta = (
    <MessageMeta
      message={message}
      isOwn={isOwn}
      isRead={isRead}
      onPress={onOpenMenu}
      onReply={onReply}
    />
  );
  // A poll's card shows the question, which is also the message's text.
  const hasText = message.text !== '' && !message.pollId;

  function renderAttachments(content: ChatMessage): ReactElement {
    return (
      <ThemeProvider preference={theme.name}>
        <MessageAttachments message={content} style={styles.inset} />
      </ThemeProvider>
    );
  }

  function renderBody(content: ReactNode): ReactElement {
    return (
      <View style={styles.body}>
        <View style={styles.text}>{content}</View>
        {!hasName && meta}
      </View>
    );
  }

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        !isFirstInGroup && (isOwn ? styles.ownContinued : styles.otherContinued),
        isFilled && styles.filled,
        hasAttachment && styles.wide,
      ]}
    >
      {/* An own bubble is dark in every theme. */}
      <ThemeProvider preference={isFilled ? 'dark' : theme.name}>
        {hasName && (
          <View style={styles.nameLine}>
            <Text
              variant="captionStrong"
              tone="link"
              numberOfLines={1}
              style={[styles.name, !theme.isDark && { color: getCoverColor(name) }]}
            >
              {name}
            </Text>
            {meta}
          </View>
        )}
        {isReadable && message.replyToId !== null && (
          <MessageQuote
            quote={message.replyTo}
            style={[styles.inset, isFilled && styles.ownQuote]}
          />
        )}
        {isReadable ? (
          <SpoilerGate
            kind="message"
            item={message}
            coverStyle={styles.inset}
            fallback={
              <>
                {message.sharedBook &&
                  renderAttachments({ ...message, photo: null, sharedPostId: null })}
                {!hasName && renderBody(null)}
              </>
            }
          >
            {hasAttachment && renderAttachments(message)}
            {(hasText || !hasName) && renderBody(hasText && <RichText text={message.text} />)}
          </SpoilerGate>
        ) : (
          renderBody(<MessagePlaceholder key={message.id} message={message} />)
        )}
      </ThemeProvider>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, spacing }) => ({
  bubble: {
    maxWidth: '80%',
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  own: { borderBottomRightRadius: 6 },
  other: { borderBottomLeftRadius: 6 },
  ownContinued: { borderTopRightRadius: 6 },
  otherContinued: { borderTopLeftRadius: 6 },
  filled: {
    borderColor: 'transparent',
    backgroundColor: isDark ? artworkColors.brown : colors.primary,
  },
  ownQuote: { backgroundColor: isDark ? artworkColors.darkBrown : artworkColors.brown },
  wide: { width: 280 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: -2 },
  name: { flexShrink: 1 },
  inset: { marginHorizontal: -6 },
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  text: { maxWidth: '100%' },
}));
