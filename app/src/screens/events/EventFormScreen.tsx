import type { ReactElement } from 'react';
import { EventForm } from '../../components/event/EventForm';
import { EventLoader } from '../../components/event/EventLoader';
import type { RootStackScreenProps } from '../../navigation/types';

export function EventFormScreen({ route }: RootStackScreenProps<'EventForm'>): ReactElement {
  const { eventId, ...formProps } = route.params;
  if (!eventId) return <EventForm {...formProps} />;
  return (
    <EventLoader eventId={eventId} retainsEvent>
      {event => <EventForm {...formProps} event={event} />}
    </EventLoader>
  );
}
