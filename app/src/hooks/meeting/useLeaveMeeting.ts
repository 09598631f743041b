import type { MeetingCommand } from '@derkenar/contract';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';

const LEAVE_TIMEOUT_MS = 1000;

/**
 * Returns a function that tells the page to leave, and calls `onTimeout` if the room is still
 * mounted a second later. Android's back button asks first.
 */
export function useLeaveMeeting(
  sendCommand: (command: MeetingCommand) => void,
  onTimeout: () => void,
): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isLeaving, setIsLeaving] = useState(false);
  const handleTimeout = useEffectEvent(onTimeout);

  usePreventRemove(!isLeaving, () => {
    void confirm({
      title: t('meeting.leaveQuestion'),
      confirmLabel: t('meeting.controls.leave'),
      destructive: true,
    }).then(setIsLeaving);
  });
  useEffect(() => {
    if (!isLeaving) return undefined;
    sendCommand({ type: 'leave' });
    const timer = setTimeout(() => handleTimeout(), LEAVE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLeaving, sendCommand]);

  return () => setIsLeaving(true);
}
