import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { useRealtimeEvent } from '../../hooks/network/useRealtimeEvent';
import { clearReminders, syncReminders } from '../../services/events/reminderSync';

/** Updates the local reminders when the session, the language or one of the reader's clubs changes. */
export function ReminderSync(): null {
  const { apiUrl, status } = useSession();
  const { locale } = usePreferences();
  const platform = usePlatform();
  const startSync = useCallback(() => void syncReminders(apiUrl, platform), [apiUrl, platform]);

  useRealtimeEvent('connect', startSync);
  useRealtimeEvent('club:changed', startSync);
  useRealtimeEvent('membership:changed', startSync);
  useEffect(() => {
    if (status !== 'signedIn') return void clearReminders(platform);
    startSync();
    // Entering or leaving the app picks up a changed permission or notification setting.
    return focusManager.subscribe(startSync);
  }, [locale, platform, startSync, status]);
  return null;
}
