import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../../hooks/ui/createStyles';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { useConversationContext } from './ConversationContext';

const DOT_DELAYS_MS = [0, 160, 320];

function TypingDot({ delayMs }: { delayMs: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true)));
  }, [delayMs, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator({ names }: { names: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { conversation } = useConversationContext();
  const [name = ''] = names;
  return (
    <View style={styles.row}>
      {conversation.club && <Avatar name={name} size={30} />}
      <View style={styles.bubble}>
        {DOT_DELAYS_MS.map(delayMs => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
      <Text variant="small" tone="secondary" numberOfLines={2} style={styles.label}>
        {names.length > 1
          ? t('chat.typing.several', { total: names.length })
          : t('chat.typing.single', { name })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingBottom: 10,
  },
  bubble: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: 20,
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.accent },
  label: { flex: 1 },
}));
