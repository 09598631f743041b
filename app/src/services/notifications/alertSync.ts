import {
  compareIds,
  conversationRoutes,
  notificationRoutes,
  type Notification,
} from '@derkenar/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { i18n } from '../../i18n/index';
import { createApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { reportError } from '../errorReporting';
import type { PlatformServices } from '../platform/types';
import { loadPreferences, resolveLocale } from '../preferences';
import { loadSession } from '../session/sessionStore';
import { buildAlert, getAlertId, INBOX_ALERT_ID_PREFIX } from './inboxAlert';
import {
  advanceMessageCursors,
  buildMessageAlert,
  getMessageAlertId,
  MESSAGE_ALERT_ID_PREFIX,
  removeMessageCursors,
} from './messageAlerts';

const CURSOR_KEY = 'alert-cursor';
const MAX_ALERTS_PER_SYNC = 5;
const SYNCED_ALERT_ID_PREFIXES = [INBOX_ALERT_ID_PREFIX, MESSAGE_ALERT_ID_PREFIX];

/** Notifications up to and including `lastId` never alert again on this device. */
interface AlertCursor {
  accountId: string;
  lastId: string;
}

let lastSync: Promise<void> = Promise.resolve();
let isSyncQueued = false;
let isInboxVisible = false;

/** What arrives while the inbox is on screen raises no alert. */
export function setInboxVisible(isVisible: boolean): void {
  isInboxVisible = isVisible;
}

async function loadCursor(): Promise<AlertCursor | null> {
  return JSON.parse((await AsyncStorage.getItem(CURSOR_KEY)) ?? 'null') as AlertCursor | null;
}

/** Returns the items above the cursor. An account's first sync only sets the cursor. */
async function advanceCursor(accountId: string, items: Notification[]): Promise<Notification[]> {
  const cursor = await loadCursor();
  const lastId = cursor?.lastId ?? '0';
  const newItems = items.filter(item => compareIds(item.id, lastId) > 0);
  const nextCursor: AlertCursor = { accountId, lastId: newItems[0]?.id ?? lastId };
  await AsyncStorage.setItem(CURSOR_KEY, JSON.stringify(nextCursor));
  return cursor ? newItems : [];
}

async function clearAlerts({ localNotifications }: PlatformServices): Promise<void> {
  await localNotifications.dismissAlerts(() => true);
  await localNotifications.setBadgeCount(0);
  await removeMessageCursors();
  await AsyncStorage.removeItem(CURSOR_KEY);
}

async function updateAlerts(apiUrl: string, platform: PlatformServices): Promise<void> {
  const { localNotifications, secureStorage } = platform;
  const session = await loadSession(secureStorage);
  const cursor = await loadCursor();
  if (cursor && cursor.accountId !== session?.user?.id) await clearAlerts(platform);
  if (!session?.user) return;

  const { token, user } = session;
  const locale = resolveLocale(await loadPreferences());
  const apiClient = createApiClient({ baseUrl: apiUrl, token, getLocale: () => locale });
  const [{ items }, { unreadCount }, { clubs, direct, conversations }] = await Promise.all([
    apiClient.call(notificationRoutes.listNotifications, { query: {} }),
    apiClient.call(notificationRoutes.getUnreadNotificationCount),
    apiClient.call(conversationRoutes.getUnreadMessageCounts),
  ]);
  // The reader can sign out while the requests are in flight.
  if ((await loadSession(secureStorage))?.token !== token) return;

  const newItems = await advanceCursor(user.id, items);
  const newConversations = await advanceMessageCursors(conversations);
  if ((await localNotifications.getPermission()) !== 'granted') return;
  const unreadAlertIds = [
    ...items.filter(item => !item.isRead).map(getAlertId),
    ...conversations.map(getMessageAlertId),
  ];
  await localNotifications.dismissAlerts(
    alertId =>
      SYNCED_ALERT_ID_PREFIXES.some(prefix => alertId.startsWith(prefix)) &&
      !unreadAlertIds.includes(alertId),
  );
  await localNotifications.setBadgeCount(unreadCount + clubs + direct);
  // In the foreground the tab badges announce a message.
  if (AppState.currentState !== 'active') {
    for (const conversation of newConversations.slice(0, MAX_ALERTS_PER_SYNC)) {
      await localNotifications.showAlert(
        buildMessageAlert(conversation, user.id, i18n.getFixedT(locale)),
      );
    }
  }
  if (isInboxVisible) return;
  // `syncReminders` schedules the alert of an `event_reminder` on the device.
  const alertedItems = newItems
    .filter(item => !item.isRead && item.type !== 'event_reminder')
    .slice(0, MAX_ALERTS_PER_SYNC);
  for (const item of alertedItems.reverse()) {
    await localNotifications.showAlert(buildAlert(item, user.id, i18n.getFixedT(locale)));
  }
}

/**
 * Makes the system's alerts and the icon's badge match the stored session's inbox and chats.
 * Runs are sequential, so the socket and the background task cannot both alert. It never rejects.
 */
export function syncAlerts(apiUrl: string, platform: PlatformServices): Promise<void> {
  if (isSyncQueued) return lastSync;
  isSyncQueued = true;
  lastSync = lastSync
    .then(async () => {
      isSyncQueued = false;
      try {
        await updateAlerts(apiUrl, platform);
      } catch (error) {
        // After any other failed request, the next run catches up.
        if (!(error instanceof ApiError)) throw error;
        if (error.code === 'unauthorized') await clearAlerts(platform);
      }
    })
    .catch(reportError);
  return lastSync;
}
