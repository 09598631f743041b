import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readConfig } from '@derkenar/server/core/config';
import { registerAppAssociations } from '@derkenar/server/domains/links/appAssociations';
import { beforeAll, describe, expect, test } from 'vitest';
import { darkColors, lightColors } from '../../app/src/theme/colors';
import { startProcess } from '../support/npmScript';
import { REPOSITORY_DIRECTORY } from '../support/paths';

const PUBLIC_URL = 'https://kitap.example/derkenar';
const APPLICATION_ID = 'app.derkenar';

let config, ios, android, manifest, application;

async function introspectConfig() {
  const npmArguments = 'exec --silent --workspace app -- expo config --type introspect --json';
  const { exitCode, output } = await startProcess('npm', npmArguments.split(' '), {
    PUBLIC_URL,
    BUILD_NUMBER: '42',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_NO_WARNINGS: '1',
  }).result;
  expect(exitCode, output).toBe(0);
  return JSON.parse(output);
}

/** Returns the text of each file named `fileName` under `subdirectories` of a native library. */
function readLibraryFiles(subdirectories: string[], fileName: string) {
  const lockfile = readFileSync(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8');
  return Object.keys(JSON.parse(lockfile).packages)
    .filter(packagePath => packagePath.includes('node_modules/'))
    .flatMap(packagePath =>
      subdirectories.map(name => path.join(REPOSITORY_DIRECTORY, packagePath, name)),
    )
    .filter(existsSync)
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter(filePath => path.basename(filePath) === fileName)
        .map(filePath => readFileSync(path.join(directory, filePath), 'utf8')),
    )
    .join();
}

function readPngHeader(assetPath: string) {
  const bytes = readFileSync(path.join(REPOSITORY_DIRECTORY, 'app', assetPath));
  const [width, height] = [bytes.readUInt32BE(16), bytes.readUInt32BE(20)];
  return { width, height, hasAlpha: (bytes[25] & 4) !== 0 || bytes.includes('tRNS') };
}

function mapByName(elements) {
  return Object.fromEntries(elements.map(({ $ }) => [$['android:name'], $]));
}

/** Returns the light and the dark value. */
function getAndroidColors(name: string) {
  return [android.colors, android.colorsNight].map(
    ({ resources }) => resources.color.find(({ $ }) => $.name === name)._,
  );
}

beforeAll(async () => {
  config = await introspectConfig();
  ({ ios, android } = config._internal.modResults);
  ({ manifest } = android.manifest);
  [application] = manifest.application;
});

test('gives both apps one identifier, name and build number', () => {
  expect(config.ios.bundleIdentifier).toBe(APPLICATION_ID);
  expect(config.android).toMatchObject({ package: APPLICATION_ID, versionCode: 42 });
  expect(ios.infoPlist).toMatchObject({ CFBundleDisplayName: 'Derkenar', CFBundleVersion: '42' });
});

test('has an opaque store icon, and transparent layers for Android', () => {
  expect(readPngHeader(config.icon)).toEqual({ width: 1024, height: 1024, hasAlpha: false });
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  for (const layer of [foregroundImage, monochromeImage])
    expect(readPngHeader(layer)).toEqual({ width: 1024, height: 1024, hasAlpha: true });
  const [, { icon }] = config.plugins.find(([name]) => name === 'expo-notifications');
  expect(readPngHeader(icon)).toEqual({ width: 96, height: 96, hasAlpha: true });
});

test('has a light and a dark splash screen', () => {
  expect(getAndroidColors('splashscreen_background')).toEqual([
    lightColors.background,
    darkColors.background,
  ]);
  const [, { image, dark }] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  for (const imagePath of [image, dark.image]) expect(readPngHeader(imagePath).hasAlpha).toBe(true);
  expect(JSON.stringify(ios.splashScreenStoryboard)).toContain('SplashScreenLogo');
});

