// Who may be in a meeting, and whose media they receive. A string argument is a table's alias.
import { MEETING_OPENING_MINUTES, type MeetingEndReason } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import {
  isClubAdmin,
  isClubMember,
  isUnblocked,
  type Condition,
  type IdExpression,
} from './visibility';

const MAX_OVERRUN_MINUTES = 120;
/** How long a meeting without a host still counts as running, so that it outlasts an outage. */
const VACANCY_MINUTES = 5;

export type MeetingRefusal = Extract<
  MeetingEndReason,
  'access_lost' | 'suspended' | 'removed' | 'cancelled' | 'closed'
>;

/** Null while the user may join the event's meeting, or stay in it. */
export function getMeetingRefusal(
  userAlias: string,
  eventAlias: string,
): RawBuilder<MeetingRefusal | null> {
  const user = sql.table(userAlias);
  const event = sql.table(eventAlias);
  function hasFlag(column: 'has_joined' | 'is_removed'): Condition {
    return sql`exists (
      select from meeting_participants as flagged
      where flagged.event_id = ${event}.id and flagged.user_id = ${user}.id and ${sql.ref(`flagged.${column}`)}
    )`;
  }
  const isRunning = sql`exists (
    select from meetings as hosted where hosted.event_id = ${event}.id
      and hosted.lease_expires_at > now() - make_interval(mins => ${VACANCY_MINUTES})
  )`;
  return sql`(case
    when ${user}.status = 'deleted' or not ${isClubMember(sql`${user}.id`, sql`${event}.club_id`)}
      then 'access_lost'
    when ${user}.status = 'suspended' then 'suspended'
    when ${event}.is_cancelled then 'cancelled'
    when ${event}.mode <> 'online' or ${event}.is_meeting_ended
      or (select host.is_archived from clubs as host where host.id = ${event}.club_id)
      or now() < ${event}.starts_at - make_interval(mins => ${MEETING_OPENING_MINUTES})
      or now() >= ${event}.ends_at + make_interval(mins => ${MAX_OVERRUN_MINUTES})
      or (now() >= ${event}.ends_at and not (${hasFlag('has_joined')} and ${isRunning}))
      then 'closed'
    when ${hasFlag('is_removed')} then 'removed'
  end)`;
}

/** The event has ended, and its meeting still admits the user. */
export function canRejoinMeeting(userId: IdExpression, eventAlias: string): Condition {
  const endsAt = sql.ref(`${eventAlias}.ends_at`);
  return sql`(case when ${endsAt} between now() - make_interval(mins => ${MAX_OVERRUN_MINUTES}) and now()
    then exists (
      select from users as applicant
      where applicant.id = ${userId} and ${getMeetingRefusal('applicant', eventAlias)} is null
    ) else false end)`;
}

/** A block hides two participants from each other, except that an admin receives everyone. */
export function isParticipantVisible(
  viewerId: IdExpression,
  userId: IdExpression,
  eventAlias: string,
): Condition {
  const clubId = sql<string>`${sql.table(eventAlias)}.club_id`;
  return sql`(${isUnblocked(viewerId, userId)} or ${isClubAdmin(viewerId, clubId)})`;
}
