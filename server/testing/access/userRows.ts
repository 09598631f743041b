import { clubRoutes, relationshipRoutes, userRoutes } from '@derkenar/contract';
import { followUser, setPrivate } from '../content';
import { whenBlocked, whenContentHidden, type AccessRow, type Scenario } from './scenario';

async function prepareOwnerRequest({ owner }: Scenario) {
  return { params: { id: owner.id } };
}

async function createFollowRequest({ owner, viewer }: Scenario) {
  await setPrivate(viewer);
  if (owner !== viewer) await followUser(owner, viewer);
  return { params: { id: owner.id } };
}

const followListOutcomes = { ...whenContentHidden('filtered'), ...whenBlocked(404) };

export const rows: AccessRow[] = [
  { route: userRoutes.getCurrentUser },
  {
    route: userRoutes.saveProfile,
    prepare: async ({ viewer }) => ({
      body: {
        handle: `${viewer.handle}_2`,
        displayName: 'Okur',
        city: 'Van',
        ageBand: 'adult',
        acceptsRules: true,
      },
    }),
    outcomes: { noProfile: 'ok', suspended: 403 },
  },
  { route: userRoutes.updateSettings, prepare: async () => ({ body: { isPrivate: true } }) },
  { route: userRoutes.getUser, prepare: prepareOwnerRequest, outcomes: whenBlocked(404) },
  {
    route: userRoutes.getUserByHandle,
    prepare: async ({ owner }) => ({ params: { handle: owner.handle } }),
    outcomes: whenBlocked(404),
  },
  {
    route: userRoutes.searchUsers,
    prepare: async ({ owner }) => ({ query: { q: owner.handle }, marker: owner.id }),
    outcomes: whenBlocked('filtered'),
  },
  { route: clubRoutes.getSuggestions },
  {
    route: relationshipRoutes.followUser,
    prepare: prepareOwnerRequest,
    outcomes: { ...whenBlocked(404), owner: 422, suspended: 403 },
  },
  { route: relationshipRoutes.unfollowUser, prepare: prepareOwnerRequest },
  {
    route: relationshipRoutes.listFollowers,
    async prepare({ server, owner }) {
      const follower = await server.createReader();
      await followUser(follower, owner);
      return { params: { id: owner.id }, marker: follower.id };
    },
    outcomes: followListOutcomes,
  },
  {
    route: relationshipRoutes.listFollowing,
    async prepare({ server, owner }) {
      const followee = await server.createReader();
      await followUser(owner, followee);
      return { params: { id: owner.id }, marker: followee.id };
    },
    outcomes: followListOutcomes,
  },
  {
    route: relationshipRoutes.listFollowRequests,
    prepare: async scenario => ({
      ...(await createFollowRequest(scenario)),
      marker: scenario.owner.id,
    }),
    outcomes: { ...whenBlocked('filtered'), owner: 'filtered' },
  },
  {
    route: relationshipRoutes.approveFollower,
    prepare: createFollowRequest,
    outcomes: { ...whenBlocked(404), owner: 404, suspended: 403 },
  },
  { route: relationshipRoutes.removeFollower, prepare: createFollowRequest },
  { route: relationshipRoutes.blockUser, prepare: prepareOwnerRequest, outcomes: { owner: 422 } },
  { route: relationshipRoutes.unblockUser, prepare: prepareOwnerRequest },
  {
    route: relationshipRoutes.listBlockedUsers,
    prepare: async ({ owner }) => ({ marker: owner.id }),
    otherwise: 'filtered',
    outcomes: { blocksOwner: 'ok' },
  },
  {
    route: relationshipRoutes.muteUser,
    prepare: prepareOwnerRequest,
    outcomes: { ...whenBlocked(404), owner: 422 },
  },
  { route: relationshipRoutes.unmuteUser, prepare: prepareOwnerRequest },
  {
    route: relationshipRoutes.listMutedUsers,
    async prepare({ owner, viewer }) {
      await viewer.send(relationshipRoutes.muteUser, { params: { id: owner.id } });
      return { marker: owner.id };
    },
    outcomes: { ...whenBlocked('filtered'), owner: 'filtered' },
  },
];
