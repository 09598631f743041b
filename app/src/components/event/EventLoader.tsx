import type { ClubEvent } from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventQuery } from '../../hooks/events/useEventQueries';
import { DetailScreenFallback } from '../layouts/DetailScreenFallback';
import { EmptyState } from '../ui/EmptyState';

interface EventLoaderProps {
  eventId: string;
  /** Keeps rendering after access is lost, for a screen that holds typed text or explains the loss. */
  retainsEvent?: boolean;
  children: (event: ClubEvent) => ReactElement;
}

/** Renders a screen once its event has loaded, and until then the loading, error or not found state. */
export function EventLoader({ eventId, retainsEvent, children }: EventLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEventQuery(eventId);
  const [retainedEvent, setRetainedEvent] = useState<ClubEvent>();
  if (retainsEvent && query.data && !retainedEvent) setRetainedEvent(query.data);
  const event = query.data ?? retainedEvent;
  if (event) return children(event);
  return (
    <DetailScreenFallback
      title={t('events.eventTitle')}
      query={query}
      skeleton="post"
      onBack={navigation.goBack}
      notFound={
        <EmptyState
          illustration="private"
          title={t('events.notFound.title')}
          message={t('events.notFound.message')}
          action={{
            label: t('events.empty.browseClubs'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Clubs' }, { pop: true }),
          }}
        />
      }
    />
  );
}
