import { EVENT_REMINDER_MINUTES, type ClubEvent, type Locale } from '@derkenar/contract';
import type { TFunction } from 'i18next';
import { i18n } from '../../i18n/index';
import { MINUTE_MS } from '../../utils/dates';
import type { NotificationTarget } from '../notifications/notificationTarget';
import type { AlertChannel, ScheduledAlert } from '../platform/localNotifications';
import { getEventFormatters } from './eventFormatters';
import { getMinutesUntilStart } from './eventTiming';

export function getReminderChannel(t: TFunction): AlertChannel {
  return { id: 'event-reminders', name: t('events.reminders.channelName'), isUrgent: true };
}

export function needsReminders({ status, viewerAnswer }: ClubEvent): boolean {
  return status === 'scheduled' && (viewerAnswer === 'going' || viewerAnswer === 'maybe');
}

export function hasFutureReminder(event: ClubEvent): boolean {
  const minuteCount = getMinutesUntilStart(event, Date.parse(event.serverTime));
  return needsReminders(event) && minuteCount > Math.min(...EVENT_REMINDER_MINUTES);
}

/** `event` must come from a fresh response: the delays count from its `serverTime`. */
export function buildReminders(
  event: ClubEvent,
  accountId: string,
  locale: Locale,
): ScheduledAlert[] {
  const t = i18n.getFixedT(locale);
  const { formatWeekday, formatClockTime } = getEventFormatters(locale);
  const target: NotificationTarget = { name: 'Event', params: { eventId: event.id } };
  return EVENT_REMINDER_MINUTES.map(minuteCount => {
    const dueMs = Date.parse(event.startsAt) - minuteCount * MINUTE_MS;
    return {
      id: `reminder:${event.id}:${event.startsAt}:${minuteCount}`,
      delayMs: dueMs - Date.parse(event.serverTime),
      channel: getReminderChannel(t),
      title: event.title,
      body: t('events.reminders.body', {
        day: formatWeekday(event.startsAt, dueMs),
        time: formatClockTime(event.startsAt),
        club: event.club.name,
      }),
      data: { accountId, target },
    };
  });
}
