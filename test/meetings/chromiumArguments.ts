/**
 * Gives Chromium a fake camera and microphone. It does not enumerate interfaces or announce itself
 * by mDNS, so media for a loopback server stays on loopback.
 */
export const MEETING_CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--webrtc-ip-handling-policy=default_public_interface_only',
  '--autoplay-policy=no-user-gesture-required',
  // This replaces Playwright's list, so it repeats the features there that use the network.
  '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch,HttpsUpgrades',
];
