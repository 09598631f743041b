import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import { isPagedData, takePages } from './pagedData';

/** Increase it when a query key or the shape of a cached response changes. */
const CACHE_VERSION = 2;
// Android's AsyncStorage holds 6 MB in all and cannot read a row above 2 MB.
const MAX_CACHE_BYTES = 1_000_000;
const MAX_QUERY_BYTES = 250_000;

type StoredQuery = DehydratedState['queries'][number];

// Cached data is immutable, so each page or item is measured once.
const byteCounts = new WeakMap<object, number>();

function countJsonBytes(value: unknown): number {
  const isObject = typeof value === 'object' && value !== null;
  const byteCount =
    (isObject ? byteCounts.get(value) : undefined) ??
    new TextEncoder().encode(JSON.stringify(value)).length;
  if (isObject) byteCounts.set(value, byteCount);
  return byteCount;
}

/** Drops the error of a failed refetch. Stored data can lag the last writes, so it is stale. */
function replaceData(query: StoredQuery, data: unknown): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Returns as much of `query` as fits in `maxBytes`, or null when nothing does. */
function truncateQuery(
  query: StoredQuery,
  maxBytes: number,
): { query: StoredQuery; byteCount: number } | null {
  const { data } = query.state;
  let byteCount = countJsonBytes(replaceData(query, isPagedData(data) ? data.pageParams : null));
  const parts = isPagedData(data) ? data.pages : [data];
  let partCount = 0;
  for (const part of parts.slice(0, query.meta?.persistedPageCount ?? 1)) {
    if (byteCount + countJsonBytes(part) > maxBytes) break;
    byteCount += countJsonBytes(part);
    partCount += 1;
  }
  if (partCount === 0) return null;
  return {
    query: replaceData(query, isPagedData(data) ? takePages(data, partCount) : data),
    byteCount,
  };
}

function compareByPriority(left: StoredQuery, right: StoredQuery): number {
  const getRank = (query: StoredQuery): number => Number(query.meta?.persistence === 'priority');
  return getRank(right) - getRank(left) || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
}

/** Serializes the most useful queries that fit in `MAX_CACHE_BYTES`. */
export function serializeCache(queryClient: QueryClient): string {
  const state = dehydrate(queryClient, {
    shouldDehydrateQuery: query =>
      query.state.data !== undefined && query.meta?.persistence !== 'none',
  });
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of state.queries.sort(compareByPriority)) {
    const truncated = truncateQuery(query, Math.min(MAX_QUERY_BYTES, remainingBytes));
    if (!truncated) continue;
    queries.push(truncated.query);
    remainingBytes -= truncated.byteCount;
  }
  return JSON.stringify({ version: CACHE_VERSION, mutations: [], queries });
}

/** Ignores `json` of another `CACHE_VERSION`. */
export function restoreCache(queryClient: QueryClient, json: string): void {
  const state = JSON.parse(json) as DehydratedState & { version: unknown };
  if (state.version === CACHE_VERSION) hydrate(queryClient, state);
}
