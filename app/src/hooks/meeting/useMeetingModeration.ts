import { meetingRoutes, type ExistingUserSummary } from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../context/AccountContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { eventKeys } from '../../services/cache/eventCache';
import { useErrorToast } from '../network/useErrorToast';
import type { Mutation } from '../network/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from '../network/usePagedQuery';
import { TRANSIENT_QUERY_OPTIONS } from '../network/useSearchQuery';

type ModerationAction =
  'muteParticipant' | 'allowParticipantMicrophone' | 'removeParticipant' | 'readmitParticipant';

/** An admin's actions on one participant. Their effect arrives with the page's state. */
export function useParticipantMutation(
  eventId: string,
  userId: string,
): Mutation<ModerationAction> {
  const { apiClient, queryClient } = useAccount();
  return useMutation<void, Error, ModerationAction>({
    mutationFn: action =>
      apiClient.call(meetingRoutes[action], { params: { id: eventId, userId } }),
    onSuccess: () => refreshQueries(queryClient, [eventKeys.removedParticipants(eventId)]),
    onError: useErrorToast(),
  });
}

export function useRemovedParticipantsQuery(eventId: string): PagedQuery<ExistingUserSummary> {
  const { apiClient } = useAccount();
  return usePagedQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: eventKeys.removedParticipants(eventId),
    staleTime: 0,
    fetchPage: (query, options) =>
      apiClient.call(
        meetingRoutes.listRemovedParticipants,
        { params: { id: eventId }, query },
        options,
      ),
  });
}
