import type { NotificationType } from '@derkenar/contract';
import { sql } from 'kysely';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../core/query';
import { selectNewestVisibleLikes } from '../../policy/notificationVisibility';
import { canReceiveNotification } from '../../policy/recipients';
import type { Condition } from '../../policy/visibility';

// After this long, repeating an action that was taken back notifies again.
const WITHDRAWAL_RETENTION_DAYS = 30;

interface KeyedCause {
  causeKey: string;
  type: NotificationType;
  recipientId: string;
  actorId: string;
  postId?: string;
  commentId?: string;
}

function matchesCause(alias: string, cause: Params<KeyedCause>): Condition {
  const row = sql.table(alias);
  return sql`(${row}.cause_key = ${cause.causeKey}
    and ${row}.recipient_id = ${cause.recipientId} and ${row}.actor_id = ${cause.actorId})`;
}

type NewNotifications = Omit<KeyedCause, 'recipientId' | 'actorId'> &
  Partial<
    Record<
      'actorId' | 'clubId' | 'messageId' | 'eventId' | 'bookId' | 'pollId' | 'targetType',
      string
    >
  > & {
    recipientIds: string[];
  };

/** Omits a recipient when policy refuses the notification or their inbox already holds it. */
export const upsertNotifications = defineQuery((params: Params<NewNotifications>) => {
  const cause = {
    causeKey: params.causeKey,
    type: params.type,
    recipientId: sql<string>`candidate.id`,
    actorId: sql<string>`${params.actorId}::bigint`,
    postId: sql<string>`${params.postId}::bigint`,
    commentId: sql<string>`${params.commentId}::bigint`,
    clubId: sql<string>`${params.clubId}::bigint`,
    messageId: sql<string>`${params.messageId}::bigint`,
  };
  return sql<{ recipientId: string }>`
    insert into notifications (
      id, created_at, cause_key, type, recipient_id, actor_id,
      post_id, comment_id, club_id, message_id, event_id, book_id, poll_id, target_type
    )
    select
      coalesce(withdrawn.notification_id, create_time_ordered_id()),
      coalesce(withdrawn.created_at, clock_timestamp()),
      ${cause.causeKey}, ${cause.type}::text, ${cause.recipientId}, ${cause.actorId},
      ${cause.postId}, ${cause.commentId}, ${cause.clubId}, ${cause.messageId}, ${params.eventId}, ${params.bookId},
      ${params.pollId}, ${params.targetType}
    from unnest(${params.recipientIds}::bigint[]) as candidate (id)
    left join lateral (
      select * from withdrawn_notifications as withdrawn where ${matchesCause('withdrawn', cause)} limit 1
    ) as withdrawn on true
    where ${canReceiveNotification(cause)}
    order by candidate.id
    on conflict (cause_key, recipient_id) do update
      set id = excluded.id, type = excluded.type, created_at = excluded.created_at, actor_id = excluded.actor_id,
        book_id = excluded.book_id
      where (excluded.type = 'like' or excluded.actor_id is null) and excluded.id > notifications.id
    returning recipient_id as "recipientId"`;
});

/**
 * Deletes the actor's notification and records its id. A like other than its post's newest has no
 * row, so it records the post's id, which is below the id of every like of that post.
 */
export const deleteNotification = defineOptionalRowQuery(
  (cause: Params<KeyedCause>) => sql<{ id: string }>`
    with deleted as (
      delete from notifications where ${matchesCause('notifications', cause)}
      returning id, created_at
    ), recorded as (
      insert into withdrawn_notifications
        (cause_key, recipient_id, actor_id, notification_id, created_at)
      select ${cause.causeKey}, ${cause.recipientId}, ${cause.actorId}, original.id, original.created_at
      from (
        select id, created_at from deleted
        union all
        select id, published_at from posts where id = ${cause.postId}
      ) as original
      order by original.id desc limit 1
      on conflict (cause_key, recipient_id, actor_id) do update set withdrawn_at = now()
    )
    select id from deleted`,
);

/** Stores a post's like notification again, for the newest like that remains. */
export const revertLikeNotification = defineQuery(
  (cause: Params<KeyedCause & { deletedId: string }>) => sql`
    insert into notifications (id, created_at, cause_key, type, recipient_id, actor_id, post_id)
    select least(newest.id, ${cause.deletedId}), newest.created_at, ${cause.causeKey}, 'like',
      ${cause.recipientId}, newest.user_id, ${cause.postId}
    from ${selectNewestVisibleLikes(cause.recipientId, cause.postId, 1)} as newest
    on conflict do nothing`,
);

export const deleteExpiredWithdrawals = defineQuery(() =>
  db
    .deleteFrom('withdrawn_notifications')
    .where(
      'withdrawn_at',
      '<',
      sql<string>`now() - make_interval(days => ${WITHDRAWAL_RETENTION_DAYS})`,
    ),
);
