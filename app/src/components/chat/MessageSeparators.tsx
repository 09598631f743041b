import { MAX_UNREAD_COUNT } from '@derkenar/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useToday } from '../../hooks/ui/useToday';
import { addDays, isSameDay, toCalendarDate } from '../../utils/dates';
import { Text } from '../ui/Text';

export function DateSeparator({ timestamp }: { timestamp: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const styles = useStyles();
  const today = useToday();

  function formatDay(date: Date): string {
    if (isSameDay(date, today)) return t('chat.today');
    if (isSameDay(date, addDays(today, -1))) return t('common.time.yesterday');
    return formatCalendarDate(toCalendarDate(date));
  }

  return (
    <View style={styles.date}>
      <Text role="heading" variant="smallStrong" tone="secondary">
        {formatDay(new Date(timestamp))}
      </Text>
    </View>
  );
}

export function UnreadMarker({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.background, colors.unreadBorder, colors.background]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.unread}
    >
      <Text role="heading" variant="smallStrong" align="center">
        {count < MAX_UNREAD_COUNT ? t('chat.unreadCount', { count }) : t('chat.manyUnread')}
      </Text>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  date: {
    alignSelf: 'center',
    marginVertical: 10,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  unread: { marginTop: spacing.xs, marginBottom: 10, paddingVertical: 5 },
}));
