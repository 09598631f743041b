import { authRoutes, type DeviceSession } from '@derkenar/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { formatErrorMessage } from '../../services/api/errorMessage';
import type { PagedData } from '../../services/cache/pagedData';
import { useToast } from '../ui/useToast';

const queryKey = ['deviceSessions'];

export function useDeviceSessionsQuery(): UseInfiniteQueryResult<PagedData<DeviceSession>> {
  const { apiClient } = useAccount();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      apiClient.call(authRoutes.listSessions, { query: { cursor: pageParam } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    staleTime: 0,
    meta: { persistence: 'none' },
  });
}

export function useRevokeSessionMutation(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { apiClient } = useAccount();
  const queryClient = useQueryClient();
  const { showSuccess, showError } = useToast();
  return useMutation({
    mutationFn: (id: string) => apiClient.call(authRoutes.revokeSession, { params: { id } }),
    onSuccess: () => showSuccess(t('settings.devices.revoked')),
    onError: error => showError(formatErrorMessage(error)),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
