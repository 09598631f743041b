// Every write here runs under the conversation's row lock.
import { MAX_REQUEST_MESSAGES } from '@derkenar/contract';
import { sql, type Expression } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../core/query';
import type { ValidatedText } from '../../policy/textValidation';
import type { IdExpression } from '../../policy/visibility';
import { getSpoilerColumns, type SpoilerMark } from '../books/spoilers';
import { getMessageFields, type MessageRow } from './fields';

interface MessageValues extends SpoilerMark {
  id: string;
  sequence: number;
  clubId: string | null;
  pollId?: string;
  conversationId: string;
  senderId: string;
  idempotencyKey: string;
  text: ValidatedText;
  searchVector: string;
  hasPhoto: boolean;
  replyToId?: string | null;
  sharedPostId?: string | null;
  sharedBookId?: string | null;
}

/** It quotes nothing, since the sender's access may have ended. */
function getOwnMessageFields(
  viewerId: IdExpression,
  clubId: Expression<string | null>,
): Fields<MessageRow> {
  return {
    ...getMessageFields({ viewerId, clubId, clearedId: sql`null` }),
    reactions: sql`'[]'::json`,
    isBlocked: sql`false`,
  };
}

/** Takes the conversation's row lock. The id exceeds the last one even if the clock steps back. */
export const reserveMessageId = defineOptionalRowQuery(
  ({ conversationId }: Params<{ conversationId: string }>) =>
    db
      .updateTable('conversations')
      .set({
        sequence: sql`sequence + 1`,
        last_message_id: sql`greatest(create_time_ordered_id(), last_message_id + 1)`,
      })
      .where('id', '=', conversationId)
      .returning(['sequence', 'last_message_id as id']),
);

/**
 * Returns the message without its photo and quote. A direct conversation moves to the top of both
 * inboxes, and its sender accepts it and has read it.
 */
export const insertMessage = defineRowQuery((params: Params<MessageValues>) =>
  db
    .with('inboxes', query =>
      query
        .updateTable('conversation_states')
        .set({
          last_message_id: params.id,
          last_read_id: sql`case when user_id = ${params.senderId} then ${params.id} else last_read_id end`,
          is_accepted: sql`is_accepted or user_id = ${params.senderId}`,
        })
        .where('conversation_id', '=', params.conversationId)
        .where(sql<boolean>`${params.clubId}::text is null`),
    )
    .with('inserted', query =>
      query
        .insertInto('messages')
        .values({
          id: params.id,
          sequence: params.sequence,
          conversation_id: params.conversationId,
          sender_id: params.senderId,
          idempotency_key: params.idempotencyKey,
          text: params.text,
          search_vector: params.searchVector,
          has_photo: params.hasPhoto,
          reply_to_id: params.replyToId,
          shared_post_id: params.sharedPostId,
          shared_book_id: params.sharedBookId,
          poll_id: params.pollId,
          ...getSpoilerColumns(params),
        })
        .returningAll(),
    )
    .selectFrom('inserted as messages')
    .innerJoin('users as sender', 'sender.id', 'messages.sender_id')
    .select(
      selectFields<MessageRow>({
        ...getOwnMessageFields(params.senderId, params.clubId),
        photo: sql`null`,
      }),
    ),
);

/** Unsent messages count too, so that unsending gives a request no more room. */
export const countSentMessages = defineRowQuery(
  ({ conversationId, senderId }: Params<{ conversationId: string; senderId: string }>) => sql<{
    sentCount: number;
  }>`
    select count(*)::integer as "sentCount" from (
      select from messages where conversation_id = ${conversationId} and (sender_id = ${senderId}) is true
      limit ${MAX_REQUEST_MESSAGES}
    ) as sent`,
);

