import { MEETING_OPENING_MINUTES, type ClubEvent } from '@derkenar/contract';
import { MINUTE_MS } from '../../utils/dates';

/** Returns the status at `nowMs`. The `status` of a response holds only at its `serverTime`. */
export function getEventStatus(event: ClubEvent, nowMs: number): ClubEvent['status'] {
  if (event.status === 'cancelled' || event.status === 'ended') return event.status;
  if (nowMs >= Date.parse(event.endsAt)) return 'ended';
  return nowMs >= Date.parse(event.startsAt) ? 'live' : 'scheduled';
}

/** True while the event takes answers and edits. */
export function isEventOpen(event: ClubEvent, nowMs: number): boolean {
  return ['scheduled', 'live'].includes(getEventStatus(event, nowMs));
}

/** Rounds up. The result is zero or negative once the event has started. */
export function getMinutesUntilStart(event: ClubEvent, nowMs: number): number {
  return Math.ceil((Date.parse(event.startsAt) - nowMs) / MINUTE_MS);
}

export function isMeetingOpen(event: ClubEvent, nowMs: number): boolean {
  if (event.canRejoin) return true;
  return (
    event.meetingRoomId !== null &&
    isEventOpen(event, nowMs) &&
    getMinutesUntilStart(event, nowMs) <= MEETING_OPENING_MINUTES
  );
}
