import type { UnreadMessageCounts } from '@derkenar/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useSession } from '../../context/SessionContext';
import { syncAlerts } from '../../services/notifications/alertSync';
import { useRealtimeEvent } from '../network/useRealtimeEvent';

const DEBOUNCE_MS = 1500;

/** Alerts for messages that arrive in the background, and dismisses those read. Call it once. */
export function useMessageAlerts(unreadCounts: UnreadMessageCounts | undefined): void {
  const { apiUrl } = useSession();
  const platform = usePlatform();
  // Android runs no timer in the background, so this cannot wait for `unreadCounts`.
  useRealtimeEvent('message:new', () => {
    if (AppState.currentState === 'background') void syncAlerts(apiUrl, platform);
  });
  useEffect(() => {
    if (!unreadCounts) return undefined;
    const timer = setTimeout(() => void syncAlerts(apiUrl, platform), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [apiUrl, platform, unreadCounts]);
}
