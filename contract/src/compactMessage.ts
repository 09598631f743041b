import type { Message } from './api/messages';

// A plain text message has all of these, and they are two fifths of its JSON.
const MESSAGE_DEFAULTS = {
  attachment: null,
  status: 'visible',
  isSpoiler: false,
  spoiler: null,
  spoilerPage: null,
  pollId: null,
  photo: null,
  sharedPostId: null,
  sharedBook: null,
  replyToId: null,
  replyTo: null,
  reactions: [],
  isPinned: false,
  editedAt: null,
  isBlocked: false,
  idempotencyKey: null,
} satisfies Partial<Message>;

/** A message as it is broadcast: without the fields that have their default value. */
export type CompactMessage = Omit<Message, keyof typeof MESSAGE_DEFAULTS> & Partial<Message>;

const DEFAULT_JSON_BY_FIELD = new Map(
  Object.entries(MESSAGE_DEFAULTS).map(([name, value]) => [name, JSON.stringify(value)]),
);

export function compactMessage(message: Message): CompactMessage {
  return Object.fromEntries(
    Object.entries(message).filter(
      ([name, value]) => JSON.stringify(value) !== DEFAULT_JSON_BY_FIELD.get(name),
    ),
  ) as CompactMessage;
}

export function expandMessage(message: CompactMessage): Message {
  return { ...MESSAGE_DEFAULTS, ...message };
}
