import type { Club } from '@derkenar/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventsQuery } from '../../hooks/events/useEventQueries';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import type { EventPeriod } from '../../services/cache/eventCache';
import { PagedListStatus } from '../layouts/PagedListStatus';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { EventCard } from './EventCard';
import { EventPreview } from './EventPreview';
import { StartMeetingSheet } from './StartMeetingSheet';

interface EventSectionProps {
  clubId: string;
  period: EventPeriod;
  /** Without it, the section renders nothing until it has events. */
  empty?: ReactElement;
}

interface ClubEventsProps {
  club: Club;
  /** Shows only the next events, and nothing when there is none. */
  isPreview?: boolean;
}

function EventSection({ clubId, period, empty }: EventSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useEventsQuery(clubId, period);
  if (query.items.length === 0) {
    return empty ? (
      <PagedListStatus query={query} skeleton="person" empty={empty} hasItems={false} />
    ) : null;
  }
  return (
    <View>
      <SectionHeader title={t(`events.sections.${period}`)} />
      <View style={styles.stack}>
        {query.items.map(event => (
          <EventCard key={event.id} event={event} />
        ))}
        {query.hasNextPage &&
        !query.isFetchingNextPage &&
        !query.isFetchNextPageError &&
        !query.isPaused ? (
          <Button
            variant="secondary"
            label={t('events.showMore')}
            onPress={() => void query.fetchNextPage()}
          />
        ) : (
          <PagedListStatus query={query} skeleton="person" empty={null} hasItems />
        )}
      </View>
    </View>
  );
}

function AdminActions({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        icon={CalendarPlus}
        label={t('events.create')}
        onPress={() => pushScreen('EventForm', { clubId })}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon={Video}
        label={t('events.startNow.label')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.action}
      />
      <StartMeetingSheet
        clubId={clubId}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

/** A club's events, with their own headings and without side margins. It does not scroll by itself. */
export function ClubEvents({ club, isPreview = false }: ClubEventsProps): ReactElement {
  const { t } = useTranslation();
  if (isPreview) return <EventPreview clubId={club.id} />;
  const canManage =
    club.membership?.state === 'active' && club.membership.role === 'admin' && !club.isArchived;
  return (
    <View style={styles.stack}>
      {canManage && <AdminActions clubId={club.id} />}
      <EventSection
        clubId={club.id}
        period="upcoming"
        empty={
          <EmptyState
            illustration="clubs"
            title={t('events.empty.upcoming.title')}
            message={t(canManage ? 'events.empty.adminMessage' : 'events.empty.upcoming.message')}
          />
        }
      />
      <EventSection clubId={club.id} period="past" />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
