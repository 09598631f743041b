import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createLocalNotifications } from './localNotifications';

jest.mock('expo-notifications', () => {
  let lastResponse: unknown = {
    notification: { request: { content: { data: { accountId: '1' } } } },
  };
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    getAllScheduledNotificationsAsync: async () => [
      { identifier: 'overdue' },
      { identifier: 'obsolete' },
    ],
    cancelScheduledNotificationAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setBadgeCountAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  };
});

test('creates the channel only on Android, and reports a final refusal as denied', async () => {
  const permission = await createLocalNotifications().requestPermission({
    id: 'inbox',
    name: 'Inbox',
    isUrgent: true,
  });
  expect(permission).toBe('denied');
  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls).toEqual(
    Platform.OS === 'android' ? [['inbox', { name: 'Inbox', importance: 6 }]] : [],
  );
});

test('reports the tap that started the app to the first subscriber only', () => {
  const { subscribeToTaps } = createLocalNotifications();
  const listener = jest.fn();
  subscribeToTaps(listener)();
  subscribeToTaps(listener)();
  expect(listener.mock.calls).toEqual([[{ accountId: '1' }]]);
});

test('cancels obsolete alerts, schedules future ones and leaves an overdue one to the system', async () => {
  const alert = { channel: { id: 'events', name: 'Events' }, title: 'Event', body: null, data: {} };
  await createLocalNotifications().setScheduledAlerts([
    { ...alert, id: 'overdue', delayMs: -1 },
    { ...alert, id: 'future', delayMs: 60_000 },
  ]);
  expect(jest.mocked(Notifications.cancelScheduledNotificationAsync).mock.calls).toEqual([
    ['obsolete'],
  ]);
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: 'future', trigger: { seconds: 60, channelId: 'events' } }],
  ]);
});

test('sets the badge only on iOS', async () => {
  await createLocalNotifications().setBadgeCount(0);
  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test.each([
  [null, false],
  [{ type: 'channel', channelId: 'inbox' }, false],
  [{ type: 'timeInterval', seconds: 60 }, true],
])('in the foreground, trigger %j has shouldPlaySound %s', async (trigger, shouldPlaySound) => {
  createLocalNotifications();
  const [{ handleNotification }] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall;
  expect(await handleNotification({ request: { trigger } })).toMatchObject({ shouldPlaySound });
});
