import {
  DEFAULT_EVENT_MINUTES,
  eventInputSchema,
  type BookSummary,
  type ClubEvent,
} from '@derkenar/contract';
import { z } from 'zod';
import { addDays, MINUTE_MS, toCalendarDate, toLocalDate } from '../../utils/dates';

const DEFAULT_START_TIME = '20:00';
const DEFAULT_DURATION_MS = DEFAULT_EVENT_MINUTES * MINUTE_MS;
const DAYS_PER_WEEK = 7;

type EventTimes = Pick<ClubEvent, 'startsAt' | 'endsAt'>;

export interface EventFormValues extends Pick<ClubEvent, 'title' | 'mode' | 'description'> {
  /** One field, since a new start also moves the end and they are validated together. */
  times: EventTimes;
  /** Kept while its field is hidden, but not sent. */
  place: string;
  /** True in person, and for an online event that already has a place. */
  isPlaceShown: boolean;
  book: BookSummary | null;
}

/** Applies the contract's rules to the form's values, and reports an invalid end on `times`. */
export const eventFormSchema = z.transform(
  ({ times, place, isPlaceShown, book, ...values }: EventFormValues, context) => {
    const { data, error } = eventInputSchema.safeParse({
      ...values,
      ...times,
      place: isPlaceShown ? place : null,
      bookId: book?.id ?? null,
    });
    for (const issue of error?.issues ?? []) {
      const path = String(issue.path[0]) in times ? ['times'] : issue.path;
      context.issues.push({ ...issue, path, input: undefined });
    }
    return data ?? z.NEVER;
  },
);

/** Returns the times of an event that starts at `start` and keeps its duration. */
export function moveEvent({ startsAt, endsAt }: EventTimes, start: Date): EventTimes {
  const durationMs = Date.parse(endsAt) - Date.parse(startsAt);
  return {
    startsAt: start.toISOString(),
    // An end that was not after the start has been chosen first, so it stays.
    endsAt: durationMs > 0 ? new Date(start.getTime() + durationMs).toISOString() : endsAt,
  };
}

export function getDefaultValues(nowMs: number): EventFormValues {
  const start = toLocalDate(toCalendarDate(addDays(nowMs, 1)), DEFAULT_START_TIME);
  return {
    title: '',
    mode: 'online',
    times: {
      startsAt: start.toISOString(),
      endsAt: new Date(start.getTime() + DEFAULT_DURATION_MS).toISOString(),
    },
    place: '',
    isPlaceShown: false,
    description: '',
    book: null,
  };
}

export function getEventValues(event: ClubEvent): EventFormValues {
  const { title, mode, startsAt, endsAt, place, description, book } = event;
  return {
    title,
    mode,
    times: { startsAt, endsAt },
    place: place ?? '',
    isPlaceShown: mode === 'in_person' || place !== null,
    description,
    book,
  };
}

/** A copy keeps the weekday and time, in the first later week that has not passed. */
export function getDuplicateValues(event: ClubEvent, nowMs: number): EventFormValues {
  let dayCount = DAYS_PER_WEEK;
  while (addDays(event.startsAt, dayCount).getTime() <= nowMs) dayCount += DAYS_PER_WEEK;
  return { ...getEventValues(event), times: moveEvent(event, addDays(event.startsAt, dayCount)) };
}
