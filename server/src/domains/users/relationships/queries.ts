import type { ExistingUserSummary, FollowState, UserListItem } from '@derkenar/contract';
import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import {
  db,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Params,
  type Query,
} from '../../../core/query';
import { getUserListItemFields, getUserSummaryFields } from '../../../policy/userSummary';
import { getFollowState, isUserContentVisible, isUserVisible } from '../../../policy/visibility';

export interface Follow {
  followerId: string;
  followeeId: string;
}

/** Orders every change to the follows and blocks of two readers, and to their privacy. */
export const lockUsers = defineQuery(({ userIds }: Params<{ userIds: string[] }>) =>
  db
    .selectFrom('users')
    .select(['id', 'status'])
    .where('id', '=', sql<string>`any(${userIds})`)
    .orderBy('id')
    .forNoKeyUpdate(),
);

export const selectFollowState = defineRowQuery(({ followerId, followeeId }: Params<Follow>) =>
  db.selectNoFrom(getFollowState(followerId, followeeId).as('state')),
);

export const upsertFollow = defineQuery(
  ({ followerId, followeeId, state }: Params<Follow & { state: FollowState }>) =>
    db
      .insertInto('follows')
      .values({ follower_id: followerId, followee_id: followeeId, state })
      .onConflict(conflict =>
        conflict.columns(['follower_id', 'followee_id']).doUpdateSet({ state }),
      ),
);

export const deleteFollow = defineQuery(({ followerId, followeeId }: Params<Follow>) =>
  db
    .deleteFrom('follows')
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', followeeId),
);

export const updateFollowCounts = defineQuery(
  ({ followerId, followeeId, delta }: Params<Follow & { delta: number }>) =>
    db
      .updateTable('users')
      .set({
        following_count: sql`following_count + case when id = ${followerId} then ${delta} else 0 end`,
        follower_count: sql`follower_count + case when id = ${followeeId} then ${delta} else 0 end`,
      })
      .where('id', 'in', [followerId, followeeId]),
);

type FollowListQuery = Query<
  { viewerId: string; ownerId: string; beforeId: string },
  (UserListItem & { cursorId: string })[]
>;
type FollowColumn = 'follows.follower_id' | 'follows.followee_id';

function defineFollowListQuery(
  ownerColumn: FollowColumn,
  listedColumn: FollowColumn,
  state: FollowState,
): FollowListQuery {
  return defineQuery(({ viewerId, ownerId, beforeId }) =>
    db
      .selectFrom('follows')
      .innerJoin('users as owner', 'owner.id', ownerColumn)
      .innerJoin('users', 'users.id', listedColumn)
      .select(selectFields(getUserListItemFields(viewerId, 'users')))
      .select('follows.id as cursorId')
      .where('owner.id', '=', ownerId)
      .where('follows.state', '=', state)
      .where('follows.id', '<', beforeId)
      .where(isUserContentVisible(viewerId, 'owner'))
      .where(isUserVisible(viewerId, 'users'))
      .orderBy('follows.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
  );
}

export const followListQueries = {
  followers: defineFollowListQuery('follows.followee_id', 'follows.follower_id', 'active'),
  requests: defineFollowListQuery('follows.followee_id', 'follows.follower_id', 'requested'),
  following: defineFollowListQuery('follows.follower_id', 'follows.followee_id', 'active'),
};

interface RestrictionQueries {
  insert: Query<{ userId: string; targetId: string }, unknown>;
  delete: Query<{ userId: string; targetId: string }, unknown>;
  selectPage: Query<
    { userId: string; beforeId: string },
    (ExistingUserSummary & { cursorId: string })[]
  >;
}

function defineRestrictionQueries(table: 'blocks' | 'mutes'): RestrictionQueries {
  return {
    insert: defineQuery(({ userId, targetId }) =>
      db
        .insertInto(table)
        .values({ user_id: userId, target_id: targetId })
        .onConflict(conflict => conflict.doNothing()),
    ),
    delete: defineQuery(({ userId, targetId }) =>
      db.deleteFrom(table).where('user_id', '=', userId).where('target_id', '=', targetId),
    ),
    selectPage: defineQuery(({ userId, beforeId }) =>
      db
        .selectFrom(db.dynamic.table(table).as('restriction'))
        .innerJoin('users', 'users.id', 'restriction.target_id')
        .select(selectFields(getUserSummaryFields('users')))
        .select('restriction.id as cursorId')
        .where('restriction.user_id', '=', userId)
        .where('restriction.id', '<', beforeId)
        // The list of blocks is the one place that shows a blocked reader.
        .where(
          table === 'blocks'
            ? sql<boolean>`users.status <> 'deleted'`
            : isUserVisible(userId, 'users'),
        )
        .orderBy('restriction.id', 'desc')
        .limit(PAGE_QUERY_LIMIT),
    ),
  };
}

export const restrictionQueries = {
  block: defineRestrictionQueries('blocks'),
  mute: defineRestrictionQueries('mutes'),
};
