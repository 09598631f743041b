import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  commentTextSchema,
  emailSchema,
  postTextSchema,
  profileInputSchema,
  ratingSchema,
  shelfSchema,
} from '@derkenar/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const SEED_DIRECTORY = new URL('../../seed/', import.meta.url);
export const SAMPLE_BOOKS_PATH = fileURLToPath(new URL('books.csv', SEED_DIRECTORY));

const replySchema = z.object({ handle: z.string(), text: commentTextSchema });

const postSchema = z.object({
  text: postTextSchema,
  isbn13: z.string().optional(),
  rating: ratingSchema.optional(),
  minutesAgo: z.number().min(1),
  likedBy: z.array(z.string()).default([]),
  comments: z.array(replySchema.extend({ replies: z.array(replySchema).default([]) })).default([]),
});
export type SamplePost = z.infer<typeof postSchema>;

const readerSchema = profileInputSchema.omit({ acceptsRules: true }).extend({
  email: emailSchema,
  isTestLogin: z.boolean(),
  follows: z.array(z.string()),
  shelf: z.array(
    z.object({
      isbn13: z.string(),
      shelf: shelfSchema,
      rating: ratingSchema.optional(),
      readDaysAgo: z.number().min(1).optional(),
    }),
  ),
  posts: z.array(postSchema),
});
export type SampleReader = z.infer<typeof readerSchema>;

export function readSampleReaders(): SampleReader[] {
  const json = readFileSync(new URL('readers.json', SEED_DIRECTORY), 'utf8');
  return z.array(readerSchema).parse(JSON.parse(json));
}

export function readSampleIsbns(): string[] {
  const rows = parse<{ isbn13: string }>(readFileSync(SAMPLE_BOOKS_PATH), { columns: true });
  return rows.map(row => row.isbn13);
}
