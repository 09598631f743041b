import type { NotificationType, ReportTargetType } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { deleteNotification, revertLikeNotification, upsertNotifications } from './causeQueries';
import { scheduleEmailSummaries } from './emailSummary/job';
import { EMAILED_NOTIFICATION_TYPES } from './emailSummary/sources';

/** Without `actorId` it is a club's own notice, and a repeat makes it new again. */
export interface NotificationEvent {
  type: NotificationType;
  actorId?: string;
  postId?: string;
  commentId?: string;
  clubId?: string;
  messageId?: string;
  eventId?: string;
  bookId?: string;
  pollId?: string;
  /** The case of a report's outcome. A later outcome of that case replaces it. */
  caseId?: string;
  targetType?: ReportTargetType;
}

type NotificationCause = NotificationEvent & { recipientId: string };

/** A recipient has at most one notification for each key. */
function getCauseKey({
  type,
  actorId,
  postId,
  commentId,
  clubId,
  messageId,
  eventId,
  bookId,
  pollId,
  caseId,
}: NotificationEvent): string {
  if (caseId) return `case:${caseId}`;
  if (commentId) return `comment:${commentId}`;
  if (messageId) return `message:${messageId}`;
  return [type, eventId ?? pollId ?? clubId ?? bookId, postId ?? actorId].filter(Boolean).join(':');
}

function emitChangeAfterCommit(
  { realtime }: ServerContext,
  transaction: Transaction,
  getRecipientIds: () => string[],
): void {
  transaction.runAfterCommit(() =>
    realtime.emitToUsers(getRecipientIds(), 'notifications:changed'),
  );
}

/** Stores notifications in the causing transaction, once for each cause, where policy allows. */
export async function enqueueNotifications(
  context: ServerContext,
  transaction: Transaction,
  recipientIds: string[],
  event: NotificationEvent,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const notifiedIds = upsertNotifications(transaction, {
    ...event,
    recipientIds,
    causeKey: getCauseKey(event),
  }).then(rows => rows.map(row => row.recipientId));
  emitChangeAfterCommit(context, transaction, transaction.deferResult(notifiedIds));
  if (EMAILED_NOTIFICATION_TYPES.includes(event.type))
    scheduleEmailSummaries(transaction, await notifiedIds);
}

export function enqueueNotification(
  context: ServerContext,
  transaction: Transaction,
  cause: NotificationCause,
): Promise<void> {
  return enqueueNotifications(context, transaction, [cause.recipientId], cause);
}

/** Removes the notification of a like, follow or follow request, after that row was deleted. */
export async function withdrawNotification(
  context: ServerContext,
  transaction: Transaction,
  cause: NotificationCause & { actorId: string },
): Promise<void> {
  const keyedCause = { ...cause, causeKey: getCauseKey(cause) };
  const deletedRow = await deleteNotification(transaction, keyedCause);
  if (cause.type === 'like' && deletedRow)
    await revertLikeNotification(transaction, { ...keyedCause, deletedId: deletedRow.id });
  // An older like changes the actors of its post's notification without changing the row.
  if (cause.type === 'like' || deletedRow)
    emitChangeAfterCommit(context, transaction, () => [cause.recipientId]);
}
