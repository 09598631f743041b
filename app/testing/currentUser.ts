import type { CurrentUser } from '@derkenar/contract';

export function createCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: '1',
    handle: 'kitap_kurdu',
    displayName: 'Elif Aydın',
    avatarUrl: null,
    status: 'active',
    city: 'İstanbul',
    bio: '',
    isPrivate: false,
    followState: 'none',
    role: 'reader',
    createdAt: '2026-01-01T09:00:00.000Z',
    followerCount: 0,
    followingCount: 0,
    followerState: 'none',
    isMuted: false,
    isContentVisible: true,
    shelfCounts: { read: 0, reading: 0, want: 0 },
    email: 'elif@example.com',
    ageBand: 'adult',
    locale: 'tr',
    sendsReadReceipts: true,
    followRequestCount: 0,
    ...overrides,
  };
}
