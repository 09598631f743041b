import { mediaRoutes, messageRoutes, postRoutes } from '@derkenar/contract';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { withClient } from '@derkenar/server/core/connection';
import { migrateDatabase } from '@derkenar/server/core/migrate';
import { hashToken } from '@derkenar/server/core/secrets';
import { getFileKey } from '@derkenar/server/domains/media/files';
import { listenOnLoopback } from '@derkenar/server/testing/sockets';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createRealtimeClient } from '../../../app/src/services/realtime/realtimeClient';
import { expectExactCounters } from '../../faults/counters';
import { createDevice } from '../../outbox/device';
import { listReleaseNames, readRelease } from './releases';

describe.each(listReleaseNames())('after an upgrade from release %s', async name => {
  const { ids, ...release } = readRelease(name);
  const database = await createTemporaryDatabase();
  afterAll(() => database.drop());
  await withClient(database.url, client => client.query(release.databaseDump));
  await migrateDatabase(database.url);
  const server = await createTestServer({ environment: { DATABASE_URL: database.url } });
  for (const [key, content] of Object.entries(release.photoFiles))
    await server.context.photoStorage.writeFile(key, Buffer.from(content, 'base64'));
  const photoBytes = Buffer.from(release.photoFiles[getFileKey(ids.photoId, 'full')], 'base64');
  const reader = await server.signIn(release.reader.email);

  test('the stored data opens whole', async () => {
    for (const [path, expectedBody] of Object.entries(release.responses))
      expect((await reader.send({ method: 'GET', path })).json(), path).toMatchObject(expectedBody);
    const photo = await reader.send(mediaRoutes.getPhoto, { params: { id: ids.photoId } });
    expect(photo.rawPayload).toEqual(photoBytes);
    await expectExactCounters(server);
  });

  test("the phone's outbox is delivered", async () => {
    const url = await listenOnLoopback(server);
    const accountId = release.reader.id;
    const token = `token-${accountId}`;
    await server.runSql('UPDATE sessions SET token_hash = $1 WHERE token_hash = $2', [
      hashToken(token),
      hashToken((await server.signIn(release.reader.email)).token),
    ]);
    const device = createDevice(url);
    for (const [key, value] of release.outboxRows) device.rows.set(key, value);
    for (const filePath of release.outboxFilePaths) device.files.set(filePath, photoBytes);
    const realtime = createRealtimeClient({
      apiUrl: url,
      token,
      getLocale: () => 'tr',
      onUnauthorized() {},
    });
    onTestFinished(realtime.start());
    await new Promise(resolve => realtime.subscribe('connect', resolve));
    const app = await device.startProcess({ accountId, realtime });
    onTestFinished(app.killProcess);
    await app.waitUntilEmpty();

    await expect.poll(() => device.rows.size).toBe(0);
    const readItem = (route, id: string) => reader.call(route, { params: { id } });
    const text = 'Çevrimdışı';
    expect(await readItem(postRoutes.getPost, ids.postId)).toMatchObject({
      isLiked: true,
      commentCount: 2,
      rating: 2,
    });
    expect((await readItem(postRoutes.listUserPosts, accountId)).items).toMatchObject([
      { text, photos: [{}] },
      { id: ids.postId },
    ]);
    expect((await readItem(messageRoutes.listMessages, ids.channelId)).items).toContainEqual(
      expect.objectContaining({ text }),
    );
  });
});
