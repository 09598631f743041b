import type { CommentPolicy, Post, PostChange, PostInput } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Executor, Transaction } from '../../core/database';
import { createFieldError, requireFound } from '../../core/errors';
import { runIdempotentWrite } from '../../core/idempotency';
import type { Viewer } from '../../core/session';
import {
  assertCanDelete,
  assertCanPublish,
  assertCanWriteInClub,
  assertClubOpen,
  assertIsAuthor,
} from '../../policy/authorization';
import { requirePostAccess } from '../../policy/postAccess';
import { createTextValidator, type TextValidator } from '../../policy/textValidation';
import { assertPageInBook, requireBook } from '../books/lookup';
import { hasSpoilerInput, resolveSpoilerMark } from '../books/spoilers';
import { getClubState } from '../clubs/access';
import { attachPhotos, discardPhotos } from '../media/attachments';
import { enqueueNotifications } from '../notifications/enqueue';
import { changeRating } from '../shelves/service';
import { findMentionedUserIds } from '../users/mentions';
import { toPost } from './fields';
import {
  findOwnPost,
  insertPost,
  markPostDeleted,
  reservePostKey,
  selectChangedPost,
  selectVisiblePosts,
  updateCommentPolicy,
  updatePostSpoiler,
  updatePostText,
  type PostTexts,
} from './queries';

async function readOwnPost(
  executor: Executor,
  viewer: Viewer,
  idempotencyKey: string,
): Promise<Post | undefined> {
  const row = await findOwnPost(executor, { viewerId: viewer.id, idempotencyKey });
  return row && toPost(row);
}

async function notifyMentionedUsers(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  post: { id: string; text: string },
): Promise<void> {
  const recipientIds = await findMentionedUserIds(transaction, post.text);
  await enqueueNotifications(context, transaction, recipientIds, {
    type: 'mention',
    actorId: viewer.id,
    postId: post.id,
  });
}

async function validatePostTexts(
  validate: TextValidator['validate'],
  { text, quotation }: PostChange,
): Promise<PostTexts> {
  return {
    text: await validate(text, 'post', 'text'),
    quotationText: quotation
      ? await validate(quotation.text, 'quotation', 'quotation.text')
      : undefined,
    quotationPage: quotation?.page,
  };
}

/** Returns the function that gives the post after commit. */
async function publishPost(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  input: PostInput,
): Promise<() => Post> {
  assertCanPublish(viewer);
  const { idempotencyKey, bookId, rating, clubId, mediaIds = [] } = input;
  if (clubId) assertCanWriteInClub(viewer, await getClubState(transaction, viewer, clubId));
  const { validate, recordFlag } = createTextValidator(context, transaction, bookId);
  const texts = await validatePostTexts(validate, input);
  const altTexts = await Promise.all(
    (input.altTexts ?? []).map((altText, index) =>
      validate(altText, 'altText', `altTexts.${index}`),
    ),
  );

  if (bookId)
    assertPageInBook(await requireBook(transaction, bookId), texts.quotationPage, 'quotation.page');
  if (bookId && rating) await changeRating(transaction, { userId: viewer.id, bookId }, rating);
  const spoilerMark = await resolveSpoilerMark(transaction, viewer, input, bookId);
  const deferPostRead = (): (() => Post) =>
    transaction.deferResult(readOwnPost(transaction, viewer, idempotencyKey).then(requireFound));
  const writeResults = Promise.all([
    context.rateLimiter.consume(transaction, 'posts', viewer.id),
    insertPost(transaction, {
      authorId: viewer.id,
      idempotencyKey,
      kind: rating ? 'review' : input.quotation ? 'quotation' : 'text',
      ...texts,
      ...spoilerMark,
      bookId,
      clubId,
    }),
  ]);
  const getPostWithoutPhotos = mediaIds.length === 0 ? deferPostRead() : undefined;
  const [, { id }] = await writeResults;
  await attachPhotos(transaction, {
    parentType: 'post',
    parentId: id,
    uploaderId: viewer.id,
    mediaIds,
    altTexts,
  });
  await recordFlag({ targetType: 'post', targetId: id });
  await notifyMentionedUsers(context, transaction, viewer, { id, ...texts });
  return getPostWithoutPhotos ?? deferPostRead();
}

