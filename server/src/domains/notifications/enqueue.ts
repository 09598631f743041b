import type { NotificationType } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { deleteNotification, revertLikeNotification, upsertNotification } from './causeQueries';
import { scheduleEmailSummary } from './emailSummary/job';
import { EMAILED_NOTIFICATION_TYPES } from './emailSummary/sources';

export interface NotificationCause {
  type: NotificationType;
  recipientId: string;
  actorId: string;
  postId?: string;
  commentId?: string;
}

/** A recipient has at most one notification for each key. */
function getCauseKey({ type, actorId, postId, commentId }: NotificationCause): string {
  return commentId ? `comment:${commentId}` : `${type}:${postId ?? actorId}`;
}

function emitChangeAfterCommit(
  { realtime }: ServerContext,
  transaction: Transaction,
  recipientId: string,
): void {
  transaction.runAfterCommit(() => realtime.emitToUsers([recipientId], 'notifications:changed'));
}

/** Stores a notification in the causing transaction, once for each cause, if policy allows it. */
export async function enqueueNotification(
  context: ServerContext,
  transaction: Transaction,
  cause: NotificationCause,
): Promise<void> {
  if (!(await upsertNotification(transaction, { ...cause, causeKey: getCauseKey(cause) }))) return;
  if (EMAILED_NOTIFICATION_TYPES.includes(cause.type))
    await scheduleEmailSummary(transaction, cause.recipientId);
  emitChangeAfterCommit(context, transaction, cause.recipientId);
}

/** Removes the notification of a like, follow or follow request, after that row was deleted. */
export async function withdrawNotification(
  context: ServerContext,
  transaction: Transaction,
  cause: NotificationCause,
): Promise<void> {
  const keyedCause = { ...cause, causeKey: getCauseKey(cause) };
  const deletedRow = await deleteNotification(transaction, keyedCause);
  if (cause.type === 'like' && deletedRow)
    await revertLikeNotification(transaction, { ...keyedCause, deletedId: deletedRow.id });
  // An older like changes the actors of its post's notification without changing the row.
  if (cause.type === 'like' || deletedRow)
    emitChangeAfterCommit(context, transaction, cause.recipientId);
}
