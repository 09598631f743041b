import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { enqueueFanout, type Fanout } from '../../core/fanouts';
import type { Viewer } from '../../core/session';
import { selectUnmutedMemberBatch } from '../../policy/clubRecipients';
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

interface Announcement {
  clubId: string;
  conversationId: string;
  messageId: string;
  actorId: string;
}

export const announcementFanout: Fanout<Announcement> = {
  name: 'announcement',
  listRecipients: selectUnmutedMemberBatch,
  processBatch: (context, transaction, { userIds }, announcement) =>
    enqueueNotifications(context, transaction, userIds, {
      ...announcement,
      type: 'club_announcement',
    }),
};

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
    enqueueFanout(context, transaction, announcementFanout, {
      subjectId: conversationId,
      payload: { clubId, conversationId, messageId: message.id, actorId: message.sender.id },
    });
  }
  if (otherUserId && !isOtherRequest) scheduleEmailSummaries(transaction, [otherUserId]);
}
