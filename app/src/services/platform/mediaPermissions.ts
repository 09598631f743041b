import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

export const MEDIA_DEVICES = ['microphone', 'camera'] as const;
export type MediaDevice = (typeof MEDIA_DEVICES)[number];

export interface MediaPermissions {
  hasPermission: (device: MediaDevice) => Promise<boolean>;
  /** Shows the system's prompt where it can be shown. Resolves to whether access is granted. */
  requestPermission: (device: MediaDevice) => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
}

const PERMISSION_FUNCTIONS = {
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
};

export const mediaPermissions: MediaPermissions = {
  hasPermission: async device => (await PERMISSION_FUNCTIONS[device].get()).granted,
  requestPermission: async device => (await PERMISSION_FUNCTIONS[device].request()).granted,
  openSystemSettings: () => Linking.openSettings(),
};
