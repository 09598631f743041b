import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { isPagedData, takePages } from './pagedData';

// Android's AsyncStorage holds 6 MB in all and cannot read a row above 2 MB.
const MAX_CACHE_BYTES = 1_000_000;
const MAX_QUERY_BYTES = 250_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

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

/** Keeps the data of a query whose last refetch failed, without the error. */
function replaceData(query: StoredQuery, data: unknown): StoredQuery {
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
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
export function serializeCache(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of [...client.clientState.queries].sort(compareByPriority)) {
    const truncated = truncateQuery(query, Math.min(MAX_QUERY_BYTES, remainingBytes));
    if (!truncated) continue;
    queries.push(truncated.query);
    remainingBytes -= truncated.byteCount;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
