/**
 * Messages between the app's meeting screen and the meeting page. Each is one JSON string.
 *
 * The page posts with `window.ReactNativeWebView.postMessage`, or with `window.parent.postMessage`
 * in an iframe, and receives `message` events. It posts `ready`, waits for `join`, and then posts
 * `state` after every change.
 */
import { z } from 'zod';
import { LOCALES } from './locale';

export const meetingCommandSchema = z.discriminatedUnion('type', [
  /**
   * The page asks for a device's permission when that device is first turned on. If one that is
   * chosen here is denied, both start off.
   */
  z.object({
    type: z.literal('join'),
    locale: z.enum(LOCALES),
    isMicrophoneOn: z.boolean(),
    isCameraOn: z.boolean(),
    /** Devices whose permission the app has already been refused. They start as `denied`. */
    deniedDevices: z.array(z.enum(['microphone', 'camera'])).optional(),
  }),
  z.object({ type: z.literal('setMicrophone'), isOn: z.boolean() }),
  z.object({ type: z.literal('setCamera'), isOn: z.boolean() }),
  z.object({ type: z.literal('flipCamera') }),
  z.object({ type: z.literal('setHand'), isRaised: z.boolean() }),
  /** In the background the page releases both devices, and restores them on return. */
  z.object({ type: z.literal('setForeground'), isForeground: z.boolean() }),
  /** Answers `tokenExpired`. */
  z.object({ type: z.literal('setToken'), token: z.string() }),
  z.object({ type: z.literal('leave') }),
]);
export type MeetingCommand = z.infer<typeof meetingCommandSchema>;

export const meetingEndReasonSchema = z.enum([
  'left',
  'full',
  'removed',
  'cancelled',
  /** The overrun limit passed, or the event is no longer online at this time. */
  'closed',
  /** The membership or the session ended. */
  'access_lost',
  'suspended',
  'joined_elsewhere',
  'invalid_token',
  /** The browser has no usable WebRTC. */
  'unsupported',
]);
export type MeetingEndReason = z.infer<typeof meetingEndReasonSchema>;

export const meetingParticipantSchema = z.object({
  /** The user's id. */
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  role: z.enum(['admin', 'member']),
  isSelf: z.boolean(),
  /** False while `isMutedByAdmin`, and afterwards until the participant turns it on. */
  isMicrophoneOn: z.boolean(),
  isMutedByAdmin: z.boolean(),
  isCameraOn: z.boolean(),
  isHandRaised: z.boolean(),
  isListenOnly: z.boolean(),
});
export type MeetingParticipant = z.infer<typeof meetingParticipantSchema>;

/** `unavailable`: absent, in use, or without HTTPS. Turning on a failed device tries again. */
const meetingDeviceStateSchema = z.enum(['on', 'off', 'denied', 'unavailable']);
export type MeetingDeviceState = z.infer<typeof meetingDeviceStateSchema>;

const meetingStateSchema = z.object({
  status: z.enum(['connecting', 'connected', 'reconnecting', 'ended']),
  /** Set when `status` is `ended`. */
  endReason: meetingEndReasonSchema.nullable(),
  microphone: meetingDeviceStateSchema,
  camera: meetingDeviceStateSchema,
  /** Set while neither device is on and at least one has failed. */
  listenOnlyReason: z.enum(['denied', 'unavailable']).nullable(),
  /** In order of arrival, with the viewer. */
  participants: z.array(meetingParticipantSchema),
});
export type MeetingState = z.infer<typeof meetingStateSchema>;

export const meetingPageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('state'), state: meetingStateSchema }),
  /** The token expired during an outage. The page waits for `setToken` or `leave`. */
  z.object({ type: z.literal('tokenExpired') }),
]);
export type MeetingPageMessage = z.infer<typeof meetingPageMessageSchema>;

/** Returns the message in the JSON string `data`, or null when it does not match `schema`. */
export function parseMeetingMessage<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.output<Schema> | null {
  if (typeof data !== 'string') return null;
  try {
    return schema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
