import { z } from 'zod';
import { MAX_RATING, RATING_STEP } from '../rating';
import { instantSchema, withError } from './common';

export const SHELVES = ['read', 'reading', 'want'] as const;
/** An entry that is `not_finished` counts on none of the three `SHELVES`, and has its own filter. */
export const shelfSchema = z.enum([...SHELVES, 'not_finished']);
export type Shelf = z.infer<typeof shelfSchema>;

export const ratingSchema = z
  .number(withError('invalid_rating'))
  .min(RATING_STEP)
  .max(MAX_RATING)
  .refine(rating => Number.isInteger(rating / RATING_STEP), withError('invalid_rating'));

/** One reader's record of one edition. */
export const shelfEntrySchema = z.object({
  shelf: shelfSchema,
  rating: z.number().nullable(),
  dateRead: z.string().meta({ format: 'date' }).nullable(),
  currentPage: z.number().nullable(),
  isPrivate: z.boolean(),
  /** The private note. Always null for anyone but the entry's owner. */
  note: z.string().nullable(),
  updatedAt: instantSchema,
});
export type ShelfEntry = z.infer<typeof shelfEntrySchema>;

export const shelfCountsSchema = z.object({
  read: z.number(),
  reading: z.number(),
  want: z.number(),
});
export type ShelfCounts = z.infer<typeof shelfCountsSchema>;
