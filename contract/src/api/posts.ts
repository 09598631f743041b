import { z } from 'zod';
import { MAX_PHOTOS_PER_POST } from '../limits';
import { bookSummarySchema } from './books';
import { clubReferenceSchema } from './clubs';
import {
  createPageSchema,
  createTextSchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageNumberSchema,
  pageQuerySchema,
  retractionSchema,
  withError,
} from './common';
import { photoSchema } from './media';
import { defineRoutes } from './route';
import { ratingSchema } from './shelfEntry';
import { spoilerFieldsSchema, spoilerInputSchema } from './spoilers';
import { followStateSchema, userPageSchema, userSummarySchema } from './users';

/** The fields that posts and comments share. */
export const authoredItemSchema = spoilerFieldsSchema.extend({
  id: z.string(),
  authorId: z.string().nullable(),
  author: userSummarySchema,
  text: z.string(),
  status: z.enum(['visible', 'hidden', 'deleted']),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  /** For a club admin: the author is blocked. Lists then omit the content; a read by id has it. */
  isBlocked: z.boolean(),

  /** Sent to the author only, so that the app can match the item with its queued write. */
  idempotencyKey: z.string().nullable(),
});

/** Who can comment. `followed` means the readers whom the author follows. */
export const COMMENT_POLICIES = ['everyone', 'followed', 'closed'] as const;
const commentPolicySchema = z.enum(COMMENT_POLICIES);
export type CommentPolicy = z.infer<typeof commentPolicySchema>;

const postKindSchema = z.enum(['text', 'review', 'quotation']);
export type PostKind = z.infer<typeof postKindSchema>;

const postSchema = authoredItemSchema.extend({
  kind: postKindSchema,
  authorFollowState: followStateSchema,
  photoUrls: z.array(z.string()),
  photos: z.array(photoSchema),
  bookId: z.string().nullable(),
  book: bookSummarySchema.nullable(),
  /** For a review, the author's current rating of the book. */
  rating: z.number().nullable(),
  clubId: z.string().nullable(),
  club: clubReferenceSchema.nullable(),
  /** The viewer is an admin of the post's club: they can pin it and remove it or its comments. */
  isClubAdmin: z.boolean(),

  likeCount: z.number(),
  commentCount: z.number(),
  isLiked: z.boolean(),
  isSaved: z.boolean(),
  quotation: z.object({ text: z.string(), page: z.number().nullable() }).nullable(),
  /** It can be shared as an image: it is not club-only, and is the viewer's own or a public account's. */
  isShareable: z.boolean(),
  isAuthorPrivate: z.boolean(),
  commentPolicy: commentPolicySchema,
  /** The comment policy lets the viewer comment. */
  canComment: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;
const postPageSchema = createPageSchema(postSchema);

export const postTextSchema = createTextSchema('post');

const quotationInputSchema = z.object({
  text: createTextSchema('quotation'),
  page: pageNumberSchema.nullish(),
});

const postContentSchema = z.object({
  /** Can be empty beside a quotation. */
  text: createTextSchema('post', { isRequired: false }),
  quotation: quotationInputSchema.nullish(),
  ...spoilerInputSchema.shape,
});

function hasText({ text, quotation }: z.output<typeof postContentSchema>): boolean {
  return Boolean(quotation) || postTextSchema.safeParse(text).success;
}

const TEXT_REQUIRED = { path: ['text'], ...withError('required') };

/** An omitted quotation or spoiler mark stays as it is. */
const postChangeSchema = postContentSchema.refine(hasText, TEXT_REQUIRED);
export type PostChange = z.output<typeof postChangeSchema>;

const postInputSchema = postContentSchema
  .extend({
    idempotencyKey: idempotencyKeySchema,
    mediaIds: z.array(idSchema).max(MAX_PHOTOS_PER_POST, withError('too_many_photos')).optional(),
    /** Alt text for the photo at the same index of `mediaIds`; empty for none. */
    altTexts: z
      .array(createTextSchema('altText', { isRequired: false }))
      .max(MAX_PHOTOS_PER_POST)
      .optional(),
    bookId: idSchema.nullish(),
    /** Makes the post a review, and rates the book. */
    rating: ratingSchema.nullish(),
    /** The audience: one joined club, or the public when omitted. */
    clubId: idSchema.nullish(),
  })
  .refine(hasText, TEXT_REQUIRED)
  .refine(post => !post.quotation || Boolean(post.bookId), {
    path: ['bookId'],
    ...withError('quotation_requires_book'),
  })
  .refine(post => !post.quotation || !post.rating, { path: ['rating'] })
  .refine(post => !post.rating || Boolean(post.bookId), {
    path: ['rating'],
    ...withError('rating_requires_book'),
  });
export type PostInput = z.output<typeof postInputSchema>;

export const postRoutes = defineRoutes({
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post or a review',
    body: postInputSchema,
    response: postSchema,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'Get a post',
    params: idParamsSchema,
    response: postSchema,
  },
  editPost: {
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Edit an own post’s text',
    params: idParamsSchema,
    body: postChangeSchema,
    response: postSchema,
  },
  setCommentPolicy: {
    method: 'PUT',
    path: '/posts/:id/comment-policy',
    summary: 'Limit or close the comments of an own post',
    params: idParamsSchema,
    body: z.object({ commentPolicy: commentPolicySchema }),
    response: postSchema,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete an own post, or remove one as a club admin',
    params: idParamsSchema,
    response: postSchema,
  },
  retractPost: {
    method: 'POST',
    path: '/posts/retract',
    summary: 'Ensure that an idempotency key has no post, now or later',
    body: retractionSchema,
  },
  getFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'List own, followed readers’ and joined clubs’ posts, newest first',
    query: pageQuerySchema,
    response: postPageSchema,
  },
  getExploreFeed: {
    method: 'GET',
    path: '/feed/explore',
    summary: 'List all public posts, newest first',
    query: pageQuerySchema,
    response: postPageSchema,
  },
  listUserPosts: {
    method: 'GET',
    path: '/users/:id/posts',
    summary: 'List a reader’s posts, newest first',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ kind: postKindSchema.optional() }),
    response: postPageSchema,
  },
  listClubPosts: {
    method: 'GET',
    path: '/clubs/:id/posts',
    summary: 'List a club’s posts, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: postPageSchema,
  },
  listBookReviews: {
    method: 'GET',
    path: '/books/:id/reviews',
    summary:
      'List the reviews of every edition of a book: own and followed readers’ first, then newest',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: postPageSchema,
  },
  listBookQuotations: {
    method: 'GET',
    path: '/books/:id/quotations',
    summary: 'List the quotations of every edition of a book',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: postPageSchema,
  },
  listSavedPosts: {
    method: 'GET',
    path: '/me/saved-posts',
    summary: 'List saved posts, latest saved first',
    query: pageQuerySchema,
    response: postPageSchema,
  },
  savePost: {
    method: 'PUT',
    path: '/me/saved-posts/:id',
    summary: 'Save a post',
    params: idParamsSchema,
  },
  unsavePost: {
    method: 'DELETE',
    path: '/me/saved-posts/:id',
    summary: 'Remove a saved post',
    params: idParamsSchema,
  },
  likePost: {
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post',
    params: idParamsSchema,
  },
  unlikePost: {
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Remove a like',
    params: idParamsSchema,
  },
  listPostLikes: {
    method: 'GET',
    path: '/posts/:id/likes',
    summary: 'List who liked a post',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: userPageSchema,
  },
});
