// Which notifications a reader may see. A string argument is the alias of a table in the query.
import { sql, type Expression, type RawBuilder } from 'kysely';
import { isMessageVisible } from './chatVisibility';
import {
  isClubAdmin,
  isClubMember,
  isCommentVisible,
  isPostVisible,
  isUnblocked,
  isUnmuted,
  type Condition,
  type IdExpression,
} from './visibility';

// Above this many likes, looking up the few excluded readers is faster than reading every like.
const MAX_SCANNED_LIKE_COUNT = 30;

/** The actor is another reader, whom the recipient has not muted, with no block either way. */
export function isActorAllowed(recipientId: IdExpression, actorId: IdExpression): Condition {
  return sql`(${actorId} <> ${recipientId}
    and ${isUnblocked(recipientId, actorId)} and ${isUnmuted(recipientId, actorId)})`;
}

function isActorVisible(recipientId: IdExpression, actorId: IdExpression): Condition {
  return sql`(${isActorAllowed(recipientId, actorId)} and (
    select shown_actor.status <> 'deleted' from users as shown_actor where shown_actor.id = ${actorId}
  ))`;
}

/** The items that a notification refers to. Null where it has none of that kind. */
export interface NotificationSubject {
  postId: Expression<string | null>;
  commentId: Expression<string | null>;
  clubId: Expression<string | null>;
  messageId: Expression<string | null>;
}

// These are scalar subqueries, because the planner may answer EXISTS by hashing a whole table.
export function isSubjectVisible(
  recipientId: IdExpression,
  { postId, commentId, clubId, messageId }: NotificationSubject,
): Condition {
  return sql`((${postId} is null or (
    select ${isPostVisible(recipientId, 'subject_post', 'subject_author')}
    from posts as subject_post
    join users as subject_author on subject_author.id = subject_post.author_id
    where subject_post.id = ${postId}
  )) and (${commentId} is null or (
    select ${isCommentVisible(recipientId, 'subject_comment')}
    from comments as subject_comment where subject_comment.id = ${commentId}
  )) and (${clubId} is null or ${isClubMember(recipientId, clubId)})
  and (${messageId} is null or ${isMessageVisible(recipientId, sql`${messageId}`)}))`;
}

/** A subquery for the newest rows of `likes` that a post's like notification may name. */
export function selectNewestVisibleLikes(
  recipientId: IdExpression,
  postId: IdExpression,
  limit: number,
): RawBuilder<unknown> {
  return sql`(
    select likes.id, likes.user_id, likes.created_at from likes
    where likes.post_id = ${postId} and ${isActorVisible(recipientId, sql`likes.user_id`)}
    order by likes.id desc limit ${limit}
  )`;
}

/** Counts the likes of a post whose readers pass `isActorAllowed`. */
export function countAllowedLikes(
  recipientId: IdExpression,
  postAlias: string,
): RawBuilder<number> {
  const post = sql.table(postAlias);
  return sql`case when ${post}.like_count <= ${MAX_SCANNED_LIKE_COUNT} then (
    select count(*)::int from likes
    where likes.post_id = ${post}.id and ${isActorAllowed(recipientId, sql`likes.user_id`)}
  ) else ${post}.like_count - (
    select count((
      select 1 from likes where likes.user_id = excluded_user_id and likes.post_id = ${post}.id
    ))::int
    from unnest(array(
      select ${recipientId}::bigint
      union select blocks.target_id from blocks where blocks.user_id = ${recipientId}
      union select blocks.user_id from blocks where blocks.target_id = ${recipientId}
      union select mutes.target_id from mutes where mutes.user_id = ${recipientId}
    )) as excluded_user_id
  ) end`;
}

/** The notification is the recipient's, and shows an action with an id above `afterId`. */
export function isNotificationVisible(
  recipientId: IdExpression,
  notificationAlias: string,
  afterId: IdExpression = sql`0`,
): Condition {
  const notification = sql.table(notificationAlias);
  const postId = sql<string>`${notification}.post_id`;
  const subject: NotificationSubject = {
    postId,
    commentId: sql`${notification}.comment_id`,
    clubId: sql`${notification}.club_id`,
    messageId: sql`${notification}.message_id`,
  };
  return sql`(
    ${notification}.recipient_id = ${recipientId}
    and ${notification}.id > ${afterId}
    and case
      when ${notification}.actor_id is null then true
      when ${notification}.type = 'club_request' and not (${isClubAdmin(recipientId, subject.clubId)} and (
        select request.state = 'requested' from memberships as request
        where request.user_id = ${notification}.actor_id and request.club_id = ${subject.clubId}
      )) then false
      when ${notification}.type = 'like'
        then (select newest.id from ${selectNewestVisibleLikes(recipientId, postId, 1)} as newest) > ${afterId}
      else ${isActorVisible(recipientId, sql`${notification}.actor_id`)} end
    and ${isSubjectVisible(recipientId, subject)}
  )`;
}
