import {
  clubRoutes,
  userRoutes,
  type Post,
  type RouteResponse,
  type User,
  type UserListItem,
} from '@derkenar/contract';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { isNotFoundError } from '../../services/api/errors';
import { commitUpdates } from '../../services/cache/cacheUpdate';
import { listCachedItems } from '../../services/cache/pagedData';
import { postKeys } from '../../services/cache/postCache';
import { removeUserContent } from '../../services/cache/relationshipCache';
import { userKeys } from '../../services/cache/userCache';
import { useOptimisticQuery } from '../network/useOptimisticQuery';
import { useSearchQuery, type SearchQuery } from '../network/useSearchQuery';

type UserParams = { id: string } | { handle: string };

function findCachedUserId(queryClient: QueryClient, params: UserParams): string | null | undefined {
  if ('id' in params) return params.id;
  return (
    queryClient.getQueryData<User>(userKeys.profileByHandle(params.handle))?.id ??
    listCachedItems<Post>(queryClient, postKeys.lists).find(
      post => post.author.handle === params.handle,
    )?.authorId
  );
}

/** A 404, as after a block or a deletion, also removes that reader's cached content. */
export function useUserQuery(params: UserParams): UseQueryResult<User> {
  const { apiClient, queryClient } = useAccount();

  function handleError(error: unknown): never {
    const userId = isNotFoundError(error) && findCachedUserId(queryClient, params);
    if (userId) commitUpdates(queryClient, removeUserContent(userId));
    throw error;
  }

  return useOptimisticQuery({
    queryKey:
      'id' in params ? userKeys.profile(params.id) : userKeys.profileByHandle(params.handle),
    queryFn: ({ signal }) =>
      ('id' in params
        ? apiClient.call(userRoutes.getUser, { params }, { signal })
        : apiClient.call(userRoutes.getUserByHandle, { params }, { signal })
      ).catch(handleError),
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
