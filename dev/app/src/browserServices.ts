import type {
  PlatformServices,
  SecureStorage,
  Sharing,
} from '@derkenar/app/src/services/platform/types';
import { createBrowserAuthPopup } from './browserAuthPopup';
import { createBrowserBackgroundSync } from './browserBackgroundSync';
import { BrowserBarcodeScanner } from './BrowserBarcodeScanner';
import { browserCalendar } from './browserCalendar';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFiles } from './browserFiles';
import { createBrowserFileStore } from './browserFileStore';
import { browserMediaPermissions } from './browserMediaPermissions';
import { BrowserMeetingView } from './BrowserMeetingView';
import { createBrowserNotifications } from './browserNotifications';

/** sessionStorage belongs to one tab, so each tab has its own sign-in. */
const secureStorage: SecureStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
};

const sharing: Sharing = {
  async shareLink({ url, title }) {
    // Shows the link selected, ready to copy.
    window.prompt(title, url);
  },
};

export function createBrowserServices(): PlatformServices {
  return {
    secureStorage,
    fileStore: createBrowserFileStore(),
    files: browserFiles,
    documentPicker: browserDocumentPicker,
    BarcodeScanner: BrowserBarcodeScanner,
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    sharing,
    authBrowser: createBrowserAuthPopup(),
    localNotifications: createBrowserNotifications(),
    backgroundSync: createBrowserBackgroundSync(),
    calendar: browserCalendar,
    maps: {
      openAddress: async address => void window.prompt('A phone opens its maps app at:', address),
    },
    mediaPermissions: browserMediaPermissions,
    MeetingView: BrowserMeetingView,
  };
}
