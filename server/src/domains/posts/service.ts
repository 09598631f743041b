import type { Post, PostInput } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Executor, Transaction } from '../../core/database';
import { requireFound } from '../../core/errors';
import { runIdempotentWrite } from '../../core/idempotency';
import type { Viewer } from '../../core/session';
import { assertCanPublish, assertIsAuthor } from '../../policy/authorization';
import { validateText } from '../../policy/textValidation';
import { requireBook } from '../books/lookup';
import { attachPhotos, discardPhotos } from '../media/attachments';
import { enqueueNotification } from '../notifications/enqueue';
import { changeRating } from '../shelves/service';
import { toPost } from './fields';
import { findMentionedUserIds } from './mentions';
import {
  findOwnPost,
  findVisiblePost,
  insertPost,
  markPostDeleted,
  selectVisiblePosts,
  updatePostText,
} from './queries';

/** Throws `not_found` unless the viewer may see the post. */
export async function requireVisiblePost(
  executor: Executor,
  viewer: Viewer,
  postId: string,
): Promise<{ authorId: string; idempotencyKey: string }> {
  return requireFound(await findVisiblePost(executor, { viewerId: viewer.id, postId }));
}

async function readOwnPost(
  executor: Executor,
  viewer: Viewer,
  idempotencyKey: string,
): Promise<Post | undefined> {
  const row = await findOwnPost(executor, { viewerId: viewer.id, idempotencyKey });
  return row && toPost(row);
}

async function notifyMentionedUsers(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  post: { id: string; text: string },
): Promise<void> {
  for (const recipientId of await findMentionedUserIds(transaction, post.text)) {
    await enqueueNotification(context, transaction, {
      type: 'mention',
      actorId: viewer.id,
      recipientId,
      postId: post.id,
    });
  }
}

async function publishPost(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  input: PostInput,
): Promise<Post> {
  assertCanPublish(viewer);
  const { idempotencyKey, bookId, rating, mediaIds = [] } = input;
  const text = validateText(input.text, 'post', 'text');
  const altTexts = input.altTexts?.map((altText, index) =>
    validateText(altText, 'altText', `altTexts.${index}`),
  );

  if (bookId && rating) await changeRating(transaction, { userId: viewer.id, bookId }, rating);
  else if (bookId) await requireBook(transaction, bookId);
  const [, { id }] = await Promise.all([
    context.rateLimiter.consume(transaction, 'posts', viewer.id),
    insertPost(transaction, {
      authorId: viewer.id,
      idempotencyKey,
      kind: rating ? 'review' : 'text',
      text,
      bookId,
    }),
  ]);
  await attachPhotos(transaction, {
    parentType: 'post',
    parentId: id,
    uploaderId: viewer.id,
    mediaIds,
    altTexts,
  });
  await notifyMentionedUsers(context, transaction, viewer, { id, text });
  return requireFound(await readOwnPost(transaction, viewer, idempotencyKey));
}

export function createPost(
  context: ServerContext,
  viewer: Viewer,
  input: PostInput,
): Promise<Post> {
  const { database } = context;
  return runIdempotentWrite({
    write: () =>
      database.runTransaction(transaction => publishPost(context, transaction, viewer, input)),
    findExisting: () => readOwnPost(database, viewer, input.idempotencyKey),
  });
}

export async function getPost(
  { database }: ServerContext,
  viewer: Viewer,
  postId: string,
): Promise<Post> {
  const [row] = await selectVisiblePosts(database, { viewerId: viewer.id, postIds: [postId] });
  return toPost(requireFound(row));
}

export function editPost(
  context: ServerContext,
  viewer: Viewer,
  postId: string,
  input: { text: string },
): Promise<Post> {
  assertCanPublish(viewer);
  return context.database.runTransaction(async transaction => {
    const post = await requireVisiblePost(transaction, viewer, postId);
    assertIsAuthor(viewer, post);
    const text = validateText(input.text, 'post', 'text');
    await context.rateLimiter.consume(transaction, 'edits', viewer.id);
    if (await updatePostText(transaction, { postId, text })) {
      await notifyMentionedUsers(context, transaction, viewer, { id: postId, text });
    }
    return requireFound(await readOwnPost(transaction, viewer, post.idempotencyKey));
  });
}

/** Deleting a review keeps its rating, which belongs to the shelf. */
export function deletePost(
  { database }: ServerContext,
  viewer: Viewer,
  postId: string,
): Promise<Post> {
  return database.runTransaction(async transaction => {
    const post = await requireVisiblePost(transaction, viewer, postId);
    assertIsAuthor(viewer, post);
    await markPostDeleted(transaction, { postId });
    await discardPhotos(transaction, { parentType: 'post', parentId: postId });
    return requireFound(await readOwnPost(transaction, viewer, post.idempotencyKey));
  });
}
