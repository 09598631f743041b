import { meetingRoutes } from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useStoreEvent } from '../../hooks/events/useEventMutations';
import { formatErrorMessage } from '../../services/api/errorMessage';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';

/** Lets an admin close the room for everyone, after a confirmation. */
export function EndMeetingButton({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useAccount();
  const confirm = useConfirm();
  const storeEvent = useStoreEvent();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => apiClient.call(meetingRoutes.endMeeting, { params: { id: eventId } }),
    onSuccess: event => storeEvent(event),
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
    <>
      <Button
        variant="danger"
        icon={PhoneOff}
        label={t('meeting.end.label')}
        loading={isPending}
        onPress={() => void confirmEnd()}
        style={styles.button}
      />
      {error && <FieldError message={formatErrorMessage(error)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: 8 } });
