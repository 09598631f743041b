import { postRoutes, type Post } from '@derkenar/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../context/AccountContext';
import { postKeys, type FeedKind } from '../../services/cache/postCache';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';

const FEED_ROUTES = { following: postRoutes.getFeed, explore: postRoutes.getExploreFeed };
const NEW_POST_POLL_INTERVAL_MS = 60_000;

/** Returns a feed. Focus and reconnects never move its rows: see `useNewPostCount`. */
export function useFeedQuery(kind: FeedKind): PagedQuery<Post> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: postKeys.feed(kind),
    fetchPage: (query, options) => apiClient.call(FEED_ROUTES[kind], { query }, options),
    meta: { persistence: 'priority', persistedPageCount: 3 },
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}

/** Polls while `isVisible` for others' posts newer than `feed`, up to a page. `refetch` shows them. */
export function useNewPostCount(
  kind: FeedKind,
  feed: PagedQuery<Post>,
  isVisible: boolean,
): number {
  const { apiClient, accountId, queryClient } = useAccount();
  // An own post is inserted locally, above others' posts that have not been fetched.
  const isFromOthers = (post: Post): boolean => post.authorId !== accountId;
  const since = feed.items.find(isFromOthers)?.createdAt ?? '';
  const { data: newPostCount } = useQuery({
    queryKey: postKeys.newPostCount(kind, since),
    queryFn: async ({ signal }) => {
      const { items } = await apiClient.call(FEED_ROUTES[kind], { query: {} }, { signal });
      return items.filter(post => isFromOthers(post) && post.createdAt > since).length;
    },
    initialData: 0,
    enabled: isVisible && !feed.isPending,
    refetchInterval: NEW_POST_POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    gcTime: 0,
    meta: { persistence: 'none' },
  });

  // A refresh that finds nothing newer, as after a deletion, leaves `since` and its count unchanged.
  useEffect(() => {
    if (feed.isRefetching) queryClient.setQueryData(postKeys.newPostCount(kind, since), 0);
  }, [feed.isRefetching, kind, queryClient, since]);

  return newPostCount;
}
