import type { ClubEvent } from '@derkenar/contract';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSession } from '../../context/SessionContext';
import { reportError } from '../../services/errorReporting';
import { getReminderChannel, hasFutureReminder } from '../../services/events/reminders';
import { syncReminders } from '../../services/events/reminderSync';
import { useToast } from '../ui/useToast';

/** Returns a function to call with an answered event. It offers the system's prompt where needed. */
export function useUpdateReminders(): (event: ClubEvent) => void {
  const { t } = useTranslation();
  const { apiUrl } = useSession();
  const { showInfo } = useToast();
  const platform = usePlatform();

  async function enableReminders(): Promise<void> {
    await platform.localNotifications.requestPermission(getReminderChannel(t));
    await syncReminders(apiUrl, platform);
  }

  async function offerReminders(): Promise<void> {
    if ((await platform.localNotifications.getPermission()) !== 'requestable') return;
    showInfo(t('events.reminders.offer'), {
      label: t('events.reminders.accept'),
      onPress: () => void enableReminders().catch(reportError),
    });
  }

  return event => {
    void syncReminders(apiUrl, platform);
    if (hasFutureReminder(event)) offerReminders().catch(reportError);
  };
}
