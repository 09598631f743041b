// Messages on the WebSocket between the meeting page and the meeting's host. Each is one JSON string.
import { z } from 'zod';
import { meetingEndReasonSchema, meetingParticipantSchema } from './meetingBridge';

export const MEETING_PAGE_PATH = '/meeting/';
/** The most videos that one participant receives. */
export const MAX_VISIBLE_TILES = 6;
/** The interval of `token` messages. Their absence shows a page that its connection is lost. */
export const MEETING_HEARTBEAT_INTERVAL_MS = 4000;

const presenceSchema = meetingParticipantSchema.pick({
  isMicrophoneOn: true,
  isCameraOn: true,
  isHandRaised: true,
  isListenOnly: true,
});
export type MeetingPresence = z.infer<typeof presenceSchema>;

export const clientSignalSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('join'),
    token: z.string(),
    /** True for an automatic reconnection, which does not displace another device. */
    isRejoin: z.boolean(),
    presence: presenceSchema,
  }),
  /** Offers one audio section and then one video section. */
  z.object({ type: z.literal('publishOffer'), sdp: z.string() }),
  z.object({ type: z.literal('subscribeAnswer'), sdp: z.string() }),
  z.object({ type: z.literal('presence'), presence: presenceSchema }),
  z.object({
    type: z.literal('selectVideos'),
    userIds: z.array(z.string()).max(MAX_VISIBLE_TILES),
  }),
]);
export type ClientSignal = z.infer<typeof clientSignalSchema>;

const iceConfigurationSchema = z.object({
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
  iceTransportPolicy: z.enum(['all', 'relay']),
});
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

export const serverSignalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('joined'), iceConfiguration: iceConfigurationSchema }),
  z.object({ type: z.literal('participants'), participants: z.array(meetingParticipantSchema) }),
  z.object({ type: z.literal('publishAnswer'), sdp: z.string() }),
  z.object({
    type: z.literal('subscribeOffer'),
    sdp: z.string(),
    /** The participant whose media each active section carries. */
    tracks: z.array(z.object({ mid: z.string(), userId: z.string() })),
  }),
  /** A fresh token for the next reconnection. */
  z.object({ type: z.literal('token'), token: z.string() }),
  z.object({ type: z.literal('tokenExpired') }),
  /** Final. After a socket closes without it, the page reconnects. */
  z.object({ type: z.literal('end'), reason: meetingEndReasonSchema }),
]);
export type ServerSignal = z.infer<typeof serverSignalSchema>;
