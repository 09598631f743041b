import type { ClubEvent, ExistingUserSummary, Page, RsvpAnswer } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { RequestError } from '../../core/errors';
import { readPage } from '../../core/pagination';
import type { Viewer } from '../../core/session';
import { assertCanWriteInClub } from '../../policy/authorization';
import { lockClub } from '../clubs/access';
import { selectAttendeePage, upsertRsvp } from './rsvpQueries';
import { assertEventOpen, getEvent, getEventClubId } from './service';

export function setRsvp(
  { database }: ServerContext,
  viewer: Viewer,
  eventId: string,
  answer: RsvpAnswer,
): Promise<ClubEvent> {
  return database.runTransaction(async transaction => {
    const clubId = await getEventClubId(transaction, viewer, eventId);
    // Under the club's lock, an answer cannot slip past a cancellation's notices or a removal.
    assertCanWriteInClub(viewer, await lockClub(transaction, viewer, clubId));
    await upsertRsvp(transaction, { eventId, userId: viewer.id, answer });
    const event = await getEvent(transaction, viewer, eventId);
    assertEventOpen(event);
    return event;
  });
}

export async function listAttendees(
  { database }: ServerContext,
  viewer: Viewer,
  eventId: string,
  { answer, cursor }: { answer: RsvpAnswer; cursor?: string },
): Promise<Page<ExistingUserSummary>> {
  const { canListAttendees } = await getEvent(database, viewer, eventId);
  if (!canListAttendees) throw new RequestError('forbidden');
  return readPage(cursor, beforeId =>
    selectAttendeePage(database, { viewerId: viewer.id, eventId, answer, beforeId }),
  );
}
