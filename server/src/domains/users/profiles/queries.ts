import type { AgeBand, Locale, User } from '@derkenar/contract';
import { sql } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../../core/query';
import { getShelfCounts } from '../../../policy/shelfEntry';
import type { ValidatedText } from '../../../policy/textValidation';
import { getUserListItemFields } from '../../../policy/userSummary';
import {
  getFollowState,
  isUnmuted,
  isUserContentVisible,
  isUserVisible,
  type IdExpression,
} from '../../../policy/visibility';

function getUserFields(viewerId: IdExpression): Fields<User> {
  return {
    ...getUserListItemFields(viewerId, 'users'),
    role: sql`users.role`,
    createdAt: sql`users.created_at`,
    followerCount: sql`users.follower_count`,
    followingCount: sql`users.following_count`,
    followerState: getFollowState(sql`users.id`, viewerId),
    isMuted: sql`not ${isUnmuted(viewerId, sql`users.id`)}`,
    isContentVisible: isUserContentVisible(viewerId, 'users'),
    shelfCounts: getShelfCounts(viewerId, 'users'),
  };
}

export const findUserById = defineOptionalRowQuery(
  ({ viewerId, userId }: Params<{ viewerId: string; userId: string }>) =>
    db
      .selectFrom('users')
      .select(selectFields(getUserFields(viewerId)))
      .where('users.id', '=', userId)
      .where(isUserVisible(viewerId, 'users')),
);

export const findUserByHandle = defineOptionalRowQuery(
  ({ viewerId, handle }: Params<{ viewerId: string; handle: string }>) =>
    db
      .selectFrom('users')
      .select(selectFields(getUserFields(viewerId)))
      .where('users.handle', '=', handle)
      .where(isUserVisible(viewerId, 'users')),
);

export const findVisibleUser = defineOptionalRowQuery(
  ({ viewerId, userId }: Params<{ viewerId: string; userId: string }>) =>
    db
      .selectFrom('users')
      .select('is_private as isPrivate')
      .where('id', '=', userId)
      .where(isUserVisible(viewerId, 'users')),
);

export const selectUserIdsByHandle = defineQuery(({ handles }: Params<{ handles: string[] }>) =>
  db
    .selectFrom('users')
    .select('id')
    .where('handle', '=', sql<string>`any(${handles})`),
);

export const selectCurrentUser = defineRowQuery(({ viewerId }: Params<{ viewerId: string }>) =>
  db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .select(selectFields(getUserFields(viewerId)))
    .select([
      'accounts.email',
      'accounts.locale',
      'users.age_band as ageBand',
      'users.sends_read_receipts as sendsReadReceipts',
      sql<number>`(
        select count(*)::integer from follows join users as requester on requester.id = follows.follower_id
        where follows.followee_id = ${viewerId} and follows.state = 'requested'
          and ${isUserVisible(viewerId, 'requester')}
      )`.as('followRequestCount'),
    ])
    .where('users.id', '=', viewerId)
    .$narrowType<{ locale: Locale; ageBand: AgeBand }>(),
);

interface ProfileValues {
  id: string;
  handle: ValidatedText;
  displayName: ValidatedText;
  bio?: ValidatedText;
  city: string;
  ageBand: AgeBand;
  searchVector: string;
}

/** Entering the 15–17 band applies its stricter settings. Leaving it loosens none. */
export const upsertProfile = defineRowQuery((params: Params<ProfileValues>) => {
  const columns = {
    handle: params.handle,
    display_name: params.displayName,
    city: params.city,
    age_band: params.ageBand,
    search_vector: params.searchVector,
  };
  const isTeen = sql<boolean>`(${params.ageBand}::text = '15_17')`;
  const becomesTeen = sql`(${isTeen} and users.age_band <> excluded.age_band)`;
  return db
    .insertInto('users')
    .values({
      ...columns,
      id: params.id,
      bio: sql`coalesce(${params.bio}, '')`,
      is_private: isTeen,
      sends_read_receipts: sql`not ${isTeen}`,
    })
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({
        ...columns,
        bio: sql`coalesce(${params.bio}, users.bio)`,
        is_private: sql`users.is_private or ${becomesTeen}`,
        sends_read_receipts: sql`users.sends_read_receipts and not ${becomesTeen}`,
      }),
    )
    .returning('avatar_media_id as avatarMediaId');
});

export const updateAvatar = defineQuery(
  ({ id, mediaId }: Params<{ id: string; mediaId: string | null }>) =>
    db.updateTable('users').set({ avatar_media_id: mediaId }).where('id', '=', id),
);

export const updatePrivacy = defineQuery(
  (params: Params<{ id: string; isPrivate?: boolean; sendsReadReceipts?: boolean }>) =>
    db
      .updateTable('users')
      .set({
        is_private: sql`coalesce(${params.isPrivate}, is_private)`,
        sends_read_receipts: sql`coalesce(${params.sendsReadReceipts}, sends_read_receipts)`,
      })
      .where('id', '=', params.id),
);
