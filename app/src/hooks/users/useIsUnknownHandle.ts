import { userRoutes } from '@derkenar/contract';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { isNotFoundError } from '../../services/api/errors';
import { userKeys } from '../../services/cache/userCache';

const STALE_TIME_MS = 60 * 60 * 1000;

/** True once the server has answered that the viewer can open no profile with `handle`. */
export function useIsUnknownHandle(handle: string, enabled: boolean): boolean {
  const { apiClient } = useAccount();
  const { data: isKnown } = useQuery({
    queryKey: userKeys.isKnownHandle(handle),
    queryFn: async ({ signal }) => {
      try {
        await apiClient.call(userRoutes.getUserByHandle, { params: { handle } }, { signal });
        return true;
      } catch (error) {
        if (isNotFoundError(error)) return false;
        throw error;
      }
    },
    enabled,
    staleTime: STALE_TIME_MS,
    meta: { persistence: 'none' },
  });
  return isKnown === false;
}
