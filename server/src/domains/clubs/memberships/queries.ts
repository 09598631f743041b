import type { Membership } from '@derkenar/contract';
import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import { db, defineQuery, defineRowQuery, selectFields, type Params } from '../../../core/query';
import type { ValidatedText } from '../../../policy/textValidation';
import { getUserSummaryFields } from '../../../policy/userSummary';
import { isClubAdmin, isUserVisible } from '../../../policy/visibility';
import { getMembership } from '../access';

export interface MembershipKey {
  clubId: string;
  userId: string;
}

export const selectMembership = defineRowQuery(({ clubId, userId }: Params<MembershipKey>) =>
  db.selectNoFrom(getMembership(userId, clubId).as('membership')),
);

export const selectRemoval = defineRowQuery(({ clubId, userId }: Params<MembershipKey>) =>
  db
    .selectFrom('memberships')
    .select('is_removed_after_leaving as isRemovedAfterLeaving')
    .where('club_id', '=', clubId)
    .where('user_id', '=', userId),
);

export const upsertMembership = defineQuery(
  (params: Params<MembershipKey & Membership & { joinAnswer?: ValidatedText }>) => {
    const columns = {
      role: params.role,
      state: params.state,
      join_answer: sql<string>`nullif(${params.joinAnswer}, '')`,
    };
    const isSameState = sql`memberships.state = excluded.state`;
    return db
      .insertInto('memberships')
      .values({ ...columns, club_id: params.clubId, user_id: params.userId })
      .onConflict(conflict =>
        conflict.columns(['user_id', 'club_id']).doUpdateSet({
          ...columns,
          id: sql`case when ${isSameState} then memberships.id else excluded.id end`,
          is_removed_after_leaving: sql`excluded.state = 'removed'
            and (memberships.state = 'left' or memberships.is_removed_after_leaving)`,
          updated_at: sql`now()`,
        }),
      );
  },
);

export const updateMemberCount = defineQuery(
  ({ clubId, delta }: Params<{ clubId: string; delta: number }>) =>
    db
      .updateTable('clubs')
      .set({ member_count: sql`member_count + ${delta}` })
      .where('id', '=', clubId),
);

interface MemberFilter {
  viewerId: string;
  clubId: string;
  state: Membership['state'];
  prefixQuery: string | null;
  beforeId: string;
}

/** An admin's list includes blocked members, whom they must be able to manage. */
export const selectMemberPage = defineQuery(
  ({ viewerId, clubId, state, prefixQuery, beforeId }: Params<MemberFilter>) => {
    const isAdmin = isClubAdmin(viewerId, clubId);
    return db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.user_id')
      .select(selectFields(getUserSummaryFields('users')))
      .select([
        'memberships.id as cursorId',
        'memberships.role',
        'memberships.state',
        'memberships.updated_at as updatedAt',
        sql<string | null>`case when ${isAdmin} then memberships.join_answer end`.as('joinAnswer'),
      ])
      .where('memberships.club_id', '=', clubId)
      .where('memberships.state', '=', state)
      .where('memberships.id', '<', beforeId)
      .where(
        sql<boolean>`(${isUserVisible(viewerId, 'users')} or (${isAdmin} and users.status <> 'deleted'))`,
      )
      .where(sql<boolean>`(users.search_vector @@ ${prefixQuery}::tsquery) is not false`)
      .orderBy('memberships.id', 'desc')
      .limit(PAGE_QUERY_LIMIT)
      .$narrowType<Membership>();
  },
);

export const updateProgressSharing = defineQuery(
  ({ clubId, userId, sharesProgress }: Params<MembershipKey & { sharesProgress: boolean }>) =>
    db
      .updateTable('memberships')
      .set({ shares_progress: sharesProgress })
      .where('club_id', '=', clubId)
      .where('user_id', '=', userId),
);
