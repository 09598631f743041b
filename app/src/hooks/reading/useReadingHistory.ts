import { readingRoutes, type Reading, type ReadingDates } from '@derkenar/contract';
import { useAccount } from '../../context/AccountContext';
import { defineUpdate } from '../../services/cache/cacheUpdate';
import { mapItems, type PagedData } from '../../services/cache/pagedData';
import { readingKeys } from '../../services/cache/readingCache';
import { listShelfQueryKeys } from '../../services/cache/shelfCache';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';

export function useReadingsQuery(bookId: string): PagedQuery<Reading> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: readingKeys.history(bookId),
    fetchPage: (query, options) =>
      apiClient.call(readingRoutes.listReadings, { params: { bookId }, query }, options),
  });
}

/** Null `dates` delete the reading. */
export function useReadingMutation(): Mutation<{
  bookId: string;
  id: string;
  dates: ReadingDates | null;
}> {
  return useOptimisticMutation({
    scope: 'readings',
    send: ({ dates, ...params }, apiClient) =>
      dates
        ? apiClient.call(readingRoutes.updateReading, { params, body: dates })
        : apiClient.call(readingRoutes.removeReading, { params }),
    getOptimisticUpdates: ({ bookId, id, dates }) => [
      defineUpdate<PagedData<Reading>>(readingKeys.history(bookId), data =>
        mapItems(data, reading =>
          reading.id === id ? dates && { ...reading, ...dates } : reading,
        ),
      ),
    ],
    getStaleKeys: ({ bookId }, { accountId }) => listShelfQueryKeys(accountId, bookId),
  });
}
