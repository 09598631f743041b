import { postRoutes, type CommentPolicy, type Post, type PostChange } from '@derkenar/contract';
import { useCallback } from 'react';
import { useAccount } from '../../context/AccountContext';
import { updatePost } from '../../services/cache/postCache';
import { useErrorToast } from '../network/useErrorToast';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';

/** Returns a stable function that queues a like or its removal. */
export function useSetLike(): (postId: string, isLiked: boolean) => void {
  const { outbox } = useAccount();
  const showError = useErrorToast();
  return useCallback(
    (postId, isLiked) => void outbox.addEntry('setLike', { postId, isLiked }).catch(showError),
    [outbox, showError],
  );
}

/** Edits a published post. Await `mutateAsync` to keep the text on screen if it fails. */
export function useEditPostMutation(): Mutation<PostChange & { postId: string }, Post> {
  return useOptimisticMutation({
    scope: 'posts',
    send: ({ postId, ...body }, apiClient) =>
      apiClient.call(postRoutes.editPost, { params: { id: postId }, body }),
    getOptimisticUpdates: ({ postId, text }) => updatePost(postId, post => ({ ...post, text })),
    getResultUpdates: ({ id, text, quotation, spoiler, spoilerPage, editedAt }) =>
      updatePost(id, post => ({ ...post, text, quotation, spoiler, spoilerPage, editedAt })),
  });
}

export function useDeletePostMutation(): Mutation<{ postId: string }, Post> {
  return useOptimisticMutation({
    scope: 'posts',
    send: ({ postId }, apiClient) =>
      apiClient.call(postRoutes.deletePost, { params: { id: postId } }),
    getOptimisticUpdates: ({ postId }) => updatePost(postId, () => null),
  });
}

export function useCommentPolicyMutation(): Mutation<
  { postId: string; commentPolicy: CommentPolicy },
  Post
> {
  return useOptimisticMutation({
    scope: 'posts',
    send: ({ postId, commentPolicy }, apiClient) =>
      apiClient.call(postRoutes.setCommentPolicy, {
        params: { id: postId },
        body: { commentPolicy },
      }),
    getOptimisticUpdates: ({ postId, commentPolicy }) =>
      updatePost(postId, post => ({ ...post, commentPolicy })),
    getResultUpdates: ({ id, commentPolicy, canComment }) =>
      updatePost(id, post => ({ ...post, commentPolicy, canComment })),
  });
}
