import type { Post, PostKind } from '@derkenar/contract';
import type { QueryClient } from '@tanstack/react-query';
import { defineUpdate, type CacheUpdate } from './cacheUpdate';
import { listCachedItems, listItems, mapItems, updatePage, type PagedData } from './pagedData';

export type FeedKind = 'following' | 'explore';

export const postKeys = {
  details: ['posts', 'detail'] as const,
  detail: (postId: string) => ['posts', 'detail', postId] as const,
  /** Every paged query of `Post`. */
  lists: ['posts', 'list'] as const,
  feeds: ['posts', 'list', 'feed'] as const,
  feed: (kind: FeedKind) => ['posts', 'list', 'feed', kind] as const,
  byUser: (userId: string) => ['posts', 'list', 'user', userId] as const,
  byUserAndKind: (userId: string, kind: PostKind | 'all') =>
    ['posts', 'list', 'user', userId, kind] as const,
  byClub: (clubId: string) => ['posts', 'list', 'club', clubId] as const,
  reviews: ['posts', 'list', 'reviews'] as const,
  bookReviews: (bookId: string) => ['posts', 'list', 'reviews', bookId] as const,
  quotations: ['posts', 'list', 'quotations'] as const,
  bookQuotations: (bookId: string) => ['posts', 'list', 'quotations', bookId] as const,
  saved: ['posts', 'list', 'saved'] as const,
  newPostCount: (kind: FeedKind, since: string) => ['posts', 'newCount', kind, since] as const,
};

/** Maps the posts of the lists under `queryKey`. A post that maps to null is removed. */
export function updatePostLists(
  mapPost: (post: Post) => Post | null,
  queryKey: readonly string[] = postKeys.lists,
): CacheUpdate {
  return defineUpdate<PagedData<Post>>(queryKey, data => mapItems(data, mapPost));
}

/** Maps every cached post, in lists and alone. */
export function updatePosts(mapPost: (post: Post) => Post | null): CacheUpdate[] {
  return [
    updatePostLists(mapPost),
    defineUpdate<Post>(postKeys.details, post => mapPost(post) ?? undefined),
  ];
}

export function updatePost(postId: string, mapPost: (post: Post) => Post | null): CacheUpdate[] {
  return updatePosts(post => (post.id === postId ? mapPost(post) : post));
}

/** Adds `post` to the newest-first lists under `queryKey`. */
export function insertPost(queryKey: readonly string[], post: Post): CacheUpdate {
  return defineUpdate<PagedData<Post>>(queryKey, data =>
    updatePage(
      mapItems(data, item => (item.id === post.id ? null : item)),
      0,
      items => [
        ...items.filter(item => item.createdAt > post.createdAt),
        post,
        ...items.filter(item => item.createdAt <= post.createdAt),
      ],
    ),
  );
}

/** Puts `post` first in the saved list, unless it is there already. */
export function insertSavedPost(post: Post): CacheUpdate {
  return defineUpdate<PagedData<Post>>(postKeys.saved, data =>
    listItems(data).some(({ id }) => id === post.id)
      ? data
      : updatePage(data, 0, items => [post, ...items]),
  );
}

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return (
    queryClient.getQueryData<Post>(postKeys.detail(postId)) ??
    listCachedItems<Post>(queryClient, postKeys.lists).find(
      post => post.id === postId && !post.isBlocked,
    )
  );
}

/** Sets the cached count plus `difference` everywhere, which unlike an increment is idempotent. */
export function updateCommentCount(
  queryClient: QueryClient,
  postId: string,
  difference: number,
): CacheUpdate[] {
  const cachedPost = findCachedPost(queryClient, postId);
  if (!cachedPost) return [];
  const commentCount = Math.max(0, cachedPost.commentCount + difference);
  return updatePost(postId, post => ({ ...post, commentCount }));
}
