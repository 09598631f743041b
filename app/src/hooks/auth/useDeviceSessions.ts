import { authRoutes, type DeviceSession } from '@derkenar/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useErrorToast } from '../network/useErrorToast';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { useToast } from '../ui/useToast';

const queryKey = ['deviceSessions'];

export function useDeviceSessionsQuery(): PagedQuery<DeviceSession> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    queryKey,
    fetchPage: (query, options) => apiClient.call(authRoutes.listSessions, { query }, options),
    staleTime: 0,
    meta: { persistence: 'none' },
  });
}

export function useRevokeSessionMutation(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { apiClient } = useAccount();
  const queryClient = useQueryClient();
  const { showSuccess } = useToast();
  const showError = useErrorToast();
  return useMutation<void, Error, string>({
    mutationFn: id => apiClient.call(authRoutes.revokeSession, { params: { id } }),
    onSuccess: () => showSuccess(t('settings.devices.revoked')),
    onError: showError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
