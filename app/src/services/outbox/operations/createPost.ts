import {
  bookSummarySchema,
  postRoutes,
  postTextSchema,
  ratingSchema,
  shelfEntrySchema,
  type CurrentUser,
  type Post,
} from '@derkenar/contract';
import { z } from 'zod';
import { ApiError } from '../../api/errors';
import type { CacheContext, CacheUpdate } from '../../cache/cacheUpdate';
import { insertPost, postKeys, updatePostLists } from '../../cache/postCache';
import { listShelfQueryKeys } from '../../cache/shelfCache';
import { userKeys } from '../../cache/userCache';
import { defineOperation, RETRACTED_TEXT, type Entry, type SendContext } from '../operation';
import { setRating } from './setRating';

const payloadSchema = z.object({
  text: postTextSchema,
  photos: z.array(
    z.object({
      path: z.string(),
      width: z.number(),
      height: z.number(),
      altText: z.string(),
      /** Set once the photo is uploaded. */
      mediaId: z.string().nullable(),
    }),
  ),
  book: bookSummarySchema.nullable(),
  rating: ratingSchema.nullable(),
  previousEntry: shelfEntrySchema.nullable(),
});
type Payload = z.infer<typeof payloadSchema>;

/** Uploads the photos that have no media id, and returns every photo's id. */
async function uploadPhotos(payload: Payload, context: SendContext<Payload>): Promise<string[]> {
  let { photos } = payload;
  for (const [index, photo] of payload.photos.entries()) {
    if (photo.mediaId) continue;
    const mediaId = await context.uploadFile(photo.path, fraction =>
      context.reportProgress((index + fraction) / payload.photos.length),
    );
    photos = photos.map(item => (item === photo ? { ...photo, mediaId } : item));
    await context.savePayload({ ...payload, photos });
  }
  return photos.flatMap(photo => photo.mediaId ?? []);
}

async function publishPost(entry: Entry<Payload>, context: SendContext<Payload>): Promise<Post> {
  const { payload, idempotencyKey } = entry;
  const { text, photos, book, rating } = payload;
  const mediaIds = await uploadPhotos(payload, context);
  const altTexts = photos.map(photo => photo.altText);
  await context.markMayBeStored();
  try {
    return await context.apiClient.call(postRoutes.createPost, {
      body: { idempotencyKey, text, mediaIds, altTexts, bookId: book?.id, rating },
    });
  } catch (error) {
    // The server purges unattached uploads, so ids from an earlier attempt can have expired.
    const isPurged = error instanceof ApiError && error.code === 'photo_unavailable';
    if (!isPurged || !photos.some(photo => photo.mediaId)) throw error;
    const resetPayload = { ...payload, photos: photos.map(photo => ({ ...photo, mediaId: null })) };
    await context.savePayload(resetPayload);
    return publishPost({ ...entry, payload: resetPayload }, context);
  }
}

/** Serializes what `PATCH /posts/:id` cannot change. */
function serializeAttachments({ photos, book, rating }: Payload): string {
  return JSON.stringify([book?.id, rating, photos.map(photo => [photo.path, photo.altText])]);
}

function getRatingUpdates(entry: Entry<Payload>, context: CacheContext): CacheUpdate[] {
  const { book, rating, previousEntry } = entry.payload;
  if (!book || !rating) return [];
  return setRating.getOptimisticUpdates(
    { ...entry, payload: { book, rating, previousEntry } },
    context,
  );
}

function insertOwnPost(post: Post, { queryClient, accountId }: CacheContext): CacheUpdate[] {
  // A replay returns the post even if it has been deleted since.
  if (post.status === 'deleted') return [];
  const isPrivate = queryClient.getQueryData<CurrentUser>(userKeys.current)?.isPrivate;
  return [
    isPrivate ? postKeys.feed('following') : postKeys.feeds,
    postKeys.byUserAndKind(accountId, 'all'),
    postKeys.byUserAndKind(accountId, post.kind),
    ...(post.kind === 'review' && post.bookId ? [postKeys.bookReviews(post.bookId)] : []),
  ].map(queryKey => insertPost(queryKey, post));
}

export const createPost = defineOperation({
  payloadSchema,
  // A review rates its book, so it orders with that book's shelf changes.
  getOrderingKey: ({ book, rating }) => (book && rating ? `book:${book.id}` : null),
  listFilePaths: ({ photos }) => photos.map(photo => photo.path),
  send: async (entry, context) => {
    const post = await publishPost(entry, context);
    const { text } = entry.payload;
    if (!entry.isAmended || post.text === text) return post;
    return context.apiClient.call(postRoutes.editPost, { params: { id: post.id }, body: { text } });
  },
  draft: {
    canAmend: (oldPayload, newPayload) =>
      serializeAttachments(oldPayload) === serializeAttachments(newPayload),
    removeStoredCopy: key => updatePostLists(post => (post.idempotencyKey === key ? null : post)),
    retract: async (idempotencyKey, _payload, apiClient) => {
      const body = { idempotencyKey, text: RETRACTED_TEXT };
      const { id } = await apiClient.call(postRoutes.createPost, { body });
      await apiClient.call(postRoutes.deletePost, { params: { id } });
    },
  },
  getOptimisticUpdates: getRatingUpdates,
  getResultUpdates: (post, entry, context) => [
    ...insertOwnPost(post, context),
    ...getRatingUpdates(entry, context),
  ],
  getStaleKeys: ({ book, rating }, { accountId }) =>
    book && rating ? [postKeys.reviews, ...listShelfQueryKeys(accountId, book.id)] : [],
});
