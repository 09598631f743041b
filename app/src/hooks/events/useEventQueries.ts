import {
  eventRoutes,
  type ClubEvent,
  type ExistingUserSummary,
  type RsvpAnswer,
} from '@derkenar/contract';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { commitUpdates, refreshQueries } from '../../services/cache/cacheUpdate';
import { eventKeys, removeClubEvents, type EventPeriod } from '../../services/cache/eventCache';
import { synchronizeServerClock } from '../../services/events/serverClock';
import { useOptimisticQuery } from '../network/useOptimisticQuery';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { useRealtimeEvent } from '../network/useRealtimeEvent';
import { TRANSIENT_QUERY_OPTIONS } from '../network/useSearchQuery';

// Each mount and each return to the foreground fetches, which synchronizes the server clock.
const LIVE_QUERY_OPTIONS = { refetchOnMount: 'always', refetchOnWindowFocus: 'always' } as const;

/** Refetches `queryKey` when the club changes. A null `clubId` matches every club. */
function useClubRefresh(queryKey: QueryKey, clubId: string | null): void {
  const { queryClient } = useAccount();

  function refreshClub(change: { clubId: string }): void {
    if (clubId === null || change.clubId === clubId) refreshQueries(queryClient, [queryKey]);
  }

  useRealtimeEvent('connect', () => refreshQueries(queryClient, [queryKey]));
  useRealtimeEvent('club:changed', refreshClub);
  useRealtimeEvent('membership:changed', change => {
    if (!change.isMember) commitUpdates(queryClient, removeClubEvents(change.clubId));
    refreshClub(change);
  });
}

/** Lists one club's events, or with a null `clubId` those of all the reader's clubs. */
export function useEventsQuery(clubId: string | null, period: EventPeriod): PagedQuery<ClubEvent> {
  const { apiClient } = useAccount();
  const queryKey = eventKeys.list(clubId, period);
  useClubRefresh(queryKey, clubId);
  return usePagedQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey,
    fetchPage: async ({ cursor }, options) => {
      const query = { cursor, period };
      const page = await (clubId === null
        ? apiClient.call(eventRoutes.listJoinedClubEvents, { query }, options)
        : apiClient.call(eventRoutes.listClubEvents, { params: { id: clubId }, query }, options));
      if (page.items[0]) synchronizeServerClock(page.items[0].serverTime);
      return page;
    },
  });
}

export function useEventQuery(eventId: string): UseQueryResult<ClubEvent> {
  const { apiClient } = useAccount();
  const queryKey = eventKeys.detail(eventId);
  const query = useOptimisticQuery<ClubEvent>({
    ...LIVE_QUERY_OPTIONS,
    queryKey,
    queryFn: async ({ signal }) => {
      const event = await apiClient.call(
        eventRoutes.getEvent,
        { params: { id: eventId } },
        { signal },
      );
      synchronizeServerClock(event.serverTime);
      return event;
    },
  });
  useClubRefresh(queryKey, query.data?.clubId ?? null);
  return query;
}

export function useAttendeesQuery(
  event: ClubEvent,
  answer: RsvpAnswer,
): PagedQuery<ExistingUserSummary> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    ...LIVE_QUERY_OPTIONS,
    queryKey: eventKeys.attendees(event.id, answer),
    enabled: event.canListAttendees,
    fetchPage: ({ cursor }, options) =>
      apiClient.call(
        eventRoutes.listAttendees,
        { params: { id: event.id }, query: { cursor, answer } },
        options,
      ),
  });
}
