import { useCallback, useEffect } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { useSession } from '../../context/SessionContext';
import { useInboxChangeListener } from '../../hooks/notifications/useInboxChangeListener';
import { reportError } from '../../services/errorReporting';
import { syncAlerts } from '../../services/notifications/alertSync';

/** Updates the system's alerts and the background task when the session or the inbox changes. */
export function AlertSync(): null {
  const { apiUrl, status } = useSession();
  const platform = usePlatform();
  const startSync = useCallback(() => void syncAlerts(apiUrl, platform), [apiUrl, platform]);

  useInboxChangeListener(startSync);
  useEffect(() => {
    startSync();
    platform.backgroundSync.setEnabled(status === 'signedIn').catch(reportError);
  }, [platform, startSync, status]);
  return null;
}
