import type { ClubEvent } from '@derkenar/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsSuspended } from '../../hooks/account/useAccountStatus';
import { useEventFormatters } from '../../hooks/events/useEventFormatters';
import {
  useIsEventOpen,
  useIsMeetingOpen,
  useServerClock,
} from '../../hooks/events/useServerClock';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useShowScreen } from '../../hooks/navigation/useShowScreen';
import { joinDetails } from '../../utils/joinDetails';
import { SuspensionNotice } from '../account/StatusNotices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { EventDateTile } from './EventDateTile';
import { EventStatusTag } from './EventStatusTag';
import { RsvpButtons } from './RsvpButtons';

interface EventCardProps {
  event: ClubEvent;
  /** Names the club, in a list that mixes clubs. */
  showsClub?: boolean;
}

/** An event in a list. A member can open and answer it; anyone else sees its title and time. */
export function EventCard({ event, showsClub = false }: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatClockTime } = useEventFormatters();
  const pushScreen = usePushScreen();
  const showScreen = useShowScreen();
  const isOpen = useIsEventOpen(event);
  const isMeetingOpen = useIsMeetingOpen(event);
  const weekday = useServerClock(nowMs => formatWeekday(event.startsAt, nowMs));
  const isSuspended = useIsSuspended();
  const isMember = event.viewerRole !== null;
  const attendeeCount = event.status === 'cancelled' ? 0 : event.rsvpCounts.going;

  const summary = (
    <>
      <EventDateTile instant={event.startsAt} isHighlighted={isOpen} />
      <View style={styles.labels}>
        {showsClub && (
          <Text variant="smallStrong" tone="link" numberOfLines={1}>
            {event.club.name}
          </Text>
        )}
        <Text variant="subheading" numberOfLines={isMember ? 3 : undefined}>
          {event.title}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinDetails(
            `${weekday} ${formatClockTime(event.startsAt)}`,
            isMember ? t(`events.modes.${event.mode}`) : null,
            attendeeCount && t('events.attendeeCount', { count: attendeeCount }),
          )}
        </Text>
        {event.status !== 'ended' && <EventStatusTag event={event} style={styles.status} />}
      </View>
    </>
  );

  return (
    <Card role="article" aria-label={event.title} style={styles.card}>
      {isMember ? (
        <Pressable
          onPress={() => pushScreen('Event', { eventId: event.id })}
          style={styles.summary}
        >
          {summary}
          <Icon icon={ChevronRight} size={18} tone="secondary" />
        </Pressable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {isMeetingOpen && isSuspended ? (
        <SuspensionNotice />
      ) : isMeetingOpen ? (
        <Button
          icon={Video}
          label={t('events.join.label')}
          onPress={() => showScreen('Meeting', { eventId: event.id })}
        />
      ) : (
        isMember && isOpen && <RsvpButtons event={event} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1, marginLeft: 12 },
  status: { marginTop: 6 },
});
