import { z } from 'zod';
import { MAX_GOAL_BOOK_COUNT } from '../limits';
import { defineRoutes } from './route';

export const MIN_READING_YEAR = 1900;
const yearSchema = z.coerce.number<number | string>().int().min(MIN_READING_YEAR).max(2999);
const yearParamsSchema = z.object({ year: yearSchema });

export const goalInputSchema = z.object({ bookCount: z.int().min(1).max(MAX_GOAL_BOOK_COUNT) });

const totalsSchema = z.object({ bookCount: z.number(), pageCount: z.number() });
const rankingSchema = z.array(totalsSchema.extend({ name: z.string() }));

/** Counts the readings that have a finish date in the year. A reread counts again. */
const statisticsSchema = totalsSchema.extend({
  year: z.number(),
  goalBookCount: z.number().nullable(),
  /** January to December. */
  months: z.array(totalsSchema),
  /** Ten counts: ratings of 0.5, 1, … 5. */
  ratingHistogram: z.array(z.number()),
  ratingAverage: z.number().nullable(),
  /** The five most read, by books and then by pages. */
  authors: rankingSchema,
  translators: rankingSchema,
});
export type Statistics = z.infer<typeof statisticsSchema>;

export const statisticsRoutes = defineRoutes({
  getStatistics: {
    method: 'GET',
    path: '/me/statistics',
    summary: 'Get the own goal and statistics for a year, by default the current one in Turkey',
    query: z.object({ year: z.literal('').or(yearSchema).optional() }),
    response: statisticsSchema,
  },
  setGoal: {
    method: 'PUT',
    path: '/me/goals/:year',
    summary: 'Set a yearly goal',
    params: yearParamsSchema,
    body: goalInputSchema,
  },
  removeGoal: {
    method: 'DELETE',
    path: '/me/goals/:year',
    summary: 'Remove a yearly goal',
    params: yearParamsSchema,
  },
});
