import { postRoutes } from '@derkenar/contract';
import { z } from 'zod';
import { findCachedPost, insertSavedPost, postKeys, updatePost } from '../../cache/postCache';
import { defineOperation } from '../operation';

export const setSaved = defineOperation({
  payloadSchema: z.object({ postId: z.string(), isSaved: z.boolean() }),
  getOrderingKey: ({ postId }) => `post:${postId}`,
  send: ({ payload: { postId, isSaved } }, { apiClient }) =>
    apiClient.call(isSaved ? postRoutes.savePost : postRoutes.unsavePost, {
      params: { id: postId },
    }),
  getOptimisticUpdates: ({ payload: { postId, isSaved } }, { queryClient }) => {
    const cachedPost = isSaved && findCachedPost(queryClient, postId);
    return [
      ...(cachedPost ? [insertSavedPost({ ...cachedPost, isSaved })] : []),
      ...updatePost(postId, post => ({ ...post, isSaved })),
    ];
  },
  getStaleKeys: () => [postKeys.saved],
});
