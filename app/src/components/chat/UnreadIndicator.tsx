import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';

interface UnreadIndicatorProps {
  unreadCount: number;
  isMuted: boolean;
}

/** A conversation's unread count, which is grey and follows a bell when it is muted. */
export function UnreadIndicator({
  unreadCount,
  isMuted,
}: UnreadIndicatorProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels = [
    isMuted && t('chat.muted'),
    unreadCount > 0 && t('chat.unreadCount', { count: unreadCount }),
  ].filter(Boolean);
  if (labels.length === 0) return null;
  return (
    <View role="img" aria-label={labels.join(', ')} style={styles.row}>
      {isMuted && <Icon icon={BellOff} size={15} tone="secondary" />}
      <CountBadge count={unreadCount} style={isMuted && styles.mutedBadge} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  mutedBadge: { backgroundColor: colors.textSecondary },
}));
