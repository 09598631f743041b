import { userRoutes, type CurrentUser } from '@derkenar/contract';
import { useAccount } from '../../context/AccountContext';
import { userKeys } from '../../services/cache/userCache';
import { useOptimisticQuery } from '../network/useOptimisticQuery';

/** Returns the signed-in reader: the cached profile at once, and the server's when it arrives. */
export function useCurrentUser(): CurrentUser {
  const { apiClient, initialUser } = useAccount();
  const { data } = useOptimisticQuery({
    queryKey: userKeys.current,
    queryFn: ({ signal }) => apiClient.call(userRoutes.getCurrentUser, {}, { signal }),
    // Rows call this hook, so a mount must not cause a request merely because time has passed.
    refetchOnMount: ({ state }) => state.isInvalidated || state.dataUpdatedAt === 0,
    meta: { persistence: 'priority' },
    initialData: initialUser,
    initialDataUpdatedAt: 0,
  });
  return data ?? initialUser;
}
