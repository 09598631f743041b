import { notificationRoutes } from '@derkenar/contract';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { notificationKeys } from '../../services/cache/notificationCache';

export function useUnreadNotificationCount(): number {
  const { apiClient } = useAccount();
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: ({ signal }) =>
      apiClient.call(notificationRoutes.getUnreadNotificationCount, {}, { signal }),
  });
  return data?.unreadCount ?? 0;
}
