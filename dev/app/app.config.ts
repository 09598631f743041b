import type { ExpoConfig } from 'expo/config';

export default function createExpoConfig(): ExpoConfig {
  return {
    name: 'Derkenar',
    slug: 'derkenar-dev',
    scheme: 'derkenar',
    version: '1.0.0',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: '../../app/assets/icon.png',
    web: { lang: 'tr', output: 'single', favicon: '../../app/assets/favicon.png' },
    extra: {
      apiUrl: process.env.PUBLIC_URL || undefined,
      devToolsUrl: process.env.DEV_TOOLS_URL || undefined,
    },
  };
}
