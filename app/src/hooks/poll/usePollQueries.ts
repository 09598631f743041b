import { pollRoutes, type Nomination, type Poll } from '@derkenar/contract';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { pollKeys } from '../../services/cache/pollCache';
import { useOptimisticQuery } from '../network/useOptimisticQuery';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { useRealtimeEvent } from '../network/useRealtimeEvent';

/** Refetches `queryKey` for each matching `poll:changed`, and after a reconnect, which can miss one. */
function usePollRefresh(queryKey: QueryKey, field: 'pollId' | 'clubId', id: string): void {
  const { queryClient } = useAccount();
  useRealtimeEvent('connect', () => refreshQueries(queryClient, [queryKey]));
  useRealtimeEvent('poll:changed', payload => {
    if (payload[field] === id) refreshQueries(queryClient, [queryKey]);
  });
}

export function usePollQuery(pollId: string): UseQueryResult<Poll> {
  const { apiClient, queryClient } = useAccount();
  const queryKey = pollKeys.detail(pollId);
  usePollRefresh(queryKey, 'pollId', pollId);
  // Cancelling an option's event emits only `club:changed`.
  useRealtimeEvent('club:changed', ({ clubId }) => {
    const poll = queryClient.getQueryData<Poll>(queryKey);
    if (poll?.clubId === clubId && poll.options.some(option => option.eventId))
      refreshQueries(queryClient, [queryKey]);
  });
  return useOptimisticQuery<Poll>({
    queryKey,
    queryFn: ({ signal }) =>
      apiClient.call(pollRoutes.getPoll, { params: { id: pollId } }, { signal }),
    staleTime: 0,
  });
}

export function useClubPollsQuery(clubId: string): PagedQuery<Poll> {
  const { apiClient } = useAccount();
  const queryKey = pollKeys.byClub(clubId);
  usePollRefresh(queryKey, 'clubId', clubId);
  return usePagedQuery({
    queryKey,
    fetchPage: (query, options) =>
      apiClient.call(pollRoutes.listPolls, { params: { id: clubId }, query }, options),
    staleTime: 0,
  });
}

export function useNominationsQuery(clubId: string): PagedQuery<Nomination> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: pollKeys.nominations(clubId),
    fetchPage: (query, options) =>
      apiClient.call(pollRoutes.listNominations, { params: { id: clubId }, query }, options),
    staleTime: 0,
  });
}
