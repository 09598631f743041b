import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  selectFields,
  type Params,
} from '../../../core/query';
import { getUserListItemFields } from '../../../policy/userSummary';
import { isUserVisible } from '../../../policy/visibility';

interface Like {
  userId: string;
  postId: string;
}

/** Stores a like and counts it. Returns no row when it already exists. */
export const insertLike = defineOptionalRowQuery(({ userId, postId }: Params<Like>) =>
  db
    .with('inserted', query =>
      query
        .insertInto('likes')
        .columns(['user_id', 'post_id'])
        .expression(sql`select ${userId}, id from posts where id = ${postId}`)
        .onConflict(conflict => conflict.doNothing())
        .returning('post_id'),
    )
    .updateTable('posts')
    .set({ like_count: sql`like_count + 1` })
    .where('id', '=', builder => builder.selectFrom('inserted').select('post_id'))
    .returning('author_id as authorId'),
);

/** Removes a like and its count. Returns no row when there is none. */
export const deleteLike = defineOptionalRowQuery(({ userId, postId }: Params<Like>) =>
  db
    .with('deleted', query =>
      query
        .deleteFrom('likes')
        .where('user_id', '=', userId)
        .where('post_id', '=', postId)
        .returning('post_id'),
    )
    .updateTable('posts')
    .set({ like_count: sql`like_count - 1` })
    .where('id', '=', builder => builder.selectFrom('deleted').select('post_id'))
    .returning('id'),
);

export const selectLikePage = defineQuery(
  ({
    viewerId,
    postId,
    beforeId,
  }: Params<{ viewerId: string; postId: string; beforeId: string }>) =>
    db
      .selectFrom('likes')
      .innerJoin('users', 'users.id', 'likes.user_id')
      .select(selectFields(getUserListItemFields(viewerId, 'users')))
      .select('likes.id as cursorId')
      .where('likes.post_id', '=', postId)
      .where('likes.id', '<', beforeId)
      .where(isUserVisible(viewerId, 'users'))
      .orderBy('likes.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);
