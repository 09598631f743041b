import {
  compareIds,
  type ConversationDetail,
  type Message,
  type MessageChanges,
} from '@derkenar/contract';

const RECENT_MESSAGE_COUNT = 50;

/** A contiguous range of one conversation's messages. */
export interface History {
  clubId: string | null;
  otherUserId: string | null;
  /** In ascending id order, without duplicates. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Every change up to this sequence number is applied. */
  sequence: number;
  /** The highest sequence number received. Above `sequence`, it shows that a change was missed. */
  latestSequence: number;
}

export type Quote = NonNullable<Message['replyTo']>;

export function hasContent(message: Message): boolean {
  return message.status === 'visible' && !message.isBlocked;
}

export function createQuote(message: Message): Quote | null {
  if (!hasContent(message)) return null;
  const { id, senderId, sender, text, attachment, isSpoiler, spoiler, status, sentAt } = message;
  return { id, senderId, sender, text, attachment, isSpoiler, spoiler, status, sentAt };
}

function isInRange({ messages, hasOlder, hasNewer }: History, id: string): boolean {
  const isBefore = hasOlder && compareIds(id, messages[0]?.id ?? id) < 0;
  const isAfter = hasNewer && compareIds(id, messages.at(-1)?.id ?? id) > 0;
  return !isBefore && !isAfter;
}

/** Keeps the copy of each message with the highest sequence number, and updates its quotes. */
function mergeMessages(
  messages: Message[],
  incoming: Message[],
  shouldInsert: (id: string) => boolean,
): Message[] {
  const messagesById = new Map(messages.map(message => [message.id, message]));
  const changedById = new Map<string | null, Message>();
  for (const message of incoming) {
    if (message.sequence <= (messagesById.get(message.id)?.sequence ?? -1)) continue;
    changedById.set(message.id, message);
    if (shouldInsert(message.id)) messagesById.set(message.id, message);
  }
  if (changedById.size === 0) return messages;
  return [...messagesById.values()]
    .sort((left, right) => compareIds(left.id, right.id))
    .map(message => {
      const quoted = changedById.get(message.replyToId);
      return quoted ? { ...message, replyTo: createQuote(quoted) } : message;
    });
}

/** Adds a page that adjoins the range. */
export function addPage(
  history: History,
  items: Message[],
  bounds: Partial<Pick<History, 'hasOlder' | 'hasNewer'>> = {},
): History {
  return { ...history, ...bounds, messages: mergeMessages(history.messages, items, () => true) };
}

/** Creates the range of `items`, which were fetched after the conversation's detail. */
export function createHistory(
  { club, otherUser, sequence }: ConversationDetail,
  items: Message[],
  bounds: Pick<History, 'hasOlder' | 'hasNewer'>,
): History {
  return {
    ...bounds,
    clubId: club?.id ?? null,
    otherUserId: otherUser?.id ?? null,
    messages: mergeMessages([], items, () => true),
    sequence,
    latestSequence: sequence,
  };
}

/** Applies the changes since `history.sequence`. One outside the range arrives with its page. */
export function applyChanges(
  history: History,
  { items, sequence }: Pick<MessageChanges, 'items' | 'sequence'>,
): History {
  return {
    ...history,
    messages: mergeMessages(history.messages, items, id => isInRange(history, id)),
    sequence: Math.max(history.sequence, sequence),
  };
}

/** Applies a message from an event, an acknowledgement or a response, in any order and repeatedly. */
export function applyMessage(history: History, message: Message): History {
  // A newer page in flight can predate `message`, so only a range that reaches the end advances.
  const isNext = !history.hasNewer && message.sequence === history.sequence + 1;
  return {
    ...applyChanges(history, { items: [message], sequence: isNext ? message.sequence : 0 }),
    latestSequence: Math.max(history.latestSequence, message.sequence),
  };
}

/** Returns the part of `history` that is stored for offline use. */
export function takeRecent(history: History): History {
  if (history.messages.length <= RECENT_MESSAGE_COUNT) return history;
  return { ...history, hasOlder: true, messages: history.messages.slice(-RECENT_MESSAGE_COUNT) };
}

/** Removes a blocked reader's messages and the quotes of them. */
export function removeSender(history: History, userId: string): History {
  const messages = history.messages
    .filter(message => message.senderId !== userId || message.isBlocked)
    .map(message =>
      message.replyTo?.senderId === userId ? { ...message, replyTo: null } : message,
    );
  return { ...history, messages };
}
