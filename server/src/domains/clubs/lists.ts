import {
  normalizeSearchText,
  PAGE_SIZE,
  type Club,
  type ClubQuery,
  type JoinedClub,
  type Page,
} from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { createPage, decodeOffsetCursor, readPage } from '../../core/pagination';
import { buildPrefixQuery } from '../../core/prefixSearch';
import type { Viewer } from '../../core/session';
import { selectClubPage, selectJoinedClubPage } from './listQueries';

const SUGGESTION_COUNT = 6;

export async function listClubs(
  { database }: ServerContext,
  viewer: Viewer,
  query: ClubQuery,
): Promise<Page<Club>> {
  const offset = decodeOffsetCursor(query.cursor);
  const clubs = await selectClubPage(database, {
    viewerId: viewer.id,
    prefixQuery: buildPrefixQuery(query.q ?? ''),
    city: query.city || null,
    districtKey: normalizeSearchText(query.district ?? '') || null,
    joinMode: query.joinMode || null,
    meetsOnline: query.meetsOnline ?? null,
    excludesJoined: query.excludesJoined ?? false,
    offset,
  });
  return createPage(clubs, () => offset + PAGE_SIZE);
}

export async function listSuggestedClubs(context: ServerContext, viewer: Viewer): Promise<Club[]> {
  const { items } = await listClubs(context, viewer, { excludesJoined: true });
  return items.filter(club => club.membership === null).slice(0, SUGGESTION_COUNT);
}

export function listJoinedClubs(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<JoinedClub>> {
  return readPage(cursor, beforeId =>
    selectJoinedClubPage(database, { viewerId: viewer.id, beforeId }),
  );
}
