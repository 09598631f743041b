// What a viewer may see of conversations. A string argument is the alias of a table in the query.
import { MAX_UNREAD_COUNT } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import {
  getFollowState,
  isClubAdmin,
  isClubMember,
  isUnblocked,
  type Condition,
  type IdExpression,
} from './visibility';

function selectOwnState<Value>(
  viewerId: IdExpression,
  conversationAlias: string,
  value: RawBuilder<Value>,
): RawBuilder<Value | null> {
  return sql`(
    select ${value} from conversation_states as own_state
    where own_state.conversation_id = ${sql.table(conversationAlias)}.id and own_state.user_id = ${viewerId}
  )`;
}

/** The viewer is an active member of the channel's club, or one of the two unblocked readers. */
export function isConversationVisible(
  viewerId: IdExpression,
  conversationAlias: string,
): Condition {
  const clubId = sql<string>`${sql.table(conversationAlias)}.club_id`;
  return sql`(case when ${clubId} is not null then ${isClubMember(viewerId, clubId)}
    else ${selectOwnState(viewerId, conversationAlias, isUnblocked(viewerId, sql`own_state.other_user_id`))} is true
  end)`;
}

/** For a message in a conversation that the viewer may see: they may read its content. */
export function isMessageContentVisible(viewerId: IdExpression, messageAlias: string): Condition {
  const message = sql.table(messageAlias);
  return sql`(${message}.status = 'visible' and ${isUnblocked(viewerId, sql`${message}.sender_id`)})`;
}

/** Checks a message by its id. With `includesManaged`, a club admin passes despite a block. */
export function isMessageVisible(
  viewerId: IdExpression,
  messageId: IdExpression,
  { includesManaged = false } = {},
): Condition {
  return sql`coalesce((
    select ${isConversationVisible(viewerId, 'parent')}
      and checked.id > coalesce(${selectOwnState(viewerId, 'parent', sql`own_state.cleared_id`)}, 0)
      and (${isMessageContentVisible(viewerId, 'checked')}
        or (${includesManaged} and checked.status = 'visible' and ${isClubAdmin(viewerId, sql`parent.club_id`)}))
    from messages as checked join conversations as parent on parent.id = checked.conversation_id
    where checked.id = ${messageId}
  ), false)`;
}

/** For a direct conversation's state: it is in that reader's primary inbox, and not a request. */
export function isInPrimaryInbox(stateAlias: string): Condition {
  const state = sql.table(stateAlias);
  return sql`(${state}.is_accepted or ${getFollowState(sql`${state}.user_id`, sql`${state}.other_user_id`)} = 'active')`;
}

/** A subquery for the newest unread `messages` of a conversation that the viewer may see. */
export function selectUnreadMessages(
  viewerId: IdExpression,
  conversationId: IdExpression,
  afterId: IdExpression,
): RawBuilder<unknown> {
  return sql`(
    select unread.id, unread.sent_at from messages as unread
    where unread.conversation_id = ${conversationId} and unread.id > ${afterId}
      and unread.sender_id <> ${viewerId} and ${isMessageContentVisible(viewerId, 'unread')}
    order by unread.id desc limit ${MAX_UNREAD_COUNT}
  )`;
}

export function countUnreadMessages(
  viewerId: IdExpression,
  conversationId: IdExpression,
  afterId: IdExpression,
): RawBuilder<number> {
  return sql`(select count(*)::integer from ${selectUnreadMessages(viewerId, conversationId, afterId)} as unread)`;
}

/** For a direct conversation's state: it is the viewer's, is not muted and can hold unread messages. */
export function isUnreadCandidate(viewerId: IdExpression, stateAlias: string): Condition {
  const state = sql.table(stateAlias);
  return sql`(${state}.user_id = ${viewerId} and ${state}.last_message_id > ${state}.last_read_id and not ${state}.is_muted)`;
}

/** For a query that joins the viewer's `memberships` and `conversation_states as state`. */
export const lastReadId = sql<string>`greatest(state.last_read_id, memberships.id)`;

/** A subquery for the viewer's unmuted channels that can hold unread messages. */
export function selectUnreadChannels(viewerId: IdExpression): RawBuilder<unknown> {
  return sql`(
    select conversations.id, conversations.club_id, conversations.name, ${lastReadId} as last_read_id
    from memberships
    join conversations on conversations.club_id = memberships.club_id
    left join conversation_states as state on state.conversation_id = conversations.id and state.user_id = ${viewerId}
    where memberships.user_id = ${viewerId} and memberships.state = 'active'
      and not conversations.is_archived and state.is_muted is not true
      and conversations.last_message_id > ${lastReadId}
  )`;
}
