import type { Post } from '@derkenar/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useAccount } from '../../context/AccountContext';
import { isNotFoundError } from '../../services/api/errors';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { commentKeys } from '../../services/cache/commentCache';
import { postKeys } from '../../services/cache/postCache';
import { useInboxChangeListener } from '../notifications/useInboxChangeListener';
import { usePostQuery } from '../posts/usePostQueries';
import type { ListQuery } from '../ui/useListPaging';
import { useCommentsQuery, type ThreadComment } from './useCommentsQuery';

export interface ThreadRow {
  id: string;
  /** Null for a parent that is deleted or not visible, whose replies follow. */
  comment: ThreadComment | null;
}

interface PostThread {
  postQuery: UseQueryResult<Post>;
  isPostMissing: boolean;
  /** Refreshes the post too. It has no state of its own while the post is absent. */
  listQuery: ListQuery;
  rows: ThreadRow[];
}

function buildThreadRows(comments: readonly ThreadComment[]): ThreadRow[] {
  const rowsById = new Map<string, ThreadRow>();
  for (const comment of comments) {
    const { id, parentId } = comment;
    if (parentId && !rowsById.has(parentId))
      rowsById.set(parentId, { id: parentId, comment: null });
    rowsById.set(id, { id, comment });
  }
  return [...rowsById.values()];
}

/** Returns a post and its comment rows, loading pages until `linkedCommentId` is among them. */
export function usePostThread(postId: string, linkedCommentId?: string): PostThread {
  const postQuery = usePostQuery(postId);
  const comments = useCommentsQuery(postId);
  const { items, hasNextPage, fetchStatus, isError, fetchNextPage } = comments;
  const hasPost = !!postQuery.data;
  // The reader's drafts outlive the post, so that their text can still be read or deleted.
  const rows = useMemo(
    () => buildThreadRows(items.filter(comment => hasPost || comment.draft)),
    [hasPost, items],
  );

  const isLinkUnresolved = !!linkedCommentId && !items.some(({ id }) => id === linkedCommentId);
  const needsNextPage = isLinkUnresolved && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage, items.length]);

  // The event does not name its post.
  const { queryClient } = useAccount();
  useInboxChangeListener(
    useCallback(
      () => refreshQueries(queryClient, [postKeys.detail(postId), commentKeys.byPost(postId)]),
      [postId, queryClient],
    ),
  );

  function refetch(): Promise<{ isError: boolean }> {
    void postQuery.refetch();
    return comments.refetch();
  }

  return {
    postQuery,
    isPostMissing: isNotFoundError(postQuery.error) || (postQuery.isSuccess && !hasPost),
    listQuery: hasPost
      ? { ...comments, refetch }
      : { isPending: false, isError: false, isFetching: false, isPaused: false, refetch },
    rows,
  };
}
