import {
  bookSummarySchema,
  clubReferenceSchema,
  createTextSchema,
  pageNumberSchema,
  postRoutes,
  ratingSchema,
  shelfEntrySchema,
  type CurrentUser,
  type Post,
} from '@derkenar/contract';
import { z } from 'zod';
import type { CacheContext, CacheUpdate } from '../../cache/cacheUpdate';
import { insertPost, postKeys, updatePostLists } from '../../cache/postCache';
import { listShelfQueryKeys } from '../../cache/shelfCache';
import { userKeys } from '../../cache/userCache';
import { spoilerMarkSchema, toSpoilerInput } from '../../spoilerMark';
import { defineOperation, type Entry, type SendContext } from '../operation';
import { queuedPhotosSchema, sendWithPhotos } from './queuedPhotos';
import { setRating } from './setRating';

const payloadSchema = z.object({
  /** Can be empty beside a quotation. */
  text: createTextSchema('post', { isRequired: false }),
  quotation: z
    .object({ text: createTextSchema('quotation'), page: pageNumberSchema.nullable() })
    .nullish(),
  spoilerMark: spoilerMarkSchema.nullish(),
  photos: queuedPhotosSchema,
  book: bookSummarySchema.nullable(),
  rating: ratingSchema.nullable(),
  previousEntry: shelfEntrySchema.nullable(),
  /** The audience, unless the post is public. */
  club: clubReferenceSchema.nullish(),
});
type Payload = z.infer<typeof payloadSchema>;

function publishPost(entry: Entry<Payload>, context: SendContext<Payload>): Promise<Post> {
  const { payload, idempotencyKey } = entry;
  const { text, photos, book, rating } = payload;
  const altTexts = photos.map(photo => photo.altText);
  return sendWithPhotos(payload, context, mediaIds =>
    context.apiClient.call(postRoutes.createPost, {
      body: {
        idempotencyKey,
        text,
        mediaIds,
        altTexts,
        bookId: book?.id,
        rating,
        clubId: payload.club?.id,
        quotation: payload.quotation ?? undefined,
        ...toSpoilerInput(payload.spoilerMark),
      },
    }),
  );
}

/** Serializes everything but the text, which alone is amended in place. */
function serializeAttachments({
  photos,
  book,
  rating,
  club,
  quotation,
  spoilerMark,
}: Payload): string {
  return JSON.stringify([
    club?.id,
    book?.id,
    rating,
    quotation,
    spoilerMark,
    photos.map(photo => [photo.path, photo.altText]),
  ]);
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
  if (post.clubId) {
    return [postKeys.feed('following'), postKeys.byClub(post.clubId)].map(queryKey =>
      insertPost(queryKey, post),
    );
  }
  const isPrivate = queryClient.getQueryData<CurrentUser>(userKeys.current)?.isPrivate;
  return [
    isPrivate ? postKeys.feed('following') : postKeys.feeds,
    postKeys.byUserAndKind(accountId, 'all'),
    postKeys.byUserAndKind(accountId, post.kind),
    ...(post.kind === 'review' && post.bookId ? [postKeys.bookReviews(post.bookId)] : []),
    ...(post.kind === 'quotation' && post.bookId ? [postKeys.bookQuotations(post.bookId)] : []),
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
    retract: (idempotencyKey, _payload, apiClient) =>
      apiClient.call(postRoutes.retractPost, { body: { idempotencyKey } }),
  },
  getOptimisticUpdates: getRatingUpdates,
  getResultUpdates: (post, entry, context) => [
    ...insertOwnPost(post, context),
    ...getRatingUpdates(entry, context),
  ],
  getStaleKeys: ({ book, rating, quotation }, { accountId }) => {
    if (quotation) return [postKeys.quotations];
    return book && rating ? [postKeys.reviews, ...listShelfQueryKeys(accountId, book.id)] : [];
  },
});
