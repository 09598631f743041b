import type { Poll } from '@derkenar/contract';
import { getServerTime } from '../../services/events/serverClock';
import { useEventFormatters } from '../events/useEventFormatters';

export type PollOption = Poll['options'][number];

/** Returns a function that names an option by its book, time and text. */
export function useFormatPollOption(): (option: PollOption) => string {
  const { formatDay, formatClockTime } = useEventFormatters();
  return ({ book, startsAt, text }) =>
    [
      book?.title,
      startsAt && formatDay(startsAt, getServerTime()),
      startsAt && formatClockTime(startsAt),
      text,
    ]
      .filter(Boolean)
      .join(', ');
}
