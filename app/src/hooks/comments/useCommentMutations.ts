import { commentRoutes, type Comment, type CommentEdit } from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount } from '../../context/AccountContext';
import type { CacheUpdate } from '../../services/cache/cacheUpdate';
import { updateComments } from '../../services/cache/commentCache';
import { postKeys, updateCommentCount } from '../../services/cache/postCache';
import type { SpoilerMark } from '../../services/spoilerMark';
import { useErrorToast } from '../network/useErrorToast';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';

interface CommentDraft {
  postId: string;
  text: string;
  /** The published comment or reply being answered. */
  replyTo?: Pick<Comment, 'id' | 'parentId'> | null;
  spoilerMark?: SpoilerMark | null;
}

/**
 * Returns a function that queues a comment, or with `entryId` replaces a draft's text and mark. It resolves
 * once the comment is stored on the device. If it rejects, keep the text and show the error.
 */
export function useSubmitComment(): (draft: CommentDraft, entryId?: string) => Promise<void> {
  const { outbox } = useAccount();
  return useCallback(
    async ({ postId, text, replyTo, spoilerMark }, entryId) => {
      const parentId = replyTo?.parentId ?? replyTo?.id ?? null;
      if (entryId)
        await outbox.editEntry('createComment', entryId, old => ({ ...old, text, spoilerMark }));
      else await outbox.addEntry('createComment', { postId, parentId, text, spoilerMark });
    },
    [outbox],
  );
}

function patchComment(commentId: string, fields: Partial<Comment>): CacheUpdate[] {
  return [
    updateComments(comment => (comment.id === commentId ? { ...comment, ...fields } : comment)),
  ];
}

/** Edits a published comment. Await `mutateAsync` to keep the text on screen if it fails. */
export function useEditCommentMutation(): Mutation<CommentEdit & { commentId: string }, Comment> {
  return useOptimisticMutation({
    scope: 'comments',
    send: ({ commentId, ...body }, apiClient) =>
      apiClient.call(commentRoutes.editComment, { params: { id: commentId }, body }),
    getOptimisticUpdates: ({ commentId, text }) => patchComment(commentId, { text }),
    getResultUpdates: comment => patchComment(comment.id, comment),
  });
}

export function useDeleteCommentMutation(): Mutation<{ postId: string; commentId: string }> {
  return useOptimisticMutation({
    scope: 'comments',
    send: ({ commentId }, apiClient) =>
      apiClient.call(commentRoutes.deleteComment, { params: { id: commentId } }),
    getOptimisticUpdates: ({ postId, commentId }, { queryClient }) => [
      updateComments(comment => (comment.id === commentId ? null : comment)),
      ...updateCommentCount(queryClient, postId, -1),
    ],
    getStaleKeys: ({ postId }) => [postKeys.detail(postId)],
  });
}

/** Fetches a blocked member's comment with its content, which stays out of the cache. */
export function useOpenCommentMutation(): Mutation<string, Comment> {
  const { apiClient } = useAccount();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (id: string) => apiClient.call(commentRoutes.getComment, { params: { id } }),
    onError: (error: Error) => showError(error),
  });
}
