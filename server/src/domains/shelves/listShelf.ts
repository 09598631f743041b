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
  const { selectPage, cursorSchema, firstCursor } = shelfOrders[query.sort];
  const [afterValue, afterBookId] = decodeCursor(query.cursor, cursorSchema) ?? firstCursor;
  const { counts, isContentVisible } = requireFound(
    await findShelfOwner(database, { viewerId: viewer.id, ownerId }),
  );
  if (!isContentVisible) return { items: [], nextCursor: null, counts };

  const rows = await selectPage(database, {
    viewerId: viewer.id,
    ownerId,
    shelves: query.shelf ? [query.shelf] : SHELVES,
    prefixQuery: buildPrefixQuery(query.q ?? ''),
    afterValue,
    afterBookId,
  });
  return { ...createPage(rows, row => [row.sortValue, row.book.id]), counts };
}
