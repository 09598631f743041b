import { randomUUID } from 'node:crypto';
import type { Viewer } from '@derkenar/server/core/session';
import { changeMembership, joinClub } from '@derkenar/server/domains/clubs/memberships/service';
import { addClub } from '@derkenar/server/domains/clubs/service';
import { updateClub } from '@derkenar/server/workflows/clubs/updateClub';
import { setRsvp } from '@derkenar/server/domains/events/rsvps';
import { createEvent } from '@derkenar/server/domains/events/service';
import { addChannel } from '@derkenar/server/domains/messages/conversations/channels';
import type { SampleClub } from './sampleData';
import { listMessageEvents } from './seedMessages';
import { listPostEvents } from './seedReaders';
import { getRequired, type SeedState } from './seedState';
import { MINUTES_PER_DAY, type TimelineEvent } from './timeline';

const FOUNDING_MINUTES_AGO = 50 * MINUTES_PER_DAY;
const REQUEST_INTERVAL_MINUTES = 130;
/** How long before its start an event is created. */
const EVENT_NOTICE_DAYS = 20;
const EVENT_DURATION_MS = 2 * 60 * 60 * 1000;
const TURKEY_UTC_OFFSET_HOURS = 3;

function getEventTimes(daysFromNow: number, hour: number): { startsAt: string; endsAt: string } {
  const startMs = new Date().setUTCHours(
    daysFromNow * 24 + hour - TURKEY_UTC_OFFSET_HOURS,
    0,
    0,
    0,
  );
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + EVENT_DURATION_MS).toISOString(),
  };
}

export function listClubEvents(state: SeedState, club: SampleClub): TimelineEvent[] {
  const { context, transaction } = state;
  const getViewer = (handle: string): Viewer => getRequired(state.viewersByHandle, handle);
  const bookId = getRequired(state.bookIdsByIsbn, club.isbn13);
  let clubId: string;

  async function createClub(): Promise<void> {
    const admin = getViewer(club.admin);
    clubId = await addClub(context, transaction, admin, {
      ...club,
      currentBookId: bookId,
      idempotencyKey: randomUUID(),
    });
    for (const member of club.members.map(getViewer)) {
      await joinClub(context, member, clubId, {});
      if (club.joinMode === 'open') continue;
      await changeMembership(
        context,
        transaction,
        admin,
        { clubId, userId: member.id },
        { state: 'active' },
      );
    }
  }

  async function createClubEvent(event: SampleClub['events'][number]): Promise<void> {
    const isPast = event.daysFromNow < 0;
    const times = getEventTimes(event.daysFromNow, event.hour);
    const { id } = await createEvent(context, getViewer(club.admin), clubId, {
      ...event,
      ...times,
      mode: event.place ? 'in_person' : 'online',
      bookId: isPast ? null : bookId,
    });
    const setEnd = (endsAt: string): Promise<unknown> =>
      transaction.query({
        text: 'UPDATE events SET ends_at = $2 WHERE id = $1',
        values: [id, endsAt],
      });
    // An event that has ended refuses an RSVP.
    if (isPast) await setEnd(getEventTimes(1, event.hour).endsAt);
    for (const answer of ['going', 'maybe'] as const) {
      for (const handle of event[answer]) await setRsvp(context, getViewer(handle), id, answer);
    }
    if (isPast) await setEnd(times.endsAt);
  }

  return [
    { minutesAgo: FOUNDING_MINUTES_AGO, run: createClub },
    ...club.channels.flatMap(channel => {
      let channelId: string;
      return [
        {
          minutesAgo: FOUNDING_MINUTES_AGO,
          run: async () => (channelId = await addChannel(context, transaction, clubId, channel)),
        },
        ...listMessageEvents(state, channel.messages, () => channelId),
      ];
    }),
    ...club.requests.map(({ handle, answer }, index) => ({
      minutesAgo: (index + 1) * REQUEST_INTERVAL_MINUTES,
      run: () => joinClub(context, getViewer(handle), clubId, { answer }),
    })),
    ...club.posts.flatMap(post =>
      listPostEvents(state, post.handle, post, {
        getClubId: () => clubId,
        onCreated: async pinnedPostId =>
          post.isPinned && updateClub(context, getViewer(club.admin), clubId, { pinnedPostId }),
      }),
    ),
    ...club.events.map(event => ({
      minutesAgo: (EVENT_NOTICE_DAYS - event.daysFromNow) * MINUTES_PER_DAY,
      run: () => createClubEvent(event),
    })),
  ];
}
