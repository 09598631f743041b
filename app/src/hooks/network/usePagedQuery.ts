import type { Page } from '@derkenar/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../../context/AccountContext';
import { listItems, removeDuplicates, takePages } from '../../services/cache/pagedData';
import { useOptimisticSelect } from './useOptimisticQuery';

type Identifiable = { id: string } | { book: { id: string } };

type PagedQueryOptions<PageData> = Omit<
  UseInfiniteQueryOptions<PageData, Error, InfiniteData<PageData>, QueryKey, string | null>,
  'queryFn' | 'select' | 'initialPageParam' | 'getNextPageParam'
> & {
  fetchPage: (query: { cursor?: string }, options: { signal: AbortSignal }) => Promise<PageData>;
};

/** An infinite query with its pages flattened. `refetch` returns the list to its first page. */
export type PagedQuery<Item, PageData = Page<Item>> = UseInfiniteQueryResult<
  InfiniteData<PageData>
> & {
  items: Item[];
};

function getItemId(item: Identifiable): string {
  return 'id' in item ? item.id : item.book.id;
}

/** Pages through a list route, with the reader's pending writes shown over the cached data. */
export function usePagedQuery<PageData extends Page<Identifiable>>({
  fetchPage,
  ...options
}: PagedQueryOptions<PageData>): PagedQuery<PageData['items'][number], PageData> {
  const { queryClient, connectivity } = useAccount();
  const query = useInfiniteQuery<PageData, Error, InfiniteData<PageData>, QueryKey, string | null>({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined }, { signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: useOptimisticSelect<InfiniteData<PageData>>(options.queryKey),
  });
  // An item that a write inserted can arrive again with a later page.
  const items = useMemo(() => removeDuplicates(listItems(query.data), getItemId), [query.data]);

  const refetch: typeof query.refetch = () => {
    if (!connectivity.isOffline()) {
      queryClient.setQueryData<InfiniteData<PageData>>(
        options.queryKey,
        data => data && takePages(data, 1),
        {
          updatedAt: query.dataUpdatedAt,
        },
      );
    }
    return query.refetch();
  };

  return { ...query, items, refetch };
}
