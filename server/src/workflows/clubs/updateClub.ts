import type { ClubChange, ClubDetail } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Viewer } from '../../core/session';
import { changeClub, getClub } from '../../domains/clubs/service';
import { cancelArchivedClubEvents } from '../../domains/events/service';

export function updateClub(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
  change: ClubChange,
): Promise<ClubDetail> {
  return context.database.runTransaction(async transaction => {
    await changeClub(context, transaction, viewer, clubId, change);
    if (change.isArchived) await cancelArchivedClubEvents(context, transaction, clubId, viewer.id);
    return getClub(transaction, viewer, clubId);
  });
}
