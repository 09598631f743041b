import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Android 9, the last version on which taking a photo needs the storage permission. */
const LAST_STORAGE_API_LEVEL = '28';

function createRemovalMarker(name: string): {
  $: { 'android:name': string; 'tools:node': 'remove' };
} {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

const withoutGoogleTelemetry: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const application = getMainApplicationOrThrow(mod.modResults);
    // ML Kit, which reads barcodes, uploads usage metrics through the backend that this names.
    (application.service ??= []).push(
      createRemovalMarker(
        'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      ),
    );
    // It makes Play services download a scanner screen that the app never opens.
    (application['meta-data'] ??= []).push(
      createRemovalMarker('com.google.mlkit.vision.DEPENDENCIES'),
    );
    for (const [name, value] of Object.entries({ MetricsOptOut: true, EnableSafeBrowsing: false }))
      addMetaDataItemToMainApplication(application, `android.webkit.WebView.${name}`, `${value}`);
    return mod;
  });

const withoutImpliedRequirements: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const { manifest } = mod.modResults;
    // Google Play infers these from the permissions, and hides the app on a device without them.
    manifest['uses-feature'] = ['camera', 'camera.autofocus', 'microphone'].map(feature => ({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    }));
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        Object.assign(attributes, { 'android:maxSdkVersion': LAST_STORAGE_API_LEVEL });
    }
    return mod;
  });

// Every notification is local.
const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// The background sync is a `processing` task. App Review rejects a mode that the app does not use.
const withoutBackgroundFetch: ConfigPlugin = config =>
  withInfoPlist(config, mod => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter(mode => mode !== 'fetch');
    return mod;
  });

/** Removes what libraries add to the native projects. List it first, so that it runs last. */
const withoutLibraryDefaults: ConfigPlugin = config =>
  withPlugins(config, [
    withoutGoogleTelemetry,
    withoutImpliedRequirements,
    withoutPushEntitlement,
    withoutBackgroundFetch,
  ]);

export default withoutLibraryDefaults;
