import type { MeetingCommand, MeetingEndReason } from '@derkenar/contract';

/** What the member chose on entry. */
export type EntryChoices = Omit<Extract<MeetingCommand, { type: 'join' }>, 'type' | 'locale'>;

/** Why the member is out of the meeting without having left it. */
export type MeetingEnding =
  | { reason: Exclude<MeetingEndReason, 'left'> | 'page_failed' }
  | { reason: 'token_failed'; error: unknown };
