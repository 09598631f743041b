import { relationshipRoutes, type FollowState } from '@derkenar/contract';
import { postKeys } from '../../services/cache/postCache';
import {
  removeFollowRequestNotification,
  removeFromFeeds,
  removeUserContent,
  updateFollowState,
} from '../../services/cache/relationshipCache';
import { removeUserRow, updateProfile, userKeys } from '../../services/cache/userCache';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';

const scope = 'relationships';
const ALL_QUERIES_KEY: string[] = [];

/** `followState` is the expected result: `requested` for a private account, `none` to unfollow. */
export function useFollowMutation(): Mutation<
  { userId: string; followState: FollowState },
  FollowState
> {
  return useOptimisticMutation({
    scope,
    send: async ({ userId, followState }, apiClient) => {
      const params = { id: userId };
      if (followState !== 'none') {
        return (await apiClient.call(relationshipRoutes.followUser, { params })).followState;
      }
      await apiClient.call(relationshipRoutes.unfollowUser, { params });
      return followState;
    },
    getOptimisticUpdates: ({ userId, followState }) => updateFollowState(userId, followState),
    getResultUpdates: (followState, { userId }) => updateFollowState(userId, followState),
    getStaleKeys: ({ userId }, { accountId }) => [
      postKeys.feed('following'),
      userKeys.current,
      userKeys.profiles,
      userKeys.followers(userId),
      userKeys.following(accountId),
    ],
  });
}

/** Approves a follow request, or with `isApproved: false` declines it or removes the follower. */
export function useFollowerMutation(): Mutation<{ userId: string; isApproved: boolean }> {
  const { approveFollower, removeFollower } = relationshipRoutes;
  return useOptimisticMutation({
    scope,
    send: ({ userId, isApproved }, apiClient) =>
      apiClient.call(isApproved ? approveFollower : removeFollower, { params: { id: userId } }),
    getOptimisticUpdates: ({ userId, isApproved }, { accountId }) => [
      removeUserRow(userKeys.followRequests, userId),
      removeFollowRequestNotification(userId),
      updateProfile(userId, user => ({ ...user, followerState: isApproved ? 'active' : 'none' })),
      ...(isApproved ? [] : [removeUserRow(userKeys.followers(accountId), userId)]),
    ],
    getStaleKeys: (_variables, { accountId }) => [
      userKeys.current,
      userKeys.profiles,
      userKeys.followers(accountId),
    ],
  });
}

export function useMuteMutation(): Mutation<{ userId: string; isMuted: boolean }> {
  const { muteUser, unmuteUser } = relationshipRoutes;
  return useOptimisticMutation({
    scope,
    send: ({ userId, isMuted }, apiClient) =>
      apiClient.call(isMuted ? muteUser : unmuteUser, { params: { id: userId } }),
    getOptimisticUpdates: ({ userId, isMuted }) => [
      updateProfile(userId, user => ({ ...user, isMuted })),
      isMuted ? removeFromFeeds(userId) : removeUserRow(userKeys.muted, userId),
    ],
    getStaleKeys: ({ isMuted }) => (isMuted ? [userKeys.muted] : [postKeys.feeds]),
  });
}

export function useBlockMutation(): Mutation<{ userId: string; isBlocked: boolean }> {
  const { blockUser, unblockUser } = relationshipRoutes;
  return useOptimisticMutation({
    scope,
    send: ({ userId, isBlocked }, apiClient) =>
      apiClient.call(isBlocked ? blockUser : unblockUser, { params: { id: userId } }),
    getOptimisticUpdates: ({ userId, isBlocked }) =>
      isBlocked ? removeUserContent(userId) : [removeUserRow(userKeys.blocked, userId)],
    // A block applies to every read.
    getStaleKeys: () => [ALL_QUERIES_KEY],
  });
}
