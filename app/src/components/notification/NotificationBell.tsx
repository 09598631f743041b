import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInboxEvents } from '../../hooks/notifications/useInboxEvents';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { IconButton } from '../ui/IconButton';

/** Opens the inbox, and keeps its unread count live. Render it once, in the Feed's header. */
export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useInboxEvents();
  return (
    <IconButton
      icon={Bell}
      label={t('navigation.menu.notifications')}
      badgeCount={useUnreadNotificationCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
