import type { Calendar } from '@derkenar/app/src/services/platform/calendar';
import ical from 'ical-generator';

export function buildCalendarFile(entry: Parameters<Calendar['addEntry']>[0]): string {
  const { title, startDate, endDate, location, notes } = entry;
  return ical({
    events: [{ summary: title, start: startDate, end: endDate, location, description: notes }],
  }).toString();
}

/** Downloads the entry as an iCalendar file. */
export const browserCalendar: Calendar = {
  async addEntry(entry) {
    const link = document.createElement('a');
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(buildCalendarFile(entry))}`;
    link.download = 'derkenar.ics';
    link.click();
    return true;
  },
};
