import type { Comment } from '@derkenar/contract';
import { defineUpdate, type CacheUpdate } from './cacheUpdate';
import { listItems, mapItems, updatePage, type PagedData } from './pagedData';

export const commentKeys = {
  lists: ['comments'] as const,
  byPost: (postId: string) => ['comments', postId] as const,
};

/** Maps every cached comment. A comment that maps to null is removed. */
export function updateComments(mapComment: (comment: Comment) => Comment | null): CacheUpdate {
  return defineUpdate<PagedData<Comment>>(commentKeys.lists, data => mapItems(data, mapComment));
}

function findThreadEndIndex(comments: Comment[], { parentId }: Comment): number {
  if (parentId === null) return -1;
  return comments.findLastIndex(item => item.id === parentId || item.parentId === parentId);
}

/** Inserts a reply after the last comment of its thread, and any other comment at the end. */
export function insertInThread<Item extends Comment>(comments: Item[], comment: Item): Item[] {
  const index = findThreadEndIndex(comments, comment) + 1 || comments.length;
  return [...comments.slice(0, index), comment, ...comments.slice(index)];
}

export function insertComment(comment: Comment): CacheUpdate {
  return defineUpdate<PagedData<Comment>>(commentKeys.byPost(comment.postId), data => {
    if (listItems(data).some(item => item.id === comment.id)) {
      return mapItems(data, item => (item.id === comment.id ? comment : item));
    }
    const pageIndex = data.pages.findLastIndex(
      page => findThreadEndIndex(page.items, comment) >= 0,
    );
    return updatePage(data, pageIndex < 0 ? data.pages.length - 1 : pageIndex, items =>
      insertInThread(items, comment),
    );
  });
}
