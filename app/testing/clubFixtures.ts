import type { ClubDetail } from '@derkenar/contract';

/** An approval club without a book, fetched by its admin and only member. */
export function createClub(overrides: Partial<ClubDetail> = {}): ClubDetail {
  return {
    id: '3',
    name: 'Moda Okurları',
    description: '',
    city: 'İstanbul',
    district: null,
    meetsOnline: false,
    coverUrl: null,
    joinMode: 'approval',
    joinQuestion: null,
    isListed: true,
    isArchived: false,
    isHidden: false,
    currentBookId: null,
    currentBook: null,
    memberCount: 1,
    createdBy: '1',
    createdAt: '2025-03-01T10:00:00.000Z',
    membership: { role: 'admin', state: 'active' },
    requestCount: 0,
    admins: [],
    pinnedPostId: null,
    ...overrides,
  };
}
