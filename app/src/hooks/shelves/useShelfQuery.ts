import {
  shelfRoutes,
  type CurrentUser,
  type ShelfCounts,
  type ShelfItem,
  type ShelfPage,
} from '@derkenar/contract';
import { partialMatchKey } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { listItems } from '../../services/cache/pagedData';
import { shelfKeys, type ShelfData } from '../../services/cache/shelfCache';
import type { ShelfFilter } from '../../services/cache/shelfFilter';
import { deriveShelfData } from '../../services/cache/shelfLookup';
import { userKeys } from '../../services/cache/userCache';
import { useOptimisticSelect } from '../network/useOptimisticQuery';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { TRANSIENT_QUERY_OPTIONS, useSearchText } from '../network/useSearchQuery';

export const PERSISTED_PAGE_COUNT = 10;

interface ShelfQueryOptions extends Partial<ShelfFilter> {
  /** The signed-in reader by default. */
  userId?: string;
  enabled?: boolean;
}

/** Returns a reader's shelved books and counts. `q` is the search text as it is typed. */
export function useShelfQuery({
  userId,
  shelf,
  q = '',
  sort = 'updatedAt',
  enabled,
}: ShelfQueryOptions): PagedQuery<ShelfItem, ShelfPage> & {
  counts: ShelfCounts | undefined;
  notFinishedCount: number;
} {
  const account = useAccount();
  const { accountId, apiClient, initialUser, queryClient } = account;
  const id = userId ?? accountId;
  const isOwn = id === accountId;
  const filter = { shelf, sort, q: useSearchText(q) || undefined };
  // Other orders can be derived from the default one, so they do not compete with the feed.
  const persistence = sort === 'updatedAt' ? 'priority' : undefined;

  const queryKey = shelfKeys.list(id, filter);
  const applyPendingWrites = useOptimisticSelect<ShelfData>(queryKey);

  function deriveOwnData(): ShelfData | undefined {
    const { shelfCounts } = queryClient.getQueryData<CurrentUser>(userKeys.current) ?? initialUser;
    return deriveShelfData(account, filter, shelfCounts);
  }

  const result = usePagedQuery<ShelfPage>({
    queryKey,
    fetchPage: (page, options) => {
      const query = { ...filter, ...page };
      return isOwn
        ? apiClient.call(shelfRoutes.listShelf, { query }, options)
        : apiClient.call(shelfRoutes.listUserShelf, { params: { id }, query }, options);
    },
    placeholderData: (previousData, previousQuery) => {
      if (isOwn) return deriveOwnData();
      const isSameShelf = partialMatchKey(
        previousQuery?.queryKey ?? [],
        shelfKeys.list(id, { shelf, sort }),
      );
      return isSameShelf ? previousData : undefined;
    },
    enabled,
    ...(isOwn && { meta: { persistence, persistedPageCount: PERSISTED_PAGE_COUNT } }),
    ...(filter.q && TRANSIENT_QUERY_OPTIONS),
  });

  // React Query drops placeholder data when the request fails.
  const derivedData = isOwn && result.isError && !result.data ? deriveOwnData() : undefined;
  const data = derivedData ? applyPendingWrites(derivedData) : result.data;
  const page = data?.pages[0];
  return {
    ...result,
    items: derivedData ? listItems(data) : result.items,
    counts: page?.counts,
    notFinishedCount: page?.notFinishedCount ?? 0,
  };
}
