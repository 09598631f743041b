import type { Notification } from '@derkenar/contract';
import type { PlatformServices } from '../src/services/platform/types';

export function createNotificationMocks(): Pick<
  PlatformServices,
  'localNotifications' | 'backgroundSync'
> {
  return {
    localNotifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSystemSettings: jest.fn(async () => undefined),
      showAlert: jest.fn(async () => undefined),
      setScheduledAlerts: jest.fn(async () => undefined),
      dismissAlerts: jest.fn(async () => undefined),
      setBadgeCount: jest.fn(async () => undefined),
      subscribeToTaps: jest.fn(() => () => undefined),
    },
    backgroundSync: { defineTask: jest.fn(), setEnabled: jest.fn(async () => undefined) },
  };
}

export function createNotification(
  overrides: Partial<Notification> = {},
  actorNames = ['Ada'],
): Notification {
  return {
    id: '10',
    type: 'comment',
    actors: actorNames.map((displayName, index) => ({
      id: String(100 + index),
      handle: `okur_${index}`,
      displayName,
      avatarUrl: null,
      status: 'active',
    })),
    actorCount: actorNames.length,
    postId: '7',
    commentId: null,
    clubId: null,
    club: null,
    channelId: null,
    messageId: null,
    book: null,
    eventId: null,
    event: null,
    targetType: null,
    excerpt: null,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
