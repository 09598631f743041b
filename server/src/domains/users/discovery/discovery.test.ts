import { clubRoutes, userRoutes } from '@derkenar/contract';
import { expect, test } from 'vitest';
import {
  blockUser,
  createPost,
  followUser,
  listAllItems,
  setPrivate,
} from '../../../../testing/content';
import { createTestServer } from '../../../../testing/testServer';

const server = await createTestServer();
const viewer = await server.createReader({ city: 'Van' });

async function createAuthor(profile) {
  const author = await server.createReader({ city: 'Van', ...profile });
  await createPost(author);
  return author;
}

test('suggests active readers, own city first, and no teen, blocked, followed or moderated reader', async () => {
  await createAuthor({ handle: 'active_local' });
  await createAuthor({ handle: 'active_remote', city: 'Muş' });
  await server.createReader({ handle: 'inactive_local', city: 'Van' });
  await setPrivate(await createAuthor({ ageBand: '15_17' }), false);
  await blockUser(await createAuthor(), viewer);
  await followUser(viewer, await createAuthor());
  await server.runSql(`UPDATE posts SET status = 'hidden' WHERE author_id = $1`, [
    (await createAuthor()).id,
  ]);
  const { users } = await viewer.call(clubRoutes.getSuggestions);
  expect(users.map(user => user.handle)).toEqual([
    'active_local',
    'active_remote',
    'inactive_local',
  ]);
});

test('finds readers without Turkish letters, the exact handle first, each once', async () => {
  for (let index = 0; index < 24; index += 1)
    await server.createReader({ displayName: 'Işık Çağlar' });
  await server.createReader({ handle: 'isik' });
  const users = await listAllItems(viewer, userRoutes.searchUsers, { query: { q: '@ISIK' } });
  expect(users[0].handle).toBe('isik');
  expect([users.length, new Set(users.map(user => user.id)).size]).toEqual([25, 25]);
});

test.each(['', "' & !", '%'])('finds no reader for %j', async q => {
  expect((await viewer.call(userRoutes.searchUsers, { query: { q } })).items).toEqual([]);
});
