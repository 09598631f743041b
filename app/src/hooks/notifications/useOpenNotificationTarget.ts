import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '../../context/AccountContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { postKeys } from '../../services/cache/postCache';
import { userKeys } from '../../services/cache/userCache';
import type { NotificationTarget } from '../../services/notifications/notificationTarget';

export function useOpenNotificationTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const { queryClient } = useAccount();
  return useCallback(
    ({ name, params }) => {
      // A cached copy predates the like, comment or follow that the notification reports.
      if (name === 'PostDetail') refreshQueries(queryClient, [postKeys.detail(params.postId)]);
      if (name === 'Profile')
        refreshQueries(queryClient, [userKeys.profileByHandle(params.handle)]);
      navigation.dispatch(StackActions.push(name, params));
    },
    [navigation, queryClient],
  );
}
