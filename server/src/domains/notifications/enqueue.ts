import type { NotificationType } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { db, defineQuery, type Params } from '../../core/query';

export interface NotificationCause {
  type: NotificationType;
  recipientId: string;
  actorId: string;
  postId?: string;
  commentId?: string;
}

const insertNotification = defineQuery((params: Params<NotificationCause>) =>
  db
    .insertInto('notifications')
    .values({
      type: params.type,
      recipient_id: params.recipientId,
      actor_id: params.actorId,
      post_id: params.postId,
      comment_id: params.commentId,
    }),
);

const deleteNotification = defineQuery((params: Params<NotificationCause>) =>
  db
    .deleteFrom('notifications')
    .where('type', '=', params.type)
    .where('recipient_id', '=', params.recipientId)
    .where('actor_id', '=', params.actorId)
    .where('post_id', 'is not distinct from', params.postId),
);

/** Stores a notification in the causing transaction, once for each cause, if policy allows it. */
export async function enqueueNotification(
  context: ServerContext,
  transaction: Transaction,
  cause: NotificationCause,
): Promise<void> {
  if (cause.recipientId === cause.actorId) return;
  await insertNotification(transaction, cause);
  transaction.runAfterCommit(() =>
    context.realtime.emitToUsers([cause.recipientId], 'notifications:changed'),
  );
}

/** Removes the notification of a like, follow or follow request that was taken back. */
export async function withdrawNotification(
  _context: ServerContext,
  transaction: Transaction,
  cause: NotificationCause,
): Promise<void> {
  await deleteNotification(transaction, cause);
}