test('claims the links that the server associates with the app', () => {
  const files = {};
  registerAppAssociations(
    { get: (url, _options, buildBody) => (files[path.basename(url)] = buildBody()) },
    readConfig({
      PUBLIC_URL,
      DATABASE_URL: 'postgres://localhost/unused',
      SECRET_KEY: 'k'.repeat(32),
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'posta@kitap.example',
      IOS_APP_IDS: `TEAM123456.${APPLICATION_ID}`,
      ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('AB').join(':'),
    }),
  );
  expect(files['assetlinks.json'][0].target.package_name).toBe(config.android.package);
  const [{ components }] = files['apple-app-site-association'].applinks.details;
  expect(components).toEqual([{ '/': '/derkenar/open/*' }]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('derkenar');
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:kitap.example'],
  });

  const [, schemeFilter, linkFilter] = application.activity[0]['intent-filter'];
  expect(schemeFilter.data).toEqual([{ $: { 'android:scheme': 'derkenar' } }]);
  expect(linkFilter.$['android:autoVerify']).toBe('true');
  expect(linkFilter.data[0].$).toEqual({
    'android:scheme': 'https',
    'android:host': 'kitap.example',
    'android:pathPrefix': '/derkenar/open/',
  });
});

describe('iOS', () => {
  test('explains each permission in both languages, and asks for no other', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'));
    const [turkish, english] = [config.locales.tr.ios, config.locales.en.ios];
    expect(usageKeys.sort()).toEqual(Object.keys(english).sort());
    expect(ios.infoPlist).toMatchObject(turkish);
    expect(usageKeys.filter(key => english[key] === turkish[key])).toEqual([]);
    expect(usageKeys.map(key => key.replace(/^NS|UsageDescription$/g, ''))).toEqual([
      'CalendarsFullAccess',
      'Calendars',
      'Camera',
      'Microphone',
      'PhotoLibraryAdd',
      'PhotoLibrary',
    ]);
  });

  test('uses scenes, one background mode, HTTPS only and no Expo updates', () => {
    expect(ios.infoPlist).toMatchObject({
      UIApplicationSceneManifest: { UIApplicationSupportsMultipleScenes: false },
      UIBackgroundModes: ['processing'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('declares no tracking, and exactly the API reasons of the libraries', () => {
    const { NSPrivacyTracking, NSPrivacyAccessedAPITypes } = config.ios.privacyManifests;
    const listDeclarations = text =>
      new Set(text.match(/NSPrivacyAccessedAPICategory\w+|\b[\dA-F]{4}\.\d\b/g));
    expect(NSPrivacyTracking).toBe(false);
    expect(listDeclarations(JSON.stringify(NSPrivacyAccessedAPITypes))).toEqual(
      listDeclarations(readLibraryFiles(['ios', 'apple', 'React'], 'PrivacyInfo.xcprivacy')),
    );
  });
});

describe('Android', () => {
  test('requests only the permissions in use, after merging the manifests of npm packages', () => {
    const appPermissions = mapByName(manifest['uses-permission']);
    const libraryPermissions = readLibraryFiles(['android/src/main'], 'AndroidManifest.xml').match(
      /(?<=<uses-permission[^>]*android:name=")[^"]+/g,
    );
    const mergedPermissions = [...new Set([...Object.keys(appPermissions), ...libraryPermissions])]
      .filter(name => appPermissions[name]?.['tools:node'] !== 'remove')
      .map(name => name.replace('android.permission.', ''));
    expect(mergedPermissions.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(appPermissions['android.permission.WRITE_EXTERNAL_STORAGE']).toMatchObject({
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });

  test('gives system dialogs the primary colour of each theme', () => {
    expect(getAndroidColors('colorAccent')).toEqual([lightColors.primary, darkColors.primary]);
    expect(JSON.stringify(android.styles)).toContain('@color/colorAccent');
  });

  test('requires no camera or microphone', () => {
    const requirements = manifest['uses-feature'].map(({ $ }) => $['android:required']);
    expect(requirements).toEqual(['false', 'false', 'false']);
  });

  test('turns off backups, Expo updates and the telemetry of Google libraries', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(mapByName([...application['meta-data'], ...application.service])).toMatchObject({
      'expo.modules.updates.ENABLED': { 'android:value': 'false' },
      'android.webkit.WebView.MetricsOptOut': { 'android:value': 'true' },
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery': {
        'tools:node': 'remove',
      },
    });
  });
});
