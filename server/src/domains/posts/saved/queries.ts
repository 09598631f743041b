import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import { db, defineQuery, selectFields, type Params } from '../../../core/query';
import { isPostVisible } from '../../../policy/visibility';
import { getPostFields } from '../fields';
import { postsWithAuthor } from '../queries';

type SavedPostParams = Params<{ userId: string; postId: string }>;

export const insertSavedPost = defineQuery(({ userId, postId }: SavedPostParams) =>
  db
    .insertInto('saved_posts')
    .values({ user_id: userId, post_id: postId })
    .onConflict(conflict => conflict.doNothing()),
);

export const deleteSavedPost = defineQuery(({ userId, postId }: SavedPostParams) =>
  db.deleteFrom('saved_posts').where('user_id', '=', userId).where('post_id', '=', postId),
);

export const selectSavedPostPage = defineQuery(
  ({ viewerId, beforeId }: Params<{ viewerId: string; beforeId: string }>) =>
    postsWithAuthor
      .innerJoin('saved_posts as saved', 'saved.post_id', 'posts.id')
      .select(selectFields(getPostFields(viewerId)))
      .select('saved.id as cursorId')
      .where('saved.user_id', '=', viewerId)
      .where('saved.id', '<', beforeId)
      .where(isPostVisible(viewerId, 'posts', 'author'))
      .orderBy('saved.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);
