import { useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountContext';

/** True while the device has no network or the server does not answer. Recovers by itself. */
export function useIsOffline(): boolean {
  const { connectivity } = useAccount();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOffline);
}
