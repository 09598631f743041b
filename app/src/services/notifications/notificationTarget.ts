import type { Notification, NotificationType } from '@derkenar/contract';
import { z } from 'zod';

// An alert can outlive the app version that showed it, so a tap's target is validated.
export const notificationTargetSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.literal('PostDetail'),
    params: z.object({ postId: z.string(), commentId: z.string().optional() }),
  }),
  z.object({ name: z.literal('BookDetail'), params: z.object({ bookId: z.string() }) }),
  z.object({ name: z.literal('Profile'), params: z.object({ handle: z.string() }) }),
  z.object({ name: z.literal('Event'), params: z.object({ eventId: z.string() }) }),
  z.object({
    name: z.literal('Conversation'),
    params: z.object({ conversationId: z.string(), messageId: z.string().optional() }),
  }),
  z.object({ name: z.literal('ClubHome'), params: z.object({ clubId: z.string() }) }),
  z.object({
    name: z.literal('ClubMembers'),
    params: z.object({ clubId: z.string(), state: z.literal('requested') }),
  }),
  z.object({
    name: z.enum([
      'FollowRequests',
      'Notifications',
      'AccountStatus',
      'CommunityRules',
      'Moderation',
    ]),
    params: z.undefined().optional(),
  }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

const NOTICE_TARGETS: Partial<Record<NotificationType, NotificationTarget>> = {
  report_actioned: { name: 'CommunityRules' },
  report_dismissed: { name: 'CommunityRules' },
  content_hidden: { name: 'AccountStatus' },
  account_suspended: { name: 'AccountStatus' },
  sanction_lifted: { name: 'AccountStatus' },
  appeal_rejected: { name: 'AccountStatus' },
  moderation_alert: { name: 'Moderation' },
};

/** Returns the screen that shows a notification's item. */
export function getNotificationTarget(notification: Notification): NotificationTarget {
  const { type, postId, commentId, clubId, channelId, messageId, eventId } = notification;
  const [actor] = notification.actors;
  const noticeTarget = NOTICE_TARGETS[type];
  if (noticeTarget) return noticeTarget;
  if (postId) return { name: 'PostDetail', params: commentId ? { postId, commentId } : { postId } };
  if (notification.book && !clubId)
    return { name: 'BookDetail', params: { bookId: notification.book.id } };
  if (eventId) return { name: 'Event', params: { eventId } };
  if (channelId && messageId)
    return { name: 'Conversation', params: { conversationId: channelId, messageId } };
  if (clubId && type === 'club_request')
    return { name: 'ClubMembers', params: { clubId, state: 'requested' } };
  if (clubId) return { name: 'ClubHome', params: { clubId } };
  if (type === 'follow_request') return { name: 'FollowRequests' };
  return actor ? { name: 'Profile', params: { handle: actor.handle } } : { name: 'Notifications' };
}
