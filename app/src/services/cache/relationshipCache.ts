import type { FollowState, Notification } from '@derkenar/contract';
import { defineUpdate, evictQueries, type CacheUpdate } from './cacheUpdate';
import { removeUserChat } from './chatCache';
import { updateComments } from './commentCache';
import { notificationKeys } from './notificationCache';
import { mapItems, type PagedData } from './pagedData';
import { postKeys, updatePostLists, updatePosts } from './postCache';
import { shelfKeys } from './shelfCache';
import { removeUserRow, updateProfile, updateUserRows, userKeys } from './userCache';

export function updateFollowState(userId: string, followState: FollowState): CacheUpdate[] {
  return [
    ...updatePosts(post =>
      post.authorId === userId ? { ...post, authorFollowState: followState } : post,
    ),
    ...updateUserRows(userId, user => ({ ...user, followState })),
    updateProfile(userId, user => ({
      ...user,
      followState,
      followerCount:
        user.followerCount -
        Number(user.followState === 'active') +
        Number(followState === 'active'),
      isContentVisible: !user.isPrivate || followState === 'active',
    })),
  ];
}

export function removeFollowRequestNotification(userId: string): CacheUpdate {
  return defineUpdate<PagedData<Notification>>(notificationKeys.list, data =>
    mapItems(data, item =>
      item.type === 'follow_request' && item.actors[0]?.id === userId ? null : item,
    ),
  );
}

export function removeFromFeeds(userId: string): CacheUpdate {
  return updatePostLists(post => (post.authorId === userId ? null : post), postKeys.feeds);
}

/** Removes a reader, and all that they wrote or shelved, from the cache. */
export function removeUserContent(userId: string): CacheUpdate[] {
  return [
    ...updatePosts(post => (post.authorId === userId ? null : post)),
    updateComments(comment => (comment.authorId === userId ? null : comment)),
    ...updateUserRows(userId, () => null),
    ...removeUserChat(userId),
    removeUserRow(userKeys.muted, userId),
    updateProfile(userId, () => undefined),
    evictQueries(shelfKeys.byUser(userId)),
    evictQueries(userKeys.followers(userId)),
    evictQueries(userKeys.following(userId)),
  ];
}
