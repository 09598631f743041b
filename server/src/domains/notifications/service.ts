import type { Notification, NotificationSettings, Page } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { createPage, decodeIdCursor } from '../../core/pagination';
import type { Viewer } from '../../core/session';
import {
  countUnreadNotifications,
  selectNotificationPage,
  selectSettings,
  updateLastReadId,
  upsertSettings,
} from './queries';

export async function listNotifications(
  { database }: ServerContext,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<Notification>> {
  const rows = await selectNotificationPage(database, {
    userId: viewer.id,
    beforeId: decodeIdCursor(cursor),
  });
  return createPage(rows, row => row.id);
}

export function getUnreadCount(
  { database }: ServerContext,
  viewer: Viewer,
): Promise<{ unreadCount: number }> {
  return countUnreadNotifications(database, { userId: viewer.id });
}

export async function markNotificationsRead(
  context: ServerContext,
  viewer: Viewer,
  upToId: string,
): Promise<{ unreadCount: number }> {
  const changedRows = await updateLastReadId(context.database, { userId: viewer.id, upToId });
  if (changedRows.length > 0) context.realtime.emitToUsers([viewer.id], 'notifications:changed');
  return getUnreadCount(context, viewer);
}

export function getNotificationSettings(
  { database }: ServerContext,
  viewer: Viewer,
): Promise<NotificationSettings> {
  return selectSettings(database, { userId: viewer.id });
}

export function updateNotificationSettings(
  { database }: ServerContext,
  viewer: Viewer,
  { disabledTypes, isEmailSummaryEnabled }: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return upsertSettings(database, {
    userId: viewer.id,
    disabledTypes: disabledTypes && [...new Set(disabledTypes)],
    isEmailSummaryEnabled,
  });
}
