import type { photos as turkish } from '../tr/photos';

export const photos: typeof turkish = {
  add: 'Add a photo',
  remove: 'Remove photo',
  source: { camera: 'Take a photo', gallery: 'Choose from gallery' },
  permissionDenied: { camera: 'Camera access is off', gallery: 'Photo access is off' },
  openSettings: 'Open settings',
  openSettingsDescription: 'You can allow access in your phone’s settings.',
  cameraUnavailable: 'Couldn’t open the camera. Try the gallery instead.',
  unreadable: 'This file couldn’t be opened as a photo. Choose another one.',
  selectionLimited_one: 'Only the first photo was added.',
  selectionLimited_other: 'Only the first {{count}} photos were added.',
};
