import type { Notification } from '@derkenar/contract';
import { z } from 'zod';

// An alert can outlive the app version that showed it, so a tap's target is validated.
export const notificationTargetSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.literal('PostDetail'),
    params: z.object({ postId: z.string(), commentId: z.string().optional() }),
  }),
  z.object({ name: z.literal('Profile'), params: z.object({ handle: z.string() }) }),
  z.object({ name: z.enum(['FollowRequests', 'Notifications']), params: z.undefined().optional() }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Returns the screen that shows a notification's item. */
export function getNotificationTarget({
  type,
  postId,
  commentId,
  actors: [actor],
}: Notification): NotificationTarget {
  if (postId) return { name: 'PostDetail', params: commentId ? { postId, commentId } : { postId } };
  if (type === 'follow_request') return { name: 'FollowRequests' };
  return actor ? { name: 'Profile', params: { handle: actor.handle } } : { name: 'Notifications' };
}
