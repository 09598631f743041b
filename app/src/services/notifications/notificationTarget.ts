import type { Notification } from '@derkenar/contract';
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
  z.object({ name: z.enum(['FollowRequests', 'Notifications']), params: z.undefined().optional() }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Returns the screen that shows a notification's item. */
export function getNotificationTarget(notification: Notification): NotificationTarget {
  const { type, postId, commentId, clubId, channelId, messageId, eventId } = notification;
  const [actor] = notification.actors;
  if (postId) return { name: 'PostDetail', params: commentId ? { postId, commentId } : { postId } };
  if (notification.book) return { name: 'BookDetail', params: { bookId: notification.book.id } };
  if (eventId) return { name: 'Event', params: { eventId } };
  if (channelId && messageId)
    return { name: 'Conversation', params: { conversationId: channelId, messageId } };
  if (clubId && type === 'club_request')
    return { name: 'ClubMembers', params: { clubId, state: 'requested' } };
  if (clubId) return { name: 'ClubHome', params: { clubId } };
  if (type === 'follow_request') return { name: 'FollowRequests' };
  return actor ? { name: 'Profile', params: { handle: actor.handle } } : { name: 'Notifications' };
}
