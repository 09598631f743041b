// What a viewer may see of clubs and events. A string argument is the alias of a table in the query.
import type { ClubReference } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { getClubRole, isClubMember, type Condition, type IdExpression } from './visibility';

/** The club appears in browsing, search and suggestions. Any club opens through its link. */
export function isClubDiscoverable(clubAlias: string): Condition {
  const club = sql.table(clubAlias);
  return sql`(${club}.is_listed and not ${club}.is_archived and not ${club}.is_hidden)`;
}

export const MASKED_CLUB_NAME = '•••';

/** A hidden club's name, texts, cover and events are masked for everyone but its members. */
export function isClubMasked(viewerId: IdExpression, clubAlias: string): Condition {
  const club = sql.table(clubAlias);
  return sql`(${club}.is_hidden and not ${isClubMember(viewerId, sql`${club}.id`)})`;
}

export function getClubReference(clubId: Expression<string | null>): RawBuilder<ClubReference> {
  return sql`(
    select json_build_object('id', named_club.id::text, 'name', named_club.name)
    from clubs as named_club where named_club.id = ${clubId}
  )`;
}

/** Anyone can join an open club, so there only admins see who attends in person. */
export function areAttendeesVisible(viewerId: IdExpression, eventAlias: string): Condition {
  const event = sql.table(eventAlias);
  return sql`(case ${getClubRole(viewerId, sql`${event}.club_id`)}
    when 'admin' then true
    when 'member' then ${event}.mode = 'online'
      or (select host.join_mode = 'approval' from clubs as host where host.id = ${event}.club_id)
    else false
  end)`;
}

/** A member's progress shows in the club unless they hide it. A private account must choose to show it. */
export function isProgressShared(userId: IdExpression, clubId: IdExpression): Condition {
  return sql`(
    select coalesce(sharing.shares_progress, not sharer.is_private)
    from memberships as sharing join users as sharer on sharer.id = sharing.user_id
    where sharing.user_id = ${userId} and sharing.club_id = ${clubId}
  )`;
}

/** A club's progress and ratings are the same for every member, so they omit the viewer's own private entries too. */
export function isShelfItemCounted(shelfItemAlias: string): Condition {
  return sql`(not ${sql.table(shelfItemAlias)}.is_private)`;
}
