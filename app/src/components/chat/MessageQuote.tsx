import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useMessageExcerpt } from '../../hooks/chat/useMessageExcerpt';
import { createStyles } from '../../hooks/ui/createStyles';
import type { Quote } from '../../services/chat/history';
import { formatUserName } from '../../services/chat/messageText';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useConversationContext } from './ConversationContext';

interface MessageQuoteProps {
  /** Null when the answered message is gone. */
  quote: Quote | null;
  style?: StyleProp<ViewStyle>;
}

function QuoteExcerpt({ quote }: { quote: Quote }): string {
  return useMessageExcerpt(quote);
}

/** The message that a reply answers. A press scrolls to it. */
export function MessageQuote({ quote, style }: MessageQuoteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accountId } = useAccount();
  const { showMessage } = useConversationContext();
  const content = (
    <>
      <View style={styles.rule} />
      {quote && (
        <Text variant="smallStrong" tone="link" numberOfLines={1}>
          {quote.senderId === accountId ? t('chat.you') : formatUserName(quote.sender, t)}
        </Text>
      )}
      <Text variant="caption" tone={quote ? 'default' : 'secondary'} numberOfLines={2}>
        {quote ? <QuoteExcerpt quote={quote} /> : t('chat.placeholder.quote')}
      </Text>
    </>
  );
  if (!quote) return <View style={[styles.quote, style]}>{content}</View>;
  return (
    <Pressable
      accessibilityHint={t('chat.menu.quoteHint')}
      onPress={() => showMessage(quote.id)}
      style={[styles.quote, style]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 13,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  rule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.link,
  },
}));
