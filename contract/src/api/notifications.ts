import { z } from 'zod';
import { clubReferenceSchema } from './clubs';
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import { reportableTypeSchema } from './moderation';
import { defineRoutes } from './route';
import { existingUserSummarySchema } from './users';

export const NOTIFICATION_TYPES = [
  'like',
  'comment',
  'reply',
  'mention',
  'follow',
  'follow_request',
  'follow_approved',
  'club_request',
  'club_approved',
  'club_admin',
  'club_announcement',
  'club_book',
  'club_poll',
  'event_created',
  'meeting_started',
  'event_reminder',
  'event_moved',
  'event_cancelled',
] as const;

/** These have no actor, and cannot be turned off. */
const MODERATION_NOTICE_TYPES = [
  'report_actioned',
  'report_dismissed',
  'content_hidden',
  'account_suspended',
  'sanction_lifted',
  'appeal_rejected',
  'moderation_alert',
  'suggestion_approved',
  'suggestion_rejected',
] as const;
export type ModerationNoticeType = (typeof MODERATION_NOTICE_TYPES)[number];

const notificationTypeSchema = z.enum([...NOTIFICATION_TYPES, ...MODERATION_NOTICE_TYPES]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

const notificationSchema = z.object({
  /** Increases with time. The likes of one post are one item, with the newest like's id. */
  id: z.string(),
  type: notificationTypeSchema,
  /** At most three, newest first. Empty for a notice from a club itself. */
  actors: z.array(existingUserSummarySchema),
  actorCount: z.number(),
  postId: z.string().nullable(),
  commentId: z.string().nullable(),
  clubId: z.string().nullable(),
  club: clubReferenceSchema.nullable(),
  channelId: z.string().nullable(),
  messageId: z.string().nullable(),
  /** The book of a decided suggestion, or the one that a club starts. */
  book: z.object({ id: z.string(), title: z.string() }).nullable(),
  eventId: z.string().nullable(),
  event: z.object({ title: z.string(), startsAt: instantSchema }).nullable(),
  /** The kind of item that a report's outcome is about. */
  targetType: reportableTypeSchema.nullable(),
  /** The start of the item's current text, a poll's question, or the reason for a rejected suggestion. */
  excerpt: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

const unreadCountSchema = z.object({
  /** Stops at 100. */
  unreadCount: z.number(),
});

const notificationSettingsSchema = z.object({
  disabledTypes: z.array(z.enum(NOTIFICATION_TYPES)).max(NOTIFICATION_TYPES.length),
  isEmailSummaryEnabled: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  getUnreadNotificationCount: {
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'Count unread notifications',
    response: unreadCountSchema,
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark notifications read, up to and including one',
    body: z.object({ upToId: idSchema }),
    response: unreadCountSchema,
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/me/notification-settings',
    summary: 'Get notification settings',
    response: notificationSettingsSchema,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: '/me/notification-settings',
    summary: 'Change notification settings',
    body: notificationSettingsSchema.partial(),
    response: notificationSettingsSchema,
  },
});
