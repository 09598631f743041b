import type { BookDetail, Comment, Page, Post } from '@derkenar/contract';

export function createPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

/** An unshelved book with the ratings 4 and 5. */
export function createBook(overrides: Partial<BookDetail> = {}): BookDetail {
  return {
    id: '5',
    workId: '5',
    isbn13: '9789750719387',
    title: 'Hayvan Çiftliği',
    subtitle: null,
    authors: ['George Orwell'],
    translators: ['Celal Üster'],
    publisher: 'Can Yayınları',
    year: 2019,
    pageCount: 152,
    coverUrl: null,
    blurb: null,
    ratingSum: 9,
    ratingCount: 2,
    ratingAverage: 4.5,
    source: 'import',
    editionCount: 1,
    viewerShelf: null,
    isListed: true,
    contributors: [
      { id: '1', name: 'George Orwell', role: 'author' },
      { id: '2', name: 'Celal Üster', role: 'translator' },
    ],
    publisherId: '1',
    isRestricted: false,
    rejection: null,
    ratingHistogram: [0, 0, 0, 0, 0, 0, 0, 1, 0, 1],
    workRatingAverage: 4.5,
    workRatingCount: 2,
    shelfEntry: null,
    ...overrides,
  };
}

const AUTHORED_FIELDS = {
  authorId: '2',
  author: {
    id: '2',
    handle: 'defne',
    displayName: 'Defne Yıldız',
    avatarUrl: null,
    status: 'active',
  },
  text: 'Merhaba',
  status: 'visible',
  createdAt: '2026-01-01T09:00:00.000Z',
  editedAt: null,
  isBlocked: false,
  idempotencyKey: null,
  spoiler: null,
  spoilerPage: null,
} as const;

/** A text post by another reader. */
export function createPost(overrides: Partial<Post> = {}): Post {
  return {
    ...AUTHORED_FIELDS,
    id: '10',
    kind: 'text',
    authorFollowState: 'none',
    photoUrls: [],
    photos: [],
    bookId: null,
    book: null,
    rating: null,
    clubId: null,
    club: null,
    isClubAdmin: false,
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    commentPolicy: 'everyone',
    canComment: true,
    isSaved: false,
    quotation: null,
    isShareable: true,
    isAuthorPrivate: false,
    ...overrides,
  };
}

export function createComment(overrides: Partial<Comment> = {}): Comment {
  return { ...AUTHORED_FIELDS, id: '20', postId: '10', parentId: null, ...overrides };
}
