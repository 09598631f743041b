import { z } from 'zod';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, withError } from './common';
import { defineRoutes } from './route';
import { pastDateSchema } from './shelves';

const dateSchema = z.string().meta({ format: 'date' }).nullable();

/** One time that a reader read an edition. */
const readingSchema = z.object({
  id: z.string(),
  outcome: z.enum(['in_progress', 'finished', 'not_finished']),
  startedOn: dateSchema,
  finishedOn: dateSchema,
});
export type Reading = z.infer<typeof readingSchema>;

const readingDatesSchema = z
  .object({ startedOn: pastDateSchema.nullable(), finishedOn: pastDateSchema.nullable() })
  .refine(({ startedOn, finishedOn }) => !startedOn || !finishedOn || startedOn <= finishedOn, {
    path: ['finishedOn'],
    ...withError('end_before_start'),
  });
export type ReadingDates = z.infer<typeof readingDatesSchema>;

const bookIdParamsSchema = z.object({ bookId: idSchema });
const readingParamsSchema = bookIdParamsSchema.extend(idParamsSchema.shape);

export const readingRoutes = defineRoutes({
  listReadings: {
    method: 'GET',
    path: '/shelf/:bookId/readings',
    summary: 'List the own readings of an edition, newest first',
    params: bookIdParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(readingSchema),
  },
  updateReading: {
    method: 'PUT',
    path: '/shelf/:bookId/readings/:id',
    summary: 'Set the dates of a reading; one in progress has no finishedOn',
    params: readingParamsSchema,
    body: readingDatesSchema,
  },
  removeReading: {
    method: 'DELETE',
    path: '/shelf/:bookId/readings/:id',
    summary: 'Delete a reading that has ended; the book stays on its shelf',
    params: readingParamsSchema,
  },
});
