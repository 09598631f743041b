// The native side of the libraries that jest-expo leaves out or without results. Import this before
// the libraries, whose own JavaScript then runs and validates each call.
import { NativeModules } from 'react-native';
import { API_URL } from './scriptedApi';

const secureItems = new Map<string, string>();
const grantPermission = async (): Promise<object> => ({ granted: true });
const appConfig = { scheme: 'derkenar', version: '1.0.0', extra: { apiUrl: API_URL } };

export const getLastNotificationResponse = jest.fn();

Object.assign(globalThis.expo.modules, {
  // A store build has no Expo Go module.
  ExpoGo: false,
  ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig },
  ExpoUpdates: false,
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => secureItems.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => secureItems.set(key, value),
  },
  ExpoCamera: {
    requestCameraPermissionsAsync: grantPermission,
    requestMicrophonePermissionsAsync: grantPermission,
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPermissionsModule: { getPermissionsAsync: grantPermission },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [],
    scheduleNotificationAsync: async () => null,
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse,
    clearLastNotificationResponse() {},
    removeListeners() {},
  },
  ExpoTopicSubscriptionModule: {},
});

Object.assign(NativeModules, {
  RNCWebViewModule: {},
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
