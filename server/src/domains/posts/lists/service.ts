import { compareIds, type Page, type Post, type PostKind } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Executor } from '../../../core/database';
import { createPage, decodeIdCursor, PAGE_QUERY_LIMIT } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { assertClubMember } from '../../../policy/authorization';
import { requireBook } from '../../books/lookup';
import { getClubState } from '../../clubs/access';
import { assertUserVisible } from '../../users/profiles/service';
import { toListedPost } from '../fields';
import { selectVisiblePosts } from '../queries';
import {
  selectClubPostIds,
  selectExplorePostIds,
  selectFeedPostIds,
  selectJoinedClubPostIds,
  selectRecentFeedPostIds,
  selectReviewIds,
  selectUserPostIds,
  type PageValues,
} from './queries';

// Above this many follows, the newest public posts usually fill a page sooner than a merge does.
const MAX_FOLLOWS_FOR_DIRECT_MERGE = 300;

async function readPostPage(
  executor: Executor,
  viewer: Viewer,
  cursor: string | undefined,
  selectIds: (values: PageValues) => Promise<{ id: string }[]>,
): Promise<Page<Post>> {
  const idRows = await selectIds({ viewerId: viewer.id, beforeId: decodeIdCursor(cursor) });
  if (idRows.length === 0) return { items: [], nextCursor: null };
  const { items, nextCursor } = createPage(idRows, row => row.id);
  const rows = await selectVisiblePosts(executor, {
    viewerId: viewer.id,
    postIds: items.map(row => row.id),
  });
  return { items: rows.map(toListedPost), nextCursor };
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

export async function listBookReviews(
  { database }: ServerContext,
  viewer: Viewer,
  bookId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const { workId } = await requireBook(database, bookId);
  return readPostPage(database, viewer, cursor, values =>
    selectReviewIds(database, { ...values, workId }),
  );
}
