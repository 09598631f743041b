import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import { db, selectFields, type Params } from '../../../core/query';
import { defineAuthenticatedQuery } from '../../../policy/authentication';
import { countUnreadMessages, isInPrimaryInbox } from '../../../policy/chatVisibility';
import { getAuthorFields, getUserSummaryFields } from '../../../policy/userSummary';
import { isUnblocked } from '../../../policy/visibility';
import { getPreviewContentFields } from '../fields';

interface InboxFilter {
  isPrimary: boolean;
  prefixQuery: string | null;
  beforeId: string;
}

/** Each row holds the other reader's fields, for `toAuthor`. */
export const selectInboxPage = defineAuthenticatedQuery(
  ({ viewerId }, { isPrimary, prefixQuery, beforeId }: Params<InboxFilter>) => {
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
    const {
      id: messageId,
      status: messageStatus,
      ...content
    } = getPreviewContentFields('messages');
    const fields = {
      ...getUserSummaryFields('users'),
      ...content,
      messageId,
      messageStatus,
      senderId: sql<string | null>`case when messages.sender_id = ${viewerId}
        then messages.sender_id::text else ${getAuthorFields('users').authorId} end`,
      conversationId: sql<string>`state.conversation_id`,
      isMuted: sql<boolean>`state.is_muted`,
      unreadCount: sql<number>`case when state.last_message_id > state.last_read_id
        then ${countUnreadMessages(viewerId, sql`state.conversation_id`, sql`state.last_read_id`)} else 0 end`,
    };
    return db
      .selectFrom(page.as('state'))
      .innerJoin('users', 'users.id', 'state.other_user_id')
      .innerJoin('messages', 'messages.id', 'state.last_message_id')
      .select(selectFields(fields))
      .orderBy('state.last_message_id', 'desc');
  },
);
