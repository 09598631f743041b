import type { ConversationDetail, UnreadMessageCounts } from '@derkenar/contract';
import { sql } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../../core/query';
import { defineAuthenticatedQuery } from '../../../policy/authentication';
import {
  countUnreadMessages,
  isInPrimaryInbox,
  isUnreadCandidate,
  lastReadId,
  selectUnreadChannels,
  selectUnreadMessages,
} from '../../../policy/chatVisibility';
import { getAuthorFields, getUserSummaryFields } from '../../../policy/userSummary';
import { accessFields, selectVisibleConversations, type ConversationKey } from '../access';

export const findConversationDetail = defineOptionalRowQuery(
  ({ viewerId, conversationId }: Params<ConversationKey>) => {
    const { id, writeRestriction, isAdmin, sequence, isOwnRequest, isOtherRequest } = accessFields;
    const fields: Fields<ConversationDetail> = {
      id,
      writeRestriction,
      isAdmin,
      isAnnouncement: accessFields.isAnnouncement,
      sequence,
      lastReadId,
      name: sql`conversations.name`,
      club: sql`(
      select json_build_object('id', clubs.id::text, 'name', clubs.name, 'memberCount', clubs.member_count)
      from clubs where clubs.id = conversations.club_id
    )`,
      otherUser: sql`(select ${getAuthorFields('users').author} from users where users.id = state.other_user_id)`,
      request: sql`case when ${isOwnRequest} and state.last_message_id is not null then 'received' when ${isOtherRequest} then 'sent' end`,
      isMuted: sql`state.is_muted is true`,
      unreadCount: countUnreadMessages(viewerId, id, lastReadId),
      otherLastReadId: sql`other_state.receipt_id`,
    };
    return selectVisibleConversations(viewerId)
      .select(selectFields(fields))
      .where('conversations.id', '=', conversationId);
  },
);

export const upsertMute = defineQuery(
  ({ viewerId, conversationId, isMuted }: Params<ConversationKey & { isMuted: boolean }>) =>
    db
      .insertInto('conversation_states')
      .values({ user_id: viewerId, conversation_id: conversationId, is_muted: isMuted })
      .onConflict(conflict =>
        conflict.columns(['conversation_id', 'user_id']).doUpdateSet({ is_muted: isMuted }),
      ),
);

/** Returns no row unless the read position moves forward. */
export const advanceLastRead = defineOptionalRowQuery(
  ({
    viewerId,
    conversationId,
    messageId,
    sendsReceipt,
  }: Params<ConversationKey & { messageId: string; sendsReceipt: boolean }>) =>
    db
      .insertInto('conversation_states')
      .values({ user_id: viewerId, conversation_id: conversationId, last_read_id: messageId })
      .onConflict(conflict =>
        conflict
          .columns(['conversation_id', 'user_id'])
          .doUpdateSet({
            last_read_id: messageId,
            receipt_id: sql`case when ${sendsReceipt} then ${messageId} else conversation_states.receipt_id end`,
          })
          .where('conversation_states.last_read_id', '<', messageId),
      )
      .returning('user_id'),
);

export const selectChatProfile = defineRowQuery(({ userId }: Params<{ userId: string }>) =>
  db
    .selectFrom('users')
    .select(selectFields({ displayName: getUserSummaryFields('users').displayName }))
    .select('sends_read_receipts as sendsReadReceipts')
    .where('id', '=', userId),
);

type UnreadConversation = UnreadMessageCounts['conversations'][number] & {
  kind: 'clubs' | 'direct' | 'requests';
};

export const selectUnreadConversations = defineAuthenticatedQuery(
  ({ viewerId }) => sql<UnreadConversation>`(
    select source.id, source.kind, source.title, source.club_name as "clubName",
      total.count as "unreadCount", total.newest_id as "newestMessageId"
    from (
      select id, last_read_id, 'clubs' as kind, name as title,
        (select name from clubs where clubs.id = channel.club_id) as club_name
      from ${selectUnreadChannels(viewerId)} as channel
      union all
      select conversation_id, last_read_id,
        case when ${isInPrimaryInbox('state')} then 'direct' else 'requests' end,
        (select ${getAuthorFields('users').author} ->> 'displayName' from users where users.id = state.other_user_id),
        null
      from conversation_states as state where ${isUnreadCandidate(viewerId, 'state')}
    ) as source
    cross join lateral (
      select count(*)::integer, max(unread.id) as newest_id
      from ${selectUnreadMessages(viewerId, sql`source.id`, sql`source.last_read_id`)} as unread
    ) as total
    where total.count > 0
    order by total.newest_id desc
  )`,
);
