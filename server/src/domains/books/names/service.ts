import {
  MAX_COUNTED_EDITIONS,
  PAGE_SIZE,
  type Book,
  type ContributorRole,
  type Page,
} from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { requireFound } from '../../../core/errors';
import { createPage, decodeOffsetCursor } from '../../../core/pagination';
import { buildPrefixQuery } from '../../../core/prefixSearch';
import type { Query } from '../../../core/query';
import type { Viewer } from '../../../core/session';
import { resolveMergedId } from '../curation/queries';
import {
  contributorQueries,
  selectPublisherBooks,
  selectRankedContributorBooks,
  selectRecentContributorBooks,
  type BookPageValues,
  type NameQueries,
} from './queries';

export async function getName<Item>(
  { database }: ServerContext,
  queries: NameQueries<Item>,
  id: string,
): Promise<Item> {
  return requireFound(await queries.findById(database, { id }));
}

export async function searchNames<Item>(
  { database }: ServerContext,
  queries: NameQueries<Item>,
  text: string,
): Promise<Item[]> {
  const prefixQuery = buildPrefixQuery(text);
  return prefixQuery ? queries.selectMatches(database, { prefixQuery }) : [];
}

async function readBookPage(
  { database }: ServerContext,
  selectBooks: Query<BookPageValues, Book[]>,
  values: Omit<BookPageValues, 'offset'> & { cursor?: string },
): Promise<Page<Book>> {
  const offset = decodeOffsetCursor(values.cursor);
  return createPage(await selectBooks(database, { ...values, offset }), () => offset + PAGE_SIZE);
}

export async function listContributorBooks(
  context: ServerContext,
  viewer: Viewer,
  contributorId: string,
  query: { role: ContributorRole; cursor?: string },
): Promise<Page<Book>> {
  const { id, editionCounts } = await getName(context, contributorQueries, contributorId);
  const selectBooks =
    editionCounts[query.role] < MAX_COUNTED_EDITIONS
      ? selectRankedContributorBooks
      : selectRecentContributorBooks;
  return readBookPage(context, selectBooks, { ...query, id, viewerId: viewer.id });
}

export async function listPublisherBooks(
  context: ServerContext,
  viewer: Viewer,
  publisherId: string,
  cursor: string | undefined,
): Promise<Page<Book>> {
  const id = await resolveMergedId(context.database, 'publishers', publisherId);
  return readBookPage(context, selectPublisherBooks, { cursor, id, viewerId: viewer.id });
}
