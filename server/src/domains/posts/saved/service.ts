import type { Page, Post } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { readPage } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { requireVisiblePost } from '../../../policy/postAccess';
import { toPost } from '../fields';
import { deleteSavedPost, insertSavedPost, selectSavedPostPage } from './queries';

export async function savePost(
  { database }: ServerContext,
  viewer: Viewer,
  postId: string,
): Promise<void> {
  await requireVisiblePost(database, viewer, postId);
  await insertSavedPost(database, { userId: viewer.id, postId });
}

export async function unsavePost(
  { database }: ServerContext,
  viewer: Viewer,
  postId: string,
): Promise<void> {
  await deleteSavedPost(database, { userId: viewer.id, postId });
}

export async function listSavedPosts(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const { items, nextCursor } = await readPage(cursor, beforeId =>
    selectSavedPostPage(database, { viewerId: viewer.id, beforeId }),
  );
  return { items: items.map(toPost), nextCursor };
}
