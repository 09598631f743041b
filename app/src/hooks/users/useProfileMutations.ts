import {
  existingUserSummarySchema,
  userRoutes,
  type CurrentUser,
  type ProfileInput,
  type SettingsInput,
} from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { commitUpdates, type CacheUpdate } from '../../services/cache/cacheUpdate';
import { updateComments } from '../../services/cache/commentCache';
import { updatePosts } from '../../services/cache/postCache';
import { updateCurrentUser, updateProfile, userKeys } from '../../services/cache/userCache';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';

function updateOwnProfile(user: CurrentUser): CacheUpdate[] {
  const author = existingUserSummarySchema.parse(user);
  return [
    updateCurrentUser(() => user),
    updateProfile(user.id, () => user),
    ...updatePosts(post => (post.authorId === user.id ? { ...post, author } : post)),
    updateComments(comment => (comment.authorId === user.id ? { ...comment, author } : comment)),
  ];
}

/** Shows no toast, since the form puts the server's errors beside its fields. */
export function useSaveProfileMutation(): Mutation<ProfileInput, CurrentUser> {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: body => apiClient.call(userRoutes.saveProfile, { body }),
    onSuccess: user => commitUpdates(queryClient, updateOwnProfile(user)),
  });
}

export function useUpdateSettingsMutation(): Mutation<SettingsInput, CurrentUser> {
  return useOptimisticMutation({
    scope: 'settings',
    send: (body, apiClient) => apiClient.call(userRoutes.updateSettings, { body }),
    getOptimisticUpdates: settings => [updateCurrentUser(() => settings)],
    getResultUpdates: updateOwnProfile,
    getStaleKeys: (_settings, { accountId }) => [
      userKeys.followRequests,
      userKeys.followers(accountId),
    ],
  });
}
