import {
  bookRoutes,
  bookSuggestionRoutes,
  catalogRoutes,
  parseIsbn,
  type Book,
  type BookSummary,
  type BookTranslation,
  type Contributor,
  type Publisher,
} from '@derkenar/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { bookKeys } from '../../services/cache/bookCache';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { TRANSIENT_QUERY_OPTIONS, useSearchText } from '../network/useSearchQuery';
import type { CreditRole } from './useBookCredits';
import type { BookFormValues } from './useBookForm';

export function useContributorQuery(id: string): UseQueryResult<Contributor> {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: bookKeys.contributor(id),
    queryFn: ({ signal }) =>
      apiClient.call(catalogRoutes.getContributor, { params: { id } }, { signal }),
  });
}

export function usePublisherQuery(id: string): UseQueryResult<Publisher> {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: bookKeys.publisher(id),
    queryFn: ({ signal }) =>
      apiClient.call(catalogRoutes.getPublisher, { params: { id } }, { signal }),
  });
}

export function useCreditedBooksQuery(id: string, role: CreditRole): PagedQuery<Book> {
  const { apiClient } = useAccount();
  const params = { id };
  return usePagedQuery({
    queryKey: bookKeys.credited(role, id),
    fetchPage: (query, options) =>
      role === 'publisher'
        ? apiClient.call(catalogRoutes.listPublisherBooks, { params, query }, options)
        : apiClient.call(
            catalogRoutes.listContributorBooks,
            { params, query: { ...query, role } },
            options,
          ),
  });
}

export function useTranslationsQuery(id: string): UseQueryResult<BookTranslation[]> {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: [...bookKeys.translations, id],
    queryFn: async ({ signal }) =>
      (await apiClient.call(bookRoutes.listTranslations, { params: { id } }, { signal }))
        .translations,
  });
}

/** Takes the form's text as it is typed. */
export function useSimilarBooks(values: BookFormValues): BookSummary[] {
  const { apiClient } = useAccount();
  const query = {
    title: useSearchText(values.title) || undefined,
    author: useSearchText(values.authors.split(',')[0] ?? '') || undefined,
    isbn: parseIsbn(values.isbn13) ?? undefined,
  };
  const enabled = Boolean(query.title ?? query.isbn);
  const { data } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['similarBooks', query],
    queryFn: ({ signal }) =>
      apiClient.call(bookSuggestionRoutes.listSimilarBooks, { query }, { signal }),
    placeholderData: keepPreviousData,
    enabled,
  });
  return enabled && data ? data.books : [];
}
