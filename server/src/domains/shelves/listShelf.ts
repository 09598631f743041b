import { SHELVES, type ShelfPage, type ShelfQuery } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { createPage, decodeCursor } from '../../core/pagination';
import { buildPrefixQuery } from '../../core/prefixSearch';
import type { Viewer } from '../../core/session';
import { findShelfOwner, shelfOrders } from './listQueries';

/** Lists the entries that the viewer may see. `counts` ignores the shelf filter and the search. */
export async function listShelf(
  { database }: ServerContext,
  viewer: Viewer,
  ownerId: string,
  query: ShelfQuery,
): Promise<ShelfPage> {
  const { selectPage, selectMatchingPage, cursorSchema, firstCursor } = shelfOrders[query.sort];
  const [afterValue, afterBookId] = decodeCursor(query.cursor, cursorSchema) ?? firstCursor;
  const { counts, isContentVisible } = requireFound(
    await findShelfOwner(database, { viewerId: viewer.id, ownerId }),
  );
  const totals = { counts, notFinishedCount: counts.not_finished };
  if (!isContentVisible) return { items: [], nextCursor: null, ...totals };

  const wordQuery = buildPrefixQuery(query.q ?? '')?.replace(/[^ &]+/g, `${ownerId}_$&:*`);
  const rows = await (wordQuery ? selectMatchingPage : selectPage)(database, {
    viewerId: viewer.id,
    ownerId,
    shelves: query.shelf ? [query.shelf] : SHELVES,
    wordQuery,
    afterValue,
    afterBookId,
  });
  return { ...createPage(rows, row => [row.sortValue, row.book.id]), ...totals };
}
