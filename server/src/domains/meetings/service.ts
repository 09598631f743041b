import {
  MEETING_PAGE_PATH,
  type ClubEvent,
  type ErrorCode,
  type ExistingUserSummary,
  type MeetingToken,
  type Page,
} from '@derkenar/contract';
import { signalAccessChange } from '../../core/accessChanges';
import type { ServerContext } from '../../core/context';
import { RequestError, requireFound } from '../../core/errors';
import { readPage } from '../../core/pagination';
import type { Session, Viewer } from '../../core/session';
import { assertClubAdmin, assertIsOtherUser } from '../../policy/authorization';
import type { MeetingRefusal } from '../../policy/meetingAccess';
import { getClubState, lockManagedClub } from '../clubs/access';
import { markMeetingEnded } from '../events/queries';
import { changeEvent, getEventClubId } from '../events/service';
import { readPhotoFile } from '../media/service';
import {
  findAdmission,
  findParticipantAvatar,
  flagQueries,
  selectRemovedPage,
  type ParticipantKey,
} from './queries';
import { signMeetingToken, verifyMeetingToken } from './tokens';

const REFUSAL_CODES: Record<MeetingRefusal, ErrorCode> = {
  access_lost: 'not_found',
  suspended: 'account_suspended',
  removed: 'removed_from_meeting',
  cancelled: 'meeting_not_open',
  closed: 'meeting_not_open',
};

export async function createMeetingToken(
  { database, config, rateLimiter }: ServerContext,
  session: Session,
  eventId: string,
): Promise<MeetingToken> {
  const claims = { eventId, userId: session.accountId, sessionId: session.id };
  await rateLimiter.consume(database, 'meetingTokens', session.accountId);
  const { refusal, isFull, isEventClosed } = requireFound(await findAdmission(database, claims));
  if (refusal) {
    const code = REFUSAL_CODES[refusal];
    const messageCode = code === 'meeting_not_open' && isEventClosed ? 'event_closed' : code;
    throw new RequestError(code, { messageCode });
  }
  if (isFull) throw new RequestError('meeting_full');
  const token = await signMeetingToken(config, claims);
  // A browser sends no fragment, so the token reaches no proxy's log.
  return { token, url: `${config.publicUrl}${MEETING_PAGE_PATH}#token=${token}` };
}

/** Ends the event now. The meeting's host disconnects everyone after commit. */
export function endMeeting(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
): Promise<ClubEvent> {
  return changeEvent(context, viewer, eventId, async transaction => {
    const { refusal, isEventClosed } = requireFound(
      await findAdmission(transaction, { eventId, userId: viewer.id }),
    );
    if (refusal === 'cancelled') throw new RequestError('event_closed');
    if (refusal === 'closed' && !isEventClosed) throw new RequestError('meeting_not_open');
    await markMeetingEnded(transaction, { eventId });
  });
}

/** Sets or lifts an admin's mute or removal. The meeting's host applies it after commit. */
export function setRestriction(
  { database }: ServerContext,
  viewer: Viewer,
  participant: ParticipantKey,
  restriction: 'isMuted' | 'isRemoved',
  value: boolean,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const clubId = await getEventClubId(transaction, viewer, participant.eventId);
    await lockManagedClub(transaction, viewer, clubId);
    if (value) assertIsOtherUser(viewer, participant.userId);
    requireFound(await flagQueries[restriction](transaction, { ...participant, value }));
    await signalAccessChange(transaction);
  });
}

export async function listRemovedParticipants(
  { database }: ServerContext,
  viewer: Viewer,
  eventId: string,
  cursor: string | undefined,
): Promise<Page<ExistingUserSummary>> {
  const clubId = await getEventClubId(database, viewer, eventId);
  assertClubAdmin(await getClubState(database, viewer, clubId));
  return readPage(cursor, beforeId => selectRemovedPage(database, { eventId, beforeId }));
}

/** For the meeting page, which holds a meeting token and no session token. */
export async function readParticipantAvatar(
  context: ServerContext,
  token: string,
  userId: string,
): Promise<Uint8Array> {
  const claims = await verifyMeetingToken(context.config, token);
  if (typeof claims === 'string') throw new RequestError('unauthorized');
  const avatar = await findParticipantAvatar(context.database, {
    eventId: claims.eventId,
    viewerSessionId: claims.sessionId,
    userId,
  });
  return readPhotoFile(context, requireFound(avatar).id, 'thumbnail');
}
