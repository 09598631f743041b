import type { Calendar } from '@derkenar/app/src/services/platform/calendar';
import ical from 'ical-generator';

/** Downloads the entry as an iCalendar file. */
export const browserCalendar: Calendar = {
  async addEntry({ title, startDate, endDate, location, notes }) {
    const file = ical({
      events: [{ summary: title, start: startDate, end: endDate, location, description: notes }],
    });
    const link = document.createElement('a');
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(file.toString())}`;
    link.download = 'derkenar.ics';
    link.click();
    return true;
  },
};
