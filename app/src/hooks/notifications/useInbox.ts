import { notificationRoutes, PAGE_SIZE, type Notification } from '@derkenar/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { notificationKeys } from '../../services/cache/notificationCache';
import { setInboxVisible } from '../../services/notifications/alertSync';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { useIsForeground } from '../ui/useIsForeground';
import { useUnreadNotificationCount } from './useUnreadNotificationCount';

function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  return useIsFocused() && isForeground;
}

/** Keeps `isRead` false on the items that were unread at any time since the screen mounted. */
function useRetainedUnreadState(items: Notification[]): Notification[] {
  const [initialUnreadCount] = useState(useUnreadNotificationCount());
  const [unreadIds, setUnreadIds] = useState<ReadonlySet<string>>(new Set());
  const addedIds = items
    .filter(item => !item.isRead && !unreadIds.has(item.id))
    .map(item => item.id);
  if (addedIds.length > 0) setUnreadIds(new Set([...unreadIds, ...addedIds]));

  return useMemo(
    () =>
      items.map((item, index) => {
        // Later pages are fetched after the inbox was marked read.
        const wasUnread =
          unreadIds.has(item.id) || (index >= PAGE_SIZE && index < initialUnreadCount);
        return wasUnread ? { ...item, isRead: false } : item;
      }),
    [initialUnreadCount, items, unreadIds],
  );
}

/** Pages through the inbox, and marks it read on the server while its screen is visible. */
export function useInbox(): PagedQuery<Notification> {
  const { apiClient, queryClient } = useAccount();
  const isVisible = useIsScreenVisible();
  const query = usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: (pageQuery, options) =>
      apiClient.call(notificationRoutes.listNotifications, { query: pageQuery }, options),
    staleTime: 0,
  });
  const { mutate: markRead } = useMutation({
    mutationFn: async (upToId: string | undefined) => {
      if (upToId)
        await apiClient.call(notificationRoutes.markNotificationsRead, { body: { upToId } });
    },
    // Also without `upToId`: the count falls without an event when an unread item is deleted.
    onSuccess: () => refreshQueries(queryClient, [notificationKeys.unreadCount]),
  });

  const newestUnreadId = query.items.find(item => !item.isRead)?.id;
  const isCurrent = query.isSuccess && query.fetchStatus === 'idle';
  useEffect(() => {
    if (isVisible && isCurrent) markRead(newestUnreadId);
  }, [isCurrent, isVisible, markRead, newestUnreadId]);

  useEffect(() => {
    if (!isVisible) return undefined;
    setInboxVisible(true);
    return () => setInboxVisible(false);
  }, [isVisible]);

  return { ...query, items: useRetainedUnreadState(query.items) };
}
