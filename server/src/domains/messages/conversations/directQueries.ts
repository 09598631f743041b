import { sql } from 'kysely';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../../core/query';
import type { ConversationKey } from '../access';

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
