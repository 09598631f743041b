import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';
import { App } from './src/App';
import { runBackgroundTask } from './src/services/backgroundTask';
import { initializeErrorReporting } from './src/services/errorReporting';
import { createPlatformServices } from './src/services/platform/createPlatformServices';

const { apiUrl, sentryDsn } = z
  .object({ apiUrl: z.string(), sentryDsn: z.string().optional() })
  .parse(Constants.expoConfig?.extra);

initializeErrorReporting(sentryDsn);
const platform = createPlatformServices();
platform.backgroundSync.defineTask(() => runBackgroundTask(apiUrl, platform));

registerRootComponent(() => createElement(App, { apiUrl, platform }));
