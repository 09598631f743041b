// Each query returns the ids of one page of posts, newest first.
import type { PostKind } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import { db, defineQuery, type Params } from '../../../core/query';
import {
  isClubAdmin,
  isOwnHiddenItem,
  isPostVisible,
  isPublicPost,
  isUnblocked,
  isUnmuted,
  isUserContentVisible,
  selectJoinedClubIds,
  type Condition,
  type IdExpression,
} from '../../../policy/visibility';
import { postsWithAuthor } from '../queries';

export const RECENT_POST_COUNT = 8000;

export interface PageValues {
  viewerId: string;
  beforeId: string;
}

function selectFeedAuthorIds(viewerId: IdExpression): RawBuilder<unknown> {
  return sql`(
    select followee_id as author_id from follows
    where follower_id = ${viewerId} and state = 'active' and ${isUnmuted(viewerId, sql`followee_id`)}
    union all
    select ${viewerId}
  )`;
}

/** Takes each author's newest post, keeps the authors who can fill the page, and merges them. */
export const selectFeedPostIds = defineQuery(({ viewerId, beforeId }: Params<PageValues>) => {
  const authorPosts = sql`select id from posts
    where posts.author_id = source.author_id and id < ${beforeId} and ${isPublicPost('posts')} and not is_imported`;
  return sql<{ id: string }>`
    with newest as materialized (
      select source.author_id, post.id from ${selectFeedAuthorIds(viewerId)} as source
      cross join lateral (${authorPosts} order by id desc limit 1) as post
      order by post.id desc limit ${PAGE_QUERY_LIMIT}
    )
    select post.id from newest as source
    cross join lateral (
      ${authorPosts}
        and id >= (select case when count(*) = ${PAGE_QUERY_LIMIT} then min(id) else 0 end from newest)
      order by id desc limit ${PAGE_QUERY_LIMIT}
    ) as post
    order by post.id desc limit ${PAGE_QUERY_LIMIT}`;
});

/** Filters the newest public posts. The result is the feed's page only if it fills the page. */
export const selectRecentFeedPostIds = defineQuery(
  ({ viewerId, beforeId }: Params<PageValues>) => sql<{ id: string }>`
    select id from (
      select id, author_id from posts where id < ${beforeId} and ${isPublicPost('posts')} and not is_imported
      order by id desc limit ${RECENT_POST_COUNT}
    ) as recent
    where (author_id in ${selectFeedAuthorIds(viewerId)}) is true
    order by id desc limit ${PAGE_QUERY_LIMIT}`,
);

function selectVisiblePostIds(
  { viewerId, beforeId }: Params<PageValues>,
  condition: Condition,
): RawBuilder<{ id: string }> {
  return sql`${postsWithAuthor
    .select('posts.id')
    .where(condition)
    .where('posts.id', '<', beforeId)
    .where(isPublicPost('posts'))
    .where(isPostVisible(viewerId, 'posts', 'author'))
    .orderBy('posts.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)}`;
}

export const selectExplorePostIds = defineQuery((params: Params<PageValues>) =>
  selectVisiblePostIds(
    params,
    sql`not posts.is_imported and not author.is_private and ${isUnmuted(params.viewerId, sql`posts.author_id`)}`,
  ),
);

export const selectUserPostIds = defineQuery(
  (params: Params<PageValues & { authorId: string; kind?: PostKind }>) => {
    const isMatch = sql<boolean>`posts.author_id = ${params.authorId} and (posts.kind = ${params.kind}) is not false`;
    return sql<{ id: string }>`
    ${selectVisiblePostIds(params, isMatch)}
    union all
    select id from posts where ${isMatch} and id < ${params.beforeId} and ${isOwnHiddenItem(params.viewerId, 'posts')}
    order by id desc limit ${PAGE_QUERY_LIMIT}`;
  },
);

/** Reviews by the viewer and the readers whom they follow, or with `isFollowed` false by all others. */
export const selectReviewIds = defineQuery(
  ({
    viewerId,
    beforeId,
    workId,
    isFollowed,
  }: Params<PageValues & { workId: string; isFollowed: boolean }>) => {
    const editionIds = db.selectFrom('books').select('id').where('work_id', '=', workId);
    // OFFSET 0 has posts_reviews_idx alone filter the authors, before any other table is read.
    return sql<{ id: string }>`
    select review.id from ${editionIds} as edition
    cross join lateral (
      select id from (
        select id, author_id from posts
        where book_id = edition.id and kind = 'review' and ${isPublicPost('posts')} and id < ${beforeId}
          and (author_id in ${selectFeedAuthorIds(viewerId)}) = ${isFollowed}
        order by id desc offset 0
      ) as candidate
      where (select ${isUserContentVisible(viewerId, 'users')} from users where users.id = candidate.author_id)
      order by id desc limit ${PAGE_QUERY_LIMIT}
    ) as review
    order by review.id desc limit ${PAGE_QUERY_LIMIT}`;
  },
);

function selectClubPosts(
  { beforeId }: Params<PageValues>,
  clubId: IdExpression,
  isAuthorShown: Condition,
): RawBuilder<{ id: string }> {
  return sql`select id from posts
    where posts.club_id = ${clubId} and id < ${beforeId} and status = 'visible' and ${isAuthorShown}
    order by id desc limit ${PAGE_QUERY_LIMIT}`;
}

const authorId = sql<string>`posts.author_id`;

export const selectClubPostIds = defineQuery((params: Params<PageValues & { clubId: string }>) =>
  selectClubPosts(
    params,
    params.clubId,
    sql`(${isUnblocked(params.viewerId, authorId)} or ${isClubAdmin(params.viewerId, params.clubId)})`,
  ),
);

export const selectJoinedClubPostIds = defineQuery((params: Params<PageValues>) => {
  const isAuthorShown = sql<boolean>`${isUnblocked(params.viewerId, authorId)} and ${isUnmuted(params.viewerId, authorId)}`;
  return sql<{ id: string }>`
    select post.id from ${selectJoinedClubIds(params.viewerId)} as joined
    cross join lateral (${selectClubPosts(params, sql`joined.club_id`, isAuthorShown)}) as post
    order by post.id desc limit ${PAGE_QUERY_LIMIT}`;
});

export const selectQuotationIds = defineQuery(
  (params: Params<PageValues & { workId: string }>) => sql<{ id: string }>`
    select quotation.id from books as edition
    cross join lateral ${selectVisiblePostIds(params, sql`posts.book_id = edition.id and posts.kind = 'quotation'`)} as quotation
    where edition.work_id = ${params.workId}
    order by quotation.id desc limit ${PAGE_QUERY_LIMIT}`,
);
