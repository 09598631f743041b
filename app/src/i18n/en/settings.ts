import type { settings as turkish } from '../tr/settings';

export const settings: typeof turkish = {
  title: 'Settings',
  saveFailed: 'Your choice could not be saved on this phone. Free some space and try again.',
  sections: { account: 'Account', appearance: 'Appearance', privacy: 'Privacy and safety' },
  notifications: 'Notification settings',
  privacy: 'Privacy',
  blockedReaders: 'Blocked readers',
  mutedReaders: 'Muted readers',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  trueBlack: { label: 'True black', description: 'Gives the dark theme a pure black background.' },
  language: 'Language',
  languages: { tr: 'Türkçe', en: 'English' },
  version: 'Version {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You can sign in again at any time.',
    unsentMessage_one:
      'You have {{count, number}} unsent change. It stays on this phone and is sent when you sign in to this account again.',
    unsentMessage_other:
      'You have {{count, number}} unsent changes. They stay on this phone and are sent when you sign in to this account again.',
  },
  devices: {
    title: 'Devices',
    description: 'You are signed in on these devices. Sign out any that you don’t recognise.',
    current: 'This device',
    unknown: 'Unknown device',
    signedIn: 'Signed in: {{date}}',
    lastUsed: 'Last used: {{date}}',
    revoke: 'Sign out device',
    revokeLabel: 'Sign out device: {{device}}',
    revokeTitle: 'Sign out this device?',
    revokeMessage: '{{device}} will be signed out of your account.',
    revoked: 'Device signed out.',
  },
};
