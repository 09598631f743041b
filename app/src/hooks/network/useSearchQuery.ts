import type { Page } from '@derkenar/contract';
import { keepPreviousData, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const DEBOUNCE_MS = 200;

/** Search results are neither stored nor kept for long. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 60_000, meta: { persistence: 'none' } } as const;

export type SearchQuery<Item> = PagedQuery<Item> & {
  /** The trimmed text being searched, which lags the typed text. Empty when there is no search. */
  searchText: string;
};

/** Returns `text`, trimmed, once typing pauses. Clearing it takes effect at once. */
export function useSearchText(text: string): string {
  const trimmedText = text.trim();
  const [searchText, setSearchText] = useState(trimmedText);
  if (trimmedText === '' && searchText !== '') setSearchText('');
  useEffect(() => {
    const timer = setTimeout(() => setSearchText(trimmedText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);
  return searchText;
}

/** Searches as the reader types: debounced, cancelling the last request and keeping its results. */
export function useSearchQuery<Item extends { id: string }>(
  text: string,
  getQueryKey: (searchText: string) => QueryKey,
  fetchPage: (
    query: { q: string; cursor?: string },
    options: { signal: AbortSignal },
  ) => Promise<Page<Item>>,
): SearchQuery<Item> {
  const searchText = useSearchText(text);
  const query = usePagedQuery<Page<Item>>({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: getQueryKey(searchText),
    fetchPage: (page, options) => fetchPage({ ...page, q: searchText }, options),
    enabled: searchText !== '',
    placeholderData: searchText === '' ? undefined : keepPreviousData,
  });
  return { ...query, searchText };
}