/** The viewer's own message in any state. */
export const findOwnMessage = defineOptionalRowQuery(
  ({ viewerId, idempotencyKey }: Params<{ viewerId: string; idempotencyKey: string }>) =>
    db
      .selectFrom('messages')
      .innerJoin('users as sender', 'sender.id', 'messages.sender_id')
      .select(
        selectFields(
          getOwnMessageFields(
            viewerId,
            sql`(select club_id from conversations where id = messages.conversation_id)`,
          ),
        ),
      )
      .where('messages.sender_id', '=', viewerId)
      .where('messages.idempotency_key', '=', idempotencyKey),
);

/** Gives a changed message the conversation's next sequence number. */
export const advanceMessageSequence = defineQuery(
  ({ conversationId, messageId }: Params<{ conversationId: string; messageId: string }>) => sql`
    with advanced as (
      update conversations set sequence = sequence + 1 where id = ${conversationId} returning sequence
    )
    update messages set sequence = (select sequence from advanced) where id = ${messageId}`,
);

export const updateMessageText = defineQuery(
  ({
    messageId,
    text,
    searchVector,
  }: Params<{ messageId: string; text: ValidatedText; searchVector: string }>) =>
    db
      .updateTable('messages')
      .set({ text, search_vector: searchVector, edited_at: sql`now()` })
      .where('id', '=', messageId)
      .where('text', '<>', text),
);

export const updateMessageSpoiler = defineQuery(
  (params: Params<SpoilerMark & { messageId: string }>) =>
    db.updateTable('messages').set(getSpoilerColumns(params)).where('id', '=', params.messageId),
);

/** The book that was the club's current one at `sentAt`. */
export const findClubBookAt = defineOptionalRowQuery(
  ({ clubId, sentAt }: Params<{ clubId: string | null; sentAt: string }>) => sql<{ id: string }>`
    select book_id as id from club_books
    where club_id = ${clubId} and started_at <= ${sentAt} and (finished_at <= ${sentAt}) is not true`,
);

export const updateMessagePin = defineQuery(
  ({ messageId, isPinned }: Params<{ messageId: string; isPinned: boolean }>) =>
    db.updateTable('messages').set({ is_pinned: isPinned }).where('id', '=', messageId),
);

/** The row stays, without content, for its position, its replies and its idempotency key. */
export const markMessageDeleted = defineQuery(({ messageId }: Params<{ messageId: string }>) =>
  db
    .with('removed_reactions', query =>
      query.deleteFrom('message_reactions').where('message_id', '=', messageId),
    )
    .updateTable('messages')
    .set({
      status: 'deleted',
      text: '',
      search_vector: '',
      has_photo: false,
      is_pinned: false,
      reply_to_id: null,
      shared_post_id: null,
      shared_book_id: null,
    })
    .where('id', '=', messageId),
);

/** Stores a tombstone unless the key has a message. It waits for a concurrent insert of that key. */
export const reserveMessageKey = defineQuery(
  ({ senderId, idempotencyKey }: Params<{ senderId: string; idempotencyKey: string }>) => sql`
    insert into messages (id, sender_id, idempotency_key, sequence, status, text, search_vector)
    values (create_time_ordered_id(), ${senderId}, ${idempotencyKey}, 0, 'deleted', '', '')
    on conflict (sender_id, idempotency_key) do nothing`,
);

interface ReactionKey {
  messageId: string;
  userId: string;
}

export const upsertReaction = defineQuery(
  ({ messageId, userId, emoji }: Params<ReactionKey & { emoji: string }>) =>
    db
      .insertInto('message_reactions')
      .values({ message_id: messageId, user_id: userId, emoji })
      .onConflict(conflict => conflict.columns(['message_id', 'user_id']).doUpdateSet({ emoji })),
);

export const deleteReaction = defineQuery(({ messageId, userId }: Params<ReactionKey>) =>
  db
    .deleteFrom('message_reactions')
    .where('message_id', '=', messageId)
    .where('user_id', '=', userId),
);

export const updateMessageHidden = defineQuery(
  ({ id, isHidden }: Params<{ id: string; isHidden: boolean }>) =>
    db
      .updateTable('messages')
      .set({ status: sql`case when ${isHidden} then 'hidden' else 'visible' end` })
      .where('id', '=', id)
      .where('status', '<>', 'deleted'),
);
