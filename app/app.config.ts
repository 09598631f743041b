import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.derkenar';
const LIGHT_BACKGROUND = '#FAF8F5';
const DARK_BACKGROUND = '#1C1917';
const BRAND_COLOR = '#3D2817';
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const PERMISSION_TEXTS = {
  tr: {
    NSCameraUsageDescription:
      'Fotoğraf çekebilmen, barkod okutabilmen ve kulüp toplantılarında görünebilmen için kamera gerekir.',
    NSMicrophoneUsageDescription: 'Kulüp toplantılarında konuşabilmen için mikrofon gerekir.',
    NSCalendarsUsageDescription: 'Kulüp etkinliklerini takvimine ekleyebilmen için erişim gerekir.',
    NSPhotoLibraryUsageDescription:
      'Gönderilerine ve profiline galerinden fotoğraf ekleyebilmen için erişim gerekir.',
  },
  en: {
    NSCameraUsageDescription:
      'The camera lets you take photos, scan barcodes and be seen in club meetings.',
    NSMicrophoneUsageDescription: 'The microphone lets you speak in club meetings.',
    NSCalendarsUsageDescription: 'Access lets you add club events to your calendar.',
    NSPhotoLibraryUsageDescription: 'Access lets you add your photos to your posts and profile.',
  },
};

function parsePublicUrl(value: string | undefined): URL {
  if (!value) {
    throw new Error(
      'PUBLIC_URL is required: set it to the server address, such as https://derkenar.example, in the environment or in .env',
    );
  }
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol === 'https:') return url;
  if (url?.protocol === 'http:' && LOOPBACK_HOSTNAME.test(url.hostname)) return url;
  throw new Error(`PUBLIC_URL must use https: unless its host is loopback, received "${value}"`);
}

export default function createExpoConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo reads .env only from the project's directory; ours is in the repository root.
  const environmentFile = path.join(projectRoot, '..', '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

  const publicUrl = parsePublicUrl(process.env.PUBLIC_URL);
  const basePath = publicUrl.pathname.replace(/\/+$/, '');
  // iOS and Android verify universal links only over HTTPS.
  const linkHosts = publicUrl.protocol === 'https:' ? [publicUrl.hostname] : [];

  return {
    name: 'Derkenar',
    slug: 'derkenar',
    scheme: 'derkenar',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { tr: { ios: PERMISSION_TEXTS.tr }, en: { ios: PERMISSION_TEXTS.en } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: linkHosts.map(host => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'tr', CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      // A backup would hold cached private posts, and queued writes that a restore sends again.
      allowBackup: false,
      // The meeting's WebView cannot open the microphone without it.
      permissions: ['android.permission.MODIFY_AUDIO_SETTINGS'],
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        // The system's dialog adds an event without access to the calendar.
        'android.permission.READ_CALENDAR',
        'android.permission.WRITE_CALENDAR',
      ],
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: BRAND_COLOR,
      },
      intentFilters: linkHosts.map(host => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: `${basePath}/open/` }],
      })),
    },
    plugins: [
      'expo-font',
      'expo-image',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      'expo-background-task',
      [
        'expo-image-picker',
        {
          cameraPermission: PERMISSION_TEXTS.tr.NSCameraUsageDescription,
          photosPermission: PERMISSION_TEXTS.tr.NSPhotoLibraryUsageDescription,
          microphonePermission: PERMISSION_TEXTS.tr.NSMicrophoneUsageDescription,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: PERMISSION_TEXTS.tr.NSCameraUsageDescription,
          microphonePermission: PERMISSION_TEXTS.tr.NSMicrophoneUsageDescription,
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: PERMISSION_TEXTS.tr.NSCalendarsUsageDescription,
          remindersPermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 180,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
        },
      ],
      // This plugin uploads source maps, and fails a native build that has no token for that.
      ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
    ],
    extra: { apiUrl: publicUrl.origin + basePath, sentryDsn: process.env.SENTRY_DSN || undefined },
  };
}
