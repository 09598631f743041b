import { randomUUID } from 'node:crypto';
import {
  commentRoutes,
  postRoutes,
  relationshipRoutes,
  userRoutes,
  type CommentInput,
  type PostInput,
  type RouteDefinition,
} from '@derkenar/contract';
import type { TestReader } from './testServer';

export function createPost(author: TestReader, input: Partial<PostInput> = {}) {
  return author.call(postRoutes.createPost, {
    body: { idempotencyKey: randomUUID(), text: 'Bir not', ...input },
  });
}

export function createComment(
  author: TestReader,
  postId: string,
  input: Partial<CommentInput> = {},
) {
  return author.call(commentRoutes.createComment, {
    params: { id: postId },
    body: { idempotencyKey: randomUUID(), text: 'Bir yorum', ...input },
  });
}

export function followUser(follower: TestReader, { id }: { id: string }) {
  return follower.call(relationshipRoutes.followUser, { params: { id } });
}

export function blockUser(blocker: TestReader, { id }: { id: string }) {
  return blocker.call(relationshipRoutes.blockUser, { params: { id } });
}

export function setPrivate(reader: TestReader, isPrivate = true) {
  return reader.call(userRoutes.updateSettings, { body: { isPrivate } });
}

/** Follows `nextCursor` to the last page. `onPage` runs between pages. */
export async function listAllItems(
  reader: TestReader,
  route: RouteDefinition,
  {
    params,
    query,
    onPage,
  }: { params?: object; query?: object; onPage?: () => Promise<unknown> } = {},
) {
  const items = [];
  let cursor: string | null = null;
  do {
    const page = (await reader.send(route, { params, query: { ...query, cursor } })).json();
    items.push(...page.items);
    cursor = page.nextCursor;
    await onPage?.();
  } while (cursor);
  return items;
}
