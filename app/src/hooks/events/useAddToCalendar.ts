import type { ClubEvent } from '@derkenar/contract';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useSession } from '../../context/SessionContext';
import { buildShareUrl } from '../../services/deepLinks';
import { useToast } from '../ui/useToast';

export function useAddToCalendar(): (event: ClubEvent) => Promise<void> {
  const { t } = useTranslation();
  const { calendar } = usePlatform();
  const { apiUrl } = useSession();
  const { showError } = useToast();
  return async event => {
    const url = buildShareUrl(apiUrl, { name: 'Event', params: { eventId: event.id } });
    try {
      const isAllowed = await calendar.addEntry({
        title: event.title,
        startDate: new Date(event.startsAt),
        endDate: new Date(event.endsAt),
        location: event.place ?? undefined,
        notes: [event.club.name, event.description, url].filter(Boolean).join('\n\n'),
      });
      if (isAllowed) return;
      showError(t('events.calendarDenied'), {
        label: t('meeting.openSettings'),
        onPress: () => void Linking.openSettings(),
      });
    } catch {
      showError(t('events.calendarFailed'));
    }
  };
}
