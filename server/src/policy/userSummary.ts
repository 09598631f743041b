// A reader as others see them. A string argument is the alias of `users` in the query.
import type { ExistingUserSummary, UserListItem, UserSummary } from '@derkenar/contract';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { getMediaUrl } from '../core/mediaUrl';
import type { Fields } from '../core/query';
import { getFollowState, type IdExpression } from './visibility';

const DELETED_USER: UserSummary = {
  id: null,
  handle: null,
  displayName: null,
  avatarUrl: null,
  status: 'deleted',
};

/** For rows that `isUserVisible` has filtered. */
export function getUserSummaryFields(userAlias: string): Fields<ExistingUserSummary> {
  const user = sql.table(userAlias);
  return {
    id: sql`${user}.id::text`,
    handle: sql`${user}.handle`,
    displayName: sql`${user}.display_name`,
    avatarUrl: getMediaUrl(sql<string | null>`${user}.avatar_media_id`, 'thumbnail'),
    status: sql`${user}.status`,
  };
}

/** For rows that `isUserVisible` has filtered. */
export function getUserListItemFields(
  viewerId: IdExpression,
  userAlias: string,
): Fields<UserListItem> {
  const user = sql.table(userAlias);
  return {
    ...getUserSummaryFields(userAlias),
    city: sql`${user}.city`,
    bio: sql`${user}.bio`,
    isPrivate: sql`${user}.is_private`,
    followState: getFollowState(viewerId, sql`${user}.id`),
  };
}

/** The author of an item, which outlives a deleted account without naming it. */
export function getAuthorFields(
  userAlias: string,
): Fields<{ authorId: string | null; author: UserSummary }> {
  const user = sql.table(userAlias);
  const isDeleted = sql`${user}.status = 'deleted'`;
  return {
    authorId: sql`case when not ${isDeleted} then ${user}.id::text end`,
    author: sql`case when ${isDeleted} then ${JSON.stringify(DELETED_USER)}::json
      else ${jsonBuildObject(getUserSummaryFields(userAlias))} end`,
  };
}
