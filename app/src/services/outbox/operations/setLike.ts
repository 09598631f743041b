import { postRoutes } from '@derkenar/contract';
import { z } from 'zod';
import { updatePost } from '../../cache/postCache';
import { userKeys } from '../../cache/userCache';
import { defineOperation } from '../operation';

export const setLike = defineOperation({
  payloadSchema: z.object({ postId: z.string(), isLiked: z.boolean() }),
  getOrderingKey: ({ postId }) => `post:${postId}`,
  send: ({ payload: { postId, isLiked } }, { apiClient }) =>
    apiClient.call(isLiked ? postRoutes.likePost : postRoutes.unlikePost, {
      params: { id: postId },
    }),
  getOptimisticUpdates: ({ payload: { postId, isLiked } }) =>
    updatePost(postId, post => ({
      ...post,
      isLiked,
      likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked),
    })),
  getStaleKeys: ({ postId }) => [userKeys.postLikes(postId)],
});
