import { useCallback, useEffect } from 'react';
import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { notificationKeys } from '../../services/cache/notificationCache';
import { userKeys } from '../../services/cache/userCache';
import { parseAlertTarget } from '../../services/notifications/inboxAlert';
import { useInboxChangeListener } from './useInboxChangeListener';
import { useOpenNotificationTarget } from './useOpenNotificationTarget';

const LIVE_QUERY_KEYS = [
  notificationKeys.list,
  notificationKeys.unreadCount,
  userKeys.current,
  userKeys.followRequests,
];

/**
 * Keeps the inbox's queries live, and opens the item of a tapped alert. Call it once, in a
 * component that stays mounted inside the signed-in navigator.
 */
export function useInboxEvents(): void {
  const { accountId, queryClient } = useAccount();
  const { localNotifications } = usePlatform();
  const openTarget = useOpenNotificationTarget();

  useInboxChangeListener(
    useCallback(() => refreshQueries(queryClient, LIVE_QUERY_KEYS), [queryClient]),
  );
  useEffect(
    () =>
      localNotifications.subscribeToTaps(data => {
        const target = parseAlertTarget(data, accountId);
        if (target) openTarget(target);
      }),
    [accountId, localNotifications, openTarget],
  );
}
