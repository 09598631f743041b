import {
  idSchema,
  type Comment,
  type CommentEdit,
  type CommentInput,
  type NotificationType,
  type Page,
} from '@derkenar/contract';
import { z } from 'zod';
import type { ServerContext } from '../../../core/context';
import type { Executor, Transaction } from '../../../core/database';
import { createFieldError, RequestError, requireFound } from '../../../core/errors';
import { runIdempotentWrite } from '../../../core/idempotency';
import { createPage, decodeCursor } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { assertCanComment, assertCanDelete, assertIsAuthor } from '../../../policy/authorization';
import { requirePostAccess, requireVisiblePost, type PostAccess } from '../../../policy/postAccess';
import { createTextValidator } from '../../../policy/textValidation';
import { hasSpoilerInput, resolveSpoilerMark } from '../../books/spoilers';
import { enqueueNotifications } from '../../notifications/enqueue';
import { findMentionedUserIds } from '../../users/mentions';
import {
  findComment,
  findOwnComment,
  insertComment,
  markCommentDeleted,
  reserveCommentKey,
  selectCommentPage,
  updateCommentSpoiler,
  updateCommentText,
} from './queries';

const cursorSchema = z.tuple([idSchema, idSchema]);

interface StoredComment {
  commentId: string;
  postId: string;
  actorId: string;
}

/** A reader gets one notification for a comment: the first type in `recipients` that they allow. */
async function notifyRecipients(
  context: ServerContext,
  transaction: Transaction,
  comment: StoredComment,
  recipients: [NotificationType, string[]][],
): Promise<void> {
  for (const [type, recipientIds] of recipients) {
    await enqueueNotifications(context, transaction, recipientIds, { ...comment, type });
  }
}

/** Throws `not_found` unless the viewer may see the comment and its post, or manages them. */
async function requireComment(
  executor: Executor,
  viewer: Viewer,
  commentId: string,
): Promise<Comment & { post: PostAccess }> {
  const comment = requireFound(await findComment(executor, { viewerId: viewer.id, commentId }));
  const post = await requirePostAccess(executor, viewer, comment.postId);
  if (comment.isBlocked && !post.isClubAdmin) throw new RequestError('not_found');
  return { ...comment, post };
}

export function getComment(
  { database }: ServerContext,
  viewer: Viewer,
  commentId: string,
): Promise<Comment> {
  return requireComment(database, viewer, commentId);
}

async function publishComment(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  postId: string,
  input: CommentInput,
): Promise<Comment> {
  const { idempotencyKey } = input;
  const post = await requireVisiblePost(transaction, viewer, postId);
  assertCanComment(viewer, post);
  const parent = input.parentId
    ? await requireComment(transaction, viewer, input.parentId)
    : undefined;
  if (parent?.isBlocked) throw new RequestError('not_found');
  if (parent && parent.postId !== postId)
    throw createFieldError('parentId', { code: 'invalid_value' });
  const { validate, recordFlag } = createTextValidator(context, transaction, post.bookId);
  const text = await validate(input.text, 'comment', 'text');

  await context.rateLimiter.consume(transaction, 'comments', viewer.id);
  const { id } = await insertComment(transaction, {
    ...(await resolveSpoilerMark(transaction, viewer, input, post.bookId)),
    postId,
    authorId: viewer.id,
    parentId: parent?.parentId ?? parent?.id,
    idempotencyKey,
    text,
  });
  await recordFlag({ targetType: 'comment', targetId: id });
  await notifyRecipients(context, transaction, { commentId: id, postId, actorId: viewer.id }, [
    ['reply', parent?.authorId ? [parent.authorId] : []],
    ['mention', await findMentionedUserIds(transaction, text)],
    ['comment', [post.authorId]],
  ]);
  return requireFound(await findOwnComment(transaction, { viewerId: viewer.id, idempotencyKey }));
}

export function createComment(
  context: ServerContext,
  viewer: Viewer,
  postId: string,
  input: CommentInput,
): Promise<Comment> {
  const { database } = context;
  return runIdempotentWrite({
    write: () =>
      database.runTransaction(transaction =>
        publishComment(context, transaction, viewer, postId, input),
      ),
    findExisting: () =>
      findOwnComment(database, { viewerId: viewer.id, idempotencyKey: input.idempotencyKey }),
  });
}

export async function listComments(
  { database }: ServerContext,
  viewer: Viewer,
  postId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  const [afterThreadId, afterId] = decodeCursor(cursor, cursorSchema) ?? ['0', '0'];
  const { isClubAdmin } = await requirePostAccess(database, viewer, postId);
  const comments = await selectCommentPage(database, {
    viewerId: viewer.id,
    postId,
    isClubAdmin,
    afterThreadId,
    afterId,
  });
  const items = comments.map(comment => (comment.isBlocked ? { ...comment, text: '' } : comment));
  return createPage(items, comment => [comment.parentId ?? comment.id, comment.id]);
}

export function editComment(
  context: ServerContext,
  viewer: Viewer,
  commentId: string,
  input: CommentEdit,
): Promise<Comment> {
  return context.database.runTransaction(async transaction => {
    const comment = await requireComment(transaction, viewer, commentId);
    assertIsAuthor(viewer, comment);
    assertCanComment(viewer, comment.post);
    const { validate, recordFlag } = createTextValidator(context, transaction, comment.post.bookId);
    const text = await validate(input.text, 'comment', 'text');
    await context.rateLimiter.consume(transaction, 'edits', viewer.id);
    if (hasSpoilerInput(input)) {
      const mark = await resolveSpoilerMark(transaction, viewer, input, comment.post.bookId);
      await updateCommentSpoiler(transaction, { commentId, ...mark });
    }
    if (await updateCommentText(transaction, { commentId, text })) {
      await recordFlag({ targetType: 'comment', targetId: commentId });
      await notifyRecipients(
        context,
        transaction,
        { commentId, postId: comment.postId, actorId: viewer.id },
        [['mention', await findMentionedUserIds(transaction, text)]],
      );
    }
    return requireComment(transaction, viewer, commentId);
  });
}

export async function deleteComment(
  { database }: ServerContext,
  viewer: Viewer,
  commentId: string,
): Promise<void> {
  const { authorId, post } = await requireComment(database, viewer, commentId);
  assertCanDelete(viewer, { authorId, postAuthorId: post.authorId, isClubAdmin: post.isClubAdmin });
  await markCommentDeleted(database, { commentId });
}

export function retractComment(
  { database, rateLimiter }: ServerContext,
  viewer: Viewer,
  postId: string,
  idempotencyKey: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await rateLimiter.consume(transaction, 'edits', viewer.id);
    const comment = await reserveCommentKey(transaction, {
      postId,
      authorId: viewer.id,
      idempotencyKey,
    });
    if (comment) await markCommentDeleted(transaction, { commentId: comment.id });
  });
}
