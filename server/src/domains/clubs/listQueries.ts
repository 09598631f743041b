import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import { db, defineQuery, selectFields, type Params } from '../../core/query';
import { countUnreadMessages, selectUnreadChannels } from '../../policy/chatVisibility';
import { isClubDiscoverable } from '../../policy/clubVisibility';
import { selectJoinedClubIds } from '../../policy/visibility';
import { getClubFields } from './fields';

/** A null filter matches every club. */
interface ClubFilter {
  viewerId: string;
  prefixQuery: string | null;
  city: string | null;
  districtKey: string | null;
  joinMode: string | null;
  meetsOnline: boolean | null;
  excludesJoined: boolean;
  offset: number;
}

export const selectClubPage = defineQuery((filter: Params<ClubFilter>) => {
  const viewerCity = sql`(select city from users where id = ${filter.viewerId})`;
  const firstCity = sql`coalesce(${filter.city}, ${viewerCity})`;
  // The planner underestimates bare optional filters, and would sort every club.
  const candidates = sql`select id from clubs
    where ${isClubDiscoverable('clubs')} and coalesce(
      (not ${filter.excludesJoined}::boolean or id <> all(array${selectJoinedClubIds(filter.viewerId)}))
      and starts_with(coalesce(district_key, ''), ${filter.districtKey})
      and join_mode = ${filter.joinMode} and meets_online = ${filter.meetsOnline}
      and search_vector @@ ${filter.prefixQuery}::tsquery, true)`;
  const largestFirst = sql`order by member_count desc, id desc limit ${filter.offset}::bigint + ${PAGE_QUERY_LIMIT}`;
  const page = db
    .selectFrom('clubs')
    .selectAll()
    .where(
      'id',
      '=',
      sql<string>`any(array(
      (${candidates} and city = ${firstCity} ${largestFirst})
      union all
      (${candidates} and ${filter.city} is null and city <> ${firstCity} ${largestFirst})
    ))`,
    )
    .orderBy(sql`city = ${viewerCity}`, 'desc')
    .orderBy('member_count', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .offset(filter.offset);
  return db
    .selectFrom(page.as('clubs'))
    .select(selectFields(getClubFields(filter.viewerId)))
    .orderBy(sql`clubs.city = ${viewerCity}`, 'desc')
    .orderBy('clubs.member_count', 'desc')
    .orderBy('clubs.id', 'desc');
});

export const selectJoinedClubPage = defineQuery(
  ({ viewerId, beforeId }: Params<{ viewerId: string; beforeId: string }>) =>
    db
      .selectFrom('memberships')
      .innerJoin('clubs', 'clubs.id', 'memberships.club_id')
      .select(selectFields(getClubFields(viewerId)))
      .select([
        'memberships.id as cursorId',
        sql<number>`(
        select coalesce(sum(${countUnreadMessages(viewerId, sql`channel.id`, sql`channel.last_read_id`)}), 0)::integer
        from ${selectUnreadChannels(viewerId)} as channel where channel.club_id = clubs.id
      )`.as('unreadCount'),
      ])
      .where('memberships.user_id', '=', viewerId)
      .where('memberships.state', 'in', ['active', 'requested'])
      .where('memberships.id', '<', beforeId)
      .orderBy('memberships.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);
