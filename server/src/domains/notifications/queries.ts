import {
  type ExistingUserSummary,
  MAX_UNREAD_COUNT,
  type Notification,
  type NotificationSettings,
} from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import {
  db,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../core/query';
import { isBookRestricted } from '../../policy/bookVisibility';
import { getClubReference } from '../../policy/clubVisibility';
import {
  countAllowedLikes,
  hasVisibleAction,
  isNotificationVisible,
  selectNewestVisibleLikes,
} from '../../policy/notificationVisibility';
import { getUserSummaryFields } from '../../policy/userSummary';
import type { Condition, IdExpression } from '../../policy/visibility';

const MAX_NAMED_ACTORS = 3;
const EXCERPT_LENGTH = 200;

interface Inbox {
  userId: string;
}

function getLastReadId(userId: IdExpression): RawBuilder<string> {
  return sql`(select coalesce(max(last_read_id), 0) from notification_inboxes where user_id = ${userId})`;
}

/** For a row of `notifications`: it is in the reader's inbox and unread. */
export function isNotificationUnread(userId: IdExpression): Condition {
  return isNotificationVisible(userId, 'notifications', getLastReadId(userId));
}

export const selectNotificationPage = defineQuery(
  ({ userId, beforeId }: Params<Inbox & { beforeId: string }>) => {
    const page = db
      .selectFrom('notifications')
      .selectAll()
      .where(isNotificationVisible(userId, 'notifications'))
      .where('id', '<', beforeId)
      .orderBy('id', 'desc')
      .limit(PAGE_QUERY_LIMIT);
    const namedActions = sql<{ actors: ExistingUserSummary[] }>`(
      select count(*)::int as actor_count, max(action.created_at) as created_at,
        json_agg(
          (select ${jsonBuildObject(getUserSummaryFields('users'))} from users where users.id = action.user_id)
          order by action.id desc
        ) as actors
      from (
        select item.id, item.actor_id as user_id, item.created_at where item.type <> 'like' and item.actor_id is not null
        union all
        select * from ${selectNewestVisibleLikes(userId, sql`item.post_id`, MAX_NAMED_ACTORS)} as newest
        where item.type = 'like'
      ) as action
    )`;
    const fields: Fields<Notification> = {
      id: sql`item.id`,
      type: sql`item.type`,
      actors: sql`coalesce(named.actors, '[]')`,
      actorCount: sql`case when named.actor_count < ${MAX_NAMED_ACTORS} then named.actor_count
        else (select ${countAllowedLikes(userId, 'posts')} from posts where posts.id = item.post_id) end`,
      postId: sql`item.post_id`,
      commentId: sql`item.comment_id`,
      clubId: sql`item.club_id`,
      club: getClubReference(sql`item.club_id`),
      messageId: sql`item.message_id`,
      channelId: sql`(select conversation_id from messages where messages.id = item.message_id)`,
      book: sql`(
        select json_build_object('id', id::text, 'title', title) from books
        where books.id = item.book_id and (item.type <> 'club_book' or not ${isBookRestricted('books')})
      )`,
      eventId: sql`item.event_id`,
      event: sql`(select json_build_object('title', title, 'startsAt', starts_at) from events where events.id = item.event_id)`,
      targetType: sql`item.target_type`,
      excerpt: sql`case item.type when 'suggestion_rejected' then (
        select reason from book_suggestions
        where book_id = item.book_id and user_id = ${userId} and status = 'rejected' order by created_at desc limit 1
      ) else nullif(left(coalesce(
        (select question from polls where polls.id = item.poll_id),
        (select case when is_spoiler then '' else messages.text end from messages where messages.id = item.message_id),
        (select case when is_spoiler then '' else comments.text end from comments where comments.id = item.comment_id),
        (select case when is_spoiler then '' else coalesce(posts.quotation_text, posts.text) end from posts where posts.id = item.post_id)
      ), ${EXCERPT_LENGTH}), '') end`,
      isRead: sql`not ${hasVisibleAction(userId, 'item', getLastReadId(userId))}`,
      createdAt: sql`least(item.created_at, named.created_at)`,
    };
    return db
      .selectFrom(page.as('item'))
      .crossJoinLateral(namedActions.as('named'))
      .select(selectFields(fields))
      .orderBy('item.id', 'desc');
  },
);

export const countUnreadNotifications = defineRowQuery(({ userId }: Params<Inbox>) =>
  db
    .selectFrom(
      db
        .selectFrom('notifications')
        .select('id')
        .where(isNotificationUnread(userId))
        .orderBy('id', 'desc')
        .limit(MAX_UNREAD_COUNT)
        .as('unread'),
    )
    .select(sql<number>`count(*)::int`.as('unreadCount')),
);

/** Returns no row when nothing changes. An id from the future marks only what exists now. */
export const updateLastReadId = defineQuery(
  ({ userId, upToId }: Params<Inbox & { upToId: string }>) =>
    db
      .insertInto('notification_inboxes')
      .values({ user_id: userId, last_read_id: sql`least(${upToId}, create_time_ordered_id())` })
      .onConflict(conflict =>
        conflict
          .column('user_id')
          .doUpdateSet({ last_read_id: sql`excluded.last_read_id` })
          .whereRef('notification_inboxes.last_read_id', '<', 'excluded.last_read_id'),
      )
      .returning('user_id'),
);

const SETTINGS_FIELDS: Fields<NotificationSettings> = {
  disabledTypes: sql`coalesce(notification_inboxes.disabled_types, '{}')`,
  isEmailSummaryEnabled: sql`coalesce(notification_inboxes.is_email_summary_enabled, true)`,
};

export const selectSettings = defineRowQuery(({ userId }: Params<Inbox>) =>
  db
    .selectFrom('users')
    .leftJoin('notification_inboxes', 'notification_inboxes.user_id', 'users.id')
    .select(selectFields(SETTINGS_FIELDS))
    .where('users.id', '=', userId),
);

/** Keeps the settings that are omitted. */
export const upsertSettings = defineRowQuery(
  ({
    userId,
    disabledTypes,
    isEmailSummaryEnabled,
  }: Params<Inbox & Partial<NotificationSettings>>) =>
    db
      .insertInto('notification_inboxes')
      .values({
        user_id: userId,
        disabled_types: sql`coalesce(${disabledTypes}::text[], '{}')`,
        is_email_summary_enabled: sql`coalesce(${isEmailSummaryEnabled}, true)`,
      })
      .onConflict(conflict =>
        conflict.column('user_id').doUpdateSet({
          disabled_types: sql`coalesce(${disabledTypes}, notification_inboxes.disabled_types)`,
          is_email_summary_enabled: sql`coalesce(${isEmailSummaryEnabled}, notification_inboxes.is_email_summary_enabled)`,
        }),
      )
      .returning(selectFields(SETTINGS_FIELDS)),
);
