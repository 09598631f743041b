import { normalizeSearchText } from '@derkenar/contract';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

const QUERY_KEY = ['recentSearches'];
const MAX_SEARCH_COUNT = 8;

interface RecentSearches {
  /** Newest first. */
  searches: string[];
  addSearch: (text: string) => void;
  clearSearches: () => void;
}

/** Keeps searches in the account's stored cache, so they survive a restart but not a sign-out. */
export function useRecentSearches(): RecentSearches {
  const queryClient = useQueryClient();
  const { data: searches = [] } = useQuery<string[]>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    meta: { persistence: 'priority' },
  });

  const addSearch = useCallback(
    (text: string) => {
      const normalizedText = normalizeSearchText(text);
      if (!normalizedText) return;
      queryClient.setQueryData<string[]>(QUERY_KEY, (oldSearches = []) =>
        [
          text.trim(),
          ...oldSearches.filter(search => normalizeSearchText(search) !== normalizedText),
        ].slice(0, MAX_SEARCH_COUNT),
      );
    },
    [queryClient],
  );

  return { searches, addSearch, clearSearches: () => queryClient.setQueryData(QUERY_KEY, []) };
}
