import type { ClubEvent } from '@derkenar/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServerClock } from '../../hooks/events/useServerClock';
import { getEventStatus, getMinutesUntilStart } from '../../services/events/eventTiming';
import { Tag } from '../ui/Tag';

const COUNTDOWN_MINUTES = 60;
const STATUS_STYLES = {
  live: { tone: 'warning', icon: Radio },
  ended: { tone: 'neutral', icon: CalendarCheck },
  cancelled: { tone: 'error', icon: CalendarX },
} as const;

interface EventStatusTagProps {
  event: ClubEvent;
  style?: StyleProp<ViewStyle>;
}

/** Counts down the last hour, then names the status. It renders nothing for a later event. */
export function EventStatusTag({ event, style }: EventStatusTagProps): ReactElement | null {
  const { t } = useTranslation();
  const status = useServerClock(nowMs => getEventStatus(event, nowMs));
  const count = useServerClock(nowMs => getMinutesUntilStart(event, nowMs));
  if (status !== 'scheduled') {
    return <Tag {...STATUS_STYLES[status]} label={t(`events.status.${status}`)} style={style} />;
  }
  if (count > COUNTDOWN_MINUTES) return null;
  return (
    <Tag tone="warning" icon={Clock} label={t('events.status.startsIn', { count })} style={style} />
  );
}
