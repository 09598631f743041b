import { z } from 'zod';
import { CLUB_NAME_MIN_LENGTH } from '../limits';
import { countCharacters } from '../text';
import { bookSummarySchema } from './books';
import {
  createPageSchema,
  createTextSchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema,
  withError,
} from './common';
import { defineRoutes } from './route';
import { citySchema, existingUserSummarySchema, userListItemSchema } from './users';

export const JOIN_MODES = ['open', 'approval'] as const;
const joinModeSchema = z.enum(JOIN_MODES);
export type JoinMode = z.infer<typeof joinModeSchema>;

const membershipSchema = z.object({
  role: z.enum(['admin', 'member']),
  /** A declined or withdrawn request is `left`. */
  state: z.enum(['requested', 'active', 'removed', 'left']),
});
export type Membership = z.infer<typeof membershipSchema>;

/** A club as posts, events and notifications name it. */
export const clubReferenceSchema = z.object({ id: z.string(), name: z.string() });
export type ClubReference = z.infer<typeof clubReferenceSchema>;

const clubSchema = clubReferenceSchema.extend({
  description: z.string(),
  city: z.string(),
  district: z.string().nullable(),
  meetsOnline: z.boolean(),
  /** An unlisted club's cover is fetched with the bearer token. */
  coverUrl: z.string().nullable(),
  joinMode: joinModeSchema,
  joinQuestion: z.string().nullable(),
  /** An unlisted club opens only through its link. */
  isListed: z.boolean(),
  /** An archived club is read-only and takes no new member. */
  isArchived: z.boolean(),
  /** Hidden by reports or a moderator. Only members then get its name, description and cover. */
  isHidden: z.boolean(),
  currentBookId: z.string().nullable(),
  currentBook: bookSummarySchema.nullable(),
  memberCount: z.number(),
  createdBy: z.string().nullable(),
  createdAt: instantSchema,
  membership: membershipSchema.nullable(),
  /** Waiting join requests. 0 for anyone but an admin. */
  requestCount: z.number(),
});
export type Club = z.infer<typeof clubSchema>;

const clubDetailSchema = clubSchema.extend({
  admins: z.array(existingUserSummarySchema),
  /** Null unless the viewer may see the post. */
  pinnedPostId: z.string().nullable(),
});
export type ClubDetail = z.infer<typeof clubDetailSchema>;

const joinedClubSchema = clubSchema.extend({
  /** Unread messages in the channels that the viewer has not muted. */
  unreadCount: z.number(),
});
export type JoinedClub = z.infer<typeof joinedClubSchema>;

const clubMemberSchema = existingUserSummarySchema.extend({
  ...membershipSchema.shape,
  /** Sent to admins only. */
  joinAnswer: z.string().nullable(),
  updatedAt: instantSchema,
});
export type ClubMember = z.infer<typeof clubMemberSchema>;

const clubInviteSchema = z.object({
  id: z.string(),
  url: z.string(),
  token: z.string(),
  useCount: z.number(),
  createdAt: instantSchema,
});
export type ClubInvite = z.infer<typeof clubInviteSchema>;

export const inviteTokenSchema = z.string().regex(/^[\w-]{43}$/);

/** Empty text and null both clear an optional field. */
export const clubInputSchema = z.object({
  name: createTextSchema('clubName', { isSingleLine: true }).refine(
    name => countCharacters(name) >= CLUB_NAME_MIN_LENGTH,
    withError('club_name_too_short'),
  ),
  description: createTextSchema('description', { isRequired: false }),
  city: citySchema,
  joinMode: joinModeSchema,
  district: createTextSchema('district', { isRequired: false, isSingleLine: true }).nullish(),
  meetsOnline: z.boolean().optional(),
  joinQuestion: createTextSchema('joinQuestion', { isRequired: false }).nullish(),
  isListed: z.boolean().optional(),
  coverMediaId: idSchema.nullish(),
  currentBookId: idSchema.nullish(),
});
export type ClubInput = z.output<typeof clubInputSchema>;

const clubChangeSchema = clubInputSchema
  .partial()
  .extend({ pinnedPostId: idSchema.nullish(), isArchived: z.boolean().optional() });
export type ClubChange = z.output<typeof clubChangeSchema>;

const clubQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema.optional(),
  city: citySchema.or(z.literal('')).optional(),
  district: searchQuerySchema.optional(),
  joinMode: joinModeSchema.or(z.literal('')).optional(),
  meetsOnline: z.stringbool().optional(),
  /** Omits the clubs in which the viewer is an active member. */
  excludesJoined: z.stringbool().optional(),
});
export type ClubQuery = z.output<typeof clubQuerySchema>;

const joinInputSchema = z.object({
  answer: createTextSchema('joinAnswer', { isRequired: false }).optional(),
  /** Skips approval. */
  inviteToken: inviteTokenSchema.optional(),
});
export type JoinInput = z.output<typeof joinInputSchema>;

const memberQuerySchema = pageQuerySchema.extend({
  /** Only admins can list a state other than `active`. */
  state: z.enum(['active', 'requested', 'removed', 'left']).default('active'),
  q: searchQuerySchema.optional(),
});
export type MemberQuery = z.output<typeof memberQuerySchema>;

const memberChangeSchema = z.object({
  /**
   * `active` approves or readmits, `removed` removes or bars, and `left` declines a request.
   * Readmitting a reader who was barred after leaving results in `left`.
   */
  state: z.enum(['active', 'removed', 'left']).optional(),
  role: membershipSchema.shape.role.optional(),
});
export type MemberChange = z.output<typeof memberChangeSchema>;

export const clubRoutes = defineRoutes({
  createClub: {
    method: 'POST',
    path: '/clubs',
    summary: 'Create a club with its first channel',
    body: clubInputSchema.extend({ idempotencyKey: idempotencyKeySchema.optional() }),
    response: clubDetailSchema,
  },
  listClubs: {
    method: 'GET',
    path: '/clubs',
    summary: 'Browse listed clubs: the viewer’s city first, then by size',
    query: clubQuerySchema,
    response: createPageSchema(clubSchema),
  },
  listJoinedClubs: {
    method: 'GET',
    path: '/me/clubs',
    summary: 'List the clubs that the viewer is in or asked to join',
    query: pageQuerySchema,
    response: createPageSchema(joinedClubSchema),
  },
  getClub: {
    method: 'GET',
    path: '/clubs/:id',
    summary: 'Get a club',
    params: idParamsSchema,
    response: clubDetailSchema,
  },
  updateClub: {
    method: 'PATCH',
    path: '/clubs/:id',
    summary: 'Edit, archive or restore a club, or pin a post',
    params: idParamsSchema,
    body: clubChangeSchema,
    response: clubDetailSchema,
  },
  joinClub: {
    method: 'POST',
    path: '/clubs/:id/join',
    summary: 'Join a club, or ask to',
    params: idParamsSchema,
    body: joinInputSchema.nullish(),
    response: membershipSchema,
  },
  leaveClub: {
    method: 'POST',
    path: '/clubs/:id/leave',
    summary: 'Leave a club or withdraw the request',
    params: idParamsSchema,
  },
  listClubMembers: {
    method: 'GET',
    path: '/clubs/:id/members',
    summary: 'List a club’s members, newest first',
    params: idParamsSchema,
    query: memberQuerySchema,
    response: createPageSchema(clubMemberSchema),
  },
  updateClubMember: {
    method: 'PUT',
    path: '/clubs/:id/members/:userId',
    summary: 'Decide a request, remove or readmit a member, or change their role',
    params: idParamsSchema.extend({ userId: idSchema }),
    body: memberChangeSchema,
    response: membershipSchema,
  },
  createClubInvite: {
    method: 'POST',
    path: '/clubs/:id/invites',
    summary: 'Create an invite link',
    params: idParamsSchema,
    response: clubInviteSchema,
  },
  listClubInvites: {
    method: 'GET',
    path: '/clubs/:id/invites',
    summary: 'List a club’s invite links',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(clubInviteSchema),
  },
  revokeClubInvite: {
    method: 'DELETE',
    path: '/clubs/:id/invites/:inviteId',
    summary: 'Revoke an invite link',
    params: idParamsSchema.extend({ inviteId: idSchema }),
  },
  getInvitedClub: {
    method: 'GET',
    path: '/invites/:token',
    summary: 'Get the club of an invite link',
    params: z.object({ token: inviteTokenSchema }),
    response: clubDetailSchema,
  },
  getSuggestions: {
    method: 'GET',
    path: '/suggestions',
    summary: 'Suggest readers and clubs, by city and activity',
    response: z.object({ users: z.array(userListItemSchema), clubs: z.array(clubSchema) }),
  },
});
