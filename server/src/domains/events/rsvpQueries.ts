import type { RsvpAnswer } from '@derkenar/contract';
import { sql } from 'kysely';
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

export const selectInterestedUsers = defineQuery(({ eventId }: Params<{ eventId: string }>) =>
  db
    .selectFrom('rsvps')
    .select('user_id as id')
    .where('event_id', '=', eventId)
    .where('answer', 'in', ['going', 'maybe']),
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
