import { authRoutes, type CurrentUser, type Locale, type SignInResult } from '@derkenar/contract';
import { createApiClient, type ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { removeAccountCache } from '../cache/persistence';
import { reportError, setReportedUserId } from '../errorReporting';
import type { SecureStorage } from '../platform/types';
import {
  createSession,
  deleteSession,
  revokeQueuedTokens,
  saveSessionUser,
  type Session,
} from './sessionStore';

export type SessionState = { apiClient: ApiClient } & (
  { status: 'signedOut' | 'needsProfile' } | { status: 'signedIn'; initialUser: CurrentUser }
);

export interface SessionManager {
  getState: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  signIn: (result: SignInResult) => Promise<void>;
  /** Stores the profile for the next offline start. The first one completes profile setup. */
  saveUser: (user: CurrentUser) => Promise<void>;
  /** Needs no connection: the token is queued for `revokeEndedSessions`. */
  signOut: () => Promise<void>;
  revokeEndedSessions: () => void;
}

interface SessionManagerOptions {
  apiUrl: string;
  secureStorage: SecureStorage;
  initialSession: Session | null;
  getLocale: () => Locale;
  /** Called once when the server answers 401 to the current token. */
  onSessionExpired: () => void;
}

export function createSessionManager({
  apiUrl,
  secureStorage,
  initialSession,
  getLocale,
  onSessionExpired,
}: SessionManagerOptions): SessionManager {
  const clientOptions = { baseUrl: apiUrl, getLocale };
  const listeners = new Set<() => void>();
  let session: Session | null;
  let state: SessionState;

  function setSession(nextSession: Session | null): void {
    session = nextSession;
    const token = session?.token;
    const onUnauthorized = (): void => expireSession(token);
    const apiClient = createApiClient({ ...clientOptions, token, onUnauthorized });
    state = session?.user
      ? { apiClient, status: 'signedIn', initialUser: session.user }
      : { apiClient, status: session ? 'needsProfile' : 'signedOut' };
    setReportedUserId(session?.user?.id);
    listeners.forEach(listener => listener());
  }

  function expireSession(rejectedToken: string | undefined): void {
    // A late 401 for an earlier token must not end the current session.
    if (rejectedToken !== session?.token) return;
    onSessionExpired();
    signOut().catch(reportError);
  }

  async function signOut(): Promise<void> {
    if (!session) return;
    const { userKey, user } = session;
    // Cleared before the write, so that concurrent calls return above.
    session = null;
    try {
      await deleteSession(secureStorage, userKey);
    } finally {
      setSession(null);
      revokeEndedSessions();
      if (user) await removeAccountCache(user.id);
    }
  }

  async function saveUser(user: CurrentUser): Promise<void> {
    if (!session) return;
    if (session.user) session = { ...session, user };
    else setSession({ ...session, user });
    await saveSessionUser(session);
  }

  async function revokeToken(token: string): Promise<boolean> {
    try {
      await createApiClient({ ...clientOptions, token }).call(authRoutes.signOut);
      return true;
    } catch (error) {
      return error instanceof ApiError && error.isRefusal;
    }
  }

  function revokeEndedSessions(): void {
    revokeQueuedTokens(secureStorage, revokeToken).catch(reportError);
  }

  setSession(initialSession);
  return {
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    signIn: async result => setSession(await createSession(secureStorage, result)),
    saveUser,
    signOut,
    revokeEndedSessions,
  };
}
