import type { CommentPolicy, PostKind } from '@derkenar/contract';
import { sql } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Params,
} from '../../core/query';
import type { ValidatedText } from '../../policy/textValidation';
import { canOpenPost, isOwnHiddenItem } from '../../policy/visibility';
import { getSpoilerColumns, type SpoilerMark } from '../books/spoilers';
import { getPostFields } from './fields';

export const postsWithAuthor = db
  .selectFrom('posts')
  .innerJoin('users as author', 'author.id', 'posts.author_id');

/** The posts among `postIds` that the viewer may see or manages, newest first. */
export const selectVisiblePosts = defineQuery(
  ({ viewerId, postIds }: Params<{ viewerId: string; postIds: string[] }>) =>
    postsWithAuthor
      .select(selectFields(getPostFields(viewerId)))
      .where('posts.id', '=', sql<string>`any(${postIds})`)
      .where(
        sql<boolean>`(${canOpenPost(viewerId, 'posts', 'author')}
          or ${isOwnHiddenItem(viewerId, 'posts')})`,
      )
      .orderBy('posts.id', 'desc'),
);

/** The viewer's own post in any state, a deleted one too. */
export const findOwnPost = defineOptionalRowQuery(
  ({ viewerId, idempotencyKey }: Params<{ viewerId: string; idempotencyKey: string }>) =>
    postsWithAuthor
      .select(selectFields(getPostFields(viewerId)))
      .where('posts.author_id', '=', viewerId)
      .where('posts.idempotency_key', '=', idempotencyKey),
);

/** For a post that the viewer has just changed or deleted. */
export const selectChangedPost = defineRowQuery(
  ({ viewerId, postId }: Params<{ viewerId: string; postId: string }>) =>
    postsWithAuthor.select(selectFields(getPostFields(viewerId))).where('posts.id', '=', postId),
);

export interface PostTexts {
  text: ValidatedText;
  quotationText?: ValidatedText;
  quotationPage?: number | null;
}

interface PostValues extends PostTexts, SpoilerMark {
  authorId: string;
  idempotencyKey: string;
  kind: PostKind;
  bookId?: string | null;
  clubId?: string | null;
}

export const insertPost = defineRowQuery((params: Params<PostValues>) =>
  db
    .insertInto('posts')
    .values({
      author_id: params.authorId,
      idempotency_key: params.idempotencyKey,
      kind: params.kind,
      text: params.text,
      quotation_text: params.quotationText,
      quotation_page: params.quotationPage,
      ...getSpoilerColumns(params),
      book_id: params.bookId,
      club_id: params.clubId,
    })
    .returning('id'),
);

/** Returns no row when the text is unchanged or the post is deleted. */
export const updatePostText = defineOptionalRowQuery(
  (params: Params<PostTexts & { postId: string }>) => {
    const quotationText = sql<string>`coalesce(${params.quotationText}, quotation_text)`;
    const quotationPage = sql<number>`case when ${params.quotationText}::text is null then quotation_page else ${params.quotationPage} end`;
    return db
      .updateTable('posts')
      .set({
        text: params.text,
        quotation_text: quotationText,
        quotation_page: quotationPage,
        edited_at: sql`now()`,
      })
      .where('id', '=', params.postId)
      .where('status', '<>', 'deleted')
      .where(
        sql`(text, quotation_text, quotation_page)`,
        'is distinct from',
        sql`(${params.text}, ${quotationText}, ${quotationPage})`,
      )
      .returning('kind');
  },
);

export const updatePostSpoiler = defineQuery((params: Params<SpoilerMark & { postId: string }>) =>
  db.updateTable('posts').set(getSpoilerColumns(params)).where('id', '=', params.postId),
);

/** The row stays, without its text, so that a late replay of its key publishes nothing. */
export const markPostDeleted = defineQuery(({ postId }: Params<{ postId: string }>) =>
  db
    .updateTable('posts')
    .set({ status: 'deleted', text: '', kind: 'text', book_id: null, quotation_text: null })
    .where('id', '=', postId),
);

/** Returns the key's post. If there is none, it stores a deleted one, which a late request replays. */
export const reservePostKey = defineRowQuery(
  ({ authorId, idempotencyKey }: Params<{ authorId: string; idempotencyKey: string }>) =>
    db
      .insertInto('posts')
      .values({
        author_id: authorId,
        idempotency_key: idempotencyKey,
        kind: 'text',
        text: '',
        status: 'deleted',
      })
      .onConflict(conflict =>
        conflict
          .columns(['idempotency_key', 'author_id'])
          .doUpdateSet({ status: sql`posts.status` }),
      )
      .returning('id'),
);

export const updateCommentPolicy = defineQuery(
  ({ postId, commentPolicy }: Params<{ postId: string; commentPolicy: CommentPolicy }>) =>
    db.updateTable('posts').set({ comment_policy: commentPolicy }).where('id', '=', postId),
);

export const updatePostHidden = defineQuery(
  ({ id, isHidden }: Params<{ id: string; isHidden: boolean }>) =>
    db
      .updateTable('posts')
      .set({ status: sql`case when ${isHidden} then 'hidden' else 'visible' end` })
      .where('id', '=', id)
      .where('status', '<>', 'deleted'),
);
