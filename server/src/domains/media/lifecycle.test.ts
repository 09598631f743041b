import { readdir } from 'node:fs/promises';
import { mediaRoutes, postRoutes, relationshipRoutes, userRoutes } from '@derkenar/contract';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { ApiClient } from '../../../testing/apiClient';
import { blockUser, createPost, followUser, setPrivate } from '../../../testing/content';
import { uploadPhoto } from '../../../testing/photos';
import { createTestServer, type TestReader } from '../../../testing/testServer';
import { waitForBlockedQuery } from '../../../testing/waitForBlockedQuery';
import { createPhotoStorage } from '../../adapters/photoStorage';
import { createLogger } from '../../core/logger';
import { attachPhotos } from './attachments';
import { deleteOrphanedFilesJob, purgePhotosJob } from './jobs';

const server = await createTestServer({ logger: createLogger('silent') });
const { context } = server;
afterEach(() => vi.restoreAllMocks());

async function getStatus(client: ApiClient, id: string, headers = {}) {
  return (await client.send(mediaRoutes.getPhoto, { params: { id }, headers })).statusCode;
}

function setAvatar(reader: TestReader, avatarMediaId: string | null) {
  return reader.call(userRoutes.saveProfile, {
    body: {
      handle: reader.handle,
      displayName: 'Okur',
      city: 'İzmir',
      ageBand: 'adult',
      acceptsRules: true,
      avatarMediaId,
    },
  });
}

async function uploadPhotoWithAge(reader: TestReader, age: string) {
  const { id } = await uploadPhoto(reader);
  await server.runSql('update media set created_at = now() - $2::interval where id = $1', [
    id,
    age,
  ]);
  return id;
}

async function countStoredItems(id: string) {
  const paths = await readdir(context.config.mediaDirectory, { recursive: true });
  const rows = await server.runSql('select from media where id = $1', [id]);
  return { fileCount: paths.filter(path => path.includes(id)).length, rowCount: rows.length };
}
const STORED = { fileCount: 2, rowCount: 1 };
const PURGED = { fileCount: 0, rowCount: 0 };

describe('serving', () => {
  it('serves an unattached photo to its uploader only, with private cache headers', async () => {
    const uploader = await server.createReader();
    const { id } = await uploadPhoto(uploader);
    const { headers } = await uploader.send(mediaRoutes.getPhoto, { params: { id } });
    expect(headers).toMatchObject({
      'cache-control': 'private, no-cache',
      'content-type': 'image/jpeg',
      'x-content-type-options': 'nosniff',
    });
    const conditionalHeaders = { 'if-none-match': headers.etag };
    expect(await getStatus(uploader, id, conditionalHeaders)).toBe(304);
    expect(await getStatus(await server.createReader(), id, conditionalHeaders)).toBe(404);
    expect(await getStatus(server.signedOut, id)).toBe(401);
  });

  it('serves a post’s photo exactly while the post is visible', async () => {
    const [author, viewer] = [await server.createReader(), await server.createReader()];
    const { id } = await uploadPhoto(author);
    const post = await createPost(author, { mediaIds: [id] });
    expect(await getStatus(viewer, id)).toBe(200);
    await setPrivate(author);
    await followUser(viewer, author);
    expect(await getStatus(viewer, id)).toBe(404);
    await author.call(relationshipRoutes.approveFollower, { params: { id: viewer.id } });
    expect(await getStatus(viewer, id)).toBe(200);
    await blockUser(author, viewer);
    expect([await getStatus(viewer, id), await getStatus(author, id)]).toEqual([404, 200]);
    await author.call(postRoutes.deletePost, { params: { id: post.id } });
    expect(await getStatus(author, id)).toBe(404);
  });

  it('serves a private account’s avatar, except across a block or after its removal', async () => {
    const [owner, viewer] = [await server.createReader(), await server.createReader()];
    const { id } = await uploadPhoto(owner);
    await setAvatar(owner, id);
    await setPrivate(owner);
    expect(await getStatus(viewer, id)).toBe(200);
    await blockUser(viewer, owner);
    expect(await getStatus(viewer, id)).toBe(404);
    await setAvatar(owner, null);
    expect(await getStatus(owner, id)).toBe(404);
  });
});

