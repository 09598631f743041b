import type { Comment } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Executor } from '../../../core/database';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../../core/query';
import type { ValidatedText } from '../../../policy/textValidation';
import { isCommentVisible, isOwnHiddenItem, type IdExpression } from '../../../policy/visibility';
import { getSpoilerColumns, type SpoilerMark } from '../../books/spoilers';
import { getAuthoredItemFields } from '../fields';

const commentsWithAuthor = db
  .selectFrom('comments')
  .innerJoin('users as author', 'author.id', 'comments.author_id');

function getCommentFields(viewerId: IdExpression): Fields<Comment> {
  return {
    ...getAuthoredItemFields(viewerId, 'comments'),
    postId: sql`comments.post_id`,
    parentId: sql`comments.parent_id`,
  };
}

/** For a post that the viewer may see. */
export const selectCommentPage = defineQuery(
  (
    params: Params<{
      viewerId: string;
      postId: string;
      isClubAdmin: boolean;
      afterThreadId: string;
      afterId: string;
    }>,
  ) =>
    commentsWithAuthor
      .select(selectFields(getCommentFields(params.viewerId)))
      .where('comments.post_id', '=', params.postId)
      .where(
        sql`(comments.thread_id, comments.id)`,
        '>',
        sql`(${params.afterThreadId}, ${params.afterId})`,
      )
      .where(
        sql<boolean>`(${isCommentVisible(params.viewerId, 'comments')} or (${params.isClubAdmin} and comments.status = 'visible')
          or ${isOwnHiddenItem(params.viewerId, 'comments')})`,
      )
      .orderBy('comments.thread_id')
      .orderBy('comments.id')
      .limit(PAGE_QUERY_LIMIT),
);

/** The viewer's access to the comment's post is checked apart. */
export const findComment = defineOptionalRowQuery(
  ({ viewerId, commentId }: Params<{ viewerId: string; commentId: string }>) =>
    commentsWithAuthor
      .select(selectFields(getCommentFields(viewerId)))
      .where('comments.id', '=', commentId)
      .where(
        sql<boolean>`(comments.status = 'visible' or ${isOwnHiddenItem(viewerId, 'comments')})`,
      ),
);

/** The viewer's own comment in any state, a deleted one too. */
export const findOwnComment = defineOptionalRowQuery(
  ({ viewerId, idempotencyKey }: Params<{ viewerId: string; idempotencyKey: string }>) =>
    commentsWithAuthor
      .select(selectFields(getCommentFields(viewerId)))
      .where('comments.author_id', '=', viewerId)
      .where('comments.idempotency_key', '=', idempotencyKey),
);

interface CommentValues {
  postId: string;
  authorId: string;
  parentId?: string;
  idempotencyKey: string;
  text: ValidatedText;
}

/** Stores a comment and counts it. */
export const insertComment = defineRowQuery((params: Params<CommentValues & SpoilerMark>) =>
  db
    .with('counted', query =>
      query
        .updateTable('posts')
        .set({ comment_count: sql`comment_count + 1` })
        .where('id', '=', params.postId),
    )
    .insertInto('comments')
    .values({
      post_id: params.postId,
      author_id: params.authorId,
      parent_id: params.parentId,
      idempotency_key: params.idempotencyKey,
      text: params.text,
      ...getSpoilerColumns(params),
    })
    .returning('id'),
);

/** Returns no row when the text is unchanged or the comment is deleted. */
export const updateCommentText = defineOptionalRowQuery(
  ({ commentId, text }: Params<{ commentId: string; text: ValidatedText }>) =>
    db
      .updateTable('comments')
      .set({ text, edited_at: sql`now()` })
      .where('id', '=', commentId)
      .where('status', '<>', 'deleted')
      .where('text', '<>', text)
      .returning('id'),
);

export const updateCommentSpoiler = defineQuery(
  (params: Params<SpoilerMark & { commentId: string }>) =>
    db.updateTable('comments').set(getSpoilerColumns(params)).where('id', '=', params.commentId),
);

/** Only visible comments are counted. A deleted one keeps its row, for its replies and its key. */
const updateCommentStatus = defineQuery(
  ({ id, status }: Params<{ id: string; status: Comment['status'] }>) => sql`
    with changed as (
      update comments set status = ${status}, text = case when ${status} = 'deleted' then '' else text end
      from (select status from comments where id = ${id} for no key update) as previous
      where id = ${id} and previous.status <> 'deleted'
      returning post_id, (comments.status = 'visible')::integer - (previous.status = 'visible')::integer as delta
    )
    update posts set comment_count = comment_count + delta from changed where id = post_id`,
);

export async function markCommentDeleted(
  executor: Executor,
  { commentId }: { commentId: string },
): Promise<void> {
  await updateCommentStatus(executor, { id: commentId, status: 'deleted' });
}

export async function updateCommentHidden(
  executor: Executor,
  { id, isHidden }: { id: string; isHidden: boolean },
): Promise<void> {
  await updateCommentStatus(executor, { id, status: isHidden ? 'hidden' : 'visible' });
}

/** Returns the key's comment. If there is none, it stores a deleted one, which a late request replays. */
export const reserveCommentKey = defineOptionalRowQuery(
  ({ postId, authorId, idempotencyKey }: Params<Omit<CommentValues, 'text'>>) => sql<{
    id: string;
  }>`
    insert into comments (post_id, author_id, idempotency_key, text, status)
    select id, ${authorId}, ${idempotencyKey}, '', 'deleted' from posts where id = ${postId}
    on conflict (author_id, idempotency_key) do update set status = comments.status
    returning id`,
);
