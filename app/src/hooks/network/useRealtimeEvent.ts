import { useEffect, useEffectEvent } from 'react';
import { useRealtime } from '../../context/RealtimeContext';
import type { RealtimeEvents } from '../../services/realtime/realtimeClient';

/** Calls the latest `handler` for each socket event named `name`. It need not be stable. */
export function useRealtimeEvent<Name extends keyof RealtimeEvents>(
  name: Name,
  handler: RealtimeEvents[Name],
): void {
  const realtime = useRealtime();
  const handleEvent = useEffectEvent((payload: unknown) => handler(payload as never));
  useEffect(
    () => realtime?.subscribe(name, (payload?: unknown) => handleEvent(payload)),
    [name, realtime],
  );
}
