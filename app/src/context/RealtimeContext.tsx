import { userRoutes } from '@derkenar/contract';
import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { createRealtimeClient, type RealtimeClient } from '../services/realtime/realtimeClient';
import { useSession } from './SessionContext';

const RealtimeContext = createContext<RealtimeClient | null>(null);

/** Keeps one socket open for the signed-in session. */
export function RealtimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { status, apiClient, apiUrl } = useSession();
  const realtime = useMemo(() => {
    const token = apiClient.getAuthHeaders(`${apiUrl}/`)?.Authorization?.replace('Bearer ', '');
    if (status !== 'signedIn' || !token) return null;
    // The API client ends the session when this request receives 401.
    const onUnauthorized = (): void =>
      void Promise.allSettled([apiClient.call(userRoutes.getCurrentUser)]);
    return createRealtimeClient({ apiUrl, token, getLocale: apiClient.getLocale, onUnauthorized });
  }, [apiClient, apiUrl, status]);

  useEffect(() => realtime?.start(), [realtime]);

  return <RealtimeContext value={realtime}>{children}</RealtimeContext>;
}

/** Returns null while no reader is signed in. */
export function useRealtime(): RealtimeClient | null {
  return use(RealtimeContext);
}
