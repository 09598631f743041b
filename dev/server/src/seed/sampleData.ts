import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  channelInputSchema,
  clubInputSchema,
  commentTextSchema,
  emailSchema,
  postTextSchema,
  profileInputSchema,
  ratingSchema,
  REACTIONS,
  shelfSchema,
} from '@derkenar/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const SEED_DIRECTORY = new URL('../../seed/', import.meta.url);
export const SAMPLE_BOOKS_PATH = fileURLToPath(new URL('books.csv', SEED_DIRECTORY));

const replySchema = z.object({ handle: z.string(), text: commentTextSchema });

const postSchema = z.object({
  text: postTextSchema.or(z.literal('')),
  quotation: z.object({ text: z.string() }).optional(),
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

const messageSchema = z.object({
  handle: z.string(),
  minutesAgo: z.number().min(1),
  text: z.string(),
  /** The index of an earlier message of the same conversation. */
  replyToIndex: z.number().optional(),
  isPinned: z.boolean().default(false),
  /** Keyed by handle. */
  reactions: z.record(z.string(), z.enum(REACTIONS)).default({}),
});
export type SampleMessage = z.infer<typeof messageSchema>;

const eventSchema = z.object({
  title: z.string(),
  description: z.string(),
  daysFromNow: z.number(),
  /** In Turkey's time zone. */
  hour: z.number(),
  /** An event without one is online. */
  place: z.string().optional(),
  going: z.array(z.string()),
  maybe: z.array(z.string()),
});

const clubSchema = clubInputSchema.extend({
  isbn13: z.string(),
  admin: z.string(),
  members: z.array(z.string()),
  requests: z.array(z.object({ handle: z.string(), answer: z.string() })).default([]),
  channels: z.array(channelInputSchema.extend({ messages: z.array(messageSchema) })),
  posts: z.array(postSchema.extend({ handle: z.string(), isPinned: z.boolean().default(false) })),
  events: z.array(eventSchema),
});
export type SampleClub = z.infer<typeof clubSchema>;

const conversationSchema = z.object({
  handles: z.tuple([z.string(), z.string()]),
  messages: z.array(messageSchema),
});
export type SampleConversation = z.infer<typeof conversationSchema>;

const readingSchema = z.object({
  /** This year's goals, keyed by handle. */
  goals: z.record(z.string(), z.number()),
  /** The month of the club that `admin` founded. */
  club: z.object({
    admin: z.string(),
    channel: z.string(),
    /** Oldest first. */
    pastIsbns: z.array(z.string()),
    sections: z.array(
      z.object({ firstPage: z.number(), lastPage: z.number(), daysFromNow: z.number() }),
    ),
    progress: z.array(
      z.object({ handle: z.string(), isbn13: z.string(), currentPage: z.number() }),
    ),
    question: z.string(),
    nominations: z.array(
      z.object({ handle: z.string(), isbn13: z.string(), voters: z.array(z.string()) }),
    ),
  }),
});

function readSeedFile(fileName: string): unknown {
  return JSON.parse(readFileSync(new URL(fileName, SEED_DIRECTORY), 'utf8'));
}

export function readSampleReaders(): SampleReader[] {
  return z.array(readerSchema).parse(readSeedFile('readers.json'));
}

export function readSampleClubs(): { clubs: SampleClub[]; conversations: SampleConversation[] } {
  return z
    .object({ clubs: z.array(clubSchema), conversations: z.array(conversationSchema) })
    .parse(readSeedFile('clubs.json'));
}

export function readSampleIsbns(): string[] {
  const rows = parse<{ isbn13: string }>(readFileSync(SAMPLE_BOOKS_PATH), { columns: true });
  return rows.map(row => row.isbn13);
}

export function readSampleReading(): z.infer<typeof readingSchema> {
  return readingSchema.parse(readSeedFile('reading.json'));
}
