import {
  hashKey,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountContext';
import { applyUpdates } from '../../services/cache/cacheUpdate';

/**
 * Returns a `select` function that shows pending writes over the data of `queryKey`. React Query
 * shares structure between its results, so an item that no write changes keeps its identity.
 */
export function useOptimisticSelect<Data>(queryKey: QueryKey): (data: Data) => Data {
  const { optimisticUpdates } = useAccount();
  const keyHash = hashKey(queryKey);
  const stableKey = useMemo(() => JSON.parse(keyHash) as QueryKey, [keyHash]);
  const getUpdates = useMemo(
    () => optimisticUpdates.createSelector(stableKey),
    [optimisticUpdates, stableKey],
  );
  const updates = useSyncExternalStore(optimisticUpdates.subscribe, getUpdates);
  return useCallback(data => applyUpdates(data, stableKey, updates), [stableKey, updates]);
}

/** `useQuery`, with the reader's pending writes shown over the cached data. */
export function useOptimisticQuery<Data>(
  options: Omit<UseQueryOptions<Data>, 'select'>,
): UseQueryResult<Data> {
  return useQuery({ ...options, select: useOptimisticSelect<Data>(options.queryKey) });
}
