import type { ClubEvent } from '@derkenar/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useAddToCalendar } from '../../hooks/events/useAddToCalendar';
import { useEventFormatters } from '../../hooks/events/useEventFormatters';
import { useIsEventOpen, useServerClock } from '../../hooks/events/useServerClock';
import { useShowScreen } from '../../hooks/navigation/useShowScreen';
import { useToast } from '../../hooks/ui/useToast';
import { RichText } from '../text/RichText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { EventStatusTag } from './EventStatusTag';

const DESCRIPTION_LINE_COUNT = 6;
/** A longer title takes a smaller type size. */
const MAX_SHORT_TITLE_LENGTH = 60;

function AddressLink({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();
  const { maps } = usePlatform();
  const { showError } = useToast();
  return (
    <Card
      variant="inset"
      onPress={() => void maps.openAddress(address).catch(() => showError(t('events.mapFailed')))}
      style={styles.address}
    >
      <Icon icon={MapPin} tone="link" />
      <View style={styles.fill}>
        <Text variant="label">{address}</Text>
        <Text variant="caption" tone="secondary">
          {t('events.openMap')}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} tone="secondary" />
    </Card>
  );
}

/** The content of the Event page's first card: what, when and where. */
export function EventSummary({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTimeRange } = useEventFormatters();
  const showScreen = useShowScreen();
  const addToCalendar = useAddToCalendar();
  const isOpen = useIsEventOpen(event);
  const day = useServerClock(nowMs => formatDay(event.startsAt, nowMs));
  return (
    <>
      <View style={styles.tags}>
        <EventStatusTag event={event} />
        <Tag
          tone={isOpen ? 'success' : 'neutral'}
          icon={event.mode === 'online' ? Video : MapPin}
          label={t(`events.modes.${event.mode}`)}
        />
      </View>
      <Text
        role="heading"
        variant={event.title.length > MAX_SHORT_TITLE_LENGTH ? 'subheading' : 'title'}
      >
        {event.title}
      </Text>
      <Pressable
        onPress={() => showScreen('ClubHome', { clubId: event.clubId })}
        style={styles.club}
      >
        <Text variant="captionStrong" style={styles.shrink}>
          {event.club.name}
        </Text>
        <Icon icon={ChevronRight} size={14} tone="secondary" />
      </Pressable>
      <View style={styles.details}>
        <Divider />
        <View style={styles.schedule}>
          <View style={styles.shrink}>
            <Text variant="bodyStrong">{day}</Text>
            <Text variant="caption" tone="secondary">
              {formatTimeRange(event)}
            </Text>
          </View>
          {isOpen && (
            <Button
              variant="tonal"
              size="small"
              icon={CalendarPlus}
              label={t('events.addToCalendar')}
              onPress={() => void addToCalendar(event)}
            />
          )}
        </View>
        {event.place ? <AddressLink address={event.place} /> : null}
        {event.description ? (
          <RichText text={event.description} lineCount={DESCRIPTION_LINE_COUNT} />
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 8 },
  club: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: -8 },
  details: { gap: 12 },
  schedule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  address: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
