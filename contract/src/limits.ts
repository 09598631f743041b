/** Maximum text lengths in grapheme clusters, as counted by `countCharacters`. */
export const TEXT_LIMITS = {
  post: 2000,
  comment: 1000,
  message: 2000,
  description: 2000,
  quotation: 2000,
  pollQuestion: 200,
  pollOption: 100,
  reportNote: 2000,
  clubName: 60,
  district: 60,
  joinQuestion: 200,
  joinAnswer: 500,
  channelName: 60,
  eventTitle: 120,
  eventPlace: 300,
  bio: 300,
  displayName: 50,
  altText: 500,
  deviceName: 100,
  searchQuery: 200,
  prohibitedTerm: 60,
  bookTitle: 300,
  catalogName: 150,
  blurb: 5000,
  privateNote: 20_000,
} as const;
export type TextKind = keyof typeof TEXT_LIMITS;

/** UTF-8 bytes allowed for each character of a limit. The longest standard emoji takes 35. */
export const MAX_BYTES_PER_CHARACTER = 40;

export const HANDLE_MIN_LENGTH = 3;
export const HANDLE_MAX_LENGTH = 20;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;

export const PAGE_SIZE = 20;
export const MAX_JSON_BODY_BYTES = 256 * 1024;

export const MAX_PHOTOS_PER_POST = 4;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_PHOTO_EDGE_PIXELS = 2048;

export const MAX_PAGE_COUNT = 50_000;
export const MAX_GOAL_BOOK_COUNT = 10_000;

export const MAX_SHELF_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_SHELF_FILE_ROWS = 20_000;

export const CLUB_NAME_MIN_LENGTH = 3;
export const MAX_CHANNELS_PER_CLUB = 100;

export const MESSAGE_PAGE_SIZE = 30;
export const MAX_REQUEST_MESSAGES = 3;
/** The unread counts of a conversation and of notifications stop here. */
export const MAX_UNREAD_COUNT = 100;
/** How often a client repeats `typing` while the reader types. */
export const TYPING_INTERVAL_MS = 3000;

export const MAX_EVENT_DAYS = 31;
export const DEFAULT_EVENT_MINUTES = 90;
/** Minutes before an event's start. */
export const EVENT_REMINDER_MINUTES = [24 * 60, 60];

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 10;
export const MAX_SCHEDULE_SECTIONS = 52;
