// Which notifications a reader may see. A string argument is the alias of a table in the query.
import { sql, type Expression, type RawBuilder } from 'kysely';
import { isMessageVisible } from './chatVisibility';
import { isPollPublished } from './pollVisibility';
import {
  isClubAdmin,
  isClubMember,
  isPostVisible,
  isPublicPost,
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
    select true from users as deleted_actor where deleted_actor.id = ${actorId} and deleted_actor.status = 'deleted'
  ) is null)`;
}

/** The items that a notification refers to. Null where it has none of that kind. */
export interface NotificationSubject {
  postId: Expression<string | null>;
  commentId: Expression<string | null>;
  clubId: Expression<string | null>;
  messageId: Expression<string | null>;
}

// These are scalar subqueries, because the planner may answer EXISTS by hashing a whole table. An
// index alone answers for the recipient's own public post. A comment's author is the actor, whom
// `isActorAllowed` checks.
export function isSubjectVisible(
  recipientId: IdExpression,
  { postId, commentId, clubId, messageId }: NotificationSubject,
): Condition {
  return sql`((${postId} is null or (
    select true from posts as own_post
    where own_post.author_id = ${recipientId} and own_post.id = ${postId} and ${isPublicPost('own_post')}
  ) is true or (
    select ${isPostVisible(recipientId, 'subject_post', 'subject_author')}
    from posts as subject_post
    join users as subject_author on subject_author.id = subject_post.author_id
    where subject_post.id = ${postId}
  )) and (${commentId} is null or (
    select true from comments as removed_comment
    where removed_comment.id = ${commentId} and removed_comment.status <> 'visible'
  ) is null) and (${clubId} is null or ${isClubMember(recipientId, clubId)})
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

/** The notification shows an action with an id above `afterId`. Its row names the newest action. */
export function hasVisibleAction(
  recipientId: IdExpression,
  notificationAlias: string,
  afterId: IdExpression,
): Condition {
  const notification = sql.table(notificationAlias);
  const newestLike = selectNewestVisibleLikes(recipientId, sql`${notification}.post_id`, 1);
  return sql`(${notification}.id > ${afterId} and (
    ${notification}.actor_id is null
    or ${isActorVisible(recipientId, sql`${notification}.actor_id`)}
    or (${notification}.type = 'like' and ((select newest.id from ${newestLike} as newest) > ${afterId}) is true)
  ))`;
}

/** The notification is the recipient's, and shows an action with an id above `afterId`. */
export function isNotificationVisible(
  recipientId: IdExpression,
  notificationAlias: string,
  afterId: IdExpression = sql`0`,
): Condition {
  const notification = sql.table(notificationAlias);
  const subject: NotificationSubject = {
    postId: sql`${notification}.post_id`,
    commentId: sql`${notification}.comment_id`,
    clubId: sql`${notification}.club_id`,
    messageId: sql`${notification}.message_id`,
  };
  return sql`(
    ${notification}.recipient_id = ${recipientId}
    and ${hasVisibleAction(recipientId, notificationAlias, afterId)}
    and (${notification}.type <> 'club_request' or (${isClubAdmin(recipientId, subject.clubId)} and (
      select request.state = 'requested' from memberships as request
      where request.user_id = ${notification}.actor_id and request.club_id = ${subject.clubId}
    )))
    and (${notification}.poll_id is null or (select ${isPollPublished} from polls where polls.id = ${notification}.poll_id))
    and ${isSubjectVisible(recipientId, subject)}
  )`;
}
