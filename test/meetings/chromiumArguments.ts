// This list replaces Playwright's.
const DISABLED_FEATURES = [
  // These use the network.
  'WebRtcHideLocalIpsWithMdns',
  'MediaRouter',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
  'HttpsUpgrades',
  'AimEnabled',
  'LensOverlay',
  // These start a renderer for each window's toolbar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'InitialWebUI',
  'WebUIReloadButton',
  'PreloadTopChromeWebUI',
];

/**
 * Gives Chromium a fake camera and microphone. It does not enumerate interfaces or announce itself
 * by mDNS, so media for a loopback server stays on loopback.
 */
export const MEETING_CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--webrtc-ip-handling-policy=default_public_interface_only',
  '--autoplay-policy=no-user-gesture-required',
  `--disable-features=${DISABLED_FEATURES.join()}`,
];
