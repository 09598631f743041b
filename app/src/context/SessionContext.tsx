import { getErrorMessage } from '@derkenar/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useToast } from '../hooks/ui/useToast';
import { getLocale } from '../i18n';
import {
  createSessionManager,
  type SessionManager,
  type SessionState,
} from '../services/session/sessionManager';
import type { Session } from '../services/session/sessionStore';
import { usePlatform } from './PlatformContext';

type SessionContextValue = SessionState &
  Pick<SessionManager, 'signIn' | 'saveUser' | 'signOut'> & { apiUrl: string };

const SessionContext = createContext<SessionContextValue | null>(null);

interface SessionProviderProps {
  apiUrl: string;
  initialSession: Session | null;
  children: ReactNode;
}

export function SessionProvider({
  apiUrl,
  initialSession,
  children,
}: SessionProviderProps): ReactElement {
  const { secureStorage } = usePlatform();
  const { showInfo } = useToast();
  const [manager] = useState(() =>
    createSessionManager({
      apiUrl,
      secureStorage,
      initialSession,
      getLocale,
      onSessionExpired: () => showInfo(getErrorMessage('unauthorized', getLocale())),
    }),
  );
  const state = useSyncExternalStore(manager.subscribe, manager.getState);

  useEffect(() => {
    manager.revokeEndedSessions();
    const unsubscribeFunctions = [
      onlineManager.subscribe(manager.revokeEndedSessions),
      focusManager.subscribe(manager.revokeEndedSessions),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [manager]);

  const value = useMemo(() => ({ ...manager, ...state, apiUrl }), [manager, state, apiUrl]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

/** Returns the sign-in state and its transitions. Signed-in screens use `useAccount` for data. */
export function useSession(): SessionContextValue {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}
