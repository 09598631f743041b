import {
  moderationRoutes,
  prohibitedTermRoutes,
  type AuditEntry,
  type ModerationCase,
  type Page,
  type ProhibitedTerm,
  type QueueQuery,
  type RouteResponse,
  type TermLevel,
} from '@derkenar/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { clubKeys } from '../../services/cache/clubCache';
import { commentKeys } from '../../services/cache/commentCache';
import { postKeys } from '../../services/cache/postCache';
import { userKeys } from '../../services/cache/userCache';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { TRANSIENT_QUERY_OPTIONS, useSearchText } from '../network/useSearchQuery';

export const moderationKeys = {
  cases: ['moderation', 'cases'],
  terms: ['moderation', 'terms'],
  auditLog: ['moderation', 'auditLog'],
};

/** The queries that change when an item is hidden. A conversation has socket events instead. */
export const REPORTABLE_QUERY_KEYS = [
  postKeys.lists,
  postKeys.details,
  commentKeys.lists,
  userKeys.profiles,
  clubKeys.details,
];

// These lists are not persisted, and other moderators change them.
const QUERY_OPTIONS = { ...TRANSIENT_QUERY_OPTIONS, staleTime: 0 };

export type QueueFilters = Omit<QueueQuery, 'cursor'>;
type CasePage = RouteResponse<typeof moderationRoutes.listCases>;

export function useCasesQuery(filters: QueueFilters): PagedQuery<ModerationCase, CasePage> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: [...moderationKeys.cases, filters],
    fetchPage: (page, options) =>
      apiClient.call(moderationRoutes.listCases, { query: { ...filters, ...page } }, options),
  });
}

/** Returns how many cases wait in each view. */
export function useQueueCounts(): Partial<Record<QueueFilters['view'], number>> {
  return useCasesQuery({ view: 'reports' }).data?.pages[0]?.counts ?? {};
}

export function useAuditLogQuery(): PagedQuery<AuditEntry> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: moderationKeys.auditLog,
    fetchPage: (query, options) =>
      apiClient.call(moderationRoutes.listAuditLog, { query }, options),
  });
}

export function useTermsQuery(
  text: string,
  level: TermLevel | undefined,
): PagedQuery<ProhibitedTerm & { id: string }> {
  const { apiClient } = useAccount();
  const filters = { q: useSearchText(text), level };
  return usePagedQuery<Page<ProhibitedTerm & { id: string }>>({
    ...QUERY_OPTIONS,
    queryKey: [...moderationKeys.terms, filters],
    fetchPage: async (page, options) => {
      const { items, nextCursor } = await apiClient.call(
        prohibitedTermRoutes.listTerms,
        { query: { ...filters, ...page } },
        options,
      );
      return { items: items.map(term => ({ ...term, id: term.text })), nextCursor };
    },
    placeholderData: keepPreviousData,
  });
}
