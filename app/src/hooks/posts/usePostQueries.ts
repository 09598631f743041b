import { postRoutes, type Post, type PostKind, type UserListItem } from '@derkenar/contract';
import { skipToken, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../context/AccountContext';
import { isNotFoundError } from '../../services/api/errors';
import { commitUpdates } from '../../services/cache/cacheUpdate';
import { findCachedPost, postKeys, updatePostLists } from '../../services/cache/postCache';
import { userKeys } from '../../services/cache/userCache';
import { useOptimisticQuery } from '../network/useOptimisticQuery';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';

/** Returns a post, at once if a cached list holds it. Fetches nothing without `postId`. */
export function usePostQuery(postId = ''): UseQueryResult<Post> {
  const { apiClient, queryClient } = useAccount();

  // Unlike placeholder data, a cached copy stays on screen when the request fails.
  useEffect(() => {
    if (queryClient.getQueryData(postKeys.detail(postId))) return;
    queryClient.setQueryData(postKeys.detail(postId), findCachedPost(queryClient, postId), {
      updatedAt: 0,
    });
  }, [postId, queryClient]);

  const query = useOptimisticQuery<Post>({
    queryKey: postKeys.detail(postId),
    queryFn: postId
      ? ({ signal }) => apiClient.call(postRoutes.getPost, { params: { id: postId } }, { signal })
      : skipToken,
    placeholderData: () => findCachedPost(queryClient, postId),
    refetchOnMount: 'always',
  });

  // Lists take the fetched counts, or drop a post that no longer exists.
  const isGone = isNotFoundError(query.error);
  const fetchedAt = query.isFetching || query.isStale ? null : query.dataUpdatedAt;
  useEffect(() => {
    if (!isGone && fetchedAt === null) return;
    const fetchedPost = queryClient.getQueryData<Post>(postKeys.detail(postId)) ?? null;
    commitUpdates(queryClient, [
      updatePostLists(post => (post.id === postId ? fetchedPost : post)),
    ]);
  }, [fetchedAt, isGone, postId, queryClient]);

  return query;
}

/** Fetches the post again for the cached lists. Fetches nothing if it is not cached. */
export function useCachedPostRefresh(postId: string | null): void {
  const { queryClient } = useAccount();
  usePostQuery(postId ? findCachedPost(queryClient, postId)?.id : undefined);
}

export function useUserPostsQuery(
  userId: string,
  kind?: PostKind,
  enabled = true,
): PagedQuery<Post> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: postKeys.byUserAndKind(userId, kind ?? 'all'),
    fetchPage: (page, options) =>
      apiClient.call(
        postRoutes.listUserPosts,
        { params: { id: userId }, query: { ...page, kind } },
        options,
      ),
    enabled,
  });
}

const BOOK_POST_LISTS = {
  review: { getKey: postKeys.bookReviews, route: postRoutes.listBookReviews },
  quotation: { getKey: postKeys.bookQuotations, route: postRoutes.listBookQuotations },
};

export function useBookPostsQuery(
  bookId: string,
  kind: keyof typeof BOOK_POST_LISTS,
): PagedQuery<Post> {
  const { apiClient } = useAccount();
  const { getKey, route } = BOOK_POST_LISTS[kind];
  return usePagedQuery({
    queryKey: getKey(bookId),
    fetchPage: (query, options) =>
      apiClient.call(route, { params: { id: bookId }, query }, options),
  });
}

export function useSavedPostsQuery(): PagedQuery<Post> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: postKeys.saved,
    fetchPage: (query, options) => apiClient.call(postRoutes.listSavedPosts, { query }, options),
  });
}

export function usePostLikesQuery(postId: string): PagedQuery<UserListItem> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: userKeys.postLikes(postId),
    fetchPage: (query, options) =>
      apiClient.call(postRoutes.listPostLikes, { params: { id: postId }, query }, options),
  });
}
