// What a viewer may see, as SQL conditions. A string argument is the alias of a table in the query.
import type { FollowState, Membership } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';

export type IdExpression = Expression<string>;
export type Condition = RawBuilder<boolean>;

/** Neither reader blocks the other. */
export function isUnblocked(viewerId: IdExpression, userId: IdExpression): Condition {
  return sql`${userId} not in (
    select blocks.target_id from blocks where blocks.user_id = ${viewerId}
    union all
    select blocks.user_id from blocks where blocks.target_id = ${viewerId}
  )`;
}

/** A mute applies to the viewer's feeds, suggestions and notifications only. */
export function isUnmuted(viewerId: IdExpression, userId: IdExpression): Condition {
  return sql`${userId} not in (select mutes.target_id from mutes where mutes.user_id = ${viewerId})`;
}

export function getFollowState(
  followerId: IdExpression,
  followeeId: IdExpression,
): RawBuilder<FollowState> {
  return sql`coalesce((
    select follow.state from follows as follow
    where follow.follower_id = ${followerId} and follow.followee_id = ${followeeId}
  ), 'none')`;
}

/** The reader's profile can be opened, and they can appear in a list of readers. */
export function isUserVisible(viewerId: IdExpression, userAlias: string): Condition {
  const user = sql.table(userAlias);
  return sql`(${user}.status <> 'deleted' and ${isUnblocked(viewerId, sql`${user}.id`)})`;
}

/** A hidden account leaves search. */
export function isUserSearchable(viewerId: IdExpression, userAlias: string): Condition {
  return sql`(not ${sql.table(userAlias)}.is_hidden and ${isUserVisible(viewerId, userAlias)})`;
}

/** The reader's public-audience posts, shelves and follow lists can be read. */
export function isUserContentVisible(viewerId: IdExpression, userAlias: string): Condition {
  const user = sql.table(userAlias);
  const userId = sql<string>`${user}.id`;
  return sql`(${userId} = ${viewerId} or (
    ${isUnblocked(viewerId, userId)}
    and (not ${user}.is_private or ${getFollowState(viewerId, userId)} = 'active')
  ))`;
}

export function isUserSuggestible(viewerId: IdExpression, userAlias: string): Condition {
  const user = sql.table(userAlias);
  const userId = sql<string>`${user}.id`;
  return sql`(
    ${userId} <> ${viewerId}
    and ${user}.status = 'active'
    and ${user}.age_band = 'adult'
    and not ${user}.is_private
    and not ${user}.is_hidden
    and ${isUnblocked(viewerId, userId)}
    and ${isUnmuted(viewerId, userId)}
    and ${getFollowState(viewerId, userId)} = 'none'
    and (
      select true from posts as hidden_post
      where hidden_post.author_id = ${userId} and hidden_post.status = 'hidden'
        and hidden_post.published_at > now() - interval '30 days' limit 1
    ) is null
  )`;
}

/** Null unless the reader is an active member. */
export function getClubRole(
  userId: IdExpression,
  clubId: Expression<string | null>,
): RawBuilder<Membership['role'] | null> {
  return sql`(
    select membership.role from memberships as membership
    where membership.user_id = ${userId} and membership.club_id = ${clubId} and membership.state = 'active'
  )`;
}

export function isClubMember(userId: IdExpression, clubId: Expression<string | null>): Condition {
  return sql`(${getClubRole(userId, clubId)} is not null)`;
}

export function isClubAdmin(userId: IdExpression, clubId: Expression<string | null>): Condition {
  return sql`(${getClubRole(userId, clubId)} is not distinct from 'admin')`;
}

export function selectJoinedClubIds(userId: IdExpression): RawBuilder<unknown> {
  return sql`(select club_id from memberships where user_id = ${userId} and state = 'active')`;
}

/** The post is published to the public audience. The indexes of post lists have this predicate. */
export function isPublicPost(postAlias: string): Condition {
  const post = sql.table(postAlias);
  return sql`(${post}.status = 'visible' and ${post}.club_id is null)`;
}

export function isPostVisible(
  viewerId: IdExpression,
  postAlias: string,
  authorAlias: string,
): Condition {
  const post = sql.table(postAlias);
  return sql`(${post}.status = 'visible' and case when ${post}.club_id is null
    then ${isUserContentVisible(viewerId, authorAlias)}
    else ${isClubMember(viewerId, sql`${post}.club_id`)} and ${isUnblocked(viewerId, sql`${post}.author_id`)}
  end)`;
}

/** A club's admin can open and remove its posts and their comments, despite a block. */
export function isPostManageable(viewerId: IdExpression, postAlias: string): Condition {
  const post = sql.table(postAlias);
  return sql`(${post}.status = 'visible' and ${post}.club_id is not null
    and ${isClubAdmin(viewerId, sql`${post}.club_id`)})`;
}

export function canOpenPost(
  viewerId: IdExpression,
  postAlias: string,
  authorAlias: string,
): Condition {
  return sql`(${isPostVisible(viewerId, postAlias, authorAlias)} or ${isPostManageable(viewerId, postAlias)})`;
}

/** A hidden post or comment is shown to its author alone, marked as hidden. */
export function isOwnHiddenItem(viewerId: IdExpression, itemAlias: string): Condition {
  const item = sql.table(itemAlias);
  return sql`(${item}.status = 'hidden' and ${item}.author_id = ${viewerId})`;
}

export function isCommentAllowed(viewerId: IdExpression, postAlias: string): Condition {
  const post = sql.table(postAlias);
  return sql`(case ${post}.comment_policy when 'everyone' then true when 'closed' then false
    else ${post}.author_id = ${viewerId} or ${getFollowState(sql`${post}.author_id`, viewerId)} = 'active'
  end)`;
}

/** For a comment on a post that the viewer may see. */
export function isCommentVisible(viewerId: IdExpression, commentAlias: string): Condition {
  const comment = sql.table(commentAlias);
  return sql`(${comment}.status = 'visible' and ${isUnblocked(viewerId, sql`${comment}.author_id`)})`;
}

/** For a shelf item of a reader whose content the viewer may see. */
export function isShelfItemVisible(viewerId: IdExpression, shelfItemAlias: string): Condition {
  const shelfItem = sql.table(shelfItemAlias);
  return sql`(not ${shelfItem}.is_private or ${shelfItem}.user_id = ${viewerId})`;
}
