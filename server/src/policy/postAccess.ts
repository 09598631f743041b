import { sql } from 'kysely';
import type { Executor } from '../core/database';
import { RequestError, requireFound } from '../core/errors';
import { db, defineOptionalRowQuery, type Params } from '../core/query';
import type { Viewer } from '../core/session';
import { isCommentAllowed, isOwnHiddenItem, isPostManageable, isPostVisible } from './visibility';

export interface PostAccess {
  authorId: string;
  clubId: string | null;
  bookId: string | null;
  isArchived: boolean;
  isClubAdmin: boolean;
  canComment: boolean;
  isOwnHidden: boolean;
  /** False for an own hidden post, and for a blocked member's that a club admin can only manage. */
  isVisible: boolean;
}

const findPostAccess = defineOptionalRowQuery(
  ({ viewerId, postId }: Params<{ viewerId: string; postId: string }>) =>
    db
      .selectFrom('posts')
      .innerJoin('users as author', 'author.id', 'posts.author_id')
      .select([
        'posts.author_id as authorId',
        'posts.club_id as clubId',
        'posts.book_id as bookId',
        sql<boolean>`(select is_archived from clubs where clubs.id = posts.club_id) is true`.as(
          'isArchived',
        ),
        isPostManageable(viewerId, 'posts').as('isClubAdmin'),
        isPostVisible(viewerId, 'posts', 'author').as('isVisible'),
        isOwnHiddenItem(viewerId, 'posts').as('isOwnHidden'),
        isCommentAllowed(viewerId, 'posts').as('canComment'),
      ])
      .where('posts.id', '=', postId),
);

/** Throws `not_found` unless the viewer may see the post, wrote it, or manages it as a club admin. */
export async function requirePostAccess(
  executor: Executor,
  viewer: Viewer,
  postId: string,
): Promise<PostAccess> {
  const post = requireFound(await findPostAccess(executor, { viewerId: viewer.id, postId }));
  if (!post.isVisible && !post.isClubAdmin && !post.isOwnHidden)
    throw new RequestError('not_found');
  return post;
}

/** Throws `not_found` unless the viewer may see the post and interact with it. */
export async function requireVisiblePost(
  executor: Executor,
  viewer: Viewer,
  postId: string,
): Promise<PostAccess> {
  const post = await requirePostAccess(executor, viewer, postId);
  if (!post.isVisible) throw new RequestError('not_found');
  return post;
}
