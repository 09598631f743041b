import type { Message } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useConversationContext } from './ConversationContext';

/** The reaction counts on a bubble's lower edge. A press adds or withdraws the viewer's own. */
export function MessageReactions({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { changeMessage, getPermissions } = useConversationContext();
  const { canReact } = getPermissions(message);
  return (
    <View style={styles.row}>
      {message.reactions.map(({ emoji, count, isOwn }) => (
        <Pressable
          key={emoji}
          role="checkbox"
          aria-checked={isOwn}
          aria-label={t('chat.menu.reactionCount', { emoji, count })}
          disabled={!canReact}
          onPress={() => changeMessage({ type: 'react', message, emoji: isOwn ? null : emoji })}
          style={styles.target}
        >
          <View style={[styles.pill, isOwn && styles.ownPill]}>
            <Text variant="captionStrong">{`${emoji} ${formatNumber(count)}`}</Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: -7,
    paddingHorizontal: spacing.sm,
  },
  target: { justifyContent: 'center', marginVertical: -7 },
  pill: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownPill: { borderColor: colors.star, backgroundColor: colors.warningSurface },
}));
