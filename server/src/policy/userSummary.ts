// A reader as others see them. A string argument is the alias of `users` in the query.
import type { ExistingUserSummary, UserListItem, UserSummary } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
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

/** A hidden account's name, bio and avatar are masked for everyone but that reader. */
function isMasked(userAlias: string, viewerId?: IdExpression): RawBuilder<boolean> {
  const user = sql.table(userAlias);
  return viewerId ? sql`(${user}.is_hidden and ${user}.id <> ${viewerId})` : sql`${user}.is_hidden`;
}

/** For rows that `isUserVisible` has filtered. Omit `viewerId` where several readers get the result. */
export function getUserSummaryFields(
  userAlias: string,
  viewerId?: IdExpression,
): Fields<ExistingUserSummary> {
  const user = sql.table(userAlias);
  return {
    id: sql`${user}.id::text`,
    handle: sql`${user}.handle`,
    displayName: sql`case when ${isMasked(userAlias, viewerId)} then ${user}.handle else ${user}.display_name end`,
    avatarUrl: getMediaUrl(
      sql<
        string | null
      >`case when not ${isMasked(userAlias, viewerId)} then ${user}.avatar_media_id end`,
      'thumbnail',
    ),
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
    ...getUserSummaryFields(userAlias, viewerId),
    city: sql`${user}.city`,
    bio: sql`case when ${isMasked(userAlias, viewerId)} then '' else ${user}.bio end`,
    isPrivate: sql`${user}.is_private`,
    followState: getFollowState(viewerId, sql`${user}.id`),
  };
}

/** The author of an item, which outlives a deleted account without naming it. */
export function getAuthorFields(
  userAlias: string,
  viewerId?: IdExpression,
): Fields<{ authorId: string | null; author: UserSummary }> {
  const user = sql.table(userAlias);
  const isDeleted = sql`${user}.status = 'deleted'`;
  return {
    authorId: sql`case when not ${isDeleted} then ${user}.id::text end`,
    author: sql`case when ${isDeleted} then ${JSON.stringify(DELETED_USER)}::json
      else ${jsonBuildObject(getUserSummaryFields(userAlias, viewerId))} end`,
  };
}

/** The `author` of `getAuthorFields`, from `getUserSummaryFields` as columns, which cost less than JSON. */
export function toAuthor({
  id,
  handle,
  displayName,
  avatarUrl,
  status,
}: Omit<ExistingUserSummary, 'status'> & Pick<UserSummary, 'status'>): UserSummary {
  return status === 'deleted' ? DELETED_USER : { id, handle, displayName, avatarUrl, status };
}

/** The summary of the reader whom a row refers to. A null `userId` gives a deleted reader. */
export function selectUserSummary(userId: Expression<string | null>): RawBuilder<UserSummary> {
  return sql`coalesce(
    (select ${getAuthorFields('named_user').author} from users as named_user where named_user.id = ${userId}),
    ${JSON.stringify(DELETED_USER)}::json
  )`;
}
