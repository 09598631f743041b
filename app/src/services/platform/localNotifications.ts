import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** `requestable`: the system's prompt can be shown. `denied`: only the system settings can allow. */
export type AlertPermission = 'granted' | 'requestable' | 'denied';

/** A category of alerts in Android's settings. */
export interface AlertChannel {
  id: string;
  name: string;
  /** Shows a banner over the screen. Android fixes this when it creates the channel. */
  isUrgent?: boolean;
}

export interface LocalAlert {
  /** An alert replaces an earlier one with the same id. */
  id: string;
  channel: AlertChannel;
  title: string;
  body: string | null;
  /** Returned by a tap. */
  data: Record<string, unknown>;
}

export interface ScheduledAlert extends LocalAlert {
  /** From now. An overdue alert is not scheduled, but stays if the system has yet to deliver it. */
  delayMs: number;
}

export interface LocalNotifications {
  getPermission: () => Promise<AlertPermission>;
  requestPermission: (channel: AlertChannel) => Promise<AlertPermission>;
  openSystemSettings: () => Promise<void>;
  showAlert: (alert: LocalAlert) => Promise<void>;
  /** Replaces every scheduled alert. */
  setScheduledAlerts: (alerts: ScheduledAlert[]) => Promise<void>;
  dismissAlerts: (shouldDismiss: (alertId: string) => boolean) => Promise<void>;
  /** Does nothing on Android, whose launcher derives the badge from the alerts. */
  setBadgeCount: (count: number) => Promise<void>;
  /** Reports each tap once, including the one that started the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

async function saveChannel({ id, name, isUrgent }: AlertChannel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance[isUrgent ? 'HIGH' : 'DEFAULT'],
  });
}

async function setScheduledAlerts(alerts: ScheduledAlert[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!alerts.some(alert => alert.id === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { id, channel, delayMs, ...content } of alerts) {
    if (delayMs <= 0) continue;
    await saveChannel(channel);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.ceil(delayMs / 1000),
        channelId: channel.id,
      },
    });
  }
}

export function createLocalNotifications(): LocalNotifications {
  // Applies while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request: { trigger } }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Only a scheduled reminder interrupts. Android shows no banner for a silent alert.
      shouldPlaySound: !!trigger && 'seconds' in trigger,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission(channel) {
      // Android 13 shows no prompt until the app has a channel.
      await saveChannel(channel);
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    openSystemSettings: () => Linking.openSettings(),
    async showAlert({ id, channel, ...content }) {
      await saveChannel(channel);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...content, sound: true },
        trigger: { channelId: channel.id },
      });
    },
    setScheduledAlerts,
    async dismissAlerts(shouldDismiss) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (shouldDismiss(request.identifier))
          await Notifications.dismissNotificationAsync(request.identifier);
      }
    },
    async setBadgeCount(count) {
      // On Android, a count of 0 would dismiss every alert, event reminders included.
      if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
