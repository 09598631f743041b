import type { ClubEvent } from '@derkenar/contract';
import { useSyncExternalStore } from 'react';
import { isEventOpen, isMeetingOpen } from '../../services/events/eventTiming';
import {
  getServerTime,
  isServerClockSynchronized,
  subscribeToServerClock,
} from '../../services/events/serverClock';

/** Returns a value derived from the server's time, and renders again only when that value changes. */
export function useServerClock<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToServerClock, () => selectValue(getServerTime()));
}

export function useIsEventOpen(event: ClubEvent): boolean {
  return useServerClock(nowMs => isEventOpen(event, nowMs));
}

export function useIsMeetingOpen(event: ClubEvent): boolean {
  return useServerClock(nowMs => isServerClockSynchronized() && isMeetingOpen(event, nowMs));
}
