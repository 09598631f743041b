import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';
import { Connectivity } from '../../services/api/connectivity';

/** Null before sign-in, where the shared components that read it are also used. */
export const ConnectivityContext = createContext<Connectivity | null>(null);

const subscribeToNothing = () => (): void => undefined;

/** Returns `offline` without a network, and `unreachable` when only the server does not answer. */
export function useOutage(): 'offline' | 'unreachable' | null {
  const connectivity = use(ConnectivityContext);
  return useSyncExternalStore(connectivity?.subscribe ?? subscribeToNothing, () => {
    if (!connectivity?.isOffline()) return null;
    return onlineManager.isOnline() ? 'unreachable' : 'offline';
  });
}
