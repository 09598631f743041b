import { PAGE_SIZE, toAsciiLowerCase, type Page, type UserListItem } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { createPage, decodeOffsetCursor } from '../../../core/pagination';
import { buildPrefixQuery } from '../../../core/prefixSearch';
import type { Viewer } from '../../../core/session';
import { selectMatchingUsers, selectSuggestedUsers } from './queries';

export function listSuggestedUsers(
  { database }: ServerContext,
  viewer: Viewer,
): Promise<UserListItem[]> {
  return selectSuggestedUsers(database, { viewerId: viewer.id });
}

export async function searchUsers(
  { database }: ServerContext,
  viewer: Viewer,
  query: { q: string; cursor?: string },
): Promise<Page<UserListItem>> {
  const offset = decodeOffsetCursor(query.cursor);
  const users = await selectMatchingUsers(database, {
    viewerId: viewer.id,
    handle: toAsciiLowerCase(query.q).replace(/^@/, ''),
    // No vector holds the lexeme "_", so a query without a word can match only a handle.
    prefixQuery: buildPrefixQuery(query.q) ?? '_',
    offset,
  });
  return createPage(users, () => offset + PAGE_SIZE);
}
