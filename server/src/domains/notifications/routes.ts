import { notificationRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { registerUnsubscribePages } from './emailSummary/unsubscribePages';
import {
  getNotificationSettings,
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
  updateNotificationSettings,
} from './service';

export async function registerNotificationRoutes(
  router: Router,
  context: ServerContext,
): Promise<void> {
  router.handle(notificationRoutes.listNotifications, ({ viewer, query }) =>
    listNotifications(context, viewer, query.cursor),
  );
  router.handle(notificationRoutes.getUnreadNotificationCount, ({ viewer }) =>
    getUnreadCount(context, viewer),
  );
  router.handle(notificationRoutes.markNotificationsRead, ({ viewer, body }) =>
    markNotificationsRead(context, viewer, body.upToId),
  );
  router.handle(notificationRoutes.getNotificationSettings, ({ viewer }) =>
    getNotificationSettings(context, viewer),
  );
  router.handle(notificationRoutes.updateNotificationSettings, ({ viewer, body }) =>
    updateNotificationSettings(context, viewer, body),
  );
  await registerUnsubscribePages(router.app, context);
}
