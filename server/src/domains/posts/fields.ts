import type { Comment, Post } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Fields } from '../../core/query';
import { getClubReference } from '../../policy/clubVisibility';
import { getAuthorFields } from '../../policy/userSummary';
import {
  getFollowState,
  isCommentAllowed,
  isPostManageable,
  isPublicPost,
  isShelfItemVisible,
  isUnblocked,
  type IdExpression,
} from '../../policy/visibility';
import { selectBookSummary } from '../books/fields';
import { getSpoilerFields } from '../books/spoilers';
import { getAttachedPhotos } from '../media/fields';

export type PostRow = Omit<Post, 'photoUrls'>;

/** The fields that posts and comments share. The query joins `users as author`. */
export function getAuthoredItemFields(
  viewerId: IdExpression,
  table: 'posts' | 'comments',
): Fields<Pick<Post, keyof Post & keyof Comment>> {
  const item = sql.table(table);
  return {
    ...getAuthorFields('author', viewerId),
    ...getSpoilerFields(table),
    id: sql`${item}.id`,
    text: sql`${item}.text`,
    status: sql`${item}.status`,
    createdAt: table === 'posts' ? sql`posts.published_at` : sql`comments.created_at`,
    editedAt: sql`${item}.edited_at`,
    isBlocked: sql`not ${isUnblocked(viewerId, sql`${item}.author_id`)}`,
    idempotencyKey: sql`case when ${item}.author_id = ${viewerId} then ${item}.idempotency_key end`,
  };
}

/** For a query on `posts` that joins `users as author`. */
export function getPostFields(viewerId: IdExpression): Fields<PostRow> {
  return {
    ...getAuthoredItemFields(viewerId, 'posts'),
    kind: sql`posts.kind`,
    authorFollowState: sql`case when author.status = 'deleted' then 'none'
      else ${getFollowState(viewerId, sql`posts.author_id`)} end`,
    photos: getAttachedPhotos('post', sql`posts.id`),
    bookId: sql`posts.book_id`,
    book: selectBookSummary(sql`posts.book_id`),
    rating: sql`case when posts.kind = 'review' then (
      select shelf_items.rating from shelf_items
      where shelf_items.user_id = posts.author_id and shelf_items.book_id = posts.book_id
        and ${isShelfItemVisible(viewerId, 'shelf_items')}
    ) end`,
    clubId: sql`posts.club_id`,
    club: sql`case when posts.club_id is not null then ${getClubReference(sql`posts.club_id`)} end`,
    isClubAdmin: isPostManageable(viewerId, 'posts'),
    commentPolicy: sql`posts.comment_policy`,
    canComment: isCommentAllowed(viewerId, 'posts'),
    quotation: sql`case when posts.kind = 'quotation'
      then json_build_object('text', posts.quotation_text, 'page', posts.quotation_page) end`,
    isShareable: sql`${isPublicPost('posts')} and (not author.is_private or author.id = ${viewerId})`,
    isAuthorPrivate: sql`author.is_private`,
    isSaved: sql`(select true from saved_posts where user_id = ${viewerId} and post_id = posts.id) is true`,
    likeCount: sql`posts.like_count`,
    commentCount: sql`posts.comment_count`,
    // EXISTS could be planned as a hash of all the viewer's likes.
    isLiked: sql`posts.like_count > 0 and coalesce((
      select true from likes where likes.user_id = ${viewerId} and likes.post_id = posts.id
    ), false)`,
  };
}

export function toPost(row: PostRow): Post {
  return { ...row, photoUrls: row.photos.map(photo => photo.url) };
}

/** In a list, a blocked member's post is a placeholder. */
export function toListedPost(row: PostRow): Post {
  return toPost(
    row.isBlocked
      ? { ...row, text: '', photos: [], bookId: null, book: null, rating: null, quotation: null }
      : row,
  );
}
