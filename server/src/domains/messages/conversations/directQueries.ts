import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Params,
} from '../../../core/query';
import { countUnreadMessages, isInPrimaryInbox } from '../../../policy/chatVisibility';
import { getAuthorFields } from '../../../policy/userSummary';
import { isUnblocked } from '../../../policy/visibility';
import type { ConversationKey } from '../access';
import { getPreviewContentFields } from '../fields';

export const findDirectConversation = defineOptionalRowQuery(
  ({ directKey }: Params<{ directKey: string }>) =>
    db.selectFrom('conversations').select('id').where('direct_key', '=', directKey),
);

/** Does nothing if the two readers have a conversation. */
export const insertDirectConversation = defineQuery(
  ({
    directKey,
    firstId,
    secondId,
  }: Params<{ directKey: string; firstId: string; secondId: string }>) => sql`
    with inserted as (
      insert into conversations (direct_key) values (${directKey}) on conflict do nothing returning id
    )
    insert into conversation_states (conversation_id, user_id, other_user_id)
    select inserted.id, pair.* from inserted,
      (values (${firstId}::bigint, ${secondId}::bigint), (${secondId}, ${firstId})) as pair`,
);

export const selectInboxPage = defineQuery(
  ({
    viewerId,
    isPrimary,
    prefixQuery,
    beforeId,
  }: Params<{
    viewerId: string;
    isPrimary: boolean;
    prefixQuery: string | null;
    beforeId: string;
  }>) => {
    const page = db
      .selectFrom('conversation_states as state')
      .selectAll()
      .where('user_id', '=', viewerId)
      .where('last_message_id', '<', beforeId)
      .where(isUnblocked(viewerId, sql`state.other_user_id`))
      .where(isInPrimaryInbox('state'), '=', isPrimary)
      .where(
        sql<boolean>`(${prefixQuery}::tsquery is null or (
          select other.search_vector @@ ${prefixQuery}::tsquery from users as other
          where other.id = state.other_user_id and other.status <> 'deleted' and not other.is_hidden
        ))`,
      )
      .orderBy('last_message_id', 'desc')
      .limit(PAGE_QUERY_LIMIT);
    return db
      .selectFrom(page.as('state'))
      .innerJoin('users', 'users.id', 'state.other_user_id')
      .innerJoin('messages', 'messages.id', 'state.last_message_id')
      .select(selectFields(getPreviewContentFields('messages')))
      .select([
        'state.conversation_id as conversationId',
        'state.is_muted as isMuted',
        sql<boolean>`messages.sender_id = ${viewerId}`.as('isOwnMessage'),
        sql<number>`case when state.last_message_id > state.last_read_id
        then ${countUnreadMessages(viewerId, sql`state.conversation_id`, sql`state.last_read_id`)} else 0 end`.as(
          'unreadCount',
        ),
      ])
      .select(selectFields({ otherUser: getAuthorFields('users').author }))
      .orderBy('state.last_message_id', 'desc');
  },
);

/** Also stores the receipt for the messages that were read in the request inbox. */
export const markAccepted = defineQuery(({ viewerId, conversationId }: Params<ConversationKey>) =>
  db
    .updateTable('conversation_states')
    .set({
      is_accepted: true,
      receipt_id: sql`case when not is_accepted and last_read_id > cleared_id
        and (select sends_read_receipts from users where users.id = user_id)
        then last_read_id else receipt_id end`,
    })
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', viewerId),
);

export const markCleared = defineQuery(({ viewerId, conversationId }: Params<ConversationKey>) =>
  db
    .updateTable('conversation_states')
    .set({
      cleared_id: sql`last_message_id`,
      last_read_id: sql`last_message_id`,
      last_message_id: null,
    })
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', viewerId)
    .where('last_message_id', 'is not', null),
);
