import { z } from 'zod';
import { createPageSchema, idParamsSchema, pageQuerySchema } from './common';
import { defineRoutes } from './route';
import { existingUserSummarySchema, followStateSchema, userPageSchema } from './users';

export const relationshipRoutes = defineRoutes({
  followUser: {
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follow a reader, or ask to follow a private account',
    params: idParamsSchema,
    response: z.object({ followState: followStateSchema }),
  },
  unfollowUser: {
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Unfollow a reader or withdraw the request',
    params: idParamsSchema,
  },
  listFollowers: {
    method: 'GET',
    path: '/users/:id/followers',
    summary: 'List a reader’s followers',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: userPageSchema,
  },
  listFollowing: {
    method: 'GET',
    path: '/users/:id/following',
    summary: 'List whom a reader follows',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: userPageSchema,
  },
  listFollowRequests: {
    method: 'GET',
    path: '/me/follow-requests',
    summary: 'List readers who asked to follow',
    query: pageQuerySchema,
    response: userPageSchema,
  },
  approveFollower: {
    method: 'PUT',
    path: '/me/followers/:id',
    summary: 'Approve a follow request',
    params: idParamsSchema,
  },
  removeFollower: {
    method: 'DELETE',
    path: '/me/followers/:id',
    summary: 'Remove a follower or decline their request',
    params: idParamsSchema,
  },
  blockUser: {
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Block a reader and end follows both ways',
    params: idParamsSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Unblock a reader',
    params: idParamsSchema,
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'List blocked readers',
    query: pageQuerySchema,
    response: createPageSchema(existingUserSummarySchema),
  },
  muteUser: {
    method: 'PUT',
    path: '/users/:id/mute',
    summary: 'Keep a reader out of the feeds and notifications',
    params: idParamsSchema,
  },
  unmuteUser: {
    method: 'DELETE',
    path: '/users/:id/mute',
    summary: 'Unmute a reader',
    params: idParamsSchema,
  },
  listMutedUsers: {
    method: 'GET',
    path: '/me/mutes',
    summary: 'List muted readers',
    query: pageQuerySchema,
    response: createPageSchema(existingUserSummarySchema),
  },
});
