import type { ClubEvent } from '@derkenar/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '../../context/AccountContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { eventKeys } from '../../services/cache/eventCache';
import { getEventStatus } from '../../services/events/eventTiming';
import { useServerClock } from './useServerClock';

/** Refetches `canRejoin` when an online event ends, and on each later return to its screen. */
export function useRejoinRefresh(event: ClubEvent): void {
  const { queryClient } = useAccount();
  const { id, meetingRoomId } = event;
  const hasEnded = useServerClock(nowMs => getEventStatus(event, nowMs) === 'ended');
  useFocusEffect(
    useCallback(() => {
      if (hasEnded && meetingRoomId) refreshQueries(queryClient, [eventKeys.detail(id)]);
    }, [hasEnded, id, meetingRoomId, queryClient]),
  );
}
