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

/** Returns no row when policy refuses the notification or the inbox already holds it. */
export const upsertNotification = defineOptionalRowQuery((cause: Params<KeyedCause>) => {
  const postId = sql<string | null>`${cause.postId}::bigint`;
  const commentId = sql<string | null>`${cause.commentId}::bigint`;
  return sql<{ id: string }>`
    insert into notifications
      (id, created_at, cause_key, type, recipient_id, actor_id, post_id, comment_id)
    select
      coalesce(withdrawn.notification_id, create_time_ordered_id()),
      coalesce(withdrawn.created_at, clock_timestamp()),
      ${cause.causeKey}, ${cause.type}::text, ${cause.recipientId}, ${cause.actorId}, ${postId}, ${commentId}
    from (select) as candidate
    left join withdrawn_notifications as withdrawn on ${matchesCause('withdrawn', cause)}
    where ${canReceiveNotification({
      type: cause.type,
      recipientId: cause.recipientId,
      actorId: cause.actorId,
      postId,
      commentId,
    })}
    on conflict (cause_key, recipient_id) do update
      set id = excluded.id, created_at = excluded.created_at, actor_id = excluded.actor_id
      where excluded.type = 'like' and excluded.id > notifications.id
    returning id`;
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
