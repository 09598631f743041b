import { scheduleInputSchema, type ClubReading, type ScheduleSection } from '@derkenar/contract';
import { z } from 'zod';
import { parseWholeNumber } from './progressInput';

export type SectionValues = Record<keyof ScheduleSection, string>;

export interface ScheduleFormParams extends Pick<ClubReading, 'sections' | 'channelId'> {
  clubId: string;
  pageCount: number | null;
}

export interface ScheduleFormValues {
  sections: SectionValues[];
  channelId: string | null;
  pageCount: number | null;
}

export function toSectionValues({ firstPage, lastPage, dueOn }: ScheduleSection): SectionValues {
  return { firstPage: String(firstPage), lastPage: String(lastPage), dueOn };
}

/** Applies the contract's rules and the book's page count to the form's values. */
export const scheduleFormSchema = z.transform((values: ScheduleFormValues, context) => {
  const sections = values.sections.map(({ firstPage, lastPage, dueOn }) => ({
    firstPage: parseWholeNumber(firstPage),
    lastPage: parseWholeNumber(lastPage),
    dueOn,
  }));
  for (const [index, { lastPage }] of sections.entries()) {
    if (values.pageCount && lastPage > values.pageCount) {
      context.issues.push({
        code: 'custom',
        path: ['sections', index, 'lastPage'],
        message: 'page_out_of_range',
        params: { max: values.pageCount },
        input: lastPage,
      });
    }
  }
  const { data, error } = scheduleInputSchema.safeParse({ ...values, sections });
  for (const issue of error?.issues ?? []) context.issues.push({ ...issue, input: undefined });
  return data ?? z.NEVER;
});
