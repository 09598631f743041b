import type { ClubEvent } from '@derkenar/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttachedBook } from '../../components/book/AttachedBook';
import { EventHero } from '../../components/event/EventHero';
import { EventLoader } from '../../components/event/EventLoader';
import { EventOptionsSheet } from '../../components/event/EventOptionsSheet';
import { EventSummary } from '../../components/event/EventSummary';
import { JoinMeetingBar } from '../../components/event/JoinMeetingBar';
import { RsvpCard } from '../../components/event/RsvpCard';
import { DetailScreenLayout } from '../../components/layouts/DetailScreenLayout';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useShareLink } from '../../hooks/navigation/useShareLink';
import type { RootStackScreenProps } from '../../navigation/types';

function EventPage({ event, onBack }: { event: ClubEvent; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const shareLink = useShareLink();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { id: eventId, title, book } = event;
  const shareAction = {
    icon: Share2,
    label: t('events.share'),
    onPress: () => shareLink({ name: 'Event', params: { eventId } }, title),
  };
  const optionsAction = {
    icon: Ellipsis,
    label: t('events.options'),
    onPress: () => setAreOptionsOpen(true),
  };
  return (
    <>
      <DetailScreenLayout
        title={title}
        onBack={onBack}
        actions={event.viewerRole === 'admin' ? [shareAction, optionsAction] : [shareAction]}
        hero={<EventHero event={event} />}
        card={<EventSummary event={event} />}
      >
        <OfflineBanner style={styles.banner} />
        <RsvpCard event={event} />
        {book && (
          <Card style={styles.bookCard}>
            <Text role="heading" variant="subheading">
              {t('events.book')}
            </Text>
            <AttachedBook
              book={book}
              onPress={() => pushScreen('BookDetail', { bookId: book.id })}
            />
          </Card>
        )}
      </DetailScreenLayout>
      <JoinMeetingBar event={event} />
      <EventOptionsSheet
        event={event}
        visible={areOptionsOpen}
        onClose={() => setAreOptionsOpen(false)}
      />
    </>
  );
}

export function EventScreen({ navigation, route }: RootStackScreenProps<'Event'>): ReactElement {
  return (
    <EventLoader eventId={route.params.eventId}>
      {event => <EventPage event={event} onBack={navigation.goBack} />}
    </EventLoader>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginBottom: 0 },
  bookCard: { gap: 12 },
});
