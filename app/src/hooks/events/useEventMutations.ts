import { eventRoutes, type ClubEvent, type RsvpAnswer } from '@derkenar/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { commitUpdates, refreshQueries } from '../../services/cache/cacheUpdate';
import { eventKeys, replaceEvent, setViewerAnswer } from '../../services/cache/eventCache';
import { useErrorToast } from '../network/useErrorToast';
import { useOptimisticMutation } from '../network/useOptimisticMutation';
import { useToast } from '../ui/useToast';
import { useUpdateReminders } from './useUpdateReminders';

interface Rsvp {
  eventId: string;
  answer: RsvpAnswer;
}

export function useSetRsvp(): (rsvp: Rsvp) => void {
  const updateReminders = useUpdateReminders();
  return useOptimisticMutation<Rsvp, ClubEvent>({
    scope: 'rsvp',
    send: async ({ eventId, answer }, apiClient) => {
      const event = await apiClient.call(eventRoutes.setRsvp, {
        params: { id: eventId },
        body: { answer },
      });
      updateReminders(event);
      return event;
    },
    getOptimisticUpdates: ({ eventId, answer }) => setViewerAnswer(eventId, answer),
    getResultUpdates: replaceEvent,
    getStaleKeys: ({ eventId }) => [eventKeys.attendeeLists(eventId)],
  }).mutate;
}

/** Returns a function that writes a created or changed event to the cache. */
export function useStoreEvent(): (event: ClubEvent) => void {
  const { queryClient } = useAccount();
  return event => {
    queryClient.setQueryData(eventKeys.detail(event.id), event);
    commitUpdates(queryClient, replaceEvent(event));
    refreshQueries(queryClient, [eventKeys.lists]);
  };
}

/** Returns a function that cancels an event after asking. */
export function useCancelEvent(): (eventId: string) => Promise<void> {
  const { t } = useTranslation();
  const { apiClient } = useAccount();
  const { showSuccess } = useToast();
  const showError = useErrorToast();
  const confirm = useConfirm();
  const storeEvent = useStoreEvent();
  return async eventId => {
    const isConfirmed = await confirm({
      title: t('events.cancel.title'),
      message: t('events.cancel.message'),
      confirmLabel: t('events.cancel.confirm'),
      cancelLabel: t('events.cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      storeEvent(await apiClient.call(eventRoutes.cancelEvent, { params: { id: eventId } }));
      showSuccess(t('events.cancel.done'));
    } catch (error) {
      showError(error);
    }
  };
}
