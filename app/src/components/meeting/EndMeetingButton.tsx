import { meetingRoutes } from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useStoreEvent } from '../../hooks/events/useEventMutations';
import { useErrorToast } from '../../hooks/network/useErrorToast';
import { Button } from '../ui/Button';

/** Lets an admin close the room for everyone, after a confirmation. */
export function EndMeetingButton({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useAccount();
  const confirm = useConfirm();
  const storeEvent = useStoreEvent();
  const showError = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => apiClient.call(meetingRoutes.endMeeting, { params: { id: eventId } }),
    onSuccess: event => storeEvent(event),
    onError: error => showError(error),
  });

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('meeting.end.title'),
      message: t('meeting.end.message'),
      confirmLabel: t('meeting.end.confirm'),
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <Button
      variant="danger"
      icon={PhoneOff}
      label={t('meeting.end.label')}
      loading={isPending}
      onPress={() => void confirmEnd()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginVertical: 8 } });
