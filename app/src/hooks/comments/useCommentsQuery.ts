import { commentRoutes, type Comment, type Page } from '@derkenar/contract';
import { useMemo } from 'react';
import { useAccount } from '../../context/AccountContext';
import { commentKeys, insertInThread } from '../../services/cache/commentCache';
import { toSpoilerFields } from '../../services/spoilerMark';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { useDrafts, type DraftState } from '../outbox/useDrafts';
import { useCurrentUser } from '../users/useCurrentUser';

/** A comment with `draft` is still in the outbox, and cannot be replied to. */
export type ThreadComment = Comment & { draft?: DraftState };

/** Returns a post's comments with the reader's drafts in position, also when the fetch fails. */
export function useCommentsQuery(postId: string): PagedQuery<ThreadComment, Page<Comment>> {
  const { apiClient } = useAccount();
  const author = useCurrentUser();
  const drafts = useDrafts('createComment');
  const query = usePagedQuery({
    queryKey: commentKeys.byPost(postId),
    fetchPage: (page, options) =>
      apiClient.call(commentRoutes.listComments, { params: { id: postId }, query: page }, options),
    // A notification can open a thread that was fetched moments before the new comment.
    refetchOnMount: 'always',
  });
  const items = useMemo(
    () =>
      drafts
        .filter(({ payload }) => payload.postId === postId)
        .map(({ payload, createdAt, ...draft }): ThreadComment => ({
          ...payload,
          ...toSpoilerFields(payload.spoilerMark),
          id: draft.entryId,
          authorId: author.id,
          author,
          status: 'visible',
          createdAt,
          editedAt: null,
          idempotencyKey: null,
          isBlocked: false,
          draft,
        }))
        .reduce<ThreadComment[]>(insertInThread, query.items),
    [author, drafts, postId, query.items],
  );
  return { ...query, items };
}
