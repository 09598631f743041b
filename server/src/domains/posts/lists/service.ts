import type { Page, Post, PostKind } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import type { Executor } from '../../../core/database';
import { createPage, decodeIdCursor, PAGE_QUERY_LIMIT } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { requireBook } from '../../books/lookup';
import { assertUserVisible } from '../../users/profiles/service';
import { toPost } from '../fields';
import { selectVisiblePosts } from '../queries';
import {
  selectExplorePostIds,
  selectFeedPostIds,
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
  return { items: rows.map(toPost), nextCursor };
}

export function getFeedPage(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<Post>> {
  return readPostPage(database, viewer, cursor, async values => {
    if (viewer.followingCount > MAX_FOLLOWS_FOR_DIRECT_MERGE) {
      const idRows = await selectRecentFeedPostIds(database, values);
      if (idRows.length === PAGE_QUERY_LIMIT) return idRows;
    }
    return selectFeedPostIds(database, values);
  });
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
