import type { Fanout } from '../../core/fanouts';
import { selectMemberBatch } from '../../policy/clubRecipients';
import { enqueueNotifications } from '../notifications/enqueue';
import { findOpenPoll } from './queries';

/** Notifies the members of a new poll, until it is closed, deleted or hidden. */
export const pollFanout: Fanout<{ clubId: string; pollId: string; adminId: string }> = {
  name: 'poll',
  listRecipients: async (transaction, range) =>
    (await findOpenPoll(transaction, range)) ? selectMemberBatch(transaction, range) : [],
  processBatch: (context, transaction, { userIds }, { clubId, pollId, adminId }) =>
    enqueueNotifications(
      context,
      transaction,
      userIds.filter(id => id !== adminId),
      { type: 'club_poll', clubId, pollId },
    ),
};
