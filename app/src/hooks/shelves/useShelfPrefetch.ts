import { shelfRoutes, shelfSchema, type ShelfPage } from '@derkenar/contract';
import { useEffect } from 'react';
import { useAccount } from '../../context/AccountContext';
import { shelfKeys } from '../../services/cache/shelfCache';
import { useIsOffline } from '../network/useIsOffline';
import { PERSISTED_PAGE_COUNT } from './useShelfQuery';

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** Caches the own shelves, so that My library works offline before its first visit. */
export function useShelfPrefetch(): void {
  const { accountId, apiClient, queryClient } = useAccount();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return;
    for (const shelf of shelfSchema.options) {
      const filter = { shelf, sort: 'updatedAt' } as const;
      void queryClient.prefetchInfiniteQuery({
        queryKey: shelfKeys.list(accountId, filter),
        queryFn: ({ pageParam, signal }) =>
          apiClient.call(
            shelfRoutes.listShelf,
            { query: { ...filter, cursor: pageParam ?? undefined } },
            { signal },
          ),
        initialPageParam: null as string | null,
        getNextPageParam: (page: ShelfPage) => page.nextCursor,
        pages: PERSISTED_PAGE_COUNT,
        staleTime: STALE_TIME_MS,
        meta: { persistence: 'priority', persistedPageCount: PERSISTED_PAGE_COUNT },
      });
    }
  }, [accountId, apiClient, isOffline, queryClient]);
}
