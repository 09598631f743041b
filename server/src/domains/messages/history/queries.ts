// Each query reads a conversation that the viewer may see.
import { MESSAGE_PAGE_SIZE } from '@derkenar/contract';
import { sql, type RawBuilder, type NotNull } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Params,
  type Query,
} from '../../../core/query';
import { isMessageContentVisible } from '../../../policy/chatVisibility';
import { isUnblocked, type Condition } from '../../../policy/visibility';
import type { ConversationAccess } from '../access';
import { getMessageFields, type MessageRow } from '../fields';

const RECENT_MESSAGE_COUNT = 2000;

export type HistoryScope = Pick<ConversationAccess, 'id' | 'clubId' | 'clearedId' | 'isAdmin'> & {
  viewerId: string;
};

function defineHistoryQuery<Values>(
  buildCondition: (params: Params<HistoryScope & Values>) => Condition,
  order: RawBuilder<unknown> = sql`messages.id desc`,
): Query<HistoryScope & Values, MessageRow[]> {
  return defineQuery((params: Params<HistoryScope & Values>) => {
    const scope = params as Params<HistoryScope>;
    // The page is chosen first, so that only its rows are joined and built.
    const page = db
      .selectFrom('messages')
      .selectAll()
      .where('conversation_id', '=', scope.id)
      .where(sql<boolean>`(messages.id > ${scope.clearedId}) is true`)
      // A club admin gets a placeholder for a blocked member's message.
      .where(
        sql<boolean>`(${scope.isAdmin} or ${isUnblocked(scope.viewerId, sql`messages.sender_id`)})`,
      )
      .where(buildCondition(params))
      .orderBy(order)
      .limit(MESSAGE_PAGE_SIZE + 1);
    return db
      .selectFrom(page.as('messages'))
      .innerJoin('users as sender', 'sender.id', 'messages.sender_id')
      .select(selectFields(getMessageFields(scope)))
      .orderBy(order);
  });
}

export const selectMessage = defineHistoryQuery<{ messageId: string }>(
  ({ messageId }) => sql`messages.id = ${messageId}`,
);

export const selectOlderMessages = defineHistoryQuery<{ beforeId: string }>(
  ({ beforeId }) => sql`messages.id < ${beforeId}`,
);

export const selectNewerMessages = defineHistoryQuery<{ afterId: string }>(
  ({ afterId }) => sql`messages.id > ${afterId}`,
  sql`messages.id`,
);

export const selectChangedMessages = defineHistoryQuery<{ since: number }>(
  ({ since }) => sql`messages.sequence > ${since}`,
  sql`messages.sequence`,
);

export const selectPinnedMessages = defineHistoryQuery<{ beforeId: string }>(
  ({ viewerId, beforeId }) =>
    sql`messages.is_pinned and messages.id < ${beforeId} and ${isMessageContentVisible(viewerId, 'messages')}`,
);

export interface SearchValues {
  beforeId: string;
  prefixQuery: string;
}

/** Filters the newest messages. The result is the search's page only if it fills the page. */
export const selectRecentMatches = defineHistoryQuery<SearchValues>(
  ({
    id,
    viewerId,
    beforeId,
    prefixQuery,
  }) => sql`${isMessageContentVisible(viewerId, 'messages')} and messages.id = any(array(
    select id from (
      select id, search_vector from messages where conversation_id = ${id} and id < ${beforeId}
      order by id desc limit ${RECENT_MESSAGE_COUNT}
    ) as recent where search_vector @@ ${prefixQuery}::tsquery
    order by id desc limit ${MESSAGE_PAGE_SIZE * 2}
  ))`,
);

export const selectIndexedMatches = defineHistoryQuery<SearchValues>(
  ({
    viewerId,
    beforeId,
    prefixQuery,
  }) => sql`${isMessageContentVisible(viewerId, 'messages')} and messages.id = any(array(
    select id from messages where search_vector @@ ${prefixQuery}::tsquery and (id < ${beforeId}) is true
  ))`,
);

export const findMessageConversation = defineOptionalRowQuery(
  ({ messageId }: Params<{ messageId: string }>) =>
    db
      .selectFrom('messages')
      .select('conversation_id as conversationId')
      .where('id', '=', messageId)
      .where('conversation_id', 'is not', null)
      .$narrowType<{ conversationId: NotNull }>(),
);
