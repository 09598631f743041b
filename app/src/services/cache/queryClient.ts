import { QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/errors';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /**
       * `priority` data is stored first and `none` never. Other data fills the remaining space,
       * most recently fetched first.
       */
      persistence?: 'priority' | 'none';
      /** The number of pages to store, 1 by default. */
      persistedPageCount?: number;
    };
  }
}

/** Creates the cache of one account. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        // The item was deleted or the viewer lost access, so its cached copy must not be shown.
        if (error instanceof ApiError && ['not_found', 'forbidden'].includes(error.code)) {
          query.setState({ data: undefined });
        }
      },
    }),
    defaultOptions: {
      // The API client retries reads. Garbage collection would also remove a query from storage.
      queries: { retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      // A paused mutation is lost with the process: it fails at once instead, or uses the outbox.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
