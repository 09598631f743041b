import { bookSummarySchema, shelfEntrySchema, shelfRoutes } from '@derkenar/contract';
import { z } from 'zod';
import { listShelfQueryKeys, updateShelfEntry } from '../../cache/shelfCache';
import { defineOperation } from '../operation';

export const setShelf = defineOperation({
  payloadSchema: z.object({
    book: bookSummarySchema,
    previousEntry: shelfEntrySchema.nullable(),
    /** Null removes the book from the shelves. */
    change: shelfRoutes.saveShelfItem.body.nullable(),
  }),
  getOrderingKey: ({ book }) => `book:${book.id}`,
  send: async ({ payload: { book, change } }, { apiClient }) => {
    const params = { bookId: book.id };
    if (change) await apiClient.call(shelfRoutes.saveShelfItem, { params, body: change });
    else await apiClient.call(shelfRoutes.removeShelfItem, { params });
  },
  getOptimisticUpdates: ({ payload, createdAt }, context) =>
    updateShelfEntry(context, {
      ...payload,
      patch: payload.change && { ...payload.change, updatedAt: createdAt },
    }),
  getStaleKeys: ({ book }, { accountId }) => listShelfQueryKeys(accountId, book.id),
});
