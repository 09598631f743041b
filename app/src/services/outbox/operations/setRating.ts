import { bookSummarySchema, ratingSchema, shelfEntrySchema, shelfRoutes } from '@derkenar/contract';
import { z } from 'zod';
import { listShelfQueryKeys, updateShelfEntry } from '../../cache/shelfCache';
import { defineOperation } from '../operation';

export const setRating = defineOperation({
  payloadSchema: z.object({
    book: bookSummarySchema,
    previousEntry: shelfEntrySchema.nullable(),
    /** Null removes the rating. */
    rating: ratingSchema.nullable(),
  }),
  getOrderingKey: ({ book }) => `book:${book.id}`,
  send: async ({ payload: { book, rating } }, { apiClient }) => {
    const params = { id: book.id };
    if (rating) await apiClient.call(shelfRoutes.rateBook, { params, body: { rating } });
    else await apiClient.call(shelfRoutes.removeRating, { params });
  },
  getOptimisticUpdates: ({ payload: { rating, ...target }, createdAt }, context) =>
    updateShelfEntry(context, {
      ...target,
      patch: { rating, updatedAt: createdAt, ...(rating !== null && { shelf: 'read' }) },
    }),
  getStaleKeys: ({ book }, { accountId }) => listShelfQueryKeys(accountId, book.id),
});
