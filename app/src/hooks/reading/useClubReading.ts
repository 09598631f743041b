import {
  clubReadingRoutes,
  clubRoutes,
  type BookSummary,
  type ClubDetail,
  type ClubReading,
  type PastClubBook,
} from '@derkenar/contract';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { defineUpdate, evictQueries, refreshQueries } from '../../services/cache/cacheUpdate';
import { clubKeys, listClubQueryKeys, updateClub } from '../../services/cache/clubCache';
import { mapItems, type PagedData } from '../../services/cache/pagedData';
import { readingKeys } from '../../services/cache/readingCache';
import { useOptimisticMutation, type Mutation } from '../network/useOptimisticMutation';
import { useOptimisticQuery } from '../network/useOptimisticQuery';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { useRealtimeEvent } from '../network/useRealtimeEvent';

/** Returns the schedule and the group's progress in the current book. For members only. */
export function useClubReadingQuery(clubId: string): UseQueryResult<ClubReading> {
  const { apiClient, queryClient } = useAccount();
  const queryKey = readingKeys.club(clubId);
  useRealtimeEvent('club:changed', payload => {
    if (payload.clubId === clubId) refreshQueries(queryClient, [queryKey]);
  });
  return useOptimisticQuery<ClubReading>({
    queryKey,
    queryFn: ({ signal }) =>
      apiClient.call(clubReadingRoutes.getClubReading, { params: { id: clubId } }, { signal }),
    staleTime: 0,
  });
}

function getPastBooksKey(clubId: string): QueryKey {
  return [...clubKeys.restricted(clubId), 'pastBooks'];
}

export function usePastClubBooksQuery(clubId: string, enabled = true): PagedQuery<PastClubBook> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey: getPastBooksKey(clubId),
    fetchPage: (query, options) =>
      apiClient.call(
        clubReadingRoutes.listPastClubBooks,
        { params: { id: clubId }, query },
        options,
      ),
    staleTime: 0,
    enabled,
  });
}

export function useRemovePastBookMutation(clubId: string): Mutation<string> {
  const queryKey = getPastBooksKey(clubId);
  return useOptimisticMutation({
    scope: 'clubs',
    send: (entryId: string, apiClient) =>
      apiClient.call(clubReadingRoutes.removePastClubBook, { params: { id: clubId, entryId } }),
    getOptimisticUpdates: entryId => [
      defineUpdate<PagedData<PastClubBook>>(queryKey, data =>
        mapItems(data, item => (item.id === entryId ? null : item)),
      ),
    ],
    getStaleKeys: () => [queryKey],
  });
}

export function useProgressSharingMutation(clubId: string): Mutation<boolean, ClubReading> {
  const queryKey = readingKeys.club(clubId);
  return useOptimisticMutation({
    scope: 'clubs',
    send: (sharesProgress: boolean, apiClient) =>
      apiClient.call(clubReadingRoutes.setProgressSharing, {
        params: { id: clubId },
        body: { sharesProgress },
      }),
    getOptimisticUpdates: sharesProgress => [
      defineUpdate<ClubReading>(queryKey, reading => ({ ...reading, sharesProgress })),
    ],
    getStaleKeys: () => [queryKey],
  });
}

/** Replaces or clears the current book, which moves the previous one to the club's past books. */
export function useCurrentBookMutation(): Mutation<
  { clubId: string; book: BookSummary | null },
  ClubDetail
> {
  return useOptimisticMutation({
    scope: 'clubs',
    send: ({ clubId, book }, apiClient) =>
      apiClient.call(clubRoutes.updateClub, {
        params: { id: clubId },
        body: { currentBookId: book?.id ?? null },
      }),
    getOptimisticUpdates: () => [],
    getResultUpdates: club => [
      ...updateClub(club.id, () => club),
      evictQueries(readingKeys.club(club.id)),
    ],
    getStaleKeys: ({ clubId }) => listClubQueryKeys(clubId),
  });
}
