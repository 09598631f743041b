import type { ScheduleSection } from './api/clubReading';
import { MAX_SCHEDULE_SECTIONS } from './limits';

const DAY_MS = 24 * 60 * 60 * 1000;

interface ScheduleRequest {
  pageCount: number;
  /** Calendar dates. `finishDate` is the last section's due date. */
  startDate: string;
  finishDate: string;
  /** By default, one for each week. */
  sectionCount?: number;
}

/** Splits a book into even sections with evenly spaced due dates. */
export function proposeSchedule({
  pageCount,
  startDate,
  finishDate,
  sectionCount,
}: ScheduleRequest): ScheduleSection[] {
  const dayCount = Math.max(1, (Date.parse(finishDate) - Date.parse(startDate)) / DAY_MS);
  const count = Math.max(
    1,
    Math.min(sectionCount ?? Math.round(dayCount / 7), dayCount, pageCount, MAX_SCHEDULE_SECTIONS),
  );
  const getLastPage = (number: number): number => Math.round((pageCount * number) / count);
  return Array.from({ length: count }, (_value, index) => {
    const remainingDayCount = Math.round((dayCount * (count - index - 1)) / count);
    return {
      firstPage: getLastPage(index) + 1,
      lastPage: getLastPage(index + 1),
      dueOn: new Date(Date.parse(finishDate) - remainingDayCount * DAY_MS)
        .toISOString()
        .slice(0, 10),
    };
  });
}
