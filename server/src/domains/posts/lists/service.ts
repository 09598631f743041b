import { compareIds, idSchema, type Page, type Post, type PostKind } from '@derkenar/contract';
import { z } from 'zod';
import type { ServerContext } from '../../../core/context';
import type { Executor } from '../../../core/database';
import {
  createPage,
  decodeCursor,
  decodeIdCursor,
  MAX_ID,
  PAGE_QUERY_LIMIT,
} from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { assertClubMember } from '../../../policy/authorization';
import { resolveEdition } from '../../books/lookup';
import { getClubState } from '../../clubs/access';
import { assertUserVisible } from '../../users/profiles/service';
import { toListedPost } from '../fields';
import { selectVisiblePosts } from '../queries';
import {
  selectClubPostIds,
  selectExplorePostIds,
  selectFeedPostIds,
  selectJoinedClubPostIds,
  selectQuotationIds,
  selectRecentFeedPostIds,
  selectReviewIds,
  selectUserPostIds,
  type PageValues,
} from './queries';

// Above this many follows, the newest public posts usually fill a page sooner than a merge does.
const MAX_FOLLOWS_FOR_DIRECT_MERGE = 150;

async function readPostPage(
  executor: Executor,
  viewer: Viewer,
  cursor: string | undefined,
  selectIds: (values: PageValues) => Promise<{ id: string }[]>,
): Promise<Page<Post>> {
  const idRows = await selectIds({ viewerId: viewer.id, beforeId: decodeIdCursor(cursor) });
  return readPosts(
    executor,
    viewer,
    createPage(idRows, row => row.id),
  );
}

async function readPosts(
  executor: Executor,
  viewer: Viewer,
  { items, nextCursor }: Page<{ id: string }>,
): Promise<Page<Post>> {
  if (items.length === 0) return { items: [], nextCursor };
  const rows = await selectVisiblePosts(executor, {
    viewerId: viewer.id,
    postIds: items.map(row => row.id),
  });
  const orderedRows = items.flatMap(({ id }) => rows.find(row => row.id === id) ?? []);
  return { items: orderedRows.map(toListedPost), nextCursor };
}

async function selectFollowedPostIds(
  executor: Executor,
  viewer: Viewer,
  values: PageValues,
): Promise<{ id: string }[]> {
  if (viewer.followingCount > MAX_FOLLOWS_FOR_DIRECT_MERGE) {
    const idRows = await selectRecentFeedPostIds(executor, values);
    if (idRows.length === PAGE_QUERY_LIMIT) return idRows;
  }
  return selectFeedPostIds(executor, values);
}

export function getFeedPage(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<Post>> {
  return readPostPage(database, viewer, cursor, async values => {
    const idRows = await Promise.all([
      selectFollowedPostIds(database, viewer, values),
      selectJoinedClubPostIds(database, values),
    ]);
    return idRows.flat().sort((first, second) => compareIds(second.id, first.id));
  });
}

export async function listClubPosts(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  assertClubMember(await getClubState(database, viewer, clubId));
  return readPostPage(database, viewer, cursor, values =>
    selectClubPostIds(database, { ...values, clubId }),
  );
}

export function getExplorePage(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<Post>> {
  return readPostPage(database, viewer, cursor, values => selectExplorePostIds(database, values));
}

export async function listUserPosts(
  { database }: ServerContext,
  viewer: Viewer,
  authorId: string,
  { kind, cursor }: { kind?: PostKind; cursor?: string },
): Promise<Page<Post>> {
  await assertUserVisible(database, viewer, authorId);
  return readPostPage(database, viewer, cursor, values =>
    selectUserPostIds(database, { ...values, authorId, kind }),
  );
}

const reviewCursorSchema = z.tuple([z.boolean(), idSchema]);

/** Own and followed readers' reviews come first. Each group is newest first. */
export async function listBookReviews(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const [isFollowed, beforeId] = decodeCursor(cursor, reviewCursorSchema) ?? [true, MAX_ID];
  const { workId } = await resolveEdition(database, bookId);
  const values = { viewerId: viewer.id, workId };
  const idRows = await selectReviewIds(database, { ...values, isFollowed, beforeId });
  const otherIdRows =
    isFollowed && idRows.length < PAGE_QUERY_LIMIT
      ? await selectReviewIds(database, { ...values, isFollowed: false, beforeId: MAX_ID })
      : [];
  const page = createPage([...idRows, ...otherIdRows], row => [
    isFollowed && idRows.includes(row),
    row.id,
  ]);
  return readPosts(database, viewer, page);
}

export async function listBookQuotations(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const { workId } = await resolveEdition(database, bookId);
  return readPostPage(database, viewer, cursor, values =>
    selectQuotationIds(database, { ...values, workId }),
  );
}
