import { toCalendarDate } from '../../utils/dates';
import { useFormatters } from '../ui/useFormatters';

/** Returns a function that formats an instant as "12 Ekim 2027, 20.00", in the device's time zone. */
export function useFormatDateTime(): (instant: string) => string {
  const { formatCalendarDate, formatClockTime } = useFormatters();
  return instant =>
    `${formatCalendarDate(toCalendarDate(new Date(instant)))}, ${formatClockTime(instant)}`;
}
