import { z } from 'zod';
import { MAX_EVENT_DAYS } from '../limits';
import { bookSummarySchema } from './books';
import { clubReferenceSchema } from './clubs';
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
import { existingUserSummarySchema } from './users';

const DAY_MS = 24 * 60 * 60 * 1000;

export const EVENT_MODES = ['online', 'in_person'] as const;
export const RSVP_ANSWERS = ['going', 'maybe', 'no'] as const;
const rsvpAnswerSchema = z.enum(RSVP_ANSWERS);
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;

/** For a reader outside the club only the title, time, mode and status are filled. */
export const clubEventSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  club: clubReferenceSchema,
  title: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  mode: z.enum(EVENT_MODES),
  status: z.enum(['scheduled', 'live', 'ended', 'cancelled']),
  place: z.string().nullable(),
  description: z.string(),
  book: bookSummarySchema.nullable(),
  meetingRoomId: z.string().nullable(),
  /** The meeting is running past `endsAt`, and the viewer can return to it. */
  canRejoin: z.boolean(),
  rsvpCounts: z.object({ going: z.number(), maybe: z.number(), no: z.number() }),
  viewerAnswer: rsvpAnswerSchema.nullable(),
  /** Null for a reader who is not an active member. */
  viewerRole: z.enum(['admin', 'member']).nullable(),
  canListAttendees: z.boolean(),
  /** The server's clock, from which the app derives when the meeting opens. */
  serverTime: instantSchema,
});
export type ClubEvent = z.infer<typeof clubEventSchema>;
const eventPageSchema = createPageSchema(clubEventSchema);

export const eventInputSchema = z
  .object({
    idempotencyKey: idempotencyKeySchema.optional(),
    title: createTextSchema('eventTitle', { isSingleLine: true }),
    startsAt: instantInputSchema,
    endsAt: instantInputSchema,
    mode: z.enum(EVENT_MODES),
    place: createTextSchema('eventPlace', { isRequired: false, isSingleLine: true }).nullish(),
    description: createTextSchema('description', { isRequired: false }),
    bookId: idSchema.nullish(),
  })
  .refine(event => Date.parse(event.endsAt) > Date.parse(event.startsAt), {
    path: ['endsAt'],
    ...withError('end_before_start'),
  })
  .refine(
    event => Date.parse(event.endsAt) - Date.parse(event.startsAt) <= MAX_EVENT_DAYS * DAY_MS,
    {
      path: ['endsAt'],
      params: { max: MAX_EVENT_DAYS },
      ...withError('event_too_long'),
    },
  );
export type EventInput = z.output<typeof eventInputSchema>;

const eventQuerySchema = pageQuerySchema.extend({
  /** `upcoming` events have not ended and come soonest first; `past` ones come latest first. */
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type EventQuery = z.output<typeof eventQuerySchema>;

const instantMeetingInputSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  title: eventInputSchema.shape.title,
});
export type InstantMeetingInput = z.output<typeof instantMeetingInputSchema>;

export const eventRoutes = defineRoutes({
  createEvent: {
    method: 'POST',
    path: '/clubs/:id/events',
    summary: 'Create an event',
    params: idParamsSchema,
    body: eventInputSchema,
    response: clubEventSchema,
  },
  startMeetingNow: {
    method: 'POST',
    path: '/clubs/:id/meetings',
    summary: 'Create a one-hour online event that starts now',
    params: idParamsSchema,
    body: instantMeetingInputSchema,
    response: clubEventSchema,
  },
  listClubEvents: {
    method: 'GET',
    path: '/clubs/:id/events',
    summary: 'List a club’s events',
    params: idParamsSchema,
    query: eventQuerySchema,
    response: eventPageSchema,
  },
  listJoinedClubEvents: {
    method: 'GET',
    path: '/me/events',
    summary: 'List the events of the viewer’s clubs',
    query: eventQuerySchema,
    response: eventPageSchema,
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    summary: 'Get an event, as a member',
    params: idParamsSchema,
    response: clubEventSchema,
  },
  updateEvent: {
    method: 'PUT',
    path: '/events/:id',
    summary: 'Edit an event',
    params: idParamsSchema,
    body: eventInputSchema,
    response: clubEventSchema,
  },
  cancelEvent: {
    method: 'POST',
    path: '/events/:id/cancel',
    summary: 'Cancel an event',
    params: idParamsSchema,
    response: clubEventSchema,
  },
  setRsvp: {
    method: 'PUT',
    path: '/events/:id/rsvp',
    summary: 'Answer an event',
    params: idParamsSchema,
    body: z.object({ answer: rsvpAnswerSchema }),
    response: clubEventSchema,
  },
  listAttendees: {
    method: 'GET',
    path: '/events/:id/attendees',
    summary: 'List who gave an answer',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ answer: rsvpAnswerSchema.default('going') }),
    response: createPageSchema(existingUserSummarySchema),
  },
});
