import { createElement, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { FileStore } from '../src/services/platform/fileStore';
import type { DatePickerProps, PlatformServices } from '../src/services/platform/types';
import { MemoryMeetingView } from './memoryMeeting';
import { createNotificationMocks } from './memoryNotifications';

function createMemoryFileStore(): FileStore {
  const paths = new Set<string>();
  return {
    copyFile: async (_sourceUri, path) => void paths.add(path),
    getFileUri: async path => (paths.has(path) ? `file:///documents/${path}` : null),
    listFiles: async directory => [...paths].filter(path => path.startsWith(`${directory}/`)),
    deleteFile: async path => void paths.delete(path),
    getByteCount: async () => 1024,
    getUploadFile: async uri => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
  };
}

/** A test picks a date with `fireEvent.changeText`. */
function TextDatePicker({ value, accessibilityLabel, onChange }: DatePickerProps): ReactElement {
  return createElement(TextInput, { value, accessibilityLabel, onChangeText: onChange });
}

/** Platform services in memory. Pass the same object to a second render to simulate a restart. */
export function createMemoryPlatform(): PlatformServices {
  const secureItems = new Map<string, string>();
  return {
    secureStorage: {
      getItem: async key => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
    },
    ...createNotificationMocks(),
    fileStore: createMemoryFileStore(),
    files: {
      shareDownload: jest.fn(async () => undefined),
      shareImage: jest.fn(async () => undefined),
      deleteTemporaryFiles: jest.fn(async () => undefined),
    },
    datePicker: { presentation: 'inline', Component: TextDatePicker },
    calendar: { addEntry: jest.fn(async () => true) },
    maps: { openAddress: jest.fn(async () => undefined) },
    mediaPermissions: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      openSystemSettings: jest.fn(async () => undefined),
    },
    MeetingView: MemoryMeetingView,
    documentPicker: { pickDocument: jest.fn(async () => null) },
    BarcodeScanner: () => null,
    sharing: { shareLink: jest.fn(async () => undefined) },
    authBrowser: { redirectUri: 'derkenar://auth', openAuthSession: jest.fn(async () => null) },
  };
}
