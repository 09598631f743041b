import { notificationRoutes, type NotificationSettings } from '@derkenar/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { defineUpdate, type CacheUpdate } from '../../services/cache/cacheUpdate';
import { notificationKeys } from '../../services/cache/notificationCache';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';
import { useOptimisticQuery } from '../network/useOptimisticQuery';

function mergeSettings(changes: Partial<NotificationSettings>): CacheUpdate[] {
  return [
    defineUpdate<NotificationSettings>(notificationKeys.settings, settings => ({
      ...settings,
      ...changes,
    })),
  ];
}

export function useNotificationSettingsQuery(): UseQueryResult<NotificationSettings> {
  const { apiClient } = useAccount();
  return useOptimisticQuery({
    queryKey: notificationKeys.settings,
    queryFn: ({ signal }) =>
      apiClient.call(notificationRoutes.getNotificationSettings, {}, { signal }),
    // A mail's unsubscribe link changes the settings outside the app.
    staleTime: 0,
  });
}

export function useUpdateNotificationSettingsMutation(): Mutation<
  Partial<NotificationSettings>,
  NotificationSettings
> {
  return useOptimisticMutation({
    scope: 'notificationSettings',
    send: (body: Partial<NotificationSettings>, apiClient) =>
      apiClient.call(notificationRoutes.updateNotificationSettings, { body }),
    getOptimisticUpdates: mergeSettings,
    getResultUpdates: mergeSettings,
  });
}
