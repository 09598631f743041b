import { z } from 'zod';
import { HANDLE_MAX_LENGTH, HANDLE_MIN_LENGTH } from '../limits';
import { LOCALES } from '../locale';
import { PROVINCES } from '../provinces';
import { normalizeSearchText } from '../searchText';
import { toAsciiLowerCase } from '../text';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema,
  withError,
} from './common';
import { defineRoutes } from './route';
import { shelfCountsSchema } from './shelfEntry';

const AGE_BANDS = ['adult', '15_17'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

/** The viewer's follow of another reader. */
export const followStateSchema = z.enum(['none', 'requested', 'active']);
export type FollowState = z.infer<typeof followStateSchema>;

export const existingUserSummarySchema = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  status: z.enum(['active', 'suspended']),
});
export type ExistingUserSummary = z.infer<typeof existingUserSummarySchema>;

export const userSummarySchema = z.discriminatedUnion('status', [
  existingUserSummarySchema,
  z.object({
    id: z.null(),
    handle: z.null(),
    displayName: z.null(),
    avatarUrl: z.null(),
    status: z.literal('deleted'),
  }),
]);
export type UserSummary = z.infer<typeof userSummarySchema>;

/** A row of a list of readers. */
export const userListItemSchema = existingUserSummarySchema.extend({
  city: z.string(),
  bio: z.string(),
  isPrivate: z.boolean(),
  followState: followStateSchema,
});
export type UserListItem = z.infer<typeof userListItemSchema>;
export const userPageSchema = createPageSchema(userListItemSchema);

const userSchema = userListItemSchema.extend({
  role: z.enum(['reader', 'moderator']),
  createdAt: instantSchema,
  followerCount: z.number(),
  followingCount: z.number(),
  /** This reader's follow of the viewer. */
  followerState: followStateSchema,
  isMuted: z.boolean(),
  /** False for a private account that the viewer does not follow. Its `shelfCounts` are then 0. */
  isContentVisible: z.boolean(),
  shelfCounts: shelfCountsSchema,
});
export type User = z.infer<typeof userSchema>;

/** The viewer's own profile, with the fields that only they see. */
export const currentUserSchema = userSchema.extend({
  email: z.string(),
  ageBand: z.enum(AGE_BANDS),
  locale: z.enum(LOCALES),
  sendsReadReceipts: z.boolean(),
  followRequestCount: z.number(),
});
export type CurrentUser = z.infer<typeof currentUserSchema>;

const handleSchema = z
  .string(withError('invalid_handle'))
  .trim()
  .overwrite(toAsciiLowerCase)
  .regex(new RegExp(`^[a-z0-9_]{${HANDLE_MIN_LENGTH},${HANDLE_MAX_LENGTH}}$`));

const PROVINCES_BY_SEARCH_TEXT = new Map(
  PROVINCES.map(province => [normalizeSearchText(province), province]),
);

/** A province name, in any case and with or without diacritics. Gives the listed spelling. */
export const citySchema = z
  .string(withError('invalid_city'))
  .overwrite(city => PROVINCES_BY_SEARCH_TEXT.get(normalizeSearchText(city)) ?? city)
  .pipe(z.enum(PROVINCES, withError('invalid_city')));

export const profileInputSchema = z.object({
  handle: handleSchema,
  displayName: createTextSchema('displayName', { isSingleLine: true }),
  city: citySchema,
  ageBand: z
    .string(withError('invalid_age_band'))
    .refine(ageBand => ageBand !== 'under_15', withError('under_minimum_age'))
    .pipe(z.enum(AGE_BANDS, withError('invalid_age_band'))),
  acceptsRules: z
    .boolean(withError('rules_not_accepted'))
    .refine(Boolean, withError('rules_not_accepted')),
  /** Omitted: unchanged. */
  bio: createTextSchema('bio', { isRequired: false }).optional(),
  /** Omitted: unchanged. Null: removed. */
  avatarMediaId: idSchema.nullish(),
});
export type ProfileInput = z.output<typeof profileInputSchema>;

const settingsInputSchema = z.object({
  isPrivate: z.boolean().optional(),
  sendsReadReceipts: z.boolean().optional(),
  /** The language of email. */
  locale: z.enum(LOCALES).optional(),
});
export type SettingsInput = z.output<typeof settingsInputSchema>;

export const userRoutes = defineRoutes({
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    summary: 'Get the own profile',
    response: currentUserSchema,
  },
  saveProfile: {
    method: 'PUT',
    path: '/me/profile',
    summary: 'Create or change the own profile',
    access: 'session',
    body: profileInputSchema,
    response: currentUserSchema,
  },
  updateSettings: {
    method: 'PATCH',
    path: '/me/settings',
    summary: 'Change privacy settings or the language of email',
    body: settingsInputSchema,
    response: currentUserSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account, for good',
    access: 'session',
  },
  exportData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download a ZIP archive of everything that the reader wrote and uploaded',
  },
  getUser: {
    method: 'GET',
    path: '/users/:id',
    summary: 'Get a profile',
    params: idParamsSchema,
    response: userSchema,
  },
  getUserByHandle: {
    method: 'GET',
    path: '/handles/:handle',
    summary: 'Get a profile by its handle',
    params: z.object({ handle: handleSchema }),
    response: userSchema,
  },
  searchUsers: {
    method: 'GET',
    path: '/users',
    summary: 'Search readers by handle or name',
    query: pageQuerySchema.extend({ q: searchQuerySchema }),
    response: userPageSchema,
  },
});
