import {
  relationshipRoutes,
  type ExistingUserSummary,
  type UserListItem,
} from '@derkenar/contract';
import { useAccount } from '../../context/AccountContext';
import { userKeys } from '../../services/cache/userCache';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';

const FOLLOW_LIST_ROUTES = {
  followers: relationshipRoutes.listFollowers,
  following: relationshipRoutes.listFollowing,
};

export function useFollowListQuery(
  userId: string,
  list: keyof typeof FOLLOW_LIST_ROUTES,
): PagedQuery<UserListItem> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: userKeys[list](userId),
    fetchPage: (query, options) =>
      apiClient.call(FOLLOW_LIST_ROUTES[list], { params: { id: userId }, query }, options),
  });
}

export function useFollowRequestsQuery(): PagedQuery<UserListItem> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: userKeys.followRequests,
    fetchPage: (query, options) =>
      apiClient.call(relationshipRoutes.listFollowRequests, { query }, options),
    refetchOnMount: 'always',
  });
}

export function useBlockedUsersQuery(): PagedQuery<ExistingUserSummary> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: userKeys.blocked,
    fetchPage: (query, options) =>
      apiClient.call(relationshipRoutes.listBlockedUsers, { query }, options),
  });
}

export function useMutedUsersQuery(): PagedQuery<ExistingUserSummary> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: userKeys.muted,
    fetchPage: (query, options) =>
      apiClient.call(relationshipRoutes.listMutedUsers, { query }, options),
  });
}
