import type { ClubEvent } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { enqueueFanout, type Fanout } from '../../core/fanouts';
import { enqueueJobs } from '../../core/jobs';
import { selectMemberBatch } from '../../policy/clubRecipients';
import { enqueueNotifications } from '../notifications/enqueue';
import { eventMailJob, type EventChange } from './mail';
import { findEventState } from './queries';
import { selectAttendeeBatch } from './rsvpQueries';

type EventNoticeType = EventChange | 'event_created' | 'meeting_started' | 'event_reminder';

interface EventNotice {
  type: EventNoticeType;
  /** The admin who caused it, and is not notified. */
  adminId?: string;
}

function isNoticeCurrent(type: EventNoticeType, status: ClubEvent['status']): boolean {
  if (status === 'cancelled') return type === 'event_cancelled';
  // An admin can move an event into the past.
  return status !== 'ended' || type === 'event_moved';
}

export const eventFanout: Fanout<EventNotice & { clubId: string; eventId: string }> = {
  name: 'event',
  async listRecipients(transaction, range) {
    const { type } = range;
    const event = await findEventState(transaction, range);
    if (!event || !isNoticeCurrent(type, event.status)) return [];
    const isNewEvent = type === 'event_created' || type === 'meeting_started';
    return (isNewEvent ? selectMemberBatch : selectAttendeeBatch)(transaction, range);
  },
  async processBatch(context, transaction, batch, { type, clubId, eventId, adminId }) {
    const userIds = batch.userIds.filter(id => id !== adminId);
    await enqueueNotifications(context, transaction, userIds, { type, clubId, eventId });
    if (type !== 'event_moved' && type !== 'event_cancelled') return;
    await enqueueJobs(
      transaction,
      eventMailJob,
      userIds.map(userId => ({ payload: { eventId, userId, type } })),
    );
  },
};

/**
 * Tells every member of a new event, and those who answered going or maybe of a reminder, move or
 * cancellation. A move or cancellation is also mailed.
 */
export function enqueueEventNotice(
  context: ServerContext,
  transaction: Transaction,
  { id: eventId, clubId }: Pick<ClubEvent, 'id' | 'clubId'>,
  notice: EventNotice,
  delaySeconds?: number,
): void {
  enqueueFanout(context, transaction, eventFanout, {
    subjectId: eventId,
    payload: { ...notice, clubId, eventId },
    delaySeconds,
  });
}
