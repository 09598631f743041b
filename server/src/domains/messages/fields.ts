import type { Channel, Message, MessagePreview } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Fields } from '../../core/query';
import { isMessageContentVisible } from '../../policy/chatVisibility';
import { getAuthorFields } from '../../policy/userSummary';
import { isUnblocked, type Condition, type IdExpression } from '../../policy/visibility';
import { selectBookSummary } from '../books/fields';
import { getSpoilerFields } from '../books/spoilers';
import { getAttachedPhotos } from '../media/fields';

const PREVIEW_LENGTH = 200;

/** A preview's fields apart from its sender. */
export function getPreviewContentFields(
  messageAlias: string,
): Fields<Omit<MessagePreview, 'senderId'>> {
  const message = sql.table(messageAlias);
  return {
    id: sql`${message}.id::text`,
    text: sql`case when ${message}.status = 'visible' and not ${message}.is_spoiler
      then left(${message}.text, ${PREVIEW_LENGTH}) else '' end`,
    attachment: sql`case when ${message}.status <> 'visible' then null
      when ${message}.poll_id is not null then 'poll'
      when ${message}.has_photo then 'photo'
      when ${message}.shared_post_id is not null then 'post'
      when ${message}.shared_book_id is not null then 'book' end`,
    status: sql`${message}.status`,
    isSpoiler: sql`${message}.is_spoiler`,
    sentAt: sql`${message}.sent_at`,
  };
}

/** Selects `fields` and the sender of the newest readable message, aliased `quoted`, that meets `condition`. */
function selectWithSender<Content>(
  viewerId: IdExpression,
  condition: Condition,
  fields: Fields<Content>,
): RawBuilder<(Content & Pick<Message, 'senderId' | 'sender'>) | null> {
  const { authorId, author } = getAuthorFields('quoted_sender');
  return sql`(
    select ${jsonBuildObject({ ...fields, senderId: authorId, sender: author })}
    from (
      select * from messages as quoted
      where ${condition} and ${isMessageContentVisible(viewerId, 'quoted')}
      order by quoted.id desc limit 1
    ) as quoted
    join users as quoted_sender on quoted_sender.id = quoted.sender_id
  )`;
}

/** The preview of the newest readable message, aliased `quoted`, that meets `condition`. */
export function selectMessagePreview(
  viewerId: IdExpression,
  condition: Condition,
): RawBuilder<Channel['lastMessage']> {
  return selectWithSender(viewerId, condition, getPreviewContentFields('quoted'));
}

function selectQuote(
  viewerId: IdExpression,
  messageId: IdExpression,
): RawBuilder<Message['replyTo']> {
  return selectWithSender(viewerId, sql`quoted.id = ${messageId}`, {
    ...getPreviewContentFields('quoted'),
    text: sql<string>`left(quoted.text, ${PREVIEW_LENGTH})`,
    spoiler: getSpoilerFields('quoted').spoiler,
  });
}

interface MessageScope {
  viewerId: IdExpression;
  clubId: Expression<string | null>;
  clearedId: IdExpression;
}

export type MessageRow = Omit<Message, 'photoUrl'>;

/** For a query on `messages` that joins `users as sender`. Pass each row through `toMessage`. */
export function getMessageFields({
  viewerId,
  clubId,
  clearedId,
}: MessageScope): Fields<MessageRow> {
  const { authorId, author } = getAuthorFields('sender');
  return {
    ...getPreviewContentFields('messages'),
    ...getSpoilerFields('messages'),
    text: sql`messages.text`,
    pollId: sql`messages.poll_id`,
    conversationId: sql`messages.conversation_id`,
    clubId: sql`${clubId}::text`,
    senderId: authorId,
    sender: author,
    photo: sql`case when messages.has_photo then ${getAttachedPhotos('message', sql`messages.id`)} -> 0 end`,
    sharedPostId: sql`messages.shared_post_id`,
    sharedBook: selectBookSummary(sql`messages.shared_book_id`),
    replyToId: sql`messages.reply_to_id`,
    replyTo: sql`case when messages.reply_to_id > ${clearedId}
      then ${selectQuote(viewerId, sql`messages.reply_to_id`)} end`,
    reactions: sql`to_json(array(
      select json_build_object('emoji', emoji, 'count', count(*), 'isOwn', bool_or(user_id = ${viewerId}))
      from message_reactions
      where message_id = messages.id and ${isUnblocked(viewerId, sql`message_reactions.user_id`)}
      group by emoji order by count(*) desc, emoji
    ))`,
    isPinned: sql`messages.is_pinned`,
    editedAt: sql`messages.edited_at`,
    isBlocked: sql`not ${isUnblocked(viewerId, sql`messages.sender_id`)}`,
    sequence: sql`messages.sequence`,
    idempotencyKey: sql`case when messages.sender_id = ${viewerId} then messages.idempotency_key end`,
  };
}

const NO_CONTENT = {
  text: '',
  attachment: null,
  photo: null,
  photoUrl: null,
  sharedPostId: null,
  pollId: null,
  sharedBook: null,
  replyToId: null,
  replyTo: null,
  reactions: [],
} satisfies Partial<Message>;

/** Drops the content of a hidden or deleted message, and of a blocked one unless it is opened. */
export function toMessage(row: MessageRow, { isOpened = false } = {}): Message {
  const hasContent = row.status === 'visible' && (isOpened || !row.isBlocked);
  return hasContent ? { ...row, photoUrl: row.photo?.url ?? null } : { ...row, ...NO_CONTENT };
}
