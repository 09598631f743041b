import { eventRoutes, type ClubEvent, type EventInput } from '@derkenar/contract';
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { useStoreEvent } from './useEventMutations';

function hashContent(event: EventInput | ClubEvent): string {
  const { title, mode, startsAt, endsAt, place, description } = event;
  const bookId = 'book' in event ? event.book?.id : event.bookId;
  return hashKey([
    title,
    mode,
    Date.parse(startsAt),
    Date.parse(endsAt),
    place || null,
    description,
    bookId ?? null,
  ]);
}

/** Returns a function that updates the event `eventId`, or without it creates one, at most once. */
export function useSaveEvent(
  clubId: string,
  eventId?: string,
): (input: EventInput) => Promise<ClubEvent> {
  const { apiClient } = useAccount();
  const storeEvent = useStoreEvent();
  const [idempotencyKey] = useState(() => randomUUID());

  function updateEvent(id: string, body: EventInput): Promise<ClubEvent> {
    return apiClient.call(eventRoutes.updateEvent, { params: { id }, body });
  }

  async function createEvent(input: EventInput): Promise<ClubEvent> {
    const body = { ...input, idempotencyKey };
    const event = await apiClient.call(eventRoutes.createEvent, { params: { id: clubId }, body });
    // After a lost response the server returns what the first attempt stored, without later edits.
    return hashContent(event) === hashContent(input) ? event : updateEvent(event.id, input);
  }

  return async input => {
    const event = await (eventId ? updateEvent(eventId, input) : createEvent(input));
    storeEvent(event);
    return event;
  };
}
