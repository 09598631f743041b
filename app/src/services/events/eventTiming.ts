import { MEETING_OPENING_MINUTES, type ClubEvent } from '@derkenar/contract';

export const MINUTE_MS = 60_000;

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

/** Adds calendar days in the device's time zone, so the clock time survives a change to summer time. */
export function addDays(timestamp: string | number, dayCount: number): Date {
  const date = new Date(timestamp);
  date.setDate(date.getDate() + dayCount);
  return date;
}

export function isSameDay(left: string | number | Date, right: string | number | Date): boolean {
  return new Date(left).toDateString() === new Date(right).toDateString();
}
