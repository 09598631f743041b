import { userRoutes, type CurrentUser } from '@derkenar/contract';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { userKeys } from './userKeys';

/** Returns the signed-in reader: the cached profile at once, and the server's when it arrives. */
export function useCurrentUser(): CurrentUser {
  const { apiClient, initialUser } = useAccount();
  const { data } = useQuery({
    queryKey: userKeys.current,
    queryFn: ({ signal }) => apiClient.call(userRoutes.getCurrentUser, {}, { signal }),
    meta: { persistence: 'priority' },
  });
  return data ?? initialUser;
}
