import { z } from 'zod';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from './common';
import { clubEventSchema } from './events';
import { defineRoutes } from './route';
import { existingUserSummarySchema } from './users';

export const MAX_MEETING_PARTICIPANTS = 40;
/** A meeting opens this long before its event starts. */
export const MEETING_OPENING_MINUTES = 15;

const participantParamsSchema = z.object({ id: idSchema, userId: idSchema });

const meetingTokenSchema = z.object({
  token: z.string(),
  /** The meeting page, with `token` in its fragment. */
  url: z.string(),
});
export type MeetingToken = z.infer<typeof meetingTokenSchema>;

export const meetingRoutes = defineRoutes({
  /**
   * Refusals: `meeting_not_open`, `meeting_full`, `removed_from_meeting`, `account_suspended`,
   * and `not_found`, which a reader who is not an active member also receives.
   */
  createMeetingToken: {
    method: 'POST',
    path: '/events/:id/meeting-token',
    summary: 'Get a short-lived token for an online event’s meeting',
    params: idParamsSchema,
    response: meetingTokenSchema,
  },
  endMeeting: {
    method: 'POST',
    path: '/events/:id/meeting/end',
    summary: 'Close an open meeting for everyone and end its event',
    params: idParamsSchema,
    response: clubEventSchema,
  },
  muteParticipant: {
    method: 'PUT',
    path: '/events/:id/meeting/mutes/:userId',
    summary: 'Stop forwarding a participant’s audio',
    params: participantParamsSchema,
  },
  allowParticipantMicrophone: {
    method: 'DELETE',
    path: '/events/:id/meeting/mutes/:userId',
    summary: 'Let a muted participant turn their own microphone on again',
    params: participantParamsSchema,
  },
  removeParticipant: {
    method: 'PUT',
    path: '/events/:id/meeting/removals/:userId',
    summary: 'Disconnect a participant and refuse their return',
    params: participantParamsSchema,
  },
  readmitParticipant: {
    method: 'DELETE',
    path: '/events/:id/meeting/removals/:userId',
    summary: 'Let a removed participant join again',
    params: participantParamsSchema,
  },
  listRemovedParticipants: {
    method: 'GET',
    path: '/events/:id/meeting/removals',
    summary: 'List the participants removed from a meeting',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(existingUserSummarySchema),
  },
});
