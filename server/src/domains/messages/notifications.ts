import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import type { Viewer } from '../../core/session';
import { listUnmutedMemberIds } from '../../policy/recipients';
import { scheduleEmailSummaries } from '../notifications/emailSummary/job';
import { enqueueNotifications } from '../notifications/enqueue';
import { findMentionedUserIds } from '../users/mentions';
import type { ConversationAccess } from './access';

interface StoredMessage {
  id: string;
  text: string;
  sender: Viewer;
  access: ConversationAccess;
}

/** A mention notifies only in a club: a direct message is its own notice. */
export async function notifyMentionedMembers(
  context: ServerContext,
  transaction: Transaction,
  { id, text, sender, access }: StoredMessage,
): Promise<void> {
  if (!access.clubId) return;
  const recipientIds = await findMentionedUserIds(transaction, text);
  await enqueueNotifications(context, transaction, recipientIds, {
    type: 'mention',
    actorId: sender.id,
    clubId: access.clubId,
    messageId: id,
  });
}

export async function notifyOfNewMessage(
  context: ServerContext,
  transaction: Transaction,
  message: StoredMessage,
): Promise<void> {
  const {
    id: conversationId,
    clubId,
    isAnnouncement,
    otherUserId,
    isOtherRequest,
  } = message.access;
  await notifyMentionedMembers(context, transaction, message);
  if (clubId && isAnnouncement) {
    const memberIds = await listUnmutedMemberIds(transaction, { clubId, conversationId });
    await enqueueNotifications(context, transaction, memberIds, {
      type: 'club_announcement',
      actorId: message.sender.id,
      clubId,
      messageId: message.id,
    });
  }
  if (otherUserId && !isOtherRequest) scheduleEmailSummaries(transaction, [otherUserId]);
}
