import { useEffect } from 'react';
import { useAccount } from '../../context/AccountContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import {
  clubKeys,
  listClubQueryKeys,
  listMembershipQueryKeys,
} from '../../services/cache/clubCache';
import { evictClubContent } from '../../services/cache/evictClubContent';
import { useUnreadMessageCounts } from '../chat/useChatQueries';
import { useRealtimeEvent } from '../network/useRealtimeEvent';
import { useJoinedClubsQuery } from './useClubQueries';

/** Keeps cached clubs current, and evicts a club that the reader is no longer in. Mount it once. */
export function useClubSync(): void {
  const { queryClient } = useAccount();
  // While it is observed, each reconnect fetches it, which finds a removal that no event reported.
  useJoinedClubsQuery();

  useRealtimeEvent('connect', () =>
    refreshQueries(queryClient, [clubKeys.joined, clubKeys.details]),
  );
  useRealtimeEvent('club:changed', ({ clubId }) =>
    refreshQueries(queryClient, listClubQueryKeys(clubId)),
  );
  useRealtimeEvent('membership:changed', ({ clubId, isMember }) => {
    if (!isMember) evictClubContent(queryClient, clubId);
    refreshQueries(queryClient, listMembershipQueryKeys(clubId));
  });

  // Chat keeps the total current; the count for each club comes with the joined clubs.
  const unreadCount = useUnreadMessageCounts()?.clubs;
  useEffect(() => {
    if (unreadCount !== undefined) refreshQueries(queryClient, [clubKeys.joined]);
  }, [queryClient, unreadCount]);
}
