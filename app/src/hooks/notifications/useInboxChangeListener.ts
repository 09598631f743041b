import { useEffect } from 'react';
import { useRealtime } from '../../context/RealtimeContext';

// A popular post causes many events a second.
const THROTTLE_INTERVAL_MS = 1500;

/** Calls a stable `listener` when the inbox may have changed: at once, then throttled. */
export function useInboxChangeListener(listener: () => void): void {
  const realtime = useRealtime();
  useEffect(() => {
    if (!realtime) return undefined;
    let throttleTimer: ReturnType<typeof setTimeout> | undefined;
    let hasPendingChange = false;

    function handleChange(): void {
      hasPendingChange = throttleTimer !== undefined;
      if (hasPendingChange) return;
      listener();
      throttleTimer = setTimeout(() => {
        throttleTimer = undefined;
        if (hasPendingChange) handleChange();
      }, THROTTLE_INTERVAL_MS);
    }

    const unsubscribeFromChanges = realtime.subscribe('notifications:changed', handleChange);
    const unsubscribeFromConnections = realtime.subscribe('connect', handleChange);
    return () => {
      clearTimeout(throttleTimer);
      unsubscribeFromChanges();
      unsubscribeFromConnections();
    };
  }, [listener, realtime]);
}
