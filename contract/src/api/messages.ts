import { z } from 'zod';
import { bookSummarySchema } from './books';
import {
  createPageSchema,
  createTextSchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  retractionSchema,
  searchQuerySchema,
  withError,
} from './common';
import { photoSchema } from './media';
import { defineRoutes } from './route';
import { spoilerFieldsSchema, spoilerInputSchema } from './spoilers';
import { userSummarySchema } from './users';

export const REACTIONS = ['❤️', '👍', '😂', '😮', '😢', '👏'] as const;

/** What a conversation list shows of a message. */
export const messagePreviewSchema = z.object({
  id: z.string(),
  senderId: z.string().nullable(),
  text: z.string(),
  attachment: z.enum(['photo', 'post', 'book', 'poll']).nullable(),
  /** A marked message's preview has no text. */
  isSpoiler: z.boolean(),
  /** Only a `visible` message has content. */
  status: z.enum(['visible', 'hidden', 'deleted']),
  sentAt: instantSchema,
});
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

/** Unlike a preview, the quote of a marked message has its text, which the app masks by `spoiler`. */
const quoteSchema = messagePreviewSchema.extend({
  sender: userSummarySchema,
  spoiler: spoilerFieldsSchema.shape.spoiler,
});

/** Ids are decimal integers that increase within a conversation: they give its one order. */
export const messageSchema = messagePreviewSchema.extend({
  ...spoilerFieldsSchema.shape,
  conversationId: z.string(),
  pollId: z.string().nullable(),
  clubId: z.string().nullable(),
  sender: userSummarySchema,
  photoUrl: z.string().nullable(),
  photo: photoSchema.nullable(),
  /** The app fetches the post, which not every member may see. */
  sharedPostId: z.string().nullable(),
  sharedBook: bookSummarySchema.nullable(),
  replyToId: z.string().nullable(),
  /** Null when the answered message is gone or the viewer may not see it. */
  replyTo: quoteSchema.nullable(),
  reactions: z.array(z.object({ emoji: z.string(), count: z.number(), isOwn: z.boolean() })),
  isPinned: z.boolean(),
  editedAt: instantSchema.nullable(),
  /** For a club admin: the sender is blocked. Lists then omit the content; `getMessage` has it. */
  isBlocked: z.boolean(),
  /** The conversation's sequence number at this message's latest change. */
  sequence: z.number(),
  /** Sent to the sender only. */
  idempotencyKey: z.string().nullable(),
});
export type Message = z.infer<typeof messageSchema>;
const messagePageSchema = createPageSchema(messageSchema);

export const messageTextSchema = createTextSchema('message');

export const messageInputSchema = z
  .object({
    ...spoilerInputSchema.shape,
    channelId: idSchema,
    idempotencyKey: idempotencyKeySchema,
    /** Can be empty beside a photo, post or book. */
    text: createTextSchema('message', { isRequired: false }).default(''),
    mediaId: idSchema.nullish(),
    sharedPostId: idSchema.nullish(),
    sharedBookId: idSchema.nullish(),
    replyToId: idSchema.nullish(),
  })
  .refine(
    input =>
      Boolean(input.mediaId ?? input.sharedPostId ?? input.sharedBookId) ||
      messageTextSchema.safeParse(input.text).success,
    {
      path: ['text'],
      ...withError('required'),
    },
  );
export type MessageInput = z.output<typeof messageInputSchema>;

/** An omitted text or mark stays as it is. */
const messageEditSchema = spoilerInputSchema.extend({ text: messageTextSchema.optional() });
export type MessageEdit = z.output<typeof messageEditSchema>;

const olderMessagesQuerySchema = z.object({ cursor: idSchema.or(z.literal('')).optional() });

const historyQuerySchema = olderMessagesQuerySchema.extend({
  /** A message id. `cursor` has the same meaning. */
  before: idSchema.or(z.literal('')).optional(),
  /** Lists the messages after this id instead, oldest first. Pass `nextCursor` as `after` again. */
  after: idSchema.optional(),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;

const messageChangesSchema = z.object({
  /** The current state of each changed message, in the order of their latest changes. */
  items: z.array(messageSchema),
  /** Pass it as `since` next time. */
  sequence: z.number(),
  hasMore: z.boolean(),
});
export type MessageChanges = z.infer<typeof messageChangesSchema>;

export const messageRoutes = defineRoutes({
  listMessages: {
    method: 'GET',
    path: '/channels/:id/messages',
    summary: 'List messages, newest first',
    params: idParamsSchema,
    query: historyQuerySchema,
    response: messagePageSchema,
  },
  listMessageChanges: {
    method: 'GET',
    path: '/channels/:id/changes',
    summary: 'List the messages sent or changed since a sequence number',
    params: idParamsSchema,
    query: z.object({ since: z.coerce.number<number>().pipe(z.int32().min(0)) }),
    response: messageChangesSchema,
  },
  searchMessages: {
    method: 'GET',
    path: '/channels/:id/search',
    summary: 'Search a conversation, newest first, without the messages masked for the viewer',
    params: idParamsSchema,
    query: olderMessagesQuerySchema.extend({ q: searchQuerySchema }),
    response: messagePageSchema,
  },
  listPinnedMessages: {
    method: 'GET',
    path: '/channels/:id/pins',
    summary: 'List pinned messages, newest first',
    params: idParamsSchema,
    query: olderMessagesQuerySchema,
    response: messagePageSchema,
  },
  getMessage: {
    method: 'GET',
    path: '/messages/:id',
    summary: 'Get a message',
    params: idParamsSchema,
    response: messageSchema,
  },
  editMessage: {
    method: 'PATCH',
    path: '/messages/:id',
    summary: 'Edit an own message',
    params: idParamsSchema,
    body: messageEditSchema,
    response: messageSchema,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Unsend an own message, or remove one as a club admin',
    params: idParamsSchema,
    response: messageSchema,
  },
  retractMessage: {
    method: 'POST',
    path: '/messages/retract',
    summary: 'Unsend the message of an idempotency key, whether or not it has arrived',
    body: retractionSchema,
  },
  setReaction: {
    method: 'PUT',
    path: '/messages/:id/reaction',
    summary: 'Set or clear the viewer’s one reaction',
    params: idParamsSchema,
    body: z.object({ emoji: z.enum(REACTIONS).nullable() }),
    response: messageSchema,
  },
  setMessagePinned: {
    method: 'PUT',
    path: '/messages/:id/pin',
    summary: 'Pin or unpin a message; in a club, as an admin',
    params: idParamsSchema,
    body: z.object({ isPinned: z.boolean() }),
    response: messageSchema,
  },
});
