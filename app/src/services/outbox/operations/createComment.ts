import { commentRoutes, commentTextSchema } from '@derkenar/contract';
import { z } from 'zod';
import { insertComment, updateComments } from '../../cache/commentCache';
import { postKeys, updateCommentCount, updatePost } from '../../cache/postCache';
import { isSameMark, spoilerMarkSchema, toSpoilerInput } from '../../spoilerMark';
import { defineOperation } from '../operation';

export const createComment = defineOperation({
  payloadSchema: z.object({
    postId: z.string(),
    /** The top-level comment of a reply. */
    parentId: z.string().nullable(),
    text: commentTextSchema,
    spoilerMark: spoilerMarkSchema.nullish(),
  }),
  getOrderingKey: ({ postId }) => `post:${postId}`,
  send: async ({ payload, idempotencyKey, isAmended }, { apiClient, markMayBeStored }) => {
    const { postId, parentId, text } = payload;
    await markMayBeStored();
    const comment = await apiClient.call(commentRoutes.createComment, {
      params: { id: postId },
      body: { idempotencyKey, text, parentId, ...toSpoilerInput(payload.spoilerMark) },
    });
    if (!isAmended || comment.text === text) return comment;
    return apiClient.call(commentRoutes.editComment, {
      params: { id: comment.id },
      body: { text },
    });
  },
  draft: {
    canAmend: (oldPayload, { spoilerMark }) => isSameMark(oldPayload.spoilerMark, spoilerMark),
    removeStoredCopy: key =>
      updateComments(comment => (comment.idempotencyKey === key ? null : comment)),
    retract: (idempotencyKey, { postId }, apiClient) =>
      apiClient.call(commentRoutes.retractComment, {
        params: { id: postId },
        body: { idempotencyKey },
      }),
  },
  getOptimisticUpdates: ({ payload }) =>
    updatePost(payload.postId, post => ({ ...post, commentCount: post.commentCount + 1 })),
  // A replay returns the comment even if it has been deleted since.
  getResultUpdates: (comment, _entry, { queryClient }) =>
    comment.status === 'deleted'
      ? []
      : [insertComment(comment), ...updateCommentCount(queryClient, comment.postId, 1)],
  getStaleKeys: ({ postId }) => [postKeys.detail(postId)],
});
