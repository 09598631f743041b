import type { Notification } from '@derkenar/contract';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { InboxHeader } from '../../components/notification/InboxHeader';
import { NotificationRow } from '../../components/notification/NotificationRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { useInbox } from '../../hooks/notifications/useInbox';
import type { RootStackScreenProps } from '../../navigation/types';

function renderNotification({ item }: { item: Notification }): ReactElement {
  return <NotificationRow notification={item} />;
}

export function NotificationsScreen({
  navigation,
}: RootStackScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const inbox = useInbox();
  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.menu.notifications')}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={Settings}
            variant="outlined"
            label={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <OfflineBanner />
      <PagedList
        query={inbox}
        items={inbox.items}
        renderItem={renderNotification}
        keyExtractor={notification => notification.id}
        skeleton="person"
        header={<InboxHeader hasItems={inbox.items.length > 0} />}
        empty={
          <EmptyState
            illustration="notifications"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{
              label: t('navigation.menu.findReaders'),
              icon: UserRoundSearch,
              onPress: () => navigation.navigate('ReaderSearch'),
            }}
          />
        }
      />
    </Screen>
  );
}
