import type { ClubDetail, ClubInvite, Page } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { requireFound } from '../../../core/errors';
import { readPage } from '../../../core/pagination';
import { createToken } from '../../../core/secrets';
import type { Viewer } from '../../../core/session';
import { assertClubAdmin } from '../../../policy/authorization';
import { beginClubChange, getClubState } from '../access';
import { getClub } from '../service';
import { deleteInvite, findInvite, insertInvite, selectInvitePage } from './queries';

export function createClubInvite(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
): Promise<ClubInvite> {
  return context.database.runTransaction(async transaction => {
    await beginClubChange(context, transaction, viewer, clubId);
    return insertInvite(transaction, { clubId, createdBy: viewer.id, token: createToken() });
  });
}

export async function listClubInvites(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
  cursor: string | undefined,
): Promise<Page<ClubInvite>> {
  assertClubAdmin(await getClubState(database, viewer, clubId));
  return readPage(cursor, beforeId => selectInvitePage(database, { clubId, beforeId }));
}

export async function revokeClubInvite(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
  inviteId: string,
): Promise<void> {
  assertClubAdmin(await getClubState(database, viewer, clubId));
  await deleteInvite(database, { clubId, inviteId });
}

export async function getInvitedClub(
  { database }: ServerContext,
  viewer: Viewer,
  token: string,
): Promise<ClubDetail> {
  const { clubId } = requireFound(await findInvite(database, { token }));
  return getClub(database, viewer, clubId);
}
