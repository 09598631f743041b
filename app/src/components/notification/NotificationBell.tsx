import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { IconButton } from '../ui/IconButton';

/** Opens the inbox, and shows its unread count. */
export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label={t('navigation.menu.notifications')}
      badgeCount={useUnreadNotificationCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
