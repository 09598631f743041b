import { bookRoutes, type Book, type BookDetail, type LibraryRow } from '@derkenar/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { bookKeys } from '../../services/cache/bookCache';
import { useOptimisticQuery } from '../network/useOptimisticQuery';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { useSearchQuery, type SearchQuery } from '../network/useSearchQuery';

/** Returns an edition with the reader's pending shelf changes. Fetches nothing without `bookId`. */
export function useBookQuery(bookId = ''): UseQueryResult<BookDetail> {
  const { apiClient } = useAccount();
  return useOptimisticQuery<BookDetail>({
    queryKey: bookKeys.detail(bookId),
    queryFn: bookId
      ? ({ signal }) => apiClient.call(bookRoutes.getBook, { params: { id: bookId } }, { signal })
      : skipToken,
  });
}

/** Takes the text as it is typed. */
export function useBookSearchQuery(text: string): SearchQuery<Book> {
  const { apiClient } = useAccount();
  return useSearchQuery(text, bookKeys.search, (query, options) =>
    apiClient.call(bookRoutes.searchBooks, { query }, options),
  );
}

export function useEditionsQuery(bookId: string, enabled = true): PagedQuery<Book> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: bookKeys.editions(bookId),
    fetchPage: (query, options) =>
      apiClient.call(bookRoutes.listEditions, { params: { id: bookId }, query }, options),
    enabled,
  });
}

export function useLibraryRowsQuery(): UseQueryResult<LibraryRow[]> {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: bookKeys.libraryRows,
    queryFn: async ({ signal }) =>
      (await apiClient.call(bookRoutes.getLibraryRows, {}, { signal })).rows,
  });
}
