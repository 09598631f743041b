import {
  replaceEqualDeep,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

/**
 * A change to the data of every query whose key starts with `queryKey`. The same update is shown
 * over cached data while its write is pending, and committed when the write succeeds.
 */
export interface CacheUpdate {
  queryKey: QueryKey;
  apply: (data: unknown, queryKey: QueryKey) => unknown;
}

export interface CacheContext {
  queryClient: QueryClient;
  accountId: string;
}

/**
 * `apply` can receive data that already holds the change, so it must be idempotent, or else its
 * queries must be refreshed after the commit. Returning undefined evicts the query on commit.
 */
export function defineUpdate<Data, Key extends QueryKey = QueryKey>(
  queryKey: QueryKey,
  apply: (data: Data, queryKey: Key) => Data | undefined,
): CacheUpdate {
  return { queryKey, apply: (data, key) => apply(data as Data, key as Key) };
}

export function evictQueries(queryKey: QueryKey): CacheUpdate {
  return { queryKey, apply: () => undefined };
}

/** Returns `data` with `updates` shown over it. An eviction waits for the commit. */
export function applyUpdates<Data>(data: Data, queryKey: QueryKey, updates: CacheUpdate[]): Data {
  return updates.reduce(
    (result, update) => (update.apply(result, queryKey) ?? result) as Data,
    data,
  );
}

function writeUpdate(queryClient: QueryClient, query: Query, update: CacheUpdate): void {
  const { queryKey, state } = query;
  if (state.data === undefined) return;
  const data = replaceEqualDeep(state.data, update.apply(state.data, queryKey));
  if (data === undefined) {
    void queryClient.resetQueries({ queryKey, exact: true });
  } else if (data !== state.data) {
    // Changing one item does not make the rest of the query fresh.
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) query.invalidate();
  }
}

/** Repeats `update` on the result of the fetch in flight, which can predate the write. */
function writeUpdateAfterFetch(queryClient: QueryClient, query: Query, update: CacheUpdate): void {
  const staleFetch = query.promise;
  if (!staleFetch) return;
  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (event.query !== query || event.type !== 'updated') return;
    if (event.action.type !== 'success' || event.action.manual) return;
    unsubscribe();
    writeUpdate(queryClient, query, update);
  });
  staleFetch.catch(unsubscribe);
}

export function commitUpdates(queryClient: QueryClient, updates: CacheUpdate[]): void {
  for (const update of updates) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey: update.queryKey })) {
      // Subscribe first: an eviction starts a new fetch, whose result is not stale.
      writeUpdateAfterFetch(queryClient, query, update);
      writeUpdate(queryClient, query, update);
    }
  }
}

/** Marks queries stale and refetches those on screen. A fetch in flight is discarded. */
export function refreshQueries(queryClient: QueryClient, queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
  }
}
