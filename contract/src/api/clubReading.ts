import { z } from 'zod';
import { MAX_SCHEDULE_SECTIONS } from '../limits';
import { bookSummarySchema } from './books';
import {
  calendarDateSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageNumberSchema,
  pageQuerySchema,
} from './common';
import { defineRoutes } from './route';
import { existingUserSummarySchema } from './users';

/** Pages of the club's edition, to be read by `dueOn`. */
const sectionSchema = z.object({
  firstPage: pageNumberSchema,
  lastPage: pageNumberSchema,
  dueOn: calendarDateSchema,
});
export type ScheduleSection = z.infer<typeof sectionSchema>;

export const scheduleInputSchema = z.object({
  /** In reading order. An empty list removes the schedule. */
  sections: z
    .array(sectionSchema)
    .max(MAX_SCHEDULE_SECTIONS)
    .superRefine((sections, context) => {
      sections.forEach(({ firstPage, lastPage, dueOn }, index) => {
        const previous = sections[index - 1];
        if (lastPage < firstPage)
          context.addIssue({
            code: 'custom',
            path: [index, 'lastPage'],
            message: 'end_before_start',
          });
        if (previous && firstPage <= previous.lastPage)
          context.addIssue({
            code: 'custom',
            path: [index, 'firstPage'],
            message: 'overlapping_section',
          });
        if (previous && dueOn < previous.dueOn)
          context.addIssue({
            code: 'custom',
            path: [index, 'dueOn'],
            message: 'section_date_order',
          });
      });
    }),
  /** Where sections are announced. By default, the club's first channel. */
  channelId: idSchema.nullish(),
});
export type ScheduleInput = z.output<typeof scheduleInputSchema>;

/** How a club is getting on with its current book. */
const clubReadingSchema = z.object({
  sections: z.array(sectionSchema),
  channelId: z.string().nullable(),
  /** Over the members who have started the book and share their progress. */
  averageFraction: z.number().nullable(),
  readerCount: z.number(),
  /** The 50 who are furthest. */
  readers: z.array(z.object({ user: existingUserSummarySchema, fraction: z.number() })),
  /** A private account's progress is hidden until they share it. */
  sharesProgress: z.boolean(),
});
export type ClubReading = z.infer<typeof clubReadingSchema>;

const pastClubBookSchema = z.object({
  id: z.string(),
  book: bookSummarySchema,
  startedAt: instantSchema,
  finishedAt: instantSchema,
  /** The members' ratings of any edition, each member once, without private entries. */
  ratingAverage: z.number().nullable(),
  ratingSum: z.number(),
  ratingCount: z.number(),
});
export type PastClubBook = z.infer<typeof pastClubBookSchema>;

export const clubReadingRoutes = defineRoutes({
  getClubReading: {
    method: 'GET',
    path: '/clubs/:id/reading',
    summary: 'Get the schedule and the group’s progress in the current book',
    params: idParamsSchema,
    response: clubReadingSchema,
  },
  saveSchedule: {
    method: 'PUT',
    path: '/clubs/:id/schedule',
    summary: 'Set the reading schedule of the current book',
    params: idParamsSchema,
    body: scheduleInputSchema,
    response: clubReadingSchema,
  },
  setProgressSharing: {
    method: 'PUT',
    path: '/clubs/:id/progress-sharing',
    summary: 'Show or hide the own progress in a club',
    params: idParamsSchema,
    body: z.object({ sharesProgress: z.boolean() }),
    response: clubReadingSchema,
  },
  listPastClubBooks: {
    method: 'GET',
    path: '/clubs/:id/books',
    summary: 'List a club’s past books, latest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(pastClubBookSchema),
  },
  removePastClubBook: {
    method: 'DELETE',
    path: '/clubs/:id/books/:entryId',
    summary: 'Remove an entry from a club’s past books, as an admin',
    params: idParamsSchema.extend({ entryId: idSchema }),
  },
});
