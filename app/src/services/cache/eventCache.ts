import type { ClubEvent, EventQuery, RsvpAnswer } from '@derkenar/contract';
import { defineUpdate, type CacheUpdate } from './cacheUpdate';
import { mapItems, type PagedData } from './pagedData';

export type EventPeriod = EventQuery['period'];

export const eventKeys = {
  lists: ['events', 'list'] as const,
  /** A null `clubId` stands for all of the reader's clubs. */
  list: (clubId: string | null, period: EventPeriod) => ['events', 'list', clubId, period] as const,
  details: ['events', 'detail'] as const,
  detail: (eventId: string) => ['events', 'detail', eventId] as const,
  attendeeLists: (eventId: string) => ['events', 'attendees', eventId] as const,
  attendees: (eventId: string, answer: RsvpAnswer) =>
    ['events', 'attendees', eventId, answer] as const,
  removedParticipants: (eventId: string) => ['events', 'removedParticipants', eventId] as const,
};

/** Maps every cached event. An event that maps to null is removed. */
function updateEvents(mapEvent: (event: ClubEvent) => ClubEvent | null): CacheUpdate[] {
  return [
    defineUpdate<PagedData<ClubEvent>>(eventKeys.lists, data => mapItems(data, mapEvent)),
    defineUpdate<ClubEvent>(eventKeys.details, event => mapEvent(event) ?? undefined),
  ];
}

export function replaceEvent(event: ClubEvent): CacheUpdate[] {
  return updateEvents(item => (item.id === event.id ? event : item));
}

export function removeClubEvents(clubId: string): CacheUpdate[] {
  return updateEvents(event => (event.clubId === clubId ? null : event));
}

export function setViewerAnswer(eventId: string, answer: RsvpAnswer): CacheUpdate[] {
  return updateEvents(event => {
    if (event.id !== eventId) return event;
    const rsvpCounts = { ...event.rsvpCounts };
    if (event.viewerAnswer) rsvpCounts[event.viewerAnswer] -= 1;
    rsvpCounts[answer] += 1;
    return { ...event, rsvpCounts, viewerAnswer: answer };
  });
}
