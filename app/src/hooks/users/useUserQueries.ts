import {
  clubRoutes,
  userRoutes,
  type RouteResponse,
  type User,
  type UserListItem,
} from '@derkenar/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { userKeys } from '../../services/cache/userCache';
import { useOptimisticQuery } from '../network/useOptimisticQuery';
import { useSearchQuery, type SearchQuery } from '../network/useSearchQuery';

export function useUserQuery(params: { id: string } | { handle: string }): UseQueryResult<User> {
  const { apiClient } = useAccount();
  return useOptimisticQuery({
    queryKey:
      'id' in params ? userKeys.profile(params.id) : userKeys.profileByHandle(params.handle),
    queryFn: ({ signal }) =>
      'id' in params
        ? apiClient.call(userRoutes.getUser, { params }, { signal })
        : apiClient.call(userRoutes.getUserByHandle, { params }, { signal }),
    // The other reader can approve, remove or block the viewer at any time.
    refetchOnMount: 'always',
  });
}

/** Takes the text as it is typed. */
export function useUserSearchQuery(text: string): SearchQuery<UserListItem> {
  const { apiClient } = useAccount();
  return useSearchQuery(text, userKeys.search, (query, options) =>
    apiClient.call(userRoutes.searchUsers, { query }, options),
  );
}

export function useSuggestionsQuery(
  enabled = true,
): UseQueryResult<RouteResponse<typeof clubRoutes.getSuggestions>> {
  const { apiClient } = useAccount();
  return useOptimisticQuery({
    queryKey: userKeys.suggestions,
    queryFn: ({ signal }) => apiClient.call(clubRoutes.getSuggestions, {}, { signal }),
    enabled,
  });
}
