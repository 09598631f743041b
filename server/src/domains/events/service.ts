import type { ClubEvent, EventInput, InstantMeetingInput } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import { signalAccessChange } from '../../core/accessChanges';
import { awaitInOrder } from '../../core/awaitInOrder';
import type { ServerContext } from '../../core/context';
import type { Executor, Transaction } from '../../core/database';
import { RequestError, requireFound } from '../../core/errors';
import { startFanouts } from '../../core/fanouts';
import { runIdempotentWrite } from '../../core/idempotency';
import type { Viewer } from '../../core/session';
import { createTextValidator } from '../../policy/textValidation';
import { requireBook } from '../books/lookup';
import { announceClubChange, beginClubChange } from '../clubs/access';
import { enqueueEventNotice, eventFanout } from './notifications';
import {
  findCreatedEvent,
  findEvent,
  findEventClub,
  findEventState,
  insertEvent,
  markArchivedClubEventsCancelled,
  markEventCancelled,
  selectServerTime,
  updateEventRow,
  type EventState,
  type EventValues,
} from './queries';

const INSTANT_MEETING_DURATION_MS = 60 * 60 * 1000;

/** Throws `not_found` unless the viewer is an active member of the event's club. */
export async function getEvent(
  executor: Executor,
  viewer: Viewer,
  eventId: string,
): Promise<ClubEvent> {
  return requireFound(await findEvent(executor, { viewerId: viewer.id, eventId }));
}

/** Throws as `getEvent` does. */
export async function getEventClubId(
  executor: Executor,
  viewer: Viewer,
  eventId: string,
): Promise<string> {
  return requireFound(await findEventClub(executor, { viewerId: viewer.id, eventId })).clubId;
}

export function assertEventOpen({ status }: EventState): void {
  if (status === 'cancelled' || status === 'ended') throw new RequestError('event_closed');
}

async function validateEvent(
  context: ServerContext,
  transaction: Transaction,
  input: EventInput,
): Promise<EventValues> {
  if (input.bookId) await requireBook(transaction, input.bookId);
  const { validate } = createTextValidator(context, transaction, input.bookId);
  return {
    ...input,
    title: await validate(input.title, 'eventTitle', 'title'),
    place: input.place ? await validate(input.place, 'eventPlace', 'place') : null,
    description: await validate(input.description, 'description', 'description'),
  };
}

/** Call it after `beginClubChange`. An event that has already ended can be recorded, and notifies nobody. */
export async function storeEvent(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  clubId: string,
  input: EventInput,
  noticeDelaySeconds?: number,
): Promise<ClubEvent> {
  const event = await insertEvent(transaction, {
    ...(await validateEvent(context, transaction, input)),
    clubId,
    createdBy: viewer.id,
    idempotencyKey: input.idempotencyKey ?? randomUUID(),
  });
  announceClubChange(context, transaction, clubId);
  if (event.status !== 'ended') {
    const type =
      event.status === 'live' && event.mode === 'online' ? 'meeting_started' : 'event_created';
    enqueueEventNotice(
      context,
      transaction,
      event,
      { type, adminId: viewer.id },
      noticeDelaySeconds,
    );
  }
  return event;
}

export function createEvent(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
  input: EventInput,
): Promise<ClubEvent> {
  const { database } = context;
  const idempotencyKey = input.idempotencyKey ?? randomUUID();
  return runIdempotentWrite({
    write: () =>
      database.runTransaction(async transaction => {
        await beginClubChange(context, transaction, viewer, clubId);
        return storeEvent(context, transaction, viewer, clubId, { ...input, idempotencyKey });
      }),
    findExisting: () => findCreatedEvent(database, { viewerId: viewer.id, idempotencyKey }),
  });
}

export async function startMeetingNow(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
  input: InstantMeetingInput,
): Promise<ClubEvent> {
  const { now } = await selectServerTime(context.database);
  const endsAt = new Date(Date.parse(now) + INSTANT_MEETING_DURATION_MS).toISOString();
  return createEvent(context, viewer, clubId, {
    ...input,
    startsAt: now,
    endsAt,
    mode: 'online',
    description: '',
  });
}

/** Runs an admin's change under the club's lock, which orders all changes to its events. */
export function changeEvent(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
  change: (transaction: Transaction, event: EventState) => void | Promise<void>,
): Promise<ClubEvent> {
  return context.database.runTransaction(async transaction => {
    const clubId = await getEventClubId(transaction, viewer, eventId);
    const [, event] = await awaitInOrder([
      beginClubChange(context, transaction, viewer, clubId),
      findEventState(transaction, { eventId }),
    ]);
    await change(transaction, requireFound(event));
    transaction.deferResult(signalAccessChange(transaction));
    announceClubChange(context, transaction, clubId);
    return getEvent(transaction, viewer, eventId);
  });
}

export function updateEvent(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
  input: EventInput,
): Promise<ClubEvent> {
  return changeEvent(context, viewer, eventId, async (transaction, event) => {
    assertEventOpen(event);
    const values = await validateEvent(context, transaction, input);
    transaction.deferResult(updateEventRow(transaction, { ...values, eventId }));
    const isMoved = (['startsAt', 'endsAt', 'mode', 'place'] as const).some(
      field => values[field] !== event[field],
    );
    if (isMoved)
      enqueueEventNotice(context, transaction, event, { type: 'event_moved', adminId: viewer.id });
    // Any edit ends the delay of the event's first notice.
    else startFanouts(context, transaction, eventFanout, eventId);
  });
}

export function cancelEvent(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
): Promise<ClubEvent> {
  return changeEvent(context, viewer, eventId, (transaction, event) => {
    if (event.status === 'cancelled') return;
    assertEventOpen(event);
    transaction.deferResult(markEventCancelled(transaction, { eventId }));
    enqueueEventNotice(context, transaction, event, {
      type: 'event_cancelled',
      adminId: viewer.id,
    });
  });
}

/** Cancels the open events of a locked club and closes its meetings, if the club is archived. */
export async function cancelArchivedClubEvents(
  context: ServerContext,
  transaction: Transaction,
  clubId: string,
  actorId: string,
): Promise<void> {
  for (const event of await markArchivedClubEventsCancelled(transaction, { clubId }))
    enqueueEventNotice(context, transaction, event, { type: 'event_cancelled', adminId: actorId });
  await signalAccessChange(transaction);
}
