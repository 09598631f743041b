import { moderationRoutes, type Sanction } from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { userKeys } from '../../services/cache/userCache';
import type { Mutation } from '../network/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { useRealtimeEvent } from '../network/useRealtimeEvent';
import { useInboxChangeListener } from '../notifications/useInboxChangeListener';
import { useToast } from '../ui/useToast';
import { useCurrentUser } from '../users/useCurrentUser';

const SANCTIONS_KEY = ['sanctions'];

export function useIsSuspended(): boolean {
  return useCurrentUser().status === 'suspended';
}

/** Refetches the profile when the reader is suspended or reinstated, or may have missed that. */
export function useAccountStatusSync(): void {
  const { queryClient } = useAccount();
  const refreshStatus = (): void => refreshQueries(queryClient, [userKeys.current, SANCTIONS_KEY]);
  useRealtimeEvent('account:changed', refreshStatus);
  useRealtimeEvent('connect', refreshStatus);
}

export function useSanctionsQuery(): PagedQuery<Sanction> {
  const { apiClient, queryClient } = useAccount();
  // Every change to a sanction sends its reader a notice.
  useInboxChangeListener(
    useCallback(() => refreshQueries(queryClient, [SANCTIONS_KEY]), [queryClient]),
  );
  return usePagedQuery({
    queryKey: SANCTIONS_KEY,
    fetchPage: (query, options) =>
      apiClient.call(moderationRoutes.listSanctions, { query }, options),
    staleTime: 0,
  });
}

export function useAppealMutation(id: string): Mutation<{ text: string }> {
  const { t } = useTranslation();
  const { apiClient, queryClient } = useAccount();
  const { showSuccess } = useToast();
  return useMutation({
    mutationFn: body => apiClient.call(moderationRoutes.appealSanction, { params: { id }, body }),
    onSuccess: () => showSuccess(t('account.appeal.sent')),
    onSettled: () => refreshQueries(queryClient, [SANCTIONS_KEY]),
  });
}
