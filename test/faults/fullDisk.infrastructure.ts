import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, rmdir, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mediaRoutes } from '@derkenar/contract';
import { assertIsolatedNetwork } from '@derkenar/dev-server/mediaServers/isolatedNetwork';
import { createLogger } from '@derkenar/server/core/logger';
import { deleteOrphanedFilesJob } from '@derkenar/server/domains/media/jobs';
import { sendPhoto, uploadPhoto } from '@derkenar/server/testing/photos';
import { createTestServer } from '@derkenar/server/testing/testServer';
import sharp from 'sharp';
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { startInstance } from '../cluster/instance';
import { startWriteLoad } from './writeLoad';

const FILE_SYSTEM_BYTES = 16 * 1024 * 1024;

// The script that isolates the network also gives this process its own mount namespace.
assertIsolatedNetwork();
const mountDirectory = await mkdtemp(path.join(tmpdir(), 'derkenar-disk-'));
execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${FILE_SYSTEM_BYTES}`, 'tmpfs', mountDirectory]);
afterAll(async () => {
  execFileSync('umount', [mountDirectory]);
  await rmdir(mountDirectory);
});
const mediaDirectory = path.join(mountDirectory, 'media');
const paddingPath = path.join(mountDirectory, 'padding');

const logEntries: unknown[] = [];
const server = await createTestServer({
  environment: { MEDIA_DIRECTORY: mediaDirectory, RATE_LIMIT_MULTIPLIER: '1000' },
  logger: createLogger('error', { write: line => void logEntries.push(JSON.parse(line)) }),
});

const removePadding = () => rm(paddingPath, { force: true });
afterEach(removePadding);

async function listPhotoFiles() {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}

test('an upload that fills the disk gets 503, and leaves no partial file and no row', async () => {
  const reader = await server.createReader();
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const bytes = await sharp({
    create: { width: 2048, height: 1536, channels: 3, background: 'grey', noise },
  })
    .jpeg()
    .toBuffer();
  const readPhoto = async (params, size) =>
    (await reader.send(mediaRoutes.getPhoto, { params, query: { size } })).rawPayload;
  const storedPhoto = await uploadPhoto(reader, bytes);
  const storedFiles = await listPhotoFiles();
  const full = await readPhoto(storedPhoto, 'full');
  const thumbnail = await readPhoto(storedPhoto, 'thumbnail');
  const { bavail, bsize } = await statfs(mountDirectory);
  await writeFile(paddingPath, Buffer.alloc(bavail * bsize - Math.floor(full.length / 2)));

  const response = await sendPhoto(reader, bytes);
  expect([response.statusCode, response.json().code]).toEqual([503, 'service_unavailable']);
  expect(logEntries).toMatchObject([{ err: { code: 'ENOSPC' } }]);
  expect(await server.runSql('SELECT id FROM media')).toEqual([{ id: storedPhoto.id }]);
  async function countPartialFiles() {
    const contents = await Promise.all((await listPhotoFiles()).map(file => readFile(file)));
    return contents.filter(content => !content.equals(full) && !content.equals(thumbnail)).length;
  }
  // The answer follows the first failure, while the other size may still be written.
  await expect.poll(countPartialFiles).toBe(0);
  expect((await readPhoto(storedPhoto, 'full')).equals(full)).toBe(true);

  const jobs = await server.runSql(
    `SELECT payload FROM graphile_worker._private_jobs JOIN graphile_worker.jobs USING (id)
     WHERE task_identifier = $1`,
    [deleteOrphanedFilesJob.name],
  );
  for (const { payload } of jobs) await deleteOrphanedFilesJob.run(server.context, payload);
  expect(await listPhotoFiles()).toEqual(storedFiles);

  await removePadding();
  expect((await readPhoto(await uploadPhoto(reader, bytes), 'full')).equals(full)).toBe(true);
});

test('a full disk loses no acknowledged write, and uploads resume with free space', async () => {
  const instance = await startInstance(server.environment);
  onTestFinished(() => instance.stop('SIGKILL'));
  const load = await startWriteLoad(server, [instance.url]);
  await expect(writeFile(paddingPath, Buffer.alloc(FILE_SYSTEM_BYTES))).rejects.toThrow('ENOSPC');
  await load.waitForFailure('service_unavailable');
  await removePadding();
  await load.expectNoLoss(['service_unavailable']);
});
