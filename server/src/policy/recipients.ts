// Who receives a notification or a socket event, as SQL conditions.
import type { NotificationType } from '@derkenar/contract';
import { sql, type Expression } from 'kysely';
import {
  isActorAllowed,
  isSubjectVisible,
  type NotificationSubject,
} from './notificationVisibility';
import type { Condition, IdExpression } from './visibility';

interface NotificationCandidate extends NotificationSubject {
  type: Expression<NotificationType>;
  recipientId: IdExpression;
  actorId: IdExpression;
}

export function canReceiveNotification(candidate: NotificationCandidate): Condition {
  const { type, recipientId, actorId } = candidate;
  return sql`(
    ${isActorAllowed(recipientId, actorId)}
    and (select actor.status = 'active' from users as actor where actor.id = ${actorId})
    and (select recipient.status <> 'deleted' from users as recipient where recipient.id = ${recipientId})
    and not exists (
      select from notification_inboxes as inbox
      where inbox.user_id = ${recipientId} and ${type} = any(inbox.disabled_types)
    )
    and ${isSubjectVisible(recipientId, candidate)}
  )`;
}
