import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { notificationKeys } from '../../services/cache/notificationCache';
import { getInboxChannel } from '../../services/notifications/inboxAlert';
import type { AlertPermission } from '../../services/platform/localNotifications';
import { useErrorToast } from '../network/useErrorToast';

interface AlertPermissionState {
  /** Undefined until the system has answered. */
  permission: AlertPermission | undefined;
  /** Shows the system's prompt where it can be shown, and otherwise opens the system settings. */
  changePermission: () => void;
}

/** Reads the system's permission, again each time the app returns to the foreground. */
export function useAlertPermission(): AlertPermissionState {
  const { t } = useTranslation();
  const { localNotifications } = usePlatform();
  const { data: permission, refetch } = useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => localNotifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persistence: 'none' },
  });
  const { mutate } = useMutation({
    mutationFn: async () => {
      if (permission === 'requestable')
        await localNotifications.requestPermission(getInboxChannel(t));
      else await localNotifications.openSystemSettings();
      await refetch();
    },
    onError: useErrorToast(),
  });
  return { permission, changePermission: () => mutate() };
}
