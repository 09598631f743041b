import type { Calendar } from '@derkenar/app/src/services/platform/calendar';
import ical from 'ical-generator';
import { saveFile } from './browserFiles';

export function buildCalendarFile(entry: Parameters<Calendar['addEntry']>[0]): string {
  const { title, startDate, endDate, location, notes } = entry;
  return ical({
    events: [{ summary: title, start: startDate, end: endDate, location, description: notes }],
  }).toString();
}

/** Downloads the entry as an iCalendar file. */
export const browserCalendar: Calendar = {
  async addEntry(entry) {
    saveFile(
      `data:text/calendar;charset=utf-8,${encodeURIComponent(buildCalendarFile(entry))}`,
      'derkenar.ics',
    );
    return true;
  },
};
