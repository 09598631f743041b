import { createAuthBrowser } from './authBrowser';
import { backgroundSync } from './backgroundSync';
import { BarcodeCamera } from './BarcodeCamera';
import { calendar } from './calendar';
import { datePicker } from './datePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { createFileStore } from './fileStore';
import { createLocalNotifications } from './localNotifications';
import { maps } from './maps';
import { mediaPermissions } from './mediaPermissions';
import { MeetingWebView } from './MeetingWebView';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import type { PlatformServices } from './types';

/** Returns the services of iOS and Android. */
export function createPlatformServices(): PlatformServices {
  return {
    secureStorage: createSecureStorage(),
    fileStore: createFileStore(),
    files,
    datePicker,
    sharing,
    authBrowser: createAuthBrowser(),
    localNotifications: createLocalNotifications(),
    backgroundSync,
    calendar,
    maps,
    mediaPermissions,
    MeetingView: MeetingWebView,
    documentPicker,
    BarcodeScanner: BarcodeCamera,
  };
}
