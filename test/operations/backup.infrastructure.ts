import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mediaRoutes, postRoutes } from '@derkenar/contract';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { seedDatabase } from '@derkenar/dev-server/seed/seedDatabase';
import { withClient } from '@derkenar/server/core/connection';
import { getFileKey } from '@derkenar/server/domains/media/files';
import { createPost } from '@derkenar/server/testing/content';
import { uploadPhoto } from '@derkenar/server/testing/photos';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { startEntryPoint, startInstance } from '../cluster/instance';
import { startObjectStore } from '../cluster/services';
import { fetchRoute } from '../support/http';
import { startProcess } from '../support/npmScript';
import { readGuideBlock } from './deploymentGuide';

const server = await createTestServer();
const { databaseUrl, mediaDirectory } = server.context.config;
await seedDatabase(databaseUrl);
const reader = await server.createReader();
const photo = await uploadPhoto(reader);
const post = await createPost(reader, { mediaIds: [photo.id] });

/** Returns a digest of each table's rows, and the value of each sequence. */
function describeDatabase(url: string) {
  return withClient(url, async client => {
    const { rows } = await client.query(`
      SELECT name, query_to_xml(
        format('SELECT count(*), md5(string_agg(t::text, '''' ORDER BY t::text)) FROM %s t', name), true, true, ''
      )::text AS content
      FROM pg_tables, format('%I.%I', schemaname, tablename) AS name
      WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
      UNION ALL SELECT sequencename, last_value::text FROM pg_sequences ORDER BY 1`);
    return rows;
  });
}

async function readFiles(directory: string) {
  const keys = (await readdir(directory, { recursive: true })).filter(path.extname).sort();
  return Promise.all(keys.map(async key => [key, await readFile(path.join(directory, key))]));
}

/** Starts an instance, and compares the post and the photo that it serves with the original's. */
async function expectSameContent(environment) {
  const instance = await startInstance(environment);
  onTestFinished(() => instance.stop('SIGKILL'));
  for (const [route, input] of [
    [postRoutes.getPost, { params: post }],
    [mediaRoutes.getPhoto, { params: photo }],
    [mediaRoutes.getPhoto, { params: photo, query: { size: 'thumbnail' } }],
  ]) {
    const response = await fetchRoute(instance.url, reader.token, route, input);
    expect(response.status).toBe(200);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      (await reader.send(route, input)).rawPayload,
    );
  }
  return instance;
}

test('the documented commands restore a backup into an empty server', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'derkenar-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);
  const source = { ...server.environment, BACKUP_DIRECTORY: directory };
  const target = {
    ...source,
    DATABASE_URL: emptyDatabase.url,
    MEDIA_DIRECTORY: path.join(directory, 'media'),
  };

  for (const [program, environment] of [
    ['pg_dump', source],
    ['pg_restore', target],
  ]) {
    const script = await readGuideBlock(program);
    expect(await startProcess('sh', ['-ec', script], environment).result).toEqual({
      exitCode: 0,
      output: '',
    });
  }

  expect(await describeDatabase(target.DATABASE_URL)).toEqual(await describeDatabase(databaseUrl));
  expect(await readFiles(target.MEDIA_DIRECTORY)).toEqual(await readFiles(mediaDirectory));
  const { url } = await expectSameContent(target);
  expect((await fetchRoute(url, reader.token, postRoutes.likePost, { params: post })).status).toBe(
    204,
  );
});

test('photos:copy-to-s3 copies each photo once, and names a missing file', async () => {
  const objectStore = await startObjectStore();
  onTestFinished(objectStore.stop);
  const environment = { ...server.environment, ...objectStore.environment };
  const copyPhotos = () => startEntryPoint('commands/copyPhotos', environment).result;
  expect(await copyPhotos()).toEqual({
    exitCode: 0,
    output: expect.stringContaining('2 files copied, 0 already present, 0 missing.'),
  });

  const missingKey = getFileKey((await uploadPhoto(reader)).id, 'full');
  await rm(path.join(mediaDirectory, missingKey));
  const { exitCode, output } = await copyPhotos();
  expect(exitCode).toBe(1);
  expect(output).toContain(missingKey);
  expect(output).toContain('1 files copied, 2 already present, 1 missing.');

  await expectSameContent({ ...environment, MEDIA_DIRECTORY: path.join(mediaDirectory, 'empty') });
});
