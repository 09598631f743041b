import { z } from 'zod';
import { MAX_POLL_OPTIONS, MIN_POLL_OPTIONS } from '../limits';
import { bookSummarySchema } from './books';
import {
  createPageSchema,
  createTextSchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  pageQuerySchema,
  withError,
} from './common';
import { defineRoutes } from './route';
import { userSummarySchema } from './users';

const pollSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  question: z.string(),
  options: z.array(
    z.object({
      id: z.string(),
      text: z.string().nullable(),
      book: bookSummarySchema.nullable(),
      startsAt: instantSchema.nullable(),
      voteCount: z.number(),
      /** The event that was created from `startsAt`, unless it is cancelled. */
      eventId: z.string().nullable(),
    }),
  ),
  closesAt: instantSchema.nullable(),
  isClosed: z.boolean(),
  viewerOptionId: z.string().nullable(),
  isClubAdmin: z.boolean(),
  createdAt: instantSchema,
});
export type Poll = z.infer<typeof pollSchema>;

/** Free text, a book or a proposed meeting time. */
const pollOptionInputSchema = z
  .object({
    text: createTextSchema('pollOption', { isRequired: false, isSingleLine: true }).nullish(),
    bookId: idSchema.nullish(),
    startsAt: instantInputSchema.nullish(),
  })
  .refine(option => Object.values(option).some(Boolean), {
    path: ['text'],
    ...withError('required'),
  });

export const pollInputSchema = z.object({
  idempotencyKey: idempotencyKeySchema.optional(),
  question: createTextSchema('pollQuestion', { isSingleLine: true }),
  options: z
    .array(pollOptionInputSchema, withError('invalid_option_count'))
    .min(MIN_POLL_OPTIONS)
    .max(MAX_POLL_OPTIONS),
  closesAt: instantInputSchema.nullish(),
  /** Where the poll is posted. By default, the club's first channel. */
  channelId: idSchema.nullish(),
});
export type PollInput = z.output<typeof pollInputSchema>;

const nominationSchema = z.object({ book: bookSummarySchema, nominatedBy: userSummarySchema });
export type Nomination = z.infer<typeof nominationSchema>;
const nominationParamsSchema = idParamsSchema.extend({ bookId: idSchema });

export const pollRoutes = defineRoutes({
  createPoll: {
    method: 'POST',
    path: '/clubs/:id/polls',
    summary: 'Open a poll',
    params: idParamsSchema,
    body: pollInputSchema,
    response: pollSchema,
  },
  listPolls: {
    method: 'GET',
    path: '/clubs/:id/polls',
    summary: 'List a club’s polls, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(pollSchema),
  },
  getPoll: {
    method: 'GET',
    path: '/polls/:id',
    summary: 'Get a poll',
    params: idParamsSchema,
    response: pollSchema,
  },
  castVote: {
    method: 'PUT',
    path: '/polls/:id/vote',
    summary: 'Cast or change the own vote',
    params: idParamsSchema,
    body: z.object({ optionId: idSchema }),
    response: pollSchema,
  },
  closePoll: {
    method: 'POST',
    path: '/polls/:id/close',
    summary: 'Close a poll now',
    params: idParamsSchema,
    response: pollSchema,
  },
  createPollEvent: {
    method: 'POST',
    path: '/polls/:id/event',
    summary: 'Create the event of a date option, as an admin; a repeat changes nothing',
    params: idParamsSchema,
    body: z.object({ optionId: idSchema }),
    response: pollSchema,
  },
  listNominations: {
    method: 'GET',
    path: '/clubs/:id/nominations',
    summary: 'List the books that members proposed, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(nominationSchema),
  },
  nominateBook: {
    method: 'PUT',
    path: '/clubs/:id/nominations/:bookId',
    summary: 'Propose a book',
    params: nominationParamsSchema,
  },
  withdrawNomination: {
    method: 'DELETE',
    path: '/clubs/:id/nominations/:bookId',
    summary: 'Withdraw an own proposal, or remove one as an admin',
    params: nominationParamsSchema,
  },
});