export function createPost(
  context: ServerContext,
  viewer: Viewer,
  input: PostInput,
): Promise<Post> {
  const { database } = context;
  return runIdempotentWrite({
    write: () =>
      database
        .runTransaction(transaction => publishPost(context, transaction, viewer, input))
        .then(getStoredPost => getStoredPost()),
    findExisting: () => readOwnPost(database, viewer, input.idempotencyKey),
  });
}

export async function getPost(
  { database }: ServerContext,
  viewer: Viewer,
  postId: string,
): Promise<Post> {
  const [row] = await selectVisiblePosts(database, { viewerId: viewer.id, postIds: [postId] });
  return toPost(requireFound(row));
}

export function editPost(
  context: ServerContext,
  viewer: Viewer,
  postId: string,
  input: PostChange,
): Promise<Post> {
  assertCanPublish(viewer);
  return context.database.runTransaction(async transaction => {
    const post = await requirePostAccess(transaction, viewer, postId);
    assertIsAuthor(viewer, post);
    assertClubOpen(post);
    const { validate, recordFlag } = createTextValidator(context, transaction, post.bookId);
    const texts = await validatePostTexts(validate, input);
    await context.rateLimiter.consume(transaction, 'edits', viewer.id);
    if (post.bookId && texts.quotationPage)
      assertPageInBook(
        await requireBook(transaction, post.bookId),
        texts.quotationPage,
        'quotation.page',
      );
    if (hasSpoilerInput(input)) {
      await updatePostSpoiler(transaction, {
        postId,
        ...(await resolveSpoilerMark(transaction, viewer, input, post.bookId)),
      });
    }
    const editedPost = await updatePostText(transaction, { postId, ...texts });
    if (editedPost) {
      if (input.quotation && editedPost.kind !== 'quotation')
        throw createFieldError('quotation', { code: 'invalid_value' });
      await recordFlag({ targetType: 'post', targetId: postId });
      await notifyMentionedUsers(context, transaction, viewer, { id: postId, ...texts });
    }
    return toPost(await selectChangedPost(transaction, { viewerId: viewer.id, postId }));
  });
}

export async function setCommentPolicy(
  { database }: ServerContext,
  viewer: Viewer,
  postId: string,
  commentPolicy: CommentPolicy,
): Promise<Post> {
  assertIsAuthor(viewer, await requirePostAccess(database, viewer, postId));
  await updateCommentPolicy(database, { postId, commentPolicy });
  return toPost(await selectChangedPost(database, { viewerId: viewer.id, postId }));
}

async function deletePostContent(transaction: Transaction, postId: string): Promise<void> {
  await markPostDeleted(transaction, { postId });
  await discardPhotos(transaction, { parentType: 'post', parentId: postId });
}

export function retractPost(
  { database, rateLimiter }: ServerContext,
  viewer: Viewer,
  idempotencyKey: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await rateLimiter.consume(transaction, 'edits', viewer.id);
    const { id } = await reservePostKey(transaction, { authorId: viewer.id, idempotencyKey });
    await deletePostContent(transaction, id);
  });
}

/** Deleting a review keeps its rating, which belongs to the shelf. */
export function deletePost(
  { database }: ServerContext,
  viewer: Viewer,
  postId: string,
): Promise<Post> {
  return database.runTransaction(async transaction => {
    assertCanDelete(viewer, await requirePostAccess(transaction, viewer, postId));
    await deletePostContent(transaction, postId);
    return toPost(await selectChangedPost(transaction, { viewerId: viewer.id, postId }));
  });
}
