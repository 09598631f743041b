import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventsQuery } from '../../hooks/events/useEventQueries';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { SectionHeader } from '../ui/SectionHeader';
import { EventCard } from './EventCard';

const PREVIEW_EVENT_COUNT = 2;

interface EventPreviewProps {
  /** Null for all of the reader's clubs. */
  clubId: string | null;
  /** Shown when the list has loaded, or failed, without an upcoming event. */
  fallback?: ReactElement;
}

/** The next events, under a heading that leads to all of them. */
export function EventPreview({ clubId, fallback }: EventPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { items, isPending } = useEventsQuery(clubId, 'upcoming');
  const events = items.filter(event => event.status !== 'cancelled').slice(0, PREVIEW_EVENT_COUNT);
  if (events.length === 0) return isPending ? null : (fallback ?? null);
  return (
    <View>
      <SectionHeader
        title={t('events.sections.upcoming')}
        action={{
          label: t('common.seeAll'),
          onPress: () => pushScreen('Events', clubId ? { clubId } : undefined),
        }}
      />
      <View style={styles.cards}>
        {events.map(event => (
          <EventCard key={event.id} event={event} showsClub={clubId === null} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: 12 } });
