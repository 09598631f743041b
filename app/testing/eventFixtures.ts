import type { ClubEvent } from '@derkenar/contract';

/** An online event at 20:00 in İstanbul, fetched by a member ten minutes before its start. */
export function createEvent(overrides: Partial<ClubEvent> = {}): ClubEvent {
  return {
    id: '5',
    clubId: '3',
    club: { id: '3', name: 'Moda Okurları' },
    title: 'Ekim buluşması',
    startsAt: '2040-10-11T17:00:00.000Z',
    endsAt: '2040-10-11T18:30:00.000Z',
    serverTime: '2040-10-11T16:50:00.000Z',
    mode: 'online',
    status: 'scheduled',
    place: null,
    description: '',
    book: null,
    meetingRoomId: '5',
    canRejoin: false,
    rsvpCounts: { going: 2, maybe: 0, no: 0 },
    viewerAnswer: null,
    viewerRole: 'member',
    canListAttendees: false,
    ...overrides,
  };
}
