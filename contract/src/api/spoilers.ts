import { z } from 'zod';
import { bookSummarySchema } from './books';
import { idParamsSchema, pageNumberSchema } from './common';
import { defineRoutes } from './route';

const spoilerSchema = z.object({
  /** The writer's own edition. Both ids are null for an item without a book: only a tap reveals it. */
  bookId: z.string().nullable(),
  workId: z.string().nullable(),
  /** Null marks the whole book. */
  page: z.number().nullable(),
  /** Null without a page or a page count. */
  fraction: z.number().nullable(),
});
export type Spoiler = z.infer<typeof spoilerSchema>;

/** A marked item comes with its text, and the app masks it with `getSpoilerView`. */
export const spoilerFieldsSchema = z.object({
  spoiler: spoilerSchema.nullable(),
  spoilerPage: z.number().nullable(),
});
export type SpoilerFields = z.infer<typeof spoilerFieldsSchema>;

export const spoilerInputSchema = z.object({
  /** A page of the writer's own edition. */
  spoilerPage: pageNumberSchema.nullish(),
  /** Without `spoilerPage`, marks the whole book. */
  isSpoiler: z.boolean().optional(),
});
export type SpoilerInput = z.output<typeof spoilerInputSchema>;

/** The edition of a work that a reader is reading, or else the one that they shelved last. */
const workProgressSchema = z.object({
  book: bookSummarySchema,
  currentPage: z.number().nullable(),
  /** They have finished some edition, in this reading or an earlier one. */
  hasFinished: z.boolean(),
});
export type WorkProgress = z.infer<typeof workProgressSchema>;

export const spoilerRoutes = defineRoutes({
  getWorkProgress: {
    method: 'GET',
    path: '/works/:id/progress',
    summary: 'Get the own progress in a work',
    params: idParamsSchema,
    response: z.object({ progress: workProgressSchema.nullable() }),
  },
});
