import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlertPermission } from '../../hooks/notifications/useAlertPermission';
import { createStyles } from '../../hooks/ui/createStyles';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { NOTIFICATION_ICONS } from './notificationIcons';

/** Leads to waiting follow requests, and offers alerts once the reader has had a notification. */
export function InboxHeader({ hasItems }: { hasItems: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { followRequestCount } = useCurrentUser();
  const { permission, changePermission } = useAlertPermission();
  const offersAlerts = hasItems && permission === 'requestable';
  if (!offersAlerts && followRequestCount === 0) return null;

  return (
    <View style={styles.header}>
      {offersAlerts && (
        <Banner
          icon={BellRing}
          title={t('notifications.offer.title')}
          message={t('notifications.offer.message')}
          action={{ label: t('notifications.offer.action'), onPress: changePermission }}
        />
      )}
      {followRequestCount > 0 && (
        <ListGroup>
          <ListRow
            icon={NOTIFICATION_ICONS.follow_request}
            label={t('notifications.types.follow_request')}
            description={t('notifications.waitingRequests', { count: followRequestCount })}
            onPress={() => navigation.navigate('FollowRequests')}
          />
        </ListGroup>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: 12, paddingHorizontal: spacing.md, paddingBottom: 12 },
}));
