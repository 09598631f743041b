import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.derkenar';
const LIGHT_BACKGROUND = '#FAF8F5';
const DARK_BACKGROUND = '#1C1917';
const BRAND_COLOR = '#3D2817';
const DARK_ACCENT_COLOR = '#EA9A65';
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const PERMISSION_TEXTS = {
  tr: {
    camera:
      'Fotoğraf çekebilmen, barkod okutabilmen ve kulüp toplantılarında görünebilmen için kamera gerekir.',
    microphone: 'Kulüp toplantılarında konuşabilmen için mikrofon gerekir.',
    calendar: 'Kulüp etkinliklerini takvimine ekleyebilmen için erişim gerekir.',
    readPhotos: 'Gönderilerine ve profiline galerinden fotoğraf ekleyebilmen için erişim gerekir.',
    addPhotos: 'Alıntı ve inceleme görsellerini galerine kaydedebilmen için erişim gerekir.',
  },
  en: {
    camera: 'The camera lets you take photos, scan barcodes and be seen in club meetings.',
    microphone: 'The microphone lets you speak in club meetings.',
    calendar: 'Access lets you add club events to your calendar.',
    readPhotos: 'Access lets you add your photos to your posts and profile.',
    addPhotos: 'Access lets you save images of quotations and reviews to your photos.',
  },
};

/** Permissions that Expo's template and the libraries' manifests add, by their source. */
const UNUSED_ANDROID_PERMISSIONS = {
  template: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.READ_EXTERNAL_STORAGE'],
  // The system's dialog adds an event without access to the calendar.
  'expo-calendar': ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
  netinfo: ['android.permission.ACCESS_WIFI_STATE'],
  'androidx.biometric': ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'],
  'androidx.work': ['android.permission.FOREGROUND_SERVICE'],
  'firebase-messaging': ['com.google.android.c2dm.permission.RECEIVE'],
  installreferrer: ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  ShortcutBadger: [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

/** The reasons that the libraries declare. Apple does not read a static library's own manifest. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};
/** What the privacy notice lists. Apple counts follows as `Contacts`, and has no type for age. */
const ACCOUNT_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'Contacts',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'ProductInteraction',
  'OtherDataTypes',
];
const SENTRY_DATA_TYPES = ['CrashData', 'PerformanceData', 'OtherDiagnosticData'];

function buildUsageDescriptions(texts: typeof PERMISSION_TEXTS.tr): Record<string, string> {
  return {
    NSCameraUsageDescription: texts.camera,
    NSMicrophoneUsageDescription: texts.microphone,
    NSCalendarsUsageDescription: texts.calendar,
    NSCalendarsFullAccessUsageDescription: texts.calendar,
    NSPhotoLibraryUsageDescription: texts.readPhotos,
    // For the share sheet's "Save Image".
    NSPhotoLibraryAddUsageDescription: texts.addPhotos,
  };
}

function buildPrivacyManifest(
  hasCrashReports: boolean,
): NonNullable<ExpoConfig['ios']>['privacyManifests'] {
  const dataTypes = [...ACCOUNT_DATA_TYPES, ...(hasCrashReports ? SENTRY_DATA_TYPES : [])];
  return {
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: dataTypes.map(dataType => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  };
}

function parseBuildNumber(value: string | undefined): number {
  if (!value) return 1;
  if (/^[1-9]\d{0,8}$/.test(value)) return Number(value);
  throw new Error(`BUILD_NUMBER must be an integer from 1 to 999999999, received "${value}"`);
}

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
  const apiUrl = publicUrl.origin + basePath;
  const buildNumber = parseBuildNumber(process.env.BUILD_NUMBER);
  const sentryDsn = process.env.SENTRY_DSN || undefined;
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
    locales: {
      tr: { ios: buildUsageDescriptions(PERMISSION_TEXTS.tr) },
      en: { ios: buildUsageDescriptions(PERMISSION_TEXTS.en) },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(buildNumber),
      associatedDomains: linkHosts.map(host => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'tr',
        CFBundleAllowMixedLocalizations: true,
        // A debug build loads its bundle from the local network.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        ...buildUsageDescriptions(PERMISSION_TEXTS.tr),
      },
      privacyManifests: buildPrivacyManifest(sentryDsn !== undefined),
    },
    android: {
      package: APPLICATION_ID,
      versionCode: buildNumber,
      // A backup would hold cached private posts, and queued writes that a restore sends again.
      allowBackup: false,
      permissions: [
        // The meeting's WebView cannot open the microphone without it.
        'android.permission.MODIFY_AUDIO_SETTINGS',
        // Without it, Android 12 and later can deliver an event reminder an hour late.
        'android.permission.SCHEDULE_EXACT_ALARM',
      ],
      blockedPermissions: Object.values(UNUSED_ANDROID_PERMISSIONS).flat(),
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
      './plugins/withoutLibraryDefaults.ts',
      ['./plugins/withHttpsCheck.ts', { apiUrl }],
      ['./plugins/withAndroidAccentColor.ts', { light: BRAND_COLOR, dark: DARK_ACCENT_COLOR }],
      'expo-font',
      'expo-image',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      'expo-background-task',
      'expo-image-picker',
      'expo-camera',
      ['expo-calendar', { remindersPermission: false }],
      // An app that Xcode 27 builds does not launch without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
    extra: { apiUrl, sentryDsn },
  };
}
