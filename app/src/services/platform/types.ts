import type { Locale } from '@derkenar/contract';
import type { ComponentType, Ref } from 'react';
import type { BackgroundSync } from './backgroundSync';
import type { BarcodeScannerProps } from './BarcodeCamera';
import type { Calendar } from './calendar';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { LocalNotifications } from './localNotifications';
import type { Maps } from './maps';
import type { MediaPermissions } from './mediaPermissions';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

/** Dates are calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  /** A time of day, `HH:mm`, selects the time picker, which also reports in that form. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  locale: Locale;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: string) => void;
  /** Called only by a `dialog` picker, when it closes without a selection. */
  onDismiss: () => void;
}

export interface DatePicker {
  /** A `dialog` presents itself when mounted; an `inline` picker needs a container. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DatePickerProps>;
}

export interface Sharing {
  shareLink: (link: { url: string; title: string }) => Promise<void>;
}

export interface Files {
  /** Downloads `url` and opens the share sheet. Rejects with a `DownloadError` on an HTTP error. */
  shareDownload: (download: {
    url: string;
    headers: Record<string, string> | undefined;
    fileName: string;
    mimeType: string;
  }) => Promise<void>;
  /** Opens the share sheet with the temporary PNG file at `uri`, which it moves. */
  shareImage: (image: { uri: string; fileName: string }) => Promise<void>;
  /** Deletes downloads and the copies of picked photos. */
  deleteTemporaryFiles: () => Promise<void>;
}

export interface AuthBrowser {
  /** The address that the server redirects to when social sign-in ends. */
  redirectUri: string;
  /** Resolves to the redirect's full URL, or to null when the reader closes the browser. */
  openAuthSession: (authorizationUrl: string) => Promise<string | null>;
}

export interface MeetingViewHandle {
  postMessage: (data: string) => void;
}

export interface MeetingViewProps {
  url: string;
  label: string;
  backgroundColor: string;
  onMessage: (data: unknown) => void;
  /** Called when the page cannot load, or its process ends. */
  onFailure: () => void;
  ref: Ref<MeetingViewHandle>;
}

/** Every capability that only a phone has. The entry point passes these to App. */
export interface PlatformServices {
  secureStorage: SecureStorage;
  fileStore: FileStore;
  files: Files;
  documentPicker: DocumentPicker;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  datePicker: DatePicker;
  sharing: Sharing;
  authBrowser: AuthBrowser;
  localNotifications: LocalNotifications;
  backgroundSync: BackgroundSync;
  calendar: Calendar;
  maps: Maps;
  mediaPermissions: MediaPermissions;
  MeetingView: ComponentType<MeetingViewProps>;
}
