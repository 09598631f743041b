import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { AlertPermissionGroup } from '../../components/notification/AlertPermissionGroup';
import { NotificationSwitches } from '../../components/notification/NotificationSwitches';
import { ErrorState } from '../../components/ui/ErrorState';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useNotificationSettingsQuery } from '../../hooks/notifications/useNotificationSettings';
import type { RootStackScreenProps } from '../../navigation/types';

export function NotificationSettingsScreen({
  navigation,
}: RootStackScreenProps<'NotificationSettings'>): ReactElement {
  const { t } = useTranslation();
  const { data: settings, isFetching, isPaused, refetch } = useNotificationSettingsQuery();
  return (
    <FormScreenLayout
      header={
        <>
          <ScreenHeader title={t('settings.notifications')} onBack={navigation.goBack} />
          <OfflineBanner />
        </>
      }
    >
      <AlertPermissionGroup />
      {settings && <NotificationSwitches {...settings} />}
      {!settings && isFetching && <SkeletonList shape="person" />}
      {!settings && !isFetching && <ErrorState offline={isPaused} onRetry={() => void refetch()} />}
    </FormScreenLayout>
  );
}
