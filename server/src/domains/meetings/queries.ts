import { MAX_MEETING_PARTICIPANTS } from '@derkenar/contract';
import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Params,
  type Query,
} from '../../core/query';
import { isMediaVisible } from '../../policy/mediaVisibility';
import { getMeetingRefusal, isParticipantVisible } from '../../policy/meetingAccess';
import { getUserSummaryFields } from '../../policy/userSummary';
import { isClubAdmin } from '../../policy/visibility';

export interface ParticipantKey {
  eventId: string;
  userId: string;
}

export const findAdmission = defineOptionalRowQuery(({ eventId, userId }: Params<ParticipantKey>) =>
  db
    .selectFrom(['events', 'users'])
    .select([
      getMeetingRefusal('users', 'events').as('refusal'),
      sql<boolean>`exists (
        select from meetings where meetings.event_id = events.id and lease_expires_at > now()
          and cardinality(array_remove(connected_user_ids, users.id)) >= ${MAX_MEETING_PARTICIPANTS}
      )`.as('isFull'),
      sql<boolean>`events.is_cancelled or events.ends_at <= now()`.as('isEventClosed'),
    ])
    .where('events.id', '=', eventId)
    .where('users.id', '=', userId),
);

/** Returns a row for each session that still exists. */
export const selectParticipantAccess = defineQuery(
  (params: Params<{ eventId: string; sessionIds: string[]; userIds: string[] }>) => {
    const userId = sql<string>`users.id`;
    const { displayName, avatarUrl } = getUserSummaryFields('users');
    return db
      .selectFrom(['events', 'sessions'])
      .innerJoin('users', 'users.id', 'sessions.account_id')
      .select(selectFields({ displayName, avatarUrl }))
      .select([
        'sessions.id as sessionId',
        getMeetingRefusal('users', 'events').as('refusal'),
        isClubAdmin(userId, sql`events.club_id`).as('isAdmin'),
        sql<boolean>`exists (
          select from meeting_participants where event_id = events.id and user_id = users.id and is_muted
        )`.as('isMuted'),
        sql<string[]>`array(
          select other.id::text from unnest(${params.userIds}::bigint[]) as other(id)
          where ${isParticipantVisible(userId, sql`other.id`, 'events')}
        )`.as('visibleUserIds'),
      ])
      .where('events.id', '=', params.eventId)
      .where('sessions.id', '=', sql<string>`any(${params.sessionIds})`);
  },
);
export type ParticipantAccess = Awaited<ReturnType<typeof selectParticipantAccess>>[number];

/** The query writes no row, and returns none, for a reader who has never been in the club. */
function defineFlagQuery(
  column: 'has_joined' | 'is_muted' | 'is_removed',
): Query<ParticipantKey & { value: boolean }, unknown> {
  return defineOptionalRowQuery((params: Params<ParticipantKey & { value: boolean }>) =>
    db
      .insertInto('meeting_participants')
      .columns(['event_id', 'user_id', column])
      .expression(
        db
          .selectFrom('events')
          .innerJoin('memberships', 'memberships.club_id', 'events.club_id')
          .select(['events.id', 'memberships.user_id', sql`${params.value}::boolean`.as('value')])
          .where('events.id', '=', params.eventId)
          .where('memberships.user_id', '=', params.userId),
      )
      .onConflict(conflict =>
        conflict.columns(['event_id', 'user_id']).doUpdateSet({ [column]: params.value }),
      )
      .returning('user_id'),
  );
}

export const flagQueries = {
  hasJoined: defineFlagQuery('has_joined'),
  isMuted: defineFlagQuery('is_muted'),
  isRemoved: defineFlagQuery('is_removed'),
};

export const selectRemovedPage = defineQuery(
  ({ eventId, beforeId }: Params<{ eventId: string; beforeId: string }>) =>
    db
      .selectFrom('meeting_participants')
      .innerJoin('users', 'users.id', 'meeting_participants.user_id')
      .select(selectFields(getUserSummaryFields('users')))
      .select('users.id as cursorId')
      .where('event_id', '=', eventId)
      .where('is_removed', '=', true)
      .where('users.status', '<>', 'deleted')
      .where('users.id', '<', beforeId)
      .orderBy('users.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);

export const findParticipantAvatar = defineOptionalRowQuery(
  (params: Params<ParticipantKey & { viewerSessionId: string }>) =>
    db
      .selectFrom(['sessions', 'users as viewer', 'meeting_participants'])
      .innerJoin('events', 'events.id', 'meeting_participants.event_id')
      .innerJoin('users', 'users.id', 'meeting_participants.user_id')
      .innerJoin('media', 'media.id', 'users.avatar_media_id')
      .select('media.id')
      .where('events.id', '=', params.eventId)
      .where('users.id', '=', params.userId)
      .where('sessions.id', '=', params.viewerSessionId)
      .whereRef('viewer.id', '=', 'sessions.account_id')
      .where(getMeetingRefusal('viewer', 'events'), 'is', null)
      .where(isMediaVisible(sql`viewer.id`, 'media')),
);
