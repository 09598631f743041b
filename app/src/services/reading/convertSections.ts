import type { ScheduleSection } from '@derkenar/contract';

/** Gives sections of the club's edition in the pages of another. Without both page counts they stay. */
export function convertSections(
  sections: ScheduleSection[],
  clubPageCount: number | null,
  ownPageCount: number | null,
): ScheduleSection[] {
  if (!clubPageCount || !ownPageCount) return sections;
  const convertPage = (page: number): number => Math.ceil((page * ownPageCount) / clubPageCount);
  return sections.map(({ firstPage, lastPage, dueOn }) => ({
    firstPage: Math.min(convertPage(firstPage - 1) + 1, convertPage(lastPage)),
    lastPage: convertPage(lastPage),
    dueOn,
  }));
}
