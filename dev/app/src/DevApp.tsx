import { App } from '@derkenar/app/src/App';
import { runBackgroundTask } from '@derkenar/app/src/services/backgroundTask';
import { createPlatformServices } from '@derkenar/app/src/services/platform/createPlatformServices';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserServices } from './browserServices';
import { installFontScaling } from './DisplayEmulator';
import { PhoneFrame } from './PhoneFrame';
import { TestLogins } from './TestLogins';

const extra: { apiUrl?: string; devToolsUrl?: string } = Constants.expoConfig?.extra ?? {};
const isBrowser = Platform.OS === 'web';

function getApiUrl(): string {
  if (extra.apiUrl) return new URL(extra.apiUrl).origin;
  // Browser tests serve the web export and the API from one origin.
  if (isBrowser) return window.location.origin;
  throw new Error('PUBLIC_URL is not set: start the app with "npm run dev -- --lan"');
}

if (isBrowser) installFontScaling();

const apiUrl = getApiUrl();
const platform = isBrowser ? createBrowserServices() : createPlatformServices();
platform.backgroundSync.defineTask(() => runBackgroundTask(apiUrl, platform));

/** The app with test logins and, in a browser, stand-ins for the phone's services. */
export function DevApp(): ReactElement {
  const testLogins = extra.devToolsUrl ? <TestLogins devToolsUrl={extra.devToolsUrl} /> : null;
  const app = <App apiUrl={apiUrl} platform={platform} welcomeFooter={testLogins} />;
  return isBrowser ? <PhoneFrame>{app}</PhoneFrame> : app;
}
