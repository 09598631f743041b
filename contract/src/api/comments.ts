import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  retractionSchema,
} from './common';
import { authoredItemSchema } from './posts';
import { defineRoutes } from './route';
import { spoilerInputSchema } from './spoilers';

const commentSchema = authoredItemSchema.extend({
  postId: z.string(),
  /** The top-level comment of a reply. It is absent from the list when deleted or not visible. */
  parentId: z.string().nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

export const commentTextSchema = createTextSchema('comment');

const commentInputSchema = spoilerInputSchema.extend({
  idempotencyKey: idempotencyKeySchema,
  text: commentTextSchema,
  /** The comment answered. A reply to a reply joins the same top-level comment. */
  parentId: idSchema.nullish(),
});
export type CommentInput = z.output<typeof commentInputSchema>;

/** An omitted mark stays as it is. */
const commentEditSchema = spoilerInputSchema.extend({ text: commentTextSchema });
export type CommentEdit = z.output<typeof commentEditSchema>;

export const commentRoutes = defineRoutes({
  createComment: {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post, or reply',
    params: idParamsSchema,
    body: commentInputSchema,
    response: commentSchema,
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: 'List comments, oldest first, each followed by its replies',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  },
  getComment: {
    method: 'GET',
    path: '/comments/:id',
    summary: 'Get a comment',
    params: idParamsSchema,
    response: commentSchema,
  },
  editComment: {
    method: 'PATCH',
    path: '/comments/:id',
    summary: 'Edit an own comment',
    params: idParamsSchema,
    body: commentEditSchema,
    response: commentSchema,
  },
  retractComment: {
    method: 'POST',
    path: '/posts/:id/comments/retract',
    summary: 'Ensure that an idempotency key has no comment, now or later',
    params: idParamsSchema,
    body: retractionSchema,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete an own comment, one on an own post, or one as a club admin',
    params: idParamsSchema,
  },
});
