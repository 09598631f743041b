import type { RsvpAnswer } from '@derkenar/contract';
import { sql } from 'kysely';
import { FANOUT_BATCH_SIZE, type FanoutRecipient, type RecipientRange } from '../../core/fanouts';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import { db, defineQuery, selectFields, type Params } from '../../core/query';
import { getUserSummaryFields } from '../../policy/userSummary';
import { isUserVisible } from '../../policy/visibility';

export const upsertRsvp = defineQuery(
  ({ eventId, userId, answer }: Params<{ eventId: string; userId: string; answer: RsvpAnswer }>) =>
    db
      .insertInto('rsvps')
      .values({ event_id: eventId, user_id: userId, answer })
      .onConflict(conflict => conflict.columns(['user_id', 'event_id']).doUpdateSet({ answer })),
);

/** For a reader whose membership ends. Their answers to past events stay. */
export const deleteUpcomingRsvps = defineQuery(
  ({ clubId, userId }: Params<{ clubId: string; userId: string }>) =>
    db
      .deleteFrom('rsvps')
      .where('user_id', '=', userId)
      .where(
        'event_id',
        'in',
        db
          .selectFrom('events')
          .select('id')
          .where('club_id', '=', clubId)
          .where('ends_at', '>', sql<string>`now()`),
      ),
);

/** Those who answered going or maybe. A changed answer keeps its id, and so its position in the order. */
export const selectAttendeeBatch = defineQuery(
  ({
    eventId,
    afterId,
    beforeId,
  }: Params<RecipientRange & { eventId: string }>) => sql<FanoutRecipient>`
    select rsvp.user_id as "userId", rsvp.id as "cursorId"
    from unnest(array['going', 'maybe']) as attending (answer)
    cross join lateral (
      select user_id, id from rsvps
      where event_id = ${eventId} and answer = attending.answer and id > ${afterId} and id < ${beforeId}
      order by id limit ${FANOUT_BATCH_SIZE}
    ) as rsvp
    order by rsvp.id limit ${FANOUT_BATCH_SIZE}`,
);

export const selectAttendeePage = defineQuery(
  (params: Params<{ viewerId: string; eventId: string; answer: RsvpAnswer; beforeId: string }>) =>
    db
      .selectFrom('rsvps')
      .innerJoin('users', 'users.id', 'rsvps.user_id')
      .select(selectFields(getUserSummaryFields('users')))
      .select('rsvps.id as cursorId')
      .where('rsvps.event_id', '=', params.eventId)
      .where('rsvps.answer', '=', params.answer)
      .where('rsvps.id', '<', params.beforeId)
      .where(isUserVisible(params.viewerId, 'users'))
      .orderBy('rsvps.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);
