import { z } from 'zod';
import { clubReferenceSchema } from './clubs';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema,
} from './common';
import { messagePreviewSchema } from './messages';
import { defineRoutes } from './route';
import { userSummarySchema } from './users';

/** The fields that club channels and direct conversations share. */
const conversationStateSchema = z.object({
  id: z.string(),
  /** Stops at 100. */
  unreadCount: z.number(),
  isMuted: z.boolean(),
});

const channelSchema = conversationStateSchema.extend({
  clubId: z.string(),
  name: z.string(),
  /** The same value as `id`. */
  chatGroupId: z.string(),
  /** Only admins write, and each message notifies the members. */
  isAnnouncement: z.boolean(),
  isArchived: z.boolean(),
  createdAt: instantSchema,
  lastMessage: messagePreviewSchema.extend({ sender: userSummarySchema }).nullable(),
});
export type Channel = z.infer<typeof channelSchema>;

const directConversationSchema = conversationStateSchema.extend({
  otherUser: userSummarySchema,
  lastMessage: messagePreviewSchema,
});
export type DirectConversation = z.infer<typeof directConversationSchema>;

/** What the chat screen needs to know about a channel or a direct conversation. */
const conversationDetailSchema = conversationStateSchema.extend({
  club: clubReferenceSchema.extend({ memberCount: z.number() }).nullable(),
  name: z.string().nullable(),
  otherUser: userSummarySchema.nullable(),
  /** `received`: it is in the viewer's request inbox. `sent`: it goes to the other reader's. */
  request: z.enum(['received', 'sent']).nullable(),
  /** Why the viewer cannot write here. */
  writeRestriction: z.enum(['archived', 'announcement', 'deleted_user']).nullable(),
  isAdmin: z.boolean(),
  isAnnouncement: z.boolean(),
  /** Messages with a greater id are unread. It need not be a message's id. */
  lastReadId: z.string(),
  /** The other reader's read receipt, if they send them. */
  otherLastReadId: z.string().nullable(),
  /** Counts every send, edit, reaction, pin and removal. */
  sequence: z.number(),
});
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;

const unreadMessageCountsSchema = z.object({
  /** Unread messages in unmuted club channels. */
  clubs: z.number(),
  /** Unread messages in the primary inbox's unmuted conversations. */
  direct: z.number(),
  /** Requests that hold an unread message. */
  requests: z.number(),
  /** The conversations behind `clubs` and `direct`, for alerts. */
  conversations: z.array(
    z.object({
      id: z.string(),
      title: z.string().nullable(),
      clubName: z.string().nullable(),
      unreadCount: z.number(),
      newestMessageId: z.string(),
    }),
  ),
});
export type UnreadMessageCounts = z.infer<typeof unreadMessageCountsSchema>;

export const channelInputSchema = z.object({
  name: createTextSchema('channelName', { isSingleLine: true }),
  isAnnouncement: z.boolean().optional(),
});
export type ChannelInput = z.output<typeof channelInputSchema>;

const channelChangeSchema = channelInputSchema
  .partial()
  .extend({ isArchived: z.boolean().optional() });
export type ChannelChange = z.output<typeof channelChangeSchema>;

export const INBOXES = ['primary', 'requests'] as const;
export type Inbox = (typeof INBOXES)[number];

export const conversationRoutes = defineRoutes({
  listChannels: {
    method: 'GET',
    path: '/clubs/:id/channels',
    summary: 'List all of a club’s channels, archived ones last',
    params: idParamsSchema,
    response: createPageSchema(channelSchema),
  },
  createChannel: {
    method: 'POST',
    path: '/clubs/:id/channels',
    summary: 'Create a channel',
    params: idParamsSchema,
    body: channelInputSchema,
    response: channelSchema,
  },
  updateChannel: {
    method: 'PATCH',
    path: '/channels/:id',
    summary: 'Rename, archive or restore a channel',
    params: idParamsSchema,
    body: channelChangeSchema,
    response: channelSchema,
  },
  getConversation: {
    method: 'GET',
    path: '/channels/:id',
    summary: 'Get a channel or a direct conversation',
    params: idParamsSchema,
    response: conversationDetailSchema,
  },
  setConversationMuted: {
    method: 'PUT',
    path: '/channels/:id/mute',
    summary: 'Mute or unmute a channel or a direct conversation',
    params: idParamsSchema,
    body: z.object({ isMuted: z.boolean() }),
  },
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'Get or create the direct conversation with a reader',
    body: z.object({ userId: idSchema }),
    response: conversationDetailSchema,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'List direct conversations by their latest message',
    query: pageQuerySchema.extend({
      inbox: z.enum(INBOXES).default('primary'),
      /** Matches the other reader's name or handle. */
      q: searchQuerySchema.optional(),
    }),
    response: createPageSchema(directConversationSchema),
  },
  acceptConversation: {
    method: 'POST',
    path: '/conversations/:id/accept',
    summary: 'Move a request to the primary inbox',
    params: idParamsSchema,
  },
  clearConversation: {
    method: 'DELETE',
    path: '/conversations/:id',
    summary: 'Delete a direct conversation or request for the viewer only',
    params: idParamsSchema,
  },
  getUnreadMessageCounts: {
    method: 'GET',
    path: '/me/unread-messages',
    summary: 'Count unread messages for the tab badges',
    response: unreadMessageCountsSchema,
  },
});
