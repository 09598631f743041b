import { z } from 'zod';
import { idSchema } from './api/common';
import { messageInputSchema, messageSchema } from './api/messages';
import type { CompactMessage } from './compactMessage';
import type { ErrorResponse } from './errors';

/** Events that the server emits to every socket of a reader. Delivery is at most once. */
export interface ServerToClientEvents {
  /** The inbox gained, lost or read an item. It carries no content: the app fetches the inbox. */
  'notifications:changed': () => void;
  /** The reader was suspended or reinstated: fetch their profile. */
  'account:changed': () => void;
  'message:new': (message: CompactMessage) => void;
  /** A message changed, or the reader's own state of the conversation: fetch its changes. */
  'conversation:changed': (payload: { channelId: string }) => void;
  typing: (payload: { channelId: string; userId: string; displayName: string }) => void;
  read: (payload: { channelId: string; messageId: string; userId: string }) => void;
  'poll:changed': (payload: { pollId: string; clubId: string }) => void;
  /** The club's profile, channels, events or requests changed. */
  'club:changed': (payload: { clubId: string }) => void;
  /** The reader's own role or state changed. Unless `isMember`, drop the club's content. */
  'membership:changed': (payload: { clubId: string; isMember: boolean }) => void;
}

/** One event that a client emits, with an acknowledgement. */
export interface ClientEventDefinition {
  name: string;
  payload: z.ZodType;
  result?: z.ZodType;
}

export type ClientEventResult<Event extends ClientEventDefinition> = Event extends {
  result: infer Schema;
}
  ? z.output<Schema>
  : void;

export type Acknowledgement<Data> =
  { ok: true; data: Data } | ({ ok: false; retryAfterSeconds?: number } & ErrorResponse);

const channelPayloadSchema = z.object({ channelId: idSchema });

export const clientEvents = {
  /** Checks access. A member receives a conversation's events whether or not they joined it. */
  join: { name: 'join', payload: channelPayloadSchema },
  typing: { name: 'typing', payload: channelPayloadSchema },
  read: { name: 'read', payload: channelPayloadSchema.extend({ messageId: idSchema }) },
  sendMessage: { name: 'message:send', payload: messageInputSchema, result: messageSchema },
} as const satisfies Record<string, ClientEventDefinition>;
