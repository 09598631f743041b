import {
  idSchema,
  type Comment,
  type CommentInput,
  type NotificationType,
  type Page,
} from '@derkenar/contract';
import { z } from 'zod';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { createFieldError, requireFound } from '../../../core/errors';
import { runIdempotentWrite } from '../../../core/idempotency';
import { createPage, decodeCursor } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import {
  assertCanDeleteComment,
  assertCanPublish,
  assertIsAuthor,
} from '../../../policy/authorization';
import { validateText } from '../../../policy/textValidation';
import { enqueueNotification } from '../../notifications/enqueue';
import { findMentionedUserIds } from '../mentions';
import { requireVisiblePost } from '../service';
import {
  findOwnComment,
  findVisibleComment,
  insertComment,
  markCommentDeleted,
  selectCommentPage,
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
    for (const recipientId of recipientIds)
      await enqueueNotification(context, transaction, { ...comment, type, recipientId });
  }
}

async function publishComment(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  postId: string,
  input: CommentInput,
): Promise<Comment> {
  assertCanPublish(viewer);
  const { idempotencyKey } = input;
  const post = await requireVisiblePost(transaction, viewer, postId);
  const parent = input.parentId
    ? requireFound(
        await findVisibleComment(transaction, { viewerId: viewer.id, commentId: input.parentId }),
      )
    : undefined;
  if (parent && parent.postId !== postId)
    throw createFieldError('parentId', { code: 'invalid_value' });
  const text = validateText(input.text, 'comment', 'text');

  await context.rateLimiter.consume(transaction, 'comments', viewer.id);
  const { id } = await insertComment(transaction, {
    postId,
    authorId: viewer.id,
    parentId: parent?.threadId,
    idempotencyKey,
    text,
  });
  await notifyRecipients(context, transaction, { commentId: id, postId, actorId: viewer.id }, [
    ['reply', parent ? [parent.authorId] : []],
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
  await requireVisiblePost(database, viewer, postId);
  const comments = await selectCommentPage(database, {
    viewerId: viewer.id,
    postId,
    afterThreadId,
    afterId,
  });
  return createPage(comments, comment => [comment.parentId ?? comment.id, comment.id]);
}

export function editComment(
  context: ServerContext,
  viewer: Viewer,
  commentId: string,
  input: { text: string },
): Promise<Comment> {
  assertCanPublish(viewer);
  return context.database.runTransaction(async transaction => {
    const comment = requireFound(
      await findVisibleComment(transaction, { viewerId: viewer.id, commentId }),
    );
    assertIsAuthor(viewer, comment);
    const text = validateText(input.text, 'comment', 'text');
    await context.rateLimiter.consume(transaction, 'edits', viewer.id);
    if (await updateCommentText(transaction, { commentId, text })) {
      await notifyRecipients(
        context,
        transaction,
        { commentId, postId: comment.postId, actorId: viewer.id },
        [['mention', await findMentionedUserIds(transaction, text)]],
      );
    }
    return requireFound(
      await findOwnComment(transaction, {
        viewerId: viewer.id,
        idempotencyKey: comment.idempotencyKey,
      }),
    );
  });
}

export async function deleteComment(
  { database }: ServerContext,
  viewer: Viewer,
  commentId: string,
): Promise<void> {
  assertCanDeleteComment(
    viewer,
    requireFound(await findVisibleComment(database, { viewerId: viewer.id, commentId })),
  );
  await markCommentDeleted(database, { commentId });
}
