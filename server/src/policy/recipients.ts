// Who receives a notification or a socket event.
import type { NotificationType } from '@derkenar/contract';
import { sql, type Expression } from 'kysely';
import type { Executor } from '../core/database';
import { defineQuery, type Params } from '../core/query';
import {
  isActorAllowed,
  isSubjectVisible,
  type NotificationSubject,
} from './notificationVisibility';
import type { Condition, IdExpression } from './visibility';
import { isUnblocked } from './visibility';

interface NotificationCandidate extends NotificationSubject {
  type: Expression<NotificationType>;
  recipientId: IdExpression;
  /** Null for a notice from a club itself. */
  actorId: IdExpression;
}

export function canReceiveNotification(candidate: NotificationCandidate): Condition {
  const { type, recipientId, actorId } = candidate;
  return sql`(
    (${actorId} is null or (${isActorAllowed(recipientId, actorId)}
    and (select actor.status = 'active' from users as actor where actor.id = ${actorId})))
    and (select recipient.status <> 'deleted' from users as recipient where recipient.id = ${recipientId})
    and not exists (
      select from notification_inboxes as inbox
      where inbox.user_id = ${recipientId} and ${type} = any(inbox.disabled_types)
    )
    and ${isSubjectVisible(recipientId, candidate)}
  )`;
}

/** Without `senderId`, everyone in the conversation is in `full`. */
export interface ConversationEvent {
  conversationId: string;
  senderId?: string;
  /** The message that the event quotes. */
  quotedId?: string | null;
}

/** `placeholder` holds the club admins with a block against the sender; other such members get nothing. */
type RecipientGroup = 'sender' | 'full' | 'withoutQuote' | 'placeholder';
export type RecipientGroups = Record<RecipientGroup, string[]>;

const selectConversationRecipients = defineQuery(
  ({ conversationId, senderId, quotedId }: Params<ConversationEvent>) => {
    const recipientId = sql<string>`recipient.user_id`;
    return sql<{ name: RecipientGroup | null; ids: string[] }>`
    select
      case when ${recipientId} = ${senderId} then 'sender'
        when not ${isUnblocked(senderId, recipientId)} then case when recipient.role = 'admin' then 'placeholder' end
        when ${quotedId}::bigint is null then 'full'
        when ${isUnblocked(sql`(select sender_id from messages where id = ${quotedId})`, recipientId)}
          and ${quotedId} > recipient.cleared_id then 'full'
        else 'withoutQuote'
      end as name,
      json_agg(${recipientId}::text) as ids
    from (
      select user_id, role, 0 as cleared_id from memberships
      where club_id = (select club_id from conversations where id = ${conversationId}) and state = 'active'
      union all
      select user_id, 'member', cleared_id from conversation_states
      where conversation_id = (select id from conversations where id = ${conversationId} and club_id is null)
    ) as recipient
    group by 1`;
  },
);

/** Groups the readers who are in a conversation now by what they may receive of an event. */
export async function listConversationRecipients(
  executor: Executor,
  event: ConversationEvent,
): Promise<RecipientGroups> {
  const groups: RecipientGroups = {
    sender: [],
    full: [],
    withoutQuote: [],
    placeholder: [],
  };
  for (const { name, ids } of await selectConversationRecipients(executor, event)) {
    if (name) groups[name] = ids;
  }
  return groups;
}
