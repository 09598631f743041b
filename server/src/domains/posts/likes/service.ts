import type { Page, UserListItem } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { readPage } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { assertCanPublish, assertClubOpen } from '../../../policy/authorization';
import { requireVisiblePost } from '../../../policy/postAccess';
import { enqueueNotification, withdrawNotification } from '../../notifications/enqueue';
import { deleteLike, insertLike, selectLikePage } from './queries';

async function storeLike(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  postId: string,
): Promise<void> {
  const likedPost = await insertLike(transaction, { userId: viewer.id, postId });
  if (!likedPost) return;
  await enqueueNotification(context, transaction, {
    type: 'like',
    actorId: viewer.id,
    recipientId: likedPost.authorId,
    postId,
  });
}

export function likePost(context: ServerContext, viewer: Viewer, postId: string): Promise<void> {
  assertCanPublish(viewer);
  return context.database.runTransaction(async transaction => {
    // A refusal rolls the like back. In this order the database always has a statement waiting.
    const [, post] = await Promise.all([
      storeLike(context, transaction, viewer, postId),
      requireVisiblePost(transaction, viewer, postId),
    ]);
    assertClubOpen(post);
  });
}

export function unlikePost(context: ServerContext, viewer: Viewer, postId: string): Promise<void> {
  return context.database.runTransaction(async transaction => {
    const { authorId } = await requireVisiblePost(transaction, viewer, postId);
    if (!(await deleteLike(transaction, { userId: viewer.id, postId }))) return;
    await withdrawNotification(context, transaction, {
      type: 'like',
      actorId: viewer.id,
      recipientId: authorId,
      postId,
    });
  });
}

export async function listPostLikes(
  { database }: ServerContext,
  viewer: Viewer,
  postId: string,
  cursor: string | undefined,
): Promise<Page<UserListItem>> {
  await requireVisiblePost(database, viewer, postId);
  return readPage(cursor, beforeId =>
    selectLikePage(database, { viewerId: viewer.id, postId, beforeId }),
  );
}
