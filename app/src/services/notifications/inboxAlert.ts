import type { Notification } from '@derkenar/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { AlertChannel, LocalAlert } from '../platform/localNotifications';
import {
  getNotificationTarget,
  notificationTargetSchema,
  type NotificationTarget,
} from './notificationTarget';
import { formatNotification } from './notificationText';

export const INBOX_ALERT_ID_PREFIX = 'inbox:';

const alertDataSchema = z.object({ accountId: z.string(), target: notificationTargetSchema });

export function getInboxChannel(t: TFunction): AlertChannel {
  return { id: 'inbox', name: t('notifications.channelName') };
}

/** The likes of a post share one alert. */
export function getAlertId({ id, type, postId }: Notification): string {
  return INBOX_ALERT_ID_PREFIX + (type === 'like' ? `like:${postId}` : id);
}

export function buildAlert(
  notification: Notification,
  accountId: string,
  t: TFunction,
): LocalAlert {
  const { subject, action, detail } = formatNotification(notification, t);
  return {
    id: getAlertId(notification),
    channel: getInboxChannel(t),
    title: `${subject} ${action}`,
    body: detail,
    data: { accountId, target: getNotificationTarget(notification) },
  };
}

/** Returns the screen that a tapped alert opens, or null unless the alert is for `accountId`. */
export function parseAlertTarget(data: unknown, accountId: string): NotificationTarget | null {
  const alertData = alertDataSchema.safeParse(data).data;
  return alertData?.accountId === accountId ? alertData.target : null;
}
