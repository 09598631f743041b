import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventsQuery } from '../../hooks/events/useEventQueries';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { EventPreview } from './EventPreview';

/** Keeps past events reachable while there is no upcoming one. */
function EventsLink(): ReactElement | null {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  if (useEventsQuery(null, 'past').items.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon={CalendarDays}
        label={t('events.title')}
        description={t('events.empty.upcoming.title')}
        onPress={() => pushScreen('Events', undefined)}
      />
    </ListGroup>
  );
}

/** The next events of the reader's clubs, with their own heading and without side margins. */
export function UpcomingEvents(): ReactElement {
  return <EventPreview clubId={null} fallback={<EventsLink />} />;
}
