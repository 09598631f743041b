import { relationshipRoutes, userRoutes } from '@derkenar/contract';
import { expect, test } from 'vitest';
import { blockUser, followUser, listAllItems, setPrivate } from '../../../../testing/content';
import { createTestServer } from '../../../../testing/testServer';

const server = await createTestServer();

function createReaders(count) {
  return Promise.all(Array.from({ length: count }, () => server.createReader()));
}

async function getCounts(reader) {
  const user = await reader.call(userRoutes.getCurrentUser);
  return {
    followers: user.followerCount,
    following: user.followingCount,
    requests: user.followRequestCount,
  };
}

test('counts repeated and mutual concurrent follows once', async () => {
  const [first, second] = await createReaders(2);
  await Promise.all([
    followUser(first, second),
    followUser(second, first),
    followUser(first, second),
  ]);
  expect(await getCounts(first)).toEqual({ followers: 1, following: 1, requests: 0 });
  await Promise.all(
    [1, 2].map(() => first.call(relationshipRoutes.unfollowUser, { params: second })),
  );
  expect(await getCounts(second)).toEqual({ followers: 0, following: 1, requests: 0 });
});

test('counts a request only after approval, and lets the owner remove the follower', async () => {
  const [owner, follower] = await createReaders(2);
  await setPrivate(owner);
  expect(await followUser(follower, owner)).toEqual({ followState: 'requested' });
  expect(await getCounts(owner)).toEqual({ followers: 0, following: 0, requests: 1 });
  await owner.call(relationshipRoutes.approveFollower, { params: follower });
  expect(await followUser(follower, owner)).toEqual({ followState: 'active' });
  expect(await getCounts(owner)).toEqual({ followers: 1, following: 0, requests: 0 });
  await owner.call(relationshipRoutes.removeFollower, { params: follower });
  expect(await getCounts(follower)).toEqual({ followers: 0, following: 0, requests: 0 });
});

test('approves every pending request when the account becomes public', async () => {
  const [owner, ...requesters] = await createReaders(24);
  await setPrivate(owner);
  for (const requester of requesters) await followUser(requester, owner);
  await setPrivate(owner, false);
  expect(await getCounts(owner)).toEqual({ followers: 23, following: 0, requests: 0 });
  const followers = await listAllItems(owner, relationshipRoutes.listFollowers, { params: owner });
  expect(followers.map(user => user.id)).toEqual(requesters.map(user => user.id).reverse());
});

test('ends follows both ways on a block, concurrent ones too, and restores none', async () => {
  const [blocker, target] = await createReaders(2);
  await followUser(blocker, target);
  await Promise.all([
    target.send(relationshipRoutes.followUser, { params: blocker }),
    blockUser(blocker, target),
  ]);
  await blocker.call(relationshipRoutes.unblockUser, { params: target });
  expect(await blocker.call(userRoutes.getUser, { params: target })).toMatchObject({
    followState: 'none',
    followerState: 'none',
    followerCount: 0,
    followingCount: 0,
  });
});

test('omits a blocked reader from a third reader’s followers', async () => {
  const [viewer, target, third] = await createReaders(3);
  await followUser(target, third);
  await blockUser(target, viewer);
  expect((await viewer.call(relationshipRoutes.listFollowers, { params: third })).items).toEqual(
    [],
  );
});
