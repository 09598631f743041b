import {
  bookSuggestionRoutes,
  catalogRoutes,
  type BookSuggestion,
  type MissingBook,
  type RouteResponse,
} from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount } from '../../context/AccountContext';
import type { ApiClient } from '../../services/api/client';
import { bookKeys } from '../../services/cache/bookCache';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { postKeys } from '../../services/cache/postCache';
import { shelfKeys } from '../../services/cache/shelfCache';
import { userKeys } from '../../services/cache/userCache';
import { useErrorToast } from '../network/useErrorToast';
import type { Mutation } from '../network/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import {
  TRANSIENT_QUERY_OPTIONS,
  useSearchQuery,
  type SearchQuery,
} from '../network/useSearchQuery';
import { useToast } from '../ui/useToast';

const QUEUE_KEY = ['catalogModeration'];
const QUEUE_OPTIONS = { ...TRANSIENT_QUERY_OPTIONS, refetchOnMount: 'always' } as const;

export interface NameCandidate {
  id: string;
  name: string;
  editionCount: number;
}

export function usePendingSuggestionsQuery(): PagedQuery<
  BookSuggestion,
  RouteResponse<typeof bookSuggestionRoutes.listPendingSuggestions>
> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    ...QUEUE_OPTIONS,
    queryKey: [...QUEUE_KEY, 'suggestions'],
    fetchPage: (query, options) =>
      apiClient.call(bookSuggestionRoutes.listPendingSuggestions, { query }, options),
  });
}

export function useMissingBooksQuery(): PagedQuery<MissingBook> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    ...QUEUE_OPTIONS,
    queryKey: [...QUEUE_KEY, 'missingBooks'],
    fetchPage: (query, options) =>
      apiClient.call(bookSuggestionRoutes.listMissingBooks, { query }, options),
  });
}

export function useNameSearchQuery(
  kind: 'contributor' | 'publisher',
  text: string,
): SearchQuery<NameCandidate> {
  const { apiClient } = useAccount();
  return useSearchQuery<NameCandidate>(
    text,
    searchText => [...QUEUE_KEY, kind, searchText],
    async (query, options) => {
      if (kind === 'publisher') {
        const { publishers } = await apiClient.call(
          catalogRoutes.searchPublishers,
          { query },
          options,
        );
        return { items: publishers, nextCursor: null };
      }
      const { contributors } = await apiClient.call(
        catalogRoutes.searchContributors,
        { query },
        options,
      );
      const items = contributors.map(({ editionCounts, ...contributor }) => ({
        ...contributor,
        editionCount: editionCounts.author + editionCounts.translator,
      }));
      return { items, nextCursor: null };
    },
  );
}

/** Returns a function that refetches every query that a change to the catalogue can affect. */
export function useRefreshCatalog(): () => void {
  const { accountId, queryClient } = useAccount();
  return useCallback(
    () =>
      refreshQueries(queryClient, [
        QUEUE_KEY,
        bookKeys.all,
        shelfKeys.byUser(accountId),
        postKeys.lists,
        userKeys.current,
        userKeys.profiles,
      ]),
    [accountId, queryClient],
  );
}

/** A write that needs a connection and changes books or shelves. A failure shows as a toast. */
export function useCatalogMutation<Variables>(
  send: (variables: Variables, apiClient: ApiClient) => Promise<unknown>,
  getSuccessMessage: (variables: Variables) => string,
): Mutation<Variables, unknown> {
  const { apiClient } = useAccount();
  const { showSuccess } = useToast();
  return useMutation<unknown, Error, Variables>({
    mutationFn: (variables: Variables) => send(variables, apiClient),
    onSuccess: (_result, variables) => showSuccess(getSuccessMessage(variables)),
    onError: useErrorToast(),
    onSettled: useRefreshCatalog(),
  });
}
