import type { ClubEvent } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Fields } from '../../core/query';
import { areAttendeesVisible, getClubReference } from '../../policy/clubVisibility';
import { canRejoinMeeting } from '../../policy/meetingAccess';
import { getClubRole, isClubMember, type IdExpression } from '../../policy/visibility';
import { selectBookSummary } from '../books/fields';

export const eventStatus = sql<ClubEvent['status']>`case when events.is_cancelled then 'cancelled'
  when events.ends_at <= statement_timestamp() then 'ended'
  when events.starts_at <= statement_timestamp() then 'live'
  else 'scheduled' end`;

export function getEventFields(viewerId: IdExpression): Fields<ClubEvent> {
  const clubId = sql<string>`events.club_id`;
  const isMember = isClubMember(viewerId, clubId);
  function limitToMembers<Value>(value: Expression<Value>): RawBuilder<Value | null> {
    return sql`case when ${isMember} then ${value} end`;
  }
  return {
    id: sql`events.id`,
    clubId,
    club: getClubReference(clubId),
    title: sql`events.title`,
    startsAt: sql`events.starts_at`,
    endsAt: sql`events.ends_at`,
    mode: sql`events.mode`,
    status: eventStatus,
    place: limitToMembers(sql`events.place`),
    description: sql`coalesce(${limitToMembers(sql`events.description`)}, '')`,
    book: limitToMembers(selectBookSummary(sql`events.book_id`)),
    meetingRoomId: limitToMembers(sql`case when events.mode = 'online' then events.id end`),
    canRejoin: canRejoinMeeting(viewerId, 'events'),
    rsvpCounts: sql`(
      select json_build_object(
        'going', coalesce(sum(going_count), 0),
        'maybe', coalesce(sum(maybe_count), 0),
        'no', coalesce(sum(no_count), 0)
      )
      from rsvp_totals where rsvp_totals.event_id = events.id and ${isMember}
    )`,
    viewerAnswer: limitToMembers(
      sql`(select answer from rsvps where rsvps.event_id = events.id and rsvps.user_id = ${viewerId})`,
    ),
    viewerRole: getClubRole(viewerId, clubId),
    canListAttendees: areAttendeesVisible(viewerId, 'events'),
    serverTime: sql`statement_timestamp()`,
  };
}
