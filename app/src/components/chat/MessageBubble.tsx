import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { hasContent } from '../../services/chat/history';
import type { ChatMessage } from '../../services/chat/messageRows';
import { artworkColors } from '../../theme/colors';
import { getCoverColor } from '../../utils/coverColor';
import { RichText } from '../text/RichText';
import { Text } from '../ui/Text';
import { MessageAttachments } from './MessageAttachments';
import { MessageMeta } from './MessageMeta';
import { MessagePlaceholder } from './MessagePlaceholder';
import { MessageQuote } from './MessageQuote';
import { formatUserName } from './messageText';

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  isFirstInGroup: boolean;
  hasName: boolean;
  onOpenMenu?: () => void;
}

export function MessageBubble({
  message,
  isOwn,
  isFirstInGroup,
  hasName,
  onOpenMenu,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const isReadable = hasContent(message);
  const isFilled = isOwn && isReadable;
  const hasAttachment =
    isReadable && Boolean(message.photo ?? message.sharedBook ?? message.sharedPostId);
  const name = formatUserName(message.sender, t);
  const meta = <MessageMeta message={message} isOwn={isOwn} onPress={onOpenMenu} />;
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
            {' '}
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
        {hasAttachment && (
          <ThemeProvider preference={theme.name}>
            <MessageAttachments message={message} style={styles.inset} />
          </ThemeProvider>
        )}
        <View style={styles.body}>
          <View style={styles.text}>
            {isReadable ? (
              message.text !== '' && <RichText text={message.text} />
            ) : (
              <MessagePlaceholder key={message.id} message={message} />
            )}
          </View>
          {!hasName && meta}
        </View>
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
