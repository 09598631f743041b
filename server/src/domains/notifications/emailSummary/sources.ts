import type { Locale, NotificationType } from '@derkenar/contract';
import { sql } from 'kysely';
import { db, defineRowQuery, type Params, type Query } from '../../../core/query';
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

/** A notification of these types schedules a summary. */
export const EMAILED_NOTIFICATION_TYPES: NotificationType[] = ['mention'];

export const SUMMARY_SOURCES: SummarySource[] = [
  {
    countUnread: defineNotificationCount(['mention']),
    formatLine: {
      tr: count => `Senden bahsedilen ${count} gönderi veya yorum`,
      en: count =>
        count === 1
          ? '1 post or comment that mentions you'
          : `${count} posts or comments that mention you`,
    },
  },
];
