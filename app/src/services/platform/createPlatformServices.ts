import { createAuthBrowser } from './authBrowser';
import { datePicker } from './datePicker';
import { createFileStore } from './fileStore';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import type { PlatformServices } from './types';

/** Returns the services of iOS and Android. */
export function createPlatformServices(): PlatformServices {
  return {
    secureStorage: createSecureStorage(),
    fileStore: createFileStore(),
    datePicker,
    sharing,
    authBrowser: createAuthBrowser(),
  };
}