describe('purging', () => {
  it('removes discarded photos and uploads older than a day, and nothing else', async () => {
    const reader = await server.createReader();
    const expiredId = await uploadPhotoWithAge(reader, '25 hours');
    const recentId = await uploadPhotoWithAge(reader, '23 hours');
    const attachedId = await uploadPhotoWithAge(reader, '25 hours');
    const discardedId = await uploadPhotoWithAge(reader, '1 minute');
    await setAvatar(reader, discardedId);
    await setAvatar(reader, attachedId);
    await purgePhotosJob.run(context);
    expect(
      await Promise.all([expiredId, recentId, attachedId, discardedId].map(countStoredItems)),
    ).toEqual([PURGED, STORED, STORED, PURGED]);
    await expect(createPost(reader, { mediaIds: [expiredId] })).rejects.toThrow(
      'photo_unavailable',
    );
  });

  it('keeps an expired upload that a concurrent transaction attaches', async () => {
    const reader = await server.createReader();
    const id = await uploadPhotoWithAge(reader, '2 days');
    const { purge } = await context.database.runTransaction(async transaction => {
      await attachPhotos(transaction, {
        uploaderId: reader.id,
        mediaIds: [id],
        parentType: 'avatar',
        parentId: reader.id,
      });
      const pendingPurge = purgePhotosJob.run(context);
      await waitForBlockedQuery(server);
      return { purge: pendingPurge };
    });
    await purge;
    expect(await countStoredItems(id)).toEqual(STORED);
  });

  it('continues after a failed delete, and finishes at the next run', async () => {
    const reader = await server.createReader();
    const firstId = await uploadPhotoWithAge(reader, '3 days');
    const secondId = await uploadPhotoWithAge(reader, '2 days');
    vi.spyOn(context.photoStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(purgePhotosJob.run(context)).rejects.toThrow('Failed to purge');
    expect(await countStoredItems(secondId)).toEqual(PURGED);
    await expect(createPost(reader, { mediaIds: [firstId] })).rejects.toThrow('photo_unavailable');
    await purgePhotosJob.run(context);
    expect(await countStoredItems(firstId)).toEqual(PURGED);
  });
});

describe('storage', () => {
  it('answers a failed write with 503, stores no row, and schedules the removal of its files', async () => {
    const reader = await server.createReader();
    const { id: storedId } = await uploadPhoto(reader);
    const storage = { ...context.photoStorage };
    const writeFile = vi
      .spyOn(context.photoStorage, 'writeFile')
      .mockImplementation(async (key, bytes) => {
        await storage.writeFile(key, bytes.subarray(0, 10));
        throw new Error('ENOSPC');
      });
    await expect(uploadPhoto(reader)).rejects.toThrow('service_unavailable');
    await Promise.allSettled(writeFile.mock.results.map(result => result.value));
    expect(
      await server.runSql('select hit_count from rate_limits where key = $1', [
        `photos:${reader.id}`,
      ]),
    ).toEqual([{ hit_count: 1 }]);

    const [failedJob, storedJob] = await server.runSql(
      `select payload from graphile_worker._private_jobs join graphile_worker.jobs using (id)
       where task_identifier = $1 order by id desc`,
      [deleteOrphanedFilesJob.name],
    );
    expect(await countStoredItems(failedJob.payload.id)).toEqual({ fileCount: 2, rowCount: 0 });
    for (const { payload } of [failedJob, storedJob])
      await deleteOrphanedFilesJob.run(context, payload);
    expect(await countStoredItems(failedJob.payload.id)).toEqual(PURGED);
    expect(await countStoredItems(storedId)).toEqual(STORED);
  });

  it('answers a failed read with a 503 that no cache keeps', async () => {
    const reader = await server.createReader();
    const { id } = await uploadPhoto(reader);
    vi.spyOn(context.photoStorage, 'readFile').mockRejectedValue(new Error('EIO'));
    const response = await reader.send(mediaRoutes.getPhoto, { params: { id } });
    expect([response.statusCode, response.headers['cache-control']]).toEqual([503, 'no-store']);
  });

  it('names the missing variables of an incomplete S3 configuration', () => {
    expect(() => createPhotoStorage(context.config, { S3_REGION: 'auto' })).toThrow(
      /S3_BUCKET is required\nS3_ENDPOINT is required/,
    );
  });
});
