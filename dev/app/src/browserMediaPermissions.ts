import type { MediaPermissions } from '@derkenar/app/src/services/platform/mediaPermissions';

export const browserMediaPermissions: MediaPermissions = {
  hasPermission: async name => (await navigator.permissions.query({ name })).state === 'granted',
  async requestPermission(device) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        device === 'camera' ? { video: true } : { audio: true },
      );
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch (error) {
      // The meeting page reports a device that is absent or in use.
      return !(error instanceof DOMException && error.name === 'NotAllowedError');
    }
  },
  async openSystemSettings() {
    window.alert('Allow the camera and microphone in the site settings, beside the address bar.');
  },
};
