import type { Locale, NotificationType } from '@derkenar/contract';
import { sql } from 'kysely';
import { db, defineRowQuery, type Params, type Query } from '../../../core/query';
import {
  isInPrimaryInbox,
  isUnreadCandidate,
  selectUnreadMessages,
} from '../../../policy/chatVisibility';
import { isNotificationUnread } from '../queries';

interface SummaryPeriod {
  userId: string;
  /** Items up to this instant were in an earlier summary. */
  lastSentAt: string;
}

/** One line of the summary. It gives a count, and never a name or an item's text. */
interface SummarySource {
  countUnread: Query<SummaryPeriod, { unreadCount: number; oldestCreatedAt: string | null }>;
  formatLine: Record<Locale, (unreadCount: number) => string>;
}

function defineNotificationCount(types: NotificationType[]): SummarySource['countUnread'] {
  return defineRowQuery(({ userId, lastSentAt }: Params<SummaryPeriod>) =>
    db
      .selectFrom('notifications')
      .select([
        sql<number>`count(*)::int`.as('unreadCount'),
        sql<string | null>`min(created_at)`.as('oldestCreatedAt'),
      ])
      .where('type', 'in', types)
      .where('created_at', '>', lastSentAt)
      .where(isNotificationUnread(userId)),
  );
}

const countUnreadDirectMessages: SummarySource['countUnread'] = defineRowQuery(
  ({ userId, lastSentAt }) => sql`
    select count(*)::int as "unreadCount", min(message.sent_at) as "oldestCreatedAt"
    from conversation_states as state
    cross join lateral ${selectUnreadMessages(userId, sql`state.conversation_id`, sql`state.last_read_id`)} as message
    where ${isUnreadCandidate(userId, 'state')} and ${isInPrimaryInbox('state')}
      and message.sent_at > ${lastSentAt}`,
);

const CLUB_NOTIFICATION_TYPES: NotificationType[] = [
  'club_request',
  'club_approved',
  'club_admin',
  'club_announcement',
  'club_book',
  'club_poll',
  'event_created',
  'event_reminder',
];

/** A notification of these types schedules a summary. */
export const EMAILED_NOTIFICATION_TYPES: NotificationType[] = [
  'mention',
  ...CLUB_NOTIFICATION_TYPES,
];

export const SUMMARY_SOURCES: SummarySource[] = [
  {
    countUnread: defineNotificationCount(['mention']),
    formatLine: {
      tr: count => `Senden bahsedilen ${count} gönderi, yorum veya mesaj`,
      en: count =>
        count === 1
          ? '1 post, comment or message that mentions you'
          : `${count} posts, comments or messages that mention you`,
    },
  },
  {
    countUnread: countUnreadDirectMessages,
    formatLine: {
      tr: count => `${count} okunmamış mesaj`,
      en: count => (count === 1 ? '1 unread message' : `${count} unread messages`),
    },
  },
  {
    countUnread: defineNotificationCount(CLUB_NOTIFICATION_TYPES),
    formatLine: {
      tr: count => `Kulüplerinden ${count} bildirim`,
      en: count => `${count} ${count === 1 ? 'notification' : 'notifications'} from your clubs`,
    },
  },
];
